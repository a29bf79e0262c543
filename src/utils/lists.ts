export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>()
  for (const item of items) {
    const key = keyOf(item)
    const group = groups.get(key)
    if (group) group.push(item)
    else groups.set(key, [item])
  }
  return groups
}

/** Orders ids and dates alike on every device, whatever its locale. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0
  return a < b ? -1 : 1
}

type Ranked = { id: string; sortIndex: number }

export function bySortIndex(a: Ranked, b: Ranked): number {
  return a.sortIndex - b.sortIndex || compareText(a.id, b.id)
}

/** The index that places a new item after a sorted list. */
export function nextSortIndex(sorted: readonly Ranked[]): number {
  return Math.floor(sorted.at(-1)?.sortIndex ?? -1) + 1
}

/** What is still to come in date order, then the past from the most recent. */
export function upcomingFirst<T>(
  items: readonly T[],
  dateOf: (item: T) => string,
  today: string,
): T[] {
  const sorted = [...items].sort((a, b) => compareText(dateOf(a), dateOf(b)))
  const past = sorted.filter((item) => dateOf(item) < today)
  return [...sorted.slice(past.length), ...past.reverse()]
}
