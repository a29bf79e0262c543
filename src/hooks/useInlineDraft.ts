import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, useLayoutEffect, useState } from 'react'
import type { GenericSchema } from 'valibot'
import { useStore } from 'zustand'
import { createDraftStore, type DraftRules } from '@/stores/draftStore'
import type { Edit } from '@/types/tables'
import { parseNumber, parseWith } from '@/utils/validate'
import { usePlanner } from './usePlanner'
import { useStores } from './useStores'

export type InlineDraft<T> = {
  /** The valid value being typed, or else the saved one. */
  value: T
  problem: string | null
  /** Ends the edit, and says whether it was accepted. */
  finish: () => boolean
  /** To spread on an `Input`. */
  input: {
    value: string
    invalid: boolean
    onChangeText: (text: string) => void
    onFocus: () => void
    onBlur: () => void
  }
}

/** A field that saves by itself. While it is typed in, a change from elsewhere leaves it alone. */
function useInlineDraft<T extends string | number>(saved: T, rules: DraftRules<T>): InlineDraft<T> {
  const { device } = useStores().services
  const navigation = use(NavigationContext)
  const [store] = useState(() => createDraftStore(rules))
  const { text, value, problem, type, flush, finish, clearProblem, follow } = useStore(store)
  const editing = text !== null

  useLayoutEffect(() => follow(rules))

  useEffect(() => {
    if (!editing) return
    const unwatch = device.watchForeground(flush)
    const unlisten = navigation?.addListener('blur', finish)
    return () => {
      unwatch()
      unlisten?.()
    }
  }, [editing, device, navigation, flush, finish])

  useEffect(() => () => void finish(), [finish])

  return {
    value: value ?? saved,
    problem,
    finish,
    input: {
      value: text ?? String(saved),
      invalid: editing && problem !== null,
      onChangeText: type,
      onFocus: clearProblem,
      onBlur: finish,
    },
  }
}

export function useNumberDraft(
  saved: number,
  editFor: (value: number) => Edit,
  schema?: GenericSchema<number>,
): InlineDraft<number> {
  const { commit } = usePlanner()
  return useInlineDraft(saved, {
    parse: (text) => parseNumber(text, schema),
    save: (value) => commit([editFor(value)], { quiet: true }),
    saveOnPause: true,
  })
}

export function useTextDraft(
  saved: string,
  editFor: (value: string) => Edit,
  schema: GenericSchema<string>,
): InlineDraft<string> {
  const { commit } = usePlanner()
  return useInlineDraft(saved, {
    parse: (text) => parseWith(schema, text),
    save: (value) => commit([editFor(value)], { quiet: true }),
    saveOnPause: false,
  })
}
