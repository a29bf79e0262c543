import { weakMapMemoize } from 'reselect'
import { BEHIND_POINTS, MAX_BURNED_PERCENT } from '@/constants/limits'
import type { IsoDate } from '@/types/fields'
import type { SprintPlan, SprintSummary, Viewpoint, Workload } from '@/types/plan'
import { addAmounts, percentOf, toTenths } from './amounts'
import { lengthOf } from './calendar'
import { daysLeft, elapsedDays, sprintState } from './sprintState'
import { workloadOf } from './workload'

type Progress = Pick<SprintSummary, 'donePercent' | 'burnedPercent' | 'byTime' | 'behind'>

function progressByTime(elapsed: number, length: number): Progress {
  const percent = percentOf(elapsed, length)
  return { donePercent: percent, burnedPercent: percent, byTime: true, behind: false }
}

function progressByWork(workload: Workload, elapsed: number, length: number): Progress {
  const started = addAmounts(workload.done, workload.inProgress)
  const done = toTenths(workload.done)
  const planned = toTenths(workload.planned)
  return {
    donePercent: planned > 0 ? percentOf(done, planned) : 0,
    burnedPercent:
      workload.capacity > 0
        ? Math.min(percentOf(started, workload.capacity), MAX_BURNED_PERCENT)
        : null,
    byTime: false,
    // elapsed ÷ length − done ÷ planned, multiplied out so that only whole numbers are compared.
    behind: 100 * (elapsed * planned - done * length) > BEHIND_POINTS * planned * length,
  }
}

const summarize = weakMapMemoize(
  (plan: SprintPlan, today: IsoDate, isPro: boolean): SprintSummary => {
    const workload = workloadOf(plan, { today, isPro })
    const state = sprintState(plan.sprint, today)
    const length = lengthOf(plan.sprint)
    const elapsed = elapsedDays(plan.sprint, today)
    const progress = isPro
      ? progressByWork(workload, elapsed, length)
      : progressByTime(elapsed, length)
    return {
      ...progress,
      plan,
      workload,
      state,
      length,
      daysLeft: daysLeft(plan.sprint, today),
      needsAttention: state === 'active' && (workload.overCount > 0 || progress.behind),
    }
  },
)

export function summaryOf(plan: SprintPlan, { today, isPro }: Viewpoint): SprintSummary {
  return summarize(plan, today, isPro)
}
