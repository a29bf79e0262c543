import type { Status, Unit } from '@/types/fields'
import type { SprintState, Utilization } from '@/types/plan'

export const UNIT_NAMES: Record<Unit, string> = { points: 'Points', hours: 'Hours', days: 'Days' }

export const STATUS_NAMES: Record<Status, string> = {
  todo: 'To Do',
  inProgress: 'In Progress',
  done: 'Done',
}

export const STATE_NAMES: Record<SprintState, string> = {
  upcoming: 'Upcoming',
  active: 'Active',
  ended: 'Ended',
  archived: 'Archived',
}

const UNIT_SIGNS: Record<Unit, readonly [one: string, many: string]> = {
  points: ['pt', 'pts'],
  hours: ['h', 'h'],
  days: ['day', 'days'],
}

/** "1 task", "2 tasks" */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`
}

export function unitSign(unit: Unit, amount = 0): string {
  return UNIT_SIGNS[unit][amount === 1 ? 0 : 1]
}

/** "1 pt", "6.5 h" */
export function amountText(amount: number, unit: Unit): string {
  return `${amount} ${unitSign(unit, amount)}`
}

export function percentText(percent: number | null): string {
  if (percent === null) return '—'
  return Number.isFinite(percent) ? `${percent}%` : '∞'
}

/** "A", "A and B", "A, B, C and 2 more" */
export function listText(names: readonly string[], most = 3): string {
  const parts =
    names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : names
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ')
}

/** "6 over", "full" or "10 free". With a unit, "10 pts free". */
export function roomText({ over, room }: Utilization, unit?: Unit): string {
  if (!over && room <= 0) return 'full'
  const amount = unit ? amountText(Math.abs(room), unit) : Math.abs(room)
  return `${amount} ${over ? 'over' : 'free'}`
}

/** Text as a search compares it: without case, accents, invisible characters or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
}
