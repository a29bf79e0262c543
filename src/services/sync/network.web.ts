import type { Backend } from '@/types/backend'

/** In Chromium, netinfo listens only to `navigator.connection`, and not to these two events. */
export const watchOnline: Backend['watchOnline'] = (listener) => {
  const reportState = (): void => listener(navigator.onLine)
  window.addEventListener('online', reportState)
  window.addEventListener('offline', reportState)
  reportState()
  return () => {
    window.removeEventListener('online', reportState)
    window.removeEventListener('offline', reportState)
  }
}
