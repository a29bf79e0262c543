import type { IsoDate } from './fields'
import type {
  Allocation,
  CarriedTask,
  Holiday,
  Member,
  Sprint,
  SprintResult,
  Task,
  Team,
  TimeOff,
} from './records'

/** What the rules need to know besides the records. */
export type Viewpoint = { today: IsoDate; isPro: boolean }

export type SprintState = 'upcoming' | 'active' | 'ended' | 'archived'

/** A team with its people and calendar. */
export type Roster = {
  team: Team
  members: readonly Member[]
  /** By date. */
  holidays: readonly Holiday[]
  /** By member id. */
  timeOff: ReadonlyMap<string, readonly TimeOff[]>
}

/** Everything that one sprint's figures depend on. It keeps its identity until a part changes. */
export type SprintPlan = {
  sprint: Sprint
  roster: Roster
  /** By member id. */
  allocations: ReadonlyMap<string, Allocation>
  /** In priority order. An assignee who is not on the team reads as null. */
  tasks: readonly Task[]
  result: SprintResult | null
  /** Work that was carried out of the sprint and has not come back. */
  carried: readonly CarriedTask[]
}

export type Utilization = {
  /** Rounded. Infinity for load without capacity. */
  percent: number
  over: boolean
  /** Capacity less load; negative past capacity. */
  room: number
}

export type MemberLoad = Utilization & {
  member: Member
  capacity: number
  capacitySource: 'typed' | 'calculated' | 'unset'
  load: number
  plannedLoad: number
}

export type Workload = {
  people: readonly MemberLoad[]
  /** The team's, with that of members deleted since the sprint finished. */
  capacity: number
  formerCapacity: number
  /** All the work: on Pro every estimate, unassigned and carried too; on Free the planned loads. */
  planned: number
  done: number
  inProgress: number
  unassigned: number
  carried: number
  overCount: number
}

export type SprintSummary = {
  plan: SprintPlan
  workload: Workload
  state: SprintState
  length: number
  daysLeft: number
  donePercent: number
  /** Null without capacity. */
  burnedPercent: number | null
  /** Done and burned are measured by time, as on Free. */
  byTime: boolean
  behind: boolean
  needsAttention: boolean
}

/** How an edit changes one person's figures in one sprint. */
export type LoadShift = {
  sprint: Sprint
  before: MemberLoad | null
  after: MemberLoad
}

export type PaywallReason =
  'sprints' | 'teams' | 'tasks' | 'import' | 'rebalance' | 'insights' | 'widgets'

/** Why an edit was not saved. With `paywall` set, Pro would allow it. */
export type Refusal = { ok: false; message: string; paywall: PaywallReason | null }
