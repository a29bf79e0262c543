import { useState, type ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Button } from '@/components/shared/Button'
import { TextField } from '@/components/shared/Input'
import { OptionSheet } from '@/components/shared/OptionSheet'
import { Sheet } from '@/components/shared/Sheet'
import { usePlanner } from '@/hooks/usePlanner'
import type { Sprint, Task } from '@/types/records'
import { needsNewEstimate, taskMoves } from '@/utils/edits/taskEdits'
import { planOf } from '@/utils/plans'
import { parseNumber, problemOf } from '@/utils/validate'
import { amountText, counted, unitSign } from '@/utils/words'
import { useDestinationOptions } from './taskOptions'

type EstimatesProps = {
  sprint: Sprint
  tasks: readonly Task[]
  onDone: (estimates: Map<string, number>) => void
  onClose: () => void
}

function NewEstimatesSheet({ sprint, tasks, onDone, onClose }: EstimatesProps): ReactNode {
  const [typed, setTyped] = useState<Record<string, string>>({})
  const estimates = new Map<string, number>()
  for (const [id, text] of Object.entries(typed)) {
    const parsed = parseNumber(text)
    if (parsed.ok && text.trim()) estimates.set(id, parsed.value)
  }
  const complete = tasks.every(({ id }) => estimates.has(id))

  return (
    <Sheet
      title={`Estimate in ${sprint.unit}`}
      dirty={estimates.size > 0}
      onClose={onClose}
      footer={<Button label="Move" grow disabled={!complete} onPress={() => onDone(estimates)} />}
    >
      <AppText colour="muted">{`Estimates are never converted, and ${sprint.name} is planned in ${sprint.unit}.`}</AppText>
      {tasks.map((task) => (
        <TextField
          key={task.id}
          numeric
          label={task.title}
          placeholder={unitSign(sprint.unit)}
          hint={`Was ${amountText(task.estimate, task.unit ?? sprint.unit)}`}
          value={typed[task.id] ?? ''}
          problem={problemOf(parseNumber(typed[task.id] ?? ''))}
          onChangeText={(text) => setTyped({ ...typed, [task.id]: text })}
        />
      ))}
    </Sheet>
  )
}

type DestinationProps = {
  from: string | null
  onPick: (sprintId: string | null) => void
  onClose: () => void
}

function DestinationSheet({ from, ...sheet }: DestinationProps): ReactNode {
  const options = useDestinationOptions(from).filter(({ value }) => value !== from)
  const hint =
    options.length === 0 ? 'There is no sprint yet. Create one under Sprints first.' : null
  return <OptionSheet title="Move to" hint={hint} options={options} {...sheet} />
}

type Props = { from: string | null; tasks: readonly Task[]; onMoved: () => void }

/** The button that moves the selected tasks: it asks where to and, across units, for new estimates. */
export function MoveTasks({ from, tasks, onMoved }: Props): ReactNode {
  const { commit, tables } = usePlanner()
  const [choosing, setChoosing] = useState(false)
  const [target, setTarget] = useState<Sprint | null>(null)
  const inOtherUnits = (sprint: Sprint): Task[] =>
    tasks.filter((task) => needsNewEstimate(task, sprint.unit))

  function move(sprint: Sprint | null, estimates?: Map<string, number>): void {
    const undoable = `${counted(tasks.length, 'task')} moved to ${sprint?.name ?? 'the backlog'}`
    if (commit(taskMoves(tables(), tasks, sprint?.id ?? null, estimates), { undoable }).ok)
      onMoved()
  }

  function choose(sprintId: string | null): void {
    const sprint = sprintId === null ? null : planOf(tables(), sprintId)?.sprint
    if (sprint && inOtherUnits(sprint).length > 0) setTarget(sprint)
    else if (sprint !== undefined) move(sprint)
  }

  return (
    <>
      <Button
        label={`Move ${counted(tasks.length, 'task')}`}
        small
        grow
        disabled={tasks.length === 0}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <DestinationSheet from={from} onPick={choose} onClose={() => setChoosing(false)} />
      )}
      {target && (
        <NewEstimatesSheet
          sprint={target}
          tasks={inOtherUnits(target)}
          onDone={(estimates) => move(target, estimates)}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  )
}
