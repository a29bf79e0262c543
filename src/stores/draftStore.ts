import debounce from 'lodash.debounce'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { SAVE_DELAY_MS } from '@/constants/timing'
import type { Parsed } from '@/types/fields'
import type { Outcome } from './plannerStore'

export type DraftRules<T> = {
  parse: (text: string) => Parsed<T>
  save: (value: T) => Outcome
  /** Numbers are saved after each pause in typing; names only when the typing ends. */
  saveOnPause: boolean
}

export type DraftState<T> = {
  /** What is being typed; null while the field shows its saved value. */
  text: string | null
  /** The typed value while it is valid, for bars that follow each keystroke. */
  value: T | null
  problem: string | null
  type: (text: string) => void
  /** Saves a valid draft at once. The field stays in use. */
  flush: () => void
  /** Ends the edit. A refused draft gives way to the saved value, and its reason stays. */
  finish: () => boolean
  clearProblem: () => void
  /** Hands in the field's current rules, before anything is typed and whenever they change. */
  follow: (rules: DraftRules<T>) => void
}

/** One inline field's edit, from the first keystroke to its blur. */
export function createDraftStore<T>(initial: DraftRules<T>): StoreApi<DraftState<T>> {
  let rules = initial
  /** Takes back what this edit has saved so far, newest first. */
  let undos: (() => void)[] = []

  return createStore<DraftState<T>>((set, get) => {
    function save(value: T): void {
      const outcome = rules.save(value)
      if (outcome.ok) undos.unshift(outcome.undo)
      else set({ value: null, problem: outcome.message })
    }
    const saveSoon = debounce(save, SAVE_DELAY_MS)

    return {
      text: null,
      value: null,
      problem: null,
      type(text) {
        saveSoon.cancel()
        const parsed = rules.parse(text)
        if (/^\s*[.,]?\s*$/.test(text)) {
          // Emptied, or on the way to ".5": nothing to judge until the edit ends.
          set({ text, value: null, problem: null })
        } else if (parsed.ok) {
          set({ text, value: parsed.value, problem: null })
          if (rules.saveOnPause) saveSoon(parsed.value)
        } else {
          set({ text, value: null, problem: parsed.message })
          // Typing 10000 slowly must not leave 1000 behind.
          for (const undo of undos.splice(0)) undo()
        }
      },
      flush() {
        saveSoon.cancel()
        const { value } = get()
        if (value !== null) save(value)
      },
      finish() {
        saveSoon.cancel()
        const { text } = get()
        if (text === null) return true
        const parsed = rules.parse(text)
        set({ text: null, value: null, problem: parsed.ok ? null : parsed.message })
        if (parsed.ok) save(parsed.value)
        else for (const undo of undos) undo()
        undos = []
        return get().problem === null
      },
      clearProblem() {
        if (get().problem !== null) set({ problem: null })
      },
      follow(next) {
        rules = next
      },
    }
  })
}
