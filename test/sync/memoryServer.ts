import { isDeepStrictEqual } from 'node:util'
import { NEW_ACCOUNT } from '@/types/backend'
import { COLLECTIONS } from '@/types/records'
import { parseStored } from '@/utils/validate'

/** Restates `canReplace` of firestore.rules, independently of the client's merge code. */
function canReplace(record, epoch, stored) {
  if (!stored || stored.epoch !== epoch) return true
  if (record.updatedAt !== stored.fields.updatedAt)
    return record.updatedAt > stored.fields.updatedAt
  return (record.purged && !stored.fields.purged) || isDeepStrictEqual(record, stored.fields)
}

/** One user's documents. `listeners` are called after each change. */
function createUserData() {
  const data = {
    account: NEW_ACCOUNT,
    collections: Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()])),
    listeners: new Set(),
    setAccount(account) {
      data.account = account
      data.listeners.forEach((listener) => listener('account'))
    },
    writeRecord(name, record, epoch, syncedAt) {
      const documents = data.collections[name]
      const isAllowed =
        !data.account.closed &&
        epoch === data.account.epoch &&
        parseStored(name, record).ok &&
        canReplace(record, epoch, documents.get(record.id))
      if (!isAllowed) return 'denied'
      documents.set(record.id, { id: record.id, epoch, syncedAt, fields: record })
      data.listeners.forEach((listener) => listener(name))
      return 'accepted'
    },
    incrementEpoch(closed) {
      const { epoch, closed: wasClosed } = data.account
      if (!wasClosed) data.setAccount({ epoch: epoch + 1, cleanupPending: true, closed })
      return data.account
    },
    deleteOldDocuments({ epoch }) {
      for (const documents of Object.values(data.collections)) {
        for (const [id, document] of documents) if (document.epoch < epoch) documents.delete(id)
      }
      if (epoch === data.account.epoch) data.setAccount({ ...data.account, cleanupPending: false })
    },
  }
  return data
}

/** Firestore and its rules, in memory. backendContract.ts checks it against the emulator. */
export function createMemoryServer() {
  const users = new Map()
  return {
    getUserData(uid) {
      if (!users.has(uid)) users.set(uid, createUserData())
      return users.get(uid)
    },
  }
}
