import { weakMapMemoize } from 'reselect'
import type { DateRange } from '@/types/fields'
import type { Roster } from '@/types/plan'

type RosterDiff = {
  /** The membership, a working week or a rate differs, which applies to every date. */
  scheduleChanged: boolean
  /** The dates of the holidays and time off that differ. */
  changedRanges: DateRange[]
}

/** Serializes the team and its members without the fields that no capacity depends on. */
function serializeSchedule({ team, members }: Roster): string {
  const { name, updatedAt, ...teamFields } = team
  const memberFields = members.map(({ name, role, sortIndex, updatedAt, ...fields }) => fields)
  return JSON.stringify([teamFields, memberFields])
}

/** Compares by identity: an edited record is a new object. */
function getSymmetricDifference<T>(left: readonly T[], right: readonly T[]): T[] {
  const [leftSet, rightSet] = [new Set(left), new Set(right)]
  return [...left, ...right].filter((item) => leftSet.has(item) !== rightSet.has(item))
}

const diffRosters = weakMapMemoize((before: Roster, after: Roster): RosterDiff => {
  const holidays = getSymmetricDifference(before.holidays, after.holidays)
  const timeOff = getSymmetricDifference(
    [...before.timeOff.values()].flat(),
    [...after.timeOff.values()].flat(),
  )
  return {
    scheduleChanged: serializeSchedule(before) !== serializeSchedule(after),
    changedRanges: [
      ...timeOff,
      ...holidays.map(({ date }) => ({ startDate: date, endDate: date })),
    ],
  }
})

/**
 * False when going from `before` to `after` cannot change any figure of `sprint`, as with a rename
 * or with time off on other dates. It saves recalculating every past sprint on such an edit.
 */
export function canAffectSprint(before: Roster, after: Roster, sprint: DateRange): boolean {
  const { scheduleChanged, changedRanges } = diffRosters(before, after)
  return (
    scheduleChanged ||
    changedRanges.some(
      (range) => range.startDate <= sprint.endDate && sprint.startDate <= range.endDate,
    )
  )
}

export function hasRemovedMember(before: Roster, after: Roster): boolean {
  const remainingIds = new Set(after.members.map((member) => member.id))
  return before.members.some((member) => !remainingIds.has(member.id))
}
