import { randomUUID } from 'node:crypto'
import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore'
import { afterAll } from 'vitest'

// The SDK logs every denied write, and these tests cause hundreds.
setLogLevel('silent')

const environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT })
afterAll(() => environment.cleanup())

export const strangerDatabase = environment.authenticatedContext('stranger').firestore()
export const signedOutDatabase = environment.unauthenticatedContext().firestore()

export function toDocument(record) {
  return { epoch: 0, syncedAt: serverTimestamp(), ...record }
}

/** A client that is signed in to a new, empty account. */
export function createOwner() {
  const uid = randomUUID()
  const database = environment.authenticatedContext(uid).firestore()
  const accountPath = `users/${uid}`
  return {
    database,
    accountPath,
    writeAccount: (fields) =>
      setDoc(doc(database, accountPath), { cleanupPending: true, closed: false, ...fields }),
    writeRecord: (collection, record) =>
      setDoc(doc(database, accountPath, collection, record.id), toDocument(record)),
  }
}
