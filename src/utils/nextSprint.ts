import { DEFAULT_SPRINT_DAYS } from '@/constants/defaults'
import { nameSchema, type DateRange, type IsoDate } from '@/types/fields'
import type { Sprint } from '@/types/records'
import type { Tables } from '@/types/tables'
import { fullDayOf } from './availability'
import { addDays, daysBetween, lengthOf, workingDatesIn } from './calendar'
import { rosterOf, settingsOf, teamSprintsOf } from './plans'
import { parseWith } from './validate'

export type SprintDraft = Pick<Sprint, 'name' | 'teamId' | 'startDate' | 'endDate' | 'unit'>

/** Counts the name's last number up, passing over a year: "Sprint 09 2027" gives "Sprint 10 2027". */
function nameAfter(name: string): string {
  const numbers = [...name.matchAll(/\d+/g)]
  const counter = numbers.filter(([digits]) => !/^20\d\d$/.test(digits)).at(-1)
  if (!counter) return `${name} 2`
  const [digits] = counter
  const next = String(Number(digits) + 1).padStart(digits.length, '0')
  return name.slice(0, counter.index) + next + name.slice(counter.index + digits.length)
}

/** Keeps the length and, when only days off lie between, the starting weekday. */
function datesAfter(last: DateRange, workdays: readonly number[], today: IsoDate): DateRange {
  const length = lengthOf(last)
  const wholeWeeks = Math.ceil(length / 7) * 7
  const gap = {
    startDate: addDays(last.endDate, 1),
    endDate: addDays(last.startDate, wholeWeeks - 1),
  }
  const cadence = workingDatesIn(gap, workdays).length === 0 ? wholeWeeks : length
  // After a pause, skip to the first sprint in the rhythm that has not ended.
  const shift = cadence * Math.max(1, Math.ceil(daysBetween(last.endDate, today) / cadence))
  return { startDate: addDays(last.startDate, shift), endDate: addDays(last.endDate, shift) }
}

/** What a team's next sprint most likely is. */
export function nextSprintDraft(tables: Tables, teamId: string, today: IsoDate): SprintDraft {
  const sprints = teamSprintsOf(tables, teamId)
  const last = sprints.at(-1)
  const plainName = `Sprint ${sprints.length + 1}`
  if (!last) {
    const endDate = addDays(today, DEFAULT_SPRINT_DAYS - 1)
    return {
      name: plainName,
      teamId,
      startDate: today,
      endDate,
      unit: settingsOf(tables).defaultUnit,
    }
  }
  const name = parseWith(nameSchema, nameAfter(last.name))
  const dates = datesAfter(last, rosterOf(tables, teamId)?.team.workdays ?? [], today)
  return { name: name.ok ? name.value : plainName, teamId, unit: last.unit, ...dates }
}

/** Whether the team's previous sprint in the unit of `draft` is calculated, and a rate is still set. */
export function inheritsCalculatedCapacity(tables: Tables, draft: SprintDraft): boolean {
  const team = rosterOf(tables, draft.teamId)?.team
  if (!team || fullDayOf(team, draft.unit) === null) return false
  const previousSprint = teamSprintsOf(tables, team.id)
    .filter(({ unit, startDate }) => unit === draft.unit && startDate <= draft.startDate)
    .at(-1)
  return previousSprint?.calculated ?? false
}
