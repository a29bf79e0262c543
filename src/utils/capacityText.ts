import type { DateRange, IsoDate } from '@/types/fields'
import type { Roster, SprintPlan } from '@/types/plan'
import type { Member, Team } from '@/types/records'
import { roundHalfUp } from './amounts'
import { availabilityOf, capacityInputOf, scheduleOf } from './availability'
import { calculateCapacity, countDays } from './capacity'
import { weekText } from './dateText'
import { amountText, counted } from './words'

function facts(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ')
}

function shareText({ sharePercent }: Member): string | false {
  return sharePercent < 100 && `${sharePercent}% on this team`
}

/** "QA · 2 days off · 50% on this team" */
export function circumstancesText(roster: Roster, member: Member, range: DateRange): string {
  const { offDays } = countDays(scheduleOf(roster, member, range))
  return facts(member.role, offDays > 0 && `${counted(offDays, 'day')} off`, shareText(member))
}

/** "Mon – Fri · 8 h or 1.5 pts a day · 80% focus" */
export function teamWeekText({ workdays, hoursPerDay, pointsPerDay, focusPercent }: Team): string {
  const points =
    pointsPerDay === null ? '' : ` or ${amountText(roundHalfUp(pointsPerDay, 2), 'points')}`
  return facts(weekText(workdays), `${hoursPerDay} h${points} a day`, `${focusPercent}% focus`)
}

/** "Mon – Wed · 50% days · 60% on this team" */
export function memberWeekText(member: Member, team: Team): string {
  const days = `${member.dayPercent < 100 ? `${member.dayPercent}%` : 'full'} days`
  return facts(weekText(member.workdays ?? team.workdays), days, shareText(member))
}

/** "10 working days − 1 holiday − 2 off = 7 × 6 h = 42 h" */
export function workingText(plan: SprintPlan, member: Member, today: IsoDate): string {
  const { sprint, roster } = plan
  const input = capacityInputOf(roster, member, sprint)
  const { workingDays, holidayDays, offDays, availableDays, capacity } = calculateCapacity(input)
  if (availabilityOf(plan, member, today).calculatedCapacity !== capacity) {
    return 'Kept as calculated when the sprint finished'
  }
  return [
    counted(workingDays, 'working day'),
    holidayDays > 0 && `− ${counted(holidayDays, 'holiday')}`,
    offDays > 0 && `− ${offDays} off`,
    availableDays < workingDays && `= ${availableDays}`,
    `× ${amountText(roundHalfUp(input.perDay, 3), sprint.unit)}`,
    input.focusPercent < 100 && `× ${input.focusPercent}% focus`,
    input.sharePercent < 100 && `× ${input.sharePercent}% share`,
    `= ${amountText(capacity, sprint.unit)}`,
  ]
    .filter(Boolean)
    .join(' ')
}
