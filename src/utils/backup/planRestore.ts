import type { SyncStatus } from '@/types/cloud'
import {
  COLLECTIONS,
  DEFAULT_SETTINGS,
  UNALLOCATED,
  type Collection,
  type Records,
} from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { edit } from '@/utils/edits/recordEdits'
import { findEntry, putEntries } from '@/utils/tables'
import { resolveLiveRecord, type RecordLists } from './liveRecords'

type AnyRecord = Records[Collection]

export type RestoreItem = { collection: Collection; record: AnyRecord }

export type RestorePlan = {
  /** Records that are absent or deleted here, including those hidden under a deleted parent. */
  missing: RestoreItem[]
  /** The edits that bring `missing` back. A child that returns with its parent needs none. */
  missingEdits: Edit[]
  /** Records that exist here with other values. */
  different: RestoreItem[]
  replacementEdits: Edit[]
}

/** The statuses in which the account may hold records that this device has not received. */
const UNSYNCED_STATUSES: readonly SyncStatus['kind'][] = [
  'starting',
  'syncing',
  'offline',
  'failed',
]

function hasFields(record: AnyRecord, expected: object): boolean {
  const actual: Record<string, unknown> = record
  return Object.entries(expected).every(
    ([field, value]) =>
      field === 'updatedAt' ||
      actual[field] === value ||
      JSON.stringify(actual[field]) === JSON.stringify(value),
  )
}

/** Whether `record` means the same as no record. Undo leaves such an allocation behind. */
function isDefault(collection: Collection, record: AnyRecord): boolean {
  if (collection === 'settings') return hasFields(record, DEFAULT_SETTINGS)
  return collection === 'allocations' && hasFields(record, UNALLOCATED)
}

/** The commit replaces `updatedAt` with a fresh stamp, so the record wins over a synced deletion. */
function buildEdit({ collection, record }: RestoreItem): Edit {
  const { id, updatedAt, ...fields } = record
  return edit(collection, id, fields)
}

/** Compares a backup's records with `tables`. A restore never deletes a record. */
export function planRestore(tables: Tables, records: RecordLists): RestorePlan {
  const missing: RestoreItem[] = []
  const different: RestoreItem[] = []
  const missingEdits: Edit[] = []

  // Parents come first, so `restoredTables` already shows the children that return with them.
  let restoredTables = tables
  for (const collection of COLLECTIONS) {
    const written: RestoreItem[] = []
    for (const record of records[collection]) {
      const item = { collection, record }
      const local = resolveLiveRecord(restoredTables, collection, record.id)
      if (local === null || (collection === 'allocations' && isDefault(collection, local))) {
        if (isDefault(collection, record)) continue
        missing.push(item)
        written.push(item)
        missingEdits.push(buildEdit(item))
      } else {
        if (!resolveLiveRecord(tables, collection, record.id)) missing.push(item)
        if (!hasFields(local, record)) different.push(item)
      }
    }
    restoredTables = putEntries(
      restoredTables,
      written.map((item) => ({ ...item, pending: true })),
    )
  }
  return { missing, missingEdits, different, replacementEdits: different.map(buildEdit) }
}

/**
 * Whether the restore has to wait for sync. A record that this device has never stored may be in the
 * account with newer values, which a freshly stamped copy from the backup would overwrite.
 */
export function mustWaitForSync(
  tables: Tables,
  edits: readonly Edit[],
  status: SyncStatus['kind'],
): boolean {
  return (
    UNSYNCED_STATUSES.includes(status) &&
    edits.some(({ collection, id }) => findEntry(tables, collection, id) === null)
  )
}
