import { shallow } from 'zustand/vanilla/shallow'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { createSignedInFlag } from '@/services/account/signedInFlag'
import type { AccountActions, ActionResult, Cloud, SyncEngine, SyncSnapshot } from '@/types/cloud'
import type { Unsubscribe } from '@/types/device'
import { NO_LINK, type Replica } from '@/types/replica'
import type { Services } from '@/types/services'
import { countPendingEdits } from '@/utils/pending'
import { clearExportCache } from './exportCache'
import { startLocalPurge } from './localPurge'
import type { NoticeState } from './noticeStore'

/** The interval between attempts to load the cloud module, which a browser fetches. */
const RELOAD_DELAY_MS = 15_000

export type SyncState = SyncSnapshot &
  AccountActions & {
    /** Loads Firebase before a sign-in, because a browser opens a popup only straight after a tap. */
    preloadEngine: () => void
    reconnect: () => void
    keepLocalRecords: () => void
    /** Erases the records of this device only, with its owner and cursors. */
    eraseDevice: () => void
    start: () => Unsubscribe
  }

type Options = { services: Services; replica: Replica; notices: StoreApi<NoticeState> }

export function createSyncStore({ services, replica, notices }: Options): StoreApi<SyncState> {
  const { cloud, device, crashReporter } = services
  const signedInFlag = createSignedInFlag(device.storage, crashReporter)
  let engine: SyncEngine | null = null
  let isStarted = false
  let reloadTimer: ReturnType<typeof setTimeout> | undefined

  function setSnapshot({ user, status }: SyncSnapshot): void {
    const previous = store.getState()
    if (user === previous.user && shallow(status, previous.status)) return
    store.setState({ user, status })
    if (user === null || user !== previous.user) void signedInFlag.write(user !== null)
  }

  function completeErase(message: string): void {
    clearExportCache(services)
    // Both toasts are replaced, because an Undo or a warning would refer to erased records.
    notices.getState().warn(null)
    notices.getState().notify({ message })
  }

  async function startEngine({ loadModule }: Cloud): Promise<void> {
    const cloudModule = await loadModule()
    if (!isStarted) return
    engine ??= cloudModule.startEngine({
      replica,
      device,
      crashReporter,
      onChange: setSnapshot,
      onRemoteErase: () => completeErase('All data was deleted on another device'),
    })
  }

  async function loadEngine(): Promise<SyncEngine | null> {
    clearTimeout(reloadTimer)
    try {
      if (cloud && !engine) await startEngine(cloud)
    } catch (error) {
      crashReporter?.log(`Loading the cloud module failed: ${String(error)}`)
      if (isStarted && store.getState().status.kind !== 'signedOut') {
        const pendingCount = countPendingEdits(replica.state().tables)
        store.setState({ status: { kind: 'failed', pendingCount } })
        reloadTimer = setTimeout(() => void loadEngine(), RELOAD_DELAY_MS)
      }
    }
    return engine
  }

  async function restoreSession(): Promise<void> {
    if (await signedInFlag.read()) await loadEngine()
    else if (!engine) store.setState({ status: { kind: 'signedOut' } })
  }

  async function runAction(
    action: (loadedEngine: SyncEngine) => Promise<ActionResult>,
  ): Promise<ActionResult> {
    const loadedEngine = engine ?? (await loadEngine())
    return loadedEngine ? action(loadedEngine) : { ok: false, reason: 'unreachable' }
  }

  const store: StoreApi<SyncState> = createStore<SyncState>(() => ({
    user: null,
    status: { kind: cloud ? 'starting' : 'unavailable' },
    signIn: (provider) => runAction(({ signIn }) => signIn(provider)),
    signOut: () => runAction(({ signOut }) => signOut()),
    deleteAccount: () => runAction(({ deleteAccount }) => deleteAccount()),
    async deleteAccountData() {
      const result = await runAction(({ deleteAccountData }) => deleteAccountData())
      if (result.ok) completeErase('All data deleted')
      return result
    },
    eraseDevice() {
      replica.erase(NO_LINK)
      engine?.reconnect()
      completeErase('All data deleted from this device')
    },
    preloadEngine: () => void loadEngine(),
    reconnect() {
      if (engine) engine.reconnect()
      else void loadEngine()
    },
    keepLocalRecords: () => engine?.keepLocalRecords(),
    start() {
      isStarted = true
      const stopPurge = startLocalPurge({ device, replica, sync: store })
      const cancelRestore = cloud && device.afterFirstPaint(() => void restoreSession())
      return () => {
        isStarted = false
        stopPurge()
        cancelRestore?.()
        clearTimeout(reloadTimer)
        engine?.stop()
        engine = null
      }
    },
  }))
  return store
}
