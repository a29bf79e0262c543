import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { DAY_MS } from '@/constants/limits'
import { settingsEdit } from '@/utils/edits/recordEdits'
import { groupBy } from '@/utils/lists'
import { aMember, anAllocation, aSprint, aTask, aTeam, NOW } from '../builders'
import { createMemoryClient } from './memoryBackend'
import { createMemoryServer } from './memoryServer'
import { createSimulatedDevice } from './simulatedDevice'

const HISTORY_COUNT = 1000
const EMAIL = 'planner@example.com'
/** Longer than the request timeout plus the longest backoff. */
const RECOVERY_MS = 400_000

/** Few records, so that the devices often edit the same one. Each builder sets every field. */
const EDIT_BUILDERS = {
  team: (value) => aTeam({ name: `Team ${value}` }),
  member: (value) => aMember('Asha', { role: `Role ${value}` }),
  sprint: (value) => aSprint({ name: `Sprint ${value}` }),
  allocation: (value) => anAllocation('asha', value),
  task: (value) => aTask('Task', value, { id: 'task', sortIndex: 0 }),
  backlogTask: (value) => aTask('Task', value, { id: 'backlog', sprintId: null, sortIndex: 1 }),
  settings: (value) => settingsEdit({ theme: value % 2 ? 'dark' : 'light' }),
}

const target = fc.constantFrom(...Object.keys(EDIT_BUILDERS))
const deletableTarget = target.filter((name) => name !== 'settings')

function defineStep(weight, kind, fields = {}) {
  const arbitrary = fc.record({
    kind: fc.constant(kind),
    deviceIndex: fc.constantFrom(0, 1, 2),
    pauseMs: fc.constantFrom(0, 1, 40, 80, 500, 5000, 130_000),
    ...fields,
  })
  return { weight, arbitrary }
}

const step = fc.oneof(
  defineStep(8, 'edit', { target }),
  defineStep(2, 'editOnEveryDevice', { target }),
  defineStep(3, 'delete', { target: deletableTarget }),
  defineStep(5, 'setNetwork', {
    condition: fc.constantFrom('healthy', 'healthy', 'offline', 'outage', 'losesAcknowledgements'),
  }),
  defineStep(3, 'crash'),
  defineStep(1, 'skip31Days'),
)

const clockSkew = fc.constantFrom(0, 0, 0, -3 * DAY_MS, -90_000, 90_000, 3 * DAY_MS)

const history = fc.record({
  steps: fc.array(step, { minLength: 10, maxLength: 40 }),
  clockSkews: fc.tuple(clockSkew, clockSkew, clockSkew),
  latencies: fc.array(fc.constantFrom(1, 5, 20, 60, 400, 4000), { minLength: 5 }),
})

function setNetworkCondition({ client }, condition) {
  client.network.isReachable = condition !== 'outage'
  client.network.losesAcknowledgements = condition === 'losesAcknowledgements'
  client.setOnline(condition !== 'offline')
}

/** Runs the steps, and returns every record version that an edit produced. */
async function runSteps(steps, devices) {
  const versions = []
  function commitEdit(device, name, deleted) {
    const edit = EDIT_BUILDERS[name](versions.length)
    const version = device.commitEdit({ ...edit, fields: { ...edit.fields, deleted } })
    if (version) versions.push(version)
  }

  for (const { kind, deviceIndex, target: name, condition, pauseMs } of steps) {
    const device = devices[deviceIndex]
    if (kind === 'edit' || kind === 'delete') commitEdit(device, name, kind === 'delete')
    if (kind === 'editOnEveryDevice') devices.forEach((each) => commitEdit(each, name, false))
    if (kind === 'setNetwork') setNetworkCondition(device, condition)
    if (kind === 'skip31Days') vi.setSystemTime(Date.now() + 31 * DAY_MS)
    if (kind === 'crash') {
      device.crashProcess()
      device.startProcess()
    }
    await vi.advanceTimersByTimeAsync(pauseMs)
  }
  return versions
}

function getServerRecords(server) {
  const entries = Object.entries(server.getUserData(EMAIL).collections).flatMap(
    ([name, documents]) => [...documents].map(([id, { fields }]) => [`${name}/${id}`, fields]),
  )
  return Object.fromEntries(entries)
}

/** An edit that a crash kept out of storage may be lost. No other edit may lose to an earlier one. */
function expectLatestEdit(finalRecord, versions, deletedIds) {
  for (const { record } of versions.filter(({ isDurable }) => isDurable)) {
    expect(finalRecord?.updatedAt).toBeGreaterThanOrEqual(record.updatedAt)
  }
  if (!finalRecord) return
  const candidates = versions
    .map(({ record }) => record)
    .filter(({ updatedAt }) => updatedAt === finalRecord.updatedAt)
  expect(candidates).not.toEqual([])
  if (!finalRecord.purged) expect(candidates).toContainEqual(finalRecord)
  else if (finalRecord.parentId !== null) expect(deletedIds).toContain(finalRecord.parentId)
  else expect(candidates).toContainEqual(expect.objectContaining({ deleted: true }))
}

/** The ids that were deleted at some point, by themselves or with their team. */
function listDeletedIds(versions) {
  const ids = versions.filter(({ record }) => record.deleted).map(({ record }) => record.id)
  return ids.includes('team') ? [...ids, 'asha', 'sprint'] : ids
}

beforeEach(() => {
  vi.useFakeTimers()
  vi.spyOn(Math, 'random').mockReturnValue(0.5)
})

afterEach(() => {
  vi.useRealTimers()
  vi.restoreAllMocks()
})

test('three devices converge on the latest edit of each record', { timeout: 300_000 }, async () => {
  const coverage = { equalTimestamps: 0, interruptedWrites: 0, purges: 0 }

  async function checkHistory({ steps, clockSkews, latencies }) {
    vi.clearAllTimers()
    vi.setSystemTime(NOW)
    const server = createMemoryServer()
    let requestCount = 0
    const devices = clockSkews.map((clockSkewMs) => {
      const client = createMemoryClient(server, EMAIL)
      client.network.getLatency = () => latencies[requestCount++ % latencies.length]
      void client.backend.auth.signIn('google')
      return createSimulatedDevice(client, clockSkewMs)
    })
    await vi.advanceTimersByTimeAsync(0)

    const versions = await runSteps(steps, devices)
    for (const device of devices) setNetworkCondition(device, 'healthy')
    await vi.advanceTimersByTimeAsync(RECOVERY_MS)

    const serverRecords = getServerRecords(server)
    for (const device of devices) {
      expect(device.getStatus().kind).toBe('upToDate')
      expect(device.getRecords()).toEqual(serverRecords)
    }
    for (const [path, recordVersions] of groupBy(versions, (version) => version.path)) {
      expectLatestEdit(serverRecords[path], recordVersions, listDeletedIds(versions))
    }

    const timestamps = new Set(versions.map(({ path, record }) => `${path}@${record.updatedAt}`))
    if (timestamps.size < versions.length) coverage.equalTimestamps++
    if (versions.some(({ isDurable }) => !isDurable)) coverage.interruptedWrites++
    if (Object.values(serverRecords).some(({ purged }) => purged)) coverage.purges++
  }

  await fc.assert(fc.asyncProperty(history, checkHistory), { seed: 3, numRuns: HISTORY_COUNT })

  for (const [name, historyCount] of Object.entries(coverage)) {
    expect(historyCount, `histories with ${name}`).toBeGreaterThan(HISTORY_COUNT / 10)
  }
})
