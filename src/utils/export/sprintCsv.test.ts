import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import {
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  FREE,
  summaryIn,
  tablesOf,
} from '@test/builders'
import { runImport, titleArbitrary } from '@test/importFlow'
import { STATUSES, UNITS } from '@/types/fields'
import { readMembers } from '@/utils/import/readMembers'
import { readTasks } from '@/utils/import/readTasks'
import { planOf } from '@/utils/plans'
import { buildFileName } from './fileName'
import { formatPeopleCsv, formatTasksCsv } from './sprintCsv'

const MEMBERS = ['Rao, Asha', '@ben', 'TBD', 'Carla <QA>', 'carla <qa>'].map((name, index) =>
  aMember(name, { id: `member-${index}` }),
)

const taskArbitrary = fc.record({
  title: titleArbitrary,
  estimate: fc.oneof(
    fc.constant(0),
    fc.nat(99_990).map((tenths) => tenths / 10),
  ),
  status: fc.constantFrom(...STATUSES),
  assigneeId: fc.constantFrom(null, ...MEMBERS.map(({ id }) => id)),
  source: fc.constantFrom(null, 'Jira', 'Trello'),
})
const sprintArbitrary = fc
  .record({ unit: fc.constantFrom(...UNITS), tasks: fc.array(taskArbitrary, { minLength: 1 }) })
  .map(({ unit, tasks }) => {
    const emptySprint = [aTeam(), ...MEMBERS, aSprint({ unit })]
    const taskEdits = tasks.map((task, index) =>
      aTask(task.title, task.estimate, { ...task, key: task.source && `A-${index}` }),
    )
    const tables = tablesOf([...emptySprint, ...taskEdits])
    return {
      tables,
      emptyTables: tablesOf(emptySprint),
      csv: formatTasksCsv(planOf(tables, 'sprint')),
    }
  })

const assertForSprints = (check) =>
  fc.assert(fc.property(sprintArbitrary, check), { seed: 6, numRuns: 150 })
const listTaskFields = (tables) =>
  planOf(tables, 'sprint').tasks.map(({ title, estimate, status, assigneeId, source, key }) => [
    title,
    estimate,
    status,
    assigneeId,
    source,
    key,
  ])

test('the CSV recreates the same tasks in an empty sprint', () => {
  assertForSprints(({ tables, emptyTables, csv }) => {
    expect(listTaskFields(runImport(emptyTables, csv).tables)).toEqual(listTaskFields(tables))
  })
})

test('the CSV changes nothing in the sprint that it came from', () => {
  assertForSprints(({ tables, csv }) => {
    expect(runImport(tables, csv).edits).toEqual([])
  })
})

test('no cell of the CSV starts like a formula', () => {
  assertForSprints(({ csv }) => {
    const cells = Papa.parse(csv, { delimiter: ',' }).data.flat()
    expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell))).toEqual([])
  })
})

describe.each([';=1+1;', ';"=1+1', ";'=1+1", '\t@A1', '\n-1+1'])(
  'a title that contains %j',
  (text) => {
    const emptySprint = [aTeam(), aSprint()]
    const task = aTask(`Login${text}`, 1, { source: 'Jira', key: 'K;=1+1;' })
    const tables = tablesOf([...emptySprint, task])
    const csv = formatTasksCsv(planOf(tables, 'sprint'))

    test('gives no formula when the CSV is split on semicolons or tabs', () => {
      expect(csv.split(/[;\t\n]/).filter((cell) => /^"*[=+\-@]/.test(cell))).toEqual([])
    })

    test('imports back unchanged', () => {
      const imported = runImport(tablesOf(emptySprint), csv).tables
      expect(listTaskFields(imported)).toEqual(listTaskFields(tables))
    })
  },
)

const peopleCsv = formatPeopleCsv(
  summaryIn(
    tablesOf([aTeam(), aMember('=Asha', { id: 'asha' }), aSprint(), anAllocation('asha', 10, 12)]),
    FREE,
  ),
)

test('the people CSV gives the planned load on Free', () => {
  expect(peopleCsv).toBe(
    `"Name","Role","Capacity (points)","Load (points)","Utilization"\r\n"'=Asha","Engineer",10,12,"120%"\r\n`,
  )
})

test('the people CSV pastes back as members', () => {
  expect(readMembers(peopleCsv, []).value.members).toEqual([{ name: '=Asha', role: 'Engineer' }])
})

test('the people CSV is not mistaken for tasks', () => {
  expect(readTasks(peopleCsv, 'points').error).toMatch(/lists people, not tasks/)
})

test('a file name has no path or reserved characters', () => {
  expect(buildFileName(['../Q1: Café/iOS?', 'tasks'], 'csv')).toBe('Q1-Café-iOS-tasks.csv')
})
