import { sumBy, sumSizes, type Bin, type Item } from './model'
import { isExhausted, spendSteps, type StepBudget } from './stepBudget'

/** A set of candidates is stored as a sum of powers of two, which is exact up to 53 bits. */
export const MAX_CANDIDATE_COUNT = 53

/** An item within one search. */
export type Candidate = {
  item: Item
  size: number
  /** A power of two that is unique in the search. A higher priority has a higher bit. */
  bit: number
  /** The tie-breaking cost of deferring the item. */
  penalty: number
}

/** The totals of the deferred candidates. Costs compare by `size`, then by `penalty`. */
export type DeferralCost = { size: number; penalty: number }

/** `destinations` has an entry for every packed item, which is null if the item is deferred. */
export type Packing = DeferralCost & { destinations: Map<Item, Bin | null> }

export type UsableBin = { bin: Bin; room: number }

/** Returns false if no packing of `unpacked` can have a cost below `cost`. */
type PackingBound = (
  unpacked: readonly Candidate[],
  cost: DeferralCost,
  budget: StepBudget,
) => boolean

function getGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : getGreatestCommonDivisor(b, a % b)
}

/**
 * Returns the receivers that hold at least one candidate, by ascending room. Each room is rounded
 * down to a multiple of the sizes' greatest common divisor, which tightens the search's bounds.
 */
export function getUsableBins(
  candidates: readonly Candidate[],
  receivers: readonly Bin[],
): UsableBin[] {
  const sizes = candidates.map((candidate) => candidate.size)
  const divisor = sizes.reduce(getGreatestCommonDivisor, 0)
  const minSize = Math.min(...sizes)
  return receivers
    .filter((bin) => bin.room >= minSize)
    .map((bin) => ({ bin, room: bin.room - (bin.room % divisor) }))
    .sort((a, b) => a.room - b.room)
}

type CompletionSearch = {
  /** By descending size. */
  candidates: readonly Candidate[]
  room: number
  /** Returns the most room that may stay unused. It decreases as better packings are found. */
  getMaxWaste: () => number
  onCompletion: (selected: readonly Candidate[]) => void
}

/**
 * Enumerates the undominated subsets of `candidates` that fit in `room`. A subset is dominated if a
 * skipped candidate could be added to it, or could replace selected ones of a smaller total size.
 */
function enumerateCompletions(search: CompletionSearch, budget: StepBudget): void {
  const candidates = search.candidates.filter((candidate) => candidate.size <= search.room)
  const selected: Candidate[] = []

  function extendSelection(
    startIndex: number,
    room: number,
    undecidedSize: number,
    lastSkippedSize: number,
    maxUndominatedWaste: number,
  ): void {
    for (let index = startIndex; !isExhausted(budget); index++) {
      spendSteps(budget, 1)
      const minWaste = Math.max(0, room - undecidedSize)
      if (minWaste > maxUndominatedWaste || minWaste > search.getMaxWaste()) return
      const candidate = candidates[index]
      if (!candidate) {
        search.onCompletion(selected)
        return
      }
      const { size } = candidate
      undecidedSize -= size
      if (size > room || size === lastSkippedSize) continue

      selected.push(candidate)
      const maxWasteIfSelected = Math.min(maxUndominatedWaste, lastSkippedSize - size - 1)
      extendSelection(index + 1, room - size, undecidedSize, lastSkippedSize, maxWasteIfSelected)
      selected.pop()

      lastSkippedSize = size
      maxUndominatedWaste = Math.min(maxUndominatedWaste, size - 1, room - size)
    }
  }

  const totalSize = sumSizes(candidates)
  extendSelection(0, search.room, totalSize, Infinity, search.room)
}

/**
 * Returns the packing with the lowest deferral cost, or null if it finds none below `costLimit`.
 * It uses bin completion: a branch and bound that fills one bin at a time, from the smallest.
 */
export function packCandidates(
  candidates: readonly Candidate[],
  usableBins: readonly UsableBin[],
  costLimit: DeferralCost,
  budget: StepBudget,
  extraBound?: PackingBound,
): Packing | null {
  // No packing uses more bins than there are candidates, so the largest bins suffice.
  const bins = usableBins.slice(-candidates.length)
  const visitedMasksByBin = bins.map(() => new Set<number>())
  const filledBins: { bin: Bin; selected: readonly Candidate[] }[] = []
  let bestCost = costLimit
  let bestPacking: Packing | null = null

  function recordIfBetter(deferred: readonly Candidate[]): void {
    const size = sumSizes(deferred)
    const penalty = sumBy(deferred, (candidate) => candidate.penalty)
    if ((size - bestCost.size || penalty - bestCost.penalty) >= 0) return

    const destinations = new Map<Item, Bin | null>(deferred.map(({ item }) => [item, null]))
    for (const { bin, selected } of filledBins) {
      for (const { item } of selected) destinations.set(item, bin)
    }
    bestPacking = { size, penalty, destinations }
    bestCost = bestPacking
  }

  function fillBin(binIndex: number, unpacked: readonly Candidate[], totalRoom: number): void {
    spendSteps(budget, unpacked.length)
    const usableBin = bins[binIndex]
    const visitedMasks = visitedMasksByBin[binIndex]
    if (!usableBin || !visitedMasks || unpacked.length === 0) {
      recordIfBetter(unpacked)
      return
    }
    const mask = sumBy(unpacked, (candidate) => candidate.bit)
    if (visitedMasks.has(mask)) return
    visitedMasks.add(mask)
    if (extraBound && !extraBound(unpacked, bestCost, budget)) return

    const { bin, room } = usableBin
    const spareRoom = totalRoom - sumSizes(unpacked)

    function getMaxWaste(): number {
      const maxDeferredSize = bestCost.penalty > 0 ? bestCost.size : bestCost.size - 1
      return maxDeferredSize < 0 ? -1 : spareRoom + maxDeferredSize
    }

    function onCompletion(selected: readonly Candidate[]): void {
      const unselected = unpacked.filter((candidate) => !selected.includes(candidate))
      filledBins.push({ bin, selected })
      fillBin(binIndex + 1, unselected, totalRoom - room)
      filledBins.pop()
    }

    enumerateCompletions({ candidates: unpacked, room, getMaxWaste, onCompletion }, budget)
  }

  // Of equal sizes, the highest priority is packed first, so the lowest is the one deferred.
  const sortedCandidates = [...candidates].sort((a, b) => b.size - a.size || b.bit - a.bit)
  spendSteps(budget, candidates.length + bins.length)
  fillBin(
    0,
    sortedCandidates,
    sumBy(bins, (bin) => bin.room),
  )
  return bestPacking
}
