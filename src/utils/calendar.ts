import moment from 'moment'
import { weakMapMemoize } from 'reselect'
import type { DateRange, IsoDate } from '@/types/fields'

const ISO = 'YYYY-MM-DD'

// Dates are counted on a calendar without clock changes, so no time zone can move one.
const FIRST_MONDAY = moment.utc([1970, 0, 5])

const dayNumber = weakMapMemoize((date: IsoDate): number =>
  moment.utc(Date.parse(date)).diff(FIRST_MONDAY, 'days'),
)

const dateOfDay = weakMapMemoize((day: number): IsoDate =>
  FIRST_MONDAY.clone().add(day, 'days').format(ISO),
)

/** The date on the device's own calendar at an instant. */
export function localDate(instant: number): IsoDate {
  return moment(instant).format(ISO)
}

/** The instant at which a date begins on this device. */
export function localMidnight(date: IsoDate): number {
  return moment(date, ISO).valueOf()
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOfDay(dayNumber(date) + days)
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return dayNumber(to) - dayNumber(from)
}

/** Monday is 1 and Sunday is 7. */
export function isoWeekday(date: IsoDate): number {
  return (((dayNumber(date) % 7) + 7) % 7) + 1
}

/** Both ends count. */
export function lengthOf({ startDate, endDate }: DateRange): number {
  return daysBetween(startDate, endDate) + 1
}

export function datesIn(range: DateRange): IsoDate[] {
  return Array.from({ length: lengthOf(range) }, (_, offset) => addDays(range.startDate, offset))
}

export function workingDatesIn(range: DateRange, workdays: readonly number[]): IsoDate[] {
  return datesIn(range).filter((date) => workdays.includes(isoWeekday(date)))
}

export function covers({ startDate, endDate }: DateRange, date: IsoDate): boolean {
  return startDate <= date && date <= endDate
}
