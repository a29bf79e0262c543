import type { IsoDate } from '@/types/fields'
import type { Task } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { tasksIn } from '@/utils/backlog'
import { newMembers } from '@/utils/edits/memberEdits'
import { deletion } from '@/utils/edits/recordEdits'
import { newTasks, taskEdit, taskMoves, type NewTask } from '@/utils/edits/taskEdits'
import { groupBy, nextSortIndex } from '@/utils/lists'
import type { Assignee, TaskChange } from './compareTasks'

export type NewAssignee = Assignee & { teamId: string }

/** What the planner has accepted in the review. */
export type ImportSelection = {
  /** Null for the backlog. */
  sprintId: string | null
  changes: readonly TaskChange[]
  /** Stale tasks to move from the sprint to the backlog, or to delete from the backlog. */
  removedTasks: readonly Task[]
  newAssignees: readonly NewAssignee[]
}

/** Returns one list of edits for the whole import, so that one Undo reverts all of it. */
export function buildImportEdits(
  tables: Tables,
  selection: ImportSelection,
  today: IsoDate,
  createTaskId: (rowNumber: number) => string,
): Edit[] {
  const { sprintId, changes, removedTasks, newAssignees } = selection
  const firstSortIndex = nextSortIndex(tasksIn(tables, sprintId))
  const additions: NewTask[] = []
  const updates: Edit[] = []
  for (const [offset, { imported, existing, fields }] of changes.entries()) {
    // New tasks and tasks that come from the backlog are appended in the file's order.
    const sortIndex = firstSortIndex + offset
    if (existing) {
      updates.push(taskEdit(existing, fields.sprintId ? { ...fields, sortIndex } : fields, today))
    } else {
      additions.push({
        ...fields,
        id: createTaskId(imported.row),
        title: imported.title,
        sortIndex,
      })
    }
  }

  const memberEdits = [...groupBy(newAssignees, ({ teamId }) => teamId)].flatMap(
    ([teamId, people]) => newMembers(tables, teamId, people),
  )
  const removals =
    sprintId === null
      ? removedTasks.map(({ id }) => deletion('tasks', id))
      : taskMoves(tables, removedTasks, null)
  return [...memberEdits, ...newTasks(tables, sprintId, additions, today), ...updates, ...removals]
}
