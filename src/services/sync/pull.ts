import { SETTINGS_ID } from '@/constants/format'
import type { RemoteDocument } from '@/types/backend'
import type { Unsubscribe } from '@/types/device'
import { COLLECTIONS, type Collection } from '@/types/records'
import type { Link } from '@/types/replica'
import type { Entry } from '@/types/tables'
import { mergeRemoteRecord, parseDocument } from './merge'
import type { ReplicationOptions } from './replicationOptions'

/**
 * `syncedAt` is the request time, so documents can commit out of `syncedAt` order. A cursor moves
 * past a time only once that time is this far in the past.
 */
export const MAX_COMMIT_DELAY_MS = 120_000

/** Snapshots that arrive within this interval are applied together. */
const APPLY_DELAY_MS = 20

/** A listener keeps its results in memory, so a larger one is replaced once the cursor passes them. */
const MAX_LISTENER_SIZE = 100

export type Pull = {
  /** Whether the first snapshot of every collection has been applied. */
  isCaughtUp: () => boolean
  countMalformed: () => number
  stop: () => void
}

type Subscription = {
  collection: Collection
  stopListener?: Unsubscribe
  hasSnapshot: boolean
  receivedCount: number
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
    receivedCount: 0,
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
    replaceLargeListeners()
    scheduleCheckpoint()
    isCaughtUp = subscriptions.every(({ hasSnapshot }) => hasSnapshot)
    onProgress()
  }

  function startListener(subscription: Subscription): void {
    function bufferDocuments(documents: RemoteDocument[]): void {
      subscription.hasSnapshot = true
      subscription.receivedCount += documents.length
      for (const document of documents) subscription.buffer.set(document.id, document)
      applyTimer ??= setTimeout(applyBuffers, APPLY_DELAY_MS)
    }
    const { collection, newestSyncedAt: cursor } = subscription
    subscription.stopListener?.()
    subscription.receivedCount = 0
    subscription.stopListener = connection.watchCollection(
      collection,
      cursor,
      bufferDocuments,
      onError,
    )
  }

  function replaceLargeListeners(): void {
    const { cursors } = replica.state().link
    for (const subscription of subscriptions) {
      const { collection, newestSyncedAt, receivedCount } = subscription
      const isCursorCurrent = cursors[collection] === newestSyncedAt
      if (isCursorCurrent && receivedCount > MAX_LISTENER_SIZE) startListener(subscription)
    }
  }

  subscriptions.forEach(startListener)

  return {
    isCaughtUp: () => isCaughtUp,
    countMalformed: () => subscriptions.reduce((sum, { malformed }) => sum + malformed.size, 0),
    stop() {
      isStopped = true
      for (const { stopListener } of subscriptions) stopListener?.()
      clearTimeout(applyTimer)
      clearTimeout(checkpointTimer)
    },
  }
}
