import { isUnfinished } from '@/utils/backlog'
import {
  createBins,
  createItem,
  isReassigned,
  moveItem,
  sumSizes,
  toMove,
  type BalanceInput,
  type BalanceTask,
  type Bin,
  type Item,
  type Suggestion,
} from './model'
import { solvePlan } from './solvePlan'
import { createBudget, type Search } from './stepBudget'

const STEP_LIMIT = 600_000

function isAssignable(task: BalanceTask): boolean {
  return task.assigneeId === null && isUnfinished(task) && !task.pinned
}

/** Assigns items of size 0 round-robin, preferring the receivers that still have room. */
function assignUnestimatedItems(items: readonly Item[], receivers: readonly Bin[]): void {
  const withRoom = receivers.filter((bin) => bin.room > 0).sort((a, b) => b.room - a.room)
  const bins = withRoom.length > 0 ? withRoom : receivers
  items.forEach((item, index) => moveItem(item, bins[index % bins.length] ?? null))
}

/**
 * Returns the moves that spread the unfinished, unassigned tasks over the members with room. It
 * leaves the least estimate unassigned, and then the lowest priority. No move goes to the backlog.
 */
export function* searchAssignments(input: BalanceInput): Search<Suggestion> {
  const receivers = [...createBins(input).values()].filter((bin) => bin.room > 0)
  // The tasks start in a virtual bin of capacity 0, which must release them all. An item that the
  // solver defers stays unassigned.
  const unassignedBin: Bin = { memberId: '', role: null, capacity: 0, room: 0 }
  const items = input.tasks.flatMap((task, priorityIndex) =>
    isAssignable(task) ? createItem(task, priorityIndex, unassignedBin) : [],
  )
  unassignedBin.room -= sumSizes(items)

  const estimatedItems = items.filter((item) => item.size > 0)
  const unestimatedItems = items.filter((item) => item.size === 0)
  const isOptimal = yield* solvePlan(estimatedItems, receivers, createBudget(STEP_LIMIT))
  assignUnestimatedItems(unestimatedItems, receivers)
  return { moves: items.filter(isReassigned).map(toMove), isOptimal }
}
