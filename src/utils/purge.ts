import { DAY_MS, PURGE_AFTER_DAYS } from '@/constants/limits'
import { COLLECTIONS, type Collection, type Records, type Stored } from '@/types/records'
import type { Entry, Tables } from '@/types/tables'
import { isUnfinished, releasesTasks } from './backlog'
import { groupBy } from './lists'
import { personIdOf } from './plans'
import { allEntries, findEntry, isStub } from './tables'

/** For each collection, returns the id of the expired parent that a record was deleted with, or null. */
type ParentFinders = { [C in Collection]: (record: Records[C]) => string | null }

function hasExpired(record: Stored, now: number): boolean {
  return isStub(record) || (record.deleted && now - record.updatedAt >= PURGE_AFTER_DAYS * DAY_MS)
}

function createParentFinders(tables: Tables, now: number): ParentFinders {
  const membersByPerson = groupBy(allEntries(tables, 'members'), ({ record }) =>
    isStub(record) ? record.id : personIdOf(record),
  )

  /** Returns `id` if that record has expired, by itself or with its team. A missing one has not. */
  function matchExpired(collection: 'teams' | 'members' | 'sprints', id: string): string | null {
    const record = findEntry(tables, collection, id)?.record
    if (!record) return null
    if (record.deleted) return hasExpired(record, now) ? id : null
    return 'teamId' in record && matchExpired('teams', record.teamId) ? id : null
  }

  return {
    teams: () => null,
    settings: () => null,
    members: ({ teamId }) => matchExpired('teams', teamId),
    sprints: ({ teamId }) => matchExpired('teams', teamId),
    holidays: ({ teamId }) => matchExpired('teams', teamId),
    sprintResults: ({ sprintId }) => matchExpired('sprints', sprintId),
    allocations: ({ sprintId, memberId }) =>
      matchExpired('sprints', sprintId) ?? matchExpired('members', memberId),
    tasks(task) {
      if (task.sprintId === null) return null
      const isInBacklog = isUnfinished(task) && releasesTasks(tables, task.sprintId)
      return isInBacklog ? null : matchExpired('sprints', task.sprintId)
    },
    timeOff({ personId }) {
      const members = membersByPerson.get(personId)
      return members?.every(({ record }) => matchExpired('members', record.id)) ? personId : null
    },
  }
}

/** The stub keeps the record's `updatedAt`, so that it never overrides a later edit. */
function buildStubEntry({ collection, record }: Entry, parentId: string | null): Entry {
  const { id, updatedAt } = record
  return {
    collection,
    record: { id, updatedAt, deleted: true, purged: true, parentId },
    pending: true,
  }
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
  const parentFinders = createParentFinders(tables, now)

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
