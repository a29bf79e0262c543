import type { Status } from '@/types/fields'
import { toTenths } from '@/utils/amounts'
import { foldText } from '@/utils/words'

export type BalanceMember = { id: string; capacity: number; role?: string }

export type BalanceTask = {
  id: string
  estimate: number
  assigneeId: string | null
  status: Status
  /** A pinned task counts in its assignee's load and never moves. */
  pinned?: boolean
}

export type BalanceInput = {
  members: readonly BalanceMember[]
  /** Highest priority first. */
  tasks: readonly BalanceTask[]
}

/** A null `assigneeId` sends the task to the backlog. */
export type Move = { taskId: string; assigneeId: string | null }

export type Suggestion = {
  /** In priority order. */
  moves: Move[]
  /** False when the search stopped at a limit, so a better plan may exist. */
  isOptimal: boolean
}

/** A member in the solver's mutable bin-packing model. All amounts are integer tenths. */
export type Bin = {
  readonly memberId: string
  readonly role: string | null
  readonly capacity: number
  /** The size that still fits. When negative, the size that must still be released. */
  room: number
}

/** A movable task in that model. */
export type Item = {
  readonly taskId: string
  readonly size: number
  /** 0 is the highest priority. */
  readonly priorityIndex: number
  readonly source: Bin
  /** The item's bin in the current plan. Null means that the item is deferred. */
  destination: Bin | null
}

/** Returns one bin for each member, by member id, with the member's load subtracted from `room`. */
export function createBins({ members, tasks }: BalanceInput): Map<string | null, Bin> {
  const bins = new Map<string | null, Bin>()
  for (const member of members) {
    const capacity = toTenths(member.capacity)
    const role = foldText(member.role ?? '')
    bins.set(member.id, { memberId: member.id, role, capacity, room: capacity })
  }
  for (const task of tasks) {
    const bin = bins.get(task.assigneeId)
    if (bin) bin.room -= toTenths(task.estimate)
  }
  return bins
}

export function createItem(task: BalanceTask, priorityIndex: number, source: Bin): Item {
  const size = toTenths(task.estimate)
  return { taskId: task.id, size, priorityIndex, source, destination: source }
}

export function moveItem(item: Item, destination: Bin | null): void {
  if (item.destination) item.destination.room += item.size
  if (destination) destination.room -= item.size
  item.destination = destination
}

/** A released item has left its source, for a receiver or for deferral. */
export function isReleased(item: Item): boolean {
  return item.destination !== item.source
}

export function isDeferred(item: Item): boolean {
  return item.destination === null
}

export function isReassigned(item: Item): boolean {
  return isReleased(item) && !isDeferred(item)
}

/** Orders items by descending size, and items of equal size from the lowest priority. */
export function compareLargestFirst(a: Item, b: Item): number {
  return b.size - a.size || b.priorityIndex - a.priorityIndex
}

export function sumBy<T>(values: readonly T[], getAmount: (value: T) => number): number {
  return values.reduce((sum, value) => sum + getAmount(value), 0)
}

export function sumSizes(items: readonly { size: number }[]): number {
  return sumBy(items, (item) => item.size)
}

export function toMove(item: Item): Move {
  return { taskId: item.taskId, assigneeId: item.destination?.memberId ?? null }
}
