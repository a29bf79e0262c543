import {
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  committed,
  summaryIn,
  tablesOf,
  TODAY,
} from '@test/builders'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { backlogOf, taskOf, tasksIn } from './backlog'
import { deletion, edit } from './edits/recordEdits'
import { taskEdit, taskMoves, taskPlacement } from './edits/taskEdits'
import { planOf, sprintsOf } from './plans'
import { filterTasks, NO_FILTER } from './taskFilter'

const titles = (tasks) => tasks.map((task) => task.title)
const records = [
  aTeam(),
  aTeam({ id: 'other' }),
  aMember('Asha'),
  aSprint({ unit: 'hours' }),
  aSprint({ id: 'points' }),
  aSprint({ id: 'theirs', teamId: 'other', unit: 'hours' }),
  anAllocation('asha', 10),
  aTask('Open', 8, { id: 'open', assigneeId: 'asha', unit: 'hours' }),
  aTask('Déjà fini', 2, { id: 'finished', status: 'done', unit: 'hours' }),
]
const tables = tablesOf(records)

describe('deleting', () => {
  it('a member removes their allocation and unassigns their tasks', () => {
    const { workload, plan } = summaryIn(committed(tables, [deletion('members', 'asha')]))
    expect(workload).toMatchObject({ people: [], capacity: 0, unassigned: 10 })
    expect(plan.tasks[0].assigneeId).toBeNull()
  })

  it('a sprint returns its unfinished tasks to the backlog, where they stay once Done', () => {
    const after = committed(tables, [deletion('sprints', 'sprint')])
    expect(titles(backlogOf(after))).toEqual(['Open'])
    const done = committed(after, [taskEdit(taskOf(after, 'open'), { status: 'done' }, TODAY)])
    expect(backlogOf(done)).toMatchObject([{ title: 'Open', doneOn: TODAY }])
  })

  it('a team takes its sprints and their tasks', () => {
    const after = committed(tables, [deletion('teams', 'team')])
    expect(sprintsOf(after).map(({ id }) => id)).toEqual(['theirs'])
    expect([backlogOf(after), taskOf(after, 'open')]).toEqual([[], null])
  })
})

describe('records from another device', () => {
  it('stay hidden until their parent arrives', () => {
    const orphan = tablesOf([aTask('Early', 1, { id: 'early' })])
    expect([backlogOf(orphan), taskOf(orphan, 'early')]).toEqual([[], null])
  })

  it('never count hours as points', () => {
    const mixed = tablesOf([...records, edit('sprints', 'sprint', { unit: 'points' })])
    expect(summaryIn(mixed).workload.planned).toBe(0)
  })
})

describe('moving a task', () => {
  const move = (from, sprintId, estimates) =>
    committed(from, taskMoves(from, [taskOf(from, 'open')], sprintId, estimates))

  it('into another unit needs a new estimate, also by way of the backlog', () => {
    expect(() => move(tables, 'points')).toThrow('“Open” needs an estimate in points.')
    expect(() => move(move(tables, null), 'points')).toThrow('needs an estimate in points')
    const moved = move(tables, 'points', new Map([['open', 3]]))
    expect(taskOf(moved, 'open')).toMatchObject({ estimate: 3, unit: 'points', assigneeId: 'asha' })
  })

  it('to another team clears its assignee', () => {
    expect(taskOf(move(move(tables, 'theirs'), 'sprint'), 'open')).toMatchObject({
      estimate: 8,
      assigneeId: null,
    })
  })
})

it('keeps tasks in the order that they are put in, even from equal indexes', () => {
  const position = fc.integer({ min: 0, max: 4 })
  const holds = fc.property(fc.array(fc.tuple(position, position), { maxLength: 30 }), (moves) => {
    const order = ['a', 'b', 'c', 'd', 'e']
    let state = tablesOf(order.map((id) => aTask(id, 1, { id, sprintId: null, sortIndex: 0 })))
    for (const [from, to] of moves) {
      state = committed(state, taskPlacement(backlogOf(state), backlogOf(state)[from], to))
      order.splice(to, 0, ...order.splice(from, 1))
    }
    expect(titles(backlogOf(state))).toEqual(order)
  })
  fc.assert(holds, {
    seed: 2,
    numRuns: 200,
    examples: [[Array.from({ length: 1200 }, () => [2, 1])]],
  })
})

it('an edit leaves every other sprint’s plan as it was', () => {
  const after = committed(tables, [edit('tasks', 'open', { estimate: 9 })])
  expect(planOf(after, 'sprint')).not.toBe(planOf(tables, 'sprint'))
  expect(planOf(after, 'points')).toBe(planOf(tables, 'points'))
  expect(backlogOf(after)).toBe(backlogOf(tables))
})

it.each([
  [{ search: ' FINI deja' }, ['Déjà fini']],
  [{ status: 'todo' }, ['Open']],
  [{ assigneeId: null }, ['Déjà fini']],
  [{ assigneeId: 'asha', status: 'done' }, []],
])('filters by %j', (filter, expected) => {
  expect(titles(filterTasks(tasksIn(tables, 'sprint'), { ...NO_FILTER, ...filter }))).toEqual(
    expected,
  )
})
