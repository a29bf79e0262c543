import { doc, setDoc, Timestamp, updateDoc } from 'firebase/firestore'
import { beforeEach, describe, expect, test } from 'vitest'
import { DAY_MS } from '@/constants/limits'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { aTask } from '../builders'
import { createTestEmail } from '../emulatorEnvironment'
import { SAMPLE_EDITS, SAMPLE_RECORDS } from '../sync/sampleRecords'
import { launchDevice, launchSignedInDevice, waitUntil } from '../sync/syncDevice'
import { createEmulatorClient } from './emulatorClient'
import { readAccountDocuments, runAsAdmin, toDocument } from './rulesClient'

let email
let phone
const launchTablet = () => launchSignedInDevice(createEmulatorClient(email))

beforeEach(async () => {
  email = createTestEmail()
  phone = await launchSignedInDevice(createEmulatorClient(email), { edits: SAMPLE_EDITS })
})

test('records made before the first sign-in reach a second device', async () => {
  const tablet = await launchTablet()
  expect(Object.values(tablet.getRecords())).toEqual(Object.values(SAMPLE_RECORDS))
})

test('the later edit wins, although the earlier one arrives last', async () => {
  const tablet = await launchTablet()
  tablet.client.setOnline(false)
  tablet.commit([edit('teams', 'team', { name: 'Earlier' })])
  phone.device.time += 1000
  phone.commit([edit('teams', 'team', { name: 'Later' })])
  await phone.waitForStatus('upToDate')

  tablet.client.setOnline(true)
  await tablet.waitForStatus('upToDate')

  expect(tablet.getRecord('teams', 'team').name).toBe('Later')
  expect((await readAccountDocuments(phone.getUid()))['teams/team'].name).toBe('Later')
})

test('a name that ends in half of a surrogate pair syncs', async () => {
  const tablet = await launchTablet()
  phone.commit([edit('teams', 'team', { name: 'Launch 🚀'.slice(0, -1) })])

  for (const device of [phone, tablet]) {
    await device.waitForRecord('teams', 'team', { name: 'Launch \ufffd' })
    await device.waitForStatus('upToDate')
  }
})

describe('a device that is away for 40 days', () => {
  let tablet

  beforeEach(async () => {
    tablet = await launchSignedInDevice(createEmulatorClient(email), { pro: true })
    tablet.client.setOnline(false)
    tablet.commit([
      edit('teams', 'team', { name: 'Stale' }),
      edit('members', 'asha', { name: 'Stale' }),
      aTask('Written offline', 2, { id: 'offline', sprintId: null }),
    ])
    phone.device.time += DAY_MS
    phone.commit([deletion('teams', 'team')])
    await phone.waitForStatus('upToDate')

    phone.device.time += 39 * DAY_MS
    // The emulators' clock cannot be advanced.
    const fetchServerTime = async () => phone.device.time
    phone = await phone.restart({ connectionOverrides: () => ({ fetchServerTime }) })
    await phone.waitForStatus('upToDate')
    tablet.device.time += 40 * DAY_MS
    tablet.client.setOnline(true)
    await tablet.waitForStatus('upToDate')
  })

  test('does not bring back what was deleted and purged', async () => {
    expect(tablet.getRecord('teams', 'team').purged).toBe(true)
    expect(tablet.getRecord('members', 'asha').purged).toBe(true)
    await waitUntil(() => expect(phone.getRecords()).toEqual(tablet.getRecords()))
  })

  test('leaves no purged content on the server', async () => {
    const json = JSON.stringify(await readAccountDocuments(phone.getUid()))
    expect(json).not.toMatch(/Stale|Checkout|Asha|Sprint 1|Refunds|Holiday|startDate|capacity/)
  })

  test('still uploads its other edits', async () => {
    await phone.waitForRecord('tasks', 'offline', { title: 'Written offline' })
  })
})

describe('a malformed remote document', () => {
  const writeTask = (fields) =>
    runAsAdmin((database) =>
      setDoc(
        doc(database, 'users', phone.getUid(), 'tasks', 'malformed'),
        toDocument({ ...SAMPLE_RECORDS.tasks, id: 'malformed', ...fields }),
      ),
    )

  beforeEach(() => writeTask({ estimate: 'three' }))

  test('is reported while the rest syncs', async () => {
    const tablet = await launchDevice(createEmulatorClient(email))
    await tablet.actions.signIn('google')
    await tablet.waitForStatus('malformed')

    expect(tablet.getStatus().recordCount).toBe(1)
    expect(tablet.crashReporter.recordError).toHaveBeenCalledWith(
      new Error('Document tasks/malformed is malformed.'),
    )
    expect(Object.values(tablet.getRecords())).toEqual(Object.values(SAMPLE_RECORDS))
  })

  test('is still reported after a restart', async () => {
    await writeTask({ estimate: 'three', syncedAt: Timestamp.fromMillis(Date.now() - DAY_MS) })
    const tablet = await launchDevice(createEmulatorClient(email))
    await tablet.actions.signIn('google')
    await tablet.waitForStatus('malformed')

    const restarted = await tablet.restart()
    await restarted.waitForStatus('malformed')
  })

  test('syncs once it is corrected', async () => {
    await phone.waitForStatus('malformed')
    await writeTask({ estimate: 5 })
    await phone.waitForStatus('upToDate')
    expect(phone.getRecord('tasks', 'malformed').estimate).toBe(5)
  })
})

test('a restart with nothing changed reads no document and writes nothing', async () => {
  const uid = phone.getUid()
  const syncedAt = Timestamp.fromMillis(Date.now() - 600_000)
  const paths = Object.keys(await readAccountDocuments(uid))
  await runAsAdmin((database) =>
    Promise.all(paths.map((path) => updateDoc(doc(database, 'users', uid, path), { syncedAt }))),
  )
  const tablet = await launchTablet()
  expect(tablet.traffic.readCount).toBe(SAMPLE_EDITS.length)
  tablet.device.storage.written.length = 0

  const restarted = await tablet.restart()
  await restarted.waitForStatus('upToDate')

  expect(restarted.traffic).toMatchObject({ readCount: 0, writeCount: 0 })
  // The billing store records the time of its own check on every launch.
  expect(restarted.device.storage.written.filter((key) => key !== 'loadline.entitlement')).toEqual(
    [],
  )
})
