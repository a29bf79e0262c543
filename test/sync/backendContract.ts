import { beforeEach, expect, onTestFinished, test, vi } from 'vitest'
import { NEW_ACCOUNT } from '@/types/backend'
import { createTestEmail } from '../emulatorEnvironment'
import { buildStub, SAMPLE_RECORDS } from './sampleRecords'
import { waitUntil } from './syncDevice'

const TASK = SAMPLE_RECORDS.tasks
const NEWER_TASK = { ...TASK, title: 'Newer', updatedAt: TASK.updatedAt + 1 }

function rethrowError(error) {
  throw error
}

/** Defines the tests that both the memory backend and Firebase on the emulators must pass. */
export function defineBackendContract(createClient) {
  let connection
  let otherConnection

  async function connectDevice(email) {
    const { backend } = createClient(email)
    await backend.auth.signIn('google')
    const user = await new Promise((resolve) => backend.auth.watchUser(resolve))
    const opened = backend.openConnection(user.uid)
    onTestFinished(opened.close)
    return opened
  }

  const writeTask = (record, epoch = 0) => connection.writeRecord('tasks', record, epoch)
  const fetchTask = (id = TASK.id) => otherConnection.fetchDocument('tasks', id)

  function watchTasks(source, cursor) {
    const snapshots = []
    source.watchCollection('tasks', cursor, (documents) => snapshots.push(documents), rethrowError)
    return { snapshots, getRecords: () => snapshots.flat().map(({ fields }) => fields) }
  }

  beforeEach(async () => {
    const email = createTestEmail()
    connection = await connectDevice(email)
    otherConnection = await connectDevice(email)
  })

  test('stores a record of each collection unchanged', async () => {
    for (const [name, record] of Object.entries(SAMPLE_RECORDS)) {
      expect(await connection.writeRecord(name, record, 0)).toBe('accepted')
      expect((await otherConnection.fetchDocument(name, record.id)).fields).toEqual(record)
    }
  })

  test('returns null for a missing document', async () => {
    expect(await fetchTask()).toBeNull()
  })

  test('sets syncedAt no earlier than a server time that was fetched before', async () => {
    const serverTime = await connection.fetchServerTime()
    await writeTask(TASK)
    const { syncedAt } = await fetchTask()
    expect(syncedAt).toBeGreaterThanOrEqual(serverTime)
    expect(syncedAt).toBeLessThan(serverTime + 3_600_000)
  })

  test.each([
    ['a later edit', TASK, NEWER_TASK],
    ['a repeated write', TASK, TASK],
    ['the stub of the stored record', TASK, buildStub(TASK)],
    ['a later edit over a stub', buildStub(TASK), NEWER_TASK],
  ])('accepts %s', async (_, stored, written) => {
    await writeTask(stored)
    expect(await writeTask(written)).toBe('accepted')
    expect((await fetchTask()).fields).toEqual(written)
  })

  test.each([
    ['a stale edit', NEWER_TASK, TASK],
    ['a different edit with an equal updatedAt', TASK, { ...TASK, title: 'Tie' }],
    ['a record over its stub', buildStub(TASK), TASK],
    ['a stale stub', NEWER_TASK, buildStub(TASK)],
    ['an invalid record', TASK, { ...NEWER_TASK, estimate: -1 }],
  ])('denies %s', async (_, stored, written) => {
    await writeTask(stored)
    expect(await writeTask(written)).toBe('denied')
    expect((await connection.fetchDocument('tasks', TASK.id)).fields).toEqual(stored)
  })

  test('accepts the other writes of a window in which one is denied', async () => {
    const records = [TASK, { ...TASK, id: 'invalid', estimate: -1 }, { ...TASK, id: 'last' }]
    const results = await Promise.all(records.map((record) => writeTask(record)))
    expect(results).toEqual(['accepted', 'denied', 'accepted'])
  })

  test('delivers an empty first snapshot for an empty collection', async () => {
    const { snapshots } = watchTasks(connection, 0)
    await waitUntil(() => expect(snapshots).toEqual([[]]))
  })

  test('delivers only the documents after the cursor', async () => {
    await writeTask(TASK)
    const { syncedAt } = await fetchTask()
    await writeTask({ ...TASK, id: 'later' })
    const { getRecords } = watchTasks(otherConnection, syncedAt)
    await waitUntil(() => expect(getRecords()).toEqual([{ ...TASK, id: 'later' }]))
  })

  test('delivers accepted writes to every listener, and denied ones to none', async () => {
    const watchers = [watchTasks(connection, 0), watchTasks(otherConnection, 0)]
    // The emulator can miss a write that commits while it is registering a listener.
    for (const { snapshots } of watchers) await waitUntil(() => expect(snapshots).not.toEqual([]))
    await writeTask({ ...TASK, estimate: -1 })
    await writeTask(TASK)
    for (const { getRecords } of watchers) {
      await waitUntil(() => expect(getRecords()).toEqual([TASK]))
    }
  })

  test('delivers the account and each change of its epoch', async () => {
    const onAccount = vi.fn()
    otherConnection.watchAccount(onAccount, rethrowError)
    await waitUntil(() => expect(onAccount).toHaveBeenLastCalledWith(NEW_ACCOUNT))
    await connection.incrementEpoch({ closed: false })
    const expected = { epoch: 1, cleanupPending: true, closed: false }
    await waitUntil(() => expect(onAccount).toHaveBeenLastCalledWith(expected))
  })

  test('denies a write with an old epoch', async () => {
    await connection.incrementEpoch({ closed: false })
    expect(await writeTask(TASK, 0)).toBe('denied')
  })

  test('accepts an older record over a document of an old epoch', async () => {
    await writeTask(NEWER_TASK)
    await connection.incrementEpoch({ closed: false })
    expect(await writeTask(TASK, 1)).toBe('accepted')
  })

  test('deletes only the documents of old epochs', async () => {
    await writeTask(TASK)
    const account = await connection.incrementEpoch({ closed: false })
    await writeTask({ ...TASK, id: 'current' }, 1)
    await connection.deleteOldDocuments(account)
    expect(await fetchTask()).toBeNull()
    expect(await fetchTask('current')).toMatchObject({ epoch: 1 })
  })

  test('keeps a closed account closed', async () => {
    const account = await connection.incrementEpoch({ closed: true })
    expect(await otherConnection.incrementEpoch({ closed: false })).toEqual(account)
    expect(await writeTask(TASK, account.epoch)).toBe('denied')
  })
}
