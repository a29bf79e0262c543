import type { Device } from '@/types/device'

/** A closing page counts as leaving the foreground, so that drafts are saved in time. */
export const watchForeground: Device['watchForeground'] = (listener) => {
  const watching = new AbortController()
  const options = { signal: watching.signal }
  document.addEventListener('visibilitychange', () => listener(!document.hidden), options)
  window.addEventListener('pagehide', () => listener(false), options)
  return () => watching.abort()
}
