import { COLLECTIONS, type Collection, type Records } from '@/types/records'
import type { Tables } from '@/types/tables'
import { isUnfinished, releasesTasks } from '@/utils/backlog'
import { membersOf } from '@/utils/overview'
import { personIdOf } from '@/utils/plans'
import { allEntries, findEntry, findLive } from '@/utils/tables'

export type RecordLists = { [C in Collection]: Records[C][] }

/** A parent that has not synced yet is absent, not deleted, so its children are kept. */
function isDeleted(tables: Tables, collection: Collection, id: string): boolean {
  return findEntry(tables, collection, id)?.record.deleted ?? false
}

function isDeletedWithTeam(tables: Tables, collection: 'members' | 'sprints', id: string): boolean {
  const record = findLive(tables, collection, id)
  return record ? isDeleted(tables, 'teams', record.teamId) : isDeleted(tables, collection, id)
}

/** For each collection, what the deletion of a parent leaves of an undeleted record. */
const APPLY_CASCADE: {
  [C in Collection]: (tables: Tables, record: Records[C]) => Records[C] | null
} = {
  teams: (_, team) => team,
  settings: (_, settings) => settings,
  members: (tables, member) => (isDeleted(tables, 'teams', member.teamId) ? null : member),
  sprints: (tables, sprint) => (isDeleted(tables, 'teams', sprint.teamId) ? null : sprint),
  holidays: (tables, holiday) => (isDeleted(tables, 'teams', holiday.teamId) ? null : holiday),
  sprintResults: (tables, result) =>
    isDeletedWithTeam(tables, 'sprints', result.sprintId) ? null : result,
  allocations(tables, allocation) {
    const hasDeletedParent =
      isDeletedWithTeam(tables, 'sprints', allocation.sprintId) ||
      isDeletedWithTeam(tables, 'members', allocation.memberId)
    return hasDeletedParent ? null : allocation
  },
  tasks(tables, task) {
    if (task.sprintId === null || !isDeletedWithTeam(tables, 'sprints', task.sprintId)) return task
    const isInBacklog = releasesTasks(tables, task.sprintId) && isUnfinished(task)
    return isInBacklog ? { ...task, sprintId: null } : null
  },
  timeOff(tables, timeOff) {
    if (!isDeletedWithTeam(tables, 'members', timeOff.personId)) return timeOff
    const isOnAnotherTeam = membersOf(tables).some(
      (member) => personIdOf(member) === timeOff.personId,
    )
    return isOnAnotherTeam ? timeOff : null
  },
}

/** Returns the record as the app shows it, or null if it is absent, deleted or under a deleted parent. */
export function resolveLiveRecord<C extends Collection>(
  tables: Tables,
  collection: C,
  id: string,
): Records[C] | null {
  const record = findLive(tables, collection, id)
  return record && APPLY_CASCADE[collection](tables, record)
}

/** Returns every live record. The result does not depend on any deleted record. */
export function listLiveRecords(tables: Tables): RecordLists {
  const lists = COLLECTIONS.map((collection) => {
    const ids = allEntries(tables, collection).map(({ record }) => record.id)
    return [collection, ids.flatMap((id) => resolveLiveRecord(tables, collection, id) ?? [])]
  })
  return Object.fromEntries(lists) as RecordLists
}
