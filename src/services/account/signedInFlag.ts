import type { CrashReporter, KeyValueStorage } from '@/types/device'

const SIGNED_IN_KEY = 'loadline.signedIn'

export type SignedInFlag = {
  read: () => Promise<boolean>
  write: (isSignedIn: boolean) => Promise<void>
}

/** Records whether an auth session exists, so that a signed-out launch does not load Firebase. */
export function createSignedInFlag(
  storage: KeyValueStorage,
  crashReporter: CrashReporter | null,
): SignedInFlag {
  async function read(): Promise<boolean> {
    try {
      return (await storage.getItem(SIGNED_IN_KEY)) !== null
    } catch (error) {
      crashReporter?.log(`Reading ${SIGNED_IN_KEY} failed: ${String(error)}`)
      // Firebase is then loaded, and reports the actual state.
      return true
    }
  }

  async function write(isSignedIn: boolean): Promise<void> {
    if ((await read()) === isSignedIn) return
    try {
      if (isSignedIn) await storage.setItem(SIGNED_IN_KEY, 'true')
      else await storage.multiRemove([SIGNED_IN_KEY])
    } catch (error) {
      crashReporter?.log(`Writing ${SIGNED_IN_KEY} failed: ${String(error)}`)
    }
  }

  return { read, write }
}
