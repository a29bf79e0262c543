import ListTodo from 'lucide-react-native/icons/list-todo'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { EmptyState } from '@/components/shared/EmptyState'
import { Section } from '@/components/shared/Section'
import { Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import type { TaskList } from '@/hooks/useTaskList'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { TaskActions, TasksLocked } from './TaskActions'
import { TaskToolbar } from './TaskToolbar'

export function SprintTasksHeader({
  summary,
  list,
}: {
  summary: SprintSummary
  list: TaskList
}): ReactNode {
  const { sprint, roster, tasks } = summary.plan
  const isPro = useIsPro()
  const count =
    list.shown.length === tasks.length ? tasks.length : `${list.shown.length} of ${tasks.length}`
  return (
    <Stack gap="sm" style={styles.frame}>
      <Section
        title={tasks.length > 0 ? `Tasks · ${count}` : 'Tasks'}
        actions={isPro && <TaskActions sprintId={sprint.id} />}
      />
      {!isPro && tasks.length === 0 && <TasksLocked kept={false} />}
      <TaskToolbar list={list} people={roster.members} />
      {isPro && tasks.length === 0 && (
        <EmptyState
          icon={ListTodo}
          title="No tasks yet"
          text="Type them in below, or import them from your tracker."
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({ frame: { paddingBottom: SPACE.md } })
