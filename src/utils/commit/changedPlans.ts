import type { IsoDate } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import type { Collection, Sprint } from '@/types/records'
import type { Entry, Tables } from '@/types/tables'
import { planOf, plansOf, rosterOf, teamSprintsOf, teamsOf } from '@/utils/plans'
import { isFinished } from '@/utils/sprintState'
import { findEntry } from '@/utils/tables'
import { hasCompleteSnapshots } from './memberSnapshots'
import { canAffectSprint, hasRemovedMember } from './rosterDiff'

export type PlanChange = { before: SprintPlan | null; after: SprintPlan }

type Scope = {
  today: IsoDate
  /** Omits the finished sprints that only a roster change reaches. */
  skipFinished: boolean
}

const ROSTER_PARTS: readonly Collection[] = ['teams', 'members', 'holidays', 'timeOff']

/** The sprints of `teamId` whose figures the change to its roster may have altered. */
function findAffectedSprints(
  before: Tables,
  after: Tables,
  teamId: string,
  { today, skipFinished }: Scope,
): Sprint[] {
  const [rosterBefore, rosterAfter] = [rosterOf(before, teamId), rosterOf(after, teamId)]
  if (!rosterAfter || rosterBefore === rosterAfter) return []
  const sprints = teamSprintsOf(after, teamId).filter(
    (sprint) => !skipFinished || !isFinished(sprint, today),
  )
  if (!rosterBefore) return sprints

  const affectedSprints = sprints.filter((sprint) =>
    canAffectSprint(rosterBefore, rosterAfter, sprint),
  )
  // Deleting a member must store their latest typed figures, even where snapshots exist.
  if (hasRemovedMember(rosterBefore, rosterAfter)) return affectedSprints
  return plansOf(after, affectedSprints)
    .filter((plan) => !hasCompleteSnapshots(plan, today))
    .map((plan) => plan.sprint)
}

/** The plans that `entries` can affect, each in its state `before` and `after`. */
export function findChangedPlans(
  before: Tables,
  after: Tables,
  entries: readonly Entry[],
  scope: Scope,
): PlanChange[] {
  const sprintIds = new Set<string>()
  for (const { collection, record } of entries) {
    if (collection === 'sprints') sprintIds.add(record.id)
    for (const version of [findEntry(before, collection, record.id)?.record, record]) {
      if (version && 'sprintId' in version && version.sprintId) sprintIds.add(version.sprintId)
    }
  }
  if (entries.some((entry) => ROSTER_PARTS.includes(entry.collection))) {
    for (const team of teamsOf(after)) {
      for (const { id } of findAffectedSprints(before, after, team.id, scope)) sprintIds.add(id)
    }
  }
  return [...sprintIds].flatMap((id) => {
    const plan = planOf(after, id)
    return plan ? { before: planOf(before, id), after: plan } : []
  })
}
