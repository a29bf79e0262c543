import {
  getUsableBins,
  packCandidates,
  type Candidate,
  type DeferralCost,
  type Packing,
} from './binPacking'
import { getMinDeferredSize, mayLowerPenalty } from './bounds'
import { isDeferred, isReleased, moveItem, sumBy, sumSizes, type Bin, type Item } from './model'
import {
  addRelease,
  buildReleaseGraph,
  EMPTY_TOTALS,
  type ReleaseNode,
  type ReleaseTotals,
} from './releaseGraph'
import {
  getRemainingSteps,
  isExhausted,
  limitBudget,
  spendSteps,
  yieldAtSliceEnd,
  type Search,
  type StepBudget,
} from './stepBudget'

const STEPS_PER_STATE = 3

/** Building the graph and packing one set cannot yield, so each has a limit of its own. */
const GRAPH_STEP_LIMIT = 300_000
const PACKING_STEP_LIMIT = 300_000

/**
 * The criteria that a search optimizes. `priority` requires that the current plan already has the
 * optimal deferred size and move count.
 */
type Objective = 'sizeAndMoves' | 'priority' | 'all'

/** A path from the root of the release graph to `node`. */
type SearchState = { node: ReleaseNode; released: readonly Candidate[]; totals: ReleaseTotals }

/** A candidate's bit exceeds the sum of all lower bits, so penalties compare lexicographically. */
function createCandidates(items: readonly Item[], objective: Objective): Candidate[] {
  const lowestPriorityFirst = [...items].sort((a, b) => b.priorityIndex - a.priorityIndex)
  return lowestPriorityFirst.map((item, index) => {
    const bit = 2 ** index
    return { item, size: item.size, bit, penalty: objective === 'sizeAndMoves' ? 0 : bit }
  })
}

function getCurrentPacking(candidates: readonly Candidate[]): Packing {
  const released = candidates.filter(({ item }) => isReleased(item))
  const deferred = released.filter(({ item }) => isDeferred(item))
  return {
    size: sumSizes(deferred),
    penalty: sumBy(deferred, (candidate) => candidate.penalty),
    destinations: new Map(released.map(({ item }) => [item, item.destination])),
  }
}

/**
 * Replans `items` by branch and bound while all other items stay fixed. It traverses the release
 * graph and packs each set that could improve on the best plan, so the plan never gets worse.
 * Returns true if the search completed, which proves that no better plan for `items` exists.
 */
export function* runExactSearch(
  items: readonly Item[],
  receivers: readonly Bin[],
  objective: Objective,
  budget: StepBudget,
): Search<boolean> {
  const candidates = createCandidates(items, objective)
  let best = getCurrentPacking(candidates)
  for (const item of items) moveItem(item, item.source)

  const bins = getUsableBins(candidates, receivers)
  const maxRoom = bins.at(-1)?.room ?? 0
  const maxPackedSize = sumSizes(candidates) - getMinDeferredSize(candidates, bins, budget)
  const graphBudget = limitBudget(budget, Math.min(GRAPH_STEP_LIMIT, getRemainingSteps(budget) / 2))
  const root = buildReleaseGraph(candidates, { maxRoom, budget: graphBudget })
  let isComplete = !isExhausted(graphBudget)

  /** Returns the cost that a plan of `moveCount` moves must stay below to improve on `best`. */
  function getCostLimit(moveCount: number): DeferralCost {
    const bestMoveCount = best.destinations.size
    if (moveCount === bestMoveCount) return best
    return { size: best.size, penalty: moveCount < bestMoveCount ? Infinity : 0 }
  }

  function canImprove({ node, totals }: SearchState): boolean {
    spendSteps(budget, node.paretoFront.length)
    return node.paretoFront.some((remaining) => {
      const minDeferredSize = Math.max(
        totals.minDeferredSize + remaining.minDeferredSize,
        totals.size + remaining.size - maxPackedSize,
        objective === 'priority' ? best.size : 0,
      )
      if (minDeferredSize !== best.size) return minDeferredSize < best.size
      return getCostLimit(totals.count + remaining.count).penalty > 0
    })
  }

  function releaseCandidate(
    state: SearchState,
    candidate: Candidate,
    node: ReleaseNode,
  ): SearchState {
    const released = [...state.released, candidate]
    const totals = addRelease(state.totals, candidate.size, maxRoom)
    const nextState = { node, released, totals }
    const nextSource = node.decision?.candidate.item.source
    if (nextSource && nextSource !== candidate.item.source && canImprove(nextState)) {
      // Between two sources, packing the releases so far gives a bound that can prune all the rest.
      const packingBound = getMinDeferredSize(released, bins, budget)
      totals.minDeferredSize = Math.max(totals.minDeferredSize, packingBound)
    }
    return nextState
  }

  function packReleasedSet(released: readonly Candidate[]): void {
    if (objective === 'priority' && released.length !== best.destinations.size) return
    const costLimit = getCostLimit(released.length)
    const packingBudget = limitBudget(budget, PACKING_STEP_LIMIT)
    const extraBound = objective === 'priority' ? mayLowerPenalty : undefined
    best = packCandidates(released, bins, costLimit, packingBudget, extraBound) ?? best
    if (isExhausted(packingBudget)) isComplete = false
  }

  const stack: SearchState[] = root ? [{ node: root, released: [], totals: EMPTY_TOTALS }] : []
  for (let state = stack.pop(); state && !isExhausted(budget); state = stack.pop()) {
    spendSteps(budget, STEPS_PER_STATE)
    yield* yieldAtSliceEnd(budget)
    if (!canImprove(state)) continue
    const { decision } = state.node
    if (decision) {
      if (decision.ifKept) stack.push({ ...state, node: decision.ifKept })
      stack.push(releaseCandidate(state, decision.candidate, decision.ifReleased))
    } else {
      packReleasedSet(state.released)
    }
  }

  for (const [item, destination] of best.destinations) moveItem(item, destination)
  return isComplete && !isExhausted(budget)
}
