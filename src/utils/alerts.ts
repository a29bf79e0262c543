import type { Unit } from '@/types/fields'
import type { LoadShift, MemberLoad } from '@/types/plan'
import { amountText, listText } from './words'

/** The edit puts this person over capacity, or further over. */
export function worsens({ before, after }: LoadShift): boolean {
  return after.over && (!before?.over || after.room < before.room)
}

export function overByText(person: MemberLoad, unit: Unit): string {
  return `over by ${amountText(-person.room, unit)}`
}

/** One message for everyone whom an edit has overbooked. */
export function overCapacityText(first: LoadShift, others: readonly LoadShift[]): string {
  const overbooked = [first, ...others]
  const names = new Map(overbooked.map(({ after }) => [after.member.id, after.member.name]))
  if (names.size > 1) return `${listText([...names.values()])} are over capacity`

  const { after, sprint } = first
  const standing = after.capacity > 0 ? `is at ${after.percent}%` : 'has no capacity'
  return `${after.member.name} ${standing} — ${overByText(after, sprint.unit)}`
}
