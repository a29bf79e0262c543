import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  aMember,
  anAllocation,
  aSprint,
  aTeam,
  committed,
  PRO,
  someTimeOff,
  summaryIn,
  tablesOf,
  TODAY,
} from '@test/builders'
import { buildPastSprint } from '@test/historyBuilders'
import { buildRateEdits, convertToPointsPerDay } from './edits/rateEdits'
import { deletion, edit } from './edits/recordEdits'
import { calculateForecast, formatForecast } from './forecast'
import { getRecentPlans } from './history'
import { planOf } from './plans'

// Three members, so the default two-week sprint has 30 person-days.
const TEAM = [aTeam(), aMember('Asha'), aMember('Ben'), aMember('Carla'), aSprint()]
// 36 points in three weeks, which is 45 person-days.
const THREE_WEEK_SPRINT = buildPastSprint(1, 36, { startDate: '2027-02-08' })

const buildTables = (...edits) => tablesOf([...TEAM, ...edits.flat()])

function getForecast(tables) {
  const plan = planOf(tables, 'sprint')
  return calculateForecast(plan, getRecentPlans(tables, plan.sprint, PRO), TODAY)
}

function acceptRate(tables) {
  const summary = summaryIn(tables)
  const pointsPerDay = convertToPointsPerDay(summary.plan, getForecast(tables).rate)
  return committed(tables, buildRateEdits(tables, summary, pointsPerDay))
}

describe('the forecast', () => {
  it('is 24 for 30 person-days after 36 points in 45', () => {
    const forecast = getForecast(buildTables(THREE_WEEK_SPRINT))
    expect(forecast).toMatchObject({ samples: [{ personDays: 45 }], personDays: 30, expected: 24 })
  })

  it('weights each past sprint by its person-days', () => {
    const tables = buildTables(THREE_WEEK_SPRINT, buildPastSprint(3, 39))
    expect(getForecast(tables).rate).toBe(1)
  })

  it.each([
    ['time off', someTimeOff('ben', '2027-03-08', '2027-03-12'), 20],
    ['a typed capacity of 0', anAllocation('ben', 0), 16],
    ['a member who has left', deletion('members', 'ben'), 16],
    ['a member who has joined', aMember('Dmitri'), 32],
    ['a share that has been halved', edit('members', 'ben', { sharePercent: 50 }), 20],
  ])('scales with %s', (_, change, expected) => {
    expect(getForecast(committed(buildTables(THREE_WEEK_SPRINT), [change])).expected).toBe(expected)
  })

  it.each([
    ['no sprint has finished', []],
    ['the finished sprint has another unit', buildPastSprint(1, 200, { unit: 'hours' })],
    [
      'the finished sprint had no working day',
      buildPastSprint(1, 5, { startDate: '2027-02-20', endDate: '2027-02-21' }),
    ],
    [
      'nobody is available',
      [...THREE_WEEK_SPRINT, ...['asha', 'ben', 'carla'].map((id) => anAllocation(id, 0))],
    ],
  ])('is null when %s', (_, edits) => {
    expect(getForecast(buildTables(edits))).toBeNull()
  })
})

describe('the forecast text', () => {
  it.each([
    [
      [22, 29, 25],
      34,
      'This team usually finishes 22 to 29 pts with these people; you planned 34.',
    ],
    [[22, 29], 34, 'This team may finish 22 to 29 pts with these people; you planned 34.'],
    [[24], 0, 'This team may finish about 24 pts with these people; nothing is planned yet.'],
  ])('for velocities %j and %d planned', (velocities, planned, expectedText) => {
    const tables = buildTables(
      ...velocities.map((velocity, index) => buildPastSprint(index + 1, velocity)),
    )
    expect(formatForecast(getForecast(tables), planned, 'points')).toBe(expectedText)
  })
})

describe('accepting the measured rate', () => {
  it.each([100, 70])('gives a capacity of 24 at %d%% focus', (focusPercent) => {
    const tables = buildTables(THREE_WEEK_SPRINT, aTeam({ focusPercent }))
    expect(summaryIn(acceptRate(tables)).workload.capacity).toBe(24)
  })

  it('gives the offered capacity for any focus, share and velocity', () => {
    const percent = fc.integer({ min: 1, max: 100 })
    const velocity = fc.integer({ min: 1, max: 500 })
    const property = fc.property(percent, percent, velocity, (focusPercent, sharePercent, done) => {
      const tables = buildTables(buildPastSprint(1, done), [
        aTeam({ focusPercent }),
        aMember('Ben', { sharePercent }),
        someTimeOff('asha', '2027-03-04', '2027-03-08', { halfDay: true }),
      ])
      expect(summaryIn(acceptRate(tables)).workload.capacity).toBe(getForecast(tables).expected)
    })
    fc.assert(property, { seed: 7, numRuns: 200 })
  })

  it('replaces typed capacities except 0', () => {
    const tables = buildTables(THREE_WEEK_SPRINT, anAllocation('asha', 15), anAllocation('ben', 0))
    const { people } = summaryIn(acceptRate(tables)).workload
    expect(people.map((person) => person.capacity)).toEqual([8, 0, 8])
  })

  it('is not offered for a rate of 0', () => {
    expect(convertToPointsPerDay(planOf(buildTables(), 'sprint'), 0)).toBeNull()
  })

  it('is not offered in an hours sprint', () => {
    const plan = planOf(buildTables(aSprint({ unit: 'hours' })), 'sprint')
    expect(convertToPointsPerDay(plan, 5)).toBeNull()
  })
})
