import { weakMapMemoize } from 'reselect'
import { SETTINGS_ID } from '@/constants/format'
import type { Roster, SprintPlan } from '@/types/plan'
import {
  DEFAULT_SETTINGS,
  type Allocation,
  type CarriedTask,
  type Holiday,
  type Member,
  type Settings,
  type Sprint,
  type SprintResult,
  type Task,
  type Team,
  type TimeOff,
} from '@/types/records'
import type { Table, Tables } from '@/types/tables'
import { bySortIndex, compareText } from './lists'
import { childrenOf, findLive } from './tables'

// Only a parent is ever marked deleted. What that means for its children is worked out here, on
// read. Each view is memoised on its own inputs, so an edit recomputes only what it touches.

export function settingsOf(tables: Tables): Settings {
  return findLive(tables, 'settings', SETTINGS_ID) ?? DEFAULT_SETTINGS
}

export function personIdOf(member: Member): string {
  return member.personId ?? member.id
}

/** Null when the member or their team is deleted. */
export function memberOf(tables: Tables, memberId: string | null): Member | null {
  const member = memberId === null ? null : findLive(tables, 'members', memberId)
  return member && findLive(tables, 'teams', member.teamId) ? member : null
}

function byCreation(a: Team | Sprint, b: Team | Sprint): number {
  return a.createdAt - b.createdAt || compareText(a.id, b.id)
}

const sortTeams = weakMapMemoize((teams: readonly Team[]) => [...teams].sort(byCreation))

/** Oldest first. */
export function teamsOf(tables: Tables): readonly Team[] {
  return sortTeams(childrenOf(tables, 'teams', null))
}

const sortSprints = weakMapMemoize((sprints: readonly Sprint[]) =>
  [...sprints].sort((a, b) => compareText(a.startDate, b.startDate) || byCreation(a, b)),
)

const gatherSprints = weakMapMemoize((teams: readonly Team[], groups: Table<'sprints'>['groups']) =>
  sortSprints(teams.flatMap((team) => groups.get(team.id) ?? [])),
)

/** Every team's sprints, by start date. */
export function sprintsOf(tables: Tables): readonly Sprint[] {
  return gatherSprints(teamsOf(tables), tables.sprints.groups)
}

/** One team's sprints, by start date. */
export function teamSprintsOf(tables: Tables, teamId: string): readonly Sprint[] {
  return sortSprints(childrenOf(tables, 'sprints', teamId))
}

const buildRoster = weakMapMemoize(
  (
    team: Team,
    members: readonly Member[],
    holidays: readonly Holiday[],
    ...timeOff: (readonly TimeOff[])[]
  ): Roster => ({
    team,
    members: [...members].sort(bySortIndex),
    holidays: [...holidays].sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id)),
    timeOff: new Map(members.map((member, index) => [member.id, timeOff[index] ?? []])),
  }),
)

export function rosterOf(tables: Tables, teamId: string): Roster | null {
  const team = findLive(tables, 'teams', teamId)
  if (!team) return null
  const members = childrenOf(tables, 'members', teamId)
  const timeOff = members.map((member) => childrenOf(tables, 'timeOff', personIdOf(member)))
  return buildRoster(team, members, childrenOf(tables, 'holidays', teamId), ...timeOff)
}

/** Another device may have deleted the assignee, or changed the unit before it saw the task. */
const asSeenInSprint = weakMapMemoize((task: Task, onTeam: boolean, inUnit: boolean): Task => ({
  ...task,
  assigneeId: onTeam ? task.assigneeId : null,
  estimate: inUnit ? task.estimate : 0,
}))

const buildPlan = weakMapMemoize(
  (
    sprint: Sprint,
    roster: Roster,
    allocations: readonly Allocation[],
    tasks: readonly Task[],
    result: SprintResult | null,
    carriedTasks: readonly CarriedTask[],
  ): SprintPlan => {
    const memberIds = new Set(roster.members.map((member) => member.id))
    const taskIds = new Set(carriedTasks.length > 0 ? tasks.map((task) => task.id) : [])
    const seen = tasks.map((task) => {
      const onTeam = task.assigneeId === null || memberIds.has(task.assigneeId)
      const inUnit = (task.unit ?? sprint.unit) === sprint.unit
      return onTeam && inUnit ? task : asSeenInSprint(task, onTeam, inUnit)
    })
    return {
      sprint,
      roster,
      allocations: new Map(allocations.map((allocation) => [allocation.memberId, allocation])),
      tasks: seen.sort(bySortIndex),
      result,
      carried: carriedTasks.filter(({ taskId }) => !taskIds.has(taskId)),
    }
  },
)

/** Null when the sprint or its team is deleted or has not arrived. */
export function planOf(tables: Tables, sprintId: string): SprintPlan | null {
  const sprint = findLive(tables, 'sprints', sprintId)
  const roster = sprint && rosterOf(tables, sprint.teamId)
  if (!roster) return null
  return buildPlan(
    sprint,
    roster,
    childrenOf(tables, 'allocations', sprintId),
    childrenOf(tables, 'tasks', sprintId),
    childrenOf(tables, 'sprintResults', sprintId)[0] ?? null,
    childrenOf(tables, 'carriedTasks', sprintId),
  )
}

export function plansOf(tables: Tables, sprints: readonly Sprint[]): SprintPlan[] {
  return sprints.flatMap((sprint) => planOf(tables, sprint.id) ?? [])
}
