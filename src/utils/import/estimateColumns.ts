import { DEFAULT_HOURS_PER_DAY } from '@/constants/defaults'
import type { Unit } from '@/types/fields'
import { foldText } from '@/utils/words'
import { getColumnCells } from './delimited'
import { isBlankCell, isConvertible, isQuantity, parsePlainNumber, readEstimate } from './estimates'
import { normalizeTerm } from './text'
import type { EstimateUnit, Source, TaskTable } from './types'
import {
  CUSTOM_FIELD_PREFIXES,
  ESTIMATE_HEADERS,
  NON_ESTIMATE_WORDS,
  REMAINING_WORDS,
  type EstimateKind,
} from './vocabulary/headers'
import { UNIT_TERMS } from './vocabulary/values'

export type EstimateColumns = { indexes: number[]; unit: EstimateUnit }

type Candidate = { index: number; unit: EstimateUnit; priority: number; readableCount: number }

const BRACKETED_SUFFIX = /^([^([]*)[([](.*)[)\]]$/
const PREPOSITIONS = ['in', 'en', 'em']
const SAMPLE_CELL_COUNT = 200
const QUARTER_HOUR_SECONDS = 900
const MINUTE_MILLISECONDS = 60_000
const PRIORITY = { statedUnit: 4, convertedUnit: 3, assumedUnit: 2, remainingWork: 1, unnamed: 0 }

function splitWords(text: string): string[] {
  return normalizeTerm(text)
    .split(' ')
    .filter((word) => !PREPOSITIONS.includes(word))
}

function containsWord(header: string, words: readonly string[]): boolean {
  return splitWords(header).some((word) => words.includes(word))
}

/** Returns the kind of estimate that `header` names, or null when it names none. */
export function classifyEstimateHeader(header: string): EstimateKind | null {
  const knownKind = ESTIMATE_HEADERS.get(normalizeTerm(header))
  if (knownKind) return knownKind

  // "Custom field (Story Points)", "Aufwand [h]" or "Points (number)"
  const [, name, suffix] = BRACKETED_SUFFIX.exec(foldText(header)) ?? []
  if (name && suffix) {
    if (CUSTOM_FIELD_PREFIXES.includes(normalizeTerm(name))) return classifyEstimateHeader(suffix)
    const nameKind = classifyEstimateHeader(name)
    if (!nameKind && containsWord(name, NON_ESTIMATE_WORDS)) return null
    return UNIT_TERMS.get(splitWords(suffix).join(' ')) ?? nameKind
  }

  // "Estimated hours" or "Effort in days"
  const words = splitWords(header)
  const unitWord = words.find((word) => UNIT_TERMS.has(word))
  const remainder = words.filter((word) => word !== unitWord).join(' ')
  const namesEstimate = ESTIMATE_HEADERS.has(remainder) || REMAINING_WORDS.includes(remainder)
  return unitWord && namesEstimate ? (UNIT_TERMS.get(unitWord) ?? null) : null
}

/** Infers the unit of a duration column from the source and the magnitude of its numbers. */
function inferTimeUnit(cells: readonly string[], source: Source, targetUnit: Unit): EstimateUnit {
  const sprintTimeUnit = targetUnit === 'points' ? 'hours' : targetUnit
  if (source.timeUnit === 'sprint') return sprintTimeUnit

  const numbers = cells.map(parsePlainNumber).filter((number) => number !== null)
  if (numbers.length === 0) return sprintTimeUnit
  if (source.timeUnit === 'seconds') {
    // Values that are all under a minute were converted to hours in a spreadsheet.
    return numbers.every((number) => number < 60) ? 'hours' : 'seconds'
  }
  if (numbers.every((number) => number % MINUTE_MILLISECONDS === 0)) return 'milliseconds'
  if (numbers.every((number) => number % QUARTER_HOUR_SECONDS === 0)) return 'seconds'
  return source.timeUnit ?? sprintTimeUnit
}

/** Returns the first cells of a column that are neither blank nor zero. */
function sampleEstimateCells(table: TaskTable, index: number): string[] {
  const cells: string[] = []
  for (const cell of getColumnCells(table.rows, index)) {
    if (parsePlainNumber(cell) !== 0 && !isBlankCell(cell)) cells.push(cell)
    if (cells.length === SAMPLE_CELL_COUNT) break
  }
  return cells
}

/** Returns the unit of the plain numbers in the column at `index`. */
export function inferEstimateUnit(table: TaskTable, index: number, targetUnit: Unit): EstimateUnit {
  const kind = classifyEstimateHeader(table.header?.cells[index] ?? '')
  if (kind === 'time')
    return inferTimeUnit(sampleEstimateCells(table, index), table.source, targetUnit)
  if (kind === 'unspecified') return table.source.estimateUnit ?? targetUnit
  return kind ?? targetUnit
}

function getPriority(header: string, kind: EstimateKind | null, targetUnit: Unit): number {
  if (kind === null) return PRIORITY.unnamed
  if (containsWord(header, REMAINING_WORDS)) return PRIORITY.remainingWork
  if (kind === 'unspecified') return PRIORITY.assumedUnit
  return kind === targetUnit ? PRIORITY.statedUnit : PRIORITY.convertedUnit
}

function evaluateColumn(table: TaskTable, index: number, targetUnit: Unit): Candidate | null {
  const { source } = table
  const header = table.header?.cells[index] ?? ''
  const headerKind = classifyEstimateHeader(header)
  if (!headerKind && (!source.hasUserNamedEstimate || containsWord(header, NON_ESTIMATE_WORDS))) {
    return null
  }
  const cells = sampleEstimateCells(table, index)
  if (cells.length === 0 || (!headerKind && !cells.every(isQuantity))) return null

  const unit = inferEstimateUnit(table, index, targetUnit)
  if (!isConvertible(unit, targetUnit)) return null
  const context = { columnUnit: unit, targetUnit, hoursPerDay: DEFAULT_HOURS_PER_DAY }
  const readableCount = cells.filter((cell) => readEstimate(cell, context).value !== null).length
  const kind = headerKind === 'unspecified' ? (source.estimateUnit ?? headerKind) : headerKind
  return { index, unit, readableCount, priority: getPriority(header, kind, targetUnit) }
}

/** Chooses the estimate column by `targetUnit` and by content. Returns null when none applies. */
export function findEstimateColumns(table: TaskTable, targetUnit: Unit): EstimateColumns | null {
  const candidates = (table.header?.cells ?? [])
    .flatMap((_, index) => evaluateColumn(table, index, targetUnit) ?? [])
    .sort((a, b) => b.priority - a.priority || b.readableCount - a.readableCount)
  const readable = candidates.filter(({ readableCount }) => readableCount > 0)
  // A column with no readable cell is still chosen last, so that the review reports its cells.
  const best = readable[0] ?? candidates[0]
  if (!best) return null

  // An export that spans projects or item types spreads its points over several columns.
  const alternates = readable.filter(
    (other) => other !== best && other.unit === 'points' && other.priority === PRIORITY.statedUnit,
  )
  return { indexes: [best, ...alternates].map(({ index }) => index), unit: best.unit }
}
