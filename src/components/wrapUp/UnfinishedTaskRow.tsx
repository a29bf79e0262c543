import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { memo, type Dispatch, type ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Hint, Problem } from '@/components/shared/Field'
import { Icon } from '@/components/shared/Icon'
import { AmountInput } from '@/components/shared/Input'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { RADIUS, SPACE } from '@/constants/layout'
import { useLayout } from '@/hooks/useLayout'
import { themedStyles } from '@/hooks/usePalette'
import type { Unit } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import type { Task } from '@/types/records'
import type { Destination, TaskChoiceAction } from '@/utils/taskChoices'
import { amountText, STATUS_NAMES, unitSign } from '@/utils/words'
import { DESTINATION_LABELS } from './destinationLabels'

/** With less width than this for the title, at a text scale of 1, the controls wrap below it. */
const MIN_TITLE_WIDTH = 130
/** Fits the longest label, so that the controls of all rows align. */
const MIN_PICKER_WIDTH = 100

type Props = {
  plan: SprintPlan
  task: Task
  destination: Destination
  isInNextSprint: boolean
  /** The unit of `estimateText`, which is the next sprint's. */
  unit: Unit
  estimateText: string
  errorMessage: string | null
  dispatch: Dispatch<TaskChoiceAction>
  onOpenPicker: (taskId: string) => void
}

/** An unfinished task with its destination and, when it is carried, its new estimate. */
export const UnfinishedTaskRow = memo(function UnfinishedTaskRow(props: Props): ReactNode {
  const { plan, task, destination, unit, estimateText, errorMessage, dispatch } = props
  const { textScale } = useLayout()
  const styles = useStyles()
  const buttonLabel = DESTINATION_LABELS[destination].button
  const assignee = plan.roster.members.find(({ id }) => id === task.assigneeId)
  const details = [
    assignee?.name ?? 'Unassigned',
    amountText(task.estimate, plan.sprint.unit),
    STATUS_NAMES[task.status],
  ]
  return (
    <Stack gap="xs" style={styles.row}>
      <Row wrap>
        <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * textScale }]}>
          <AppText type="strong">{task.title}</AppText>
          <Hint>{details.join(' · ')}</Hint>
          {props.isInNextSprint && <Hint>Already in the next sprint</Hint>}
        </View>
        <Row wrap>
          {destination === 'nextSprint' && (
            <AmountInput
              label={`New estimate for ${task.title}`}
              value={estimateText}
              placeholder={unit === plan.sprint.unit ? String(task.estimate) : unitSign(unit)}
              invalid={errorMessage !== null}
              onChangeText={(text) =>
                dispatch({ type: 'setEstimateText', taskId: task.id, unit, text })
              }
            />
          )}
          <Press
            label={`${buttonLabel}: ${task.title}`}
            onPress={() => props.onOpenPicker(task.id)}
            style={[styles.picker, { minWidth: MIN_PICKER_WIDTH * textScale }]}
          >
            <Row spread gap="xs">
              <AppText type="strong">{buttonLabel}</AppText>
              <Icon of={ChevronDown} size={16} colour="muted" />
            </Row>
          </Press>
        </Row>
      </Row>
      {errorMessage !== null && <Problem text={errorMessage} />}
    </Stack>
  )
})

const useStyles = themedStyles((palette) => ({
  row: { paddingLeft: SPACE.lg, paddingRight: SPACE.md, paddingVertical: SPACE.md },
  title: { flexGrow: 1, flexShrink: 1 },
  picker: {
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}))
