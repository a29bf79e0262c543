import type { Refusal, SprintPlan } from '@/types/plan'
import type { Entry, Tables } from '@/types/tables'
import { planOf } from '@/utils/plans'
import { findLive } from '@/utils/tables'
import { limitPassed, PAYWALL_REASONS } from '@/utils/tier'

export function refuse(message: string): Refusal {
  return { ok: false, message, paywall: null }
}

export const LOCKED_BY_TASKS = 'The unit and team cannot change once a sprint has tasks.'

export function hasTasks(plan: SprintPlan): boolean {
  return plan.tasks.length + plan.carried.length > 0
}

function sprintProblem(before: Tables, after: Tables, id: string): string | null {
  const sprint = findLive(after, 'sprints', id)
  if (!sprint) return null
  if (!findLive(after, 'teams', sprint.teamId)) return 'That team has been deleted.'
  const plan = planOf(before, id)
  if (!plan || !hasTasks(plan)) return null
  const moved = plan.sprint.unit !== sprint.unit || plan.sprint.teamId !== sprint.teamId
  return moved ? LOCKED_BY_TASKS : null
}

function taskProblem(before: Tables, after: Tables, id: string): string | null {
  const task = findLive(after, 'tasks', id)
  if (!task?.sprintId || task.sprintId === findLive(before, 'tasks', id)?.sprintId) return null
  const sprint = planOf(after, task.sprintId)?.sprint
  if (!sprint) return 'That sprint has been deleted.'
  const inUnit = (task.unit ?? sprint.unit) === sprint.unit
  return inUnit ? null : `“${task.title}” needs an estimate in ${sprint.unit}.`
}

/** The rules that span records: the Free limits, read-only tasks and units that must agree. */
export function guard(
  before: Tables,
  after: Tables,
  entries: readonly Entry[],
  isPro: boolean,
): Refusal | null {
  const editsTasks = entries.some((entry) => entry.collection === 'tasks')
  const paywall = isPro ? null : (limitPassed(before, after) ?? (editsTasks ? 'tasks' : null))
  if (paywall) return { ok: false, message: PAYWALL_REASONS[paywall], paywall }

  for (const entry of entries) {
    const problem =
      (entry.collection === 'sprints' && sprintProblem(before, after, entry.record.id)) ||
      (entry.collection === 'tasks' && taskProblem(before, after, entry.record.id))
    if (problem) return refuse(problem)
  }
  return null
}
