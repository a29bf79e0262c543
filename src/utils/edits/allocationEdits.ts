import { UNALLOCATED, type Allocation } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { derivedId } from '@/utils/ids'
import { planOf } from '@/utils/plans'
import { edit } from './recordEdits'

type Figures = Partial<Pick<Allocation, 'capacity' | 'plannedLoad' | 'calculated'>>

/** Changes a member's allocation. The record is created by its first edit, never ahead of it. */
export function allocationEdit(
  tables: Tables,
  sprintId: string,
  memberId: string,
  figures: Figures,
): Edit {
  const existing = planOf(tables, sprintId)?.allocations.get(memberId)
  if (existing) return edit('allocations', existing.id, figures)
  const blank = { ...UNALLOCATED, sprintId, memberId, deleted: false }
  return edit('allocations', derivedId('allocation', sprintId, memberId), { ...blank, ...figures })
}

/** A typed capacity always wins over a calculated one. */
export function typedCapacity(
  tables: Tables,
  sprintId: string,
  memberId: string,
  capacity: number,
): Edit {
  return allocationEdit(tables, sprintId, memberId, { capacity, calculated: false })
}

/** Has a sprint's capacities follow the calendar, also for these members, whose figures were typed. */
export function calculationEdits(
  tables: Tables,
  sprintId: string,
  memberIds: readonly string[],
): Edit[] {
  return [
    edit('sprints', sprintId, { calculated: true }),
    ...memberIds.map((id) => allocationEdit(tables, sprintId, id, { calculated: null })),
  ]
}
