import type { IsoDate } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import type { Edit, Tables } from '@/types/tables'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { derivedId } from '@/utils/ids'
import { isFinished } from '@/utils/sprintState'
import { childrenOf, findLive } from '@/utils/tables'
import type { PlanChange } from './changedPlans'
import { getSnapshotFields } from './memberSnapshots'

/**
 * Creates a CarriedTask for each unfinished task of the plan that is in another sprint or the
 * backlog in `tables`. With one record per task, sync merges the carry-overs of several devices.
 */
function buildCarryEdits({ sprint, tasks }: SprintPlan, tables: Tables): Edit[] {
  return tasks.flatMap(({ id: taskId, assigneeId, estimate, status }) => {
    if (status === 'done') return []
    const editedTask = findLive(tables, 'tasks', taskId)
    if (editedTask === null || editedTask.sprintId === sprint.id) return []
    const fields = { sprintId: sprint.id, taskId, assigneeId, estimate, status, deleted: false }
    return edit('carriedTasks', derivedId('carried', sprint.id, taskId), fields)
  })
}

/** Deletes the CarriedTask of each task that is back in the sprint. */
function buildReturnEdits({ sprint, carried }: SprintPlan, tables: Tables): Edit[] {
  const stillCarried = new Set(carried)
  return childrenOf(tables, 'carriedTasks', sprint.id)
    .filter((carriedTask) => !stillCarried.has(carriedTask))
    .map(({ id }) => deletion('carriedTasks', id))
}

function buildResultEdits(before: SprintPlan, after: SprintPlan, today: IsoDate): Edit[] {
  const fields = getSnapshotFields(before, after, today)
  if (!fields) return []
  const { sprint, result } = before
  const id = result?.id ?? derivedId('result', sprint.id)
  return [edit('sprintResults', id, { sprintId: sprint.id, deleted: false, ...fields })]
}

/**
 * Builds the SprintResult and CarriedTask edits that preserve each finished sprint's figures across
 * `changes`. `tables` is the state after the edit. With `isWrapUp`, unfinished tasks that leave an
 * Active sprint are recorded too.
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
    return [
      ...(recordsMovedTasks ? buildCarryEdits(before, tables) : []),
      ...buildReturnEdits(after, tables),
      ...buildResultEdits(before, after, today),
    ]
  })
}
