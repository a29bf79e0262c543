import { fullDayOf } from '@/utils/availability'
import { calculationEdits } from '@/utils/edits/allocationEdits'
import { planOf } from '@/utils/plans'
import { workloadOf } from '@/utils/workload'
import { usePlanner } from './usePlanner'
import { useViewpoint } from './useViewpoint'

/** "Calculate capacity": one tap, unless there are typed figures or a missing rate to `ask` about. */
export function useCalculate(sprintId: string, ask: () => void): () => void {
  const { commit, tables, notify } = usePlanner()
  const viewpoint = useViewpoint()
  return () => {
    const plan = planOf(tables(), sprintId)
    if (!plan) return
    const typed = workloadOf(plan, viewpoint).people.some((one) => one.capacitySource === 'typed')
    if (typed || fullDayOf(plan.roster.team, plan.sprint.unit) === null) ask()
    else if (plan.sprint.calculated) notify({ message: 'Capacity already follows the calendar' })
    else commit(calculationEdits(tables(), sprintId, []), { undoable: 'Capacity calculated' })
  }
}
