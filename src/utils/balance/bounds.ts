import { groupBy } from '@/utils/lists'
import { packCandidates, type Candidate, type DeferralCost, type UsableBin } from './binPacking'
import { compareLargestFirst, isDeferred, isReleased, sumBy, sumSizes, type Item } from './model'
import {
  getRemainingSteps,
  isExhausted,
  limitBudget,
  spendSteps,
  type StepBudget,
} from './stepBudget'

/** One bound uses at most this many steps, and at most this share of the remaining steps. */
const BOUND_STEP_LIMIT = 30_000
const BOUND_STEP_SHARE = 1 / 32

const NO_COST_LIMIT: DeferralCost = { size: Infinity, penalty: 0 }

/** Returns a lower bound on the size that is deferred when all of `candidates` are released. */
export function getMinDeferredSize(
  candidates: readonly Candidate[],
  bins: readonly UsableBin[],
  budget: StepBudget,
): number {
  const stepLimit = Math.min(BOUND_STEP_LIMIT, getRemainingSteps(budget) * BOUND_STEP_SHARE)
  const boundBudget = limitBudget(budget, stepLimit)
  const unpenalized = candidates.map(({ item, size, bit }) => ({ item, size, bit, penalty: 0 }))
  const packing = packCandidates(unpenalized, bins, NO_COST_LIMIT, boundBudget)
  if (packing && !isExhausted(boundBudget)) return packing.size
  return Math.max(0, sumSizes(candidates) - sumBy(bins, (bin) => bin.room))
}

/** Returns false if it proves that no subset of `candidates` has `cost.size` and a lower penalty. */
export function mayLowerPenalty(
  candidates: readonly Candidate[],
  cost: DeferralCost,
  budget: StepBudget,
): boolean {
  const boundBudget = limitBudget(budget, BOUND_STEP_LIMIT)
  const eligible = candidates
    .filter(({ size, penalty }) => size <= cost.size && penalty < cost.penalty)
    .sort((a, b) => b.penalty - a.penalty)

  function hasSubset(index: number, size: number, penalty: number, undecidedSize: number): boolean {
    spendSteps(boundBudget, 1)
    if (penalty >= cost.penalty || size > cost.size) return false
    if (size === cost.size) return true
    const candidate = eligible[index]
    if (!candidate || size + undecidedSize < cost.size || isExhausted(boundBudget)) return false
    const remainingSize = undecidedSize - candidate.size
    return (
      hasSubset(index + 1, size, penalty, remainingSize) ||
      hasSubset(index + 1, size + candidate.size, penalty + candidate.penalty, remainingSize)
    )
  }

  spendSteps(boundBudget, candidates.length)
  return hasSubset(0, 0, 0, sumSizes(eligible)) || isExhausted(boundBudget)
}

/** Returns true if the plan defers nothing and no source could release fewer items. */
export function isTriviallyOptimal(items: readonly Item[]): boolean {
  if (items.some(isDeferred)) return false
  return [...groupBy(items, (item) => item.source)].every(([source, sourceItems]) => {
    const released = sourceItems.filter(isReleased)
    const excess = sumSizes(released) - source.room
    const largestItems = sourceItems.sort(compareLargestFirst).slice(0, released.length - 1)
    return sumSizes(largestItems) < excess
  })
}
