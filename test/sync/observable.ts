/** A value whose `watch` reports the current state and then each change. */
export function createObservable(initialValue) {
  const listeners = new Set()
  let value = initialValue
  return {
    set(nextValue) {
      value = nextValue
      listeners.forEach((listener) => listener(value))
    },
    watch(listener) {
      listeners.add(listener)
      listener(value)
      return () => listeners.delete(listener)
    },
  }
}
