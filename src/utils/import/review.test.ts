import { describe, expect, test } from 'vitest'
import { aSprint, committed, summaryIn } from '@test/builders'
import { launch } from '@test/fakeDevice'
import { buildTables, buildTicket, formatJira, getTasks, runImport, TEAM } from '@test/importFlow'
import { tasksIn } from '@/utils/backlog'
import { edit } from '@/utils/edits/recordEdits'
import { rosterOf } from '@/utils/plans'
import { buildNewMemberChoices } from './people'

test('a first import assigns the load to the matching members', () => {
  const { tables } = runImport(
    buildTables(),
    formatJira('A-1,Login,3,Asha Rao', 'A-2,Logout,5,Asha Rao', 'A-3,Reset,2,Zed'),
  )
  expect(summaryIn(tables).workload).toMatchObject({
    people: [{ load: 8 }, { load: 0 }],
    unassigned: 2,
  })
})

describe('the preselected sprint', () => {
  const getPreselection = (tables, rows, options) =>
    runImport(tables, formatJira(...rows), options).review.fileSprint

  test('has the name of the target', () => {
    expect(
      getPreselection(buildTables(), ['A-1,a,,,,Web Sprint 11', 'A-2,b,,,,Web Sprint 1', 'A-3,c']),
    ).toBe('Web Sprint 1')
  })

  test('is the one imported before, whatever its name', () => {
    expect(
      getPreselection(buildTables(buildTicket('A-1', 'a', 0)), [
        'A-1,a,,,,Falcon',
        'A-2,b,,,,Sprint 1',
      ]),
    ).toBe('Falcon')
  })

  test('is otherwise the one with work in progress', () => {
    expect(
      getPreselection(buildTables(), [
        'A-1,a,,,Done,S7',
        'A-2,b,,,In Progress,S8',
        'A-3,c,,,To Do,S9',
      ]),
    ).toBe('S8')
  })

  test('is the rows in no sprint for the backlog', () => {
    expect(getPreselection(buildTables(), ['A-1,a,,,,S7', 'A-2,b'], { sprintId: null })).toBe('')
  })
})

describe('the planner can', () => {
  const text =
    'Task,Notes,Estimate,Guess,Owner,Status,Sprint\nLogin,Sign in,1,90,Zed,Limbo,S1\nReset,Recover,2,30,,Cancelled,S1\nAudit,,4,,,,S2'
  const runActions = (...actions) =>
    runImport(buildTables(aSprint({ unit: 'hours' })), text, { actions })

  test.each([
    ['change a column', [{ type: 'setColumn', field: 'title', index: 1 }], [{ title: 'Sign in' }]],
    [
      'change the unit',
      [
        { type: 'setColumn', field: 'estimate', index: 3 },
        { type: 'setEstimateUnit', unit: 'minutes' },
      ],
      [{ estimate: 1.5 }],
    ],
    ['map a status', [{ type: 'mapStatus', text: 'Limbo', mapping: 'done' }], [{ status: 'done' }]],
    [
      'import a cancelled status',
      [{ type: 'mapStatus', text: 'Cancelled', mapping: 'todo' }],
      [{ title: 'Login' }, { title: 'Reset' }],
    ],
    ['choose a sprint', [{ type: 'setFileSprint', name: 'S2' }], [{ title: 'Audit' }]],
    ['untick a row', [{ type: 'selectRows', rowNumbers: [2], isSelected: false }], []],
    [
      'match a name',
      [{ type: 'mapPeople', choices: new Map([['Zed', { kind: 'member', memberId: 'ben' }]]) }],
      [{ assigneeId: 'ben' }],
    ],
  ])('%s', (_, actions, expected) => {
    expect(getTasks(runActions(...actions))).toMatchObject(expected)
  })
})

test('a chosen status column takes precedence over the status category', () => {
  const text = 'Summary,Status,Status Category,Board\nLogin,Open,To Do,Doing'
  const actions = [{ type: 'setColumn', field: 'status', index: 3 }]
  expect(getTasks(runImport(buildTables(), text, { actions }))).toMatchObject([
    { status: 'inProgress' },
  ])
})

test('the backlog takes the unit of the file when it has none in the default unit', () => {
  expect(
    getTasks(runImport(buildTables(), 'Task,Hours\nLogin,6', { sprintId: null }), null),
  ).toMatchObject([{ estimate: 6, unit: 'hours' }])
})

test('a day is the hours per day of the team', () => {
  const tables = committed(buildTables(aSprint({ unit: 'days' })), [
    edit('teams', 'team', { hoursPerDay: 6 }),
  ])
  expect(getTasks(runImport(tables, 'Task,Hours\nLogin,9'))).toMatchObject([{ estimate: 1.5 }])
})

test('one undo reverts new tasks, updates, moves and new members', async () => {
  const app = await launch({
    pro: true,
    edits: [
      ...TEAM,
      buildTicket('A-1', 'Login', 3),
      buildTicket('A-2', 'Reset', 1, { sprintId: null }),
    ],
  })
  const getState = () =>
    [
      tasksIn(app.tables(), 'sprint'),
      tasksIn(app.tables(), null),
      rosterOf(app.tables(), 'team').members,
    ].map((records) => records.map(({ updatedAt, ...fields }) => fields))
  const stateBefore = getState()
  const choices = buildNewMemberChoices(['Zed'], 'team', [], () => 'zed')
  const text = formatJira('A-1,Sign in,5,Zed,Done', 'A-2,Reset,2', 'A-3,Audit,8,Zed')
  const { undo } = app.commit(
    runImport(app.tables(), text, { actions: [{ type: 'mapPeople', choices }] }).edits,
  )
  expect(getState().map((records) => records.length)).toEqual([3, 0, 3])

  undo()
  expect(getState()).toEqual(stateBefore)
})
