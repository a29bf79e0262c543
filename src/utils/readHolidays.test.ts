import { inTimeZone } from '@test/timeZones'
import { expect, it } from 'vitest'
import { readCalendarFile } from './readHolidays'

const calendar = (...events) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n')
const read = (text) => readCalendarFile(Buffer.from(text), '2027-03-03')
const dates = (...events) => read(calendar(...events)).value.map((day) => day.date)
const MAY_DAY = [
  'SUMMARY:Fête du Travail\\, observed',
  'DTSTART;VALUE=DATE:20270501',
  'DTEND;VALUE=DATE:20270502',
]

it('takes the end date as exclusive', () => {
  expect(dates(['DTSTART;VALUE=DATE:20271224', 'DTEND;VALUE=DATE:20271227'])).toEqual([
    '2027-12-24',
    '2027-12-25',
    '2027-12-26',
  ])
})

it.each([
  ['no end', ['DTSTART;VALUE=DATE:20270501']],
  ['an end equal to its start', ['DTSTART;VALUE=DATE:20270501', 'DTEND;VALUE=DATE:20270501']],
  ['a duration', ['DTSTART;VALUE=DATE:20270501', 'DURATION:P1D']],
  ['dates that are not marked as dates', ['DTSTART:20270501', 'DTEND:20270502']],
  [
    'times from midnight to midnight',
    ['DTSTART;TZID=Asia/Tokyo:20270501T000000', 'DTEND;TZID=Asia/Tokyo:20270502T000000'],
  ],
])('reads an event with %s as one day', (_shape, event) => {
  expect(dates(event)).toEqual(['2027-05-01'])
})

inTimeZone('Europe/Berlin', () => {
  it('puts a UTC time on the local day', () => {
    expect(dates(['DTSTART:20270430T220000Z', 'DTEND:20270501T220000Z'])).toEqual(['2027-05-01'])
  })
})

it('writes out yearly repeats', () => {
  expect(
    dates(
      ['DTSTART;VALUE=DATE:19700101', 'RRULE:FREQ=YEARLY'],
      ['DTSTART;VALUE=DATE:20201126', 'RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=4TH'],
    ),
  ).toEqual(['2027-01-01', '2027-11-25', '2028-01-01', '2028-11-23'])
})

it('honours excluded, moved and cancelled days', () => {
  expect(
    dates(
      ['UID:a', 'DTSTART;VALUE=DATE:20200704', 'RRULE:FREQ=YEARLY', 'EXDATE;VALUE=DATE:20280704'],
      ['UID:a', 'RECURRENCE-ID;VALUE=DATE:20270704', 'DTSTART;VALUE=DATE:20270705'],
      ['DTSTART;VALUE=DATE:20270801', 'STATUS:CANCELLED'],
    ),
  ).toEqual(['2027-07-05'])
})

it.each([
  ['as it is', (text) => text],
  ['with Unix line ends', (text) => text.replaceAll('\r\n', '\n')],
  [
    'with a BOM and blank lines',
    (text) => `\ufeff\r\n${text.replaceAll('\r\nBEGIN', '\r\n\r\nBEGIN')}\r\n\r\n`,
  ],
  ['with a folded line', (text) => text.replace('Travail', 'Tra\r\n vail')],
  ['twice over', (text) => `${text}\r\n${text}`],
])('reads a calendar %s', (_form, respell) => {
  expect(read(respell(calendar(MAY_DAY))).value).toEqual([
    { date: '2027-05-01', name: 'Fête du Travail, observed' },
  ])
})

it.each([
  ['a spreadsheet', 'Date,Name\n2027-05-01,May Day', /not a calendar/],
  ['an empty file', '', /not a calendar/],
  ['another encoding', Buffer.from(calendar(MAY_DAY), 'latin1'), /not UTF-8/],
  ['a cut-off file', calendar(MAY_DAY).slice(0, -30), /damaged/],
  ['an event without a date', calendar(['SUMMARY:Some day']), /“Some day” has no date/],
  ['an old calendar', calendar(['DTSTART;VALUE=DATE:20190501']), /no events from 2027 to 2028/],
  ['an endless one', calendar(['DTSTART:20200101T000000', 'RRULE:FREQ=MINUTELY']), /too many/],
])('refuses %s', (_what, contents, reason) => {
  expect(read(contents)).toEqual({ ok: false, message: expect.stringMatching(reason) })
})

it.each([
  ['trailing spaces', ' \r\n'],
  ['CR line ends', '\r'],
])('reads a yearly event from a file with %s', (_description, lineEnd) => {
  const text = calendar([...MAY_DAY, 'RRULE:FREQ=YEARLY']).replaceAll('\r\n', lineEnd)
  expect(read(text).value.map((day) => day.date)).toEqual(['2027-05-01', '2028-05-01'])
})

it('keeps the space before a line fold', () => {
  const text = calendar(['SUMMARY:May ', ' Day', 'DTSTART;VALUE=DATE:20270501'])
  expect(read(text).value[0].name).toBe('May Day')
})
