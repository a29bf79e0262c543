import { useState, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { ConfirmDialog } from '@/components/shared/Dialog'
import { Sheet } from '@/components/shared/Sheet'
import { useForm } from '@/hooks/useForm'
import { usePlanner } from '@/hooks/usePlanner'
import { hasTasks } from '@/utils/commit/guards'
import { edit } from '@/utils/edits/recordEdits'
import type { SprintDraft } from '@/utils/nextSprint'
import { isValidDraft, SprintFields } from './SprintFields'
import type { SprintSheetProps } from './sprintSheet'

export function EditSprintSheet({ summary, onClose }: SprintSheetProps): ReactNode {
  const { plan, workload } = summary
  const { commit } = usePlanner()
  const { values, changes, dirty, change } = useForm<SprintDraft>(plan.sprint)
  const [asking, setAsking] = useState(false)

  function save(): void {
    if (commit([edit('sprints', plan.sprint.id, changes)]).ok) onClose()
  }

  function submit(): void {
    const hasFigures = workload.people.some((person) => person.capacity + person.plannedLoad > 0)
    if (hasFigures && (changes.unit ?? changes.teamId)) setAsking(true)
    else save()
  }

  return (
    <Sheet
      title="Edit sprint"
      dirty={dirty}
      onClose={onClose}
      footer={<Button label="Save" grow disabled={!isValidDraft(values)} onPress={submit} />}
    >
      <SprintFields draft={values} locked={hasTasks(plan)} onChange={change} onSubmit={submit} />
      {asking && (
        <ConfirmDialog
          title={changes.teamId ? 'Change the team?' : 'Change the unit?'}
          message={
            changes.teamId
              ? `The capacities and loads entered for ${plan.roster.team.name} will no longer count in this sprint.`
              : `Typed capacities and loads keep their numbers, and will be read as ${values.unit}. Nothing is converted.`
          }
          confirmLabel={changes.teamId ? 'Change team' : 'Change unit'}
          onConfirm={save}
          onCancel={() => setAsking(false)}
        />
      )}
    </Sheet>
  )
}
