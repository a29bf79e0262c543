import { useState } from 'react'
import type { GenericSchema } from 'valibot'
import { roundHalfUp } from '@/utils/amounts'
import { parseNumber } from '@/utils/validate'

export type NumberField = {
  /** The typed number; undefined while the field is untouched or invalid. */
  typed: number | undefined
  valid: boolean
  /** To spread on a `TextField`. */
  input: {
    numeric: true
    value: string
    problem: string | null
    onChangeText: (text: string) => void
  }
}

/** A number in a form. One that has no saved value may be left empty. */
export function useNumberField(saved: number | null, schema: GenericSchema<number>): NumberField {
  const [text, setText] = useState<string | null>(null)
  const untouched = text === null || (saved === null && !text.trim())
  const parsed = untouched ? null : parseNumber(text, schema)
  return {
    typed: parsed?.ok ? parsed.value : undefined,
    valid: parsed?.ok ?? true,
    input: {
      numeric: true,
      value: text ?? (saved === null ? '' : String(roundHalfUp(saved, 2))),
      problem: parsed?.ok === false ? parsed.message : null,
      onChangeText: setText,
    },
  }
}
