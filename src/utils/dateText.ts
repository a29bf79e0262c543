import { weakMapMemoize } from 'reselect'
import type { DateRange, IsoDate } from '@/types/fields'
import { addDays, lengthOf, workingDatesIn } from './calendar'
import { counted } from './words'

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type DateStyle = keyof typeof STYLES

// A date is read and printed in one fixed zone, so the device's zone cannot shift it.
const formatter = weakMapMemoize(
  (style: DateStyle) => new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone: 'UTC' }),
)

/** A date in the device's locale. */
export function dateText(date: IsoDate, style: DateStyle = 'short'): string {
  return formatter(style).format(Date.parse(date))
}

/** "4 Jan – 15 Jan", with the year when the range lies outside this one. */
export function rangeText({ startDate, endDate }: DateRange, today: IsoDate): string {
  const year = today.slice(0, 4)
  const thisYear = startDate.startsWith(year) || endDate.startsWith(year)
  const end = dateText(endDate, thisYear ? 'short' : 'withYear')
  return startDate === endDate ? end : `${dateText(startDate)} – ${end}`
}

/** "12 days (10 working days)" */
export function lengthText(range: DateRange, workdays: readonly number[]): string {
  const working = workingDatesIn(range, workdays).length
  return `${counted(lengthOf(range), 'day')} (${counted(working, 'working day')})`
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]
const A_SUNDAY = '2023-12-31'

export function weekdayText(weekday: number, style: DateStyle = 'weekday'): string {
  return dateText(addDays(A_SUNDAY, weekday), style)
}

/** "Sun – Thu" for a run of days, and otherwise "Mon, Wed, Fri". */
export function weekText(workdays: readonly number[]): string {
  const days = WEEKDAYS.filter((day) => workdays.includes(day))
  const [first, another] = days.filter((day) => !days.includes(day === 1 ? 7 : day - 1))
  if (first === undefined) return 'Every day'
  if (another !== undefined || days.length < 3)
    return days.map((day) => weekdayText(day)).join(', ')
  return `${weekdayText(first)} – ${weekdayText(first + days.length - 1)}`
}
