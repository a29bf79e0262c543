import { weakMapMemoize } from 'reselect'
import type { DateRange, IsoDate } from '@/types/fields'
import type { Viewpoint } from '@/types/plan'
import type { Sprint } from '@/types/records'
import type { Tables } from '@/types/tables'
import type { WidgetSnapshot } from '@/types/widget'
import { addDays } from './calendar'
import { compareText } from './lists'
import { plansOf, sprintsOf } from './plans'
import { summaryOf } from './progress'
import { isActive, isFinished } from './sprintState'

/** Returns the sprint that is Active on `date` and ends soonest. List order breaks a tie. */
export function findDisplayedSprint<T extends DateRange & { archived: boolean }>(
  sprints: readonly T[],
  date: IsoDate,
): T | undefined {
  return sprints
    .filter((sprint) => isActive(sprint, date))
    .sort((a, b) => compareText(a.endDate, b.endDate))[0]
}

/** Keeps the sprints that `findDisplayedSprint` returns on `today` or on a later date. */
const filterDisplayedSprints = weakMapMemoize(
  (sprints: readonly Sprint[], today: IsoDate): Sprint[] => {
    const unfinished = sprints.filter((sprint) => !isFinished(sprint, today))
    // The result can change only on a start date, or on the day after an end date.
    const transitionDates = unfinished
      .flatMap((sprint) => [sprint.startDate, addDays(sprint.endDate, 1)])
      .filter((date) => date > today)
    const displayed = new Set(
      [today, ...new Set(transitionDates)].map((date) => findDisplayedSprint(unfinished, date)),
    )
    return unfinished.filter((sprint) => displayed.has(sprint))
  },
)

/** The snapshot holds only the sprints that a widget will display, and none without Pro. */
export function createWidgetSnapshot(
  tables: Tables,
  viewpoint: Viewpoint,
  expiresAt: number | null,
): WidgetSnapshot {
  if (!viewpoint.isPro) return { isPro: false, expiresAt: null, sprints: [] }
  const plans = plansOf(tables, filterDisplayedSprints(sprintsOf(tables), viewpoint.today))
  const sprints = plans.map((plan) => {
    const { id, name, startDate, endDate, archived } = plan.sprint
    const { donePercent } = summaryOf(plan, viewpoint)
    return { id, name, teamName: plan.roster.team.name, startDate, endDate, archived, donePercent }
  })
  return { isPro: true, expiresAt, sprints }
}
