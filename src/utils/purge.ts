import { DAY_MS, PURGE_AFTER_DAYS } from '@/constants/limits'
import { COLLECTIONS, type Collection, type Stored, type Stub } from '@/types/records'
import type { Entry, Tables } from '@/types/tables'
import { createDeletedParentFinders } from './cascade'
import { allEntries, isStub } from './tables'

function hasExpired(record: Stored, now: number): boolean {
  return isStub(record) || (record.deleted && now - record.updatedAt >= PURGE_AFTER_DAYS * DAY_MS)
}

/** The stub keeps the record's `updatedAt`, so that it never overrides a later edit. */
function buildStubEntry({ collection, record }: Entry, parentId: string | null): Entry {
  const { id, updatedAt } = record
  const stub: Stub = { id, updatedAt, deleted: true, purged: true, parentId }
  if (collection === 'members' && 'personId' in record && record.personId) {
    stub.personId = record.personId
  }
  return { collection, record: stub, pending: true }
}

/**
 * Returns the stubs that replace records deleted at least PURGE_AFTER_DAYS before `now`. With
 * `cascade`, it includes their children. Cascade only if `tables` has every device's edits,
 * because another device may have restored the parent.
 */
export function buildPurgeEntries(
  tables: Tables,
  now: number,
  { cascade }: { cascade: boolean },
): Entry[] {
  const parentFinders = createDeletedParentFinders(tables, (parent) => hasExpired(parent, now))

  function purgeEntry<C extends Collection>(entry: Entry<C>): Entry[] {
    const { collection, record } = entry
    if (isStub(record)) return []
    if (record.deleted) return hasExpired(record, now) ? [buildStubEntry(entry, null)] : []
    const parentId = cascade ? parentFinders[collection](record) : null
    return parentId === null ? [] : [buildStubEntry(entry, parentId)]
  }

  // Children come first, so that an interrupted write leaves the parents that identify them.
  return COLLECTIONS.filter((collection) => collection !== 'settings')
    .reverse()
    .flatMap((collection) => allEntries(tables, collection).flatMap(purgeEntry))
}
