import ICAL from 'ical.js'
import { DEFAULT_HOLIDAY_NAME } from '@/constants/defaults'
import { MAX_NAME_LENGTH } from '@/constants/limits'
import type { DateRange, IsoDate, Parsed } from '@/types/fields'
import { addDays, datesIn, localDate } from './calendar'
import { compareText } from './lists'
import { decodeUtf8 } from './utf8'

export type CalendarDay = { date: IsoDate; name: string }

export const MAX_CALENDAR_MEGABYTES = 5
const MAX_DAYS = 2000
const MAX_REPEATS = 20_000

// Many feeds write an all-day date without marking it as one.
ICAL.design.strict = false

class TooLarge extends Error {}

/** A UTC time is an instant, which falls on the device's day. Any other names its own day. */
function dayOf(time: ICAL.Time): IsoDate {
  const instant = !time.isDate && time.zone === ICAL.Timezone.utcTimezone
  return instant ? localDate(time.toJSDate().getTime()) : time.toString().slice(0, 10)
}

/** An event ends just before its end, so one that ends on the 26th at midnight ends on the 25th. */
function rangeOf(start: ICAL.Time, end: ICAL.Time): DateRange {
  const startDate = dayOf(start)
  const endDate = end.isDate ? addDays(dayOf(end), -1) : dayOf(end.clone().adjust(0, 0, 0, -1))
  return { startDate, endDate: endDate < startDate ? startDate : endDate }
}

/** Removes the trailing spaces and bare CR line ends that editors leave and ical.js rejects. */
function normalizeLines(text: string): string {
  // A line that starts with whitespace continues the previous one, whose trailing space is content.
  const logicalLines = text.replace(/\r\n?/g, '\n').split(/\n(?![ \t])/)
  return logicalLines.map((line) => line.trimEnd()).join('\n')
}

function eventsIn(text: string): ICAL.Event[] {
  const parsed = ICAL.parse(normalizeLines(text)) as unknown[]
  const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed) as unknown[][]
  const components = calendars.flatMap((data) =>
    new ICAL.Component(data).getAllSubcomponents('vevent'),
  )
  const uidOf = (component: ICAL.Component): unknown => component.getFirstPropertyValue('uid')
  const moved = components.filter((component) => component.hasProperty('recurrence-id'))
  return components.map((component) => {
    const isSeries = component.hasProperty('rrule') && !moved.includes(component)
    const exceptions = isSeries ? moved.filter((other) => uidOf(other) === uidOf(component)) : []
    return new ICAL.Event(component, { exceptions })
  })
}

function nameOf({ component }: ICAL.Event): string {
  const summary = String(component.getFirstPropertyValue('summary') ?? '').replace(/\s+/g, ' ')
  return (
    Array.from(summary.trim()).slice(0, MAX_NAME_LENGTH).join('').trim() || DEFAULT_HOLIDAY_NAME
  )
}

function daysIn(events: readonly ICAL.Event[], within: DateRange): CalendarDay[] {
  const days = new Map<string, CalendarDay>()
  let repeats = 0

  function add(event: ICAL.Event, { startDate, endDate }: DateRange): void {
    if (String(event.component.getFirstPropertyValue('status')).toUpperCase() === 'CANCELLED')
      return
    const name = nameOf(event)
    const shown = {
      startDate: startDate > within.startDate ? startDate : within.startDate,
      endDate: endDate < within.endDate ? endDate : within.endDate,
    }
    for (const date of datesIn(shown)) days.set(`${date} ${name}`, { date, name })
    if (days.size > MAX_DAYS) throw new TooLarge()
  }

  for (const event of events) {
    if (!event.component.hasProperty('dtstart')) throw new Error(`“${nameOf(event)}” has no date.`)
    if (!event.isRecurring()) {
      add(event, rangeOf(event.startDate, event.endDate))
      continue
    }
    // The typings omit that an iterator ends by returning nothing.
    const starts: { next: () => ICAL.Time | undefined } = event.iterator()
    for (
      let start = starts.next();
      start && dayOf(start) <= within.endDate;
      start = starts.next()
    ) {
      if (++repeats > MAX_REPEATS) throw new TooLarge()
      const { item, startDate, endDate } = event.getOccurrenceDetails(start)
      add(item, rangeOf(startDate, endDate))
    }
  }
  return [...days].sort(([a], [b]) => compareText(a, b)).map(([, day]) => day)
}

/** The days of an .ics file's events that fall within a range, with repeats written out. */
export function readHolidays(text: string, within: DateRange): Parsed<CalendarDay[]> {
  const refuse = (message: string): Parsed<never> => ({ ok: false, message })
  if (!/^BEGIN:VCALENDAR/i.test(text.trimStart())) {
    return refuse('This is not a calendar file. Choose one that ends in .ics.')
  }
  try {
    const days = daysIn(eventsIn(text.trimStart()), within)
    const years = `${within.startDate.slice(0, 4)} to ${within.endDate.slice(0, 4)}`
    return days.length > 0
      ? { ok: true, value: days }
      : refuse(`This calendar has no events from ${years}.`)
  } catch (error) {
    if (error instanceof TooLarge) {
      return refuse('This calendar has too many events. Choose one with holidays alone.')
    }
    return refuse(
      `This calendar is damaged: ${error instanceof Error ? error.message : String(error)}`,
    )
  }
}

/** The days that a chosen file offers: this year's and the next's. */
export function readCalendarFile(bytes: Uint8Array, today: IsoDate): Parsed<CalendarDay[]> {
  const text = decodeUtf8(bytes)
  if (text === null) {
    return { ok: false, message: 'This file is not UTF-8 text. Export the calendar again as .ics.' }
  }
  const year = Number(today.slice(0, 4))
  return readHolidays(text, { startDate: `${year}-01-01`, endDate: `${year + 1}-12-31` })
}
