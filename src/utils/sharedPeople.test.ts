import {
  aMember,
  anAllocation,
  aSprint,
  aTeam,
  committed,
  FREE,
  someTimeOff,
  summaryIn,
  tablesOf,
} from '@test/builders'
import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { buildLinkEdits, unlinkEdits } from './edits/personEdits'
import { edit } from './edits/recordEdits'
import { headcountOf } from './overview'
import { memberOf } from './plans'
import { clashesOf } from './sharedPeople'

describe('a person at a 60% share on two teams', () => {
  const base = [
    aTeam(),
    aTeam({ id: 'ops' }),
    aMember('Asha', { sharePercent: 60 }),
    aMember('Asha', { id: 'asha-ops', teamId: 'ops', personId: 'asha', sharePercent: 60 }),
    aSprint(),
    aSprint({
      id: 'ops-1',
      teamId: 'ops',
      unit: 'hours',
      startDate: '2027-03-08',
      endDate: '2027-03-19',
    }),
    anAllocation('asha', 12, 12),
    anAllocation('asha-ops', 48, 48, 'ops-1'),
  ]
  const clashes = (...edits) => clashesOf(tablesOf([...base, ...edits]), FREE)

  it('is at 120% on the shared days when both are full, whatever the units', () => {
    expect(clashes()).toMatchObject([
      { percent: 120, startDate: '2027-03-08', endDate: '2027-03-12' },
    ])
  })

  it('counts once in the headcount', () => {
    expect(headcountOf(tablesOf(base))).toBe(1)
  })

  it.each([
    ['the loads add up to 100%', [anAllocation('asha-ops', 48, 32, 'ops-1')]],
    ['the sprints do not overlap', [edit('sprints', 'ops-1', { startDate: '2027-03-13' })]],
    ['one sprint is archived', [edit('sprints', 'ops-1', { archived: true })]],
    [
      'they work different weekdays',
      [
        edit('members', 'asha', { workdays: [1, 2] }),
        edit('members', 'asha-ops', { workdays: [3] }),
      ],
    ],
  ])('fits when %s', (_when, edits) => {
    expect(clashes(...edits)).toEqual([])
  })
})

describe('linking two members', () => {
  const apart = tablesOf([
    aTeam(),
    aTeam({ id: 'ops' }),
    aMember('Asha'),
    aMember('Asha', { id: 'twin', teamId: 'ops' }),
    aSprint({ unit: 'days', calculated: true }),
    aSprint({ id: 'ops-1', teamId: 'ops', unit: 'days', calculated: true }),
    someTimeOff('asha', '2027-03-02', '2027-03-02', { halfDay: true }),
    someTimeOff('twin', '2027-03-02', '2027-03-02', { halfDay: true }),
    someTimeOff('asha', '2027-03-03'),
    someTimeOff('twin', '2027-03-03', '2027-03-03', { halfDay: true }),
    someTimeOff('twin', '2027-03-04'),
  ])
  const membership = { teamId: 'ops', memberId: 'twin', sharePercent: 40 }
  const linked = committed(apart, buildLinkEdits(apart, memberOf(apart, 'asha'), membership))
  const days = (tables) =>
    ['sprint', 'ops-1'].map((id) => summaryIn(tables, FREE, id).workload.capacity)

  it('joins their time off, and counts what both had entered once', () => {
    expect(days(linked)).toEqual([7.5, 3])
  })

  it('can be taken back without losing time off', () => {
    const unlinked = committed(linked, unlinkEdits(linked, memberOf(linked, 'asha'), randomUUID))
    expect([days(unlinked), headcountOf(unlinked)]).toEqual([[7.5, 3], 2])
  })
})
