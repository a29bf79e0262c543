import type { Backend } from '@/types/backend'
import type { CloudUser, SyncEngine, SyncEngineOptions, SyncStatus } from '@/types/cloud'
import { countPendingEdits } from '@/utils/pending'
import { createAccountActions, type ExclusiveOperation } from './accountActions'
import { getRetryDelay } from './backoff'
import { CloudError, reportFailure } from './errors'
import { requeueRecords } from './link'
import { startSession, type Session } from './session'

/** After this long in the background, the OS may have dropped the connection without an error. */
const MAX_BACKGROUND_MS = 60_000

/** Keeps a session running while the device is online and the replica's owner is signed in. */
export function startSyncEngine(backend: Backend, options: SyncEngineOptions): SyncEngine {
  const { replica, device, crashReporter, onChange } = options
  /** Undefined until the stored auth session has been read. */
  let user: CloudUser | null | undefined
  let isOnline = true
  let isSuspended = false
  /** The user that a session is running or being retried for. */
  let activeUid: string | null = null
  let session: Session | null = null
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let backgroundedAt: number | null = null

  function canUseReplica({ uid }: CloudUser): boolean {
    const { ownerId } = replica.state().link
    return ownerId === null || ownerId === uid
  }

  function getStatus(): SyncStatus {
    if (!user) return { kind: 'signedOut' }
    const pendingCount = countPendingEdits(replica.state().tables)
    if (!canUseReplica(user)) return { kind: 'ownerMismatch', pendingCount }
    if (!isOnline) return { kind: 'offline', pendingCount }
    return session?.getStatus() ?? { kind: failureCount > 0 ? 'failed' : 'syncing', pendingCount }
  }

  function publishStatus(): void {
    if (user === undefined) return
    const status = getStatus()
    if (status.kind !== 'failed' && status.kind !== 'syncing') failureCount = 0
    onChange({ user, status })
  }

  function stopSession(): void {
    clearTimeout(retryTimer)
    session?.stop()
    session = null
  }

  function restartSession(): void {
    stopSession()
    if (activeUid !== null) {
      session = startSession({
        ...options,
        uid: activeUid,
        connection: backend.openConnection(activeUid),
        onStatusChange: publishStatus,
        onReachabilityChange: handleReachabilityChange,
        onEpochChange: restartSession,
        onError: handleSessionError,
      })
    }
    publishStatus()
  }

  function scheduleRetry(): void {
    failureCount += 1
    retryTimer = setTimeout(restartSession, getRetryDelay(failureCount))
  }

  /** The session stays open until the retry, so that a slow connection can still complete. */
  function handleReachabilityChange(isReachable: boolean): void {
    clearTimeout(retryTimer)
    if (!isReachable) scheduleRetry()
  }

  function handleSessionError(error: unknown): void {
    reportFailure(crashReporter, error)
    stopSession()
    scheduleRetry()
    publishStatus()
  }

  function reconnect(): void {
    failureCount = 0
    restartSession()
  }

  /** Starts or stops the session to match the user, the network and the replica. */
  function updateSession(): void {
    const canSync = isOnline && !isSuspended && replica.state().phase === 'ready'
    const uid = canSync && user && canUseReplica(user) ? user.uid : null
    if (uid === activeUid) {
      publishStatus()
    } else {
      activeUid = uid
      reconnect()
    }
  }

  function handleForeground(isForeground: boolean): void {
    backgroundedAt ??= device.now()
    if (!isForeground) return
    if (failureCount > 0 || device.now() - backgroundedAt > MAX_BACKGROUND_MS) reconnect()
    backgroundedAt = null
  }

  async function runExclusive(operation: ExclusiveOperation): Promise<void> {
    if (!user) throw new CloudError('unreachable', 'The auth session is not available.')
    if (isSuspended) throw new CloudError('cancelled', 'Another account operation is running.')
    const { uid } = user
    isSuspended = true
    updateSession()
    const connection = backend.openConnection(uid)
    try {
      await operation(connection, uid)
    } finally {
      connection.close()
      isSuspended = false
      updateSession()
    }
  }

  const subscriptions = [
    replica.subscribe(updateSession),
    device.watchForeground(handleForeground),
    backend.watchOnline((value) => {
      isOnline = value
      updateSession()
    }),
    backend.auth.watchUser((value) => {
      user = value
      updateSession()
    }),
  ]

  return {
    ...createAccountActions({
      auth: backend.auth,
      replica,
      crashReporter,
      isOnline: () => isOnline,
      runExclusive,
    }),
    reconnect,
    keepLocalRecords() {
      const link = session?.getLink()
      if (!link || getStatus().kind !== 'epochConflict') return
      requeueRecords(replica, link)
      reconnect()
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe()
      user = undefined
      updateSession()
    },
  }
}
