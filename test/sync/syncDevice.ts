import { expect, vi } from 'vitest'
import { startSyncEngine } from '@/services/sync/engine'
import { COLLECTIONS } from '@/types/records'
import { allEntries, findEntry } from '@/utils/tables'
import { launch } from '../fakeDevice'

/** Retries `assertion` until it passes. Each attempt also advances fake timers. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 40_000, interval: 20 })
}

export function createCloud(backend) {
  const startEngine = (options) => startSyncEngine(backend, options)
  return { providers: ['google'], loadModule: async () => ({ startEngine }) }
}

/** Every record in `tables`, including deleted ones and stubs, by `collection/id`. */
export function getRecordsByPath(tables) {
  const entries = COLLECTIONS.flatMap((collection) => allEntries(tables, collection))
  return Object.fromEntries(
    entries.map(({ collection, record }) => [`${collection}/${record.id}`, record]),
  )
}

/** Counts the documents that cross the backend, and applies `overrides` to each connection. */
function instrumentBackend(backend, traffic, overrides) {
  function openConnection(uid) {
    const connection = backend.openConnection(uid)
    traffic.connectionCount++
    return {
      ...connection,
      writeRecord(...args) {
        traffic.writeCount++
        return connection.writeRecord(...args)
      },
      watchCollection(name, cursor, onDocuments, onError) {
        const countDocuments = (documents) => {
          traffic.readCount += documents.length
          onDocuments(documents)
        }
        return connection.watchCollection(name, cursor, countDocuments, onError)
      },
      ...overrides?.(connection),
    }
  }
  return { ...backend, openConnection }
}

/** Starts the real stores and sync engine on a memory or emulator client. */
export async function launchDevice(client, { connectionOverrides, ...options } = {}) {
  const traffic = { connectionCount: 0, readCount: 0, writeCount: 0 }
  const crashReporter = { recordError: vi.fn(), log: vi.fn() }
  const cloud = createCloud(instrumentBackend(client.backend, traffic, connectionOverrides))
  const app = await launch({ cloud, crashReporter, ...options })
  const getStatus = () => app.stores.sync.getState().status
  const getRecord = (collection, id) => findEntry(app.tables(), collection, id)?.record

  return {
    ...app,
    client,
    traffic,
    crashReporter,
    actions: app.stores.sync.getState(),
    getUid: () => app.stores.sync.getState().user.uid,
    getStatus,
    getRecord,
    getRecords: () => getRecordsByPath(app.tables()),
    waitForStatus: (kind) => waitUntil(() => expect(getStatus().kind).toBe(kind)),
    waitForRecord: (collection, id, fields) =>
      waitUntil(() => expect(getRecord(collection, id)).toMatchObject({ id, ...fields })),
    async restart(restartOptions) {
      await app.stores.replica.flush()
      app.stop()
      return launchDevice(client, { ...restartOptions, device: app.device })
    },
  }
}

export async function launchSignedInDevice(client, options) {
  const device = await launchDevice(client, options)
  expect(await device.actions.signIn('google')).toEqual({ ok: true })
  await device.waitForStatus('upToDate')
  return device
}
