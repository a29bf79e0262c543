import {
  aHoliday,
  aMember,
  aSprint,
  aTeam,
  committed,
  FREE,
  someTimeOff,
  summaryIn,
  tablesOf,
  TODAY,
} from '@test/builders'
import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { scheduleOf } from './availability'
import { addDays } from './calendar'
import { workingDaysOf } from './capacity'
import { workingText } from './capacityText'
import { allocationEdit, typedCapacity } from './edits/allocationEdits'
import { edit } from './edits/recordEdits'
import { dayEdits } from './edits/timeOffEdits'
import { planOf } from './plans'
import { allEntries } from './tables'

const inHours = aSprint({ unit: 'hours', calculated: true })
const capacities = (tables, viewpoint = FREE) =>
  summaryIn(tables, viewpoint).workload.people.map((one) => one.capacity)

it('gives five people at 50% focus 180 h, with a day off and a three-day week', () => {
  const tables = tablesOf([
    aTeam({ focusPercent: 50 }),
    ...['A', 'B', 'C', 'D'].map((name) => aMember(name)),
    aMember('E', { workdays: [1, 2, 3] }),
    someTimeOff('a', '2027-03-02'),
    inHours,
  ])
  expect(capacities(tables)).toEqual([36, 40, 40, 40, 24])
  expect(summaryIn(tables).workload.capacity).toBe(180)
})

describe('a calculated capacity', () => {
  const tables = tablesOf([
    aTeam({ hoursPerDay: 6, pointsPerDay: 2 }),
    aMember('Asha'),
    aMember('Ben', { dayPercent: 50 }),
    aHoliday('2027-03-05', { exemptMemberIds: ['ben'] }),
    someTimeOff('asha', '2027-03-08', '2027-03-09'),
    inHours,
  ])
  const shorterDays = [edit('teams', 'team', { hoursPerDay: 4 })]

  it('shows its working', () => {
    const plan = planOf(tables, 'sprint')
    expect(plan.roster.members.map((member) => workingText(plan, member, TODAY))).toEqual([
      '10 working days − 1 holiday − 2 off = 7 × 6 h = 42 h',
      '10 working days × 3 h = 30 h',
    ])
  })

  it('takes a short day as a share of a full one, in every unit', () => {
    const inUnit = (unit) => capacities(committed(tables, [edit('sprints', 'sprint', { unit })]))
    expect([inUnit('points'), inUnit('days')]).toEqual([
      [14, 10],
      [7, 5],
    ])
  })

  it('follows later changes without writing an allocation', () => {
    const after = committed(tables, shorterDays)
    expect([capacities(after), allEntries(after, 'allocations')]).toEqual([[28, 20], []])
  })

  it('stays as it was once the sprint has finished', () => {
    const later = { ...FREE, today: '2027-04-01' }
    expect(capacities(committed(tables, shorterDays, later), later)).toEqual([42, 30])
  })

  it('gives way to a typed capacity, even 0, but not to a typed load', () => {
    const after = committed(tables, [
      typedCapacity(tables, 'sprint', 'asha', 0),
      allocationEdit(tables, 'sprint', 'ben', { plannedLoad: 5 }),
    ])
    expect(capacities(after)).toEqual([0, 30])
  })
})

it('marking one day changes that day and no other', () => {
  const date = fc.nat(11).map((offset) => addDays('2027-03-01', offset))
  const ranges = fc.array(fc.tuple(date, fc.nat(6), fc.boolean()), { maxLength: 3 })
  const taps = fc.array(fc.record({ date, available: fc.constantFrom(0, 0.5, 1) }), {
    maxLength: 8,
  })
  const daysIn = (tables) => {
    const { roster, sprint } = planOf(tables, 'sprint')
    const days = workingDaysOf(scheduleOf(roster, roster.members[0], sprint))
    return Object.fromEntries(days.map((day) => [day.date, day.available]))
  }
  const holds = fc.property(ranges, taps, (leave, marks) => {
    let tables = tablesOf([
      aTeam({ workdays: [1, 2, 3, 4, 5, 6, 7] }),
      aMember('Asha'),
      inHours,
      ...leave.map(([start, length, halfDay]) =>
        someTimeOff('asha', start, addDays(start, length), { halfDay }),
      ),
    ])
    for (const mark of marks) {
      const expected = { ...daysIn(tables), [mark.date]: mark.available }
      tables = committed(tables, dayEdits(tables, { personId: 'asha', ...mark }, randomUUID))
      expect(daysIn(tables)).toEqual(expected)
    }
  })
  fc.assert(holds, { seed: 6, numRuns: 1000 })
})

it('the same half day marked on two devices is one record', () => {
  const tables = tablesOf([aTeam(), aMember('Asha')])
  const mark = () => dayEdits(tables, { personId: 'asha', date: TODAY, available: 0.5 }, randomUUID)
  expect(mark()).toHaveLength(1)
  expect(mark()).toEqual(mark())
})
