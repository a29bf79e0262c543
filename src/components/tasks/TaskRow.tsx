import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Avatar } from '@/components/shared/Avatar'
import { IconButton } from '@/components/shared/Button'
import { ValidationErrors } from '@/components/shared/Field'
import { Icon } from '@/components/shared/Icon'
import { AmountInput, Input } from '@/components/shared/Input'
import { OptionSheet } from '@/components/shared/OptionSheet'
import { Press } from '@/components/shared/Press'
import { SPACE, WIDE_FROM } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNumberDraft, useTextDraft } from '@/hooks/useInlineDraft'
import { useLayout } from '@/hooks/useLayout'
import { usePlanner } from '@/hooks/usePlanner'
import { useStores } from '@/hooks/useStores'
import { useTaskFacts } from '@/hooks/useTaskFacts'
import { titleSchema } from '@/types/fields'
import type { Task } from '@/types/records'
import type { Edit, Fields } from '@/types/tables'
import { taskEdit } from '@/utils/edits/taskEdits'
import { STATUS_NAMES, unitSign } from '@/utils/words'
import { STATUS_LOOKS, STATUS_OPTIONS } from './statusLooks'
import { AssigneeSheet } from './taskOptions'

const ASSIGNEE_NAME_WIDTH = 80
/** In a narrower two-column window, the name would leave too little room for the title. */
const MIN_TWO_COLUMN_WINDOW_WIDTH = 1220

function AssigneeName({ name }: { name: string }): ReactNode {
  const { twoColumns, textScale } = useLayout()
  const windowWidth = useWindowDimensions().width / textScale
  if (windowWidth < (twoColumns ? MIN_TWO_COLUMN_WINDOW_WIDTH : WIDE_FROM)) return null
  const style = [styles.assigneeName, { width: ASSIGNEE_NAME_WIDTH * textScale }]
  return (
    <AppText type="support" colour="muted" numberOfLines={2} style={style}>
      {name}
    </AppText>
  )
}

/** Lets the assignee's bar follow an estimate that is typed but not yet saved. */
function useLiveEstimate(memberId: string | null, difference: number): void {
  const { typedEstimate } = useStores()
  useLayoutEffect(() => {
    if (difference === 0) return
    typedEstimate.setState({ memberId, difference })
    return () => typedEstimate.setState(typedEstimate.getInitialState())
  }, [typedEstimate, memberId, difference])
}

/** A task whose status, title, estimate and assignee all change in place. */
export function TaskRow({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation()
  const { commit, today } = usePlanner()
  const { cramped, wide } = useLayout()
  const { unit, assignee } = useTaskFacts(task)
  const [open, setOpen] = useState<'title' | 'status' | 'assignee' | null>(null)
  const close = (): void => setOpen(null)
  const change = (fields: Fields<'tasks'>): Edit => taskEdit(task, fields, today())
  const title = useTextDraft(task.title, (value) => change({ title: value }), titleSchema)
  const estimate = useNumberDraft(task.estimate, (value) => change({ estimate: value, unit }))
  useLiveEstimate(task.assigneeId, estimate.value - task.estimate)

  const wrongUnit =
    task.unit && task.unit !== unit ? `Estimated in ${task.unit}. Enter ${unit}.` : null
  const errorMessages = [title.problem, estimate.problem ?? wrongUnit]

  return (
    <View style={styles.frame}>
      <View style={!cramped && styles.line}>
        <View style={[styles.line, !cramped && styles.fill]}>
          <Press
            label={`Status of ${task.title}: ${STATUS_NAMES[task.status]}`}
            onPress={() => setOpen('status')}
            style={styles.centred}
          >
            <Icon {...STATUS_LOOKS[task.status]} size={22} />
          </Press>
          {open === 'title' ? (
            <Input
              {...title.input}
              label={`Title of ${task.title}`}
              autoFocus
              bare
              style={styles.fill}
              onBlur={() => {
                title.finish()
                setOpen((current) => (current === 'title' ? null : current))
              }}
            />
          ) : (
            <Press
              label={`Rename ${task.title}`}
              onPress={() => setOpen('title')}
              style={styles.fill}
            >
              <AppText type="strong" colour={task.status === 'done' ? 'muted' : 'text'}>
                {task.title}
              </AppText>
            </Press>
          )}
        </View>
        <View style={[styles.line, styles.end]}>
          <AmountInput
            {...estimate.input}
            label={`Estimate of ${task.title}`}
            bare
            style={styles.estimate}
          />
          <AppText type="figure" colour="muted">
            {unitSign(unit, estimate.value).padEnd(unitSign(unit).length)}
          </AppText>
          <Press
            label={`Assignee of ${task.title}: ${assignee ?? 'Unassigned'}`}
            onPress={() => setOpen('assignee')}
            style={[styles.line, styles.assignee]}
          >
            <Avatar name={assignee} />
            {wide && <AssigneeName name={assignee ?? 'Unassigned'} />}
          </Press>
          <IconButton
            label={`Edit ${task.title}`}
            icon={ChevronRight}
            kind="plain"
            onPress={() => navigation.navigate('TaskEdit', { taskId: task.id })}
          />
        </View>
      </View>
      {errorMessages.some(Boolean) && (
        <View style={styles.problem}>
          <ValidationErrors messages={errorMessages} />
        </View>
      )}
      {open === 'status' && (
        <OptionSheet
          title="Status"
          options={STATUS_OPTIONS}
          value={task.status}
          onPick={(status) => commit([change({ status })])}
          onClose={close}
        />
      )}
      {open === 'assignee' && (
        <AssigneeSheet
          work={task}
          value={assignee === null ? null : task.assigneeId}
          onPick={(assigneeId) => commit([change({ assigneeId })])}
          onClose={close}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { paddingVertical: SPACE.xs, paddingLeft: 2 },
  line: { flexDirection: 'row', alignItems: 'center' },
  end: { justifyContent: 'flex-end' },
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  estimate: { textAlign: 'right' },
  assignee: { paddingHorizontal: 6 },
  assigneeName: { marginLeft: SPACE.sm },
  problem: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
})
