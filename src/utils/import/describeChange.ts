import type { Unit } from '@/types/fields'
import type { Task } from '@/types/records'
import type { Tables } from '@/types/tables'
import { memberOf } from '@/utils/plans'
import { amountText, STATUS_NAMES } from '@/utils/words'
import type { TaskChange } from './compareTasks'
import { getTicketId, shortenKey } from './keys'

const UNASSIGNED = 'Unassigned'

/** A new title under a known key may mean that the key now belongs to another ticket. */
export function isRetitled({ imported, existing, fields }: TaskChange): boolean {
  if (!existing || existing.key === null || fields.title === undefined) return false
  return getTicketId(imported) === getTicketId(existing)
}

function describeUpdate(
  { fields, assignee }: TaskChange,
  existing: Task,
  unit: Unit,
  tables: Tables,
): string[] {
  const lines: string[] = []
  if (fields.sprintId) lines.push('Moves in from the backlog')
  if (fields.status) lines.push(`${STATUS_NAMES[existing.status]} → ${STATUS_NAMES[fields.status]}`)
  if (fields.estimate !== undefined) {
    const before = amountText(existing.estimate, existing.unit ?? unit)
    lines.push(`${before} → ${amountText(fields.estimate, unit)}`)
  }
  const assigneeBefore = memberOf(tables, existing.assigneeId)
  if (fields.assigneeId !== undefined && (assigneeBefore ?? assignee)) {
    lines.push(`${assigneeBefore?.name ?? UNASSIGNED} → ${assignee?.name ?? UNASSIGNED}`)
  }
  if (fields.key) lines.push(`Links your task to ${shortenKey(fields.key)}`)
  if (fields.title !== undefined) lines.push(`Was “${existing.title}”`)
  return lines
}

export function listWarnings({ imported, otherSprintName, isCarriedOver }: TaskChange): string[] {
  if (isCarriedOver) return ['Carried over, and already counted here', ...imported.warnings]
  return otherSprintName === null
    ? imported.warnings
    : [`Also in ${otherSprintName}, which stays as it is`, ...imported.warnings]
}

export type ChangeDescription = {
  /** The key, assignee and status after the import. */
  summary: string
  /** The estimate after the import. */
  estimate: string
  /** One line per field of an existing task that would change. */
  updates: string[]
}

export function describeChange(change: TaskChange, unit: Unit, tables: Tables): ChangeDescription {
  const { imported, existing, assignee, fields } = change
  const result = { ...existing, ...fields }
  const assigneeName = assignee?.name ?? memberOf(tables, result.assigneeId ?? null)?.name
  const unassigned =
    imported.assignee === null ? UNASSIGNED : `${UNASSIGNED} (${imported.assignee})`
  const parts = [
    imported.key && shortenKey(imported.key),
    assigneeName ?? unassigned,
    STATUS_NAMES[result.status ?? imported.status],
    change.staysInBacklog && 'Stays in the backlog',
  ]
  return {
    summary: parts.filter(Boolean).join(' · '),
    estimate: amountText(result.estimate ?? 0, result.unit ?? unit),
    updates: existing ? describeUpdate(change, existing, unit, tables) : [],
  }
}
