import { sumAmounts } from '@/utils/amounts'
import type { TaskChange } from './compareTasks'
import type { ImportSelection } from './importEdits'
import type { ImportReview } from './review'

export type ImportSummary = { taskCount: number; totalEstimate: number; breakdown: string }

/** Joins the non-zero counts, as in "3 new · 1 skipped". A line breaks only between counts. */
export function formatCounts(counts: Record<string, number>): string {
  const entries = Object.entries(counts).filter(([, count]) => count > 0)
  return entries.map(([label, count]) => `${count} ${label}`.replaceAll(' ', '\u00a0')).join(' · ')
}

function countKind(changes: readonly TaskChange[], kind: TaskChange['kind']): number {
  return changes.filter((change) => change.kind === kind).length
}

/** Totals the file's tasks that the target would hold after the import, without unticked rows. */
export function summarizeImport(review: ImportReview, selection: ImportSelection): ImportSummary {
  const { changes, stale, reading, unit } = review
  const unchanged = changes.filter(({ kind }) => kind === 'unchanged')
  const included = [...selection.changes, ...unchanged]
  const targetChanges = included.filter(({ staysInBacklog }) => !staysInBacklog)
  const blockedCount = countKind(changes, 'blocked')
  const totalEstimate = sumAmounts(targetChanges, ({ existing, fields }) => {
    const task = { ...existing, ...fields }
    return (task.unit ?? unit) === unit ? (task.estimate ?? 0) : 0
  })
  const counts = formatCounts({
    changed: countKind(selection.changes, 'changed'),
    new: countKind(selection.changes, 'new'),
    unchanged: unchanged.length,
    'kept in the backlog': included.length - targetChanges.length,
    unticked: changes.length - included.length - blockedCount,
    'left the file': stale.length,
    skipped: reading.skipped.length + blockedCount,
  })
  const isUpToDate = changes.length > 0 && unchanged.length === changes.length && stale.length === 0
  return {
    taskCount: targetChanges.length,
    totalEstimate,
    breakdown: isUpToDate ? `Already up to date · ${counts}` : counts,
  }
}
