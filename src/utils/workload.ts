import { weakMapMemoize } from 'reselect'
import type { IsoDate } from '@/types/fields'
import type { MemberLoad, SprintPlan, Utilization, Viewpoint, Workload } from '@/types/plan'
import type { Member, SprintResult } from '@/types/records'
import { addAmounts, percentOf, sumAmounts } from './amounts'
import { availabilityOf, settledLines } from './availability'
import { groupBy } from './lists'

export function utilizationOf(load: number, capacity: number): Utilization {
  const withoutCapacity = load > 0 ? Infinity : 0
  const percent = capacity > 0 ? percentOf(load, capacity) : withoutCapacity
  return { percent, over: percent > 100, room: addAmounts(capacity, -load) }
}

export function totalEstimate(work: Iterable<{ estimate: number }> = []): number {
  return sumAmounts(work, (item) => item.estimate)
}

function capacityOf(
  plan: SprintPlan,
  member: Member,
  today: IsoDate,
): Pick<MemberLoad, 'capacity' | 'capacitySource'> {
  const allocation = plan.allocations.get(member.id)
  if (allocation?.calculated ?? plan.sprint.calculated) {
    const capacity = availabilityOf(plan, member, today).calculatedCapacity
    if (capacity !== null) return { capacity, capacitySource: 'calculated' }
  }
  const capacity = allocation?.capacity ?? 0
  const typed = capacity > 0 || allocation?.calculated === false
  return { capacity, capacitySource: typed ? 'typed' : 'unset' }
}

/** The kept figures of members who were deleted after the sprint finished. */
export function formerLines(plan: SprintPlan, today: IsoDate): SprintResult['members'] {
  return settledLines(plan, today).filter(
    (line) => !plan.roster.members.some((member) => member.id === line.memberId),
  )
}

const buildWorkload = weakMapMemoize(
  (plan: SprintPlan, today: IsoDate, isPro: boolean): Workload => {
    const tasks = isPro ? plan.tasks : []
    const carried = isPro ? plan.carried : []
    const work = [...tasks, ...carried]
    const byAssignee = groupBy(work, (item) => item.assigneeId)
    const byStatus = groupBy(work, (item) => item.status)
    const former = formerLines(plan, today)

    const people = plan.roster.members.map((member): MemberLoad => {
      const { capacity, capacitySource } = capacityOf(plan, member, today)
      const plannedLoad = plan.allocations.get(member.id)?.plannedLoad ?? 0
      const load = isPro ? totalEstimate(byAssignee.get(member.id)) : plannedLoad
      return {
        member,
        capacity,
        capacitySource,
        load,
        plannedLoad,
        ...utilizationOf(load, capacity),
      }
    })
    const everyone = [...people, ...former]

    return {
      people,
      capacity: sumAmounts(everyone, (person) => person.capacity),
      formerCapacity: sumAmounts(former, (line) => line.capacity),
      planned: isPro ? totalEstimate(work) : sumAmounts(everyone, (person) => person.plannedLoad),
      done: totalEstimate(byStatus.get('done')),
      inProgress: totalEstimate(byStatus.get('inProgress')),
      unassigned: totalEstimate(byAssignee.get(null)),
      carried: totalEstimate(carried),
      overCount: people.filter((person) => person.over).length,
    }
  },
)

export function workloadOf(plan: SprintPlan, { today, isPro }: Viewpoint): Workload {
  return buildWorkload(plan, today, isPro)
}

/** Each member's capacity and task load in `plan`, independent of the tier. */
export function getMemberLoads(plan: SprintPlan, today: IsoDate): readonly MemberLoad[] {
  return buildWorkload(plan, today, true).people
}
