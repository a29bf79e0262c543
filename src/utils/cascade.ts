import { weakMapMemoize } from 'reselect'
import type { Collection, Records, Stored } from '@/types/records'
import type { Table, Tables } from '@/types/tables'
import { isUnfinished, releasesTasks } from './backlog'
import { groupBy } from './lists'
import { findEntry } from './tables'

/** For each collection, returns the id of the parent that a record was deleted with, or null. */
export type DeletedParentFinders = { [C in Collection]: (record: Records[C]) => string | null }

/** Includes deleted members and stubs. */
const groupMembersByPerson = weakMapMemoize(({ buckets }: Table<'members'>) => {
  const members = buckets.flatMap((bucket) => Array.from(bucket.values(), ({ record }) => record))
  return groupBy(members, ({ id, personId }) => personId ?? id)
})

/**
 * Defines the deletion cascade. `shouldCascade` selects the deleted parents that count. A parent
 * that is absent has not synced yet, so its children are kept.
 */
export function createDeletedParentFinders(
  tables: Tables,
  shouldCascade: (deletedParent: Stored) => boolean,
): DeletedParentFinders {
  /** Returns `id` if that record is deleted, directly or with its team. */
  function matchDeleted(collection: 'teams' | 'members' | 'sprints', id: string): string | null {
    const record = findEntry(tables, collection, id)?.record
    if (!record) return null
    if (record.deleted) return shouldCascade(record) ? id : null
    return 'teamId' in record && matchDeleted('teams', record.teamId) ? id : null
  }

  return {
    teams: () => null,
    settings: () => null,
    members: ({ teamId }) => matchDeleted('teams', teamId),
    sprints: ({ teamId }) => matchDeleted('teams', teamId),
    holidays: ({ teamId }) => matchDeleted('teams', teamId),
    sprintResults: ({ sprintId }) => matchDeleted('sprints', sprintId),
    carriedTasks: ({ sprintId }) => matchDeleted('sprints', sprintId),
    allocations: ({ sprintId, memberId }) =>
      matchDeleted('sprints', sprintId) ?? matchDeleted('members', memberId),
    tasks(task) {
      if (task.sprintId === null) return null
      const isInBacklog = isUnfinished(task) && releasesTasks(tables, task.sprintId)
      return isInBacklog ? null : matchDeleted('sprints', task.sprintId)
    },
    timeOff({ personId }) {
      const members = groupMembersByPerson(tables.members).get(personId)
      // If every member has been unlinked from `personId`, the member with that id is the parent.
      const memberIds = members?.map(({ id }) => id) ?? [personId]
      return memberIds.every((id) => matchDeleted('members', id)) ? personId : null
    },
  }
}
