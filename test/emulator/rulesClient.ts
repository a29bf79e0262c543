import { randomUUID } from 'node:crypto'
import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { collection, doc, getDocs, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore'
import { afterAll } from 'vitest'
import { COLLECTIONS } from '@/types/records'

// The SDK logs every denied write, and these tests cause hundreds.
setLogLevel('silent')

const environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT })
afterAll(() => environment.cleanup())

export const otherUserDatabase = environment.authenticatedContext('other-user').firestore()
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
    writeRecord: (name, record) =>
      setDoc(doc(database, accountPath, name, record.id), toDocument(record)),
  }
}

/** Runs `operation` with a database that bypasses the rules, as the Firebase console does. */
export async function runAsAdmin(operation) {
  let result
  await environment.withSecurityRulesDisabled(async (context) => {
    result = await operation(context.firestore())
  })
  return result
}

/** The data of every document in an account, by `collection/id`. */
export function readAccountDocuments(uid) {
  return runAsAdmin(async (database) => {
    const documents = {}
    for (const name of COLLECTIONS) {
      const snapshot = await getDocs(collection(database, 'users', uid, name))
      for (const document of snapshot.docs) documents[`${name}/${document.id}`] = document.data()
    }
    return documents
  })
}
