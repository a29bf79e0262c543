import type { SyncStatus } from '@/types/cloud'
import { countPendingEdits, listPendingEntries } from '@/utils/pending'
import { buildPurgeEntries } from '@/utils/purge'
import { startPull, type Pull } from './pull'
import { startPush } from './push'
import type { ReplicationOptions } from './replicationOptions'

/**
 * Above this many queued records, the listeners stop until the queue is empty. Each write makes a
 * listener process its whole result set, so a bulk upload would take quadratic time.
 */
const BULK_UPLOAD_SIZE = 100

export type Replication = { getStatus: () => SyncStatus; stop: () => void }

type Options = ReplicationOptions & { serverTime: number; now: () => number }

/** Pulls and pushes the records of one epoch, and purges once when both are up to date. */
export function startReplication(options: Options): Replication {
  const { replica, serverTime, now } = options
  const directionOptions = { ...options, onProgress: handleProgress }
  const push = startPush(directionOptions, canPush)
  let pull: Pull | null = null
  let isBulkUpload = false
  let hasPurged = false
  let syncedAt = now()

  /** Catching up first drops the stale pending records, whose writes would be denied. */
  function canPush(): boolean {
    return isBulkUpload || pull?.isCaughtUp() === true
  }

  function countQueued(): number {
    return listPendingEntries(replica.state().tables).length - push.countDenied()
  }

  function getStatus(): SyncStatus {
    if (!pull?.isCaughtUp() || countQueued() > 0) {
      return { kind: 'syncing', pendingCount: countPendingEdits(replica.state().tables) }
    }
    if (push.countDenied() > 0) return { kind: 'denied', recordCount: push.countDenied() }
    if (pull.countMalformed() > 0) return { kind: 'malformed', recordCount: pull.countMalformed() }
    return { kind: 'upToDate', syncedAt }
  }

  function updatePull(): void {
    if (countQueued() > BULK_UPLOAD_SIZE) isBulkUpload = true
    if (countQueued() === 0) isBulkUpload = false
    if (isBulkUpload) {
      pull?.stop()
      pull = null
    } else {
      pull ??= startPull(directionOptions, serverTime)
    }
  }

  function handleProgress(): void {
    syncedAt = now()
    if (!hasPurged && getStatus().kind === 'upToDate') {
      hasPurged = true
      // The device's clock may be ahead, and a purge cannot be undone.
      const purgeTime = Math.min(now(), serverTime)
      replica.apply(buildPurgeEntries(replica.state().tables, purgeTime, { cascade: true }))
    }
    updatePull()
    push.schedulePush()
    options.onProgress()
  }

  updatePull()

  return {
    getStatus,
    stop() {
      pull?.stop()
      push.stop()
    },
  }
}
