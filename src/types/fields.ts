import * as v from 'valibot'
import {
  FIRST_DATE,
  LAST_DATE,
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_ROLE_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/constants/limits'

// Each input's rules and messages stand here once, for forms, the store, sync and restore.

export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string }

export const UNITS = ['points', 'hours', 'days'] as const
export const STATUSES = ['todo', 'inProgress', 'done'] as const
export const THEMES = ['system', 'light', 'dark'] as const

export type Unit = (typeof UNITS)[number]
export type Status = (typeof STATUSES)[number]
export type Theme = (typeof THEMES)[number]

/** A day on the calendar as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type IsoDate = string
export type DateRange = { startDate: IsoDate; endDate: IsoDate }

function text(noun: string, limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(`Enter a ${noun}.`),
    v.check(
      // An emoji is two UTF-16 units and one character.
      (value) => value.length <= limit || Array.from(value).length <= limit,
      `A ${noun} can have at most ${limit} characters.`,
    ),
  )
}

function tenths(least: number, most: number): v.GenericSchema<number> {
  const grouped = String(most).replace(/\B(?=\d{3}$)/, ',')
  const range = `Enter a number from ${least} to ${grouped}.`
  return v.pipe(
    v.number(range),
    v.minValue(least, range),
    v.maxValue(most, range),
    v.check((value) => Math.round(value * 10) / 10 === value, 'Use at most one decimal place.'),
  )
}

const DATE_SHAPE = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/

function isOnCalendar(date: string): boolean {
  if (!DATE_SHAPE.test(date)) return false
  const day = Number(date.slice(8))
  return day <= 28 || new Date(date).getUTCDate() === day
}

export const nameSchema = text('name', MAX_NAME_LENGTH)
export const roleSchema = text('role', MAX_ROLE_LENGTH)
export const titleSchema = text('title', MAX_TITLE_LENGTH)
export const sourceSchema = text('source', MAX_NAME_LENGTH)
export const keySchema = text('key', MAX_TITLE_LENGTH)

export const amountSchema = tenths(0, MAX_AMOUNT)
export const hoursPerDaySchema = tenths(0.1, 24)

/** Keeps all its decimals: a rate measured from past sprints is seldom a round number. */
export const pointsPerDaySchema = v.pipe(
  v.number(),
  v.gtValue(0, 'Enter a number above 0.'),
  v.maxValue(MAX_AMOUNT, 'Enter a number up to 9,999.'),
)

export const percentSchema = tenths(1, 100)

export const dateSchema = v.pipe(
  v.string(),
  v.check(isOnCalendar, 'Enter a complete date.'),
  v.check(
    (date) => date >= FIRST_DATE && date <= LAST_DATE,
    `Enter a date in the years ${FIRST_DATE.slice(0, 4)} to ${LAST_DATE.slice(0, 4)}.`,
  ),
)

export const workdaysSchema = v.pipe(
  v.array(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7))),
  v.minLength(1, 'Choose at least one working day.'),
  v.maxLength(7),
)

export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,63}$/, 'Not an id.'))

/** Milliseconds since 1970. */
export const stampSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
