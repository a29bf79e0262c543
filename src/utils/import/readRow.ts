import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits'
import type { Unit } from '@/types/fields'
import { readAssignees, unwrapList } from './assignees'
import { getCell, getCells } from './delimited'
import { isBlankCell, isQuantity, readEstimate } from './estimates'
import { readKey } from './keys'
import { readStatus, type RowStatus, type StatusOverrides } from './statuses'
import { cleanText, normalizeTerm, quoteCell, removeFormulaGuard, truncateText } from './text'
import type { ColumnMapping, ImportedTask, Row, TaskTable } from './types'
import { EPIC_TYPES, TOTAL_QUALIFIERS, TOTAL_WORDS, UNIT_TERMS } from './vocabulary/values'

export type ReadOptions = ColumnMapping & {
  targetUnit: Unit
  hoursPerDay: number
  statusOverrides?: StatusOverrides
}

export type RowReading = { task: ImportedTask; status: RowStatus; skipReason: string | null }

const MAX_TOTAL_LABEL_LENGTH = 40

/** Matches "Total", "Sprint 4 total" and "Total hours", but not "Total price is wrong". */
function isTotalLabel(cell: string): boolean {
  if (cell.length > MAX_TOTAL_LABEL_LENGTH) return false
  const words = normalizeTerm(cell).split(' ')
  const isQualifier = (word: string): boolean =>
    TOTAL_QUALIFIERS.has(word) || UNIT_TERMS.has(word) || isQuantity(word)
  return (
    words.some((word) => TOTAL_WORDS.has(word)) &&
    words.every((word) => TOTAL_WORDS.has(word) || isQualifier(word))
  )
}

/** A total row follows other rows and holds only a label and numbers. A task may be named "Total". */
function isTotalRow(row: Row, table: TaskTable, { columns }: ReadOptions): boolean {
  if (row === table.rows[0] || table.delimiter === null) return false
  const label = getCell(row, [...columns.key, ...columns.title]) || row.cells.find(Boolean)
  if (!label || !isTotalLabel(label)) return false
  const details = getCells(row, [...columns.status, ...columns.assignee])
  return row.cells.length > 1 && details.every((cell) => cell === label || isQuantity(cell))
}

/** Returns why a row does not describe a work item at all, or null when it does. */
function findSkipReason(
  row: Row,
  title: string,
  table: TaskTable,
  options: ReadOptions,
): string | null {
  const { header, delimiter, source } = table
  if (row.number < (table.rows[table.captionCount]?.number ?? 0)) return 'A heading above the table'
  if (isTotalRow(row, table, options)) return 'A total row'
  if (title === '') return 'No title'
  if (header) {
    if (header.cells.every((cell, index) => cell === row.cells[index])) return 'Repeats the header'
    if (delimiter !== '\t' && row.cells.slice(header.cells.length).some(Boolean)) {
      return `More cells than the header. Put quotes around a value that contains “${delimiter?.trim() ?? ''}”.`
    }
  }
  const type = getCell(row, options.columns.type)
  const typeTerm = normalizeTerm(type)
  const isContainer = EPIC_TYPES.includes(typeTerm) || source.containerTypes?.includes(typeTerm)
  return isContainer ? `Type ${quoteCell(type)} only groups other work` : null
}

/** Reads one row without regard to other rows. */
export function readRow(row: Row, table: TaskTable, options: ReadOptions): RowReading {
  const { source } = table
  const { columns, estimateUnit, targetUnit, hoursPerDay } = options

  const titleCell = removeFormulaGuard(getCell(row, columns.title))
  const fullTitle = source.isVerbatim ? titleCell : cleanText(titleCell)
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH)
  const estimate = readEstimate(getCell(row, columns.estimate), {
    columnUnit: estimateUnit,
    targetUnit,
    hoursPerDay,
  })
  const assignees = readAssignees(getCells(row, columns.assignee), source)
  const status = readStatus(row, columns, source, options.statusOverrides)
  const sprint = unwrapList(cleanText(getCells(row, columns.sprint).at(-1) ?? ''))
  const sourceCell = truncateText(removeFormulaGuard(getCell(row, columns.source)), MAX_NAME_LENGTH)

  const warnings = [
    title === fullTitle ? null : `Title shortened to ${MAX_TITLE_LENGTH} characters`,
    columns.estimate.length > 0 ? estimate.warning : null,
    assignees.length > 1 ? `First of ${assignees.length} assignees` : null,
    status.warning,
  ]
  const task: ImportedTask = {
    row: row.number,
    source: columns.source.length > 0 ? sourceCell || null : source.name,
    key: readKey(getCell(row, columns.key)),
    title,
    estimate: estimate.value ?? 0,
    hasEstimate: estimate.value !== null,
    assignee: assignees[0] ?? null,
    status: status.status,
    compatibleStatuses: status.compatibleStatuses,
    sprint: isBlankCell(sprint) ? '' : sprint,
    warnings: warnings.filter((warning) => warning !== null),
  }
  const skipReason = findSkipReason(row, title, table, options) ?? status.skipReason
  return { task, status, skipReason }
}
