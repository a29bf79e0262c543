import { weakMapMemoize } from 'reselect'
import { COLLECTIONS, type Collection, type Records } from '@/types/records'
import type { Tables } from '@/types/tables'
import { releasesTasks } from '@/utils/backlog'
import { createDeletedParentFinders } from '@/utils/cascade'
import { allEntries, findLive } from '@/utils/tables'

export type RecordLists = { [C in Collection]: Records[C][] }

const getParentFinders = weakMapMemoize((tables: Tables) =>
  createDeletedParentFinders(tables, () => true),
)

/** Whether `record` is a task whose deleted sprint released it to the backlog. */
function isReleasedTask(tables: Tables, record: Records[Collection]): boolean {
  return 'status' in record && record.sprintId !== null && releasesTasks(tables, record.sprintId)
}

/** Returns the record as the app shows it, or null if it is absent, deleted or under a deleted parent. */
export function resolveLiveRecord<C extends Collection>(
  tables: Tables,
  collection: C,
  id: string,
): Records[C] | null {
  const record = findLive(tables, collection, id)
  if (!record || getParentFinders(tables)[collection](record) !== null) return null
  return isReleasedTask(tables, record) ? { ...record, sprintId: null } : record
}

/** Returns every live record. The result does not depend on any deleted record. */
export function listLiveRecords(tables: Tables): RecordLists {
  const lists = COLLECTIONS.map((collection) => {
    const ids = allEntries(tables, collection).map(({ record }) => record.id)
    return [collection, ids.flatMap((id) => resolveLiveRecord(tables, collection, id) ?? [])]
  })
  return Object.fromEntries(lists) as RecordLists
}
