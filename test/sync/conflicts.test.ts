import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { DAY_MS } from '@/constants/limits'
import { listLiveRecords } from '@/utils/backup/liveRecords'
import { planRestore } from '@/utils/backup/planRestore'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { aMember, anAllocation, aSprint, aTask, aTeam, NOW, summaryIn } from '../builders'
import { createMemoryClient } from './memoryBackend'
import { createMemoryServer } from './memoryServer'
import { launchDevice, launchSignedInDevice } from './syncDevice'

// A finished sprint with 20 points planned and 12 done.
const EDITS = [
  aTeam(),
  aMember('Asha'),
  aSprint({ startDate: '2027-02-15', endDate: '2027-02-26' }),
  aSprint({ id: 'next' }),
  anAllocation('asha', 20),
  aTask('Login', 12, { id: 'login', status: 'done' }),
  aTask('Search', 5, { id: 'search' }),
  aTask('Export', 3, { id: 'export' }),
]

let server
let phone
let backup

const createClient = () => createMemoryClient(server, 'planner@example.com')
const waitForSync = () => vi.advanceTimersByTimeAsync(3000)
const getWorkload = (app) => summaryIn(app.tables()).workload
const carryTask = (app, id) =>
  app.commit([edit('tasks', id, { sprintId: 'next' })], { intent: 'carry' })
const restoreBackup = (app) =>
  app.commit(planRestore(app.tables(), backup).missingEdits, { intent: 'restore' })

async function signIn(app) {
  await app.actions.signIn('google')
  await waitForSync()
}

async function goOnline(app) {
  await waitForSync()
  app.client.setOnline(true)
  await waitForSync()
}

beforeEach(async () => {
  vi.useFakeTimers({ now: NOW })
  server = createMemoryServer()
  phone = await launchSignedInDevice(createClient(), { edits: EDITS, pro: true })
  backup = listLiveRecords(phone.tables())
  phone.device.time += 1000
})
afterEach(() => vi.useRealTimers())

describe('a restore on a new, signed-out device', () => {
  let tablet

  beforeEach(async () => {
    tablet = await launchDevice(createClient(), { pro: true })
    tablet.device.time += DAY_MS
  })

  test('loses to a newer edit in the account', async () => {
    phone.commit([edit('teams', 'team', { name: 'Payments' })])
    restoreBackup(tablet)
    await signIn(tablet)
    expect(tablet.getRecord('teams', 'team').name).toBe('Payments')
  })

  test('deletes nothing from the account if it is undone before sign-in', async () => {
    restoreBackup(tablet).undo()
    await signIn(tablet)
    expect(listLiveRecords(phone.tables())).toEqual(backup)
  })

  test('deletes nothing from the account if Undo is pressed after sign-in', async () => {
    const { undo } = restoreBackup(tablet)
    await signIn(tablet)
    undo()
    await waitForSync()
    expect(listLiveRecords(phone.tables())).toEqual(backup)
  })

  test('leaves no record in storage after Undo', async () => {
    restoreBackup(tablet).undo()
    expect((await tablet.restart()).getRecords()).toEqual({})
  })
})

test('an undone restore on a device that signed out deletes nothing from the account', async () => {
  const tablet = await launchSignedInDevice(createClient(), { pro: true })
  await tablet.actions.signOut()
  phone.commit([aTeam({ id: 'platform' })])
  backup = listLiveRecords(phone.tables())
  restoreBackup(tablet).undo()
  await signIn(tablet)
  expect(phone.getRecord('teams', 'platform').deleted).toBe(false)
})

test('a second restore after Undo brings back the carried work', async () => {
  carryTask(phone, 'search')
  backup = listLiveRecords(phone.tables())
  const otherClient = createMemoryClient(server, 'other@example.com')
  const tablet = await launchSignedInDevice(otherClient, { pro: true })
  restoreBackup(tablet).undo()
  restoreBackup(tablet)
  expect(getWorkload(tablet)).toMatchObject({ planned: 20, carried: 5 })
})

describe('an offline device', () => {
  let tablet

  beforeEach(async () => {
    tablet = await launchSignedInDevice(createClient(), { pro: true })
    tablet.client.setOnline(false)
    tablet.device.time += 5000
  })

  test('adds a member without erasing the work that another device carried', async () => {
    carryTask(phone, 'search')
    tablet.commit([aMember('Carla')])
    await goOnline(tablet)
    expect(getWorkload(phone)).toMatchObject({ planned: 20, carried: 5 })
  })

  test('carries a task without erasing the one that another device carried', async () => {
    carryTask(phone, 'search')
    carryTask(tablet, 'export')
    await goOnline(tablet)
    expect(getWorkload(phone)).toMatchObject({ planned: 20, carried: 8 })
  })

  test('restores a team without overwriting a later edit of its task', async () => {
    phone.commit([edit('tasks', 'search', { estimate: 13 })])
    tablet.commit([deletion('teams', 'team')])
    restoreBackup(tablet)
    await goOnline(tablet)
    expect(tablet.getRecord('tasks', 'search').estimate).toBe(13)
  })

  test('restores a team with all its children although another device purges them', async () => {
    phone.commit([aTask('Not in the backup', 2)])
    phone.commit([deletion('teams', 'team')])
    await goOnline(tablet)
    tablet.client.setOnline(false)
    restoreBackup(tablet)
    tablet.commit([aTask('Added after the restore', 1)])

    phone.device.time += 31 * DAY_MS
    vi.setSystemTime(phone.device.time)
    phone.actions.reconnect()
    await phone.waitForRecord('tasks', 'login', { purged: true })
    await goOnline(tablet)
    expect(getWorkload(phone)).toMatchObject({ planned: 23, capacity: 20 })
  })
})

test('a device whose clock is 40 days ahead does not purge a recent deletion', async () => {
  phone.commit([deletion('members', 'asha')])
  await waitForSync()
  const tablet = await launchDevice(createClient())
  tablet.device.time += 40 * DAY_MS
  await signIn(tablet)
  expect(phone.getRecord('members', 'asha')).toMatchObject({ name: 'Asha', deleted: true })
})
