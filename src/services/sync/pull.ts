import { SETTINGS_ID } from '@/constants/format'
import type { RemoteDocument } from '@/types/backend'
import { COLLECTIONS, type Collection } from '@/types/records'
import type { Link } from '@/types/replica'
import type { Entry } from '@/types/tables'
import { mergeRemoteRecord, parseDocument } from './merge'
import type { ReplicationOptions } from './replication'

/**
 * `syncedAt` is the request time, so documents can commit out of `syncedAt` order. A cursor moves
 * past a time only once that time is this far in the past.
 */
export const MAX_COMMIT_DELAY_MS = 120_000

/** Snapshots that arrive within this interval are applied together. */
const APPLY_DELAY_MS = 20

export type Pull = {
  /** Whether the first snapshot of every collection has been applied. */
  isCaughtUp: () => boolean
  countMalformed: () => number
  stop: () => void
}

type Subscription = {
  collection: Collection
  hasSnapshot: boolean
  newestSyncedAt: number
  /** Documents that are received and not applied yet, by id. */
  buffer: Map<string, RemoteDocument>
  /** The `syncedAt` of each document that failed validation, by id. */
  malformed: Map<string, number>
}

/** Listens to every collection from its cursor. `serverTime` must be read before this call. */
export function startPull(options: ReplicationOptions, serverTime: number): Pull {
  const { connection, replica, epoch, crashReporter, onProgress, onError } = options
  const subscriptions = COLLECTIONS.map((collection): Subscription => ({
    collection,
    hasSnapshot: false,
    newestSyncedAt: replica.state().link.cursors[collection] ?? 0,
    buffer: new Map(),
    malformed: new Map(),
  }))
  /** Every write with `syncedAt` up to this time has committed. */
  let committedUntil = serverTime - MAX_COMMIT_DELAY_MS
  let isCaughtUp = false
  let isStopped = false
  let applyTimer: ReturnType<typeof setTimeout> | undefined
  let checkpointTimer: ReturnType<typeof setTimeout> | undefined

  function drainBuffer(subscription: Subscription): Entry[] {
    const { collection, buffer, malformed } = subscription
    const entries: Entry[] = []
    for (const document of buffer.values()) {
      subscription.newestSyncedAt = Math.max(subscription.newestSyncedAt, document.syncedAt)
      if (document.epoch !== epoch) continue
      const parsed = parseDocument(collection, document)
      if (parsed.ok) {
        malformed.delete(document.id)
        const entry = mergeRemoteRecord(replica.state().tables, collection, parsed.value)
        if (entry) entries.push(entry)
      } else {
        malformed.set(document.id, document.syncedAt)
        // The validation message can quote user text, so the report names only the document.
        crashReporter?.recordError(new Error(`Document ${collection}/${document.id} is malformed.`))
      }
    }
    buffer.clear()
    return entries
  }

  function saveCursors(): void {
    const { cursors } = replica.state().link
    const advanced: Link['cursors'] = {}
    for (const { collection, newestSyncedAt, malformed } of subscriptions) {
      let cursor = Math.min(newestSyncedAt, committedUntil)
      // The cursor stays before a malformed document, so that the next session reads it again.
      for (const syncedAt of malformed.values()) cursor = Math.min(cursor, syncedAt - 1)
      if (cursor > (cursors[collection] ?? 0)) advanced[collection] = cursor
    }
    if (Object.keys(advanced).length > 0) replica.relink({ cursors: { ...cursors, ...advanced } })
  }

  async function saveCheckpoint(syncedAt: number): Promise<void> {
    // A timer also fires after a suspension. The round trip shows that the listeners are live.
    await connection.fetchDocument('settings', SETTINGS_ID)
    if (isStopped) return
    committedUntil = syncedAt
    checkpointTimer = undefined
    applyBuffers()
  }

  function scheduleCheckpoint(): void {
    const syncedAt = Math.max(...subscriptions.map(({ newestSyncedAt }) => newestSyncedAt))
    if (syncedAt <= committedUntil) return
    checkpointTimer ??= setTimeout(
      () => void saveCheckpoint(syncedAt).catch(onError),
      MAX_COMMIT_DELAY_MS,
    )
  }

  function applyBuffers(): void {
    clearTimeout(applyTimer)
    applyTimer = undefined
    replica.apply(subscriptions.flatMap(drainBuffer))
    saveCursors()
    scheduleCheckpoint()
    isCaughtUp = subscriptions.every(({ hasSnapshot }) => hasSnapshot)
    onProgress()
  }

  for (const subscription of subscriptions) {
    const bufferDocuments = (documents: RemoteDocument[]): void => {
      subscription.hasSnapshot = true
      for (const document of documents) subscription.buffer.set(document.id, document)
      applyTimer ??= setTimeout(applyBuffers, APPLY_DELAY_MS)
    }
    const { collection, newestSyncedAt: cursor } = subscription
    connection.watchCollection(collection, cursor, bufferDocuments, onError)
  }

  return {
    isCaughtUp: () => isCaughtUp,
    countMalformed: () => subscriptions.reduce((sum, { malformed }) => sum + malformed.size, 0),
    stop() {
      isStopped = true
      clearTimeout(applyTimer)
      clearTimeout(checkpointTimer)
    },
  }
}
