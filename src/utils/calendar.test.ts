import { freshly, inTimeZone, TIME_ZONES } from '@test/timeZones'
import { describe, expect, it } from 'vitest'
import { localDate, localMidnight } from './calendar'
import { weekdayText, weekText } from './dateText'
import { activeFirst, daysLeft, elapsedDays, sprintState } from './sprintState'

const sprint = (startDate, endDate, archived = false) => ({ startDate, endDate, archived })

for (const zone of TIME_ZONES) {
  inTimeZone(zone, () => {
    it('1 March stays 1 March', async () => {
      const { dateText } = await freshly(() => import('./dateText'))
      const expected = new Date(2027, 2, 1, 12).toLocaleDateString(undefined, {
        day: 'numeric',
        month: 'short',
      })
      expect(dateText('2027-03-01')).toBe(expected)
      expect(localDate(localMidnight('2027-03-01'))).toBe('2027-03-01')
      expect(localDate(localMidnight('2027-03-01') - 1)).toBe('2027-02-28')
    })

    it('a year with both clock changes has 365 different days', async () => {
      const { datesIn, workingDatesIn } = await freshly(() => import('./calendar'))
      const year = sprint('2027-01-01', '2027-12-31')
      expect(new Set(datesIn(year)).size).toBe(365)
      expect(workingDatesIn(year, [1, 2, 3, 4, 5])).toHaveLength(261)
      expect(datesIn(year).map((date) => localDate(localMidnight(date)))).toEqual(datesIn(year))
    })
  })
}

inTimeZone('Pacific/Auckland', () => {
  it('today is the local date, not the UTC one', () => {
    expect(localDate(Date.parse('2027-02-28T12:00Z'))).toBe('2027-03-01')
  })
})

inTimeZone('Europe/Berlin', () => {
  it('12 days are left from 22 March to 2 April, across the clock change', () => {
    const today = localDate(Date.parse('2027-03-21T23:30Z'))
    expect(daysLeft(sprint('2027-03-15', '2027-04-02'), today)).toBe(12)
  })
})

describe('a sprint from 1 to 12 March', () => {
  const march = sprint('2027-03-01', '2027-03-12')

  it.each([
    ['2027-02-28', 'upcoming', 0, 12],
    ['2027-03-01', 'active', 0, 12],
    ['2027-03-12', 'active', 11, 1],
    ['2027-03-13', 'ended', 12, 0],
    ['2028-01-01', 'ended', 12, 0],
  ])('on %s is %s, with %d days elapsed and %d left', (today, state, elapsed, left) => {
    expect([sprintState(march, today), elapsedDays(march, today), daysLeft(march, today)]).toEqual([
      state,
      elapsed,
      left,
    ])
  })

  it('is Archived with no days left, whatever the date', () => {
    const archived = { ...march, archived: true }
    expect([sprintState(archived, '2027-03-03'), daysLeft(archived, '2027-03-03')]).toEqual([
      'archived',
      0,
    ])
  })

  it('is listed before earlier sprints while it is Active', () => {
    const [earlier, later] = [
      sprint('2027-02-01', '2027-02-12'),
      sprint('2027-04-01', '2027-04-12'),
    ]
    expect(activeFirst([earlier, march, later], '2027-03-03')).toEqual([march, earlier, later])
  })
})

it('a one-day sprint today is Active with 1 day left', () => {
  const day = sprint('2027-03-03', '2027-03-03')
  expect([sprintState(day, '2027-03-03'), daysLeft(day, '2027-03-03')]).toEqual(['active', 1])
})

it('names a week by its ends, also across Sunday', () => {
  expect(weekText([7, 1, 2, 3, 4])).toBe(`${weekdayText(7)} – ${weekdayText(4)}`)
  expect(weekText([1, 3, 5])).toBe([1, 3, 5].map((day) => weekdayText(day)).join(', '))
  expect(weekText([1, 2, 3, 4, 5, 6, 7])).toBe('Every day')
})
