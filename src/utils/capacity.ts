import type { DateRange, IsoDate } from '@/types/fields'
import { roundHalfUp } from './amounts'
import { covers, workingDatesIn } from './calendar'

export type Schedule = DateRange & {
  /** ISO weekdays, Monday = 1. */
  workdays: readonly number[]
  holidays: readonly IsoDate[]
  timeOff: readonly (DateRange & { halfDay: boolean })[]
}

export type CapacityInput = Schedule & {
  perDay: number
  focusPercent: number
  sharePercent: number
}

export type WorkingDay = {
  date: IsoDate
  holiday: boolean
  /** How much of the day is left to work: 1, 0.5 or 0. */
  available: number
}

export type DayCount = {
  workingDays: number
  holidayDays: number
  offDays: number
  availableDays: number
}

/** Each day of a person's working week in the range. No day is taken off twice. */
export function workingDaysOf(schedule: Schedule): WorkingDay[] {
  return workingDatesIn(schedule, schedule.workdays).map((date) => {
    const holiday = schedule.holidays.includes(date)
    const off = schedule.timeOff
      .filter((range) => covers(range, date))
      .reduce((sum, range) => sum + (range.halfDay ? 0.5 : 1), 0)
    return { date, holiday, available: holiday ? 0 : Math.max(0, 1 - off) }
  })
}

export function countDays(schedule: Schedule): DayCount {
  const days = workingDaysOf(schedule)
  const holidayDays = days.filter((day) => day.holiday).length
  const availableDays = days.reduce((sum, day) => sum + day.available, 0)
  const offDays = days.length - holidayDays - availableDays
  return { workingDays: days.length, holidayDays, offDays, availableDays }
}

/** Available days × daily amount × focus × share, rounded half up to one decimal. */
export function calculateCapacity(input: CapacityInput): DayCount & { capacity: number } {
  const days = countDays(input)
  const exact =
    (days.availableDays * input.perDay * input.focusPercent * input.sharePercent) / 10_000
  return { ...days, capacity: roundHalfUp(exact, 1) }
}
