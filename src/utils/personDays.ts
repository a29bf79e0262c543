import { weakMapMemoize } from 'reselect'
import type { IsoDate } from '@/types/fields'
import type { MemberLoad, SprintPlan } from '@/types/plan'
import { availabilityOf } from './availability'
import { formerLines, getMemberLoads } from './workload'

/** A typed capacity of 0 marks a member as absent for the sprint, whatever the calendar says. */
export function isAbsent({ capacity, capacitySource }: MemberLoad): boolean {
  return capacitySource === 'typed' && capacity === 0
}

export function getPersonDays(plan: SprintPlan, person: MemberLoad, today: IsoDate): number {
  return isAbsent(person) ? 0 : availabilityOf(plan, person.member, today).personDays
}

/** The person-days of each member of `plan`, including members deleted after it finished. */
export const listPersonDays = weakMapMemoize((plan: SprintPlan, today: IsoDate): number[] => [
  ...getMemberLoads(plan, today).map((person) => getPersonDays(plan, person, today)),
  ...formerLines(plan, today).map((snapshot) => snapshot.personDays),
])

/** Person-days can have any number of decimals, so `sumAmounts` would round them. */
export function sumPersonDays(personDays: readonly number[]): number {
  return personDays.reduce((sum, value) => sum + value, 0)
}
