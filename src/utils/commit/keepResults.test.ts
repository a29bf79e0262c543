import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  aHoliday,
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  committed,
  NOW,
  PRO,
  someTimeOff,
  summaryIn,
  tablesOf,
} from '@test/builders'
import { addDays } from '@/utils/calendar'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { listPersonDays, sumPersonDays } from '@/utils/personDays'
import { planOf } from '@/utils/plans'
import { stageEdits } from './stageEdits'

const AFTER_SPRINT = { today: '2027-03-15', isPro: true }

// 20 points planned and 12 done. Two members with 10 days each at 1.2 points a day.
const TABLES = tablesOf([
  aTeam({ pointsPerDay: 1.2 }),
  aMember('Asha'),
  aMember('Ben', { sortIndex: 1 }),
  aSprint({ calculated: true }),
  aSprint({ id: 'next', startDate: '2027-03-15', endDate: '2027-03-26', calculated: true }),
  aTask('Shipped', 12, { id: 'shipped', assigneeId: 'asha', status: 'done' }),
  aTask('Missed', 8, { id: 'missed', assigneeId: 'ben' }),
])
const FIGURES = { planned: 20, done: 12, donePercent: 60, capacity: 24, personDays: 20 }

const CARRY_TASK = edit('tasks', 'missed', { sprintId: 'next' })
const CHANGE_RATE = edit('teams', 'team', { pointsPerDay: 3 })
const DELETE_BEN = deletion('members', 'ben')
const ADD_CARLA = aMember('Carla', { sortIndex: 2 })

const OUTSIDE_EDITS = Object.entries({
  'carrying a task over': CARRY_TASK,
  'carrying a task with a new estimate': edit('tasks', 'missed', { sprintId: 'next', estimate: 3 }),
  'sending a task to the backlog': edit('tasks', 'missed', { sprintId: null }),
  'deleting a member': DELETE_BEN,
  'adding a member': ADD_CARLA,
  'changing the rate': CHANGE_RATE,
  'changing the focus': edit('teams', 'team', { focusPercent: 50 }),
  'changing the team’s workdays': edit('teams', 'team', { workdays: [1, 2] }),
  'changing a member’s share': edit('members', 'ben', { sharePercent: 50 }),
  'adding a holiday on its last day': aHoliday('2027-03-12'),
  'adding time off that ends on its first day': someTimeOff('asha', '2027-02-20', '2027-03-01'),
})

/** Commits each of `edits` separately, after the sprint has ended. */
function commitEach(edits, initialTables = TABLES) {
  return edits.reduce(
    (tables, nextEdit) => committed(tables, [nextEdit], AFTER_SPRINT),
    initialTables,
  )
}

function stageEdit(tables, nextEdit) {
  return stageEdits(tables, [nextEdit], { ...AFTER_SPRINT, now: NOW })
}

function getFigures(tables, viewpoint = AFTER_SPRINT) {
  const { plan, workload, donePercent } = summaryIn(tables, viewpoint)
  const { planned, done, capacity } = workload
  const personDays = sumPersonDays(listPersonDays(plan, viewpoint.today))
  return { planned, done, donePercent, capacity, personDays }
}

describe('a finished sprint', () => {
  it.each(OUTSIDE_EDITS)('keeps its figures after %s', (_, outsideEdit) => {
    expect(getFigures(commitEach([outsideEdit]))).toEqual(FIGURES)
  })

  it.each(OUTSIDE_EDITS)(
    'keeps its figures after undoing and then repeating %s',
    (_, outsideEdit) => {
      const staged = stageEdit(TABLES, outsideEdit)
      const undone = committed(staged.tables, staged.inverse, AFTER_SPRINT, 'undo')
      expect(getFigures(undone)).toEqual(FIGURES)
      expect(getFigures(commitEach([outsideEdit], undone))).toEqual(FIGURES)
    },
  )

  it('keeps its capacity when a carry is undone after a rate change', () => {
    const carry = stageEdit(TABLES, CARRY_TASK)
    const tables = commitEach([CHANGE_RATE], carry.tables)
    expect(getFigures(committed(tables, carry.inverse, AFTER_SPRINT, 'undo'))).toEqual(FIGURES)
  })

  it('keeps its figures after any sequence of outside edits', () => {
    const memberId = fc.constantFrom('asha', 'ben')
    const percent = fc.integer({ min: 1, max: 100 })
    const date = fc.nat(30).map((offset) => addDays('2027-02-20', offset))
    const outsideEdit = fc.oneof(
      fc.constantFrom(...OUTSIDE_EDITS.map(([, listedEdit]) => listedEdit)),
      fc.constant(edit('tasks', 'missed', { sprintId: 'sprint', estimate: 8 })),
      fc.tuple(memberId, fc.boolean()).map(([id, deleted]) => edit('members', id, { deleted })),
      fc.tuple(memberId, percent).map(([id, dayPercent]) => edit('members', id, { dayPercent })),
      fc.tuple(memberId, date).map(([id, start]) => someTimeOff(id, start, addDays(start, 3))),
      date.map((holidayDate) => aHoliday(holidayDate)),
    )
    const property = fc.property(fc.array(outsideEdit, { maxLength: 8 }), (edits) => {
      expect(getFigures(commitEach(edits))).toEqual(FIGURES)
    })
    fc.assert(property, { seed: 7, numRuns: 200 })
  })

  it('counts a carried task in its assignee’s load', () => {
    const { people } = summaryIn(commitEach([CARRY_TASK]), AFTER_SPRINT).workload
    expect(people.map((person) => person.load)).toEqual([12, 8])
  })

  it('keeps its burned percentage when an In Progress task is carried', () => {
    const tables = commitEach([edit('tasks', 'missed', { status: 'inProgress' }), CARRY_TASK])
    expect(summaryIn(tables, AFTER_SPRINT).burnedPercent).toBe(83)
  })

  it('keeps its unassigned amount when an unassigned task is carried', () => {
    const tables = commitEach([edit('tasks', 'missed', { assigneeId: null }), CARRY_TASK])
    expect(summaryIn(tables, AFTER_SPRINT).workload.unassigned).toBe(8)
  })

  it('does not count a carried task as done when it is finished later', () => {
    const tables = commitEach([CARRY_TASK, edit('tasks', 'missed', { status: 'done' })])
    expect(getFigures(tables)).toEqual(FIGURES)
  })

  it('keeps the latest typed figures of a deleted member on Free', () => {
    const tables = commitEach([CHANGE_RATE, anAllocation('ben', 7, 5), DELETE_BEN])
    const figures = getFigures(tables, { ...AFTER_SPRINT, isPro: false })
    expect(figures).toMatchObject({ planned: 5, capacity: 19 })
  })

  it('gives no person-days to a deleted member who was absent', () => {
    expect(getFigures(commitEach([anAllocation('ben', 0), DELETE_BEN])).personDays).toBe(10)
  })
})

describe('an edit inside a sprint that has a stored result', () => {
  it('counts a task that is marked Done late', () => {
    const tables = commitEach([CHANGE_RATE, edit('tasks', 'missed', { status: 'done' })])
    expect(getFigures(tables)).toEqual({ ...FIGURES, done: 20, donePercent: 100 })
  })

  it('counts a typed capacity', () => {
    expect(getFigures(commitEach([CHANGE_RATE, anAllocation('ben', 5)])).capacity).toBe(17)
  })

  it('counts the deletion of a task that was carried and moved back', () => {
    const moveBack = edit('tasks', 'missed', { sprintId: 'sprint' })
    const tables = commitEach([CARRY_TASK, moveBack, deletion('tasks', 'missed')])
    expect(getFigures(tables).planned).toBe(12)
  })

  it('recalculates for new dates without adding a member who joined later', () => {
    const tables = commitEach([ADD_CARLA, edit('sprints', 'sprint', { endDate: '2027-03-05' })])
    expect(getFigures(tables)).toMatchObject({ capacity: 12, personDays: 10 })
  })

  it.each([
    ['a capacity', anAllocation('carla', 6)],
    ['a task', edit('tasks', 'missed', { assigneeId: 'carla' })],
  ])('adds the person-days of a later member who is given %s', (_, insideEdit) => {
    expect(getFigures(commitEach([ADD_CARLA, insideEdit])).personDays).toBe(30)
  })

  it('restores the person-days of a member who is no longer absent', () => {
    const tables = commitEach([anAllocation('ben', 0), CHANGE_RATE, anAllocation('ben', 9)])
    expect(getFigures(tables).personDays).toBe(20)
  })
})

describe('backfilling a past sprint', () => {
  const ADD_MEMBERS = [aMember('Asha'), aMember('Ben'), ADD_CARLA]

  it('calculates a capacity for each member added before any work', () => {
    const tables = tablesOf([aTeam({ pointsPerDay: 1 }), aSprint({ calculated: true })])
    expect(getFigures(commitEach(ADD_MEMBERS, tables)).capacity).toBe(30)
  })

  it('calculates from the current members and calendar on "Calculate capacity"', () => {
    const tables = tablesOf([aTeam({ pointsPerDay: 1 }), aSprint(), aTask('Imported', 5)])
    const calculate = edit('sprints', 'sprint', { calculated: true })
    const edits = [...ADD_MEMBERS, aHoliday('2027-03-02'), calculate]
    expect(getFigures(commitEach(edits, tables)).capacity).toBe(27)
  })
})

describe('no result is written', () => {
  const getWrittenCollections = (tables, nextEdit) =>
    stageEdit(tables, nextEdit).entries.map((entry) => entry.collection)

  it.each([
    ['a rename', edit('members', 'ben', { name: 'Benjamin' })],
    ['time off after the sprint', someTimeOff('ben', '2027-03-16')],
    ['a holiday on a weekend', aHoliday('2027-03-06')],
    ['a task that is marked Done late', edit('tasks', 'missed', { status: 'done' })],
  ])('for %s', (_, nextEdit) => {
    expect(getWrittenCollections(TABLES, nextEdit)).toEqual([nextEdit.collection])
  })

  it('for a rate change when every capacity is typed', () => {
    const tables = commitEach([anAllocation('asha', 10), anAllocation('ben', 10)])
    expect(getWrittenCollections(tables, CHANGE_RATE)).toEqual(['teams'])
  })

  it('for a second outside edit', () => {
    expect(getWrittenCollections(commitEach([CHANGE_RATE]), ADD_CARLA)).toEqual(['members'])
  })

  it('for the preview of a rate change', () => {
    const preview = stageEdits(TABLES, [CHANGE_RATE], { ...AFTER_SPRINT, now: 0, isPreview: true })
    expect(preview.entries.map((entry) => entry.collection)).toEqual(['teams'])
    expect(preview.shifts.map((shift) => shift.sprint.id)).toEqual(['next', 'next'])
  })

  it('for an empty past sprint', () => {
    const tables = tablesOf([aTeam(), aMember('Asha'), aSprint()])
    expect(getWrittenCollections(tables, ADD_CARLA)).toEqual(['members'])
  })
})

describe('a sprint that has not finished', () => {
  it('follows a rate change', () => {
    expect(getFigures(committed(TABLES, [CHANGE_RATE]), PRO).capacity).toBe(60)
  })

  it('drops a task that an ordinary edit moves out', () => {
    expect(getFigures(committed(TABLES, [CARRY_TASK]), PRO).planned).toBe(12)
  })

  it('keeps a task that a wrap-up carries out while it is Active', () => {
    expect(getFigures(committed(TABLES, [CARRY_TASK], PRO, 'carry'), PRO)).toEqual(FIGURES)
  })

  it('drops a task that a wrap-up carries out while it is Upcoming', () => {
    const tables = committed(TABLES, [CARRY_TASK], { ...PRO, today: '2027-02-26' }, 'carry')
    expect(planOf(tables, 'sprint').carried).toEqual([])
  })

  it('ends with current figures after being archived and unarchived', () => {
    const archived = committed(TABLES, [edit('sprints', 'sprint', { archived: true })])
    const withNewRate = committed(archived, [CHANGE_RATE])
    const unarchived = committed(withNewRate, [edit('sprints', 'sprint', { archived: false })])
    expect(getFigures(unarchived).capacity).toBe(60)
  })
})
