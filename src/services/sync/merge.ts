import type { RemoteDocument } from '@/types/backend'
import type { Parsed } from '@/types/fields'
import type { Collection, Stored } from '@/types/records'
import type { Entry, Tables } from '@/types/tables'
import { findEntry, isStub } from '@/utils/tables'
import { parseStored } from '@/utils/validate'

/** Mirrors `supersedes` in firestore.rules. */
export function supersedes(record: Stored, other: Stored): boolean {
  if (record.updatedAt !== other.updatedAt) return record.updatedAt > other.updatedAt
  return isStub(record) && !isStub(other)
}

export function parseDocument(collection: Collection, document: RemoteDocument): Parsed<Stored> {
  return parseStored(collection, { ...document.fields, id: document.id })
}

/**
 * Returns the entry that adopts `remoteRecord`, or null if the local entry stays as it is.
 * The server's copy wins a tie.
 */
export function mergeRemoteRecord(
  tables: Tables,
  collection: Collection,
  remoteRecord: Stored,
): Entry | null {
  const local = findEntry(tables, collection, remoteRecord.id)
  if (local && supersedes(local.record, remoteRecord)) return null
  // An echo of a local write keeps the local object, so that memoised views are not recomputed.
  if (local && JSON.stringify(local.record) === JSON.stringify(remoteRecord)) {
    return local.pending ? { ...local, pending: false } : null
  }
  return { collection, record: remoteRecord, pending: false }
}
