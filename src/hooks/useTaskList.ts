import { useCallback, useDeferredValue, useMemo, useState } from 'react'
import type { Task } from '@/types/records'
import { filterTasks, NO_FILTER, type TaskFilter } from '@/utils/taskFilter'
import { useIsPro } from './useViewpoint'

export type TaskListMode = 'edit' | 'select' | 'reorder' | 'read'

export type TaskList = {
  all: readonly Task[]
  shown: readonly Task[]
  filter: TaskFilter
  narrow: (filter: Partial<TaskFilter>) => void
  /** Replaces the whole filter; undefined shows every task. The function's identity is stable. */
  filterByAssignee: (assigneeId: string | undefined) => void
  mode: TaskListMode
  setMode: (mode: TaskListMode) => void
  selectedIds: ReadonlySet<string>
  select: (ids: readonly string[], selected: boolean) => void
}

/** The state of a list of tasks: its filter, its mode and its selection. */
export function useTaskList(all: readonly Task[]): TaskList {
  const isPro = useIsPro()
  const [filter, setFilter] = useState(NO_FILTER)
  const [mode, setMode] = useState<TaskListMode>('edit')
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set())
  const applied = useDeferredValue(filter)

  const select = useCallback((ids: readonly string[], selected: boolean) => {
    setSelectedIds((earlier) => {
      const next = new Set(earlier)
      for (const id of ids) next[selected ? 'add' : 'delete'](id)
      return next
    })
  }, [])

  const filterByAssignee = useCallback((assigneeId: string | undefined) => {
    setFilter({ ...NO_FILTER, assigneeId })
    setMode((current) => (current === 'reorder' ? 'edit' : current))
  }, [])

  return {
    all,
    shown: useMemo(() => filterTasks(all, applied), [all, applied]),
    filter,
    narrow: (changes) => setFilter({ ...filter, ...changes }),
    filterByAssignee,
    mode: isPro ? mode : 'read',
    setMode(next) {
      // Order is among all the tasks, so none may be hidden while it is set.
      if (next === 'reorder') setFilter(NO_FILTER)
      setSelectedIds(new Set())
      setMode(next)
    },
    selectedIds,
    select,
  }
}
