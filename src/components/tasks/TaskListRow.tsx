import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { IconButton } from '@/components/shared/Button'
import { CardSlice } from '@/components/shared/Card'
import { Icon } from '@/components/shared/Icon'
import { ChoiceRow, ListRow } from '@/components/shared/ListRow'
import { Row } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useLayout } from '@/hooks/useLayout'
import { usePlanner } from '@/hooks/usePlanner'
import { useTaskFacts } from '@/hooks/useTaskFacts'
import type { TaskList } from '@/hooks/useTaskList'
import type { Task } from '@/types/records'
import { tasksIn } from '@/utils/backlog'
import { taskPlacement } from '@/utils/edits/taskEdits'
import { amountText, STATUS_NAMES } from '@/utils/words'
import { STATUS_LOOKS } from './statusLooks'
import { TaskRow } from './TaskRow'

type Props = Pick<TaskList, 'mode' | 'select'> & {
  task: Task
  first: boolean
  last: boolean
  selected: boolean
}

function SummaryRow({ task, mode, selected, select }: Props): ReactNode {
  const { unit, assignee } = useTaskFacts(task)
  const facts = [
    STATUS_NAMES[task.status],
    amountText(task.estimate, unit),
    assignee ?? 'Unassigned',
  ]
  const text = { title: task.title, detail: facts.join(' · ') }
  return mode === 'select' ? (
    <ChoiceRow
      {...text}
      role="checkbox"
      checked={selected}
      onChange={(on) => select([task.id], on)}
    />
  ) : (
    <ListRow {...text} leading={<Icon {...STATUS_LOOKS[task.status]} size={22} />} />
  )
}

function ReorderRow({ task, first, last }: Props): ReactNode {
  const { commit, tables } = usePlanner()
  const moves = [
    { words: 'to the top', icon: ArrowUpToLine, by: -Infinity, disabled: first },
    { words: 'up', icon: ArrowUp, by: -1, disabled: first },
    { words: 'down', icon: ArrowDown, by: 1, disabled: last },
  ]

  function move(by: number): void {
    const list = tasksIn(tables(), task.sprintId)
    const position = Math.max(0, list.findIndex(({ id }) => id === task.id) + by)
    commit(taskPlacement(list, task, position))
  }

  return (
    <Row wrap style={styles.reorder}>
      <AppText type="strong" style={[styles.title, { flexBasis: 110 * useLayout().textScale }]}>
        {task.title}
      </AppText>
      <Row gap="xs">
        {moves.map(({ words, by, ...button }) => (
          <IconButton
            key={words}
            {...button}
            kind="plain"
            label={`Move ${task.title} ${words}`}
            onPress={() => move(by)}
          />
        ))}
      </Row>
    </Row>
  )
}

const ROWS = { edit: TaskRow, reorder: ReorderRow, select: SummaryRow, read: SummaryRow }

const TaskListRow = memo(function TaskListRow(props: Props): ReactNode {
  const Content = ROWS[props.mode]
  return (
    <CardSlice first={props.first} last={props.last}>
      <Content {...props} />
    </CardSlice>
  )
})

/** The row for one of a list's shown tasks. Each sprint's tasks make one card. */
export function taskRow(list: TaskList, task: Task, index: number): ReactElement {
  return (
    <TaskListRow
      task={task}
      first={list.shown[index - 1]?.sprintId !== task.sprintId}
      last={list.shown[index + 1]?.sprintId !== task.sprintId}
      mode={list.mode}
      selected={list.selectedIds.has(task.id)}
      select={list.select}
    />
  )
}

const styles = StyleSheet.create({
  reorder: { padding: SPACE.xs, paddingLeft: SPACE.lg },
  title: { flexGrow: 1 },
})
