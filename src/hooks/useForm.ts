import { useState } from 'react'

export type Form<T> = {
  values: T
  /** Only the fields that the planner has changed. Saving these spares another device's edits. */
  changes: Partial<T>
  dirty: boolean
  change: (changes: Partial<T>) => void
}

/** A form over saved values. A field follows its saved value until the planner changes it. */
export function useForm<T extends object>(saved: T): Form<T> {
  const [entered, setEntered] = useState<Partial<T>>({})
  const changed = Object.entries(entered).filter(
    ([field, value]) => value !== saved[field as keyof T],
  )
  return {
    values: { ...saved, ...entered },
    changes: Object.fromEntries(changed) as Partial<T>,
    dirty: changed.length > 0,
    change: (changes) => setEntered((earlier) => ({ ...earlier, ...changes })),
  }
}
