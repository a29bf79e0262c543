import { STATUSES, type Status } from '@/types/fields'
import { foldText } from '@/utils/words'
import { getCell } from './delimited'
import { cleanText, normalizeTerm, quoteCell } from './text'
import type { ColumnMapping, Row, Source, StatusMapping } from './types'
import { BLANK_TERMS, STATUS_TERMS, TRUE_TERMS } from './vocabulary/values'

/** The planner's mappings, by `foldText` of the status cell. */
export type StatusOverrides = ReadonlyMap<string, StatusMapping>

export type RowStatus = {
  /** The status cell. */
  text: string
  /** What the status cell means, or null when it is blank or unknown. */
  mapping: StatusMapping | null
  status: Status
  compatibleStatuses: readonly Status[]
  skipReason: string | null
  warning: string | null
}

type Columns = ColumnMapping['columns']

const UNFINISHED_STATUSES: readonly Status[] = ['todo', 'inProgress']
const DATE_OR_CHECK_MARK = /\d{4}|\d[/-]\w|\d\.\d+\.|\d \p{L}{3}|\p{L}{3} \d|^[✓✔☑✅]/u

/** Whether a cell of a column such as "Completed At" or "Done" holds a date or a true value. */
function isFlagSet(cell: string): boolean {
  return cell !== '' && (DATE_OR_CHECK_MARK.test(cell) || TRUE_TERMS.has(normalizeTerm(cell)))
}

/** Boards number their columns, as in "2. Doing", so a leading number is ignored. */
function lookUpStatus(cell: string, source: Source): StatusMapping | null {
  if (cell === '') return null
  const term = normalizeTerm(cell).replace(/^\d+ /, '')
  return source.statuses?.get(term) ?? STATUS_TERMS.get(term) ?? null
}

function inferMapping(row: Row, columns: Columns, source: Source): StatusMapping | null {
  const named = lookUpStatus(getCell(row, columns.status), source)
  // Jira files a cancelled item under the Done category, so the name takes precedence here.
  if (named === 'skip') return named
  const category = lookUpStatus(getCell(row, columns.statusCategory), source)
  if (category) return category
  if (isFlagSet(getCell(row, columns.completed))) return 'done'
  return named ?? (isFlagSet(getCell(row, columns.started)) ? 'inProgress' : null)
}

/** Finds a cancellation that a column other than the status records. */
function findCancellation(row: Row, columns: Columns, source: Source): string | null {
  const resolution = getCell(row, columns.resolution)
  if (lookUpStatus(resolution, source) === 'skip') return `Resolved as ${quoteCell(resolution)}`
  return isFlagSet(getCell(row, columns.cancelled)) ? 'Cancelled or archived' : null
}

export function readStatus(
  row: Row,
  columns: Columns,
  source: Source,
  overrides?: StatusOverrides,
): RowStatus {
  const text = cleanText(getCell(row, columns.status))
  const mapping = overrides?.get(foldText(text)) ?? inferMapping(row, columns, source)
  const status = mapping === null || mapping === 'skip' ? 'todo' : mapping

  let compatibleStatuses: readonly Status[] = [status]
  if (mapping === null) {
    compatibleStatuses = columns.completed.length > 0 ? UNFINISHED_STATUSES : STATUSES
  } else if (mapping === 'todo' && source.hasBinaryStatus) {
    compatibleStatuses = UNFINISHED_STATUSES
  }

  const isUnknown = mapping === null && !isBlankStatus(text)
  return {
    text,
    mapping,
    status,
    compatibleStatuses,
    skipReason:
      mapping === 'skip' ? `Status is ${quoteCell(text)}` : findCancellation(row, columns, source),
    warning: isUnknown ? `Unknown status ${quoteCell(text)}` : null,
  }
}

/** A lone emoji normalizes to the empty term, but it is a status that the planner can map. */
function isBlankStatus(text: string): boolean {
  return BLANK_TERMS.has(normalizeTerm(text)) && !/\p{So}/u.test(text)
}
