import type { IsoDate } from '@/types/fields'
import type { MemberLoad, SprintPlan, SprintSummary, Viewpoint } from '@/types/plan'
import type { Sprint } from '@/types/records'
import type { Tables } from '@/types/tables'
import { percentOf, roundHalfUp, sumAmounts } from './amounts'
import { planOf, teamSprintsOf } from './plans'
import { isFinished } from './sprintState'
import { amountText } from './words'
import { utilizationOf, workloadOf } from './workload'

/** The number of sprints that an average, a forecast or a streak is measured over. */
export const RECENT_SPRINT_COUNT = 6
const MIN_STREAK_LENGTH = 2

export type Averages = {
  velocity: number
  planned: number
  capacity: number
  donePercent: number
  utilizationPercent: number
}

export type UtilizationTrend = {
  /** One entry per sprint; null where the member had neither capacity nor load. */
  loads: (MemberLoad | null)[]
  /**
   * Total load ÷ total capacity over the member's finished sprints or, without any, their Active
   * ones. Null when every entry of `loads` is null.
   */
  overallPercent: number | null
}

/** The sprints of `teamId` that start on or before `today`, oldest first. */
export function getStartedSprints(tables: Tables, teamId: string, today: IsoDate): Sprint[] {
  return teamSprintsOf(tables, teamId).filter((sprint) => sprint.startDate <= today)
}

function hasPlannedWork(plan: SprintPlan, viewpoint: Viewpoint): boolean {
  // Checking the records first avoids calculating the capacities of a long run of empty sprints.
  const hasRecords = viewpoint.isPro
    ? [...plan.tasks, ...plan.carried].some((task) => task.estimate > 0)
    : [...plan.allocations.values()].some((allocation) => allocation.plannedLoad > 0)
  return hasRecords && workloadOf(plan, viewpoint).planned > 0
}

/** The last `RECENT_SPRINT_COUNT` finished sprints in `unit` with planned work, oldest first. */
export function getRecentPlans(
  tables: Tables,
  { teamId, unit }: Pick<Sprint, 'teamId' | 'unit'>,
  viewpoint: Viewpoint,
): SprintPlan[] {
  const newestFirst = getStartedSprints(tables, teamId, viewpoint.today)
    .filter((sprint) => sprint.unit === unit && isFinished(sprint, viewpoint.today))
    .reverse()
  const recentPlans: SprintPlan[] = []
  for (const sprint of newestFirst) {
    const plan = planOf(tables, sprint.id)
    if (plan && hasPlannedWork(plan, viewpoint)) recentPlans.unshift(plan)
    if (recentPlans.length === RECENT_SPRINT_COUNT) break
  }
  return recentPlans
}

/** The means over the result of `getRecentPlans`; null when `plans` is empty. */
export function calculateAverages(
  plans: readonly SprintPlan[],
  viewpoint: Viewpoint,
): Averages | null {
  if (plans.length === 0) return null
  const sumField = (field: 'done' | 'planned' | 'capacity'): number =>
    sumAmounts(plans, (plan) => workloadOf(plan, viewpoint)[field])
  return {
    velocity: roundHalfUp(sumField('done') / plans.length, 1),
    planned: roundHalfUp(sumField('planned') / plans.length, 1),
    capacity: roundHalfUp(sumField('capacity') / plans.length, 1),
    donePercent: percentOf(sumField('done'), sumField('planned')),
    utilizationPercent: utilizationOf(sumField('planned'), sumField('capacity')).percent,
  }
}

/**
 * By member id, the number of consecutive over-capacity sprints at the end of `summaries` (oldest
 * first). An Active sprint can extend a streak but not end one, since work may still be added.
 */
export function findOverCapacityStreaks(summaries: readonly SprintSummary[]): Map<string, number> {
  const streaks = new Map<string, number>()
  for (const { workload, state } of summaries) {
    for (const { member, over } of workload.people) {
      if (over) streaks.set(member.id, (streaks.get(member.id) ?? 0) + 1)
      else if (state !== 'active') streaks.delete(member.id)
    }
  }
  return new Map([...streaks].filter(([, length]) => length >= MIN_STREAK_LENGTH))
}

export function getUtilizationTrend(
  memberId: string,
  summaries: readonly SprintSummary[],
): UtilizationTrend {
  const loads = summaries.map(({ workload }) => {
    const person = workload.people.find(({ member }) => member.id === memberId)
    return person && person.capacity + person.load > 0 ? person : null
  })
  const finishedLoads = loads.filter((load, index) => load && summaries[index]?.state !== 'active')
  const countedLoads = finishedLoads.length > 0 ? finishedLoads : loads
  const totalLoad = sumAmounts(countedLoads, (person) => person?.load ?? 0)
  const totalCapacity = sumAmounts(countedLoads, (person) => person?.capacity ?? 0)
  if (totalLoad + totalCapacity === 0) return { loads, overallPercent: null }
  return { loads, overallPercent: utilizationOf(totalLoad, totalCapacity).percent }
}

/** "20 pts planned, 12 done, capacity 24". The Free tier has no done amount. */
export function formatSprintFigures({ plan, workload, byTime, state }: SprintSummary): string {
  const planned = `${amountText(workload.planned, plan.sprint.unit)} planned`
  const done = `${workload.done} done${state === 'active' ? ' so far' : ''}`
  const capacity = `capacity ${workload.capacity}`
  return (byTime ? [planned, capacity] : [planned, done, capacity]).join(', ')
}
