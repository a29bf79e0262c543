import type { IsoDate } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import type { SprintResult } from '@/types/records'
import type { Edit, Fields, Tables } from '@/types/tables'
import { availabilityOf, basisOf } from '@/utils/availability'
import { isUnfinished } from '@/utils/backlog'
import { derivedId } from '@/utils/ids'
import { isFinished } from '@/utils/sprintState'
import { findLive } from '@/utils/tables'
import { formerLines, workloadOf } from '@/utils/workload'
import type { PlanChange } from './changedPlans'

type Kept = Fields<'sprintResults'> | null

function currentLines(plan: SprintPlan, today: IsoDate): SprintResult['members'] {
  return workloadOf(plan, { today, isPro: false }).people.map(
    ({ member, capacity, plannedLoad }) => {
      const { personDays, calculatedCapacity } = availabilityOf(plan, member, today)
      return { memberId: member.id, personDays, calculatedCapacity, capacity, plannedLoad }
    },
  )
}

/** Someone who joins the team after a sprint has finished was not available for it. */
function joinerLines(before: SprintPlan, after: SprintPlan): SprintResult['members'] {
  // A past sprint that was entered before its team had anyone is still being filled in.
  if (before.roster.members.length === 0 && !before.result) return []
  return after.roster.members
    .filter(({ id }) => !before.roster.members.some((member) => member.id === id))
    .filter(({ id }) => !before.result?.members.some((line) => line.memberId === id))
    .map(({ id }) => ({
      memberId: id,
      personDays: 0,
      calculatedCapacity: 0,
      capacity: 0,
      plannedLoad: 0,
    }))
}

function settle(before: SprintPlan, after: SprintPlan, today: IsoDate): Kept {
  const basis = basisOf(before.sprint)
  if (before.roster === after.roster || basis !== basisOf(after.sprint)) return null
  // A sprint that runs again follows the calendar, so what was kept for it is out of date.
  if (!isFinished(before.sprint, today)) return before.result?.basis ? { basis: null } : null

  const lines = currentLines(before, today)
  if (JSON.stringify(lines) === JSON.stringify(currentLines(after, today))) return null
  return {
    basis,
    members: [...lines, ...formerLines(before, today), ...joinerLines(before, after)],
  }
}

function carry(before: SprintPlan, tables: Tables): Kept {
  const leaving = before.tasks.filter(isUnfinished).filter(({ id }) => {
    const task = findLive(tables, 'tasks', id)
    return task !== null && task.sprintId !== before.sprint.id
  })
  if (leaving.length === 0) return null
  const work = leaving.map(({ id, assigneeId, estimate }) => ({ taskId: id, assigneeId, estimate }))
  return { carried: [...before.carried, ...work] }
}

/**
 * The SprintResult edits that keep a finished sprint's figures when a change from outside would
 * rewrite them. With `carrying`, unfinished work that leaves a running sprint is kept as well.
 */
export function keepResults(
  changes: readonly PlanChange[],
  tables: Tables,
  today: IsoDate,
  carrying: boolean,
): Edit[] {
  return changes.flatMap(({ before, after }): Edit[] => {
    if (!before) return []
    const settled = settle(before, after, today)
    const carried = carrying || isFinished(before.sprint, today) ? carry(before, tables) : null
    if (!settled && !carried) return []

    const sprintId = before.sprint.id
    const blank = { sprintId, basis: null, members: [], carried: [], deleted: false }
    const fields = { ...(before.result ? null : blank), ...settled, ...carried }
    const id = before.result?.id ?? derivedId('result', sprintId)
    return [{ collection: 'sprintResults', id, fields }]
  })
}
