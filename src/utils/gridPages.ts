import type { IsoDate } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import { workingDatesIn } from './calendar'

/** The days on which anyone works, in pages of at most `columns`, and of whole weeks if they fit. */
export function gridPages({ sprint, roster }: SprintPlan, columns: number): IsoDate[][] {
  const weekdays = [
    ...new Set(roster.members.flatMap((member) => member.workdays ?? roster.team.workdays)),
  ]
  const dates = workingDatesIn(sprint, weekdays)
  const size = Math.floor(columns / weekdays.length) * weekdays.length || columns
  return Array.from({ length: Math.ceil(dates.length / size) }, (_, page) =>
    dates.slice(page * size, (page + 1) * size),
  )
}
