import { weakMapMemoize } from 'reselect'
import type { DateRange, IsoDate, Unit } from '@/types/fields'
import type { Roster, SprintPlan } from '@/types/plan'
import type { Member, Sprint, SprintResult, Team } from '@/types/records'
import { calculateCapacity, type CapacityInput, type Schedule } from './capacity'
import { isFinished } from './sprintState'

export type Availability = {
  /** Available days, weighted by the length of the member's day and their share of the team. */
  personDays: number
  /** Null in a points sprint until the team has a rate. */
  calculatedCapacity: number | null
}

/** What one full day is worth. */
export function fullDayOf(team: Team, unit: Unit): number | null {
  return { points: team.pointsPerDay, hours: team.hoursPerDay, days: 1 }[unit]
}

export function scheduleOf(roster: Roster, member: Member, range: DateRange): Schedule {
  return {
    startDate: range.startDate,
    endDate: range.endDate,
    workdays: member.workdays ?? roster.team.workdays,
    holidays: roster.holidays
      .filter((holiday) => !holiday.exemptMemberIds.includes(member.id))
      .map((holiday) => holiday.date),
    timeOff: roster.timeOff.get(member.id) ?? [],
  }
}

export function capacityInputOf(roster: Roster, member: Member, sprint: Sprint): CapacityInput {
  return {
    ...scheduleOf(roster, member, sprint),
    perDay: ((fullDayOf(roster.team, sprint.unit) ?? 0) * member.dayPercent) / 100,
    focusPercent: roster.team.focusPercent,
    sharePercent: member.sharePercent,
  }
}

const fromCalendar = weakMapMemoize(
  (roster: Roster, sprint: Sprint, member: Member): Availability => {
    const { availableDays, capacity } = calculateCapacity(capacityInputOf(roster, member, sprint))
    return {
      personDays: (availableDays * member.dayPercent * member.sharePercent) / 10_000,
      calculatedCapacity: fullDayOf(roster.team, sprint.unit) === null ? null : capacity,
    }
  },
)

/** What a settled result holds for. Changing any part is an edit inside the sprint, and counts. */
export function basisOf(sprint: Sprint): string {
  return [sprint.teamId, sprint.startDate, sprint.endDate, sprint.unit].join('/')
}

const UNSETTLED: SprintResult['members'] = []

/** The figures kept for a finished sprint; none while it follows the team's calendar. */
export function settledLines(
  { sprint, result }: SprintPlan,
  today: IsoDate,
): SprintResult['members'] {
  return result?.basis === basisOf(sprint) && isFinished(sprint, today) ? result.members : UNSETTLED
}

export function availabilityOf(plan: SprintPlan, member: Member, today: IsoDate): Availability {
  const snapshots = settledLines(plan, today)
  if (snapshots.length === 0) return fromCalendar(plan.roster, plan.sprint, member)
  const snapshot = snapshots.find(({ memberId }) => memberId === member.id)
  // A member without a snapshot joined the team after the sprint finished.
  if (!snapshot) return { personDays: 0, calculatedCapacity: 0 }
  if (snapshot.calculatedCapacity !== null) return snapshot
  return { ...fromCalendar(plan.roster, plan.sprint, member), personDays: snapshot.personDays }
}
