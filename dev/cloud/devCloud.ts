import { device } from '@/services/device'
import type { Cloud } from '@/types/cloud'
import { parseJson } from '@/utils/validate'
import { emulators } from '../../firebase.json'
import {
  EMULATOR_ADDRESSES_KEY,
  emulatorAddressesSchema,
  type EmulatorAddresses,
} from './emulatorAddresses'

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST

/** The emulators that dev/start.mjs runs. */
const DEFAULT_ADDRESSES: EmulatorAddresses = {
  projectId: 'demo-loadline',
  auth: { ...emulators.auth, ...(host && { host }) },
  firestore: { ...emulators.firestore, ...(host && { host }) },
}

export const devCloud: Cloud = {
  providers: ['google'],
  async loadModule() {
    const { getCloudModule } = await import('./devCloudModule')
    const storedJson = await device.storage.getItem(EMULATOR_ADDRESSES_KEY)
    const stored = storedJson === null ? null : parseJson(emulatorAddressesSchema, storedJson)
    return getCloudModule(stored ?? DEFAULT_ADDRESSES)
  },
}
