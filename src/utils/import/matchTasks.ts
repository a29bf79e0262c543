import type { Task } from '@/types/records'
import { groupBy } from '@/utils/lists'
import { getTicketId } from './keys'
import { cleanText } from './text'
import type { ImportedTask } from './types'

/** A row or a stored task, with the assignee in a form that both can be compared by. */
export type Comparable<T> = { item: T; assignee: string | null }

type Entry<T> = Comparable<T> & { title: string }
type Item = ImportedTask | Task

type Pass = {
  getSignature: (entry: Entry<Item>) => string | null
  /** Pairs in order even when the signature has more rows than tasks, or more tasks than rows. */
  allowsUnequalCounts: boolean
}

const KEY_PASS: Pass = { getSignature: ({ item }) => getTicketId(item), allowsUnequalCounts: true }

/** Items that share a title are told apart by their other fields, so that a refresh adds no copy. */
const TITLE_PASSES: readonly Pass[] = [
  {
    getSignature: ({ item, assignee }) =>
      JSON.stringify([item.title, assignee, item.estimate, item.status]),
    allowsUnequalCounts: true,
  },
  {
    getSignature: ({ title, assignee }) => JSON.stringify([title, assignee]),
    allowsUnequalCounts: false,
  },
  { getSignature: ({ title }) => title, allowsUnequalCounts: false },
]

function buildEntries<T extends Item>(comparables: readonly Comparable<T>[]): Entry<T>[] {
  return comparables.map((entry) => ({
    ...entry,
    title: cleanText(entry.item.title).toLowerCase(),
  }))
}

/**
 * Pairs rows with stored tasks one to one: by source and key, then by title. `taskLists` is in order
 * of precedence, so a task in the target sprint wins over one in the backlog.
 */
export function matchTasks(
  rows: readonly Comparable<ImportedTask>[],
  taskLists: readonly (readonly Comparable<Task>[])[],
): Map<ImportedTask, Task> {
  const matches = new Map<ImportedTask, Task>()
  if (taskLists.every((tasks) => tasks.length === 0)) return matches
  const matchedTasks = new Set<Task>()

  function runPass(
    pass: Pass,
    rowEntries: Entry<ImportedTask>[],
    taskEntries: Entry<Task>[],
  ): void {
    const openTasks = taskEntries.filter(({ item }) => !matchedTasks.has(item))
    if (openTasks.length === 0) return
    const tasksBySignature = groupBy(openTasks, pass.getSignature)
    const openRows = rowEntries.filter(({ item }) => !matches.has(item))
    for (const [signature, rowGroup] of groupBy(openRows, pass.getSignature)) {
      const taskGroup = tasksBySignature.get(signature) ?? []
      const isAmbiguous = !pass.allowsUnequalCounts && taskGroup.length !== rowGroup.length
      if (signature === null || isAmbiguous) continue
      for (const [index, { item }] of rowGroup.entries()) {
        const task = taskGroup[index]?.item
        if (!task) break
        matches.set(item, task)
        matchedTasks.add(task)
      }
    }
  }

  const rowEntries = buildEntries(rows)
  const entryLists = taskLists.map(buildEntries)
  for (const taskEntries of entryLists) runPass(KEY_PASS, rowEntries, taskEntries)

  // Two keys from one source are two tickets, whatever their titles.
  const getKeySource = ({ item }: Entry<Item>): string | null =>
    item.key === null ? null : (item.source ?? '')
  for (const taskEntries of entryLists) {
    for (const pass of TITLE_PASSES) {
      for (const [keySource, rowGroup] of groupBy(rowEntries, getKeySource)) {
        const eligible = taskEntries.filter(
          (entry) => keySource === null || getKeySource(entry) !== keySource,
        )
        runPass(pass, rowGroup, eligible)
      }
    }
  }
  return matches
}
