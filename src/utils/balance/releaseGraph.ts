import { groupBy } from '@/utils/lists'
import type { Candidate } from './binPacking'
import { compareLargestFirst, sumSizes } from './model'
import { isExhausted, spendSteps, type StepBudget } from './stepBudget'

const STEPS_PER_NODE = 20

/** The totals of a set of released candidates. */
export type ReleaseTotals = {
  size: number
  count: number
  /** A lower bound on the part of `size` that is deferred. */
  minDeferredSize: number
}

/**
 * A node in a directed acyclic graph of release-or-keep decisions. The paths from the root to the
 * terminal node are the minimal sets of candidates that cover the excess of every source.
 */
export type ReleaseNode = {
  /** Null at the terminal node. `ifKept` is null when the excess requires the release. */
  decision: { candidate: Candidate; ifReleased: ReleaseNode; ifKept: ReleaseNode | null } | null
  /** The Pareto front of the totals of all paths from this node to the terminal node. */
  paretoFront: readonly ReleaseTotals[]
}

type GraphContext = { maxRoom: number; budget: StepBudget }

export const EMPTY_TOTALS: ReleaseTotals = { size: 0, count: 0, minDeferredSize: 0 }
const TERMINAL_NODE: ReleaseNode = { decision: null, paretoFront: [EMPTY_TOTALS] }

/** Adds a release to `totals`. A `size` above `maxRoom` fits no receiver, so it is deferred. */
export function addRelease(totals: ReleaseTotals, size: number, maxRoom: number): ReleaseTotals {
  return {
    size: totals.size + size,
    count: totals.count + 1,
    minDeferredSize: totals.minDeferredSize + (size > maxRoom ? size : 0),
  }
}

function isDominated(totals: ReleaseTotals, front: readonly ReleaseTotals[]): boolean {
  return front.some(
    (other) =>
      other.size <= totals.size &&
      other.count <= totals.count &&
      other.minDeferredSize <= totals.minDeferredSize,
  )
}

function mergeParetoFronts(
  first: readonly ReleaseTotals[],
  second: readonly ReleaseTotals[],
): ReleaseTotals[] {
  const fromFirst = first.filter((totals) => !isDominated(totals, second))
  const fromSecond = second.filter((totals) => !isDominated(totals, fromFirst))
  return fromFirst.concat(fromSecond)
}

/** Builds the subgraph for the candidates of one source. Its paths end at `exitNode`. */
function buildSourceGraph(
  candidates: readonly Candidate[],
  sourceExcess: number,
  exitNode: ReleaseNode,
  { maxRoom, budget }: GraphContext,
): ReleaseNode | null {
  const sorted = [...candidates].sort((a, b) => compareLargestFirst(a.item, b.item))
  const levels = sorted.map((candidate, index) => ({
    candidate,
    releasableSize: sumSizes(sorted.slice(index)),
    // Keeping a candidate also keeps those of equal size, which have a higher priority.
    nextSmallerIndex: sorted.filter((other) => other.size >= candidate.size).length,
    nodesByExcess: new Map<number, ReleaseNode>(),
  }))

  function buildNode(index: number, excess: number): ReleaseNode | null {
    if (excess <= 0) return exitNode
    const level = levels[index]
    if (!level || level.releasableSize < excess) return null
    const cachedNode = level.nodesByExcess.get(excess)
    if (cachedNode) return cachedNode
    if (isExhausted(budget)) return null
    spendSteps(budget, STEPS_PER_NODE)

    const { candidate } = level
    const ifReleased = buildNode(index + 1, excess - candidate.size)
    if (!ifReleased) return null
    const ifKept = buildNode(level.nextSmallerIndex, excess)
    const paretoFront = mergeParetoFronts(
      ifKept?.paretoFront ?? [],
      ifReleased.paretoFront.map((totals) => addRelease(totals, candidate.size, maxRoom)),
    )
    spendSteps(budget, paretoFront.length ** 2)
    const node = { decision: { candidate, ifReleased, ifKept }, paretoFront }
    level.nodesByExcess.set(excess, node)
    return node
  }

  return buildNode(0, sourceExcess)
}

/** Returns the root node. If the budget is exhausted, the graph is partial or the root is null. */
export function buildReleaseGraph(
  candidates: readonly Candidate[],
  context: GraphContext,
): ReleaseNode | null {
  // The source with the largest excess is built first, which puts its decisions last on each path.
  const sources = [...groupBy(candidates, ({ item }) => item.source)].sort(
    ([a], [b]) => a.room - b.room,
  )
  let root: ReleaseNode | null = TERMINAL_NODE
  for (const [source, sourceCandidates] of sources) {
    root = buildSourceGraph(sourceCandidates, -source.room, root, context)
    if (!root) return null
  }
  return root
}
