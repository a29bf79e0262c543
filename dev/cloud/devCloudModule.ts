import { initializeApp } from 'firebase/app'
import { persistence } from '@/services/account/persistence'
import { startSyncEngine } from '@/services/sync/engine'
import { watchOnline } from '@/services/sync/network'
import type { CloudModule } from '@/types/cloud'
import type { EmulatorAddresses } from './emulatorAddresses'
import { createEmulatorBackend } from './emulatorBackend'
import { requestLogin } from './loginRequest'

let cloudModule: CloudModule | undefined

function createCloudModule(addresses: EmulatorAddresses): CloudModule {
  const app = initializeApp({ projectId: addresses.projectId, apiKey: 'emulator' })
  const backend = createEmulatorBackend(app, { addresses, persistence, requestLogin, watchOnline })
  return { startEngine: (options) => startSyncEngine(backend, options) }
}

/** Firebase is initialised once, although the dev panel can relaunch the app. */
export function getCloudModule(addresses: EmulatorAddresses): CloudModule {
  cloudModule ??= createCloudModule(addresses)
  return cloudModule
}
