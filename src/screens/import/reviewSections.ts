import type { StaleTask, TaskChange } from '@/utils/import/compareTasks'
import { isRetitled, listWarnings } from '@/utils/import/describeChange'
import type { ImportSelection } from '@/utils/import/importEdits'
import { listNewAssignees } from '@/utils/import/people'
import type { ImportReview } from '@/utils/import/review'
import type { SkippedRow } from '@/utils/import/types'
import { groupBy } from '@/utils/lists'
import { counted } from '@/utils/words'
import { isChangeSelected, type ImportState } from './importState'

export type SectionName = 'warnings' | 'changed' | 'stale' | 'new' | 'skipped' | 'unchanged'

export type ReviewItem = { key: string } & (
  | { kind: 'change'; change: TaskChange }
  | { kind: 'stale'; stale: StaleTask }
  | { kind: 'skipped'; skipped: SkippedRow }
)

export type ReviewSection = { name: SectionName; title: string; items: ReviewItem[] }

function toChangeItem(change: TaskChange): ReviewItem {
  return { key: `row-${change.imported.row}`, kind: 'change', change }
}

function listSkippedRows(review: ImportReview, blocked: readonly TaskChange[]): SkippedRow[] {
  const blockedRows = blocked.map(({ imported, existing }) => ({
    row: imported.row,
    title: imported.title,
    reason: `In the backlog in ${existing?.unit ?? ''}. It needs an estimate in ${review.unit}.`,
  }))
  return [...review.reading.skipped, ...blockedRows].sort((a, b) => a.row - b.row)
}

/** Returns the non-empty sections in display order. `warnings` repeats items of the other sections. */
export function buildSections(review: ImportReview): ReviewSection[] {
  const changesByKind = groupBy(review.changes, ({ kind }) => kind)
  const getChanges = (kind: TaskChange['kind']): TaskChange[] => changesByKind.get(kind) ?? []
  const changed = getChanges('changed').sort(
    (a, b) => Number(isRetitled(b)) - Number(isRetitled(a)),
  )
  const withWarnings = review.changes.filter(
    (change) => change.kind !== 'blocked' && listWarnings(change).length > 0,
  )

  const sections: ReviewSection[] = [
    { name: 'changed', title: 'Changed', items: changed.map(toChangeItem) },
    { name: 'new', title: 'New', items: getChanges('new').map(toChangeItem) },
    {
      name: 'stale',
      title: 'Left the file',
      items: review.stale.map((stale) => ({
        key: stale.task.id,
        kind: 'stale',
        stale,
      })),
    },
    { name: 'warnings', title: 'To check', items: withWarnings.map(toChangeItem) },
    {
      name: 'skipped',
      title: 'Skipped',
      items: listSkippedRows(review, getChanges('blocked')).map((skipped) => ({
        key: `row-${skipped.row}`,
        kind: 'skipped',
        skipped,
      })),
    },
    { name: 'unchanged', title: 'Unchanged', items: getChanges('unchanged').map(toChangeItem) },
  ]
  return sections.filter(({ items }) => items.length > 0)
}

/** Applies the review's checkboxes. */
export function buildSelection(
  review: ImportReview,
  { rowSelection, removedTaskIds }: Pick<ImportState, 'rowSelection' | 'removedTaskIds'>,
): ImportSelection {
  const { sprintId } = review
  return {
    sprintId,
    changes: review.changes
      .filter(({ kind }) => kind === 'new' || kind === 'changed')
      .filter((change) => isChangeSelected(change, rowSelection, sprintId)),
    removedTasks: review.stale.map(({ task }) => task).filter(({ id }) => removedTaskIds.has(id)),
    newAssignees: listNewAssignees(review.people),
  }
}

/** "34 tasks added, 5 updated" */
export function describeSelection({ sprintId, changes, removedTasks }: ImportSelection): string {
  const addedCount = changes.filter(({ kind }) => kind === 'new').length
  const counts = [
    [addedCount, 'added'],
    [changes.length - addedCount, 'updated'],
    [removedTasks.length, sprintId === null ? 'deleted' : 'moved to the backlog'],
  ] as const
  return counts
    .filter(([count]) => count > 0)
    .map(([count, verb], index) => `${index === 0 ? counted(count, 'task') : count} ${verb}`)
    .join(', ')
}
