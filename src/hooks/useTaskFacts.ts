import type { Unit } from '@/types/fields'
import type { Task } from '@/types/records'
import { unitIn } from '@/utils/edits/taskEdits'
import { memberOf } from '@/utils/plans'
import { useTables } from './useTables'

type Facts = { unit: Unit; assignee: string | null }

/** The unit of a task's estimate, and its assignee's name. */
export function useTaskFacts(task: Pick<Task, 'sprintId' | 'assigneeId' | 'unit'>): Facts {
  return useTables((tables) => ({
    unit: (task.sprintId === null ? task.unit : null) ?? unitIn(tables, task.sprintId),
    assignee: memberOf(tables, task.assigneeId)?.name ?? null,
  }))
}
