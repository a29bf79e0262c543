import { useState, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { Sheet } from '@/components/shared/Sheet'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useForm } from '@/hooks/useForm'
import { usePlanner } from '@/hooks/usePlanner'
import { useProGate } from '@/hooks/useProGate'
import { edit } from '@/utils/edits/recordEdits'
import { inheritsCalculatedCapacity, nextSprintDraft, type SprintDraft } from '@/utils/nextSprint'
import { findEntry } from '@/utils/tables'
import { isValidDraft, SprintFields } from './SprintFields'

type Props = { teamId: string; onClose: () => void }

export function NewSprintSheet({ teamId, onClose }: Props): ReactNode {
  const { commit, newId, notify, tables, today } = usePlanner()
  const navigation = useAppNavigation()
  const gate = useProGate()
  const [sprintId] = useState(newId)
  const [suggested, setSuggested] = useState(() => nextSprintDraft(tables(), teamId, today()))
  const form = useForm(suggested)

  function change(changes: Partial<SprintDraft>): void {
    if (changes.teamId) setSuggested(nextSprintDraft(tables(), changes.teamId, today()))
    form.change(changes)
  }

  function save(): void {
    // A double tap calls this twice before a re-render, with the same `sprintId`.
    if (findEntry(tables(), 'sprints', sprintId)) return
    gate('sprints', () => {
      const calculated = inheritsCalculatedCapacity(tables(), form.values)
      const fields = { ...form.values, archived: false, calculated }
      if (!commit([edit('sprints', sprintId, fields)]).ok) return
      onClose()
      const run = (): void => navigation.navigate('SprintDetail', { sprintId })
      notify({ message: 'Sprint created', action: { label: 'Open', run } })
    })
  }

  return (
    <Sheet
      title="New sprint"
      dirty={form.changes.name !== undefined}
      onClose={onClose}
      footer={<Button label="Save" grow disabled={!isValidDraft(form.values)} onPress={save} />}
    >
      <SprintFields draft={form.values} onChange={change} onSubmit={save} />
    </Sheet>
  )
}
