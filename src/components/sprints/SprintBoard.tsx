import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CapacityTools } from '@/components/capacity/CapacityTools'
import { SprintInsights } from '@/components/history/SprintInsights'
import { PageList } from '@/components/shared/Page'
import { Stack } from '@/components/shared/Stack'
import { SprintTasksHeader } from '@/components/tasks/SprintTasksHeader'
import { TaskListFooter } from '@/components/tasks/TaskListFooter'
import { taskRow } from '@/components/tasks/TaskListRow'
import { SPACE } from '@/constants/layout'
import { useFieldColumn } from '@/hooks/useFieldColumn'
import { useLayout } from '@/hooks/useLayout'
import { useListScroll } from '@/hooks/useListScroll'
import { useTaskList } from '@/hooks/useTaskList'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { groupBy } from '@/utils/lists'
import { totalEstimate } from '@/utils/workload'
import { PersonRow } from './PersonRow'
import { SprintOverview } from './SprintOverview'

/** From this member count, the end of the people is off a phone's first screen. */
const LARGE_TEAM_SIZE = 6

type Item = { key: string; draw: () => ReactElement }

const drawItem = ({ item }: { item: Item }): ReactElement => item.draw()

/** A sprint's people and tasks: one list on a phone, and two side by side on a wide screen. */
export function SprintBoard({ summary }: { summary: SprintSummary }): ReactNode {
  const { plan, workload } = summary
  const { sprint, roster } = plan
  const { twoColumns } = useLayout()
  const isPro = useIsPro()
  const list = useTaskList(plan.tasks)
  const { filterByAssignee } = list
  const columns = { capacityColumn: useFieldColumn(), loadColumn: useFieldColumn() }
  const taskScroll = useListScroll<Item>()
  const overviewRef = useRef<View>(null)
  const tasksHeaderRef = useRef<View>(null)

  const memberCount = workload.people.length
  // Fixed at mount, so that typing the first capacity does not shift the rows.
  const [prefersToolsAbove] = useState(memberCount >= LARGE_TEAM_SIZE || workload.capacity === 0)
  const hasToolsBelow = memberCount > 0 && !prefersToolsAbove
  const hasInsights = isPro && (summary.state === 'active' || summary.state === 'upcoming')
  const tasksHeaderIndex = memberCount + Number(hasToolsBelow) + Number(hasInsights)

  const showTasks = useCallback(
    (assigneeId?: string) => {
      // In a browser, the list's cached offset is stale after a row above changes height.
      function measureTasksOffset(): number | null {
        const overviewRect = overviewRef.current?.getBoundingClientRect()
        const headerRect = tasksHeaderRef.current?.getBoundingClientRect()
        return overviewRect && headerRect ? headerRect.top - overviewRect.top : null
      }
      filterByAssignee(assigneeId)
      if (twoColumns) taskScroll.scrollToIndex(0)
      else taskScroll.scrollToIndex(tasksHeaderIndex, measureTasksOffset)
    },
    [filterByAssignee, taskScroll, tasksHeaderIndex, twoColumns],
  )

  const carriedByAssignee = groupBy(isPro ? plan.carried : [], (task) => task.assigneeId)
  const people: Item[] = workload.people.map((person, row) => ({
    key: `person/${person.member.id}`,
    draw: () => (
      <PersonRow
        {...person}
        {...columns}
        sprint={sprint}
        roster={roster}
        row={row}
        carriedLoad={totalEstimate(carriedByAssignee.get(person.member.id))}
        onShowTasks={isPro && plan.tasks.length > 0 ? showTasks : null}
      />
    ),
  }))
  if (hasToolsBelow) {
    people.push({
      key: 'tools',
      draw: () => <CapacityTools sprint={sprint} style={styles.tools} />,
    })
  }
  if (hasInsights) {
    people.push({ key: 'insights', draw: () => <SprintInsights summary={summary} /> })
  }

  const tasksHeader = (
    <View ref={tasksHeaderRef} collapsable={false}>
      <SprintTasksHeader summary={summary} list={list} />
    </View>
  )
  const tasks: Item[] = [
    { key: 'tasks', draw: () => tasksHeader },
    ...list.shown.map((task, index) => ({ key: task.id, draw: () => taskRow(list, task, index) })),
  ]
  const header = (
    <View ref={overviewRef} collapsable={false}>
      <SprintOverview
        summary={summary}
        hasCapacityTools={memberCount > 0 && prefersToolsAbove}
        onShowTasks={twoColumns ? null : showTasks}
      />
    </View>
  )
  const footer = isPro && (
    <TaskListFooter sprintId={sprint.id} list={list} onAdded={taskScroll.scrollToEnd} />
  )

  return (
    <>
      <Stack fill>
        <PageList
          {...(twoColumns ? null : taskScroll.listProps)}
          data={twoColumns ? people : [...people, ...tasks]}
          renderItem={drawItem}
          initialNumToRender={6}
          ListHeaderComponent={header}
        />
        {!twoColumns && footer}
      </Stack>
      {twoColumns && (
        <Stack fill>
          <PageList
            {...taskScroll.listProps}
            data={tasks}
            renderItem={drawItem}
            initialNumToRender={14}
          />
          {footer}
        </Stack>
      )}
    </>
  )
}

const styles = StyleSheet.create({ tools: { paddingBottom: SPACE.md } })
