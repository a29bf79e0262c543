const RETRY_MS = 5000

export type WriteQueue = {
  /** Adds a write. A later write under the same key replaces one that is still waiting. */
  add: (key: string, write: () => Promise<void>) => void
  /** Adds a write that runs after everything added before it. */
  addLast: (key: string, write: () => Promise<void>) => void
  /** Drops the writes that are waiting. */
  clear: () => void
  /** Resolves to whether every write succeeded. */
  flush: () => Promise<boolean>
}

/** Runs writes one at a time, in order. One that fails holds back the rest and is retried. */
export function createWriteQueue(
  onOutcome: (failure: { error: unknown } | null) => void,
): WriteQueue {
  const waiting = new Map<string, () => Promise<void>>()
  let last: Promise<boolean> = Promise.resolve(true)
  let retry: ReturnType<typeof setTimeout> | undefined

  async function drain(): Promise<boolean> {
    clearTimeout(retry)
    try {
      for (let [next] = waiting; next; [next] = waiting) {
        const [key, write] = next
        await write()
        if (waiting.get(key) === write) waiting.delete(key)
      }
    } catch (error) {
      retry = setTimeout(() => void flush(), RETRY_MS)
      onOutcome({ error })
      return false
    }
    onOutcome(null)
    return true
  }

  function flush(): Promise<boolean> {
    last = last.then(drain)
    return last
  }

  return {
    add: (key, write) => waiting.set(key, write),
    addLast(key, write) {
      waiting.delete(key)
      waiting.set(key, write)
    },
    clear() {
      clearTimeout(retry)
      waiting.clear()
    },
    flush,
  }
}
