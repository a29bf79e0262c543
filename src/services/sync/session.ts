import type { Account, Connection, ErrorListener } from '@/types/backend'
import type { SyncEngineOptions, SyncStatus } from '@/types/cloud'
import { NO_LINK, type Link } from '@/types/replica'
import { countPendingEdits } from '@/utils/pending'
import { getRetryDelay } from './backoff'
import { buildLink, requeueRecords } from './link'
import { startReplication, type Replication } from './replication'

export type Session = {
  /** Null while the server is not responding. */
  getStatus: () => SyncStatus | null
  /** The link for the account's current epoch. Null until the server has responded. */
  getLink: () => Link | null
  stop: () => void
}

type SessionOptions = Omit<SyncEngineOptions, 'onChange'> & {
  uid: string
  connection: Connection
  onStatusChange: () => void
  onReachabilityChange: (isReachable: boolean) => void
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
  let replication: Replication | null = null
  let isReachable = false
  let isStopped = false
  let pollTimer: ReturnType<typeof setTimeout> | undefined

  function handleError(error: unknown): void {
    if (!isStopped) options.onError(error)
  }

  function getStatus(): SyncStatus | null {
    if (!account || !isReachable) return null
    if (account.closed) return { kind: 'accountClosed' }
    const pendingCount = countPendingEdits(replica.state().tables)
    if (!replication) return { kind: 'epochConflict', pendingCount }
    return account.cleanupPending ? { kind: 'syncing', pendingCount } : replication.getStatus()
  }

  /** Verifying the auth session signs this device out once another one has deleted the user. */
  function pollAuthSession(attemptCount: number): void {
    if (isStopped) return
    pollTimer = setTimeout(() => {
      connection.fetchServerTime().then(() => pollAuthSession(attemptCount + 1), handleError)
    }, getRetryDelay(attemptCount))
  }

  /** Moves the replica to the account's epoch. Returns false if that would erase pending edits. */
  function joinEpoch(current: Account): boolean {
    const { link, tables } = replica.state()
    // A local epoch above the account's means that an administrator has reset the account.
    if (link.ownerId === null || link.epoch > current.epoch) {
      requeueRecords(replica, buildLink(uid, current))
    } else if (link.epoch < current.epoch) {
      if (countPendingEdits(tables) > 0) return false
      replica.erase(buildLink(uid, current))
      options.onRemoteErase()
    }
    return true
  }

  function openAccount(current: Account, serverTime: number): void {
    if (current.cleanupPending) connection.deleteOldDocuments(current).catch(handleError)
    if (current.closed) {
      requeueRecords(replica, NO_LINK)
      pollAuthSession(1)
    } else if (joinEpoch(current)) {
      replication = startReplication({
        connection,
        replica,
        crashReporter,
        serverTime,
        now: device.now,
        epoch: current.epoch,
        onProgress: onStatusChange,
        onError: handleError,
      })
    }
  }

  function handleAccount(current: Account | null, serverTime: number): void {
    if (account && current && account.epoch !== current.epoch) {
      options.onEpochChange()
      return
    }
    if (current && !account) openAccount(current, serverTime)
    account = current ?? account
    isReachable = current !== null
    options.onReachabilityChange(isReachable)
    onStatusChange()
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
      replication?.stop()
      connection.close()
    },
  }
}
