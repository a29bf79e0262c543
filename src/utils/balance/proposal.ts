import type { MemberLoad, SprintPlan } from '@/types/plan'
import type { Member, Task } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { edit } from '@/utils/edits/recordEdits'
import { taskMoves } from '@/utils/edits/taskEdits'
import { unassignedIn } from '@/utils/overview'
import { searchRebalance, type RebalanceInput } from '@/utils/rebalance'
import type { Move } from './model'
import { searchAssignments } from './searchAssignments'
import type { Search } from './stepBudget'

export type BalanceGoal = 'rebalance' | 'assign'

export type ProposalRequest = {
  goal: BalanceGoal
  plan: SprintPlan
  people: readonly MemberLoad[]
  pinnedTaskIds: readonly string[]
  sameRole: boolean
}

/** In display order, so that paging never hides a pin or a deferral behind reassignments. */
const OUTCOMES = ['pinned', 'deferred', 'unassigned', 'reassigned'] as const

export type Outcome = (typeof OUTCOMES)[number]

export type ProposalRow = {
  task: Task
  outcome: Outcome
  assignee: Member | null
  /** Null unless `outcome` is `reassigned`. */
  receiver: Member | null
}

/** A solver's suggestion, resolved to the records of the request that it answers. */
export type Proposal = { request: ProposalRequest; rows: ProposalRow[]; isOptimal: boolean }

function toSolverInput({ plan, people, pinnedTaskIds, sameRole }: ProposalRequest): RebalanceInput {
  const members = people.map(({ member, capacity }) => ({
    id: member.id,
    role: member.role,
    capacity,
  }))
  const tasks = plan.tasks.map((task) =>
    pinnedTaskIds.includes(task.id) ? { ...task, pinned: true } : task,
  )
  // Carried work has left the sprint but still counts in its assignee's load.
  const carriedTasks = plan.carried.map(({ taskId, assigneeId, estimate }) => ({
    id: taskId,
    assigneeId,
    estimate,
    status: 'todo' as const,
    pinned: true,
  }))
  return { members, tasks: [...tasks, ...carriedTasks], sameRole }
}

function buildRows(request: ProposalRequest, moves: readonly Move[]): ProposalRow[] {
  const { goal, plan, pinnedTaskIds } = request
  const membersById = new Map<string | null, Member>(
    plan.roster.members.map((member) => [member.id, member]),
  )
  const movesByTaskId = new Map(moves.map((move) => [move.taskId, move]))
  const tasksToAssign = new Set(goal === 'assign' ? unassignedIn(plan) : [])

  function getOutcome(task: Task, move: Move | undefined): Outcome | null {
    if (move) return move.assigneeId === null ? 'deferred' : 'reassigned'
    if (pinnedTaskIds.includes(task.id)) return 'pinned'
    return tasksToAssign.has(task) ? 'unassigned' : null
  }

  const rows = plan.tasks.flatMap((task) => {
    const move = movesByTaskId.get(task.id)
    const outcome = getOutcome(task, move)
    if (!outcome) return []
    const assignee = membersById.get(task.assigneeId) ?? null
    const receiver = membersById.get(move?.assigneeId ?? null) ?? null
    return { task, outcome, assignee, receiver }
  })
  return OUTCOMES.flatMap((outcome) => rows.filter((row) => row.outcome === outcome))
}

export function* searchProposal(request: ProposalRequest): Search<Proposal> {
  const search = request.goal === 'rebalance' ? searchRebalance : searchAssignments
  const { moves, isOptimal } = yield* search(toSolverInput(request))
  return { request, rows: buildRows(request, moves), isOptimal }
}

export function getTasksWithOutcome(proposal: Proposal, outcome: Outcome): Task[] {
  return proposal.rows.filter((row) => row.outcome === outcome).map((row) => row.task)
}

export function countMoves({ rows }: Proposal): number {
  return rows.filter(({ outcome }) => outcome === 'reassigned' || outcome === 'deferred').length
}

export function buildProposalEdits(tables: Tables, proposal: Proposal): Edit[] {
  const reassignments = proposal.rows.flatMap(({ task, receiver }) =>
    receiver ? edit('tasks', task.id, { assigneeId: receiver.id }) : [],
  )
  return [...reassignments, ...taskMoves(tables, getTasksWithOutcome(proposal, 'deferred'), null)]
}
