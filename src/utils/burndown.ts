import { weakMapMemoize } from 'reselect'
import type { IsoDate, Unit } from '@/types/fields'
import type { MemberLoad, Roster, SprintPlan, Utilization } from '@/types/plan'
import type { Member, Sprint, Task } from '@/types/records'
import { addAmounts, roundHalfUp } from './amounts'
import { scheduleOf } from './availability'
import { isUnfinished } from './backlog'
import { datesIn } from './calendar'
import { workingDaysOf, type Schedule } from './capacity'
import { dateText } from './dateText'
import { groupBy } from './lists'
import { isAbsent, sumPersonDays } from './personDays'
import { elapsedDays } from './sprintState'
import { amountText } from './words'
import { getMemberLoads, totalEstimate, utilizationOf, workloadOf } from './workload'

/** The figures at the end of `date`. */
export type BurndownDay = {
  date: IsoDate
  /** No member is available on `date`. */
  isDayOff: boolean
  ideal: number
  /** Null for a date after today. */
  remaining: number | null
}

export type Burndown = {
  planned: number
  remaining: number
  days: BurndownDay[]
  /** `remaining` minus the nearest value on today's segment of the ideal line. Positive is behind. */
  deviation: number
}

/** A member's unfinished work against their capacity from today to the end of the sprint. */
export type RemainingLoad = Utilization & { member: Member; load: number; capacity: number }

/** The available fraction (0, 0.5 or 1) of each calendar day of `schedule`. */
function getDailyAvailability(schedule: Schedule): number[] {
  const byDate = new Map(workingDaysOf(schedule).map((day) => [day.date, day.available]))
  return datesIn(schedule).map((date) => byDate.get(date) ?? 0)
}

const getDailyPersonDays = weakMapMemoize((roster: Roster, sprint: Sprint, member: Member) => {
  const weight = (member.dayPercent / 100) * (member.sharePercent / 100)
  const availability = getDailyAvailability(scheduleOf(roster, member, sprint))
  return availability.map((fraction) => fraction * weight)
})

/** The team's person-days per calendar day. Falls back to its calendar when all of them are 0. */
function getTeamDailyPersonDays(plan: SprintPlan, people: readonly MemberLoad[]): number[] {
  const { roster, sprint } = plan
  const memberSeries = people
    .filter((person) => !isAbsent(person))
    .map((person) => getDailyPersonDays(roster, sprint, person.member))
  const totals = datesIn(sprint).map((_, dayIndex) =>
    sumPersonDays(memberSeries.map((series) => series[dayIndex] ?? 0)),
  )
  if (sumPersonDays(totals) > 0) return totals
  const holidays = roster.holidays.map((holiday) => holiday.date)
  return getDailyAvailability({ ...sprint, workdays: roster.team.workdays, holidays, timeOff: [] })
}

/**
 * The part of `amount` that falls after the first `elapsedCount` days, when it is distributed in
 * proportion to `dailyPersonDays`, or evenly if those are all 0.
 */
function prorateRemaining(
  amount: number,
  dailyPersonDays: readonly number[],
  elapsedCount: number,
): number {
  const total = sumPersonDays(dailyPersonDays)
  const fraction =
    total > 0
      ? sumPersonDays(dailyPersonDays.slice(elapsedCount)) / total
      : 1 - elapsedCount / dailyPersonDays.length
  return roundHalfUp(amount * fraction, 1)
}

/** `doneOn`, clamped to the sprint's dates up to `today`. A missing date counts as the first day. */
function getCompletionDate({ doneOn }: Task, sprint: Sprint, today: IsoDate): IsoDate {
  if (doneOn === null || doneOn < sprint.startDate) return sprint.startDate
  const lastDate = today < sprint.endDate ? today : sprint.endDate
  return doneOn < lastDate ? doneOn : lastDate
}

export const calculateBurndown = weakMapMemoize((plan: SprintPlan, today: IsoDate): Burndown => {
  const { sprint } = plan
  const { planned, people } = workloadOf(plan, { today, isPro: true })
  const dailyPersonDays = getTeamDailyPersonDays(plan, people)
  const doneTasks = plan.tasks.filter((task) => task.status === 'done')
  const doneTasksByDate = groupBy(doneTasks, (task) => getCompletionDate(task, sprint, today))

  let remaining = planned
  const days: BurndownDay[] = []
  for (const [dayIndex, date] of datesIn(sprint).entries()) {
    remaining = addAmounts(remaining, -totalEstimate(doneTasksByDate.get(date)))
    days.push({
      date,
      isDayOff: dailyPersonDays[dayIndex] === 0,
      ideal: prorateRemaining(planned, dailyPersonDays, dayIndex + 1),
      remaining: date <= today ? remaining : null,
    })
  }

  const todayIndex = elapsedDays(sprint, today)
  const idealAtDayStart = days[todayIndex - 1]?.ideal ?? planned
  const idealAtDayEnd = days[todayIndex]?.ideal ?? 0
  const nearestIdeal = Math.min(Math.max(remaining, idealAtDayEnd), idealAtDayStart)
  return { planned, remaining, days, deviation: addAmounts(remaining, -nearestIdeal) }
})

/** One entry per member, in team order. */
export function calculateRemainingLoads(plan: SprintPlan, today: IsoDate): RemainingLoad[] {
  const { roster, sprint } = plan
  const tasksByAssignee = groupBy(plan.tasks.filter(isUnfinished), (task) => task.assigneeId)
  return getMemberLoads(plan, today).map((person) => {
    const { member } = person
    const load = totalEstimate(tasksByAssignee.get(member.id))
    const dailyPersonDays = getDailyPersonDays(roster, sprint, member)
    const capacity = prorateRemaining(person.capacity, dailyPersonDays, elapsedDays(sprint, today))
    return { member, load, capacity, ...utilizationOf(load, capacity) }
  })
}

/** "3 pts behind", "2 pts ahead", "On track" or "All done" */
export function formatBurndownStatus({ deviation, remaining }: Burndown, unit: Unit): string {
  if (remaining === 0) return 'All done'
  if (deviation === 0) return 'On track'
  return `${amountText(Math.abs(deviation), unit)} ${deviation > 0 ? 'behind' : 'ahead'}`
}

/** The chart's accessible name: the planned amount, each day with a change, and the latest day. */
export function describeBurndown({ planned, days }: Burndown, unit: Unit): string {
  const pastDays = days.filter((day) => day.remaining !== null)
  const sentences = pastDays
    .filter((day, dayIndex) => {
      const previousRemaining = pastDays[dayIndex - 1]?.remaining ?? planned
      return day.remaining !== previousRemaining || day === pastDays.at(-1)
    })
    .map((day) => `${dateText(day.date)}: ${String(day.remaining)} left, ideal ${day.ideal}.`)
  return [`Burndown from ${amountText(planned, unit)}.`, ...sentences].join(' ')
}
