import type { Device } from '@/types/device'

/** A phone runs one copy of the app, so the storage is always its own. */
export const claimStorage: Device['claimStorage'] = (_takeOver, listener) => {
  listener(true)
  return () => undefined
}
