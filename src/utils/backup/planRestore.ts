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
import { allEntries, findEntry, putEntries } from '@/utils/tables'
import { resolveLiveRecord, type RecordLists } from './liveRecords'

type AnyRecord = Records[Collection]

export type RestoreItem = { collection: Collection; record: AnyRecord }

export type RestorePlan = {
  /** Records that are absent or deleted here, including those hidden under a deleted parent. */
  missing: RestoreItem[]
  /** The edits that bring `missing` back. */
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
  'epochConflict',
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

/**
 * A stored record gets the current timestamp, so it wins over its synced deletion. A record that
 * `tables` has never stored keeps the backup's, so a newer version in an account wins at sign-in.
 */
function buildEdit(tables: Tables, { collection, record }: RestoreItem): Edit {
  const { id, updatedAt, ...fields } = record
  const recordEdit = edit(collection, id, fields)
  return findEntry(tables, collection, id) ? recordEdit : { ...recordEdit, timestamp: updatedAt }
}

/**
 * Advances by 1 ms the timestamp of each child that returns with its parent, in the backup or not.
 * It then wins over a stub from another device's purge, and still loses to a later edit.
 */
function buildChildEdits(tables: Tables, restoredTables: Tables): Edit[] {
  return COLLECTIONS.flatMap((collection) =>
    allEntries(tables, collection).flatMap((entry) => {
      const { id, updatedAt } = entry.record
      const returnsWithParent =
        findEntry(restoredTables, collection, id) === entry &&
        resolveLiveRecord(tables, collection, id) === null &&
        resolveLiveRecord(restoredTables, collection, id) !== null
      return returnsWithParent ? { ...edit(collection, id, {}), timestamp: updatedAt + 1 } : []
    }),
  )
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
        missingEdits.push(buildEdit(tables, item))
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
  return {
    missing,
    missingEdits: [...missingEdits, ...buildChildEdits(tables, restoredTables)],
    different,
    replacementEdits: different.map((item) => buildEdit(tables, item)),
  }
}

/**
 * Whether the restore has to wait for sync. A record that this device has never stored may be in the
 * account. The review would list it as missing, and an Undo would delete it on every device.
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
