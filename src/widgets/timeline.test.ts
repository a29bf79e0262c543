import fc from 'fast-check'
import moment from 'moment'
import { describe, expect, it } from 'vitest'
import { aSprint, aTeam, NOW, tablesOf, TODAY } from '@test/builders'
import { inTimeZone } from '@test/timeZones'
import { createProSnapshot, parseLocalTime } from '@test/widgets/fixtures'
import { MAX_TIMELINE_ENTRIES } from '@/constants/widget'
import { addDays, localDate } from '@/utils/calendar'
import { sprintsOf } from '@/utils/plans'
import { daysLeft, isActive } from '@/utils/sprintState'
import { buildTimeline } from './timeline'

const HOUR_MS = 3_600_000

function createSprint(name, startDate, endDate) {
  return aSprint({ id: name, name, startDate, endDate })
}

function formatEntry({ timestamp, content }) {
  const summary = content.kind === 'sprint' ? `${content.title} ${content.daysLeft}` : content.kind
  return `${moment(timestamp).format('MM-DD HH:mm')} ${summary}`
}

/** Returns one line per entry: its local time, then the sprint and its days left or the kind. */
function formatTimeline(edits, { expiresAt = null, now = NOW } = {}) {
  return buildTimeline(createProSnapshot(edits, expiresAt), now).map(formatEntry)
}

describe('buildTimeline', () => {
  it('has an entry for each midnight of a sprint', () => {
    expect(formatTimeline([createSprint('A', '2027-03-01', '2027-03-05')])).toEqual([
      '03-03 12:00 A 3',
      '03-04 00:00 A 2',
      '03-05 00:00 A 1',
      '03-06 00:00 noSprint',
    ])
  })

  it('switches between back-to-back sprints without a gap', () => {
    const edits = [
      createSprint('A', '2027-03-01', '2027-03-03'),
      createSprint('B', '2027-03-04', '2027-03-05'),
    ]
    expect(formatTimeline(edits)).toEqual([
      '03-03 12:00 A 1',
      '03-04 00:00 B 2',
      '03-05 00:00 B 1',
      '03-06 00:00 noSprint',
    ])
  })

  it('uses one entry for the whole gap before a sprint', () => {
    expect(formatTimeline([createSprint('A', '2027-11-01', '2027-11-01')])).toEqual([
      '03-03 12:00 noSprint',
      '11-01 00:00 A 1',
      '11-02 00:00 noSprint',
    ])
  })

  it('shows the one of two active sprints that ends soonest', () => {
    const edits = [
      createSprint('Long', '2027-03-01', '2027-03-06'),
      createSprint('Short', '2027-03-04', '2027-03-05'),
    ]
    expect(formatTimeline(edits)).toEqual([
      '03-03 12:00 Long 4',
      '03-04 00:00 Short 2',
      '03-05 00:00 Short 1',
      '03-06 00:00 Long 1',
      '03-07 00:00 noSprint',
    ])
  })

  it('ignores an archived sprint', () => {
    expect(formatTimeline([aSprint({ archived: true })])).toEqual(['03-03 12:00 noSprint'])
  })

  it('locks at the time that Pro expires in mid-sprint', () => {
    const expiresAt = parseLocalTime('2027-03-04T15:30')
    expect(formatTimeline([aSprint()], { expiresAt })).toEqual([
      '03-03 12:00 Sprint 1 10',
      '03-04 00:00 Sprint 1 9',
      '03-04 15:30 locked',
    ])
  })

  it('has a single entry for an expiry at midnight', () => {
    const expiresAt = parseLocalTime('2027-03-04T00:00')
    expect(formatTimeline([aSprint()], { expiresAt })).toEqual([
      '03-03 12:00 Sprint 1 10',
      '03-04 00:00 locked',
    ])
  })

  it('is locked from the start when Pro has already expired', () => {
    expect(formatTimeline([aSprint()], { expiresAt: NOW })).toEqual(['03-03 12:00 locked'])
  })

  it('ends a truncated timeline with noData instead of a stale day count', () => {
    const lines = formatTimeline([createSprint('A', '2027-03-01', '2027-12-31')])
    expect(lines).toHaveLength(MAX_TIMELINE_ENTRIES + 1)
    expect(lines.slice(-2)).toEqual(['05-31 00:00 A 215', '06-01 00:00 noData'])
  })

  it('agrees with the days left that the app computes at any later time', () => {
    const rangeArbitrary = fc.record({
      startOffset: fc.integer({ min: -15, max: 30 }),
      extraDays: fc.nat(20),
    })
    const property = fc.property(
      fc.array(rangeArbitrary, { maxLength: 6 }),
      fc.nat(55 * 24),
      (ranges, elapsedHours) => {
        const edits = ranges.map(({ startOffset, extraDays }, index) => {
          const startDate = addDays(TODAY, startOffset)
          return createSprint(`S${index}`, startDate, addDays(startDate, extraDays))
        })
        const timestamp = NOW + elapsedHours * HOUR_MS
        const date = localDate(timestamp)
        const dayCounts = sprintsOf(tablesOf([aTeam(), ...edits]))
          .filter((sprint) => isActive(sprint, date))
          .map((sprint) => daysLeft(sprint, date))
        const expectedDaysLeft = dayCounts.length > 0 ? Math.min(...dayCounts) : undefined

        const timeline = buildTimeline(createProSnapshot(edits), NOW)
        const { content } = timeline.findLast((entry) => entry.timestamp <= timestamp)
        expect(content.daysLeft).toBe(expectedDaysLeft)
      },
    )
    fc.assert(property, { seed: 1, numRuns: 300 })
  })
})

describe('buildTimeline across a clock change', () => {
  inTimeZone('Europe/Berlin', () => {
    it.each([
      ['2027-03-28', 23],
      ['2027-10-31', 25],
    ])('displays the entry for %s for %i hours', (date, expectedHours) => {
      const snapshot = createProSnapshot([createSprint('A', date, date)])
      const [, sprintEntry, nextEntry] = buildTimeline(snapshot, NOW)
      expect(nextEntry.timestamp - sprintEntry.timestamp).toBe(expectedHours * HOUR_MS)
    })
  })

  inTimeZone('America/Santiago', () => {
    it('starts a day at 01:00 when the clock skips its midnight', () => {
      const now = parseLocalTime('2027-09-04T12:00')
      expect(formatTimeline([createSprint('A', '2027-09-04', '2027-09-05')], { now })).toEqual([
        '09-04 12:00 A 2',
        '09-05 01:00 A 1',
        '09-06 00:00 noSprint',
      ])
    })
  })
})
