import { pointsPerDaySchema } from '@/types/fields'
import type { SprintPlan, SprintSummary, Workload } from '@/types/plan'
import type { Edit, Tables } from '@/types/tables'
import { isAbsent } from '@/utils/personDays'
import { parseWith } from '@/utils/validate'
import { calculationEdits } from './allocationEdits'
import { edit } from './recordEdits'

/** The members whose typed capacity `buildRateEdits` replaces. An absent member stays at 0. */
export function getReplacedMemberIds({ people }: Workload): string[] {
  return people
    .filter((person) => person.capacitySource === 'typed' && !isAbsent(person))
    .map((person) => person.member.id)
}

/**
 * The `pointsPerDay` at which one person-day yields `measuredRate`. A measured rate includes focus
 * and the capacity calculation applies focus, so it is divided out here. Null when the sprint is
 * not in points or the result is not a valid rate.
 */
export function convertToPointsPerDay(plan: SprintPlan, measuredRate: number): number | null {
  if (plan.sprint.unit !== 'points') return null
  const parsed = parseWith(pointsPerDaySchema, (measuredRate * 100) / plan.roster.team.focusPercent)
  return parsed.ok ? parsed.value : null
}

/** Sets the team's `pointsPerDay` and switches the sprint of `summary` to calculated capacities. */
export function buildRateEdits(
  tables: Tables,
  { plan, workload }: SprintSummary,
  pointsPerDay: number,
): Edit[] {
  return [
    edit('teams', plan.sprint.teamId, { pointsPerDay }),
    ...calculationEdits(tables, plan.sprint.id, getReplacedMemberIds(workload)),
  ]
}
