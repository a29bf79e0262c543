import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing'
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  Timestamp,
} from 'firebase/firestore'
import { beforeEach, describe, test } from 'vitest'
import { COLLECTIONS } from '@/types/records'
import { buildStub, SAMPLE_RECORDS } from '../sync/sampleRecords'
import { createOwner, signedOutDatabase, otherUserDatabase, toDocument } from './rulesClient'

const OTHER_CLIENTS = [
  ['another user', otherUserDatabase],
  ['a signed-out client', signedOutDatabase],
]
const PRIVILEGED_FIELDS = [
  { isPro: true },
  { entitlement: { isPro: true } },
  { roles: ['admin'] },
  { accessRole: 'admin' },
]

let owner
beforeEach(() => {
  owner = createOwner()
})

describe.each(COLLECTIONS)('%s', (name) => {
  const record = SAMPLE_RECORDS[name]
  const newerRecord = { ...record, updatedAt: record.updatedAt + 1 }
  const getReference = (database) => doc(database, owner.accountPath, name, record.id)

  test('allows the owner to create, update, get and list', async () => {
    await assertSucceeds(owner.writeRecord(name, record))
    await assertSucceeds(owner.writeRecord(name, newerRecord))
    await assertSucceeds(getDoc(getReference(owner.database)))
    await assertSucceeds(getDocs(collection(owner.database, owner.accountPath, name)))
  })

  test('allows the owner to delete only documents of an earlier epoch', async () => {
    await owner.writeRecord(name, record)
    await assertFails(deleteDoc(getReference(owner.database)))
    await owner.writeAccount({ epoch: 1 })
    await assertSucceeds(deleteDoc(getReference(owner.database)))
  })

  test.each(OTHER_CLIENTS)('denies %s every operation', async (_, database) => {
    await assertFails(setDoc(getReference(database), toDocument(record)))
    await owner.writeRecord(name, record)
    await assertFails(getDoc(getReference(database)))
    await assertFails(getDocs(collection(database, owner.accountPath, name)))
    await assertFails(getDocs(collectionGroup(database, name)))
    await assertFails(setDoc(getReference(database), toDocument(newerRecord)))
    await owner.writeAccount({ epoch: 1 })
    await assertFails(deleteDoc(getReference(database)))
  })

  test('denies a stale write', async () => {
    await owner.writeRecord(name, newerRecord)
    await assertFails(owner.writeRecord(name, record))
  })

  test('allows an equal updatedAt only for an identical record', async () => {
    await owner.writeRecord(name, record)
    await assertSucceeds(owner.writeRecord(name, record))
    await assertFails(owner.writeRecord(name, { ...record, deleted: true }))
  })

  test('denies an unknown field', async () => {
    await assertFails(owner.writeRecord(name, { ...record, note: 'text' }))
  })

  test('denies an entitlement, isPro and an access role', async () => {
    for (const fields of PRIVILEGED_FIELDS) {
      await assertFails(owner.writeRecord(name, { ...record, ...fields }))
    }
  })

  test('denies a wrong type in each field', async () => {
    for (const field of Object.keys(toDocument(record))) {
      const document = toDocument({ ...record, [field]: { nested: true } })
      await assertFails(setDoc(getReference(owner.database), document))
    }
  })

  test('allows only the current epoch', async () => {
    await owner.writeAccount({ epoch: 1 })
    await assertFails(owner.writeRecord(name, { ...record, epoch: 0 }))
    await assertFails(owner.writeRecord(name, { ...record, epoch: 2 }))
    await assertSucceeds(owner.writeRecord(name, { ...record, epoch: 1 }))
  })
})

describe('records', () => {
  const task = SAMPLE_RECORDS.tasks

  test('denies a syncedAt that is not the server time', async () => {
    await assertFails(owner.writeRecord('tasks', { ...task, syncedAt: Timestamp.fromMillis(1) }))
  })

  test('allows a stub to replace its record, and not the reverse', async () => {
    await owner.writeRecord('tasks', task)
    await assertSucceeds(owner.writeRecord('tasks', buildStub(task, 'sprint')))
    await assertFails(owner.writeRecord('tasks', task))
  })

  test('denies a stub that keeps content', async () => {
    await assertFails(owner.writeRecord('tasks', { ...buildStub(task), title: task.title }))
  })

  test('denies a role on the settings document', async () => {
    await assertFails(owner.writeRecord('settings', { ...SAMPLE_RECORDS.settings, role: 'admin' }))
  })

  test('denies a second settings document', async () => {
    await assertFails(owner.writeRecord('settings', { id: 'entitlement', updatedAt: 1 }))
  })

  test.each(['entitlements', 'roles'])('denies a collection named %s', async (name) => {
    await assertFails(owner.writeRecord(name, buildStub(task)))
    await assertFails(setDoc(doc(owner.database, name, 'pro'), { isPro: true }))
  })
})

describe('the account document', () => {
  test.each(OTHER_CLIENTS)('denies %s every operation', async (_, database) => {
    const reference = doc(database, owner.accountPath)
    await assertFails(setDoc(reference, { epoch: 1, cleanupPending: true, closed: false }))
    await owner.writeAccount({ epoch: 1 })
    await assertFails(getDoc(reference))
    await assertFails(getDocs(collection(database, 'users')))
    await assertFails(setDoc(reference, { epoch: 2, cleanupPending: true, closed: false }))
    await assertFails(deleteDoc(reference))
  })

  test('denies an entitlement, isPro and an access role', async () => {
    for (const fields of [...PRIVILEGED_FIELDS, { role: 'admin' }]) {
      await assertFails(owner.writeAccount({ epoch: 1, ...fields }))
    }
  })

  test('allows the epoch to rise only by one', async () => {
    await assertSucceeds(owner.writeAccount({ epoch: 1 }))
    await assertFails(owner.writeAccount({ epoch: 3 }))
    await assertFails(owner.writeAccount({ epoch: 0 }))
    await assertFails(owner.writeAccount({ epoch: 0, cleanupPending: false }))
  })

  test('denies its deletion, which would reset the epoch', async () => {
    await owner.writeAccount({ epoch: 1 })
    await assertFails(deleteDoc(doc(owner.database, owner.accountPath)))
  })

  test('denies record writes once it is closed', async () => {
    await owner.writeAccount({ epoch: 1, closed: true })
    await assertFails(owner.writeRecord('teams', { ...SAMPLE_RECORDS.teams, epoch: 1 }))
  })

  test('denies reopening', async () => {
    await owner.writeAccount({ epoch: 1, closed: true })
    await assertFails(owner.writeAccount({ epoch: 2 }))
    await assertFails(owner.writeAccount({ epoch: 1, cleanupPending: false }))
  })
})
