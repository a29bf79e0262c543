import { DEFAULT_HOURS_PER_DAY } from '@/constants/defaults'
import type { IsoDate, Unit } from '@/types/fields'
import type { Member, Team } from '@/types/records'
import type { Tables } from '@/types/tables'
import { membersOf } from '@/utils/overview'
import { planOf, settingsOf, teamsOf } from '@/utils/plans'
import { isActive } from '@/utils/sprintState'
import { detectColumns } from './columns'
import { compareTasks, type Comparison } from './compareTasks'
import { findEstimateColumns, inferEstimateUnit } from './estimateColumns'
import { listFileSprints, preselectFileSprint, type FileSprint } from './fileSprints'
import { resolvePeople, type FilePerson, type PersonChoice } from './people'
import { readTable } from './readTasks'
import type { StatusOverrides } from './statuses'
import type { ColumnMapping, EditableField, EstimateUnit, TaskReading, TaskTable } from './types'

/** The planner's corrections to what was detected. */
export type ImportOverrides = {
  /** A column index, or null to read nothing for the field. */
  columns: Partial<Record<EditableField, number | null>>
  estimateUnit?: EstimateUnit
  /** The name of one of the file's sprints, or null for every row. */
  fileSprint?: string | null
  statuses: StatusOverrides
  /** By the name in the file. */
  people: ReadonlyMap<string, PersonChoice>
  /** Existing tasks keep their assignee and sprint. */
  keepsPlan?: boolean
}

export const NO_OVERRIDES: ImportOverrides = { columns: {}, statuses: new Map(), people: new Map() }

/** `sprintId` is null for the backlog. */
export type ImportTarget = { tables: Tables; sprintId: string | null; today: IsoDate }

export type ImportReview = Comparison & {
  tables: Tables
  sprintId: string | null
  mapping: ColumnMapping
  /** The unit in which the tasks are saved. */
  unit: Unit
  hoursPerDay: number
  /** The file has estimates only in points and the sprint is in time, or the reverse. */
  hasUnitMismatch: boolean
  reading: TaskReading
  fileSprints: FileSprint[]
  fileSprint: string | null
  /** The teams that a new assignee can join, and their members. */
  teams: readonly Team[]
  members: readonly Member[]
  people: FilePerson[]
}

function applyColumnOverrides(
  table: TaskTable,
  overrides: ImportOverrides,
  unit: Unit,
): ColumnMapping {
  const detected = detectColumns(table, unit)
  const chosen = Object.entries(overrides.columns).map(
    ([field, index]) => [field, index === null ? [] : [index]] as const,
  )
  const { estimate, status } = overrides.columns
  // A status column that the planner chose decides alone.
  const supersededColumns =
    status === undefined ? null : { statusCategory: [], started: [], completed: [] }
  const inferredUnit =
    typeof estimate === 'number' ? inferEstimateUnit(table, estimate, unit) : detected.estimateUnit
  return {
    columns: { ...detected.columns, ...supersededColumns, ...Object.fromEntries(chosen) },
    estimateUnit: overrides.estimateUnit ?? inferredUnit,
  }
}

/** Backlog tasks each store a unit, so the file decides between points and time. */
function getBacklogUnit(estimateUnit: EstimateUnit, defaultUnit: Unit): Unit {
  if (estimateUnit === 'points') return 'points'
  if (defaultUnit !== 'points') return defaultUnit
  return estimateUnit === 'days' || estimateUnit === 'weeks' ? 'days' : 'hours'
}

/** Derives everything that the review shows. It saves nothing. */
export function buildReview(
  table: TaskTable,
  overrides: ImportOverrides,
  target: ImportTarget,
): ImportReview {
  const { tables, sprintId, today } = target
  const plan = sprintId === null ? null : planOf(tables, sprintId)
  const preferredUnit = plan?.sprint.unit ?? settingsOf(tables).defaultUnit
  const otherUnit = preferredUnit === 'points' ? 'hours' : 'points'
  const hasOnlyOtherUnit =
    !findEstimateColumns(table, preferredUnit) && findEstimateColumns(table, otherUnit) !== null

  const mapping = applyColumnOverrides(
    table,
    overrides,
    !plan && hasOnlyOtherUnit ? otherUnit : preferredUnit,
  )
  const unit = plan ? preferredUnit : getBacklogUnit(mapping.estimateUnit, preferredUnit)
  const teams = plan ? [plan.roster.team] : teamsOf(tables)
  const [team, anotherTeam] = teams
  const hoursPerDay = team && !anotherTeam ? team.hoursPerDay : DEFAULT_HOURS_PER_DAY
  const reading = readTable(table, {
    ...mapping,
    targetUnit: unit,
    hoursPerDay,
    statusOverrides: overrides.statuses,
  })

  const fileSprints = listFileSprints(reading.tasks)
  const targetSprint = plan && {
    name: plan.sprint.name,
    isActive: isActive(plan.sprint, today),
    tasks: plan.tasks,
  }
  const isChoiceValid =
    overrides.fileSprint === null || fileSprints.some(({ name }) => name === overrides.fileSprint)
  const fileSprint = isChoiceValid
    ? (overrides.fileSprint ?? null)
    : preselectFileSprint(fileSprints, targetSprint)
  const selectedRows = fileSprints.find(({ name }) => name === fileSprint)?.tasks ?? reading.tasks

  const members = plan?.roster.members ?? membersOf(tables)
  const people = resolvePeople(selectedRows, members, overrides.people)
  const comparison = compareTasks(tables, {
    sprintId,
    unit,
    reading,
    fileSprint,
    assignees: new Map(
      people.flatMap(({ name, assignee }) => (assignee ? [[name, assignee]] : [])),
    ),
    memberIds: new Set(members.map(({ id }) => id)),
    keepsPlan: overrides.keepsPlan ?? false,
  })
  const hasUnitMismatch = plan !== null && hasOnlyOtherUnit && mapping.columns.estimate.length === 0
  return {
    ...comparison,
    tables,
    sprintId,
    teams,
    mapping,
    unit,
    hoursPerDay,
    hasUnitMismatch,
    reading,
    fileSprints,
    fileSprint,
    members,
    people,
  }
}
