import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import {
  aHoliday,
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  committed,
  FREE,
  NOW,
  someTimeOff,
  summaryIn,
  tablesOf,
  TODAY,
} from '@test/builders'
import { launch } from '@test/fakeDevice'
import { titleArbitrary } from '@test/importFlow'
import { backlogOf, tasksIn } from '@/utils/backlog'
import { unlinkEdits } from '@/utils/edits/personEdits'
import { deletion, edit, settingsEdit } from '@/utils/edits/recordEdits'
import { rosterOf, settingsOf, sprintsOf, teamsOf } from '@/utils/plans'
import { EMPTY_TABLES, findEntry, findLive, putEntries } from '@/utils/tables'
import { readBackup, writeBackup } from './backupFile'
import { describeRestoreItems } from './describeRestore'
import { mustWaitForSync, planRestore } from './planRestore'

const EDITS = [
  aTeam({ pointsPerDay: 1.25 }),
  aTeam({ id: 'platform', name: 'Platform' }),
  aMember('Asha', { sharePercent: 50 }),
  aMember('Asha', { id: 'asha-platform', teamId: 'platform', personId: 'asha', sharePercent: 50 }),
  aSprint(),
  aSprint({ id: 'past', startDate: '2027-02-01', endDate: '2027-02-12', calculated: true }),
  aSprint({ id: 'hours', teamId: 'platform', unit: 'hours', calculated: true }),
  anAllocation('asha', 10, 4),
  aHoliday('2027-03-05'),
  someTimeOff('asha', '2027-03-08'),
  aTask('Login', 3, { id: 'login', assigneeId: 'asha' }),
  aTask('Reset', 2, { id: 'reset', status: 'done' }),
  settingsEdit({ theme: 'dark' }),
]
const TABLES = tablesOf(EDITS, NOW - 1000)
const BACKUP_TEXT = writeBackup(TABLES, TODAY)

const readText = (text) => readBackup(Buffer.from(text))
const buildPlan = (tables, text = BACKUP_TEXT) => planRestore(tables, readText(text).value.records)
const restoreMissing = (tables, text) =>
  committed(tables, buildPlan(tables, text).missingEdits, FREE, 'restore')

/** Everything that the app derives from `tables`, without the stamps. */
function captureViews(tables) {
  const views = {
    rosters: teamsOf(tables).map(({ id }) => rosterOf(tables, id)),
    sprints: sprintsOf(tables).map((sprint) => [
      sprint,
      tasksIn(tables, sprint.id),
      summaryIn(tables, undefined, sprint.id).workload,
    ]),
    backlog: backlogOf(tables),
    settings: settingsOf(tables),
  }
  const omitStamps = (key, value) => {
    if (value instanceof Map) return [...value]
    return key === 'updatedAt' ? undefined : value
  }
  return JSON.parse(JSON.stringify(views, omitStamps))
}

test('a backup restores the same views on an empty device, after any deletions', () => {
  const taskArbitrary = fc.record({
    title: fc.oneof(titleArbitrary, fc.constant('Unpaired \ud83d\rsurrogate')),
    sprintId: fc.constantFrom(null, 'sprint', 'past', 'hours'),
    status: fc.constantFrom('todo', 'done'),
  })
  const deletable = EDITS.filter(
    ({ collection }) => !['allocations', 'settings'].includes(collection),
  )
  fc.assert(
    fc.property(
      fc.array(taskArbitrary),
      fc.shuffledSubarray(deletable, { maxLength: 3 }),
      (tasks, deleted) => {
        const tables = deleted.reduce(
          (current, { collection, id }) => committed(current, [deletion(collection, id)]),
          tablesOf([...EDITS, ...tasks.map((task) => aTask(task.title, 1.5, task))]),
        )
        expect(captureViews(restoreMissing(EMPTY_TABLES, writeBackup(tables, TODAY)))).toEqual(
          captureViews(tables),
        )
      },
    ),
    { seed: 6, numRuns: 150 },
  )
})

test('a backup holds nothing of a deleted team', () => {
  expect(writeBackup(committed(TABLES, [deletion('teams', 'team')]), TODAY)).not.toMatch(
    /Checkout|Login/,
  )
})

test('a backup holds no time off of a member who was unlinked and deleted', () => {
  const unlinked = committed(
    TABLES,
    unlinkEdits(TABLES, findLive(TABLES, 'members', 'asha'), randomUUID),
  )
  const { records } = JSON.parse(
    writeBackup(committed(unlinked, [deletion('members', 'asha')]), TODAY),
  )
  // The remaining record belongs to the member of the other team.
  expect(records.timeOff).toMatchObject([{ personId: 'asha' }])
})

describe('a default restore', () => {
  test('changes nothing on the device that wrote the backup', () => {
    expect(buildPlan(TABLES)).toEqual({
      missing: [],
      missingEdits: [],
      different: [],
      replacementEdits: [],
    })
  })

  test('queues a deleted record for sync with a stamp after its deletion', () => {
    const restored = restoreMissing(committed(TABLES, [deletion('tasks', 'login')]))
    expect(findEntry(restored, 'tasks', 'login')).toMatchObject({
      pending: true,
      record: { deleted: false, updatedAt: NOW + 1 },
    })
  })

  test('replaces the stub of a purged record', () => {
    const stub = { id: 'login', updatedAt: NOW, deleted: true, purged: true, parentId: null }
    const purged = putEntries(TABLES, [{ collection: 'tasks', record: stub, pending: false }])
    expect(captureViews(restoreMissing(purged))).toEqual(captureViews(TABLES))
  })

  test('keeps later edits and later records', () => {
    const edited = committed(TABLES, [
      edit('tasks', 'login', { estimate: 8 }),
      deletion('tasks', 'reset'),
      aTask('Audit', 1),
    ])
    expect(tasksIn(restoreMissing(edited), 'sprint').map(({ estimate }) => estimate)).toEqual([
      8, 2, 1,
    ])
  })

  test('keeps a later edit of a child that returns with its parent', () => {
    const edited = committed(TABLES, [
      edit('tasks', 'login', { estimate: 8 }),
      deletion('teams', 'team'),
    ])
    expect(tasksIn(restoreMissing(edited), 'sprint')).toMatchObject([
      { estimate: 8 },
      { estimate: 2 },
    ])
  })

  test('returns a task that is hidden in a sprint created and deleted since', () => {
    const moved = committed(TABLES, [
      aSprint({ id: 'later' }),
      edit('tasks', 'reset', { sprintId: 'later' }),
    ])
    const restored = restoreMissing(committed(moved, [deletion('sprints', 'later')]))
    expect(findLive(restored, 'tasks', 'reset').sprintId).toBe('sprint')
  })

  test('lists the children that return with their parent', () => {
    const { missing } = buildPlan(committed(TABLES, [deletion('teams', 'platform')]))
    expect(describeRestoreItems(missing)).toMatchObject([
      { title: '1 team', examples: 'Platform' },
      { title: '1 member', examples: 'Asha' },
      { title: '1 sprint', examples: 'Sprint 1' },
    ])
  })

  test('returns the capacities again after an undo', async () => {
    const app = await launch()
    app.commit(buildPlan(app.tables()).missingEdits, { intent: 'restore' }).undo()
    expect(teamsOf(app.tables())).toEqual([])
    expect(summaryIn(restoreMissing(app.tables())).workload.capacity).toBe(10)
  })

  test('keeps the capacity of a sprint that finished without the restored member', () => {
    const withoutAsha = committed(TABLES, [deletion('members', 'asha')])
    const dates = { startDate: '2027-02-15', endDate: '2027-02-26' }
    const tables = committed(withoutAsha, [
      aMember('Ben'),
      aSprint({ id: 'later', ...dates, unit: 'hours', calculated: true }),
      aTask('Shipped', 12, { sprintId: 'later', status: 'done' }),
    ])
    expect(summaryIn(restoreMissing(tables), FREE, 'later').workload.capacity).toBe(80)
  })

  test('exceeds the Free limits without granting Pro', async () => {
    const app = await launch()
    const forged = { ...JSON.parse(BACKUP_TEXT), entitlement: { isPro: true } }
    forged.records.settings[0].isPro = true
    app.commit(buildPlan(app.tables(), JSON.stringify(forged)).missingEdits, { intent: 'restore' })
    expect(sprintsOf(app.tables())).toHaveLength(3)
    expect(settingsOf(app.tables())).not.toHaveProperty('isPro')
    expect(app.stores.billing.getState().isPro).toBe(false)
  })
})

test.each([
  ['records that it never stored', 'syncing', true, EMPTY_TABLES],
  ['records that it never stored', 'offline', true, EMPTY_TABLES],
  ['records that it never stored', 'upToDate', false, EMPTY_TABLES],
  ['a record that it deleted', 'offline', false, committed(TABLES, [deletion('tasks', 'login')])],
])('a device that restores %s while %s waits for sync: %s', (_, status, expected, tables) => {
  expect(mustWaitForSync(tables, buildPlan(tables).missingEdits, status)).toBe(expected)
})

test('the replacement edits overwrite a later edit', () => {
  const edited = committed(TABLES, [edit('tasks', 'login', { estimate: 8 })])
  const replaced = committed(edited, buildPlan(edited).replacementEdits, FREE, 'restore')
  expect(findLive(replaced, 'tasks', 'login')).toMatchObject({ estimate: 3, updatedAt: NOW + 1 })
})

test.each([
  ['another JSON file', '{"name":"x"}', /not a Loadline backup/],
  ['a CSV file', 'Title\nLogin', /not a Loadline backup/],
  ['UTF-16', Buffer.from(`\ufeff${BACKUP_TEXT}`, 'utf16le'), /not UTF-8/],
  ['a truncated backup', BACKUP_TEXT.slice(0, -20), /damaged.*cut short/],
  ['a newer format', BACKUP_TEXT.replace('"format":1', '"format":2'), /newer version/],
  ['a missing collection', BACKUP_TEXT.replace('"holidays"', '"other"'), /damaged.*holidays/],
  [
    'an invalid record',
    BACKUP_TEXT.replace('"estimate":2', '"estimate":-2'),
    /“tasks”, record \d, estimate/,
  ],
  ['a repeated id', BACKUP_TEXT.replace('"id":"reset"', '"id":"login"'), /“tasks”, record 2, id/],
])('rejects %s with the cause', (_, text, cause) => {
  expect(readText(text).message).toMatch(cause)
})
