import { weakMapMemoize } from 'reselect'
import { COLLECTIONS } from '@/types/records'
import type { Entry, Table, Tables } from '@/types/tables'
import { isStub } from './tables'

// Memoised per bucket and per table, so an edit rescans only the bucket that it changed.
const listPendingInBucket = weakMapMemoize((bucket: ReadonlyMap<string, Entry>) =>
  [...bucket.values()].filter((entry) => entry.pending),
)

const listPendingInTable = weakMapMemoize((table: Table) =>
  table.buckets.flatMap((bucket) => listPendingInBucket(bucket)),
)

/** The upload queue: parents before children, and entries of one storage bucket together. */
export const listPendingEntries = weakMapMemoize((tables: Tables): readonly Entry[] =>
  COLLECTIONS.flatMap((collection) => listPendingInTable(tables[collection])),
)

/** Counts the user's pending edits. Stubs come from the purge and are left out. */
export function countPendingEdits(tables: Tables): number {
  return listPendingEntries(tables).filter((entry) => !isStub(entry.record)).length
}
