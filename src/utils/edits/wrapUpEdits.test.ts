import { describe, expect, it } from 'vitest'
import {
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  committed,
  NOW,
  someTimeOff,
  summaryIn,
  tablesOf,
} from '@test/builders'
import { backlogOf, isUnfinished } from '@/utils/backlog'
import { stageEdits } from '@/utils/commit/stageEdits'
import { nextSprintDraft } from '@/utils/nextSprint'
import { planOf, sprintsOf } from '@/utils/plans'
import { buildWrapUpEdits, getSuccessorSprints } from './wrapUpEdits'

const AFTER_SPRINT = { today: '2027-03-15', isPro: true }
const NEXT_SPRINT = aSprint({ id: 'next', startDate: '2027-03-15', endDate: '2027-03-26' })
const TYPED_CAPACITIES = [anAllocation('asha', 14), anAllocation('ben', 9)]

function buildTables(...edits) {
  return tablesOf([
    aTeam({ pointsPerDay: 1 }),
    aMember('Asha'),
    aMember('Ben'),
    aSprint(),
    aTask('Shipped', 12, { assigneeId: 'asha', status: 'done' }),
    aTask('Missed', 8, { id: 'missed', assigneeId: 'ben', status: 'inProgress' }),
    ...edits.flat(),
  ])
}

/** Stages a wrap-up that carries every unfinished task to the sprint `next`, creating it if needed. */
function stageWrapUp(tables, { unit = 'points', isPro = true, ...overrides } = {}) {
  const { today } = AFTER_SPRINT
  const existing = planOf(tables, 'next')?.sprint
  const fields = existing ?? { ...nextSprintDraft(tables, 'team', today), unit }
  const wrapUp = {
    sprintId: 'sprint',
    nextSprint: { id: 'next', fields, isNew: !existing },
    carriedTasks: planOf(tables, 'sprint').tasks.filter(isUnfinished),
    estimates: new Map(),
    backlogTasks: [],
    keepOverrides: false,
    archive: false,
    ...overrides,
  }
  return stageEdits(
    tables,
    buildWrapUpEdits(tables, wrapUp, today),
    { today, isPro, now: NOW },
    'carry',
  )
}

function getNextCapacities(staged) {
  return summaryIn(staged.tables, AFTER_SPRINT, 'next').workload.people.map(
    (person) => person.capacity,
  )
}

describe('unfinished tasks', () => {
  it('leave the old sprint at 60% with 20 planned, 12 done and 8 carried', () => {
    const summary = summaryIn(stageWrapUp(buildTables()).tables, AFTER_SPRINT)
    expect(summary).toMatchObject({
      donePercent: 60,
      workload: { planned: 20, done: 12, carried: 8 },
    })
  })

  it('arrive with their assignee, their status and the new estimate', () => {
    const staged = stageWrapUp(buildTables(), { estimates: new Map([['missed', 3]]) })
    expect(planOf(staged.tables, 'next').tasks).toMatchObject([
      { id: 'missed', assigneeId: 'ben', status: 'inProgress', estimate: 3 },
    ])
  })

  it('can go to the backlog', () => {
    const tables = buildTables()
    const backlogTasks = planOf(tables, 'sprint').tasks.filter(isUnfinished)
    const staged = stageWrapUp(tables, { nextSprint: null, carriedTasks: [], backlogTasks })
    expect(backlogOf(staged.tables)).toMatchObject([{ id: 'missed', estimate: 8, unit: 'points' }])
  })

  it('are refused by a sprint in another unit without a new estimate', () => {
    expect(stageWrapUp(buildTables(), { unit: 'hours' }).message).toBe(
      '“Missed” needs an estimate in hours.',
    )
  })
})

describe('the next sprint’s capacities', () => {
  const CALCULATED = aSprint({ calculated: true })

  it('are copied when they were typed', () => {
    expect(getNextCapacities(stageWrapUp(buildTables(TYPED_CAPACITIES)))).toEqual([14, 9])
  })

  it('are copied into an existing sprint that has none', () => {
    expect(getNextCapacities(stageWrapUp(buildTables(TYPED_CAPACITIES, NEXT_SPRINT)))).toEqual([
      14, 9,
    ])
  })

  it('are unchanged in an existing sprint that has one', () => {
    const tables = buildTables(TYPED_CAPACITIES, NEXT_SPRINT, anAllocation('asha', 5, 0, 'next'))
    expect(getNextCapacities(stageWrapUp(tables))).toEqual([5, 0])
  })

  it('are not copied into another unit', () => {
    const staged = stageWrapUp(buildTables(TYPED_CAPACITIES), { unit: 'hours', carriedTasks: [] })
    expect(getNextCapacities(staged)).toEqual([0, 0])
  })

  it('follow its own calendar when they were calculated', () => {
    const tables = buildTables(CALCULATED, someTimeOff('ben', '2027-03-15', '2027-03-17'))
    expect(getNextCapacities(stageWrapUp(tables))).toEqual([10, 7])
  })

  it.each([
    [false, [10, 10]],
    [true, [10, 4]],
  ])('with keepOverrides %s are %j', (keepOverrides, expected) => {
    const tables = buildTables(CALCULATED, anAllocation('ben', 4))
    expect(getNextCapacities(stageWrapUp(tables, { keepOverrides }))).toEqual(expected)
  })
})

describe('on Free, a wrap-up', () => {
  it('creates the second sprint', () => {
    const staged = stageWrapUp(buildTables(), { isPro: false, carriedTasks: [] })
    expect(sprintsOf(staged.tables).map((sprint) => sprint.name)).toEqual(['Sprint 1', 'Sprint 2'])
  })

  it('cannot create a third sprint', () => {
    const staged = stageWrapUp(buildTables(aSprint({ id: 'second' })), {
      isPro: false,
      carriedTasks: [],
    })
    expect(staged).toMatchObject({ ok: false, paywall: 'sprints' })
  })

  it('cannot move tasks', () => {
    expect(stageWrapUp(buildTables(), { isPro: false })).toMatchObject({
      ok: false,
      paywall: 'tasks',
    })
  })
})

it('undoing a wrap-up restores the sprint and removes the new one', () => {
  const staged = stageWrapUp(buildTables(TYPED_CAPACITIES), { archive: true })
  const undone = committed(staged.tables, staged.inverse, AFTER_SPRINT, 'undo')
  expect(sprintsOf(undone)).toMatchObject([{ id: 'sprint', archived: false }])
  expect(summaryIn(undone, AFTER_SPRINT).workload).toMatchObject({ planned: 20, carried: 0 })
})

it('successors are the team’s later sprints that have not finished', () => {
  const laterDates = { startDate: '2027-03-29', endDate: '2027-04-09' }
  const tables = buildTables(NEXT_SPRINT, [
    aSprint({ id: 'ended', startDate: '2027-03-13', endDate: '2027-03-14' }),
    aSprint({ id: 'archived', ...laterDates, archived: true }),
    aTeam({ id: 'other' }),
    aSprint({ id: 'other-team', ...laterDates, teamId: 'other' }),
  ])
  const successors = getSuccessorSprints(
    tables,
    planOf(tables, 'sprint').sprint,
    AFTER_SPRINT.today,
  )
  expect(successors.map((sprint) => sprint.id)).toEqual(['next'])
})
