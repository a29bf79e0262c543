import { initializeApp } from 'firebase/app'
import { initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore'
import { startSyncEngine } from '@/services/sync/engine'
import { watchOnline } from '@/services/sync/network'
import type { CloudModule } from '@/types/cloud'
import { FIREBASE_OPTIONS } from './config'
import { createFirebaseBackend } from './firebaseBackend'
import { persistence } from './persistence'
import { popupRedirectResolver, signInFlow } from './platformSignIn'

const app = initializeApp(FIREBASE_OPTIONS)
const backend = createFirebaseBackend({
  auth: initializeAuth(app, { persistence, popupRedirectResolver }),
  signInFlow,
  openDatabase: () => getFirestore(app),
  watchOnline,
})

export const startEngine: CloudModule['startEngine'] = (options) =>
  startSyncEngine(backend, options)
