import type { Unit } from '@/types/fields'
import { getColumnCells } from './delimited'
import { findEstimateColumns } from './estimateColumns'
import { isQuantity } from './estimates'
import { cleanText, normalizeTerm } from './text'
import type { ColumnMapping, NamedField, TaskTable } from './types'
import { FIELD_HEADERS, PERSON_NAME_HEADERS } from './vocabulary/headers'
import { SPREADSHEET_SOURCE } from './vocabulary/sources'
import { STATUS_TERMS } from './vocabulary/values'

type Columns = ColumnMapping['columns']

const SAMPLE_CELL_COUNT = 50
const TICKET_KEY = /^([a-z][a-z\d]*-|#)\d+$/i
/** Azure DevOps exports a tree with one title column per level. */
export const TREE_TITLE_TERM = /^title (\d+)$/

const NAMED_FIELDS = Object.keys(FIELD_HEADERS) as NamedField[]

function buildColumns(findIndexes: (field: NamedField) => number[]): Columns {
  const entries = NAMED_FIELDS.map((field) => [field, findIndexes(field)])
  return { ...(Object.fromEntries(entries) as Record<NamedField, number[]>), estimate: [] }
}

/** Whether most of the first non-empty cells of a column satisfy `predicate`. */
function testColumn(
  table: TaskTable,
  index: number,
  predicate: (cell: string) => boolean,
): boolean {
  const cells = getColumnCells(table.rows, index).slice(0, SAMPLE_CELL_COUNT)
  return cells.filter(predicate).length > cells.length / 2
}

const isTicketKey = (cell: string): boolean => TICKET_KEY.test(cell)
const isFreeText = (cell: string): boolean =>
  /\p{L}/u.test(cell) && !isTicketKey(cell) && !isQuantity(cell)
const isStatus = (cell: string): boolean => STATUS_TERMS.has(normalizeTerm(cell))

/** Returns the indexes of the columns that have at least one non-empty cell. */
export function listFilledColumns({ rows }: TaskTable): number[] {
  const width = rows.reduce((max, { cells }) => Math.max(max, cells.length), 0)
  return Array.from({ length: width }, (_, index) => index).filter((index) =>
    rows.some(({ cells }) => cells[index]),
  )
}

export function getColumnName(table: TaskTable, index: number): string {
  return cleanText(table.header?.cells[index] ?? '') || `Column ${index + 1}`
}

/** The order is title, estimate, assignee and status. Content can reveal a key or a swapped pair. */
function detectPositionalColumns(table: TaskTable): Columns {
  const filled = listFilledColumns(table)
  const first = filled[0] ?? 0
  const isTitleSecond =
    !testColumn(table, first, isFreeText) && testColumn(table, first + 1, isFreeText)
  const title = isTitleSecond ? first + 1 : first
  const hasKey = isTitleSecond && testColumn(table, first, isTicketKey)
  const isSwapped =
    !testColumn(table, title + 1, isQuantity) && testColumn(table, title + 2, isQuantity)
  return {
    ...buildColumns(() => []),
    key: hasKey ? [first] : [],
    title: [title],
    estimate: filled.filter((index) => index === title + (isSwapped ? 2 : 1)),
    assignee: filled.filter((index) => index === title + (isSwapped ? 1 : 2)),
    status: testColumn(table, title + 3, isStatus) ? [title + 3] : [],
  }
}

/** Home-made sheets use headers loosely: "Ticket" may hold keys, and "Name" may hold people. */
function refineSpreadsheetColumns(table: TaskTable, terms: string[], columns: Columns): Columns {
  const titled = FIELD_HEADERS.title
    .map((term) => terms.indexOf(term))
    .filter((index) => index >= 0)
  const used = new Set(Object.values(columns).flat())
  const candidates =
    titled.length > 0 ? titled : [...terms.keys()].filter((index) => !used.has(index))
  const title = candidates.find((index) => testColumn(table, index, isFreeText)) ?? titled[0]
  if (title === undefined) return columns

  const others = titled.filter((index) => index !== title)
  const keys = others.filter((index) => testColumn(table, index, isTicketKey))
  const names = others.filter((index) => PERSON_NAME_HEADERS.includes(terms[index] ?? ''))
  return {
    ...columns,
    title: [title],
    key: columns.key.length > 0 ? columns.key : keys.slice(0, 1),
    assignee: columns.assignee.length > 0 ? columns.assignee : names,
  }
}

/** Maps each field to its columns. `targetUnit` decides between point and time estimates. */
export function detectColumns(table: TaskTable, targetUnit: Unit): ColumnMapping {
  const { header, source } = table
  if (!header) return { columns: detectPositionalColumns(table), estimateUnit: targetUnit }

  const terms = header.cells.map((cell) => normalizeTerm(cell).replace(TREE_TITLE_TERM, 'title'))
  const findIndexes = (term?: string): number[] =>
    [...terms.keys()].filter((index) => terms[index] === term)
  const columns = buildColumns((field) => {
    const sourceIndexes = source.headers?.[field]?.flatMap(findIndexes) ?? []
    if (sourceIndexes.length > 0) return sourceIndexes
    return findIndexes(FIELD_HEADERS[field].find((term) => terms.includes(term)))
  })
  const estimate = findEstimateColumns(table, targetUnit)
  columns.estimate = estimate?.indexes ?? []

  return {
    columns:
      source === SPREADSHEET_SOURCE ? refineSpreadsheetColumns(table, terms, columns) : columns,
    estimateUnit: estimate?.unit ?? targetUnit,
  }
}
