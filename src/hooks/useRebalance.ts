import { useMemo, useState } from 'react'
import type { SprintSummary } from '@/types/plan'
import {
  buildProposalEdits,
  getTasksWithOutcome,
  type BalanceGoal,
  type Proposal,
} from '@/utils/balance/proposal'
import { formatAppliedNotice } from '@/utils/balance/proposalText'
import { taskMoves } from '@/utils/edits/taskEdits'
import { planOf } from '@/utils/plans'
import { counted } from '@/utils/words'
import { useDebouncedValue } from './useDebouncedValue'
import { usePlanner } from './usePlanner'
import { useProposal } from './useProposal'

/**
 * How long Apply stays disabled after the sprint changes. A tap that was aimed at the previous
 * content, such as the second half of a double tap on Continue, must not apply an unseen proposal.
 */
const APPLY_DELAY_MS = 500

export type Rebalance = {
  /** While `isSearching`, this is null or the previous proposal. */
  proposal: Proposal | null
  isSearching: boolean
  canApply: boolean
  pinnedTaskIds: readonly string[]
  sameRole: boolean
  togglePin: (taskId: string) => void
  setSameRole: (sameRole: boolean) => void
  /** Saves the proposal as one undoable commit. Returns false if it saved nothing. */
  applyProposal: () => boolean
  /** Moves the tasks that fit nobody to the backlog. Returns false if it saved nothing. */
  deferUnassigned: () => boolean
}

type Options = { goal: BalanceGoal; isEnabled: boolean }

/** Keeps a proposal for `goal` up to date with the sprint and with the planner's constraints. */
export function useRebalance(summary: SprintSummary, { goal, isEnabled }: Options): Rebalance {
  const { plan } = summary
  const { people } = summary.workload
  const { commit, tables } = usePlanner()
  const [pinnedTaskIds, setPinnedTaskIds] = useState<readonly string[]>([])
  const [sameRole, setSameRole] = useState(false)

  const request = useMemo(
    () => ({ goal, plan, people, pinnedTaskIds, sameRole }),
    [goal, plan, people, pinnedTaskIds, sameRole],
  )
  const proposal = useProposal(isEnabled ? request : null)
  const isSearching = proposal?.request !== request
  const isPlanStable = useDebouncedValue(plan, APPLY_DELAY_MS) === plan

  function togglePin(taskId: string): void {
    setPinnedTaskIds((ids) =>
      ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId],
    )
  }

  // The store can be ahead of this render: after a sync, or after the first tap of a double tap.
  const isStale = ({ request }: Proposal): boolean =>
    request.plan !== planOf(tables(), plan.sprint.id)

  function applyProposal(): boolean {
    if (!proposal || isStale(proposal)) return false
    const edits = buildProposalEdits(tables(), proposal)
    return commit(edits, { undoable: formatAppliedNotice(proposal) }).ok
  }

  function deferUnassigned(): boolean {
    if (!proposal || isStale(proposal)) return false
    const tasks = getTasksWithOutcome(proposal, 'unassigned')
    const undoable = `${counted(tasks.length, 'task')} moved to the backlog`
    return commit(taskMoves(tables(), tasks, null), { undoable }).ok
  }

  return {
    proposal,
    isSearching,
    canApply: !isSearching && isPlanStable,
    pinnedTaskIds,
    sameRole,
    togglePin,
    setSameRole,
    applyProposal,
    deferUnassigned,
  }
}
