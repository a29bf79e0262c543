import { useRef, type RefObject } from 'react'
import { buildWrapUpEdits, type WrapUp } from '@/utils/edits/wrapUpEdits'
import { counted } from '@/utils/words'
import { useAppNavigation } from './useAppNavigation'
import { usePlanner } from './usePlanner'
import { useProGate } from './useProGate'

type WrapUpSubmission = { submitWrapUp: () => void; isSubmittedRef: RefObject<boolean> }

function formatConfirmation({ nextSprint, carriedTasks, backlogTasks }: WrapUp): string {
  const parts = [
    nextSprint?.isNew && 'Sprint created',
    carriedTasks.length > 0 && `${counted(carriedTasks.length, 'task')} carried over`,
    backlogTasks.length > 0 && `${counted(backlogTasks.length, 'task')} sent to the backlog`,
  ]
  return parts.filter(Boolean).join(', ') || 'Changes saved'
}

/** Commits `wrapUp` at most once and opens the next sprint, through the Paywall at the Free limit. */
export function useSubmitWrapUp(wrapUp: WrapUp): WrapUpSubmission {
  const { commit, notify, tables, today } = usePlanner()
  const navigation = useAppNavigation()
  const runWithinTier = useProGate()
  const isSubmittedRef = useRef(false)
  const { sprintId, nextSprint } = wrapUp

  /** Undo may delete the next sprint, so its screen is replaced with the wrapped-up sprint's. */
  function closeNextSprint(): void {
    const params = navigation.getState().routes.at(-1)?.params
    if (nextSprint && params && 'sprintId' in params && params.sprintId === nextSprint.id) {
      navigation.popTo('SprintDetail', { sprintId })
    }
  }

  function commitWrapUp(): void {
    const edits = buildWrapUpEdits(tables(), wrapUp, today())
    const outcome = commit(edits, { intent: 'carry' })
    if (!outcome.ok) return
    isSubmittedRef.current = true
    navigation.popTo('SprintDetail', { sprintId: nextSprint?.id ?? sprintId })
    if (edits.length === 0) return

    const undoWrapUp = (): void => {
      closeNextSprint()
      outcome.undo()
    }
    notify({ message: formatConfirmation(wrapUp), action: { label: 'Undo', run: undoWrapUp } })
  }

  function submitWrapUp(): void {
    // Checked before the tier, or a double tap that reaches the Free limit would open the Paywall.
    if (isSubmittedRef.current) return
    if (nextSprint?.isNew) runWithinTier('sprints', commitWrapUp)
    else commitWrapUp()
  }

  return { submitWrapUp, isSubmittedRef }
}
