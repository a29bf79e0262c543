import { useEffect, useState } from 'react'

/** Returns the initial `value` at once, and a later one after it has been stable for `delayMs`. */
export function useDebouncedValue<T extends object>(value: T, delayMs: number): T {
  const [debouncedValue, setDebouncedValue] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, delayMs])
  return debouncedValue
}
