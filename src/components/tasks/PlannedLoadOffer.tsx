import ListTodo from 'lucide-react-native/icons/list-todo'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { usePlanner } from '@/hooks/usePlanner'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { hasTasks } from '@/utils/commit/guards'
import { newTasks } from '@/utils/edits/taskEdits'
import { counted } from '@/utils/words'

/** After an upgrade, load comes from tasks. This keeps a plan that was made on Free. */
export function PlannedLoadOffer({ summary }: { summary: SprintSummary }): ReactNode {
  const { commit, tables, newId, today } = usePlanner()
  const planned = summary.workload.people.filter((person) => person.plannedLoad > 0)
  if (!useIsPro() || planned.length === 0 || hasTasks(summary.plan)) return null

  function convert(): void {
    const tasks = planned.map(({ member, plannedLoad }) => ({
      id: newId(),
      title: `Planned work for ${member.name}`,
      estimate: plannedLoad,
      assigneeId: member.id,
    }))
    commit(newTasks(tables(), summary.plan.sprint.id, tasks, today()), {
      undoable: `${counted(tasks.length, 'task')} added`,
    })
  }

  return (
    <Banner
      tone="info"
      icon={ListTodo}
      title="On Pro, load comes from tasks"
      detail="The planned loads that you entered are still stored."
    >
      <Button label="Turn planned load into tasks" kind="secondary" small onPress={convert} />
    </Banner>
  )
}
