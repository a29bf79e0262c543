import type { IsoDate } from '@/types/fields'
import type { MemberLoad, SprintPlan } from '@/types/plan'
import type { SprintResult } from '@/types/records'
import type { Fields } from '@/types/tables'
import { availabilityOf, basisOf, settledLines } from '@/utils/availability'
import { getPersonDays, isAbsent } from '@/utils/personDays'
import { isFinished } from '@/utils/sprintState'
import { formerLines, getMemberLoads } from '@/utils/workload'
import { hasTasks } from './guards'

type MemberSnapshot = SprintResult['members'][number]
/** Keyed by member id. */
type Snapshots = ReadonlyMap<string, MemberSnapshot>

function indexSnapshots(snapshots: readonly MemberSnapshot[]): Snapshots {
  return new Map(snapshots.map((snapshot) => [snapshot.memberId, snapshot]))
}

/** The current figures of `plan`. A member who joined after it was snapshotted gets no entry. */
function takeSnapshots(plan: SprintPlan, today: IsoDate): Snapshots {
  const stored = indexSnapshots(settledLines(plan, today))
  const current = getMemberLoads(plan, today)
    .filter(({ member }) => stored.size === 0 || stored.has(member.id))
    .map((person) => ({
      memberId: person.member.id,
      personDays: getPersonDays(plan, person, today),
      calculatedCapacity: availabilityOf(plan, person.member, today).calculatedCapacity,
      capacity: person.capacity,
      plannedLoad: person.plannedLoad,
    }))
  return indexSnapshots([...current, ...formerLines(plan, today)])
}

/** Ignores `calculatedCapacity`, which only shows through `capacity`. */
function areSnapshotsEqual(expected: Snapshots, actual: Snapshots): boolean {
  if (expected.size !== actual.size) return false
  return [...expected.values()].every(({ memberId, personDays, capacity, plannedLoad }) => {
    const other = actual.get(memberId)
    return (
      other?.personDays === personDays &&
      other.capacity === capacity &&
      other.plannedLoad === plannedLoad
    )
  })
}

function hasEnteredValues({ capacity, capacitySource, load, plannedLoad }: MemberLoad): boolean {
  return load + plannedLoad > 0 || (capacitySource === 'typed' && capacity > 0)
}

/** A finished sprint without tasks or typed figures is assumed to be in the middle of a backfill. */
function isBackfilling(plan: SprintPlan): boolean {
  return !hasTasks(plan) && plan.allocations.size === 0
}

/** Whether `plan` takes every figure from its snapshots, so that it ignores the calendar and rate. */
export function hasCompleteSnapshots(plan: SprintPlan, today: IsoDate): boolean {
  const snapshots = settledLines(plan, today)
  const awaitsRate =
    plan.sprint.calculated && snapshots.some((snapshot) => snapshot.calculatedCapacity === null)
  return snapshots.length > 0 && !awaitsRate && !isBackfilling(plan)
}

/** Whether the roster differs between `before` and `after` in a way that changes their figures. */
function isChangedByRoster(before: SprintPlan, after: SprintPlan, today: IsoDate): boolean {
  if (before.roster === after.roster) return false
  if (!before.sprint.calculated && isBackfilling(before)) return false
  return !areSnapshotsEqual(takeSnapshots(before, today), takeSnapshots(after, today))
}

/** The members whose entry in `snapshots` must be added or recalculated from the calendar. */
function findStaleMemberIds(
  snapshots: Snapshots,
  before: SprintPlan,
  after: SprintPlan,
  today: IsoDate,
): Set<string> {
  const calculationEnabled = !before.sprint.calculated && after.sprint.calculated
  const datesChanged = basisOf(before.sprint) !== basisOf(after.sprint)
  const acceptsNewMembers = isBackfilling(after)
  const previouslyAbsent = getMemberLoads(before, today).filter(isAbsent)

  const stalePeople = getMemberLoads(after, today).filter((person) => {
    if (calculationEnabled) return true
    if (!snapshots.has(person.member.id)) return acceptsNewMembers || hasEnteredValues(person)
    const wasAbsent = previouslyAbsent.some(({ member }) => member.id === person.member.id)
    return datesChanged || (wasAbsent && !isAbsent(person))
  })
  return new Set(stalePeople.map((person) => person.member.id))
}

/** The `basis` and `members` that a sprint's result needs after an edit; null to leave them. */
export function getSnapshotFields(
  before: SprintPlan,
  after: SprintPlan,
  today: IsoDate,
): Fields<'sprintResults'> | null {
  const basis = basisOf(after.sprint)
  if (!isFinished(before.sprint, today)) return null
  // Unarchived before its end date: the snapshots would be out of date when it finishes again.
  if (!isFinished(after.sprint, today))
    return after.result?.basis === basis ? { basis: null } : null
  // The stored `basis` no longer matches, which already disables the snapshots.
  const { teamId, unit } = before.sprint
  if (teamId !== after.sprint.teamId || unit !== after.sprint.unit) return null

  const changedByRoster = isChangedByRoster(before, after, today)
  const snapshots = changedByRoster
    ? takeSnapshots(before, today)
    : indexSnapshots(settledLines(before, today))
  if (snapshots.size === 0) return null

  const staleIds = findStaleMemberIds(snapshots, before, after, today)
  if (staleIds.size === 0)
    return changedByRoster ? { basis, members: [...snapshots.values()] } : null

  const calendarSnapshots = takeSnapshots({ ...after, result: null }, today)
  const refreshed = [...calendarSnapshots].filter(([memberId]) => staleIds.has(memberId))
  return { basis, members: [...new Map([...snapshots, ...refreshed]).values()] }
}
