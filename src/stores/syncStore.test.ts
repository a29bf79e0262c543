import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { aMember, aTeam } from '@test/builders'
import { launch } from '@test/fakeDevice'
import { createMemoryClient } from '@test/sync/memoryBackend'
import { createMemoryServer } from '@test/sync/memoryServer'
import { SAMPLE_EDITS, SAMPLE_RECORDS } from '@test/sync/sampleRecords'
import { createCloud, launchDevice, launchSignedInDevice, waitUntil } from '@test/sync/syncDevice'
import { DAY_MS } from '@/constants/limits'
import { MAX_COMMIT_DELAY_MS } from '@/services/sync/pull'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { teamsOf } from '@/utils/plans'

const EMAIL = 'planner@example.com'

let server
let client

const launchPhone = (options) => launchSignedInDevice(client, { edits: SAMPLE_EDITS, ...options })
const renameTeam = (device, name) => device.commit([edit('teams', 'team', { name })])
const getServerRecord = (name, id) => server.getUserData(EMAIL).collections[name].get(id)?.fields

beforeEach(() => {
  vi.useFakeTimers()
  server = createMemoryServer()
  client = createMemoryClient(server, EMAIL)
})
afterEach(() => vi.useRealTimers())

describe('the cloud module', () => {
  test('is not loaded by a signed-out launch', async () => {
    const loadModule = vi.fn()
    const { stores } = await launch({ cloud: { providers: ['google'], loadModule } })
    await vi.advanceTimersByTimeAsync(1000)
    expect(stores.sync.getState().status.kind).toBe('signedOut')
    expect(loadModule).not.toHaveBeenCalled()
  })

  test('is loaded again after a failure', async () => {
    const phone = await launchPhone()
    phone.stop()
    const cloud = createCloud(client.backend)
    vi.spyOn(cloud, 'loadModule').mockRejectedValueOnce(new Error('Network error'))

    const { stores } = await launch({ cloud, device: phone.device })

    await waitUntil(() => expect(stores.sync.getState().status.kind).toBe('failed'))
    await vi.advanceTimersByTimeAsync(20_000)
    expect(stores.sync.getState().status.kind).toBe('upToDate')
  })
})

describe('uploads', () => {
  test('wait while offline, also across a restart', async () => {
    const phone = await launchPhone()
    client.setOnline(false)
    phone.commit([aMember('Ben'), aMember('Carla')])

    const restarted = await phone.restart()
    await restarted.waitForStatus('offline')

    expect(restarted.getStatus().pendingCount).toBe(2)
    expect(restarted.traffic.connectionCount).toBe(0)
  })

  test('include an edit that is made while the previous one is in flight', async () => {
    const phone = await launchPhone()
    client.network.getLatency = () => 1000
    renameTeam(phone, 'First')
    await vi.advanceTimersByTimeAsync(1500)
    renameTeam(phone, 'Second')
    await vi.advanceTimersByTimeAsync(5000)
    expect(getServerRecord('teams', 'team').name).toBe('Second')
  })

  test('adopt the server’s record when a write is denied as stale', async () => {
    const phone = await launchPhone()
    const documents = server.getUserData(EMAIL).collections.teams
    const newerTeam = { ...SAMPLE_RECORDS.teams, name: 'Newer', updatedAt: phone.device.time + 10 }
    // Set directly, so that no listener delivers it.
    documents.set('team', { ...documents.get('team'), fields: newerTeam })

    renameTeam(phone, 'Stale')
    await phone.waitForStatus('upToDate')

    expect(phone.getRecord('teams', 'team')).toEqual(newerTeam)
  })

  test('keep the local object when acknowledged, so that no view is recomputed', async () => {
    const phone = await launchPhone()
    renameTeam(phone, 'Renamed')
    const teams = teamsOf(phone.tables())
    await vi.advanceTimersByTimeAsync(1000)
    expect(phone.getStatus().kind).toBe('upToDate')
    expect(teamsOf(phone.tables())).toBe(teams)
  })

  test('stop while another tab owns the storage', async () => {
    const phone = await launchPhone()
    phone.stores.replica.close()
    expect(server.getUserData(EMAIL).listeners.size).toBe(0)
  })
})

describe('a bulk upload', () => {
  const members = Array.from({ length: 300 }, (_, index) => aMember(`Member${index}`))

  test('runs without collection listeners', async () => {
    const phone = await launchPhone()
    client.network.getLatency = () => 500
    phone.commit(members)
    await vi.advanceTimersByTimeAsync(5500)
    expect(phone.getStatus().pendingCount).toBe(50)
    expect(server.getUserData(EMAIL).listeners.size).toBe(1)
  })

  test('is followed by the changes of other devices', async () => {
    const phone = await launchPhone({ edits: [aTeam(), ...members] })
    const tablet = await launchSignedInDevice(createMemoryClient(server, EMAIL))
    await vi.advanceTimersByTimeAsync(MAX_COMMIT_DELAY_MS + 1000)

    tablet.commit([aMember('Ben')])

    await phone.waitForRecord('members', 'ben')
    expect(phone.traffic.readCount).toBe(members.length + 2)
  })
})

describe('a denied record', () => {
  let phone
  let deniedId

  beforeEach(async () => {
    deniedId = 'ben'
    phone = await launchPhone({
      connectionOverrides: (connection) => ({
        writeRecord: async (name, record, epoch) =>
          record.id === deniedId ? 'denied' : connection.writeRecord(name, record, epoch),
      }),
    })
    phone.commit([aMember('Ben')])
    await phone.waitForStatus('denied')
  })

  test('does not block the queue', async () => {
    phone.commit([aMember('Carla')])
    await vi.advanceTimersByTimeAsync(100)
    expect(getServerRecord('members', 'carla')).toBeDefined()
    expect(phone.getStatus()).toEqual({ kind: 'denied', recordCount: 1 })
  })

  test('is retried until the server accepts it', async () => {
    deniedId = null
    await vi.advanceTimersByTimeAsync(3000)
    expect(phone.getStatus().kind).toBe('upToDate')
  })
})

describe('an outage', () => {
  let phone

  beforeEach(async () => {
    phone = await launchPhone()
    client.network.isReachable = false
    renameTeam(phone, 'Renamed')
    await vi.advanceTimersByTimeAsync(3_600_000)
  })

  test('is reported with the number of pending edits', () => {
    expect(phone.getStatus()).toEqual({ kind: 'failed', pendingCount: 1 })
  })

  test('is retried with backoff', () => {
    expect(phone.traffic.connectionCount).toBeGreaterThan(15)
    expect(phone.traffic.connectionCount).toBeLessThan(35)
  })

  test.each([
    ['Retry', () => phone.actions.reconnect()],
    ['a return to the foreground', () => phone.device.setForeground(true)],
  ])('is retried at once on %s', async (_, triggerRetry) => {
    client.network.isReachable = true
    triggerRetry()
    await vi.advanceTimersByTimeAsync(200)
    expect(phone.getStatus().kind).toBe('upToDate')
  })
})

test('a connection that takes 30 seconds to open still completes', async () => {
  const phone = await launchDevice(client, {
    connectionOverrides(connection) {
      let timer
      return {
        watchAccount(onAccount, onError) {
          onAccount(null)
          timer = setTimeout(() => connection.watchAccount(onAccount, onError), 30_000)
        },
        close: () => clearTimeout(timer),
      }
    },
  })
  await phone.actions.signIn('google')
  await phone.waitForStatus('failed')

  await vi.advanceTimersByTimeAsync(120_000)
  expect(phone.getStatus().kind).toBe('upToDate')
})

describe('cursors', () => {
  test('let a restart skip the documents that the device uploaded', async () => {
    const phone = await launchPhone()
    await vi.advanceTimersByTimeAsync(MAX_COMMIT_DELAY_MS + 1000)

    const restarted = await phone.restart()
    await restarted.waitForStatus('upToDate')

    expect(restarted.traffic).toMatchObject({ readCount: 0, writeCount: 0 })
  })

  test('do not skip a document that commits after a newer one', async () => {
    const requestTime = Date.now()
    const phone = await launchPhone()
    await vi.advanceTimersByTimeAsync(1000)
    client.setOnline(false)
    const lateTeam = { ...SAMPLE_RECORDS.teams, id: 'late' }
    server.getUserData(EMAIL).writeRecord('teams', lateTeam, 0, requestTime)

    client.setOnline(true)
    await phone.waitForStatus('upToDate')

    expect(phone.getRecord('teams', 'late')).toEqual(lateTeam)
  })
})

describe('the purge', () => {
  const DELETED_TEAM = [aTeam(), aMember('Asha'), deletion('teams', 'team')]
  const getStoredText = (device) => [...device.storage.values.values()].join()

  test.each([
    ['in a build without a cloud', () => null],
    ['before any sign-in', () => createCloud(client.backend)],
  ])('runs at launch %s', async (_, getCloud) => {
    const { device, stop } = await launch({ edits: DELETED_TEAM })
    stop()
    device.time += 30 * DAY_MS

    await launch({ device, cloud: getCloud() })
    await vi.advanceTimersByTimeAsync(100)

    expect(getStoredText(device)).not.toMatch(/Checkout|Asha/)
  })

  describe('after signing out', () => {
    let phone

    beforeEach(async () => {
      phone = await launchPhone({ edits: DELETED_TEAM })
      await phone.actions.signOut()
      phone.device.time += 30 * DAY_MS
      phone.device.setForeground(true)
      await vi.advanceTimersByTimeAsync(100)
    })

    test('erases the deleted record', () => {
      expect(getStoredText(phone.device)).not.toContain('Checkout')
    })

    test('loses nothing that another device restored', async () => {
      const tablet = await launchSignedInDevice(createMemoryClient(server, EMAIL))
      tablet.commit([edit('teams', 'team', { deleted: false })])
      await tablet.waitForStatus('upToDate')

      await phone.actions.signIn('google')
      await phone.waitForStatus('upToDate')

      expect(phone.getRecord('teams', 'team')).toMatchObject({ name: 'Checkout', deleted: false })
      expect(phone.getRecord('members', 'asha').name).toBe('Asha')
    })
  })
})

describe('eraseDevice in a build without a cloud', () => {
  test('removes the records from storage', async () => {
    const { stores, device } = await launch({ edits: SAMPLE_EDITS })
    stores.sync.getState().eraseDevice()
    await stores.replica.flush()
    expect(teamsOf((await launch({ device })).tables())).toEqual([])
  })

  test('withdraws a pending Undo', async () => {
    const { stores, commit } = await launch({ edits: SAMPLE_EDITS })
    commit([deletion('members', 'asha')], { undoable: 'Member deleted' })
    stores.sync.getState().eraseDevice()
    expect(stores.notices.getState().notice.action).toBeUndefined()
  })
})
