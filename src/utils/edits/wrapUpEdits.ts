import type { IsoDate } from '@/types/fields'
import type { MemberLoad, SprintPlan } from '@/types/plan'
import type { Sprint, Task } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { fullDayOf } from '@/utils/availability'
import { resolveEdits } from '@/utils/commit/resolveEdits'
import type { SprintDraft } from '@/utils/nextSprint'
import { planOf, teamSprintsOf } from '@/utils/plans'
import { isFinished } from '@/utils/sprintState'
import { putEntries } from '@/utils/tables'
import { getMemberLoads } from '@/utils/workload'
import { typedCapacity } from './allocationEdits'
import { edit } from './recordEdits'
import { taskMoves } from './taskEdits'

/** The sprint that receives capacities and tasks. With `isNew`, the wrap-up creates it. */
export type NextSprint = { id: string; fields: SprintDraft; isNew: boolean }

export type WrapUp = {
  sprintId: string
  nextSprint: NextSprint | null
  carriedTasks: readonly Task[]
  /** The estimates of `carriedTasks` by task id, in the unit of `nextSprint`. */
  estimates: ReadonlyMap<string, number>
  backlogTasks: readonly Task[]
  /** In a calculated sprint, also copies the capacities that were typed over calculated ones. */
  keepOverrides: boolean
  archive: boolean
}

/** The capacity settings that the next sprint can inherit. */
export type InheritedCapacity = { calculated: boolean; typedCapacities: readonly MemberLoad[] }

/** The team's Active and Upcoming sprints that end after `sprint`, by start date. */
export function getSuccessorSprints(tables: Tables, sprint: Sprint, today: IsoDate): Sprint[] {
  return teamSprintsOf(tables, sprint.teamId).filter(
    (candidate) => candidate.endDate > sprint.endDate && !isFinished(candidate, today),
  )
}

/** Null when `nextSprint` already has a capacity, because a wrap-up never overwrites one. */
export function getInheritedCapacity(
  tables: Tables,
  sourcePlan: SprintPlan,
  nextSprint: NextSprint,
  today: IsoDate,
): InheritedCapacity | null {
  const nextPlan = planOf(tables, nextSprint.id)
  const nextLoads = nextPlan ? getMemberLoads(nextPlan, today) : []
  if (nextLoads.some((person) => person.capacitySource !== 'unset')) return null
  const { sprint, roster } = sourcePlan
  const { unit } = nextSprint.fields
  const sourceLoads = unit === sprint.unit ? getMemberLoads(sourcePlan, today) : []
  return {
    calculated: sprint.calculated && fullDayOf(roster.team, unit) !== null,
    typedCapacities: sourceLoads.filter((person) => person.capacitySource === 'typed'),
  }
}

function buildCapacityEdits(
  tables: Tables,
  wrapUp: WrapUp,
  nextSprint: NextSprint,
  today: IsoDate,
): Edit[] {
  const sourcePlan = planOf(tables, wrapUp.sprintId)
  const inherited = sourcePlan && getInheritedCapacity(tables, sourcePlan, nextSprint, today)
  if (!inherited) return []
  const typedEdits = inherited.typedCapacities.map(({ member, capacity }) =>
    typedCapacity(tables, nextSprint.id, member.id, capacity),
  )
  if (!inherited.calculated) return typedEdits
  // An override usually applies to one sprint only, such as a week on call, so copying is opt-in.
  const overrideEdits = wrapUp.keepOverrides ? typedEdits : []
  return [edit('sprints', nextSprint.id, { calculated: true }), ...overrideEdits]
}

/** A copy of `tables` with `edits` applied. Invalid edits are left for the commit to refuse. */
function applyEdits(tables: Tables, edits: readonly Edit[]): Tables {
  const resolved = resolveEdits(tables, edits, 0)
  return resolved.ok ? putEntries(tables, resolved.value.entries) : tables
}

/** Commit the result with the `carry` intent, which records the moved tasks in the old sprint. */
export function buildWrapUpEdits(tables: Tables, wrapUp: WrapUp, today: IsoDate): Edit[] {
  const { nextSprint } = wrapUp
  const edits = taskMoves(tables, wrapUp.backlogTasks, null)
  if (wrapUp.archive) edits.push(edit('sprints', wrapUp.sprintId, { archived: true }))
  if (!nextSprint) return edits

  const { id, fields, isNew } = nextSprint
  const creationEdits = isNew ? [edit('sprints', id, { ...fields, archived: false })] : []
  return [
    ...edits,
    ...creationEdits,
    ...buildCapacityEdits(tables, wrapUp, nextSprint, today),
    // `taskMoves` reads the target's unit and members, so the target must be in its tables.
    ...taskMoves(applyEdits(tables, creationEdits), wrapUp.carriedTasks, id, wrapUp.estimates),
  ]
}
