import { describe, expect, test } from 'vitest'
import { aSprint, aTask, aTeam, committed, PRO, summaryIn, TODAY } from '@test/builders'
import { buildTables, buildTicket, formatJira, getTasks, runImport } from '@test/importFlow'
import { tasksIn } from '@/utils/backlog'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { describeChange, isRetitled, listWarnings } from './describeChange'
import { summarizeImport } from './summarizeImport'

const OTHER_SPRINT = aSprint({ id: 'other', name: 'Sprint 2' })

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

describe('a refresh that keeps the plan', () => {
  const tables = buildTables(
    buildTicket('A-1', 'Login', 3, { assigneeId: 'ben' }),
    buildTicket('A-2', 'Reset', 2, { assigneeId: 'asha', sprintId: null }),
  )
  const refreshTasks = (...rows) =>
    runImport(tables, formatJira(...rows), { actions: [{ type: 'setKeepsPlan', keepsPlan: true }] })

  test('updates a reassigned task and keeps its assignee', () => {
    expect(getTasks(refreshTasks('A-1,Login,5,Asha,Done'))).toMatchObject([
      { assigneeId: 'ben', estimate: 5, status: 'done' },
    ])
  })

  test('updates a deferred task in the backlog', () => {
    expect(getTasks(refreshTasks('A-2,Reset,2,Asha,In Progress'), null)).toMatchObject([
      { id: 'A-2', status: 'inProgress' },
    ])
  })

  test('assigns a new task as the file does', () => {
    expect(getTasks(refreshTasks('A-3,Audit,1,Asha')).at(-1)).toMatchObject({
      key: 'A-3',
      assigneeId: 'asha',
    })
  })

  test('describes each task as it will be saved', () => {
    const { changes } = refreshTasks('A-1,Login,3,Asha', 'A-2,Reset,2,Asha').review
    expect(changes.map((change) => describeChange(change, 'points', tables).summary)).toEqual([
      'A-1 · Ben · To Do',
      'A-2 · Asha · To Do · Stays in the backlog',
    ])
  })

  test('excludes a deferred task from the total', () => {
    const { review } = refreshTasks('A-1,Login,3,Asha', 'A-2,Reset,2,Asha')
    expect(summarizeImport(review, { changes: [] })).toMatchObject({
      taskCount: 1,
      totalEstimate: 3,
    })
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

  test('names the team of another sprint that has the same name', () => {
    const tables = buildTables(
      aTeam({ id: 'ops', name: 'Ops' }),
      aSprint({ id: 'ops-1', teamId: 'ops' }),
      buildTicket('A-1', 'Login', 3, { sprintId: 'ops-1' }),
    )
    const [change] = runImport(tables, formatJira('A-1,Login,3')).review.changes
    expect(listWarnings(change)).toEqual(['Also in Sprint 1 (Ops), which stays as it is'])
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
      runImport(tables, text).review.stale.map(({ task, reason }) => [task.key, reason]),
    ).toEqual([
      ['A-2', 'Now in “Sprint 2”'],
      ['A-3', 'Status is “Cancelled”'],
      ['A-4', 'No longer in the file'],
    ])
  })

  test('move to the backlog only when ticked', () => {
    const actions = [{ type: 'selectStaleTasks', taskIds: ['A-4'], isSelected: true }]
    expect(getTasks(runImport(tables, text, { actions }), null)).toMatchObject([{ id: 'A-4' }])
  })
})

describe('a refresh of a wrapped-up sprint', () => {
  const csv = formatJira('A-1,Login,8,,To Do')

  function carryTicket(sprintId) {
    const tables = buildTables(OTHER_SPRINT, buildTicket('A-1', 'Login', 8))
    return committed(tables, [edit('tasks', 'A-1', { sprintId })], PRO, 'carry')
  }

  test.each([
    ['to the next sprint', 'other', csv],
    ['to the backlog', null, csv],
    ['and has no key in the file', 'other', 'Task,Points\nLogin,8'],
  ])('does not bring back a task that was carried %s', (_, sprintId, text) => {
    expect(runImport(carryTicket(sprintId), text).edits).toEqual([])
  })

  test('counts a ticket once if it was carried and then deleted', () => {
    const tables = committed(carryTicket('other'), [deletion('tasks', 'A-1')])
    expect(summaryIn(runImport(tables, csv).tables).workload.planned).toBe(8)
  })

  test('says why the row is not selected', () => {
    const [change] = runImport(carryTicket('other'), csv).review.changes
    expect(listWarnings(change)).toEqual(['Carried over, and already counted here'])
  })
})
