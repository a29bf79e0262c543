import type { ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { PageFooter } from '@/components/shared/Page'
import type { TaskList } from '@/hooks/useTaskList'
import type { Task } from '@/types/records'
import { filterTasks, NO_FILTER } from '@/utils/taskFilter'
import { MoveTasks } from './MoveTasks'
import { QuickAdd } from './QuickAdd'

type Props = { sprintId: string | null; list: TaskList; onAdded: () => void }

/** Under a task list: quick add, or the actions of the mode that the list is in. */
export function TaskListFooter({ sprintId, list, onAdded }: Props): ReactNode {
  const { mode, all, shown, selectedIds, select } = list
  const leave = (): void => list.setMode('edit')
  const allSelected = shown.length > 0 && shown.every(({ id }) => selectedIds.has(id))

  function revealTask(task: Task): void {
    const isFilteredOut = filterTasks([task], list.filter).length === 0
    if (isFilteredOut) list.narrow(NO_FILTER)
    onAdded()
  }

  return (
    <PageFooter>
      {mode === 'edit' && <QuickAdd sprintId={sprintId} onAdded={revealTask} />}
      {mode === 'reorder' && <Button label="Done" small grow onPress={leave} />}
      {mode === 'select' && (
        <>
          <Button label="Cancel" kind="secondary" small onPress={leave} />
          <Button
            label={allSelected ? 'None' : 'All'}
            name={allSelected ? 'Select none' : 'Select all'}
            kind="secondary"
            small
            onPress={() =>
              select(
                shown.map(({ id }) => id),
                !allSelected,
              )
            }
          />
          <MoveTasks
            from={sprintId}
            tasks={all.filter(({ id }) => selectedIds.has(id))}
            onMoved={leave}
          />
        </>
      )}
    </PageFooter>
  )
}
