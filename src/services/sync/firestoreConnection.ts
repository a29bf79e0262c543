import {
  collection,
  deleteField,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  terminate,
  Timestamp,
  where,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore'
import { NEW_ACCOUNT, type Account, type Connection, type RemoteDocument } from '@/types/backend'
import type { Unsubscribe } from '@/types/device'
import { COLLECTIONS } from '@/types/records'
import { isStub } from '@/utils/tables'
import { getErrorCode, withTimeout } from './errors'
import { listenInPages, WITH_METADATA } from './pagedListener'

const DELETE_BATCH_SIZE = 200

function toAccount(snapshot: DocumentSnapshot): Account {
  return { ...NEW_ACCOUNT, ...snapshot.data() }
}

function toRemoteDocument(snapshot: QueryDocumentSnapshot): RemoteDocument {
  const { epoch, syncedAt, ...fields }: Record<string, unknown> = snapshot.data()
  return {
    id: snapshot.id,
    epoch: typeof epoch === 'number' ? epoch : 0,
    syncedAt: syncedAt instanceof Timestamp ? Math.ceil(syncedAt.toMillis()) : 0,
    fields,
  }
}

/**
 * The connection owns `database` and terminates it on `close`. That discards the SDK's own write
 * queue, cache and backoff, so the replica's pending flags are the only queue.
 */
export function openFirestoreConnection(
  database: Firestore,
  uid: string,
  fetchServerTime: Connection['fetchServerTime'],
): Connection {
  const accountReference = doc(database, 'users', uid)
  const subscriptions: Unsubscribe[] = []

  return {
    fetchServerTime,

    watchAccount(onAccount, onError) {
      function handleSnapshot(snapshot: DocumentSnapshot): void {
        const { fromCache, hasPendingWrites } = snapshot.metadata
        if (fromCache) onAccount(null)
        else if (!hasPendingWrites) onAccount(toAccount(snapshot))
      }
      subscriptions.push(onSnapshot(accountReference, WITH_METADATA, handleSnapshot, onError))
    },

    watchCollection(name, cursor, onDocuments, onError) {
      const afterCursor = where('syncedAt', '>', Timestamp.fromMillis(cursor))
      const changesQuery = query(
        collection(accountReference, name),
        afterCursor,
        orderBy('syncedAt'),
      )
      const unsubscribe = listenInPages(
        changesQuery,
        (documents) => onDocuments(documents.map(toRemoteDocument)),
        onError,
      )
      subscriptions.push(unsubscribe)
      return unsubscribe
    },

    async writeRecord(name, record, epoch) {
      const reference = doc(accountReference, name, record.id)
      const fields = { ...record, epoch, syncedAt: serverTimestamp() }
      // A stub replaces the document, which erases its content. A record may be replacing a stub.
      const withoutStubFields = { ...fields, purged: deleteField(), parentId: deleteField() }
      try {
        if (isStub(record)) await setDoc(reference, fields)
        else await setDoc(reference, withoutStubFields, { merge: true })
        return 'accepted'
      } catch (error) {
        const code = getErrorCode(error)
        if (code === 'permission-denied' || code === 'invalid-argument') return 'denied'
        throw error
      }
    },

    async fetchDocument(name, id) {
      const snapshot = await getDocFromServer(doc(accountReference, name, id))
      const isConfirmed = !snapshot.metadata.hasPendingWrites
      return snapshot.exists() && isConfirmed ? toRemoteDocument(snapshot) : null
    },

    // Unlike `setDoc`, a transaction fails while offline, so it cannot commit unnoticed later.
    incrementEpoch: ({ closed }) =>
      runTransaction(database, async (transaction) => {
        const current = toAccount(await transaction.get(accountReference))
        if (current.closed) return current
        const next = { epoch: current.epoch + 1, cleanupPending: true, closed }
        transaction.set(accountReference, next)
        return next
      }),

    async deleteOldDocuments(account) {
      const isOld = where('epoch', '<', account.epoch)
      for (const name of COLLECTIONS) {
        const pageQuery = query(collection(accountReference, name), isOld, limit(DELETE_BATCH_SIZE))
        let page = await getDocsFromServer(pageQuery)
        while (!page.empty) {
          const batch = writeBatch(database)
          for (const document of page.docs) batch.delete(document.ref)
          await withTimeout(batch.commit())
          page = await getDocsFromServer(pageQuery)
        }
      }
      await withTimeout(setDoc(accountReference, { ...account, cleanupPending: false }))
    },

    close() {
      for (const unsubscribe of subscriptions) unsubscribe()
      void terminate(database)
    },
  }
}
