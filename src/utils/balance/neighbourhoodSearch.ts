import { groupBy } from '@/utils/lists'
import { runExactSearch } from './exactSearch'
import { isDeferred, isReassigned, isReleased, type Bin, type Item } from './model'
import { isExhausted, limitBudget, spendSteps, type Search, type StepBudget } from './stepBudget'

const ROUND_STEP_LIMIT = 10_000
const ROUND_SETUP_STEPS = 500

/** How many items of each kind one round replans. */
const SAMPLE_SIZES = { kept: 6, released: 5, inPartlyFilledBin: 6, deferred: 4 }

type Sampler = (items: readonly Item[], count: number) => Item[]

/** Samples without replacement. Its Park-Miller generator has a fixed seed, for determinism. */
function createSampler(): Sampler {
  let state = 1
  return (items, count) => {
    const remaining = [...items]
    const sample: Item[] = []
    while (sample.length < count && remaining.length > 0) {
      state = (state * 16_807) % 2_147_483_647
      sample.push(...remaining.splice(state % remaining.length, 1))
    }
    return sample
  }
}

function isInPartlyFilledBin(item: Item): boolean {
  return isReassigned(item) && (item.destination?.room ?? 0) > 0
}

/**
 * Improves the plan by large neighbourhood search. Each round solves a small sample exactly: items
 * of one source, and items of any source that compete with them for the receivers' room.
 */
export function* runNeighbourhoodSearch(
  items: readonly Item[],
  receivers: readonly Bin[],
  budget: StepBudget,
): Search<void> {
  const sampleItems = createSampler()
  const itemsBySource = [...groupBy(items, (item) => item.source).values()]

  for (let round = 0; round < items.length && !isExhausted(budget); round++) {
    const sourceItems = itemsBySource[round % itemsBySource.length] ?? []
    const keptItems = sourceItems.filter((item) => !isReleased(item))
    const neighbourhood = new Set([
      ...sampleItems(keptItems, SAMPLE_SIZES.kept),
      ...sampleItems(sourceItems.filter(isReleased), SAMPLE_SIZES.released),
      ...sampleItems(items.filter(isInPartlyFilledBin), SAMPLE_SIZES.inPartlyFilledBin),
      ...sampleItems(items.filter(isDeferred), SAMPLE_SIZES.deferred),
    ])
    spendSteps(budget, ROUND_SETUP_STEPS + items.length + receivers.length)
    yield* runExactSearch(
      [...neighbourhood],
      receivers,
      'all',
      limitBudget(budget, ROUND_STEP_LIMIT),
    )
  }
}
