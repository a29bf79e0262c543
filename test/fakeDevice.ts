import { randomUUID } from 'node:crypto'
import { onTestFinished } from 'vitest'
import { createStores } from '@/stores/createStores'
import { createLocalBilling, proUntil } from '../dev/localBilling'
import { NOW, tablesOf } from './builders'
import { serializeTables } from './seedStorage'

/** AsyncStorage in memory. Set `full` to make writes fail. */
export function memoryStorage(initial = {}) {
  const values = new Map(Object.entries(initial))
  const storage = {
    values,
    written: [],
    full: false,
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (storage.full) throw new Error('The disk is full.')
      storage.written.push(key)
      values.set(key, value)
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  }
  return storage
}

/** A device whose clock is its `time`, unless it is given a `now` of its own. */
export function fakeDevice(overrides = {}) {
  const watchers = new Set()
  const device = {
    storage: memoryStorage(),
    time: NOW,
    buzzes: 0,
    now: () => device.time,
    newId: randomUUID,
    buzz: () => device.buzzes++,
    deleteExportedFiles() {},
    afterFirstPaint(work) {
      const timer = setTimeout(work)
      return () => clearTimeout(timer)
    },
    claimStorage(_takeOver, listener) {
      listener(true)
      return () => {}
    },
    watchForeground(listener) {
      watchers.add(listener)
      return () => watchers.delete(listener)
    },
    setForeground: (inFront) => watchers.forEach((listener) => listener(inFront)),
    ...overrides,
  }
  return device
}

const { setImmediate: nextTurn } = globalThis

/** Waits for the promises under way, also while timers are faked. */
export const settle = () => new Promise((resolve) => nextTurn(resolve))

/** Starts the real stores on a fake device. Pass an earlier launch's `device` to restart it. */
export async function launch({ edits, pro = false, device = fakeDevice(), ...services } = {}) {
  if (edits) device.storage = memoryStorage(serializeTables(tablesOf(edits)))
  const billing = createLocalBilling(device)
  if (pro) await billing.steer({ entitlement: proUntil(Date.parse('2099-01-01')) })
  const stores = createStores({
    device,
    billing,
    crashReporter: null,
    cloud: null,
    widgets: null,
    ...services,
  })
  const stop = stores.start()
  onTestFinished(stop)
  await settle()
  return {
    stores,
    device,
    billing,
    stop,
    commit: stores.planner.getState().commit,
    tables: () => stores.planner.getState().tables,
  }
}
