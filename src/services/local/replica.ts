import { FORMAT_VERSION } from '@/constants/format'
import type { CrashReporter, Device } from '@/types/device'
import { NO_LINK, type Link, type Replica, type ReplicaState } from '@/types/replica'
import type { Entry } from '@/types/tables'
import { bucketOf, EMPTY_TABLES, putEntries, removeEntries } from '@/utils/tables'
import {
  bucketKey,
  bucketText,
  ERASING_KEY,
  FORMAT_KEY,
  holdsRecords,
  LINK_KEY,
  setAsideKey,
} from './layout'
import { readStore, type Damage, type Slot, type StoreContents } from './readStore'
import { createWriteQueue } from './writeQueue'

const UNOPENED: ReplicaState = {
  phase: 'opening',
  tables: EMPTY_TABLES,
  link: NO_LINK,
  saveFailed: false,
  setAside: 0,
}

export function createReplica(
  { storage, now }: Pick<Device, 'storage' | 'now'>,
  crashReporter: CrashReporter | null,
): Replica {
  const listeners = new Set<(state: ReplicaState) => void>()
  let state = UNOPENED

  function update(changes: Partial<ReplicaState>): void {
    state = { ...state, ...changes }
    for (const listener of listeners) listener(state)
  }

  const queue = createWriteQueue((failure) => {
    if (state.saveFailed === (failure !== null)) return
    if (failure) crashReporter?.log(`A write to storage failed: ${String(failure.error)}`)
    update({ saveFailed: failure !== null })
  })

  function queueText(key: string, text: string): void {
    queue.addLast(key, () => storage.setItem(key, text))
  }

  function queueBucket(tables: ReplicaState['tables'], { collection, index }: Slot): void {
    const key = bucketKey(collection, index)
    const bucket = tables[collection].buckets[index]
    queue.add(key, () => storage.setItem(key, bucketText(bucket?.values() ?? [])))
  }

  function save(changes: Partial<ReplicaState>): void {
    void queue.flush()
    update(changes)
  }

  function writeEntries(entries: readonly Entry[], updateTables: typeof putEntries): void {
    if (state.phase !== 'ready' || entries.length === 0) return
    const tables = updateTables(state.tables, entries)
    for (const { collection, record } of entries) {
      queueBucket(tables, { collection, index: bucketOf(record.id) })
    }
    save({ tables })
  }

  function erase(link: Link): void {
    queue.clear()
    queue.add(ERASING_KEY, async () => {
      const keys = (await storage.getAllKeys()).filter(holdsRecords)
      // A full store has no room for the marker, and erasing is how it gets room again.
      await storage.setItem(ERASING_KEY, JSON.stringify(link)).catch((error: unknown) => {
        crashReporter?.log(`Erasing without a marker: ${String(error)}`)
      })
      await storage.multiRemove([...keys, LINK_KEY])
      await storage.setItem(LINK_KEY, JSON.stringify(link))
      await storage.multiRemove([ERASING_KEY])
    })
    queueText(FORMAT_KEY, String(FORMAT_VERSION))
    save({ phase: 'ready', tables: EMPTY_TABLES, link, setAside: 0 })
  }

  /** Copies each damaged value aside before anything can overwrite it. */
  function queueRepair(
    damage: readonly Damage[],
    tables: ReplicaState['tables'],
    link: Link,
  ): void {
    for (const { key, text } of damage) queueText(setAsideKey(key, now()), text)
    queue.add('repair', () => storage.setItem(LINK_KEY, JSON.stringify(link)))
    for (const { slot } of damage) if (slot) queueBucket(tables, slot)
  }

  function adopt(contents: StoreContents): void {
    if (contents.kind === 'newerFormat') {
      update({ phase: 'newerFormat' })
    } else if (contents.kind === 'erasing') {
      erase(contents.link)
    } else {
      const { damage, entries, hasFormat } = contents
      const tables = putEntries(EMPTY_TABLES, entries)
      // Without cursors, sync reads the account again and brings back what was damaged.
      const link = damage.length > 0 ? { ...contents.link, cursors: {} } : contents.link
      if (!hasFormat) queueText(FORMAT_KEY, String(FORMAT_VERSION))
      if (damage.length > 0) queueRepair(damage, tables, link)
      save({ phase: 'ready', tables, link, setAside: damage.length })
    }
  }

  return {
    state: () => state,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    async open() {
      update(UNOPENED)
      const opening = state
      try {
        const contents = await readStore(storage)
        if (state === opening) adopt(contents)
      } catch (error) {
        crashReporter?.recordError(error)
        if (state === opening) update({ phase: 'unreadable' })
      }
    },
    close() {
      queue.clear()
      update({ ...UNOPENED, phase: 'closed' })
    },
    apply: (entries) => writeEntries(entries, putEntries),
    remove: (entries) => writeEntries(entries, removeEntries),
    relink(changes) {
      if (state.phase !== 'ready') return
      const link = { ...state.link, ...changes }
      const writeLink = (): Promise<void> => storage.setItem(LINK_KEY, JSON.stringify(link))
      // A later cursor update moves LINK_KEY to the end of the queue. A new owner has its own queue
      // key, so that it is always stored before any record of that account.
      if (link.ownerId !== state.link.ownerId) queue.addLast('owner', writeLink)
      queue.addLast(LINK_KEY, writeLink)
      save({ link })
    },
    erase(link) {
      if (state.phase === 'ready') erase(link)
    },
    flush: queue.flush,
  }
}
