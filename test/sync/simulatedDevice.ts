import { createStores } from '@/stores/createStores'
import { findEntry } from '@/utils/tables'
import { fakeDevice, memoryStorage } from '../fakeDevice'
import { createCloud, getRecordsByPath } from './syncDevice'

const STORAGE_LATENCY_MS = 30

/** Storage whose writes take time. Once `process.hasCrashed` is set, none of them completes. */
function createSlowStorage(storage, process) {
  const setItem = (key, value) =>
    new Promise((resolve) => {
      setTimeout(() => {
        if (!process.hasCrashed) resolve(storage.setItem(key, value))
      }, STORAGE_LATENCY_MS)
    })
  return { ...storage, setItem }
}

/** The real stores and sync engine on a memory client, with a skewed clock and crashes. */
export function createSimulatedDevice(client, clockSkewMs) {
  const storage = memoryStorage()
  let process

  function startProcess() {
    process = { hasCrashed: false }
    process.stores = createStores({
      device: fakeDevice({
        storage: createSlowStorage(storage, process),
        now: () => Date.now() + clockSkewMs,
      }),
      cloud: createCloud(client.backend),
      billing: null,
      crashReporter: null,
      widgets: null,
    })
    process.stop = process.stores.start()
    process.stores.sync.getState().preloadEngine()
  }

  function crashProcess() {
    process.hasCrashed = true
    process.stop()
  }

  const getTables = () => process.stores.replica.state().tables

  /** Returns the record that the edit produced, or null if it changed nothing. */
  function commitEdit(edit) {
    const { planner, replica } = process.stores
    const tablesBefore = getTables()
    // The `restore` intent skips the tier limits, which have no part in sync.
    const outcome = planner.getState().commit([edit], { intent: 'restore', quiet: true })
    if (!outcome.ok) throw new Error(outcome.message)
    if (getTables() === tablesBefore) return null
    const { record } = findEntry(getTables(), edit.collection, edit.id)
    const version = { path: `${edit.collection}/${edit.id}`, record, isDurable: false }
    void replica.flush().then((isStored) => (version.isDurable = isStored))
    return version
  }

  startProcess()
  return {
    client,
    startProcess,
    crashProcess,
    commitEdit,
    getRecords: () => getRecordsByPath(getTables()),
    getStatus: () => process.stores.sync.getState().status,
  }
}
