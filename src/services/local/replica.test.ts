import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { aTask, tablesOf } from '@test/builders'
import { memoryStorage } from '@test/fakeDevice'
import { serializeTables } from '@test/seedStorage'
import { FORMAT_VERSION } from '@/constants/format'
import { NO_LINK } from '@/types/replica'
import { allEntries, bucketOf } from '@/utils/tables'
import { bucketKey, FORMAT_KEY, holdsRecords, LINK_KEY } from './layout'
import { createReplica } from './replica'

// These ids fall into three different buckets.
const TASK_IDS = ['a', 'b', 'c']
const TABLES = tablesOf(TASK_IDS.map((id) => aTask(`Task ${id}`, 1, { id })))
const ENTRIES = allEntries(TABLES, 'tasks')
const LINK = { ownerId: 'owner', epoch: 0, cursors: { tasks: 100 } }
const STORED_VALUES = { ...serializeTables(TABLES), [LINK_KEY]: JSON.stringify(LINK) }
const BUCKET_A_KEY = bucketKey('tasks', bucketOf('a'))

async function openReplica(storage) {
  const replica = createReplica({ storage, now: () => 1 }, null)
  await replica.open()
  await replica.flush()
  return replica
}

const listEntries = (replica) => allEntries(replica.state().tables, 'tasks')
const listIds = (replica) => listEntries(replica).map(({ record }) => record.id)

/** Runs `operation`, and returns the replica that a restart would open after each storage change. */
async function restartAfterEachWrite(initialValues, operation) {
  const storage = memoryStorage(initialValues)
  const snapshots = []
  const takeSnapshot = () => snapshots.push(Object.fromEntries(storage.values))
  const replica = await openReplica({
    ...storage,
    setItem: (key, value) => storage.setItem(key, value).then(takeSnapshot),
    async multiRemove(keys) {
      for (const key of keys) await storage.multiRemove([key]).then(takeSnapshot)
    },
  })
  operation(replica)
  await replica.flush()
  expect(snapshots.length).toBeGreaterThan(TASK_IDS.length)
  return Promise.all(snapshots.map((values) => openReplica(memoryStorage(values))))
}

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

test('keeps records, pending flags and the link across a restart', async () => {
  const storage = memoryStorage()
  const entries = ENTRIES.map((entry, index) => ({ ...entry, pending: index > 0 }))
  const replica = await openReplica(storage)
  replica.apply(entries)
  replica.relink(LINK)
  await replica.flush()

  const restarted = await openReplica(storage)
  expect(listEntries(restarted)).toEqual(entries)
  expect(restarted.state().link).toEqual(LINK)
})

test('writes one bucket for one edit', async () => {
  const storage = memoryStorage(STORED_VALUES)
  const replica = await openReplica(storage)
  replica.apply([ENTRIES[0]])
  await replica.flush()
  expect(storage.written).toEqual([BUCKET_A_KEY])
})

describe('a restart in mid-write', () => {
  function applyFirstSnapshot(replica) {
    replica.relink({ ownerId: LINK.ownerId })
    replica.apply(ENTRIES)
    replica.relink({ cursors: LINK.cursors })
  }

  test('finds no damage', async () => {
    for (const restarted of await restartAfterEachWrite({}, applyFirstSnapshot)) {
      expect(restarted.state()).toMatchObject({ phase: 'ready', setAside: 0 })
    }
  })

  test('never finds a cursor ahead of the records', async () => {
    for (const restarted of await restartAfterEachWrite({}, applyFirstSnapshot)) {
      if (restarted.state().link.cursors.tasks) expect(listIds(restarted)).toEqual(TASK_IDS)
    }
  })

  test('never finds an account’s records without their owner', async () => {
    for (const restarted of await restartAfterEachWrite({}, applyFirstSnapshot)) {
      if (listIds(restarted).length > 0) expect(restarted.state().link.ownerId).toBe('owner')
    }
  })
})

describe('a damaged store', () => {
  const DAMAGED_VALUES = { ...STORED_VALUES, [BUCKET_A_KEY]: '{"synced":[{"id":' }

  test('opens the other buckets', async () => {
    const replica = await openReplica(memoryStorage(DAMAGED_VALUES))
    expect(listIds(replica)).toEqual(['b', 'c'])
    expect(replica.state().setAside).toBe(1)
  })

  test('keeps a copy of the damaged value, even if storage was full at first', async () => {
    const storage = Object.assign(memoryStorage(DAMAGED_VALUES), { full: true })
    const replica = await openReplica(storage)
    replica.apply([ENTRIES[0]])
    storage.full = false
    await replica.flush()
    expect([...storage.values.values()]).toContain(DAMAGED_VALUES[BUCKET_A_KEY])
    expect(listIds(await openReplica(storage))).toEqual(TASK_IDS)
  })

  test('drops the cursors, so that sync reads the lost records again', async () => {
    const storage = memoryStorage(DAMAGED_VALUES)
    await openReplica(storage)
    expect((await openReplica(storage)).state().link).toEqual({ ...LINK, cursors: {} })
  })

  test('keeps the valid records of a bucket that has an invalid one', async () => {
    const bucket = JSON.stringify({ synced: [{ id: 'invalid' }], pending: [ENTRIES[0].record] })
    const replica = await openReplica(memoryStorage({ ...STORED_VALUES, [BUCKET_A_KEY]: bucket }))
    expect(listIds(replica)).toEqual(TASK_IDS)
    expect(replica.state().setAside).toBe(1)
  })

  test('does not become ownerless when its link is damaged', async () => {
    const replica = await openReplica(memoryStorage({ ...STORED_VALUES, [LINK_KEY]: '{' }))
    expect(replica.state().link.ownerId).not.toBeNull()
  })
})

describe('a full store', () => {
  let storage
  let replica

  beforeEach(async () => {
    storage = memoryStorage()
    replica = await openReplica(storage)
    replica.apply(ENTRIES.slice(0, 1))
    await replica.flush()
    storage.full = true
    replica.apply(ENTRIES.slice(1))
    await replica.flush()
  })

  test('reports the failure and keeps the edits in memory', () => {
    expect(replica.state().saveFailed).toBe(true)
    expect(listIds(replica)).toEqual(TASK_IDS)
  })

  test('retries the write until there is space', async () => {
    storage.full = false
    await vi.runOnlyPendingTimersAsync()
    expect(replica.state().saveFailed).toBe(false)
    expect(listIds(await openReplica(storage))).toEqual(TASK_IDS)
  })

  test('can be erased', async () => {
    replica.erase(NO_LINK)
    await replica.flush()
    expect([...storage.values.keys()].filter(holdsRecords)).toEqual([])
  })
})

describe('erase', () => {
  const NEXT_LINK = { ...LINK, epoch: 1, cursors: {} }

  test('is completed by a restart at any point', async () => {
    const eraseReplica = (replica) => replica.erase(NEXT_LINK)
    for (const restarted of await restartAfterEachWrite(STORED_VALUES, eraseReplica)) {
      expect(listIds(restarted)).toEqual([])
      expect(restarted.state().link).toEqual(NEXT_LINK)
    }
  })

  test('leaves no cursor behind if storage accepts no write', async () => {
    const storage = Object.assign(memoryStorage(STORED_VALUES), { full: true })
    const replica = await openReplica(storage)
    replica.erase(NO_LINK)
    await replica.flush()
    expect((await openReplica(storage)).state().link.cursors).toEqual({})
  })

  test('removes the copies of damaged values, and no other key', async () => {
    const storage = memoryStorage({ [BUCKET_A_KEY]: 'damaged', 'loadline.entitlement': 'pro' })
    const replica = await openReplica(storage)
    replica.erase(NO_LINK)
    await replica.flush()
    expect([...storage.values.keys()].sort()).toEqual([
      'loadline.entitlement',
      FORMAT_KEY,
      LINK_KEY,
    ])
  })
})

test('leaves a store with a newer format untouched', async () => {
  const values = { ...STORED_VALUES, [FORMAT_KEY]: String(FORMAT_VERSION + 1) }
  const storage = memoryStorage(values)
  const replica = await openReplica(storage)
  replica.apply(ENTRIES)
  replica.relink(NO_LINK)
  replica.erase(NO_LINK)
  await replica.flush()

  expect(replica.state().phase).toBe('newerFormat')
  expect(Object.fromEntries(storage.values)).toEqual(values)
})

test('writes nothing to a store that cannot be read', async () => {
  const storage = memoryStorage(STORED_VALUES)
  storage.multiGet = () => Promise.reject(new Error('I/O error'))
  const replica = await openReplica(storage)
  replica.apply(ENTRIES)
  await replica.flush()

  expect(replica.state().phase).toBe('unreadable')
  expect(storage.written).toEqual([])
})
