import { DEFAULT_HOURS_PER_DAY } from '@/constants/defaults'
import type { Unit } from '@/types/fields'
import { groupBy } from '@/utils/lists'
import { foldText } from '@/utils/words'
import { detectColumns } from './columns'
import { findAncestors } from './hierarchy'
import { getTicketId } from './keys'
import { parseTable } from './parseTable'
import { readRow, type ReadOptions, type RowReading } from './readRow'
import { quoteCell } from './text'
import type { Row, StatusValue, TaskReading, TaskTable } from './types'

/** A key that repeats within a file identifies nothing, and rows are never merged. */
function clearRepeatedKeys(readings: readonly RowReading[]): void {
  for (const group of groupBy(readings, ({ task }) => getTicketId(task)).values()) {
    if (group.length > 1) for (const { task } of group) task.key = null
  }
}

/** Gives each name and sprint its first spelling, so that "asha" and "Asha" are one person. */
function unifySpellings(readings: readonly RowReading[], field: 'assignee' | 'sprint'): void {
  const spellings = new Map<string, string>()
  for (const [text, group] of groupBy(readings, ({ task }) => task[field])) {
    if (!text) continue
    const spelling = spellings.get(text.toLowerCase()) ?? text
    spellings.set(text.toLowerCase(), spelling)
    for (const { task } of group) task[field] = spelling
  }
}

/** A sub-task inherits its story's sprint. In points it is skipped when the story has points. */
function applyHierarchy(
  readingsByRow: ReadonlyMap<Row, RowReading>,
  table: TaskTable,
  options: ReadOptions,
): void {
  for (const [row, ancestorRows] of findAncestors(table, options.columns)) {
    const reading = readingsByRow.get(row)
    if (!reading || reading.skipReason) continue
    const stories = ancestorRows
      .flatMap((ancestor) => readingsByRow.get(ancestor) ?? [])
      .filter(({ skipReason }) => skipReason === null)
      .map(({ task }) => task)
    reading.task.sprint ||= stories.find(({ sprint }) => sprint !== '')?.sprint ?? ''
    const estimated = stories.find(({ estimate }) => estimate > 0)
    if (estimated && options.targetUnit === 'points') {
      reading.skipReason = `Sub-task of ${quoteCell(estimated.title)}, which has the points`
    }
  }
}

function listStatusValues(readings: readonly RowReading[]): StatusValue[] {
  const statuses = readings
    .filter(({ status, skipReason }) => skipReason === null || status.mapping === 'skip')
    .map(({ status }) => status)
    .filter(({ text }) => text !== '')
  return [...groupBy(statuses, ({ text }) => foldText(text)).values()].flatMap((group) => {
    // A completion date can mark single rows Done, which says nothing about the status text.
    const typical = group.find(({ mapping }) => mapping !== 'done') ?? group[0]
    if (!typical) return []
    const { text, mapping, warning } = typical
    return { text, mapping: mapping ?? 'todo', isRecognized: !warning, rowCount: group.length }
  })
}

/** Reads every row of `table` as either a task or a skipped row with its reason. */
export function readTable(table: TaskTable, options: ReadOptions): TaskReading {
  const readingsByRow = new Map(table.rows.map((row) => [row, readRow(row, table, options)]))
  const readings = [...readingsByRow.values()]
  clearRepeatedKeys(readings)
  unifySpellings(readings, 'sprint')
  if (!table.source.isVerbatim) unifySpellings(readings, 'assignee')
  applyHierarchy(readingsByRow, table, options)

  return {
    tasks: readings.filter(({ skipReason }) => skipReason === null).map(({ task }) => task),
    skipped: readings.flatMap(({ task: { row, key, title }, skipReason }) =>
      skipReason === null ? [] : { row, key, title, reason: skipReason },
    ),
    statusValues: listStatusValues(readings),
  }
}

/**
 * Reads an export, pasted cells or a list of titles with the detected settings, for a sprint in
 * `unit`. Rejected input gives no tasks, and its cause both as `error` and as the only skipped row.
 */
export function readTasks(
  text: string,
  unit: Unit,
  hoursPerDay = DEFAULT_HOURS_PER_DAY,
): TaskReading & { error: string | null } {
  const table = parseTable(text)
  if (!table.ok) {
    const skipped = [{ row: table.row ?? 1, key: null, title: '', reason: table.message }]
    return { tasks: [], skipped, statusValues: [], error: table.message }
  }
  const options = { ...detectColumns(table.value, unit), targetUnit: unit, hoursPerDay }
  return { ...readTable(table.value, options), error: null }
}
