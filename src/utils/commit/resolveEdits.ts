import type { Parsed } from '@/types/fields'
import {
  DEFAULT_SETTINGS,
  SCHEMAS,
  UNALLOCATED,
  type Collection,
  type Stored,
} from '@/types/records'
import type { Edit, Entry, Tables } from '@/types/tables'
import { findEntry, isStub } from '@/utils/tables'
import { parseWith } from '@/utils/validate'

export type Resolved = {
  entries: Entry[]
  /** The edits that take these back, field by field. */
  inverse: Edit[]
}

/**
 * The fields that undo a record's creation, for records that are created implicitly. Deleting one
 * would also discard what later edits stored in it.
 */
const CREATION_INVERSES: Partial<Record<Collection, object>> = {
  allocations: UNALLOCATED,
  sprintResults: {},
}

function mergeByRecord(edits: readonly Edit[]): Iterable<Edit> {
  const merged = new Map<string, Edit>()
  for (const edit of edits) {
    const key = `${edit.collection}/${edit.id}`
    merged.set(key, { ...edit, fields: { ...merged.get(key)?.fields, ...edit.fields } } as Edit)
  }
  return merged.values()
}

/** The old value of each field that differs. */
function replacedFields(before: object, after: Record<string, unknown>): [string, unknown][] {
  return Object.entries(before).filter(
    ([field, value]) =>
      field !== 'updatedAt' &&
      value !== after[field] &&
      JSON.stringify(value) !== JSON.stringify(after[field]),
  )
}

/** Applies each edit to the current record, validates and stamps it, and drops what changes nothing. */
export function resolveEdits(
  tables: Tables,
  edits: readonly Edit[],
  now: number,
): Parsed<Resolved> {
  const resolved: Resolved = { entries: [], inverse: [] }
  for (const { collection, id, fields, timestamp } of mergeByRecord(edits)) {
    const unsaved = collection === 'settings' ? DEFAULT_SETTINGS : null
    const stored = findEntry(tables, collection, id)?.record ?? unsaved
    const before = stored && !isStub(stored) ? stored : null
    // A stamp never runs backwards, so a device with a slow clock can still edit.
    const updatedAt = Math.max(timestamp ?? now, (stored?.updatedAt ?? 0) + 1)
    const draft = { createdAt: now, ...before, ...fields, id, updatedAt }
    const parsed = parseWith<Stored>(SCHEMAS[collection], draft)
    if (!parsed.ok) return parsed

    const absent = CREATION_INVERSES[collection] ?? { deleted: true }
    const replaced = replacedFields(before ?? absent, parsed.value)
    if (before && replaced.length === 0 && timestamp === undefined) continue
    resolved.entries.push({ collection, record: parsed.value, pending: true })
    resolved.inverse.push({ collection, id, fields: Object.fromEntries(replaced) })
  }
  return { ok: true, value: resolved }
}
