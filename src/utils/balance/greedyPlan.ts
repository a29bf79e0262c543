import { groupBy } from '@/utils/lists'
import {
  compareLargestFirst,
  isDeferred,
  isReassigned,
  isReleased,
  moveItem,
  type Bin,
  type Item,
} from './model'

/** Returns the receiver with the least room that holds `size`, or null if there is none. */
function findBestFit(receivers: readonly Bin[], size: number): Bin | null {
  let bestFit: Bin | null = null
  for (const receiver of receivers) {
    if (receiver.room >= size && receiver.room < (bestFit?.room ?? Infinity)) bestFit = receiver
  }
  return bestFit
}

function releaseLargestFirst(
  items: readonly Item[],
  receivers: readonly Bin[],
  { allowDeferral }: { allowDeferral: boolean },
): void {
  const keptItems = items.filter((item) => !isReleased(item)).sort(compareLargestFirst)
  for (const [source, sourceItems] of groupBy(keptItems, (item) => item.source)) {
    for (const [index, item] of sourceItems.entries()) {
      const excess = -source.room
      if (excess <= 0) break
      const nextItemCoversExcess = (sourceItems[index + 1]?.size ?? 0) >= excess
      if (nextItemCoversExcess) continue
      const receiver = findBestFit(receivers, item.size)
      if (receiver || allowDeferral) moveItem(item, receiver)
    }
  }
}

/** Reverts each release that its source has room for, starting with the largest deferral. */
export function revertRedundantReleases(items: readonly Item[]): void {
  const sortedItems = [...items].sort(compareLargestFirst)
  for (const item of [...sortedItems.filter(isDeferred), ...sortedItems.filter(isReassigned)]) {
    if (item.size <= item.source.room) moveItem(item, item.source)
  }
}

/** Builds a valid first plan, in which no source has negative room, for the searches to improve. */
export function applyGreedyPlan(items: readonly Item[], receivers: readonly Bin[]): void {
  releaseLargestFirst(items, receivers, { allowDeferral: false })
  releaseLargestFirst(items, receivers, { allowDeferral: true })
  revertRedundantReleases(items)
}
