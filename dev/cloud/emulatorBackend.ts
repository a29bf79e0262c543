import type { FirebaseApp } from 'firebase/app'
import {
  connectAuthEmulator,
  GoogleAuthProvider,
  initializeAuth,
  type AuthCredential,
  type Dependencies,
} from 'firebase/auth'
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore'
import { createFirebaseBackend } from '@/services/account/firebaseBackend'
import { createCredentialFlow } from '@/services/account/signInFlow'
import { CloudError } from '@/services/sync/errors'
import type { Backend } from '@/types/backend'
import type { EmulatorAddresses } from './emulatorAddresses'

type Options = {
  addresses: EmulatorAddresses
  persistence: Dependencies['persistence']
  /** Resolves to the e-mail address of a test login, or to null if the user cancels. */
  requestLogin: () => Promise<string | null>
  watchOnline: Backend['watchOnline']
}

/** The release backend, connected to the emulators and signing in with test logins. */
export function createEmulatorBackend(app: FirebaseApp, options: Options): Backend {
  const { addresses, persistence, requestLogin, watchOnline } = options
  const auth = initializeAuth(app, { persistence })
  const authUrl = `http://${addresses.auth.host}:${addresses.auth.port}`
  connectAuthEmulator(auth, authUrl, { disableWarnings: true })

  async function requestCredential(): Promise<AuthCredential> {
    const email = await requestLogin()
    if (email === null) throw new CloudError('cancelled', 'The user cancelled the test login.')
    // The Auth emulator accepts JSON claims in place of a signed ID token.
    return GoogleAuthProvider.credential(
      JSON.stringify({ sub: email, email, email_verified: true }),
    )
  }

  return createFirebaseBackend({
    auth,
    signInFlow: createCredentialFlow(requestCredential),
    watchOnline,
    openDatabase() {
      const database = getFirestore(app)
      connectFirestoreEmulator(database, addresses.firestore.host, addresses.firestore.port)
      return database
    },
  })
}
