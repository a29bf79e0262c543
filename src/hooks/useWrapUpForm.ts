import { useReducer, useState, type Dispatch } from 'react'
import type { LoadShift, SprintSummary } from '@/types/plan'
import type { Sprint, Task } from '@/types/records'
import { isUnfinished, tasksIn } from '@/utils/backlog'
import {
  buildWrapUpEdits,
  getInheritedCapacity,
  getSuccessorSprints,
  type InheritedCapacity,
  type NextSprint,
  type WrapUp,
} from '@/utils/edits/wrapUpEdits'
import { nextSprintDraft, type SprintDraft } from '@/utils/nextSprint'
import { planOf } from '@/utils/plans'
import {
  createTaskChoices,
  reduceTaskChoices,
  resolveTask,
  type Destination,
  type ResolvedTask,
  type TaskChoiceAction,
} from '@/utils/taskChoices'
import { workloadOf } from '@/utils/workload'
import { useForm, type Form } from './useForm'
import { usePlanner } from './usePlanner'
import { usePreview } from './usePreview'
import { useTables } from './useTables'
import { useViewpoint } from './useViewpoint'

type WrapUpOptions = Pick<WrapUp, 'keepOverrides' | 'archive'> & { nextSprintId: string | null }

/** The next sprint's figures if the wrap-up were committed. */
type NextSprintPreview = { capacity: number; shifts: readonly LoadShift[] }

export type WrapUpForm = {
  /** The value to submit. */
  wrapUp: WrapUp
  options: Form<WrapUpOptions>
  successors: readonly Sprint[]
  /** The id and fields of the sprint that the wrap-up can create. */
  draftId: string
  draft: Form<SprintDraft>
  inheritedCapacity: InheritedCapacity | null
  /** The unfinished tasks. Empty on Free, where tasks are read-only. */
  resolvedTasks: readonly ResolvedTask[]
  dispatchTaskChoice: Dispatch<TaskChoiceAction>
  /** The number of carried tasks without a valid estimate. */
  missingEstimateCount: number
  preview: NextSprintPreview | null
  isDirty: boolean
}

function filterByDestination(tasks: readonly ResolvedTask[], destination: Destination): Task[] {
  return tasks.filter((resolved) => resolved.destination === destination).map(({ task }) => task)
}

function collectCarriedEstimates(tasks: readonly ResolvedTask[]): Map<string, number> {
  const estimates = new Map<string, number>()
  for (const { task, destination, estimate } of tasks) {
    if (destination === 'nextSprint' && estimate?.ok) estimates.set(task.id, estimate.value)
  }
  return estimates
}

function useNextSprintPreview(wrapUp: WrapUp): NextSprintPreview | null {
  const viewpoint = useViewpoint()
  const tables = useTables((allTables) => allTables)
  // The `restore` intent skips the tier limits, so the preview also shows at the Free limit.
  const staged = usePreview(buildWrapUpEdits(tables, wrapUp, viewpoint.today), 'restore')
  if (!staged.ok || !wrapUp.nextSprint) return null
  const nextPlan = planOf(staged.tables, wrapUp.nextSprint.id)
  if (!nextPlan) return null
  return {
    capacity: workloadOf(nextPlan, viewpoint).capacity,
    shifts: staged.shifts.filter((shift) => shift.sprint.id === nextPlan.sprint.id),
  }
}

/** The state of the wrap-up form. Every value has a default, so it can be submitted untouched. */
export function useWrapUpForm({ plan, daysLeft }: SprintSummary): WrapUpForm {
  const { sprint } = plan
  const { today, isPro } = useViewpoint()
  const tables = useTables((allTables) => allTables)
  const [draftId] = useState(usePlanner().newId)
  const [choices, dispatchTaskChoice] = useReducer(reduceTaskChoices, daysLeft, createTaskChoices)
  const draft = useForm(nextSprintDraft(tables, sprint.teamId, today))
  const successors = getSuccessorSprints(tables, sprint, today)
  const options = useForm<WrapUpOptions>({
    nextSprintId: successors[0]?.id ?? draftId,
    keepOverrides: false,
    archive: false,
  })

  const { nextSprintId, keepOverrides, archive } = options.values
  const successor = successors.find(({ id }) => id === nextSprintId)
  const selectedSprint: NextSprint = successor
    ? { id: successor.id, fields: successor, isNew: false }
    : { id: draftId, fields: draft.values, isNew: true }
  const nextSprint = nextSprintId === null ? null : selectedSprint

  const nextTasks = successor && tasksIn(tables, successor.id)
  const resolvedTasks = (isPro ? plan.tasks.filter(isUnfinished) : []).map((task) =>
    resolveTask(choices, task, sprint.unit, nextSprint?.fields.unit ?? null, nextTasks),
  )
  const wrapUp: WrapUp = {
    sprintId: sprint.id,
    nextSprint,
    carriedTasks: filterByDestination(resolvedTasks, 'nextSprint'),
    estimates: collectCarriedEstimates(resolvedTasks),
    backlogTasks: filterByDestination(resolvedTasks, 'backlog'),
    keepOverrides,
    archive,
  }
  const preview = useNextSprintPreview(wrapUp)

  return {
    wrapUp,
    options,
    successors,
    draftId,
    draft,
    inheritedCapacity: nextSprint && getInheritedCapacity(tables, plan, nextSprint, today),
    resolvedTasks,
    dispatchTaskChoice,
    missingEstimateCount: wrapUp.carriedTasks.length - wrapUp.estimates.size,
    preview,
    isDirty: draft.dirty || choices.destinations.size > 0 || choices.estimateTexts.size > 0,
  }
}
