import { useMemo, type ReactNode } from 'react'
import { ImportTotal } from '@/components/import/ImportTotal'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { ShiftList } from '@/components/shared/ShiftList'
import type { ImportSelection } from '@/utils/import/importEdits'
import type { ImportReview } from '@/utils/import/review'
import { summarizeImport } from '@/utils/import/summarizeImport'
import { counted } from '@/utils/words'
import type { ImportInput, ImportState } from './importState'
import { AdjustmentRows, FileSprintField, KeepPlanSwitch, ReviewBanners } from './ReviewHeader'
import { ReviewList } from './ReviewList'
import { buildSelection } from './reviewSections'
import { StepPage, type StepProps } from './StepPage'
import { useStagedImport } from './useStagedImport'

type Props = StepProps & {
  targetName: string
  input: ImportInput
  review: ImportReview
  state: ImportState
  onSave: (selection: ImportSelection) => void
  onClose: () => void
}

export function ReviewStep(props: Props): ReactNode {
  const { targetName, input, review, state, dispatch, onSave, onClose } = props
  const selection = useMemo(() => buildSelection(review, state), [review, state])
  const staged = useStagedImport(review.tables, selection)

  const changeCount = selection.changes.length + selection.removedTasks.length
  const addedCount = selection.changes.filter(({ kind }) => kind === 'new').length
  const saveLabel =
    addedCount === changeCount
      ? `Import ${counted(addedCount, 'task')}`
      : `Apply ${counted(changeCount, 'change')}`
  const footer =
    changeCount === 0 ? (
      <Button label="Close" kind="secondary" grow onPress={onClose} />
    ) : (
      <Button label={saveLabel} grow onPress={() => onSave(selection)} />
    )

  const shifts = staged.ok ? staged.shifts : []
  const header = (
    <>
      <ImportTotal
        label={`${input.table.source.name ?? 'List'} → ${targetName}`}
        summary={summarizeImport(review, selection)}
        unit={review.unit}
        shifts={shifts}
      />
      {!staged.ok && (
        <Banner alert tone="over" title="This cannot be imported" detail={staged.message} />
      )}
      <FileSprintField review={review} dispatch={dispatch} />
      <KeepPlanSwitch
        review={review}
        keepsPlan={state.overrides.keepsPlan ?? false}
        dispatch={dispatch}
      />
      <ReviewBanners review={review} dispatch={dispatch} />
      <AdjustmentRows review={review} table={input.table} dispatch={dispatch} />
      <ShiftList shifts={shifts} />
    </>
  )
  return (
    <StepPage title="Review" dispatch={dispatch} footer={footer}>
      <ReviewList review={review} state={state} header={header} dispatch={dispatch} />
    </StepPage>
  )
}
