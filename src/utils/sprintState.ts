import type { DateRange, IsoDate } from '@/types/fields'
import type { SprintState } from '@/types/plan'
import type { Sprint } from '@/types/records'
import { daysBetween, lengthOf } from './calendar'

type Dated = DateRange & { archived: boolean }

export function sprintState(sprint: Dated, today: IsoDate): SprintState {
  if (sprint.archived) return 'archived'
  if (today < sprint.startDate) return 'upcoming'
  return today <= sprint.endDate ? 'active' : 'ended'
}

export function isActive(sprint: Dated, today: IsoDate): boolean {
  return sprintState(sprint, today) === 'active'
}

/** Ended or Archived. */
export function isFinished(sprint: Dated, today: IsoDate): boolean {
  return sprint.archived || today > sprint.endDate
}

export function elapsedDays(range: DateRange, today: IsoDate): number {
  return Math.min(Math.max(daysBetween(range.startDate, today), 0), lengthOf(range))
}

export function daysLeft(sprint: Dated, today: IsoDate): number {
  return sprint.archived ? 0 : lengthOf(sprint) - elapsedDays(sprint, today)
}

/** Lifts the Active sprints to the top of a list that is in date order. */
export function activeFirst(sprints: readonly Sprint[], today: IsoDate): Sprint[] {
  return [
    ...sprints.filter((sprint) => isActive(sprint, today)),
    ...sprints.filter((sprint) => !isActive(sprint, today)),
  ]
}
