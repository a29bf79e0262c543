import { randomUUID } from 'node:crypto'
import { initializeApp } from 'firebase/app'
import { inMemoryPersistence } from 'firebase/auth'
import { setLogLevel } from 'firebase/firestore'
import { createEmulatorBackend } from '../../dev/cloud/emulatorBackend'
import { getEmulatorAddresses } from '../emulatorEnvironment'
import { createObservable } from '../sync/observable'

// The SDK logs every denied write.
setLogLevel('silent')

/** One device's Firebase backend on the emulators. It signs in as `client.email`; null cancels. */
export function createEmulatorClient(email) {
  const addresses = getEmulatorAddresses()
  const app = initializeApp({ projectId: addresses.projectId, apiKey: 'emulator' }, randomUUID())
  const online = createObservable(true)
  const client = {
    email,
    setOnline: online.set,
    backend: createEmulatorBackend(app, {
      addresses,
      persistence: inMemoryPersistence,
      requestLogin: async () => client.email,
      watchOnline: online.watch,
    }),
  }
  return client
}
