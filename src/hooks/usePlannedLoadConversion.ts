import type { SprintSummary } from '@/types/plan'
import { hasTasks } from '@/utils/commit/guards'
import { newTasks } from '@/utils/edits/taskEdits'
import { planOf } from '@/utils/plans'
import { counted } from '@/utils/words'
import { usePlanner } from './usePlanner'
import { useIsPro } from './useViewpoint'

/** Returns a function that creates one task per planned load, or null if that does not apply. */
export function usePlannedLoadConversion({ plan, workload }: SprintSummary): (() => void) | null {
  const { commit, tables, newId, today } = usePlanner()
  const isPro = useIsPro()
  const people = workload.people.filter((person) => person.plannedLoad > 0)
  if (!isPro || people.length === 0 || hasTasks(plan)) return null

  return () => {
    // A double tap calls this twice before a re-render.
    if (planOf(tables(), plan.sprint.id) !== plan) return
    const tasks = people.map(({ member, plannedLoad }) => ({
      id: newId(),
      title: `Planned work for ${member.name}`,
      estimate: plannedLoad,
      assigneeId: member.id,
    }))
    commit(newTasks(tables(), plan.sprint.id, tasks, today()), {
      undoable: `${counted(tasks.length, 'task')} added`,
    })
  }
}
