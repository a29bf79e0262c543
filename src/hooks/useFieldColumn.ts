import { useState } from 'react'
import type { TextInput } from 'react-native'

export type FieldColumn = {
  register: (row: number, input: TextInput | null) => void
  /** Moves to the row below. After the last row, the keyboard goes away. */
  focusNext: (row: number) => void
}

/** A column of fields in a list, which Next moves down. */
export function useFieldColumn(): FieldColumn {
  const [column] = useState((): FieldColumn => {
    const inputs = new Map<number, TextInput | null>()
    return {
      register: (row, input) => void inputs.set(row, input),
      focusNext(row) {
        const next = inputs.get(row + 1)
        if (next) next.focus()
        else inputs.get(row)?.blur()
      },
    }
  })
  return column
}
