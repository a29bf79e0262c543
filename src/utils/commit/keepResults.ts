import type { IsoDate } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import type { SprintResult } from '@/types/records'
import type { Edit, Fields, Tables } from '@/types/tables'
import { isUnfinished } from '@/utils/backlog'
import { edit } from '@/utils/edits/recordEdits'
import { derivedId } from '@/utils/ids'
import { isFinished } from '@/utils/sprintState'
import { findLive } from '@/utils/tables'
import type { PlanChange } from './changedPlans'
import { getSnapshotFields } from './memberSnapshots'

type CarriedTask = SprintResult['carried'][number]
type ResultFields = Fields<'sprintResults'>

/** The unfinished tasks of `before` that are in another sprint or the backlog in `tables`. */
function findMovedTasks(before: SprintPlan, tables: Tables): CarriedTask[] {
  return before.tasks
    .filter(isUnfinished)
    .filter(({ id }) => {
      const editedTask = findLive(tables, 'tasks', id)
      return editedTask !== null && editedTask.sprintId !== before.sprint.id
    })
    .map(({ id, assigneeId, estimate }) => ({ taskId: id, assigneeId, estimate }))
}

/** Adds `movedTasks` to `carried` and drops the tasks that have returned; null if there are none. */
function getCarriedFields(after: SprintPlan, movedTasks: CarriedTask[]): ResultFields | null {
  const hasReturnedTasks = after.carried.length < (after.result?.carried.length ?? 0)
  if (movedTasks.length === 0 && !hasReturnedTasks) return null
  const byTaskId = new Map([...after.carried, ...movedTasks].map((task) => [task.taskId, task]))
  return { carried: [...byTaskId.values()] }
}

function buildResultEdit({ sprint, result }: SprintPlan, fields: ResultFields): Edit {
  if (result) return edit('sprintResults', result.id, fields)
  const defaults = { sprintId: sprint.id, basis: null, members: [], carried: [], deleted: false }
  return edit('sprintResults', derivedId('result', sprint.id), { ...defaults, ...fields })
}

/**
 * Builds the SprintResult edits that preserve each finished sprint's figures across `changes`.
 * `tables` is the state after the edit. With `isWrapUp`, unfinished tasks that leave an Active
 * sprint are recorded too.
 */
export function keepResults(
  changes: readonly PlanChange[],
  tables: Tables,
  today: IsoDate,
  isWrapUp: boolean,
): Edit[] {
  return changes.flatMap(({ before, after }): Edit[] => {
    if (!before) return []
    const hasStarted = before.sprint.startDate <= today
    const recordsMovedTasks = hasStarted && (isWrapUp || isFinished(before.sprint, today))
    const movedTasks = recordsMovedTasks ? findMovedTasks(before, tables) : []
    const carriedFields = getCarriedFields(after, movedTasks)
    const snapshotFields = getSnapshotFields(before, after, today)
    if (!carriedFields && !snapshotFields) return []
    return [buildResultEdit(before, { ...snapshotFields, ...carriedFields })]
  })
}
