import {
  countCaptionRows,
  countFilledCells,
  findHeader,
  normalizeInput,
  parseRows,
  SAMPLE_ROW_COUNT,
  sampleLines,
  splitLines,
} from './delimited'
import { classifyEstimateHeader } from './estimateColumns'
import { isBlankCell, isQuantity } from './estimates'
import { normalizeTerm, removeListMarker } from './text'
import type { Field, ReadFailure, ReadResult, Row, TaskTable } from './types'
import { FIELD_HEADERS } from './vocabulary/headers'
import { detectSource, HEADERLESS_SOURCE } from './vocabulary/sources'
import { STATUS_TERMS } from './vocabulary/values'

export const MAX_TASK_FILE_MEGABYTES = 20
const MAX_TASK_ROWS = 5000

const MAX_HEADER_LENGTH = 100
const CHECKBOX = /^\[([ x])\]\s+/i
const MARKUP_START = /^\s*(\{\s*"|\[\s*\{|<\?xml|<!doctype|<html|<table|<rss)/i
const SCORED_FIELDS = ['title', 'key', 'assignee', 'status', 'sprint', 'type'] as const
const FIELD_BY_HEADER = new Map(
  SCORED_FIELDS.flatMap((field) => FIELD_HEADERS[field].map((term) => [term, field])),
)

function identifyField(cell: string): Field | null {
  if (cell === '' || cell.length > MAX_HEADER_LENGTH) return null
  const term = normalizeTerm(cell)
  if (term === 'title 1') return 'title'
  return FIELD_BY_HEADER.get(term) ?? (classifyEstimateHeader(cell) ? 'estimate' : null)
}

/** "Done" and "Completed" are excluded because they also head a checkbox column. */
function isStatusValue(cell: string): boolean {
  const term = normalizeTerm(cell)
  return STATUS_TERMS.has(term) && !FIELD_HEADERS.completed.includes(term)
}

/** Scores a row by the number of distinct fields that its cells name. */
function scoreHeader(row: Row, index: number, rows: readonly Row[]): number {
  const fields = new Set(row.cells.map(identifyField).filter((field) => field !== null))
  if (fields.size !== 1) return fields.size

  // One term such as "Summary" may be a task's title, so position and the other cells must agree.
  const width = countFilledCells(row)
  const hasData = row.cells.some((cell) => isQuantity(cell) || isStatusValue(cell))
  const isBelowCaptions = rows.slice(0, index).every((above) => countFilledCells(above) < width)
  const isBelowSpacedCaption =
    index === 1 && rows[0]?.number !== row.number - 1 && rows[2]?.number === row.number + 1
  const canHoldTitle = fields.has('title') || width > 1
  return canHoldTitle && !hasData && (isBelowCaptions || isBelowSpacedCaption) ? 1 : 0
}

function hasEstimateColumn(text: string, delimiter: string): boolean {
  const lines = sampleLines(text, delimiter)
  const estimated = lines.filter(
    ([, estimate]) => estimate !== undefined && (isQuantity(estimate) || isBlankCell(estimate)),
  )
  return estimated.length > lines.length / 2
}

/** An export has rows of one width and, unlike prose, no space after its first delimiter. */
function hasUniformColumns(text: string, delimiter: string): boolean {
  const firstIndex = text.indexOf(delimiter)
  if (firstIndex < 0 || text[firstIndex + 1] === ' ') return false
  const sample = parseRows(text, delimiter, SAMPLE_ROW_COUNT)
  const widths = sample.ok ? sample.value.map(({ cells }) => cells.length) : []
  return widths.length > 1 && widths.every((width) => width > 1 && width === widths[0])
}

/** Returns null for a list of titles, whose commas and semicolons are part of the titles. */
function findHeaderlessDelimiter(text: string): string | null {
  const tabbedLines = sampleLines(text, '\t').map((cells) => removeListMarker(cells.join('\t')))
  if (tabbedLines.some((line) => line.trimStart().includes('\t'))) return '\t'
  const isDelimiter = (candidate: string): boolean =>
    hasEstimateColumn(text, candidate) || hasUniformColumns(text, candidate)
  return [';', ',', '|'].find(isDelimiter) ?? null
}

/** Removes a bullet or number, and turns a checked Markdown checkbox into a status cell. */
function parseListItem({ number, cells: [line = ''] }: Row): Row {
  const item = removeListMarker(line)
  const title = item.replace(CHECKBOX, '')
  const isChecked = CHECKBOX.exec(item)?.[1]?.toLowerCase() === 'x'
  return { number, cells: isChecked ? [title, '', '', 'Done'] : [title] }
}

function rejectInput(message: string): ReadFailure {
  return { ok: false, message }
}

/** Splits CSV, TSV, pasted cells or a list of titles into rows, and identifies the source. */
export function parseTable(input: string): ReadResult<TaskTable> {
  if (input.length > MAX_TASK_FILE_MEGABYTES * 1024 * 1024) {
    return rejectInput(
      `This is over the limit of ${MAX_TASK_FILE_MEGABYTES} MB. Export fewer rows.`,
    )
  }
  const text = normalizeInput(input)
  if (MARKUP_START.test(text)) {
    return rejectInput('This is JSON, XML or HTML, not a table. Export as CSV, or paste the cells.')
  }

  const match = findHeader(text, scoreHeader)
  const header = match?.header ?? null
  const delimiter = match?.delimiter ?? findHeaderlessDelimiter(text)
  const headerNumber = header?.number ?? 0
  const limit = headerNumber + MAX_TASK_ROWS + 1
  const parsed: ReadResult<Row[]> =
    delimiter === null
      ? { ok: true, value: splitLines(text, limit).map(parseListItem) }
      : parseRows(text, delimiter, limit)
  if (!parsed.ok) return parsed

  const rows = parsed.value.filter(({ number }) => number > headerNumber)
  if (rows.length > MAX_TASK_ROWS) {
    return rejectInput(
      'This is over the limit of 5,000 rows. Export one sprint, or split the file.',
    )
  }
  if (rows.length === 0) {
    return rejectInput(
      header ? 'There are no rows below the header.' : 'This is empty: it has no rows.',
    )
  }
  const headerTerms = header?.cells.map(normalizeTerm)
  if (headerTerms?.includes('role') && headerTerms.includes('utilization')) {
    return rejectInput('This lists people, not tasks. To add them, use “Paste a list” on a team.')
  }
  const source = headerTerms ? detectSource(headerTerms) : HEADERLESS_SOURCE
  const captionCount = header ? 0 : countCaptionRows(rows)
  return { ok: true, value: { source, header, rows, captionCount, delimiter } }
}
