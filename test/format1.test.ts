import { readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { COLLECTIONS } from '@/types/records'
import { backlogOf } from '@/utils/backlog'
import { readBackup } from '@/utils/backup/backupFile'
import { planRestore } from '@/utils/backup/planRestore'
import { settingsOf, sprintsOf } from '@/utils/plans'
import { allEntries, findEntry } from '@/utils/tables'
import { FREE, PRO, summaryIn } from './builders'
import { fakeDevice, launch, memoryStorage } from './fakeDevice'

// Users hold data in these formats, and every release must open it. Never regenerate the fixtures.
const STORE = JSON.parse(readFileSync('test/fixtures/format1/store.json', 'utf8'))
const BACKUP_BYTES = readFileSync('test/fixtures/format1/backup.json')

const openStore = () => launch({ device: fakeDevice({ storage: memoryStorage(STORE) }) })

async function restoreBackup() {
  const app = await launch()
  const { missingEdits } = planRestore(app.tables(), readBackup(BACKUP_BYTES).value.records)
  app.commit(missingEdits, { intent: 'restore' })
  return app
}

function summarizeSprint({ tables }, name, viewpoint = PRO) {
  const { id } = sprintsOf(tables()).find((sprint) => sprint.name === name)
  return summaryIn(tables(), viewpoint, id)
}

test('the store opens with every field of its 27 records', async () => {
  const { tables } = await openStore()
  const expected = Object.entries(STORE)
    .filter(([key]) => key.startsWith('loadline.records.'))
    .flatMap(([key, bucket]) =>
      Object.values(JSON.parse(bucket))
        .flat()
        .map((record) => ({ collection: key.split('.')[2], record })),
    )
  expect(expected).toHaveLength(27)
  expect(
    expected.map(({ collection, record }) => findEntry(tables(), collection, record.id)),
  ).toMatchObject(expected)
})

test('the store keeps its pending edit', async () => {
  const { tables } = await openStore()
  const entries = COLLECTIONS.flatMap((collection) => allEntries(tables(), collection))
  expect(entries.filter(({ pending }) => pending)).toMatchObject([
    { record: { title: 'Refund flow' } },
  ])
})

test('the store keeps its link to the account', async () => {
  const { stores } = await openStore()
  expect(stores.replica.state().link).toMatchObject({
    ownerId: 'format1-owner',
    epoch: 2,
    cursors: { tasks: 1803981600100 },
  })
})

test('the backup opens with every field of its 23 undeleted records', () => {
  const expected = Object.values(JSON.parse(BACKUP_BYTES).records)
    .flat()
    .filter(({ deleted }) => !deleted)
  expect(expected).toHaveLength(23)
  const records = Object.values(readBackup(BACKUP_BYTES).value.records).flat()
  expect(expected.map(({ id }) => records.find((record) => record.id === id))).toMatchObject(
    expected,
  )
})

describe.each([
  ['store', openStore],
  ['backup', restoreBackup],
])('the format 1 %s', (_, openFixture) => {
  test('gives the figures of the active sprint', async () => {
    expect(summarizeSprint(await openFixture(), 'Sprint 2')).toMatchObject({
      donePercent: 25,
      burnedPercent: 78,
      workload: {
        unassigned: 2.5,
        people: [
          { member: { name: 'Asha' }, capacity: 10, load: 12, percent: 120 },
          { member: { name: 'Ben' }, capacity: 5.3, load: 1.5, percent: 28 },
        ],
      },
    })
  })

  test('gives the planned load on Free', async () => {
    expect(summarizeSprint(await openFixture(), 'Sprint 2', FREE).workload.planned).toBe(9.5)
  })

  test('gives the stored result of the finished sprint', async () => {
    expect(summarizeSprint(await openFixture(), 'Sprint 1')).toMatchObject({
      state: 'archived',
      workload: { capacity: 25, planned: 12, done: 4, inProgress: 8, carried: 8 },
    })
  })

  test('applies the time off of a shared person to their second team', async () => {
    expect(summarizeSprint(await openFixture(), 'Platform 1').workload.people).toMatchObject([
      { capacity: 32, percent: 50 },
    ])
  })

  test('has the tasks of deleted and purged sprints in the backlog', async () => {
    const { tables } = await openFixture()
    expect(backlogOf(tables()).map(({ title }) => title)).toEqual([
      'Invoice PDFs',
      'Gift cards',
      'Promo codes',
    ])
  })

  test('gives the settings', async () => {
    const { tables } = await openFixture()
    expect(settingsOf(tables())).toMatchObject({
      defaultUnit: 'hours',
      theme: 'dark',
      hideArchived: false,
    })
  })
})
