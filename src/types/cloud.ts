import type { CrashReporter, Device } from './device'
import type { Replica } from './replica'

export type SignInProvider = 'apple' | 'google'

export type CloudUser = { uid: string; email: string | null; provider: SignInProvider }

export type SyncStatus =
  /** The build has no Firebase project. */
  | { kind: 'unavailable' }
  /** The stored auth session has not been read yet. */
  | { kind: 'starting' }
  | { kind: 'signedOut' }
  | { kind: 'offline'; pendingCount: number }
  | { kind: 'syncing'; pendingCount: number }
  | { kind: 'upToDate'; syncedAt: number }
  /** The connection failed and is being retried. */
  | { kind: 'failed'; pendingCount: number }
  /** The rules denied these local records. The others are synced. */
  | { kind: 'denied'; recordCount: number }
  /** These remote documents failed validation. The others are synced. */
  | { kind: 'malformed'; recordCount: number }
  /** Paused: the local records belong to another account. */
  | { kind: 'ownerMismatch'; pendingCount: number }
  /** Paused: another device deleted all data while this one had pending edits. */
  | { kind: 'epochConflict'; pendingCount: number }
  /** Paused: deletion of the account has started, and its user still exists. */
  | { kind: 'accountClosed' }

export type FailureReason =
  'cancelled' | 'unreachable' | 'popupBlocked' | 'userMismatch' | 'providerMismatch' | 'refused'

export type ActionResult = { ok: true } | { ok: false; reason: FailureReason }

export type SyncSnapshot = { user: CloudUser | null; status: SyncStatus }

export type AccountActions = {
  signIn: (provider: SignInProvider) => Promise<ActionResult>
  signOut: () => Promise<ActionResult>
  /** Deletes every record from the account, this device and, as they connect, the other devices. */
  deleteAccountData: () => Promise<ActionResult>
  /** Deletes the user and the account's documents. Local records are kept, without an owner. */
  deleteAccount: () => Promise<ActionResult>
}

export type SyncEngine = AccountActions & {
  reconnect: () => void
  /** Resolves `epochConflict` by uploading the local records again. */
  keepLocalRecords: () => void
  stop: () => void
}

export type SyncEngineOptions = {
  replica: Replica
  device: Pick<Device, 'now' | 'watchForeground'>
  crashReporter: CrashReporter | null
  onChange: (snapshot: SyncSnapshot) => void
  /** Called after the replica was erased because another device deleted all data. */
  onRemoteErase: () => void
}

export type CloudModule = { startEngine: (options: SyncEngineOptions) => SyncEngine }

/** `loadModule` imports Firebase and the sync engine, which stay out of the first-load bundle. */
export type Cloud = {
  providers: readonly SignInProvider[]
  loadModule: () => Promise<CloudModule>
}
