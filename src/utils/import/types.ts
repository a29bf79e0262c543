import type { Status, Unit } from '@/types/fields'

/** `number` is the 1-based row number that a spreadsheet shows, blank rows included. */
export type Row = { number: number; cells: readonly string[] }

export type SkippedRow = { row: number; title: string; reason: string }

/** `row` is the row number of a syntax error. It is absent when the whole input is rejected. */
export type ReadFailure = { ok: false; message: string; row?: number }
export type ReadResult<T> = { ok: true; value: T } | ReadFailure

export type EstimateUnit = Unit | 'weeks' | 'minutes' | 'seconds' | 'milliseconds'

/** The fields whose column the planner can change. */
export type EditableField = 'title' | 'estimate' | 'assignee' | 'status' | 'key' | 'sprint'

export type Field =
  | EditableField
  | 'id'
  | 'parent'
  | 'type'
  | 'statusCategory'
  | 'resolution'
  | 'started'
  | 'completed'
  | 'cancelled'
  | 'source'

/** The fields that an exact header identifies. Estimate headers also carry a unit. */
export type NamedField = Exclude<Field, 'estimate'>

export type StatusMapping = Status | 'skip'

/** How one tracker's export differs from the general vocabulary. All terms are normalized. */
export type Source = {
  /** Stored in `Task.source`, so a name must never change. Null for input without a header. */
  name: string | null
  /** The source applies when the header contains every term of one signature. */
  signatures: readonly (readonly string[])[]
  /** Headers that take precedence over the general ones. Every listed column is read. */
  headers?: Partial<Record<NamedField, readonly string[]>>
  statuses?: ReadonlyMap<string, StatusMapping>
  /** Item types that group work, in addition to epics. */
  containerTypes?: readonly string[]
  /** The unit of a column such as "Estimate", whose header gives no unit. */
  estimateUnit?: EstimateUnit
  /** The unit of a column such as "Time Estimate". `sprint` is the unit of the target sprint. */
  timeUnit?: EstimateUnit | 'sprint'
  hasUserNamedEstimate?: boolean
  /** An assignee cell holds one name, which may contain a comma. */
  hasSingleAssignee?: boolean
  /** The status is open or closed, so "open" does not contradict In Progress. */
  hasBinaryStatus?: boolean
  /** Titles and names are read without whitespace or Unicode normalization. */
  isVerbatim?: boolean
}

export type TaskTable = {
  source: Source
  header: Row | null
  /** The non-empty rows below the header. */
  rows: readonly Row[]
  /** How many of the first `rows` are a caption above a table that has no header. */
  captionCount: number
  /** Null for a list with one title per line. */
  delimiter: string | null
}

export type ColumnMapping = {
  /** Column indexes by field. Exports repeat columns such as Sprint, so each is a list. */
  columns: Record<Field, readonly number[]>
  /** The unit of estimate cells that do not state one. */
  estimateUnit: EstimateUnit
}

export type ImportedTask = {
  row: number
  source: string | null
  key: string | null
  title: string
  estimate: number
  /** False for a blank or unreadable cell, which must not overwrite a stored estimate. */
  hasEstimate: boolean
  assignee: string | null
  status: Status
  /** The stored statuses that this row does not contradict. */
  compatibleStatuses: readonly Status[]
  /** The empty string when the row is in no sprint. */
  sprint: string
  warnings: string[]
}

/** One distinct value of the status column. */
export type StatusValue = {
  text: string
  mapping: StatusMapping
  isRecognized: boolean
  rowCount: number
}

export type TaskReading = {
  tasks: ImportedTask[]
  skipped: (SkippedRow & { key: string | null })[]
  statusValues: StatusValue[]
}
