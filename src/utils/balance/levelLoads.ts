import { compareLargestFirst, isReassigned, moveItem, type Bin, type Item } from './model'
import { createBudget, isExhausted, spendSteps, type StepBudget } from './stepBudget'

const BASE_STEP_LIMIT = 60_000

/** A smaller gain is floating-point error, and accepting it could loop forever. */
const EPSILON = 1e-6

/**
 * Returns the change in load² / capacity when `bin` gains `size`. The sum of that term over all
 * bins is lowest when their utilizations are equal.
 */
function getImbalanceDelta(bin: Bin, size: number): number {
  const load = bin.capacity - bin.room
  return (size * (2 * load + size)) / bin.capacity
}

/** Returns the change in the number of items outside their source's role: -1, 0 or 1. */
function getRoleMismatchDelta(item: Item, from: Bin, to: Bin): number {
  return Number(to.role !== item.source.role) - Number(from.role !== item.source.role)
}

/**
 * Moves `item` to the bin `to`, in exchange for `swappedItem` if there is one, when that lowers the
 * role mismatches or, with those equal, the imbalance. Returns true if it did.
 */
function exchangeIfBetter(item: Item, to: Bin | null, swappedItem: Item | null): boolean {
  const from = item.destination
  if (!from || !to || from === to) return false
  const netSize = item.size - (swappedItem?.size ?? 0)
  if (netSize > to.room || -netSize > from.room) return false

  const mismatchDelta =
    getRoleMismatchDelta(item, from, to) +
    (swappedItem ? getRoleMismatchDelta(swappedItem, to, from) : 0)
  const imbalanceDelta = getImbalanceDelta(to, netSize) + getImbalanceDelta(from, -netSize)
  const isBetter = mismatchDelta === 0 ? imbalanceDelta < -EPSILON : mismatchDelta < 0
  if (!isBetter) return false

  moveItem(item, to)
  if (swappedItem) moveItem(swappedItem, from)
  return true
}

function runMovePass(items: readonly Item[], bins: readonly Bin[], budget: StepBudget): boolean {
  let hasImproved = false
  for (const item of items) {
    if (isExhausted(budget)) return false
    spendSteps(budget, bins.length)
    for (const bin of bins) {
      if (exchangeIfBetter(item, bin, null)) hasImproved = true
    }
  }
  return hasImproved
}

function runSwapPass(items: readonly Item[], budget: StepBudget): boolean {
  let hasImproved = false
  for (const item of items) {
    if (isExhausted(budget)) return false
    spendSteps(budget, items.length)
    for (const other of items) {
      if (exchangeIfBetter(item, other.destination, other)) hasImproved = true
    }
  }
  return hasImproved
}

/**
 * Redistributes the reassigned items among `receivers` by local search. The set of reassigned items
 * does not change, so the deferred size and the move count stay the same.
 */
export function levelLoads(items: readonly Item[], receivers: readonly Bin[]): void {
  const reassigned = items.filter(isReassigned).sort(compareLargestFirst)
  // The limit always allows one complete move pass.
  const budget = createBudget(BASE_STEP_LIMIT + reassigned.length * receivers.length)
  let hasImproved = true
  while (hasImproved) {
    hasImproved = runMovePass(reassigned, receivers, budget) || runSwapPass(reassigned, budget)
  }
}
