import { useState, type ReactNode } from 'react'
import { Chip } from '@/components/shared/Chip'
import { Hint } from '@/components/shared/Field'
import { OptionSheet } from '@/components/shared/OptionSheet'
import { PagedRows } from '@/components/shared/PagedRows'
import { Section } from '@/components/shared/Section'
import { Row } from '@/components/shared/Stack'
import type { WrapUpForm } from '@/hooks/useWrapUpForm'
import type { SprintPlan } from '@/types/plan'
import type { Destination } from '@/utils/taskChoices'
import { problemOf } from '@/utils/validate'
import { amountText, counted } from '@/utils/words'
import { totalEstimate } from '@/utils/workload'
import { DESTINATION_LABELS } from './destinationLabels'
import { UnfinishedTaskRow } from './UnfinishedTaskRow'

const PAGE_SIZE = 12

type Props = { plan: SprintPlan; form: WrapUpForm }

/** Sets the destination of the unfinished tasks, in bulk or per task. */
export function UnfinishedTasksSection({ plan, form }: Props): ReactNode {
  const { resolvedTasks, dispatchTaskChoice: dispatch } = form
  const { nextSprint, carriedTasks } = form.wrapUp
  const { sprint } = plan
  const [pickerTaskId, setPickerTaskId] = useState<string | null>(null)
  if (resolvedTasks.length === 0) return null

  const pickerItem = resolvedTasks.find(({ task }) => task.id === pickerTaskId)
  const totalText = amountText(totalEstimate(resolvedTasks.map(({ task }) => task)), sprint.unit)
  const bulkTasks = resolvedTasks.filter(({ isInNextSprint }) => !isInNextSprint)
  const destinations: Destination[] = nextSprint
    ? ['nextSprint', 'backlog', 'currentSprint']
    : ['backlog', 'currentSprint']

  return (
    <Section title={`Unfinished · ${counted(resolvedTasks.length, 'task')} · ${totalText}`}>
      {bulkTasks.length > 1 && (
        <Row wrap role="radiogroup" aria-label="All unfinished tasks">
          {destinations.map((destination) => (
            <Chip
              key={destination}
              role="radio"
              label={DESTINATION_LABELS[destination].bulk}
              checked={bulkTasks.every((resolved) => resolved.destination === destination)}
              onPress={() => dispatch({ type: 'setAllDestinations', destination })}
            />
          ))}
        </Row>
      )}
      <PagedRows
        items={resolvedTasks}
        pageSize={PAGE_SIZE}
        draw={({ task, destination, isInNextSprint, estimateText, estimate }) => (
          <UnfinishedTaskRow
            key={task.id}
            plan={plan}
            task={task}
            destination={destination}
            isInNextSprint={isInNextSprint}
            unit={nextSprint?.fields.unit ?? sprint.unit}
            estimateText={estimateText}
            errorMessage={destination === 'nextSprint' && estimate ? problemOf(estimate) : null}
            dispatch={dispatch}
            onOpenPicker={setPickerTaskId}
          />
        )}
      />
      <Hint>
        {carriedTasks.length > 0 && 'Change a number to re-estimate a task. '}
        {`Work that moves on still counts as not done in ${sprint.name}.`}
      </Hint>
      {pickerItem && (
        <OptionSheet
          title="Unfinished task"
          hint={pickerItem.task.title}
          options={destinations.map((value) => {
            const { option, icon } = DESTINATION_LABELS[value]
            return { value, title: option, icon }
          })}
          value={pickerItem.destination}
          onPick={(destination) =>
            dispatch({ type: 'setDestination', taskId: pickerItem.task.id, destination })
          }
          onClose={() => setPickerTaskId(null)}
        />
      )}
    </Section>
  )
}
