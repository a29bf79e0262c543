import type { DateRange, IsoDate } from '@/types/fields'
import type { MemberLoad, Viewpoint } from '@/types/plan'
import type { Member, Sprint } from '@/types/records'
import type { Tables } from '@/types/tables'
import { roundHalfUp } from './amounts'
import { scheduleOf } from './availability'
import { workingDaysOf } from './capacity'
import { compareText, groupBy } from './lists'
import { membersOf } from './overview'
import { personIdOf, plansOf, teamSprintsOf } from './plans'
import { isFinished } from './sprintState'
import { workloadOf } from './workload'

/** One sprint's claim on a person on `date`. `percent` is their utilization × their share. */
type Demand = { date: IsoDate; sprint: Sprint; person: MemberLoad; percent: number }

/** The days on which a person's teams together ask the most of them. */
export type Clash = DateRange & { member: Member; percent: number; demands: Demand[] }

/** The person's place on each team, this one included. */
export function placesOf(tables: Tables, member: Member): Member[] {
  return membersOf(tables).filter((other) => personIdOf(other) === personIdOf(member))
}

/** How much of each coming day one team asks for: utilization × share, so units drop out. */
function demandsOn(tables: Tables, member: Member, viewpoint: Viewpoint): Demand[] {
  const { today } = viewpoint
  const running = teamSprintsOf(tables, member.teamId).filter(
    (sprint) => !isFinished(sprint, today),
  )
  // On a day that ends one of a team's sprints and starts its next, only the fuller counts.
  const byDate = new Map<IsoDate, Demand>()
  for (const plan of plansOf(tables, running)) {
    const person = workloadOf(plan, viewpoint).people.find((one) => one.member.id === member.id)
    if (!person?.capacity) continue
    const percent = (person.load / person.capacity) * member.sharePercent
    for (const { date, available } of workingDaysOf(scheduleOf(plan.roster, member, plan.sprint))) {
      if (date >= today && available > 0 && percent > (byDate.get(date)?.percent ?? 0)) {
        byDate.set(date, { date, sprint: plan.sprint, person, percent })
      }
    }
  }
  return [...byDate.values()]
}

function worstClash(tables: Tables, places: readonly Member[], viewpoint: Viewpoint): Clash | null {
  const [member, another] = places
  if (!member || !another) return null
  const demands = places.flatMap((place) => demandsOn(tables, place, viewpoint))
  demands.sort((a, b) => compareText(a.date, b.date))

  let worst: Clash | null = null
  for (const [date, shared] of groupBy(demands, (demand) => demand.date)) {
    const percent = roundHalfUp(shared.reduce((sum, demand) => sum + demand.percent, 0))
    if (shared.length < 2 || percent <= 100) continue
    const sprints = shared.map(({ sprint }) => sprint)
    if (!worst || percent > worst.percent) {
      worst = { member, percent, demands: shared, startDate: date, endDate: date }
    } else if (worst.demands.every(({ sprint }) => sprints.includes(sprint))) {
      worst.endDate = date
    }
  }
  return worst
}

/** The highest clash of the person that `member` belongs to; null when they are not overbooked. */
export function findClash(tables: Tables, member: Member, viewpoint: Viewpoint): Clash | null {
  return worstClash(tables, placesOf(tables, member), viewpoint)
}

/** Everyone on several teams whose overlapping sprints ask for more than they have. */
export function clashesOf(tables: Tables, viewpoint: Viewpoint): Clash[] {
  const people = groupBy(membersOf(tables), personIdOf)
  return [...people.values()].flatMap((places) => worstClash(tables, places, viewpoint) ?? [])
}
