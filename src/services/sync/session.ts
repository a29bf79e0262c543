import type { Account, Connection, ErrorListener } from '@/types/backend'
import type { SyncEngineOptions, SyncStatus } from '@/types/cloud'
import { NO_LINK, type Link } from '@/types/replica'
import { countPendingEdits, listPendingEntries } from '@/utils/pending'
import { buildPurgeEntries } from '@/utils/purge'
import { getRetryDelay } from './backoff'
import { buildLink, requeueRecords } from './link'
import { startPull, type Pull } from './pull'
import { startPush, type Push } from './push'

export type Session = {
  /** Null until the server has responded. */
  getStatus: () => SyncStatus | null
  /** The link for the account's current epoch. Null until the server has responded. */
  getLink: () => Link | null
  stop: () => void
}

type SessionOptions = Omit<SyncEngineOptions, 'onChange'> & {
  uid: string
  connection: Connection
  onStatusChange: () => void
  onEpochChange: () => void
  onError: ErrorListener
}

/**
 * Syncs the replica with one epoch of one account, over one connection. The replica must be
 * ownerless or owned by `uid`. After `onEpochChange` or `onError`, the caller replaces the session.
 */
export function startSession(options: SessionOptions): Session {
  const { uid, connection, replica, device, crashReporter, onStatusChange } = options
  let account: Account | null = null
  let replication: { pull: Pull; push: Push } | null = null
  let syncedAt = device.now()
  let hasPurged = false
  let isStopped = false
  let pollTimer: ReturnType<typeof setTimeout> | undefined

  function handleError(error: unknown): void {
    if (!isStopped) options.onError(error)
  }

  function getStatus(): SyncStatus | null {
    if (!account) return null
    const { tables } = replica.state()
    const pendingCount = countPendingEdits(tables)
    if (account.closed) return { kind: 'accountClosed' }
    if (hasEpochConflict(account)) return { kind: 'epochConflict', pendingCount }
    if (!replication?.pull.isCaughtUp()) return { kind: 'syncing', pendingCount }

    const deniedCount = replication.push.countDenied()
    const malformedCount = replication.pull.countMalformed()
    const isUploading = listPendingEntries(tables).length > deniedCount
    if (isUploading || account.cleanupPending) return { kind: 'syncing', pendingCount }
    if (deniedCount > 0) return { kind: 'denied', recordCount: deniedCount }
    if (malformedCount > 0) return { kind: 'malformed', recordCount: malformedCount }
    return { kind: 'upToDate', syncedAt }
  }

  function isReplicaOutdated({ epoch }: Account): boolean {
    const { link } = replica.state()
    return link.ownerId !== null && link.epoch < epoch
  }

  function hasEpochConflict(current: Account): boolean {
    return isReplicaOutdated(current) && countPendingEdits(replica.state().tables) > 0
  }

  function handleProgress(): void {
    syncedAt = device.now()
    if (!hasPurged && getStatus()?.kind === 'upToDate') {
      hasPurged = true
      replica.apply(buildPurgeEntries(replica.state().tables, syncedAt, { cascade: true }))
    }
    onStatusChange()
  }

  /** Verifying the auth session signs this device out once another one has deleted the user. */
  function pollAuthSession(attemptCount: number): void {
    if (isStopped) return
    pollTimer = setTimeout(() => {
      connection.fetchServerTime().then(() => pollAuthSession(attemptCount + 1), handleError)
    }, getRetryDelay(attemptCount))
  }

  function startReplication(current: Account, serverTime: number): void {
    const { ownerId, epoch } = replica.state().link
    if (isReplicaOutdated(current)) {
      replica.erase(buildLink(uid, current))
      options.onRemoteErase()
    } else if (ownerId === null || epoch !== current.epoch) {
      requeueRecords(replica, buildLink(uid, current))
    }
    const replicationOptions = {
      connection,
      replica,
      crashReporter,
      epoch: current.epoch,
      onProgress: handleProgress,
      onError: handleError,
    }
    replication = {
      pull: startPull(replicationOptions, serverTime),
      push: startPush(replicationOptions),
    }
  }

  function handleAccount(current: Account, serverTime: number): void {
    const previous = account
    account = current
    if (!previous) {
      if (current.cleanupPending) connection.deleteOldDocuments(current).catch(handleError)
      if (current.closed) {
        requeueRecords(replica, NO_LINK)
        pollAuthSession(1)
      } else if (!hasEpochConflict(current)) {
        startReplication(current, serverTime)
      }
    }
    if (previous && previous.epoch !== current.epoch) options.onEpochChange()
    else onStatusChange()
  }

  async function connect(): Promise<void> {
    const serverTime = await connection.fetchServerTime()
    if (isStopped) return
    connection.watchAccount((current) => handleAccount(current, serverTime), handleError)
  }

  connect().catch(handleError)

  return {
    getStatus,
    getLink: () => account && buildLink(uid, account),
    stop() {
      isStopped = true
      clearTimeout(pollTimer)
      replication?.pull.stop()
      replication?.push.stop()
      connection.close()
    },
  }
}
