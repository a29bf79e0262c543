import { useState } from 'react'
import type { Parsed } from '@/types/fields'
import type { MemberLoad, SprintSummary } from '@/types/plan'
import { typedCapacity } from '@/utils/edits/allocationEdits'
import { parseNumber, problemOf } from '@/utils/validate'
import { usePlanner } from './usePlanner'

/** A large team is asked in batches, so that the sheet never renders more inputs than this. */
const BATCH_SIZE = 12

export type CapacityField = { person: MemberLoad; text: string; error: string | null }

export type MissingCapacitiesForm = {
  /** The number of members whose capacity was never entered, in all batches. */
  missingCount: number
  fields: CapacityField[]
  isDirty: boolean
  setText: (memberId: string, text: string) => void
  /** Saves the batch if every field is valid, and otherwise shows the errors. */
  submit: () => void
}

/** An empty field is an error, because a capacity of 0 would move all of the member's tasks. */
function parseCapacity(text: string): Parsed<number> {
  if (text.trim() === '') return { ok: false, message: 'Enter a capacity, or 0 if they are away.' }
  return parseNumber(text)
}

export function useMissingCapacities({ plan, workload }: SprintSummary): MissingCapacitiesForm {
  const { commit, tables } = usePlanner()
  const [textByMemberId, setTextByMemberId] = useState<ReadonlyMap<string, string>>(new Map())
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false)

  const missing = workload.people.filter((person) => person.capacitySource === 'unset')
  const fields = missing.slice(0, BATCH_SIZE).map((person) => {
    const text = textByMemberId.get(person.member.id) ?? ''
    const isIncomplete = /^\s*[.,]?$/.test(text)
    const error = isIncomplete && !hasFailedSubmit ? null : problemOf(parseCapacity(text))
    return { person, text, error }
  })

  function submit(): void {
    const edits = fields.flatMap(({ person, text }) => {
      const capacity = parseCapacity(text)
      return capacity.ok
        ? typedCapacity(tables(), plan.sprint.id, person.member.id, capacity.value)
        : []
    })
    const isValid = edits.length === fields.length
    setHasFailedSubmit(!isValid)
    if (isValid) commit(edits)
  }

  return {
    missingCount: missing.length,
    fields,
    isDirty: fields.some(({ text }) => text !== ''),
    setText: (memberId, text) => setTextByMemberId((texts) => new Map(texts).set(memberId, text)),
    submit,
  }
}
