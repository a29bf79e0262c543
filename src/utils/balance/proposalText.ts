import type { Unit } from '@/types/fields'
import type { MemberLoad } from '@/types/plan'
import type { Task } from '@/types/records'
import { overByText } from '@/utils/alerts'
import { amountText, counted, listText } from '@/utils/words'
import { totalEstimate } from '@/utils/workload'
import { countMoves, getTasksWithOutcome, type Proposal, type ProposalRow } from './proposal'

export type Message = { title: string; detail: string }

function formatRebalanceHeadline(moveCount: number, isAnyoneOver: boolean): Message {
  const detail = 'Started and finished work stays where it is.'
  if (moveCount === 0) {
    return isAnyoneOver
      ? { title: 'Nothing can move', detail }
      : { title: 'Everyone fits', detail: 'Nobody is over capacity, so nothing needs to move.' }
  }
  const title = isAnyoneOver
    ? `${counted(moveCount, 'move gets', 'moves get')} closer`
    : `${counted(moveCount, 'move')} and everyone fits`
  return { title, detail }
}

function formatAssignHeadline(assignedCount: number, taskCount: number): Message {
  if (taskCount === 0) {
    return { title: 'Nothing to assign', detail: 'Every unfinished task has an assignee.' }
  }
  const detail = 'Work goes only to people who have room for it.'
  if (assignedCount === 0) return { title: 'No task gets an assignee', detail }
  const tasks = counted(taskCount, 'task')
  const subject = assignedCount === taskCount ? tasks : `${assignedCount} of ${tasks}`
  return { title: `${subject} ${assignedCount === 1 ? 'gets' : 'get'} an assignee`, detail }
}

/** `stillOver` lists the people who are over capacity after `proposal` is applied. */
export function formatHeadline(proposal: Proposal, stillOver: readonly MemberLoad[]): Message {
  return proposal.request.goal === 'rebalance'
    ? formatRebalanceHeadline(countMoves(proposal), stillOver.length > 0)
    : formatAssignHeadline(countMoves(proposal), proposal.rows.length)
}

function formatTaskTotal(tasks: readonly Task[], unit: Unit): string {
  return `${counted(tasks.length, 'task')} (${amountText(totalEstimate(tasks), unit)})`
}

/** Describes the tasks that fit no receiver, or returns null if there are none. */
export function formatNoRoomWarning(proposal: Proposal): Message | null {
  const { goal, plan, sameRole } = proposal.request
  const tasks = getTasksWithOutcome(proposal, goal === 'rebalance' ? 'deferred' : 'unassigned')
  if (tasks.length === 0) return null
  const isSingular = tasks.length === 1
  const predicate =
    goal === 'rebalance'
      ? `${isSingular ? 'goes' : 'go'} to the backlog`
      : `${isSingular ? 'stays' : 'stay'} unassigned`
  return {
    title: `${formatTaskTotal(tasks, plan.sprint.unit)} ${predicate}`,
    detail: `Nobody ${sameRole ? 'in the same role' : 'with room'} can fit ${isSingular ? 'it' : 'them'}.`,
  }
}

/** Describes the people whom a rebalance leaves over capacity, or returns null if there are none. */
export function formatStillOverWarning(
  proposal: Proposal,
  stillOver: readonly MemberLoad[],
): Message | null {
  const { goal, plan } = proposal.request
  const [first] = stillOver
  if (!first || goal !== 'rebalance') return null
  const title =
    stillOver.length === 1
      ? `${first.member.name} is still ${overByText(first, plan.sprint.unit)}`
      : `${listText(stillOver.map(({ member }) => member.name))} are still over capacity`
  const hasPinnedTask = getTasksWithOutcome(proposal, 'pinned').some((task) =>
    stillOver.some(({ member }) => member.id === task.assigneeId),
  )
  const detail = hasPinnedTask
    ? 'Unpin a task to let it move.'
    : 'No To Do work is left to move. Raise a capacity or lower an estimate.'
  return { title, detail }
}

function formatDestination({ outcome, assignee, receiver }: ProposalRow): string {
  if (outcome === 'pinned' || outcome === 'unassigned') {
    return assignee ? `stays with ${assignee.name}` : 'stays unassigned'
  }
  const destination = `to ${receiver?.name ?? 'the backlog'}`
  return assignee ? `${assignee.name} ${destination}` : destination
}

/** For example, "8 pts · Asha to Carla". */
export function formatRowDetail(row: ProposalRow, unit: Unit): string {
  return `${amountText(row.task.estimate, unit)} · ${formatDestination(row)}`
}

export function formatApplyLabel(proposal: Proposal): string {
  return proposal.request.goal === 'rebalance'
    ? `Apply ${counted(countMoves(proposal), 'move')}`
    : `Assign ${counted(countMoves(proposal), 'task')}`
}

export function formatAppliedNotice(proposal: Proposal): string {
  const tasks = counted(countMoves(proposal), 'task')
  if (proposal.request.goal === 'assign') return `${tasks} assigned`
  const deferredCount = getTasksWithOutcome(proposal, 'deferred').length
  if (deferredCount === 0) return `${tasks} moved`
  if (deferredCount === countMoves(proposal)) return `${tasks} moved to the backlog`
  return `${tasks} moved, ${deferredCount} to the backlog`
}
