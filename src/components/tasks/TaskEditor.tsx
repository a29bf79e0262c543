import { useRef, useState, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { TextField } from '@/components/shared/Input'
import { LeaveGuard } from '@/components/shared/LeaveGuard'
import { SelectField } from '@/components/shared/OptionSheet'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { Segmented } from '@/components/shared/Segmented'
import { useGoBack } from '@/hooks/useAppNavigation'
import { usePlanner } from '@/hooks/usePlanner'
import { useTaskForm } from '@/hooks/useTaskForm'
import { useIsPro } from '@/hooks/useViewpoint'
import type { Task } from '@/types/records'
import type { Edit } from '@/types/tables'
import { deletion } from '@/utils/edits/recordEdits'
import { problemOf } from '@/utils/validate'
import { STATUS_NAMES, UNIT_NAMES } from '@/utils/words'
import { TasksLocked } from './TaskActions'
import { useAssigneeOptions, useDestinationOptions } from './taskOptions'

type Props = { task: Task | null; sprintId: string | null }

export function TaskEditor({ task, sprintId }: Props): ReactNode {
  const { commit } = usePlanner()
  const goBack = useGoBack()
  const locked = !useIsPro()
  const form = useTaskForm(task, sprintId)
  const { values, change, title, estimate } = form
  const [titleTyped, setTitleTyped] = useState(false)
  const finished = useRef(false)
  const valid = title.ok && estimate.ok
  const sprints = useDestinationOptions(task?.sprintId ?? sprintId)
  const people = useAssigneeOptions({
    sprintId: values.sprintId,
    assigneeId: task?.sprintId === values.sprintId ? task.assigneeId : null,
    estimate: estimate.ok ? estimate.value : 0,
  })

  function finish(edits: readonly Edit[], undoable?: string): void {
    if (finished.current || !commit(edits, { undoable }).ok) return
    finished.current = true
    goBack()
  }

  function save(): void {
    if (valid) finish(form.edits())
  }

  const footer = (
    <>
      {task && (
        <Button
          label="Delete"
          kind="danger"
          onPress={() => finish([deletion('tasks', task.id)], 'Task deleted')}
        />
      )}
      <Button label="Save" grow disabled={!valid} onPress={save} />
    </>
  )
  return (
    <Page title={task ? 'Task' : 'New task'} leading={<BackButton />} footer={!locked && footer}>
      <PageScroll>
        {locked && <TasksLocked kept={task !== null} />}
        <TextField
          label="Title"
          value={values.title}
          autoFocus={!task && !locked}
          readOnly={locked}
          problem={titleTyped ? problemOf(title) : null}
          onChangeText={(text) => {
            setTitleTyped(true)
            change({ title: text })
          }}
          onSubmitEditing={save}
        />
        <TextField
          label="Estimate"
          hint={`In ${values.unit}`}
          numeric
          placeholder="0"
          value={values.estimate}
          readOnly={locked}
          problem={problemOf(estimate)}
          onChangeText={(text) => change({ estimate: text })}
          onSubmitEditing={save}
        />
        {values.sprintId === null && (
          <Segmented
            label="Unit"
            options={UNIT_NAMES}
            value={values.unit}
            disabled={locked}
            onChange={(unit) => change({ unit })}
          />
        )}
        <SelectField
          label="Assignee"
          options={people}
          value={values.assigneeId}
          disabled={locked}
          onChange={(assigneeId) => change({ assigneeId })}
        />
        <Segmented
          label="Status"
          options={STATUS_NAMES}
          value={values.status}
          disabled={locked}
          onChange={(status) => change({ status })}
        />
        <SelectField
          label="Sprint"
          options={sprints}
          value={values.sprintId}
          disabled={locked}
          onChange={form.moveTo}
        />
        {task?.key ? <Hint>{`Imported as ${task.key}`}</Hint> : null}
      </PageScroll>
      <LeaveGuard dirty={form.dirty} finished={finished} />
    </Page>
  )
}
