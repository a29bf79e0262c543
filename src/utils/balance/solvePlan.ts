import { groupBy } from '@/utils/lists'
import { MAX_CANDIDATE_COUNT } from './binPacking'
import { isTriviallyOptimal } from './bounds'
import { runExactSearch } from './exactSearch'
import { applyGreedyPlan, revertRedundantReleases } from './greedyPlan'
import { levelLoads } from './levelLoads'
import { isDeferred, isReassigned, isReleased, moveItem, type Bin, type Item } from './model'
import { runNeighbourhoodSearch } from './neighbourhoodSearch'
import { limitBudget, type Search, type StepBudget } from './stepBudget'

const FIRST_ATTEMPT_STEP_LIMIT = 100_000

/** Less than one slice, so that a sprint too large for the exact search completes without a yield. */
const NEIGHBOURHOOD_STEP_LIMIT = 90_000

/** Permutes the destinations of interchangeable `items`, so the lowest priorities are deferred. */
function sortDestinationsByPriority(items: readonly Item[]): void {
  const destinations = [
    ...items.filter(isDeferred),
    ...items.filter(isReassigned),
    ...items.filter((item) => !isReleased(item)),
  ].map((item) => item.destination)
  const lowestPriorityFirst = [...items].sort((a, b) => b.priorityIndex - a.priorityIndex)
  lowestPriorityFirst.forEach((item, index) => moveItem(item, destinations[index] ?? null))
}

/** Breaks priority ties between items of equal size, which an incomplete search can miss. */
function deferLowestPriorities(items: readonly Item[]): void {
  for (const equalSizeItems of groupBy(items, (item) => item.size).values()) {
    for (const sourceItems of groupBy(equalSizeItems, (item) => item.source).values()) {
      sortDestinationsByPriority(sourceItems)
    }
    sortDestinationsByPriority(equalSizeItems.filter(isReleased))
  }
}

/** Returns true if the resulting plan is proven optimal. */
function* solveExactly(
  items: readonly Item[],
  receivers: readonly Bin[],
  budget: StepBudget,
): Search<boolean> {
  if (isTriviallyOptimal(items)) return true
  if (items.length > MAX_CANDIDATE_COUNT) return false
  // Priority has a separate search, so that it uses only the steps that the other criteria left.
  const isComplete = yield* runExactSearch(items, receivers, 'sizeAndMoves', budget)
  return isComplete && (yield* runExactSearch(items, receivers, 'priority', budget))
}

/**
 * Sets the destinations of `items` so that no source has negative room. It minimizes the deferred
 * size, then the move count, then the deferred priorities. Returns true if it proved the optimum.
 */
export function* solvePlan(
  items: readonly Item[],
  receivers: readonly Bin[],
  budget: StepBudget,
): Search<boolean> {
  applyGreedyPlan(items, receivers)
  const firstAttemptBudget = limitBudget(budget, FIRST_ATTEMPT_STEP_LIMIT)
  let isOptimal = yield* solveExactly(items, receivers, firstAttemptBudget)
  if (!isOptimal) {
    // A better starting plan lets the second attempt prune more.
    yield* runNeighbourhoodSearch(items, receivers, limitBudget(budget, NEIGHBOURHOOD_STEP_LIMIT))
    isOptimal = yield* solveExactly(items, receivers, budget)
  }
  if (!isOptimal) {
    revertRedundantReleases(items)
    deferLowestPriorities(items)
  }
  levelLoads(items, receivers)
  return isOptimal
}
