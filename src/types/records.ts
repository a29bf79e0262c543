import * as v from 'valibot'
import { DEFAULT_HOURS_PER_DAY, DEFAULT_WORKDAYS } from '@/constants/defaults'
import { SETTINGS_ID } from '@/constants/format'
import { DAY_MS, MAX_SPRINT_DAYS } from '@/constants/limits'
import {
  amountSchema,
  dateSchema,
  hoursPerDaySchema,
  idSchema,
  keySchema,
  nameSchema,
  percentSchema,
  pointsPerDaySchema,
  roleSchema,
  sourceSchema,
  stampSchema,
  STATUSES,
  THEMES,
  titleSchema,
  UNITS,
  workdaysSchema,
  type DateRange,
} from './fields'

const base = { id: idSchema, updatedAt: stampSchema, deleted: v.optional(v.boolean(), false) }

/** Why two valid dates make no valid range, or null. */
export function rangeProblem({ startDate, endDate }: DateRange): string | null {
  if (endDate < startDate) return 'The end date must be on or after the start date.'
  const tooLong = Date.parse(endDate) - Date.parse(startDate) >= MAX_SPRINT_DAYS * DAY_MS
  return tooLong ? `The dates can span at most ${MAX_SPRINT_DAYS} days.` : null
}

function validRange<T extends DateRange>(): v.CheckAction<T, v.ErrorMessage<v.CheckIssue<T>>> {
  return v.check(
    (range) => rangeProblem(range) === null,
    (issue) => rangeProblem(issue.input) ?? '',
  )
}

const teamSchema = v.object({
  ...base,
  name: nameSchema,
  createdAt: stampSchema,
  workdays: v.optional(workdaysSchema, DEFAULT_WORKDAYS),
  hoursPerDay: v.optional(hoursPerDaySchema, DEFAULT_HOURS_PER_DAY),
  pointsPerDay: v.nullish(pointsPerDaySchema, null),
  focusPercent: v.optional(percentSchema, 100),
})

const memberSchema = v.object({
  ...base,
  teamId: idSchema,
  name: nameSchema,
  /** A job title. It grants nothing. */
  role: roleSchema,
  sortIndex: v.pipe(v.number(), v.safeInteger()),
  /** Members with one person id are one person. Null stands for the member's own id. */
  personId: v.nullish(idSchema, null),
  /** Null follows the team's week. */
  workdays: v.nullish(workdaysSchema, null),
  dayPercent: v.optional(percentSchema, 100),
  sharePercent: v.optional(percentSchema, 100),
})

const sprintSchema = v.pipe(
  v.object({
    ...base,
    teamId: idSchema,
    name: nameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    unit: v.picklist(UNITS),
    archived: v.boolean(),
    createdAt: stampSchema,
    calculated: v.optional(v.boolean(), false),
  }),
  validRange(),
)

const allocationSchema = v.object({
  ...base,
  sprintId: idSchema,
  memberId: idSchema,
  capacity: amountSchema,
  plannedLoad: amountSchema,
  /** Null follows the sprint. Typing a capacity sets it to false. */
  calculated: v.nullish(v.boolean(), null),
})

const taskSchema = v.object({
  ...base,
  sprintId: v.nullable(idSchema),
  assigneeId: v.nullable(idSchema),
  title: titleSchema,
  estimate: amountSchema,
  status: v.picklist(STATUSES),
  /** The unit of the estimate. Null follows the sprint. */
  unit: v.nullish(v.picklist(UNITS), null),
  /** Priority, lowest first. Fractions let one write place a task between two others. */
  sortIndex: v.optional(v.pipe(v.number(), v.finite()), 0),
  doneOn: v.nullish(dateSchema, null),
  /** The tracker that the task was imported from, and its key there. */
  source: v.nullish(sourceSchema, null),
  key: v.nullish(keySchema, null),
})

const holidaySchema = v.object({
  ...base,
  teamId: idSchema,
  date: dateSchema,
  name: nameSchema,
  exemptMemberIds: v.optional(v.array(idSchema), []),
})

const timeOffSchema = v.pipe(
  v.object({
    ...base,
    personId: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    /** Half of each day in the range. */
    halfDay: v.optional(v.boolean(), false),
  }),
  validRange(),
)

/** Worked out, not typed, so it may pass the limit of a field. */
const figureSchema = v.pipe(v.number(), v.finite(), v.minValue(0))

const sprintResultSchema = v.object({
  ...base,
  sprintId: idSchema,
  /** The team, dates and unit that `members` was worked out for; null while it is not settled. */
  basis: v.nullable(v.pipe(v.string(), v.maxLength(120))),
  members: v.array(
    v.object({
      memberId: idSchema,
      personDays: figureSchema,
      calculatedCapacity: v.nullable(figureSchema),
      /** With `plannedLoad`, what stands in for the allocation once the member is deleted. */
      capacity: figureSchema,
      plannedLoad: amountSchema,
    }),
  ),
})

/** An unfinished task that left a sprint, with the assignee, estimate and status it had there. */
const carriedTaskSchema = v.object({
  ...base,
  sprintId: idSchema,
  taskId: idSchema,
  assigneeId: v.nullable(idSchema),
  estimate: amountSchema,
  status: v.optional(v.picklist(['todo', 'inProgress']), 'todo'),
})

const settingsSchema = v.object({
  ...base,
  id: v.optional(v.literal(SETTINGS_ID), SETTINGS_ID),
  defaultUnit: v.optional(v.picklist(UNITS), 'points'),
  theme: v.optional(v.picklist(THEMES), 'system'),
  hideArchived: v.optional(v.boolean(), true),
})

/** What the purge leaves of a deleted record, so that no stale copy can bring it back. */
export const stubSchema = v.object({
  ...base,
  deleted: v.literal(true),
  purged: v.literal(true),
  /** The parent whose deletion took the record along; null if it was deleted by itself. */
  parentId: v.nullable(idSchema),
  /** A member's `personId`, without which their time off would have no parent. */
  personId: v.optional(idSchema),
})

export type Team = v.InferOutput<typeof teamSchema>
export type Member = v.InferOutput<typeof memberSchema>
export type Sprint = v.InferOutput<typeof sprintSchema>
export type Allocation = v.InferOutput<typeof allocationSchema>
export type Task = v.InferOutput<typeof taskSchema>
export type Holiday = v.InferOutput<typeof holidaySchema>
export type TimeOff = v.InferOutput<typeof timeOffSchema>
export type SprintResult = v.InferOutput<typeof sprintResultSchema>
export type CarriedTask = v.InferOutput<typeof carriedTaskSchema>
export type Settings = v.InferOutput<typeof settingsSchema>
export type Stub = v.InferOutput<typeof stubSchema>

export type Records = {
  teams: Team
  members: Member
  sprints: Sprint
  allocations: Allocation
  tasks: Task
  holidays: Holiday
  timeOff: TimeOff
  sprintResults: SprintResult
  carriedTasks: CarriedTask
  settings: Settings
}

export type Collection = keyof Records
export type Stored<C extends Collection = Collection> = Records[C] | Stub

export const SCHEMAS: { [C in Collection]: v.GenericSchema<unknown, Records[C]> } = {
  teams: teamSchema,
  members: memberSchema,
  sprints: sprintSchema,
  allocations: allocationSchema,
  tasks: taskSchema,
  holidays: holidaySchema,
  timeOff: timeOffSchema,
  sprintResults: sprintResultSchema,
  carriedTasks: carriedTaskSchema,
  settings: settingsSchema,
}

/** Parents come before their children. */
export const COLLECTIONS = Object.keys(SCHEMAS) as Collection[]

export const DEFAULT_SETTINGS: Settings = v.parse(settingsSchema, { updatedAt: 0 })

/** How a member with no allocation counts. */
export const UNALLOCATED = { capacity: 0, plannedLoad: 0, calculated: null }
