import type { Unsubscribe } from '@/types/device'

const SETTLE_MS = 50

/** Runs work that the first screen does not need, once that screen has been drawn. */
export function afterFirstPaint(work: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(work, SETTLE_MS)
  })
  return () => {
    cancelAnimationFrame(frame)
    clearTimeout(timer)
  }
}
