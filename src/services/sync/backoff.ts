const INITIAL_DELAY_MS = 2000
const MAX_DELAY_MS = 300_000

/** Exponential backoff with jitter: a random delay between half of the limit and the limit. */
export function getRetryDelay(failureCount: number): number {
  const limit = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1))
  return (limit / 2) * (1 + Math.random())
}
