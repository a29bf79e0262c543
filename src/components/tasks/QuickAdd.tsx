import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { Avatar } from '@/components/shared/Avatar'
import { IconButton } from '@/components/shared/Button'
import { Problem } from '@/components/shared/Field'
import { AmountInput, Input } from '@/components/shared/Input'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { useLayout } from '@/hooks/useLayout'
import { usePlanner } from '@/hooks/usePlanner'
import { useTaskFacts } from '@/hooks/useTaskFacts'
import type { Task } from '@/types/records'
import { newTasks } from '@/utils/edits/taskEdits'
import { findEntry, findLive } from '@/utils/tables'
import { parseNumber, problemOf } from '@/utils/validate'
import { unitSign } from '@/utils/words'
import { AssigneeSheet } from './taskOptions'

type Props = { sprintId: string | null; onAdded: (task: Task) => void }

const MAX_NOTICE_TITLE_LENGTH = 40

function formatAddedNotice(title: string): string {
  const characters = Array.from(title.trim())
  const ellipsis = characters.length > MAX_NOTICE_TITLE_LENGTH ? '…' : ''
  return `Added “${characters.slice(0, MAX_NOTICE_TITLE_LENGTH).join('')}${ellipsis}”`
}

/** Takes task after task. The assignee stays chosen from one to the next. */
export function QuickAdd({ sprintId, onAdded }: Props): ReactNode {
  const { commit, tables, newId, today } = usePlanner()
  const titleInput = useRef<TextInput>(null)
  const [taskId, setTaskId] = useState(newId)
  const [title, setTitle] = useState('')
  const [typed, setTyped] = useState('')
  const [chosenId, setChosenId] = useState<string | null>(null)
  const [picking, setPicking] = useState(false)
  const [refusal, setRefusal] = useState<string | null>(null)
  const { unit, assignee } = useTaskFacts({ sprintId, assigneeId: chosenId, unit: null })
  const assigneeId = assignee === null ? null : chosenId
  const estimate = parseNumber(typed)
  const problem = problemOf(estimate) ?? refusal

  function add(): void {
    // A double tap calls this twice before a re-render, with the same `taskId`.
    if (!estimate.ok || findEntry(tables(), 'tasks', taskId)) return
    const task = { id: taskId, title, estimate: estimate.value, assigneeId }
    const edits = newTasks(tables(), sprintId, [task], today())
    const outcome = commit(edits, { quiet: true, undoable: formatAddedNotice(title) })
    setRefusal(outcome.ok ? null : outcome.message)
    titleInput.current?.focus()
    if (!outcome.ok) return
    setTaskId(newId())
    setTitle('')
    setTyped('')
    const savedTask = findLive(tables(), 'tasks', taskId)
    if (savedTask) onAdded(savedTask)
  }

  return (
    <Stack fill gap="xs">
      <Row wrap gap="xs" style={styles.row}>
        <Input
          ref={titleInput}
          label="New task title"
          placeholder="Add a task"
          value={title}
          keepFocus
          onChangeText={(text) => {
            setTitle(text)
            setRefusal(null)
          }}
          onSubmitEditing={add}
          style={[styles.title, { flexBasis: 110 * useLayout().textScale }]}
        />
        <AmountInput
          label="New task estimate"
          placeholder={unitSign(unit)}
          value={typed}
          invalid={!estimate.ok}
          keepFocus
          onChangeText={setTyped}
          onSubmitEditing={add}
        />
        <Press label={`Assign to: ${assignee ?? 'Unassigned'}`} onPress={() => setPicking(true)}>
          <Avatar name={assignee} />
        </Press>
        <IconButton label="Add task" icon={ArrowUp} kind="primary" onPress={add} />
      </Row>
      {problem !== null && <Problem text={problem} />}
      {picking && (
        <AssigneeSheet
          work={{ sprintId, assigneeId: null, estimate: estimate.ok ? estimate.value : 0 }}
          value={assigneeId}
          onPick={setChosenId}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1, minHeight: 44 },
})
