import { describe, expect, it } from 'vitest'
import {
  aHoliday,
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  someTimeOff,
  tablesOf,
  TODAY,
} from '@test/builders'
import { calculateBurndown, calculateRemainingLoads, formatBurndownStatus } from './burndown'
import { planOf } from './plans'

// The sprint runs from Monday 1 to Friday 12 March. TODAY is Wednesday 3 March.
const buildPlan = (...edits) => planOf(tablesOf([aTeam(), aSprint(), ...edits]), 'sprint')
const getBurndown = (...edits) => calculateBurndown(buildPlan(...edits), TODAY)
const getIdealSeries = (...edits) => getBurndown(...edits).days.map((day) => day.ideal)
const buildDoneTask = (estimate, doneOn) => aTask('Done', estimate, { status: 'done', doneOn })
const ASHA = aMember('Asha')

describe('the ideal line', () => {
  it('is flat over the weekend', () => {
    expect(getIdealSeries(ASHA, aTask('Work', 10))).toEqual([9, 8, 7, 6, 5, 5, 5, 4, 3, 2, 1, 0])
  })

  it('is flat on a holiday', () => {
    const series = getIdealSeries(ASHA, aTask('Work', 9), aHoliday('2027-03-02'))
    expect(series).toEqual([8, 8, 7, 6, 5, 5, 5, 4, 3, 2, 1, 0])
  })

  it('falls half as fast while one of two members is on leave', () => {
    const leave = someTimeOff('ben', '2027-03-08', '2027-03-12')
    const series = getIdealSeries(ASHA, aMember('Ben'), leave, aTask('Work', 15))
    expect(series).toEqual([13, 11, 9, 7, 5, 5, 5, 4, 3, 2, 1, 0])
  })

  it('follows the team’s week when the team has no members', () => {
    expect(getIdealSeries(aTask('Work', 10))).toEqual([9, 8, 7, 6, 5, 5, 5, 4, 3, 2, 1, 0])
  })

  it('falls evenly in a sprint without a working day', () => {
    const weekend = aSprint({ startDate: '2027-03-06', endDate: '2027-03-07' })
    expect(getIdealSeries(ASHA, weekend, aTask('Work', 10))).toEqual([5, 0])
  })
})

describe('the remaining work', () => {
  const getFirstFourDays = (...edits) =>
    getBurndown(aTask('Open', 10), ...edits)
      .days.slice(0, 4)
      .map((day) => day.remaining)

  it('drops on the day each task was finished, and stops at today', () => {
    const series = getFirstFourDays(buildDoneTask(3, '2027-03-02'), buildDoneTask(0.5, TODAY))
    expect(series).toEqual([13.5, 10.5, 10, null])
  })

  it.each([
    ['before the sprint on the first day', '2027-02-20', [10, 10, 10, null]],
    ['on an unknown date on the first day', null, [10, 10, 10, null]],
    ['after today on today', '2027-03-04', [13, 13, 10, null]],
  ])('counts a task finished %s', (_, doneOn, expectedSeries) => {
    expect(getFirstFourDays(buildDoneTask(3, doneOn))).toEqual(expectedSeries)
  })
})

// Of 20 points, the ideal line is at 16 when today starts and at 14 when it ends.
it.each([
  [1, '3 pts behind'],
  [4, 'On track'],
  [6, 'On track'],
  [7, '1 pt ahead'],
  [20, 'All done'],
])('the status with %d of 20 points done on day three is "%s"', (done, expectedStatus) => {
  const burndown = getBurndown(ASHA, aTask('Open', 20 - done), buildDoneTask(done, TODAY))
  expect(formatBurndownStatus(burndown, 'points')).toBe(expectedStatus)
})

describe('a member’s remaining load', () => {
  const getRemainingLoad = (...edits) =>
    calculateRemainingLoads(buildPlan(ASHA, anAllocation('asha', 10), ...edits), TODAY)[0]

  it('compares unfinished tasks with the capacity from today on', () => {
    const remainingLoad = getRemainingLoad(
      aTask('Open', 6, { assigneeId: 'asha' }),
      aTask('Started', 3, { assigneeId: 'asha', status: 'inProgress' }),
      aTask('Finished', 1, { assigneeId: 'asha', status: 'done' }),
    )
    expect(remainingLoad).toMatchObject({ load: 9, capacity: 8, over: true })
  })

  it('has no capacity when the member is on leave until the end', () => {
    expect(getRemainingLoad(someTimeOff('asha', TODAY, '2027-03-12')).capacity).toBe(0)
  })
})
