import { weakMapMemoize } from 'reselect'
import { STRETCHED_PERCENT } from '@/constants/limits'
import type { IsoDate } from '@/types/fields'
import type { MemberLoad, SprintPlan, Viewpoint } from '@/types/plan'
import type { Member, Sprint, Task } from '@/types/records'
import type { Tables } from '@/types/tables'
import { percentOf } from './amounts'
import { isUnfinished } from './backlog'
import { personIdOf, plansOf, rosterOf, sprintsOf, teamsOf } from './plans'
import { isActive } from './sprintState'
import { workloadOf } from './workload'

export type Overview = {
  /** Null when nobody in an Active sprint has capacity. */
  average: number | null
  /** The furthest over first. */
  overbooked: { sprint: Sprint; person: MemberLoad }[]
  stretched: boolean
}

const activeAmong = weakMapMemoize((sprints: readonly Sprint[], today: IsoDate) =>
  sprints.filter((sprint) => isActive(sprint, today)),
)

export function activePlansOf(tables: Tables, today: IsoDate): SprintPlan[] {
  return plansOf(tables, activeAmong(sprintsOf(tables), today))
}

export function membersOf(tables: Tables): Member[] {
  return teamsOf(tables).flatMap(({ id }) => rosterOf(tables, id)?.members ?? [])
}

/** A person on several teams counts once. */
export function headcountOf(tables: Tables): number {
  return new Set(membersOf(tables).map(personIdOf)).size
}

export function unassignedIn(plan: SprintPlan): Task[] {
  return plan.tasks.filter((task) => task.assigneeId === null && isUnfinished(task))
}

export function overviewOf(activePlans: readonly SprintPlan[], viewpoint: Viewpoint): Overview {
  const people = activePlans.flatMap((plan) =>
    workloadOf(plan, viewpoint).people.map((person) => ({ sprint: plan.sprint, person })),
  )
  const ratios = people.flatMap(({ person }) =>
    person.capacity > 0 ? person.load / person.capacity : [],
  )
  const total = ratios.reduce((sum, ratio) => sum + ratio, 0)
  const average = ratios.length > 0 ? percentOf(total, ratios.length) : null
  const overbooked = people
    .filter(({ person }) => person.over)
    .sort((a, b) => b.person.percent - a.person.percent || 0)
  return {
    average,
    overbooked,
    stretched: overbooked.length > 0 || (average ?? 0) >= STRETCHED_PERCENT,
  }
}
