import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { aMember, aSprint, aTask, aTeam, NOW, someTimeOff, tablesOf } from '@test/builders'
import { SAMPLE_EDITS } from '@test/sync/sampleRecords'
import { DAY_MS } from '@/constants/limits'
import { backlogOf } from './backlog'
import { resolveEdits } from './commit/resolveEdits'
import { deletion } from './edits/recordEdits'
import { plansOf, sprintsOf } from './plans'
import { buildPurgeEntries } from './purge'
import { putEntries } from './tables'
import { workloadOf } from './workload'

const EXPIRY_TIME = NOW + 30 * DAY_MS
const CASCADE = { cascade: true }

function listPurgedCollections(edits, now = EXPIRY_TIME, options = CASCADE) {
  const entries = buildPurgeEntries(tablesOf([...SAMPLE_EDITS, ...edits]), now, options)
  return entries.map(({ collection }) => collection).sort()
}

const purgeTables = (tables) => putEntries(tables, buildPurgeEntries(tables, EXPIRY_TIME, CASCADE))

test('keeps a deleted record for 30 days', () => {
  expect(listPurgedCollections([deletion('teams', 'team')], EXPIRY_TIME - 1)).toEqual([])
})

test('replaces an expired record with a pending stub that has the same updatedAt', () => {
  const tables = tablesOf([...SAMPLE_EDITS, deletion('tasks', 'task')])
  expect(buildPurgeEntries(tables, EXPIRY_TIME, CASCADE)).toEqual([
    {
      collection: 'tasks',
      record: { id: 'task', updatedAt: NOW, deleted: true, purged: true, parentId: null },
      pending: true,
    },
  ])
})

describe('children', () => {
  test('of a team are all purged', () => {
    expect(listPurgedCollections([deletion('teams', 'team')]).join(' ')).toBe(
      'allocations carriedTasks holidays members sprintResults sprints tasks teams timeOff',
    )
  })

  test('are kept without cascade', () => {
    const options = { cascade: false }
    expect(listPurgedCollections([deletion('teams', 'team')], EXPIRY_TIME, options)).toEqual([
      'teams',
    ])
  })

  test('of a sprint are purged, except the unfinished tasks', () => {
    const doneTask = aTask('Shipped', 1, { id: 'done', status: 'done' })
    const tables = tablesOf([...SAMPLE_EDITS, doneTask, deletion('sprints', 'sprint')])
    const ids = buildPurgeEntries(tables, EXPIRY_TIME, CASCADE).map(({ record }) => record.id)
    expect(ids).toContain('done')
    expect(ids).not.toContain('task')
  })

  test('of a member are their allocations and time off', () => {
    const expected = ['allocations', 'members', 'timeOff']
    expect(listPurgedCollections([deletion('members', 'asha')])).toEqual(expected)
  })

  test('exclude the time off of a person who is still on another team', () => {
    const linkedMember = aMember('Asha', { id: 'linked', teamId: 'other', personId: 'asha' })
    const edits = [aTeam({ id: 'other' }), linkedMember, deletion('members', 'asha')]
    expect(listPurgedCollections(edits)).toEqual(['allocations', 'members'])
  })

  test('include the time off of an unlinked member who was purged without cascade', () => {
    const member = aMember('Asha', { personId: 'person', deleted: true })
    const tables = tablesOf([aTeam(), member, someTimeOff('person', '2027-03-04')])
    const purged = putEntries(tables, buildPurgeEntries(tables, EXPIRY_TIME, { cascade: false }))
    expect(buildPurgeEntries(purged, EXPIRY_TIME, CASCADE)).toMatchObject([
      { collection: 'timeOff' },
    ])
  })

  test('are kept while their parent has not arrived', () => {
    const orphans = [
      aSprint({ id: 'orphan', teamId: 'missing' }),
      aTask('Orphan', 1, { sprintId: 'missing', status: 'done' }),
      someTimeOff('missing', '2027-03-04'),
    ]
    expect(listPurgedCollections(orphans)).toEqual([])
  })

  test('that arrive after their parent was purged are purged too', () => {
    const purged = purgeTables(tablesOf([aTeam(), deletion('teams', 'team')]))
    const tables = putEntries(purged, resolveEdits(purged, [aMember('Ben')], NOW).value.entries)
    expect(buildPurgeEntries(tables, EXPIRY_TIME, CASCADE)).toMatchObject([
      { record: { id: 'ben', parentId: 'team' } },
    ])
  })
})

describe('for any set of deletions', () => {
  const edits = [
    ...SAMPLE_EDITS.filter(({ collection }) => collection !== 'settings'),
    aTeam({ id: 'other' }),
    aMember('Asha', { id: 'linked', teamId: 'other', personId: 'asha' }),
    aSprint({ id: 'otherSprint', teamId: 'other', unit: 'days', calculated: true }),
    aTask('Shipped', 2, { status: 'done', assigneeId: 'asha' }),
  ]
  const anyTables = fc
    .subarray(
      edits.map(({ collection, id }) => deletion(collection, id)),
      { maxLength: 4 },
    )
    .map((deletions) => tablesOf([...edits, ...deletions]))
  const checkProperty = (assertion) => fc.assert(fc.property(anyTables, assertion), { seed: 30 })

  function getVisibleState(tables) {
    const plans = plansOf(tables, sprintsOf(tables))
    const workloads = plans.map((plan) => workloadOf(plan, { today: '2027-03-03', isPro: true }))
    return { workloads, tasks: plans.map(({ tasks }) => tasks), backlog: backlogOf(tables) }
  }

  test('the purge changes nothing that the planner sees', () => {
    checkProperty((tables) => {
      expect(getVisibleState(purgeTables(tables))).toEqual(getVisibleState(tables))
    })
  })

  test('a second purge writes nothing', () => {
    checkProperty((tables) => {
      expect(buildPurgeEntries(purgeTables(tables), EXPIRY_TIME, CASCADE)).toEqual([])
    })
  })
})
