import { useMemo, useReducer, useRef, useState, type ReactNode } from 'react'
import { ProOnly } from '@/components/paywall/ProOnly'
import { DiscardDialog } from '@/components/shared/Dialog'
import { Gone } from '@/components/shared/Gone'
import { LeaveGuard } from '@/components/shared/LeaveGuard'
import { useGoBack } from '@/hooks/useAppNavigation'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import { useIsPro, useToday } from '@/hooks/useViewpoint'
import type { ScreenProps } from '@/types/routes'
import type { Tables } from '@/types/tables'
import { buildImportEdits, type ImportSelection } from '@/utils/import/importEdits'
import { buildReview } from '@/utils/import/review'
import { planOf } from '@/utils/plans'
import { ColumnsStep } from './ColumnsStep'
import { hasUnsavedInput, INITIAL_IMPORT_STATE, reduceImport } from './importState'
import { PasteStep } from './PasteStep'
import { PeopleStep } from './PeopleStep'
import { describeSelection } from './reviewSections'
import { ReviewStep } from './ReviewStep'
import { SourceStep } from './SourceStep'
import { StatusesStep } from './StatusesStep'

type Props = { sprintId: string | null; targetName: string }

function ImportSteps({ sprintId, targetName }: Props): ReactNode {
  const [state, dispatch] = useReducer(reduceImport, INITIAL_IMPORT_STATE)
  const { step, input, overrides, error } = state
  const { commit, newId } = usePlanner()
  const today = useToday()
  const goBack = useGoBack()
  const isFinished = useRef(false)

  // After a save, the review keeps its tables, so it does not change during the exit transition.
  const [frozenTables, setFrozenTables] = useState<Tables | null>(null)
  const tables = useTables((current) => frozenTables ?? current)
  const review = useMemo(
    () => input && buildReview(input.table, overrides, { tables, sprintId, today }),
    [input, overrides, tables, sprintId, today],
  )

  function closeScreen(): void {
    isFinished.current = true
    goBack()
  }

  function saveSelection(selection: ImportSelection): void {
    if (isFinished.current) return
    const edits = buildImportEdits(tables, selection, today, newId)
    if (!commit(edits, { undoable: describeSelection(selection) }).ok) return
    setFrozenTables(tables)
    closeScreen()
  }

  function renderStep(): ReactNode {
    if (step === 'paste')
      return <PasteStep text={state.pastedText} error={error} dispatch={dispatch} />
    if (!input || !review)
      return <SourceStep targetName={targetName} error={error} dispatch={dispatch} />
    if (step === 'columns')
      return <ColumnsStep table={input.table} review={review} dispatch={dispatch} />
    if (step === 'statuses')
      return <StatusesStep values={review.reading.statusValues} dispatch={dispatch} />
    if (step === 'people') return <PeopleStep review={review} dispatch={dispatch} />
    return (
      <ReviewStep
        targetName={targetName}
        input={input}
        review={review}
        state={state}
        dispatch={dispatch}
        onSave={saveSelection}
        onClose={closeScreen}
      />
    )
  }

  return (
    <>
      {renderStep()}
      {state.isConfirmingDiscard && (
        <DiscardDialog
          onConfirm={() => dispatch({ type: 'confirmDiscard' })}
          onCancel={() => dispatch({ type: 'cancelDiscard' })}
        />
      )}
      <LeaveGuard dirty={hasUnsavedInput(state)} finished={isFinished} />
    </>
  )
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const sprintId = route.params?.sprintId ?? null
  const isPro = useIsPro()
  const targetName = useTables((tables) =>
    sprintId === null ? 'the backlog' : planOf(tables, sprintId)?.sprint.name,
  )
  if (targetName === undefined) return <Gone what="sprint" />
  if (!isPro) return <ProOnly title="Import" reason="import" />
  return <ImportSteps key={sprintId} sprintId={sprintId} targetName={targetName} />
}
