import { MAX_AMOUNT } from '@/constants/limits'
import type { Unit } from '@/types/fields'
import { roundHalfUp } from '@/utils/amounts'
import { amountText, foldText } from '@/utils/words'
import { normalizeTerm, quoteCell } from './text'
import type { EstimateUnit } from './types'
import { BLANK_TERMS, UNIT_TERMS } from './vocabulary/values'

export type EstimateContext = { columnUnit: EstimateUnit; targetUnit: Unit; hoursPerDay: number }

/** `value` is null for a blank or unreadable cell. */
export type Estimate = { value: number | null; warning: string | null }

type Quantity = { amount: number; unit: EstimateUnit }

const WORKDAYS_PER_WEEK = 5
const MAX_QUANTITY_LENGTH = 60
/** Pivotal Tracker's value for a story without an estimate. */
const UNESTIMATED = '-1'

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/
const CLOCK_TIME = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/
const HOURS_AND_MINUTES = /^(\d+) ?h ?([0-5]\d)$/
const AMOUNT_WITH_UNIT = /(\d*[.,]?\d+) ?([^\d\s.,/–-][^\d/–-]*)/g

export function isBlankCell(cell: string): boolean {
  return BLANK_TERMS.has(normalizeTerm(cell))
}

/** "1,200" is ambiguous, except in seconds and milliseconds, which are exported as integers. */
function parseAmount(text: string, unit: EstimateUnit): number | null {
  if (AMBIGUOUS.test(text) && unit !== 'seconds' && unit !== 'milliseconds') return null
  const [, integer, , fraction = '0'] = GROUPED.exec(text) ?? []
  if (integer) return Number(`${integer.replace(/\D/g, '')}.${fraction}`)
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : null
}

/** Parses "2,5", "01:30", "3 pts" or "1w 2d 3h". Returns null unless the whole cell is understood. */
function parseQuantities(cell: string, columnUnit: EstimateUnit): Quantity[] | null {
  if (cell.length > MAX_QUANTITY_LENGTH) return null
  const text = foldText(cell).replace(/^['+]/, '')
  const plainAmount = parseAmount(text, columnUnit)
  if (plainAmount !== null) return [{ amount: plainAmount, unit: columnUnit }]

  const [, hours, minutes, seconds = 0] =
    CLOCK_TIME.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? []
  if (hours) {
    return [
      { amount: Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds), unit: 'seconds' },
    ]
  }

  if (text === '' || text.replace(AMOUNT_WITH_UNIT, '') !== '') return null
  const quantities: Quantity[] = []
  for (const [, digits = '', unitText = ''] of text.matchAll(AMOUNT_WITH_UNIT)) {
    const unit = UNIT_TERMS.get(normalizeTerm(unitText.replace(',', '')))
    const amount = unit ? parseAmount(digits, unit) : null
    if (!unit || amount === null) return null
    quantities.push({ amount, unit })
  }
  // A repeated unit, as in "2h ~ 3h", is a range and not a sum.
  return new Set(quantities.map(({ unit }) => unit)).size === quantities.length ? quantities : null
}

/** Whether `cell` is a number or a duration, in any unit. */
export function isQuantity(cell: string): boolean {
  return parseQuantities(cell, 'seconds') !== null
}

/** Parses a cell that holds only a number, reading "28,800" as an integer. */
export function parsePlainNumber(cell: string): number | null {
  return cell.length > MAX_QUANTITY_LENGTH ? null : parseAmount(foldText(cell), 'seconds')
}

/** Time units convert to each other. Points convert to nothing else. */
export function isConvertible(from: EstimateUnit, to: EstimateUnit): boolean {
  return (from === 'points') === (to === 'points')
}

function convertQuantity({ amount, unit }: Quantity, context: EstimateContext): number {
  const { targetUnit, hoursPerDay } = context
  if (unit === 'points' || targetUnit === 'points') return amount
  const hoursPerUnit = {
    weeks: hoursPerDay * WORKDAYS_PER_WEEK,
    days: hoursPerDay,
    hours: 1,
    minutes: 1 / 60,
    seconds: 1 / 3600,
    milliseconds: 1 / 3_600_000,
  }
  return (amount * hoursPerUnit[unit]) / hoursPerUnit[targetUnit]
}

/** Reads an estimate cell in `context.targetUnit`, rounded to one decimal. */
export function readEstimate(cell: string, context: EstimateContext): Estimate {
  const { columnUnit, targetUnit } = context
  const blank = { value: null, warning: 'No estimate' }
  const rejectCell = (cause: string): Estimate => ({
    value: null,
    warning: `Estimate ${quoteCell(cell)} ${cause}`,
  })

  const quantities = parseQuantities(cell, columnUnit)
  if (!quantities) {
    if (cell === UNESTIMATED || isBlankCell(cell)) return blank
    return rejectCell(
      AMBIGUOUS.test(cell) ? 'could be a decimal or thousands' : 'was not understood',
    )
  }
  if (!quantities.every(({ unit }) => isConvertible(unit, targetUnit))) {
    return rejectCell(targetUnit === 'points' ? 'is time, not points' : 'is points, not time')
  }

  const exact = quantities.reduce((sum, quantity) => sum + convertQuantity(quantity, context), 0)
  // Trackers that export seconds or milliseconds write 0 for an item without an estimate.
  if (exact === 0 && (columnUnit === 'seconds' || columnUnit === 'milliseconds')) return blank
  const value = roundHalfUp(exact, 1)
  if (value > MAX_AMOUNT) return rejectCell(`is over 9,999 ${targetUnit}`)
  const unrounded = roundHalfUp(exact, 3)
  const warning = unrounded === value ? null : `Rounded from ${amountText(unrounded, targetUnit)}`
  return { value, warning }
}
