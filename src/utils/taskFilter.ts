import { weakMapMemoize } from 'reselect'
import type { Status } from '@/types/fields'
import type { Task } from '@/types/records'
import { foldText } from './words'

export type TaskFilter = {
  search: string
  status: Status | null
  /** Undefined for anyone's tasks, and null for the unassigned. */
  assigneeId: string | null | undefined
}

export const NO_FILTER: TaskFilter = { search: '', status: null, assigneeId: undefined }

const searchTextOf = weakMapMemoize((task: Task) => foldText(`${task.key ?? ''} ${task.title}`))

export function filterTasks(tasks: readonly Task[], filter: TaskFilter): readonly Task[] {
  const words = foldText(filter.search).split(' ').filter(Boolean)
  return tasks.filter(
    (task) =>
      (filter.status === null || task.status === filter.status) &&
      (filter.assigneeId === undefined || task.assigneeId === filter.assigneeId) &&
      words.every((word) => searchTextOf(task).includes(word)),
  )
}
