import type { Unit } from '@/types/fields'
import type { Task } from '@/types/records'
import type { Fields, Tables } from '@/types/tables'
import { backlogOf, tasksIn } from '@/utils/backlog'
import { needsNewEstimate } from '@/utils/edits/taskEdits'
import { memberOf, planOf, plansOf, sprintsOf } from '@/utils/plans'
import { formatSprintName } from '@/utils/sprintName'
import { findEntry, isStub } from '@/utils/tables'
import { getTicketId } from './keys'
import { matchTasks, type Comparable } from './matchTasks'
import { cleanText, quoteCell } from './text'
import type { ImportedTask, TaskReading } from './types'

export type Assignee = { id: string; name: string }

/** A row of the file beside the stored task that it matches. */
export type TaskChange = {
  /** `blocked` is a backlog task that cannot enter the sprint without an estimate in its unit. */
  kind: 'new' | 'changed' | 'unchanged' | 'blocked'
  imported: ImportedTask
  existing: Task | null
  assignee: Assignee | null
  /** Every field of a new task, or the fields of `existing` that would change. */
  fields: Fields<'tasks'>
  /** The name of another sprint that holds the same ticket. That task is not changed. */
  otherSprintName: string | null
  /** The task was carried out of the target sprint, where it still counts as planned. */
  isCarriedOver: boolean
  /** The row reassigns `existing` or moves it out of the backlog, unless `keepsPlan` is set. */
  conflictsWithPlan: boolean
  /** `existing` is a backlog task that `keepsPlan` keeps out of the target sprint. */
  staysInBacklog: boolean
}

/** A task from an earlier import that the selected rows no longer include. */
export type StaleTask = { task: Task; reason: string }

export type Comparison = { changes: TaskChange[]; stale: StaleTask[] }

export type ComparisonInput = {
  /** Null for the backlog. */
  sprintId: string | null
  unit: Unit
  reading: TaskReading
  /** The name of the file's sprint to import, or null for every row. */
  fileSprint: string | null
  /** By the name in the file. An absent name leaves a stored assignee as it is. */
  assignees: ReadonlyMap<string, Assignee>
  /** The members who can be assigned in the target. */
  memberIds: ReadonlySet<string>
  /** Existing tasks keep their assignee and sprint. Their other fields are still updated. */
  keepsPlan: boolean
}

function buildNewFields(
  imported: ImportedTask,
  assignee: Assignee | null,
  unit: Unit,
): Fields<'tasks'> {
  const { title, estimate, status, source, key } = imported
  return { title, estimate, unit, status, source, key, assigneeId: assignee?.id ?? null }
}

/** A blank or unreadable cell produces no field, so it never erases a stored value. */
function buildChangedFields(imported: ImportedTask, existing: Task, unit: Unit): Fields<'tasks'> {
  const { title, estimate, status, source, key } = imported
  const fields: Fields<'tasks'> = {}

  if (title !== existing.title && cleanText(title) !== cleanText(existing.title))
    fields.title = title
  if (!imported.compatibleStatuses.includes(existing.status)) fields.status = status
  if (key !== null && getTicketId(imported) !== getTicketId(existing))
    Object.assign(fields, { source, key })
  if (
    imported.hasEstimate &&
    (estimate !== existing.estimate || needsNewEstimate(existing, unit))
  ) {
    Object.assign(fields, { estimate, unit })
  }
  return fields
}

/** The fields that move `existing` into the target and give it to `assignee`. */
function buildPlanFields(
  existing: Task,
  assignee: Assignee | null,
  { sprintId, unit, memberIds }: ComparisonInput,
): Fields<'tasks'> {
  const fields: Fields<'tasks'> = {}
  if (existing.sprintId !== sprintId) {
    Object.assign(fields, { sprintId, unit })
    if (existing.assigneeId !== null && !memberIds.has(existing.assigneeId))
      fields.assigneeId = null
  }
  if (assignee && assignee.id !== existing.assigneeId) fields.assigneeId = assignee.id
  return fields
}

function classifyChange(
  existing: Task | null,
  fields: Fields<'tasks'>,
  unit: Unit,
): TaskChange['kind'] {
  if (!existing) return 'new'
  if (fields.sprintId && fields.estimate === undefined && needsNewEstimate(existing, unit))
    return 'blocked'
  return Object.keys(fields).length > 0 ? 'changed' : 'unchanged'
}

/** Returns the name of the latest sprint that holds each ticket. */
function indexSprintNames(tables: Tables): Map<string | null, string> {
  const names = new Map<string | null, string>()
  for (const { sprint, tasks } of plansOf(tables, sprintsOf(tables))) {
    const name = formatSprintName(tables, sprint)
    for (const task of tasks) if (task.key !== null) names.set(getTicketId(task), name)
  }
  return names
}

/** Returns the tasks that were carried out of `sprintId`, including those deleted since. */
function listCarriedTasks(tables: Tables, sprintId: string | null): Task[] {
  const plan = sprintId === null ? null : planOf(tables, sprintId)
  return (plan?.carried ?? []).flatMap(({ taskId }) => {
    const task = findEntry(tables, 'tasks', taskId)?.record
    return task && !isStub(task) ? task : []
  })
}

function listStaleTasks(unmatched: readonly Task[], { tasks, skipped }: TaskReading): StaleTask[] {
  const sources = new Set(tasks.map(({ source }) => source))
  const reasonsByKey = new Map([
    ...skipped.map(({ key, reason }) => [key, reason] as const),
    ...tasks.map(
      ({ key, sprint }) => [key, `Now in ${sprint ? quoteCell(sprint) : 'no sprint'}`] as const,
    ),
  ])
  reasonsByKey.delete(null)
  return unmatched
    .filter(({ source }) => source !== null && sources.has(source))
    .map((task) => ({ task, reason: reasonsByKey.get(task.key) ?? 'No longer in the file' }))
}

/** Compares the selected rows with the target and the backlog. Other sprints are never matched. */
export function compareTasks(tables: Tables, input: ComparisonInput): Comparison {
  const { sprintId, unit, reading, fileSprint, assignees, keepsPlan } = input
  const rows = reading.tasks.filter(({ sprint }) => fileSprint === null || sprint === fileSprint)
  const getAssignee = ({ assignee }: ImportedTask): Assignee | null =>
    assignees.get(assignee ?? '') ?? null

  const targetTasks = tasksIn(tables, sprintId)
  const taskLists = sprintId === null ? [targetTasks] : [targetTasks, backlogOf(tables)]
  const toComparable = (item: Task): Comparable<Task> => ({
    item,
    assignee: memberOf(tables, item.assigneeId)?.name ?? null,
  })
  const comparableRows = rows.map((item) => ({
    item,
    assignee: getAssignee(item)?.name ?? item.assignee,
  }))
  const matches = matchTasks(
    comparableRows,
    taskLists.map((tasks) => tasks.map(toComparable)),
  )

  const carriedTasks = listCarriedTasks(tables, sprintId)
  const carriedIds = new Set(carriedTasks.map(({ id }) => id))
  const carriedMatches = matchTasks(
    comparableRows.filter(({ item }) => !matches.has(item)),
    [carriedTasks.map(toComparable)],
  )

  const sprintNames = indexSprintNames(tables)
  const changes = rows.map((imported): TaskChange => {
    const existing = matches.get(imported) ?? null
    const assignee = getAssignee(imported)
    const planFields = existing ? buildPlanFields(existing, assignee, input) : {}
    const fields = existing
      ? { ...buildChangedFields(imported, existing, unit), ...(keepsPlan ? {} : planFields) }
      : buildNewFields(imported, assignee, unit)
    const otherSprintName = existing ? null : (sprintNames.get(getTicketId(imported)) ?? null)
    return {
      kind: classifyChange(existing, fields, unit),
      imported,
      existing,
      assignee: existing && keepsPlan ? null : assignee,
      fields,
      otherSprintName,
      isCarriedOver: existing ? carriedIds.has(existing.id) : carriedMatches.has(imported),
      conflictsWithPlan: Object.keys(planFields).length > 0,
      staysInBacklog: keepsPlan && planFields.sprintId !== undefined,
    }
  })

  const matchedTasks = new Set(matches.values())
  const unmatched = targetTasks.filter((task) => !matchedTasks.has(task))
  return { changes, stale: listStaleTasks(unmatched, reading) }
}
