import type { CloudUser, SignInProvider } from './cloud'
import type { Unsubscribe } from './device'
import type { Collection, Stored } from './records'

export type AuthService = {
  watchUser: (listener: (user: CloudUser | null) => void) => Unsubscribe
  signIn: (provider: SignInProvider) => Promise<void>
  reauthenticate: () => Promise<void>
  signOut: () => Promise<void>
  deleteUser: () => Promise<void>
}

/** The document `users/{uid}`. */
export type Account = {
  /** Incremented by each deletion of all data. Every record write must carry the current value. */
  epoch: number
  /** Documents of earlier epochs may still exist. */
  cleanupPending: boolean
  /** The account is being deleted and accepts no record writes. */
  closed: boolean
}

export const NEW_ACCOUNT: Account = { epoch: 0, cleanupPending: false, closed: false }

/** `fields` is not validated. `syncedAt` is the server time of the last write, in milliseconds. */
export type RemoteDocument = { id: string; epoch: number; syncedAt: number; fields: object }

export type ErrorListener = (error: unknown) => void

/** One connection to one user's documents. Listeners receive only data that the server confirmed. */
export type Connection = {
  /** Also verifies the auth session, and signs the user out if it was revoked. */
  fetchServerTime: () => Promise<number>
  /** Delivers null when the server becomes unreachable, and the account again once it responds. */
  watchAccount: (onAccount: (account: Account | null) => void, onError: ErrorListener) => void
  /** Delivers the documents with `syncedAt` after `cursor`, even if none, and then each change. */
  watchCollection: (
    collection: Collection,
    cursor: number,
    onDocuments: (documents: RemoteDocument[]) => void,
    onError: ErrorListener,
  ) => Unsubscribe
  /** A stale record and an invalid one are both `denied`. */
  writeRecord: (
    collection: Collection,
    record: Stored,
    epoch: number,
  ) => Promise<'accepted' | 'denied'>
  /** Null if the document does not exist, or if a write of this connection to it is in flight. */
  fetchDocument: (collection: Collection, id: string) => Promise<RemoteDocument | null>
  /** Returns the updated account. An account that is already closed is returned unchanged. */
  incrementEpoch: (options: Pick<Account, 'closed'>) => Promise<Account>
  /** Deletes the documents of epochs before `account.epoch`, then clears `cleanupPending`. */
  deleteOldDocuments: (account: Account) => Promise<void>
  /** Removes every listener. Requests in flight may still commit, and may never settle. */
  close: () => void
}

/** What the sync engine needs from Firebase and the network. One connection is open at a time. */
export type Backend = {
  auth: AuthService
  openConnection: (uid: string) => Connection
  /** Reports the current state, and then each change. */
  watchOnline: (listener: (isOnline: boolean) => void) => Unsubscribe
}
