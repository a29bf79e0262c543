import { deleteUser, onAuthStateChanged, signOut, type Auth, type User } from 'firebase/auth'
import type { Firestore } from 'firebase/firestore'
import { CloudError, getErrorCode } from '@/services/sync/errors'
import { openFirestoreConnection } from '@/services/sync/firestoreConnection'
import type { Backend } from '@/types/backend'
import type { CloudUser } from '@/types/cloud'
import { PROVIDER_IDS, type SignInFlow } from './signInFlow'

const REVOKED_SESSION_CODES = new Set<unknown>([
  'auth/invalid-refresh-token',
  'auth/user-disabled',
  'auth/user-token-expired',
])

type Options = {
  auth: Auth
  signInFlow: SignInFlow
  /** Called for each connection, because closing one terminates its Firestore instance. */
  openDatabase: () => Firestore
  watchOnline: Backend['watchOnline']
}

function toCloudUser({ uid, email, providerData }: User): CloudUser {
  // Google is preferred for a user with both providers, because Android has no Apple sign-in.
  const hasGoogle = providerData.some(({ providerId }) => providerId === PROVIDER_IDS.google)
  return { uid, email, provider: hasGoogle ? 'google' : 'apple' }
}

export function createFirebaseBackend(options: Options): Backend {
  const { auth, signInFlow, openDatabase, watchOnline } = options

  function requireUser(): User {
    if (!auth.currentUser) throw new CloudError('cancelled', 'No user is signed in.')
    return auth.currentUser
  }

  /** The issue time of a refreshed ID token is the server's time, at no cost in Firestore writes. */
  async function fetchServerTime(): Promise<number> {
    try {
      const { issuedAtTime } = await requireUser().getIdTokenResult(true)
      return Date.parse(issuedAtTime)
    } catch (error) {
      if (REVOKED_SESSION_CODES.has(getErrorCode(error))) await signOut(auth)
      throw error
    }
  }

  return {
    watchOnline,
    openConnection: (uid) => openFirestoreConnection(openDatabase(), uid, fetchServerTime),
    auth: {
      watchUser: (listener) =>
        onAuthStateChanged(auth, (user) => listener(user && toCloudUser(user))),
      async signIn(provider) {
        await signInFlow.signIn(auth, provider)
      },
      async reauthenticate() {
        const user = requireUser()
        await signInFlow.reauthenticate(user, toCloudUser(user).provider)
      },
      signOut: () => signOut(auth),
      deleteUser: () => deleteUser(requireUser()),
    },
  }
}
