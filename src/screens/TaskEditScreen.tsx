import type { ReactNode } from 'react'
import { Gone } from '@/components/shared/Gone'
import { TaskEditor } from '@/components/tasks/TaskEditor'
import { useTables } from '@/hooks/useTables'
import type { ScreenProps } from '@/types/routes'
import { taskOf } from '@/utils/backlog'

export function TaskEditScreen({ route }: ScreenProps<'TaskEdit'>): ReactNode {
  const { taskId, sprintId = null } = route.params ?? {}
  const task = useTables((tables) => (taskId ? taskOf(tables, taskId) : null))
  if (taskId && !task) return <Gone what="task" />
  return <TaskEditor key={taskId} task={task} sprintId={sprintId} />
}
