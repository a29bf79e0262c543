import type { TaskChange } from '@/utils/import/compareTasks'
import type { PersonChoice } from '@/utils/import/people'
import { NO_OVERRIDES, type ImportOverrides } from '@/utils/import/review'
import type {
  EditableField,
  EstimateUnit,
  ReadResult,
  StatusMapping,
  TaskTable,
} from '@/utils/import/types'
import { foldText } from '@/utils/words'

export type ImportStep = 'source' | 'paste' | 'review' | 'columns' | 'statuses' | 'people'

export type ImportInput = { table: TaskTable; isPasted: boolean }

export type ImportState = {
  step: ImportStep
  pastedText: string
  /** Why the last file or pasted text was rejected. */
  error: string | null
  input: ImportInput | null
  overrides: ImportOverrides
  /** The checkboxes that the planner has toggled, by row number. */
  rowSelection: ReadonlyMap<number, boolean>
  /** The stale tasks to take out of the target. */
  removedTaskIds: ReadonlySet<string>
  /** Back was pressed in a review that holds choices. */
  isConfirmingDiscard: boolean
}

export type ImportAction =
  | { type: 'openStep'; step: ImportStep }
  | { type: 'goBack' }
  | { type: 'confirmDiscard' }
  | { type: 'cancelDiscard' }
  | { type: 'setPastedText'; text: string }
  | { type: 'loadTable'; result: ReadResult<TaskTable>; isPasted: boolean }
  | { type: 'setColumn'; field: EditableField; index: number | null }
  | { type: 'setEstimateUnit'; unit: EstimateUnit }
  | { type: 'setFileSprint'; name: string | null }
  | { type: 'setKeepsPlan'; keepsPlan: boolean }
  | { type: 'mapStatus'; text: string; mapping: StatusMapping }
  | { type: 'mapPeople'; choices: ReadonlyMap<string, PersonChoice> }
  | { type: 'selectRows'; rowNumbers: readonly number[]; isSelected: boolean }
  | { type: 'selectStaleTasks'; taskIds: readonly string[]; isSelected: boolean }

export const INITIAL_IMPORT_STATE: ImportState = {
  step: 'source',
  pastedText: '',
  error: null,
  input: null,
  overrides: NO_OVERRIDES,
  rowSelection: new Map(),
  removedTaskIds: new Set(),
  isConfirmingDiscard: false,
}

function hasReviewChoices({ overrides, rowSelection, removedTaskIds }: ImportState): boolean {
  return overrides !== NO_OVERRIDES || rowSelection.size + removedTaskIds.size > 0
}

function discardReview({ input, pastedText }: ImportState): ImportState {
  return { ...INITIAL_IMPORT_STATE, step: input?.isPasted ? 'paste' : 'source', pastedText }
}

function goBack(state: ImportState): ImportState {
  if (state.input === null) return { ...state, step: 'source', error: null }
  if (state.step !== 'review') return { ...state, step: 'review' }
  return hasReviewChoices(state) ? { ...state, isConfirmingDiscard: true } : discardReview(state)
}

export function reduceImport(state: ImportState, action: ImportAction): ImportState {
  const { overrides } = state
  const setOverrides = (changes: Partial<ImportOverrides>): ImportState => ({
    ...state,
    overrides: { ...overrides, ...changes },
  })

  switch (action.type) {
    case 'openStep':
      return { ...state, step: action.step, error: null }
    case 'goBack':
      return goBack(state)
    case 'confirmDiscard':
      return discardReview(state)
    case 'cancelDiscard':
      return { ...state, isConfirmingDiscard: false }
    case 'setPastedText':
      return { ...state, pastedText: action.text, error: null }
    case 'loadTable': {
      if (!action.result.ok) return { ...state, error: action.result.message }
      const input = { table: action.result.value, isPasted: action.isPasted }
      return { ...INITIAL_IMPORT_STATE, step: 'review', pastedText: state.pastedText, input }
    }
    case 'setColumn':
      return setOverrides({
        columns: { ...overrides.columns, [action.field]: action.index },
        // A unit or a sprint that was chosen for the previous column does not apply to the new one.
        estimateUnit: action.field === 'estimate' ? undefined : overrides.estimateUnit,
        fileSprint: action.field === 'sprint' ? undefined : overrides.fileSprint,
      })
    case 'setEstimateUnit':
      return setOverrides({ estimateUnit: action.unit })
    case 'setFileSprint':
      return setOverrides({ fileSprint: action.name })
    case 'setKeepsPlan':
      return setOverrides({ keepsPlan: action.keepsPlan })
    case 'mapStatus':
      return setOverrides({
        statuses: new Map(overrides.statuses).set(foldText(action.text), action.mapping),
      })
    case 'mapPeople':
      return setOverrides({ people: new Map([...overrides.people, ...action.choices]) })
    case 'selectRows': {
      const toggled = action.rowNumbers.map((number) => [number, action.isSelected] as const)
      return { ...state, rowSelection: new Map([...state.rowSelection, ...toggled]) }
    }
    case 'selectStaleTasks': {
      const removedTaskIds = new Set(state.removedTaskIds)
      for (const id of action.taskIds) {
        if (action.isSelected) removedTaskIds.add(id)
        else removedTaskIds.delete(id)
      }
      return { ...state, removedTaskIds }
    }
  }
}

/**
 * Every row is selected by default, except a task that was carried out of the target sprint, and a
 * ticket that would enter the backlog while a sprint holds it.
 */
export function isChangeSelected(
  change: TaskChange,
  rowSelection: ImportState['rowSelection'],
  sprintId: string | null,
): boolean {
  const isDuplicate = change.isCarriedOver || (sprintId === null && change.otherSprintName !== null)
  return rowSelection.get(change.imported.row) ?? !isDuplicate
}

/** Whether leaving the screen would discard something that the planner typed or chose. */
export function hasUnsavedInput(state: ImportState): boolean {
  return state.pastedText.trim() !== '' || hasReviewChoices(state)
}
