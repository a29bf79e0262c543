import { describe, expect, test } from 'vitest'
import {
  aMember,
  aSprint,
  aTask,
  aTeam,
  committed,
  summaryIn,
  tablesOf,
  TODAY,
} from '@test/builders'
import { launch } from '@test/fakeDevice'
import { runImport } from '@test/importFlow'
import { tasksIn } from '@/utils/backlog'
import { edit } from '@/utils/edits/recordEdits'
import { rosterOf } from '@/utils/plans'
import { describeChange, isRetitled, listWarnings } from './describeChange'
import { buildNewMemberChoices } from './people'

const TEAM = [aTeam(), aMember('Asha'), aMember('Ben'), aSprint()]
const OTHER_SPRINT = aSprint({ id: 'other', name: 'Sprint 2' })

const buildTables = (...edits) => tablesOf([...TEAM, ...edits])
const formatJira = (...rows) =>
  ['Issue key,Summary,Story Points,Assignee,Status,Sprint', ...rows].join('\n')
const buildTicket = (key, title, estimate, fields = {}) =>
  aTask(title, estimate, { id: key, source: 'Jira', key, unit: 'points', ...fields })
const getTasks = ({ tables }, sprintId = 'sprint') => tasksIn(tables, sprintId)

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

describe('a refresh', () => {
  const tables = buildTables(
    buildTicket('A-1', 'Login', 3, { assigneeId: 'asha', status: 'inProgress' }),
  )

  test.each([
    ['keys', formatJira('A-1,Login,3,Asha,Done', 'A-2,Login,,,')],
    ['repeated keys', formatJira('A-1,Login,3', 'A-1,Logout,2')],
    [
      'repeated titles and no keys',
      'Task,Owner,Points\nReview,Asha,1\nReview,Ben,\nReview,Zed,2\nReview,Zed,2',
    ],
    ['only titles', 'Login\nLogout\nlogin'],
  ])('of the same file with %s changes nothing', (_, text) => {
    expect(runImport(runImport(buildTables(), text).tables, text).edits).toEqual([])
  })

  test('updates the task with the same key', () => {
    expect(getTasks(runImport(tables, formatJira('A-1,Sign in,5,Ben,Done')))).toMatchObject([
      {
        id: 'A-1',
        title: 'Sign in',
        estimate: 5,
        assigneeId: 'ben',
        status: 'done',
        doneOn: TODAY,
      },
    ])
  })

  test('describes each change', () => {
    const [change] = runImport(tables, formatJira('A-1,Sign in,5,Ben,Done')).review.changes
    expect(describeChange(change, 'points', tables).updates).toEqual([
      'In Progress → Done',
      '3 pts → 5 pts',
      'Asha → Ben',
      'Was “Login”',
    ])
  })

  test('flags a known key with a new title', () => {
    expect(
      runImport(tables, formatJira('A-1,Sign in', 'A-2,Reset')).review.changes.map(isRetitled),
    ).toEqual([true, false])
  })

  test.each([
    ['blank cells', 'A-1,Login,,,'],
    ['placeholders', 'A-1,Login,n/a,Unassigned,-'],
    ['values that are not understood', 'A-1,Login,XL,Zed,Limbo'],
  ])('erases nothing with %s', (_, row) => {
    expect(runImport(tables, formatJira(row, 'A-2,Reset,1')).review.changes[0].kind).toBe(
      'unchanged',
    )
  })

  test('keeps In Progress when the tracker only knows that the issue is open', () => {
    const gitLabTables = buildTables(
      buildTicket('7', 'Login', 3, { source: 'GitLab', status: 'inProgress' }),
    )
    expect(runImport(gitLabTables, 'IID,Title,State\n7,Login,Open').edits).toEqual([])
  })

  test('tells tasks with one title apart by assignee', () => {
    const first = runImport(buildTables(), 'Task,Owner,Points\nReview,Asha,1\nReview,Ben,2')
    expect(
      getTasks(runImport(first.tables, 'Task,Owner,Points\nReview,Ben,5\nReview,Asha,3')),
    ).toMatchObject([
      { assigneeId: 'asha', estimate: 3 },
      { assigneeId: 'ben', estimate: 5 },
    ])
  })
})

describe('matching', () => {
  test('links a typed task with a unique title to its ticket', () => {
    const tables = buildTables(aTask('login', 3, { id: 'typed' }))
    expect(getTasks(runImport(tables, formatJira('A-1,Login,3')))).toMatchObject([
      { id: 'typed', source: 'Jira', key: 'A-1' },
    ])
  })

  test.each([
    ['another key from the same source', [buildTicket('A-9', 'Login', 3)]],
    [
      'the same key from another source',
      [buildTicket('A-1', 'Other work', 3, { source: 'Linear' })],
    ],
    ['a title that is not unique', [aTask('Login', 1), aTask('Login', 2)]],
  ])('does not match %s', (_, existing) => {
    expect(
      runImport(buildTables(...existing), formatJira('A-1,Login,3')).review.changes,
    ).toMatchObject([{ kind: 'new' }])
  })

  test('never changes another sprint', () => {
    const tables = buildTables(OTHER_SPRINT, buildTicket('A-1', 'Login', 3, { sprintId: 'other' }))
    const result = runImport(tables, formatJira('A-1,Login,5,Ben,Done'))
    expect(getTasks(result, 'other')).toEqual(tasksIn(tables, 'other'))
    expect(getTasks(result)).toMatchObject([{ key: 'A-1', estimate: 5 }])
  })

  test('does not copy a ticket from a sprint into the backlog by default', () => {
    const { review, edits } = runImport(
      buildTables(buildTicket('A-1', 'Login', 3)),
      formatJira('A-1,Login,3'),
      { sprintId: null },
    )
    expect(edits).toEqual([])
    expect(listWarnings(review.changes[0])).toEqual(['Also in Sprint 1, which stays as it is'])
  })

  test('moves a backlog task into the sprint', () => {
    const tables = buildTables(
      buildTicket('A-1', 'Login', 3, { sprintId: null, assigneeId: 'asha' }),
    )
    expect(getTasks(runImport(tables, formatJira('A-1,Login')))).toMatchObject([
      { id: 'A-1', estimate: 3, assigneeId: 'asha' },
    ])
  })

  test('leaves a backlog task in hours there until the file gives it points', () => {
    const tables = buildTables(buildTicket('A-1', 'Login', 8, { sprintId: null, unit: 'hours' }))
    expect(runImport(tables, formatJira('A-1,Login'))).toMatchObject({
      edits: [],
      review: { changes: [{ kind: 'blocked' }] },
    })
    expect(getTasks(runImport(tables, formatJira('A-1,Login,8')))).toMatchObject([
      { estimate: 8, unit: 'points' },
    ])
  })
})

describe('tasks that left the file', () => {
  const tables = buildTables(
    ...['A-1', 'A-2', 'A-3', 'A-4'].map((key) => buildTicket(key, key, 1)),
    aTask('Typed', 1),
  )
  const text = formatJira(
    'A-1,A-1,1,,,Sprint 1',
    'A-2,A-2,1,,,Sprint 2',
    'A-3,A-3,1,,Cancelled,Sprint 1',
  )

  test('are listed with the reason', () => {
    expect(
      runImport(tables, text).review.departed.map(({ task, reason }) => [task.key, reason]),
    ).toEqual([
      ['A-2', 'Now in “Sprint 2”'],
      ['A-3', 'Status is “Cancelled”'],
      ['A-4', 'No longer in the file'],
    ])
  })

  test('move to the backlog only when ticked', () => {
    const actions = [{ type: 'selectDeparted', taskIds: ['A-4'], isSelected: true }]
    expect(getTasks(runImport(tables, text, { actions }), null)).toMatchObject([{ id: 'A-4' }])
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
