import type { Stored } from '@/types/records'
import type { Entry } from '@/types/tables'
import { listPendingEntries } from '@/utils/pending'
import { getRetryDelay } from './backoff'
import { withTimeout } from './errors'
import { mergeRemoteRecord, parseDocument, supersedes } from './merge'
import type { ReplicationOptions } from './replicationOptions'

/** Concurrent single writes. In a batched write, one stale record would fail all the others. */
const WINDOW_SIZE = 50

/** Keeps the upload out of the frame that renders the edit. */
const PUSH_DELAY_MS = 50

/** With the `u` flag, a complete pair is one code point and does not match. */
const LONE_SURROGATE = /[\ud800-\udfff]/gu

export type Push = { schedulePush: () => void; countDenied: () => number; stop: () => void }

/** Firestore stores UTF-8, which cannot encode half of a surrogate pair, such as a truncated emoji. */
function replaceLoneSurrogates(record: Stored): Stored {
  const fields = Object.entries(record).map(([name, value]: [string, unknown]) => [
    name,
    typeof value === 'string' ? value.replace(LONE_SURROGATE, '\ufffd') : value,
  ])
  return Object.fromEntries(fields) as Stored
}

/** Uploads pending records, now and after each edit, while `canPush` returns true. */
export function startPush(options: ReplicationOptions, canPush: () => boolean): Push {
  const { connection, replica, epoch, crashReporter, onProgress, onError } = options
  // Both are keyed by the record object, so a new edit of a denied record is sent at once.
  const denialCounts = new WeakMap<Stored, number>()
  const backoffTimers = new Map<Stored, ReturnType<typeof setTimeout>>()
  /** Set from the time a push is scheduled until the queue is drained. */
  let pushTimer: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  function getNextWindow(): Entry[] {
    if (!canPush()) return []
    return listPendingEntries(replica.state().tables)
      .filter(({ record }) => !backoffTimers.has(record))
      .slice(0, WINDOW_SIZE)
  }

  /** Returns the record that the server now holds, or null if it denied a write that is not stale. */
  async function pushEntry({ collection, record: localRecord }: Entry): Promise<Stored | null> {
    const record = replaceLoneSurrogates(localRecord)
    if ((await connection.writeRecord(collection, record, epoch)) === 'accepted') return record
    const document = await connection.fetchDocument(collection, record.id)
    const parsed = document?.epoch === epoch ? parseDocument(collection, document) : null
    return parsed?.ok && !supersedes(record, parsed.value) ? parsed.value : null
  }

  function backOff({ collection, record }: Entry): void {
    const denialCount = (denialCounts.get(record) ?? 0) + 1
    denialCounts.set(record, denialCount)
    crashReporter?.log(`The write of ${collection}/${record.id} was denied.`)
    const timer = setTimeout(() => {
      backoffTimers.delete(record)
      schedulePush()
    }, getRetryDelay(denialCount))
    backoffTimers.set(record, timer)
  }

  async function drainQueue(): Promise<void> {
    for (let entries = getNextWindow(); entries.length > 0; entries = getNextWindow()) {
      const serverRecords = await withTimeout(Promise.all(entries.map(pushEntry)))
      if (isStopped) return
      const acknowledged: Entry[] = []
      for (const [index, entry] of entries.entries()) {
        const serverRecord = serverRecords[index]
        if (!serverRecord) {
          backOff(entry)
          continue
        }
        // A record that was edited in the meantime supersedes the server's, and stays pending.
        const merged = mergeRemoteRecord(replica.state().tables, entry.collection, serverRecord)
        if (merged) acknowledged.push(merged)
      }
      replica.apply(acknowledged)
      onProgress()
    }
    pushTimer = undefined
  }

  function schedulePush(): void {
    pushTimer ??= setTimeout(() => void drainQueue().catch(onError), PUSH_DELAY_MS)
  }

  const unsubscribe = replica.subscribe(schedulePush)
  schedulePush()

  return {
    schedulePush,
    countDenied: () =>
      listPendingEntries(replica.state().tables).filter(({ record }) => denialCounts.has(record))
        .length,
    stop() {
      isStopped = true
      unsubscribe()
      clearTimeout(pushTimer)
      for (const timer of backoffTimers.values()) clearTimeout(timer)
    },
  }
}
