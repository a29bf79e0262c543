import type { IsoDate, Unit } from '@/types/fields'
import type { Task } from '@/types/records'
import type { Edit, Fields, Tables } from '@/types/tables'
import { tasksIn } from '@/utils/backlog'
import { nextSortIndex } from '@/utils/lists'
import { planOf, settingsOf } from '@/utils/plans'
import { edit } from './recordEdits'

export type NewTask = Fields<'tasks'> & { id: string; title: string }

/** The unit of a new estimate: the sprint's or, in the backlog, the default. */
export function unitIn(tables: Tables, sprintId: string | null): Unit {
  const plan = sprintId === null ? null : planOf(tables, sprintId)
  return plan?.sprint.unit ?? settingsOf(tables).defaultUnit
}

/** Adds tasks at the end of a sprint or, for null, of the backlog. */
export function newTasks(
  tables: Tables,
  sprintId: string | null,
  tasks: readonly NewTask[],
  today: IsoDate,
): Edit[] {
  const first = nextSortIndex(tasksIn(tables, sprintId))
  const unit = unitIn(tables, sprintId)
  return tasks.map(({ id, ...fields }, offset) =>
    edit('tasks', id, {
      sprintId,
      unit,
      assigneeId: null,
      estimate: 0,
      status: 'todo',
      sortIndex: first + offset,
      doneOn: fields.status === 'done' ? today : null,
      ...fields,
    }),
  )
}

/** Changes a task as its list shows it, and notes the day on which it is finished. */
export function taskEdit(task: Task, fields: Fields<'tasks'>, today: IsoDate): Edit {
  const { status = task.status } = fields
  const finish = status === task.status ? null : { doneOn: status === 'done' ? today : null }
  // A task that a deleted sprint gave back is pinned to the backlog, or Done would hide it.
  return edit('tasks', task.id, { sprintId: task.sprintId, ...finish, ...fields })
}

/** An estimate is never converted, so 8 hours cannot become 8 points. */
export function needsNewEstimate(task: Task, unit: Unit): boolean {
  return task.estimate > 0 && (task.unit ?? unit) !== unit
}

/**
 * Moves tasks to the end of a sprint or, for null, of the backlog. `estimates` holds new ones by
 * task id, in the sprint's unit. An assignee from another team is cleared.
 */
export function taskMoves(
  tables: Tables,
  tasks: readonly Task[],
  sprintId: string | null,
  estimates: ReadonlyMap<string, number> = new Map(),
): Edit[] {
  const target = sprintId === null ? null : planOf(tables, sprintId)
  const first = nextSortIndex(tasksIn(tables, sprintId))
  return tasks.map((task, offset) => {
    const estimate = estimates.get(task.id)
    const unit = task.unit ?? unitIn(tables, task.sprintId ?? sprintId)
    const fields: Fields<'tasks'> = { sprintId, unit, sortIndex: first + offset }
    if (estimate !== undefined) fields.estimate = estimate
    if (target) {
      if (estimate !== undefined || task.estimate === 0) {
        fields.estimate = estimate ?? 0
        fields.unit = target.sprint.unit
      }
      if (!target.roster.members.some(({ id }) => id === task.assigneeId)) fields.assigneeId = null
    }
    return edit('tasks', task.id, fields)
  })
}

/** Puts a task at a position in its list. One write does it, unless its neighbours leave no gap. */
export function taskPlacement(list: readonly Task[], task: Task, position: number): Edit[] {
  const others = list.filter(({ id }) => id !== task.id)
  const above = others[position - 1]?.sortIndex ?? (others[0]?.sortIndex ?? 0) - 2
  const below = others[position]?.sortIndex ?? above + 2
  const sortIndex = (above + below) / 2
  if (above < sortIndex && sortIndex < below) return [edit('tasks', task.id, { sortIndex })]

  others.splice(position, 0, task)
  return others.map(({ id }, index) => edit('tasks', id, { sortIndex: index }))
}
