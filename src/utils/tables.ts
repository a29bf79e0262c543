import { BUCKET_COUNT } from '@/constants/format'
import { COLLECTIONS, type Collection, type Records, type Stored, type Stub } from '@/types/records'
import type { Entry, Table, Tables } from '@/types/tables'
import { groupBy } from './lists'

const NONE: readonly never[] = []

const PARENT_OF: { [C in Collection]: (record: Records[C]) => string | null } = {
  teams: () => null,
  members: (member) => member.teamId,
  sprints: (sprint) => sprint.teamId,
  allocations: (allocation) => allocation.sprintId,
  tasks: (task) => task.sprintId,
  holidays: (holiday) => holiday.teamId,
  timeOff: (timeOff) => timeOff.personId,
  sprintResults: (result) => result.sprintId,
  carriedTasks: (carriedTask) => carriedTask.sprintId,
  settings: () => null,
}

const EMPTY_TABLE: Table<never> = {
  buckets: Array.from({ length: BUCKET_COUNT }, () => new Map<string, never>()),
  groups: new Map(),
}

export const EMPTY_TABLES = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, EMPTY_TABLE]),
) as Record<Collection, Table<never>> as Tables

/** Which storage key holds an id. Part of the stored format. */
export function bucketOf(id: string): number {
  let hash = 0
  for (let at = Math.max(0, id.length - 4); at < id.length; at++) {
    hash = hash * 37 + id.charCodeAt(at)
  }
  return hash % BUCKET_COUNT
}

export function isStub(record: Stored): record is Stub {
  return 'purged' in record
}

function undeleted<C extends Collection>(record: Stored<C> | undefined): Records[C] | null {
  return record && !record.deleted ? record : null
}

export function findEntry<C extends Collection>(
  tables: Tables,
  collection: C,
  id: string,
): Entry<C> | null {
  return tables[collection].buckets[bucketOf(id)]?.get(id) ?? null
}

/** The record, unless it is missing or deleted. Its parent may still be deleted. */
export function findLive<C extends Collection>(
  tables: Tables,
  collection: C,
  id: string,
): Records[C] | null {
  return undeleted(findEntry(tables, collection, id)?.record)
}

/** The undeleted records under a parent, in no order. The list is stable until one changes. */
export function childrenOf<C extends Collection>(
  tables: Tables,
  collection: C,
  parentId: string | null,
): readonly Records[C][] {
  return tables[collection].groups.get(parentId) ?? NONE
}

export function allEntries<C extends Collection>(tables: Tables, collection: C): Entry<C>[] {
  return tables[collection].buckets.flatMap((bucket) => [...bucket.values()])
}

function putInTable<C extends Collection>(
  table: Table<C>,
  collection: C,
  entries: readonly Entry<C>[],
): Table<C> {
  const parentOf = PARENT_OF[collection]
  const copies = new Map<number, Map<string, Entry<C>>>()
  const arriving = new Set<Records[C]>()
  const leaving = new Set<Records[C]>()

  for (const entry of entries) {
    const index = bucketOf(entry.record.id)
    const bucket = copies.get(index) ?? new Map(table.buckets[index])
    const before = undeleted(bucket.get(entry.record.id)?.record)
    const after = undeleted(entry.record)
    copies.set(index, bucket.set(entry.record.id, entry))
    if (before === after) continue
    if (before && !arriving.delete(before)) leaving.add(before)
    if (after) arriving.add(after)
  }

  const buckets = table.buckets.map((bucket, index) => copies.get(index) ?? bucket)
  if (arriving.size + leaving.size === 0) return { buckets, groups: table.groups }

  const groups = new Map(table.groups)
  for (const parentId of groupBy(leaving, parentOf).keys()) {
    groups.set(parentId, groups.get(parentId)?.filter((record) => !leaving.has(record)) ?? NONE)
  }
  for (const [parentId, records] of groupBy(arriving, parentOf)) {
    groups.set(parentId, groups.get(parentId)?.concat(records) ?? records)
  }
  return { buckets, groups }
}

/** The tables with these entries written. Whatever they do not touch keeps its identity. */
export function putEntries(tables: Tables, entries: readonly Entry[]): Tables {
  let next = tables
  for (const [collection, group] of groupBy(entries, (entry) => entry.collection)) {
    next = { ...next, [collection]: putInTable<Collection>(next[collection], collection, group) }
  }
  return next
}

/** Returns `tables` without the records of `entries`. It rebuilds each affected table. */
export function removeEntries(tables: Tables, entries: readonly Entry[]): Tables {
  let next = tables
  for (const [collection, group] of groupBy(entries, (entry) => entry.collection)) {
    const removedIds = new Set(group.map(({ record }) => record.id))
    const remaining = allEntries(tables, collection).filter(
      ({ record }) => !removedIds.has(record.id),
    )
    next = putEntries({ ...next, [collection]: EMPTY_TABLE }, remaining)
  }
  return next
}
