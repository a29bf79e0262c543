import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { EmptyState } from '@/components/shared/EmptyState'
import { Input } from '@/components/shared/Input'
import { BackButton, Page, PageList, PageTitle } from '@/components/shared/Page'
import { Stack } from '@/components/shared/Stack'
import { TaskActions, TasksLocked } from '@/components/tasks/TaskActions'
import { TaskListFooter } from '@/components/tasks/TaskListFooter'
import { taskRow } from '@/components/tasks/TaskListRow'
import { TaskToolbar } from '@/components/tasks/TaskToolbar'
import { SPACE } from '@/constants/layout'
import { useListScroll } from '@/hooks/useListScroll'
import { useTables } from '@/hooks/useTables'
import { useTaskList } from '@/hooks/useTaskList'
import { useIsPro } from '@/hooks/useViewpoint'
import type { Task } from '@/types/records'
import { backlogOf } from '@/utils/backlog'
import { membersOf } from '@/utils/overview'
import { counted } from '@/utils/words'

export function BacklogScreen(): ReactNode {
  const isPro = useIsPro()
  const list = useTaskList(useTables(backlogOf))
  const people = useTables(membersOf)
  const listScroll = useListScroll<Task>()
  const hasTasks = list.all.length > 0

  const header = (
    <Stack gap="md" style={styles.header}>
      <PageTitle>Backlog</PageTitle>
      {!isPro && <TasksLocked kept={hasTasks} />}
      {hasTasks && list.mode !== 'reorder' && (
        <Input
          label="Search the backlog"
          placeholder={`Search ${counted(list.all.length, 'task')}`}
          enterKeyHint="search"
          autoCorrect={false}
          value={list.filter.search}
          onChangeText={(search) => list.narrow({ search })}
        />
      )}
      <TaskToolbar list={list} people={people} />
      {!hasTasks && (
        <EmptyState
          icon={Inbox}
          title="The backlog is empty"
          text="Tasks with no sprint wait here until you move them into one."
        />
      )}
    </Stack>
  )
  return (
    <Page leading={<BackButton />} actions={<TaskActions />}>
      <PageList
        {...listScroll.listProps}
        data={list.shown}
        renderItem={({ item, index }) => taskRow(list, item, index)}
        initialNumToRender={10}
        ListHeaderComponent={header}
      />
      {isPro && <TaskListFooter sprintId={null} list={list} onAdded={listScroll.scrollToEnd} />}
    </Page>
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.md } })
