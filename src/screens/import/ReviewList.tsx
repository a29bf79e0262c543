import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChangeRow, ReviewRow } from '@/components/import/ReviewRow'
import { Button } from '@/components/shared/Button'
import { CardSlice } from '@/components/shared/Card'
import { Chip } from '@/components/shared/Chip'
import { Hint } from '@/components/shared/Field'
import { PageList } from '@/components/shared/Page'
import { Section } from '@/components/shared/Section'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import type { ImportReview } from '@/utils/import/review'
import { amountText } from '@/utils/words'
import { isChangeSelected, type ImportState } from './importState'
import {
  buildSections,
  type ReviewItem,
  type ReviewSection,
  type SectionName,
} from './reviewSections'
import type { StepProps } from './StepPage'

/** A section's heading when `item` is null, and otherwise one of its rows. */
type ListEntry = { key: string; section: ReviewSection; item: ReviewItem | null }

type Props = StepProps & { review: ImportReview; state: ImportState; header: ReactNode }

const SELECTABLE_SECTIONS: readonly SectionName[] = ['new', 'changed', 'stale']

function flattenSections(sections: readonly ReviewSection[]): ListEntry[] {
  return sections.flatMap((section) => [
    { key: section.name, section, item: null },
    ...section.items.map((item) => ({ key: item.key, section, item })),
  ])
}

/** Every row of the file in a virtualized list, grouped by what the import would do with it. */
export function ReviewList({ review, state, header, dispatch }: Props): ReactNode {
  const { sprintId, unit } = review
  const [filterName, setFilterName] = useState<SectionName | null>(null)
  const sections = useMemo(() => buildSections(review), [review])
  const filtered = sections.find(({ name }) => name === filterName)
  const entries = useMemo(
    () =>
      flattenSections(filtered ? [filtered] : sections.filter(({ name }) => name !== 'warnings')),
    [filtered, sections],
  )

  function isItemSelected(item: ReviewItem): boolean {
    if (item.kind === 'stale') return state.removedTaskIds.has(item.stale.task.id)
    return item.kind === 'change' && isChangeSelected(item.change, state.rowSelection, sprintId)
  }

  function selectItems(items: readonly ReviewItem[], isSelected: boolean): void {
    const rowNumbers = items.flatMap((item) =>
      item.kind === 'change' ? item.change.imported.row : [],
    )
    const taskIds = items.flatMap((item) => (item.kind === 'stale' ? item.stale.task.id : []))
    if (rowNumbers.length > 0) dispatch({ type: 'selectRows', rowNumbers, isSelected })
    if (taskIds.length > 0) dispatch({ type: 'selectStaleTasks', taskIds, isSelected })
  }

  function renderHeading({ name, title, items }: ReviewSection): ReactElement {
    const areAllSelected = items.every(isItemSelected)
    const label = areAllSelected ? 'Untick all' : 'Tick all'
    const toggle = SELECTABLE_SECTIONS.includes(name) && items.length > 1 && (
      <Button
        label={label}
        name={`${label}: ${title}`}
        kind="link"
        onPress={() => selectItems(items, !areAllSelected)}
      />
    )
    return (
      <View style={toggle ? styles.headingWithToggle : styles.heading}>
        <Section title={`${title} · ${items.length}`} actions={toggle} />
        {name === 'stale' && (
          <Hint>{`These stay unless you tick them to ${sprintId === null ? 'delete them' : 'move them to the backlog'}.`}</Hint>
        )}
      </View>
    )
  }

  function renderRow(item: ReviewItem): ReactNode {
    const checkbox = {
      isChecked: isItemSelected(item),
      onChange: (isChecked: boolean) => selectItems([item], isChecked),
    }
    if (item.kind === 'change')
      return <ChangeRow change={item.change} review={review} checkbox={checkbox} />
    if (item.kind === 'skipped') {
      const { row, title, reason } = item.skipped
      return <ReviewRow title={title || 'Untitled'} summary={reason} figure={`Row ${row}`} />
    }
    const { task, reason } = item.stale
    return (
      <ReviewRow
        title={task.title}
        summary={reason}
        figure={amountText(task.estimate, task.unit ?? unit)}
        checkbox={checkbox}
      />
    )
  }

  function renderEntry({ section, item }: ListEntry): ReactElement {
    if (item === null) return renderHeading(section)
    return (
      <CardSlice first={item === section.items[0]} last={item === section.items.at(-1)}>
        {renderRow(item)}
      </CardSlice>
    )
  }

  const filters = sections.length > 1 && (
    <Row wrap role="group" aria-label="Show only">
      {sections.map((section) => (
        <Chip
          key={section.name}
          role="checkbox"
          label={`${section.title} · ${section.items.length}`}
          checked={section === filtered}
          onPress={() => setFilterName(section === filtered ? null : section.name)}
        />
      ))}
    </Row>
  )
  return (
    <PageList
      data={entries}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={
        <Stack gap="md">
          {header}
          {filters}
        </Stack>
      }
    />
  )
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  headingWithToggle: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
})
