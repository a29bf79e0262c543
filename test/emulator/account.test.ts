import { beforeEach, describe, expect, test } from 'vitest'
import { NO_LINK } from '@/types/replica'
import { edit } from '@/utils/edits/recordEdits'
import { aTask, aTeam } from '../builders'
import { createTestEmail } from '../emulatorEnvironment'
import { SAMPLE_EDITS } from '../sync/sampleRecords'
import { launchSignedInDevice } from '../sync/syncDevice'
import { createEmulatorClient } from './emulatorClient'
import { readAccountDocuments } from './rulesClient'

const RECORD_COUNT = SAMPLE_EDITS.length
const FAILING_CLEANUP = {
  connectionOverrides: () => ({
    deleteOldDocuments: () => Promise.reject(new Error('Interrupted')),
  }),
}

let email
let uid
let phone
const launchTablet = (options) => launchSignedInDevice(createEmulatorClient(email), options)
const listDocumentPaths = async (ownerId) => Object.keys(await readAccountDocuments(ownerId))

async function switchAccount(device, nextEmail) {
  await device.actions.signOut()
  device.client.email = nextEmail
  await device.actions.signIn('google')
}

beforeEach(async () => {
  email = createTestEmail()
  phone = await launchSignedInDevice(createEmulatorClient(email), { edits: SAMPLE_EDITS })
  uid = phone.getUid()
})

describe('a second account on the same device', () => {
  beforeEach(async () => {
    await switchAccount(phone, createTestEmail())
    await phone.waitForStatus('ownerMismatch')
    phone.commit([edit('teams', 'team', { name: 'Unsent' })])
  })

  test('gets none of the first account’s data', async () => {
    phone.actions.eraseDevice()
    phone.commit([aTeam({ id: 'second' })])
    await phone.waitForStatus('upToDate')

    expect(Object.keys(phone.getRecords())).toEqual(['teams/second'])
    expect(await listDocumentPaths(phone.getUid())).toEqual(['teams/second'])
    expect(await listDocumentPaths(uid)).toHaveLength(RECORD_COUNT)
  })

  test('leaves unsent edits for the first account', async () => {
    await switchAccount(phone, email)
    await phone.waitForStatus('upToDate')
    expect((await readAccountDocuments(uid))['teams/team'].name).toBe('Unsent')
  })

  test('does not release the first account’s records by being deleted', async () => {
    expect(await phone.actions.deleteAccount()).toEqual({ ok: true })
    expect(phone.stores.replica.state().link.ownerId).toBe(uid)
  })
})

describe('Delete all data', () => {
  test('removes more documents than fit in one batch', async () => {
    const tasks = Array.from({ length: 210 }, (_, index) => aTask(`Task ${index}`, 1))
    phone.commit(tasks, { intent: 'restore' })
    await phone.waitForStatus('upToDate')

    expect(await phone.actions.deleteAccountData()).toEqual({ ok: true })
    await phone.waitForStatus('upToDate')

    expect(phone.getRecords()).toEqual({})
    expect(await listDocumentPaths(uid)).toEqual([])
  })

  test('is refused while offline, and deletes nothing', async () => {
    phone.client.setOnline(false)
    expect(await phone.actions.deleteAccountData()).toEqual({ ok: false, reason: 'unreachable' })
    expect(Object.keys(phone.getRecords())).toHaveLength(RECORD_COUNT)
  })

  test('is completed by another device after an interruption', async () => {
    phone.client.setOnline(false)
    const tablet = await launchTablet(FAILING_CLEANUP)
    await tablet.actions.deleteAccountData()
    expect(await listDocumentPaths(uid)).toHaveLength(RECORD_COUNT)

    phone.client.setOnline(true)
    await phone.waitForStatus('upToDate')

    expect(await listDocumentPaths(uid)).toEqual([])
  })

  describe('while another device is offline', () => {
    let tablet

    beforeEach(async () => {
      tablet = await launchTablet()
      tablet.client.setOnline(false)
      await phone.actions.deleteAccountData()
      phone.commit([aTeam({ id: 'new' })])
      await phone.waitForStatus('upToDate')
    })

    test('erases that device when it reconnects', async () => {
      tablet.client.setOnline(true)
      await tablet.waitForStatus('upToDate')
      expect(Object.keys(tablet.getRecords())).toEqual(['teams/new'])
    })

    test('pauses that device if it has unsent edits, until it is erased', async () => {
      tablet.commit([edit('teams', 'team', { name: 'Unsent' })])
      tablet.client.setOnline(true)
      await tablet.waitForStatus('epochConflict')
      expect(tablet.getRecord('teams', 'team').name).toBe('Unsent')

      tablet.actions.eraseDevice()
      await tablet.waitForStatus('upToDate')

      expect(Object.keys(tablet.getRecords())).toEqual(['teams/new'])
      expect(await listDocumentPaths(uid)).toEqual(['teams/new'])
    })
  })

  test('does not erase a device that signs in for the first time afterwards', async () => {
    await phone.actions.deleteAccountData()
    await phone.waitForStatus('upToDate')
    await launchTablet({ edits: [aTeam({ id: 'local' })] })
    await phone.waitForRecord('teams', 'local')
  })
})

describe('Delete account', () => {
  test('deletes the documents and the user', async () => {
    expect(await phone.actions.deleteAccount()).toEqual({ ok: true })
    await phone.waitForStatus('signedOut')

    expect(await listDocumentPaths(uid)).toEqual([])
    expect((await launchTablet()).getUid()).not.toBe(uid)
  })

  test('leaves the local records ready for another account', async () => {
    await phone.actions.deleteAccount()
    await switchAccount(phone, createTestEmail())
    await phone.waitForStatus('upToDate')
    expect(await listDocumentPaths(phone.getUid())).toHaveLength(RECORD_COUNT)
  })

  test.each([
    ['cancelled', null],
    ['userMismatch', createTestEmail()],
  ])('deletes nothing if reauthentication ends as %s', async (reason, login) => {
    phone.client.email = login
    expect(await phone.actions.deleteAccount()).toEqual({ ok: false, reason })
    await phone.waitForStatus('upToDate')
    expect(await listDocumentPaths(uid)).toHaveLength(RECORD_COUNT)
  })

  test('can be completed after an interruption and a restart', async () => {
    phone.stop()
    const tablet = await launchTablet(FAILING_CLEANUP)
    expect((await tablet.actions.deleteAccount()).ok).toBe(false)

    const restarted = await tablet.restart()
    await restarted.waitForStatus('accountClosed')
    expect(await restarted.actions.deleteAccount()).toEqual({ ok: true })

    expect(await listDocumentPaths(uid)).toEqual([])
    expect(Object.keys(restarted.getRecords())).toHaveLength(RECORD_COUNT)
    expect(restarted.stores.replica.state().link).toEqual(NO_LINK)
  })

  test('signs out a device that was offline, and keeps its records', async () => {
    const tablet = await launchTablet()
    tablet.client.setOnline(false)
    await phone.actions.deleteAccount()

    tablet.client.setOnline(true)
    await tablet.waitForStatus('signedOut')

    expect(Object.keys(tablet.getRecords())).toHaveLength(RECORD_COUNT)
  })
})
