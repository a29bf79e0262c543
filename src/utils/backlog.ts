import { weakMapMemoize } from 'reselect'
import type { Task } from '@/types/records'
import type { Tables } from '@/types/tables'
import { bySortIndex } from './lists'
import { planOf } from './plans'
import { childrenOf, findEntry, findLive, isStub } from './tables'

export function isUnfinished(task: Pick<Task, 'status'>): boolean {
  return task.status !== 'done'
}

/** A sprint deleted by itself gives its unfinished tasks back. One that went with its team does not. */
export function releasesTasks(tables: Tables, sprintId: string): boolean {
  const sprint = findEntry(tables, 'sprints', sprintId)?.record
  if (!sprint) return false
  return isStub(sprint) ? sprint.parentId === null : sprint.deleted
}

const release = weakMapMemoize((tasks: readonly Task[]): Task[] =>
  tasks.filter(isUnfinished).map((task) => ({ ...task, sprintId: null })),
)

const merge = weakMapMemoize((...groups: (readonly Task[])[]) => groups.flat().sort(bySortIndex))

/** Tasks with no sprint, in priority order. */
export function backlogOf(tables: Tables): readonly Task[] {
  const released: Task[][] = []
  for (const [sprintId, tasks] of tables.tasks.groups) {
    if (sprintId !== null && releasesTasks(tables, sprintId)) released.push(release(tasks))
  }
  return merge(childrenOf(tables, 'tasks', null), ...released)
}

const countUnfinished = weakMapMemoize(
  (tasks: readonly Task[]) => tasks.filter(isUnfinished).length,
)

/** How many backlog tasks are still to be done. */
export function backlogCountOf(tables: Tables): number {
  return countUnfinished(backlogOf(tables))
}

const NO_TASKS: readonly Task[] = []

/** The tasks of a sprint or, for null, of the backlog. */
export function tasksIn(tables: Tables, sprintId: string | null): readonly Task[] {
  return sprintId === null ? backlogOf(tables) : (planOf(tables, sprintId)?.tasks ?? NO_TASKS)
}

/** A task as its list shows it, or null when no list does. */
export function taskOf(tables: Tables, taskId: string): Task | null {
  const stored = findLive(tables, 'tasks', taskId)
  if (!stored) return null
  const released = stored.sprintId !== null && releasesTasks(tables, stored.sprintId)
  return tasksIn(tables, released ? null : stored.sprintId).find(({ id }) => id === taskId) ?? null
}
