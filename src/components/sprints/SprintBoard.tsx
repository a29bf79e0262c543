import { useRef, type ReactElement, type ReactNode } from 'react'
import type { FlatList } from 'react-native'
import { CapacityTools } from '@/components/capacity/CapacityTools'
import { SprintInsights } from '@/components/history/SprintInsights'
import { PageList } from '@/components/shared/Page'
import { Stack } from '@/components/shared/Stack'
import { SprintTasksHeader } from '@/components/tasks/SprintTasksHeader'
import { TaskListFooter } from '@/components/tasks/TaskListFooter'
import { taskRow } from '@/components/tasks/TaskListRow'
import { useFieldColumn } from '@/hooks/useFieldColumn'
import { useLayout } from '@/hooks/useLayout'
import { useTaskList } from '@/hooks/useTaskList'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { PersonRow } from './PersonRow'
import { SprintOverview } from './SprintOverview'

type Item = { key: string; draw: () => ReactElement }

const drawItem = ({ item }: { item: Item }): ReactElement => item.draw()

/** A sprint's people and tasks: one list on a phone, and two side by side on a wide screen. */
export function SprintBoard({ summary }: { summary: SprintSummary }): ReactNode {
  const { plan, workload } = summary
  const { sprint, roster } = plan
  const { twoColumns } = useLayout()
  const isPro = useIsPro()
  const list = useTaskList(plan.tasks)
  const columns = { capacityColumn: useFieldColumn(), loadColumn: useFieldColumn() }
  const taskColumn = useRef<FlatList<Item>>(null)

  const people: Item[] = workload.people.map((person, row) => ({
    key: `person/${person.member.id}`,
    draw: () => <PersonRow {...person} {...columns} sprint={sprint} roster={roster} row={row} />,
  }))
  if (people.length > 0)
    people.push({ key: 'tools', draw: () => <CapacityTools sprint={sprint} /> })
  if (isPro && (summary.state === 'active' || summary.state === 'upcoming')) {
    people.push({ key: 'insights', draw: () => <SprintInsights summary={summary} /> })
  }

  const tasks: Item[] = [
    { key: 'tasks', draw: () => <SprintTasksHeader summary={summary} list={list} /> },
    ...list.shown.map((task, index) => ({ key: task.id, draw: () => taskRow(list, task, index) })),
  ]
  const header = <SprintOverview summary={summary} />
  const footer = isPro && (
    <TaskListFooter
      sprintId={sprint.id}
      list={list}
      onAdded={() => taskColumn.current?.scrollToEnd()}
    />
  )

  return (
    <>
      <Stack fill>
        <PageList
          data={twoColumns ? people : [...people, ...tasks]}
          renderItem={drawItem}
          initialNumToRender={6}
          ListHeaderComponent={header}
        />
        {!twoColumns && footer}
      </Stack>
      {twoColumns && (
        <Stack fill>
          <PageList ref={taskColumn} data={tasks} renderItem={drawItem} initialNumToRender={14} />
          {footer}
        </Stack>
      )}
    </>
  )
}
