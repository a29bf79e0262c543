import { useState } from 'react'
import { titleSchema, type Parsed, type Unit } from '@/types/fields'
import type { Task } from '@/types/records'
import type { Edit } from '@/types/tables'
import { newTasks, taskEdit, taskMoves } from '@/utils/edits/taskEdits'
import { memberOf, planOf } from '@/utils/plans'
import { parseNumber, parseWith } from '@/utils/validate'
import { useForm, type Form } from './useForm'
import { usePlanner } from './usePlanner'
import { useTaskFacts } from './useTaskFacts'

type Values = Pick<Task, 'title' | 'assigneeId' | 'status' | 'sprintId'> & {
  estimate: string
  unit: Unit
}

export type TaskForm = Form<Values> & {
  title: Parsed<string>
  estimate: Parsed<number>
  moveTo: (sprintId: string | null) => void
  /** The edits that save the form; none while it is invalid. */
  edits: () => Edit[]
}

/** The form for a task or, given null, for a new one in a sprint or the backlog. */
export function useTaskForm(task: Task | null, sprintId: string | null): TaskForm {
  const { tables, today, newId } = usePlanner()
  const [id] = useState(newId)
  const [awaitsEstimate, setAwaitsEstimate] = useState(false)
  const start = task ?? {
    title: '',
    assigneeId: null,
    status: 'todo' as const,
    sprintId,
    unit: null,
  }
  const { unit, assignee } = useTaskFacts(start)
  const saved: Values = {
    ...start,
    unit,
    assigneeId: assignee === null ? null : start.assigneeId,
    estimate: task ? String(task.estimate) : '',
  }
  const form = useForm(saved)
  const { values, changes } = form
  const estimate: Parsed<number> =
    awaitsEstimate && !values.estimate.trim()
      ? { ok: false, message: `That sprint is planned in ${values.unit}. Enter a new estimate.` }
      : parseNumber(values.estimate)

  function moveTo(targetId: string | null): void {
    const sprint = targetId === null ? null : planOf(tables(), targetId)?.sprint
    form.change({ sprintId: targetId })
    if (!sprint) return
    if (memberOf(tables(), values.assigneeId)?.teamId !== sprint.teamId)
      form.change({ assigneeId: null })
    if (sprint.unit === values.unit) return
    setAwaitsEstimate(!estimate.ok || estimate.value > 0)
    form.change({ unit: sprint.unit, estimate: sprint.unit === saved.unit ? saved.estimate : '' })
  }

  function edits(): Edit[] {
    if (!estimate.ok) return []
    const sized = { estimate: estimate.value, unit: values.unit }
    if (!task) return newTasks(tables(), values.sprintId, [{ ...values, ...sized, id }], today())

    const { estimate: typed, ...others } = changes
    const resized = typed !== undefined || changes.unit !== undefined
    const move = changes.sprintId === undefined ? [] : taskMoves(tables(), [task], values.sprintId)
    return [...move, taskEdit(task, { ...others, ...(resized ? sized : null) }, today())]
  }

  return { ...form, title: parseWith(titleSchema, values.title), estimate, moveTo, edits }
}
