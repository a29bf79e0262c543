import {
  createBins,
  createItem,
  isReleased,
  sumSizes,
  toMove,
  type BalanceInput,
  type BalanceTask,
  type Bin,
  type Suggestion,
} from './balance/model'
import { solvePlan } from './balance/solvePlan'
import {
  createBudget,
  getRemainingSteps,
  limitBudget,
  runToCompletion,
  type Search,
} from './balance/stepBudget'
import { groupBy } from './lists'
import { utilizationOf } from './workload'

const DEFAULT_STEP_LIMIT = 4_000_000

export type RebalanceInput = BalanceInput & {
  /** Restricts each task to receivers who have the role of its assignee. */
  sameRole?: boolean
  /** The most search steps to take. The plan is valid at any limit. */
  stepLimit?: number
}

function isMovable(task: BalanceTask): boolean {
  return task.status === 'todo' && task.estimate > 0 && !task.pinned
}

/**
 * Returns the least size that `bin` must release to stop being over capacity, by binary search.
 * It can be less than load minus capacity, because utilization is rounded: 40.1 of 40 is not over.
 */
function getExcess(bin: Bin): number {
  const load = bin.capacity - bin.room
  let low = 0
  let high = Math.max(0, -bin.room)
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    if (utilizationOf((load - middle) / 10, bin.capacity / 10).over) low = middle + 1
    else high = middle
  }
  return low
}

/** The incremental form of `suggestRebalance`, for callers that must not block. */
export function* searchRebalance(input: RebalanceInput): Search<Suggestion> {
  const { tasks, sameRole = false, stepLimit = DEFAULT_STEP_LIMIT } = input
  const bins = createBins(input)
  const receivers = [...bins.values()].filter((bin) => bin.room > 0)
  const sources = new Set([...bins.values()].filter((bin) => getExcess(bin) > 0))
  const items = tasks.flatMap((task, priorityIndex) => {
    const bin = bins.get(task.assigneeId)
    return bin && sources.has(bin) && isMovable(task) ? createItem(task, priorityIndex, bin) : []
  })
  for (const [source, sourceItems] of groupBy(items, (item) => item.source)) {
    source.room = -Math.min(getExcess(source), sumSizes(sourceItems))
  }

  // With `sameRole`, each role is an independent problem. Smaller ones run first and pass their
  // unused steps on.
  const getPartitionKey = (bin: Bin): string | null => (sameRole ? bin.role : null)
  const partitions = [...groupBy(items, (item) => getPartitionKey(item.source))].sort(
    ([, a], [, b]) => a.length - b.length,
  )
  const budget = createBudget(stepLimit)
  let isOptimal = true
  for (const [index, [key, partitionItems]] of partitions.entries()) {
    const partitionReceivers = receivers.filter((bin) => getPartitionKey(bin) === key)
    const partitionBudget = limitBudget(
      budget,
      getRemainingSteps(budget) / (partitions.length - index),
    )
    const isPartitionOptimal = yield* solvePlan(partitionItems, partitionReceivers, partitionBudget)
    if (!isPartitionOptimal) isOptimal = false
  }
  return { moves: items.filter(isReleased).map(toMove), isOptimal }
}

/**
 * Returns the moves that bring every member within capacity, or as close as their started and
 * pinned tasks allow. It minimizes the deferred estimate, then the move count, then the priority of
 * the deferred tasks. See docs/rebalancing.md.
 */
export function suggestRebalance(input: RebalanceInput): Suggestion {
  return runToCompletion(searchRebalance(input))
}
