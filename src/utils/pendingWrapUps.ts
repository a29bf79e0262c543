import type { Viewpoint } from '@/types/plan'
import type { Sprint, Task } from '@/types/records'
import type { Tables } from '@/types/tables'
import { isUnfinished } from './backlog'
import { getTicketId } from './import/keys'
import { teamSprintsOf, teamsOf } from './plans'
import { sprintState } from './sprintState'
import { childrenOf } from './tables'
import { counted } from './words'

/**
 * Whether `sprint` is Ended and either has no later sprint or, on Pro, has an unfinished task whose
 * ticket is in no later sprint.
 */
export function needsWrapUp(tables: Tables, sprint: Sprint, viewpoint: Viewpoint): boolean {
  if (sprintState(sprint, viewpoint.today) !== 'ended') return false
  const laterSprints = teamSprintsOf(tables, sprint.teamId).filter(
    ({ endDate }) => endDate > sprint.endDate,
  )
  if (laterSprints.length === 0) return true

  const unfinishedTasks = childrenOf(tables, 'tasks', sprint.id).filter(isUnfinished)
  if (!viewpoint.isPro || unfinishedTasks.length === 0) return false
  const laterTasks = laterSprints.flatMap(({ id }) => childrenOf(tables, 'tasks', id))
  const laterTicketIds = new Set(laterTasks.map(getTicketId))
  return unfinishedTasks.some((task) => task.key === null || !laterTicketIds.has(getTicketId(task)))
}

/** Each team's latest past sprint, where it satisfies `needsWrapUp`. */
export function findSprintsToWrapUp(tables: Tables, viewpoint: Viewpoint): Sprint[] {
  return teamsOf(tables).flatMap((team) => {
    const latestSprint = teamSprintsOf(tables, team.id)
      .filter(({ endDate }) => endDate < viewpoint.today)
      .at(-1)
    return latestSprint && needsWrapUp(tables, latestSprint, viewpoint) ? latestSprint : []
  })
}

/** "3 unfinished tasks". Null when there are none, and on Free, where a wrap-up moves no tasks. */
export function formatUnfinishedCount(tasks: readonly Task[], { isPro }: Viewpoint): string | null {
  const unfinishedCount = isPro ? tasks.filter(isUnfinished).length : 0
  return unfinishedCount > 0 ? counted(unfinishedCount, 'unfinished task') : null
}
