import type { SprintPlan } from '@/types/plan'
import type { Collection } from '@/types/records'
import type { Entry, Tables } from '@/types/tables'
import { planOf, rosterOf, teamSprintsOf, teamsOf } from '@/utils/plans'
import { findEntry } from '@/utils/tables'
import { canAffectSprint } from './rosterDiff'

export type PlanChange = { before: SprintPlan | null; after: SprintPlan }

const ROSTER_PARTS: readonly Collection[] = ['teams', 'members', 'holidays', 'timeOff']

/** The sprints that these entries reach, as they stand before and after. */
export function changedPlans(
  before: Tables,
  after: Tables,
  entries: readonly Entry[],
): PlanChange[] {
  const sprintIds = new Set<string>()
  for (const { collection, record } of entries) {
    if (collection === 'sprints') sprintIds.add(record.id)
    for (const version of [findEntry(before, collection, record.id)?.record, record]) {
      if (version && 'sprintId' in version && version.sprintId) sprintIds.add(version.sprintId)
    }
  }
  if (entries.some((entry) => ROSTER_PARTS.includes(entry.collection))) {
    for (const { id } of teamsOf(after)) {
      const [rosterBefore, rosterAfter] = [rosterOf(before, id), rosterOf(after, id)]
      for (const sprint of teamSprintsOf(after, id)) {
        if (canAffectSprint(rosterBefore, rosterAfter, sprint)) sprintIds.add(sprint.id)
      }
    }
  }
  return [...sprintIds].flatMap((id) => {
    const plan = planOf(after, id)
    return plan ? { before: planOf(before, id), after: plan } : []
  })
}
