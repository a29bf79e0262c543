import type { Device } from '@/types/device'

const LOCK = 'loadline.writer'

/** Tabs share one storage, so one at a time holds a Web Lock. A waiting tab gets it when it is free. */
export const claimStorage: Device['claimStorage'] = (takeOver, listener) => {
  const claim = new AbortController()
  const report = (granted: boolean): void => {
    if (!claim.signal.aborted) listener(granted)
  }
  const released = new Promise((resolve) => claim.signal.addEventListener('abort', resolve))
  const hold = (): Promise<unknown> => {
    report(true)
    return released
  }
  const wait = async (): Promise<unknown> => {
    if (claim.signal.aborted) return null
    report(false)
    // A request rejects with AbortError when another tab takes the lock over.
    return navigator.locks
      .request(LOCK, { signal: claim.signal }, hold)
      .catch((error: unknown) => error instanceof Error && error.name === 'AbortError' && wait())
  }

  // Browsers offer locks only on HTTPS and localhost.
  if (window.isSecureContext) {
    const options = takeOver ? { steal: true } : { ifAvailable: true }
    void navigator.locks.request(LOCK, options, (lock) => (lock ? hold() : wait())).catch(wait)
  } else {
    report(true)
  }
  return () => claim.abort()
}
