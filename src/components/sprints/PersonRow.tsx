import { memo, type ComponentProps, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { CapacityWorking } from '@/components/capacity/CapacityWorking'
import { AppText } from '@/components/shared/AppText'
import { Avatar } from '@/components/shared/Avatar'
import { UtilizationBar } from '@/components/shared/Bar'
import { CardSlice } from '@/components/shared/Card'
import { Hint, ValidationErrors } from '@/components/shared/Field'
import { AmountInput } from '@/components/shared/Input'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import type { FieldColumn } from '@/hooks/useFieldColumn'
import { useNumberDraft, type InlineDraft } from '@/hooks/useInlineDraft'
import { useLayout } from '@/hooks/useLayout'
import { usePlanner } from '@/hooks/usePlanner'
import { useStores } from '@/hooks/useStores'
import { useIsPro } from '@/hooks/useViewpoint'
import type { MemberLoad, Roster } from '@/types/plan'
import type { Sprint } from '@/types/records'
import { addAmounts } from '@/utils/amounts'
import { circumstancesText } from '@/utils/capacityText'
import { allocationEdit, typedCapacity } from '@/utils/edits/allocationEdits'
import { amountText, percentText, roomText } from '@/utils/words'
import { utilizationOf } from '@/utils/workload'

type Props = MemberLoad & {
  sprint: Sprint
  roster: Roster
  row: number
  capacityColumn: FieldColumn
  loadColumn: FieldColumn
  /** The part of `load` whose tasks were carried out of the sprint. */
  carriedLoad: number
  /** Null when there are no tasks to filter. */
  onShowTasks: ((memberId: string) => void) | null
}

const Identity = memo(function Identity(
  props: Pick<Props, 'member' | 'roster' | 'sprint' | 'onShowTasks'>,
): ReactNode {
  const { member, roster, sprint, onShowTasks } = props
  const style = [styles.grow, { flexBasis: 110 * useLayout().textScale }]
  const circumstances = circumstancesText(roster, member, sprint)
  const content = (
    <Row gap="md">
      <Avatar name={member.name} />
      <Stack fill>
        <AppText type="strong">{member.name}</AppText>
        <Hint>{circumstances}</Hint>
      </Stack>
    </Row>
  )
  if (!onShowTasks) return <View style={style}>{content}</View>
  return (
    <Press
      label={`Show tasks of ${member.name}, ${circumstances}`}
      onPress={() => onShowTasks(member.id)}
      style={style}
    >
      {content}
    </Press>
  )
})

/** One person's load against their capacity. The bar follows each keystroke, ahead of the save. */
export const PersonRow = memo(function PersonRow(props: Props): ReactNode {
  const { member, sprint, roster, row, capacitySource, carriedLoad, onShowTasks } = props
  const { tables } = usePlanner()
  const { textScale } = useLayout()
  const isPro = useIsPro()
  const capacity = useNumberDraft(props.capacity, (value) =>
    typedCapacity(tables(), sprint.id, member.id, value),
  )
  const planned = useNumberDraft(props.plannedLoad, (plannedLoad) =>
    allocationEdit(tables(), sprint.id, member.id, { plannedLoad }),
  )
  const unsaved = useStore(useStores().typedEstimate, (typed) =>
    typed.memberId === member.id ? typed.difference : 0,
  )
  // `unsaved` lags `props.load` by one unpainted render, in which their sum can be negative.
  const load = isPro ? Math.max(addAmounts(props.load, unsaved), 0) : planned.value
  const utilization = utilizationOf(load, capacity.value)
  const isLast = row === roster.members.length - 1

  const inColumn = (
    column: FieldColumn,
    draft: InlineDraft<number>,
  ): Partial<ComponentProps<typeof AmountInput>> => ({
    ...draft.input,
    ref: (input) => column.register(row, input),
    keepFocus: true,
    enterKeyHint: 'next',
    onSubmitEditing() {
      if (draft.finish()) column.focusNext(row)
    },
  })

  return (
    <View style={isLast && styles.lastRow}>
      <CardSlice first={row === 0} last={isLast}>
        <Stack gap="xs" role="group" aria-label={member.name} style={styles.row}>
          <Row wrap>
            <Identity member={member} roster={roster} sprint={sprint} onShowTasks={onShowTasks} />
            <Row>
              {isPro ? (
                <AppText type="amount">{load}</AppText>
              ) : (
                <AmountInput
                  {...inColumn(props.loadColumn, planned)}
                  label={`Planned load for ${member.name}`}
                />
              )}
              <AppText type="amount" colour="muted">
                /
              </AppText>
              <AmountInput
                {...inColumn(props.capacityColumn, capacity)}
                label={`Capacity for ${member.name}`}
              />
            </Row>
          </Row>
          <Row wrap>
            <View style={[styles.grow, styles.bar]}>
              <UtilizationBar
                label={`Utilization of ${member.name}`}
                percent={utilization.percent}
              />
            </View>
            <AppText
              type="figure"
              colour={utilization.over ? 'over' : 'muted'}
              style={[styles.standing, { minWidth: 118 * textScale }]}
            >
              {capacity.value + load === 0
                ? '0% · no capacity'
                : `${percentText(utilization.percent)} · ${roomText(utilization)}`}
            </AppText>
          </Row>
          {carriedLoad > 0 && <Hint>{`${amountText(carriedLoad, sprint.unit)} carried over`}</Hint>}
          <ValidationErrors messages={[planned.problem, capacity.problem]} />
          {sprint.calculated && (
            <CapacityWorking sprintId={sprint.id} member={member} source={capacitySource} />
          )}
        </Stack>
      </CardSlice>
    </View>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACE.md },
  lastRow: { paddingBottom: SPACE.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  bar: { flexBasis: 100 },
  standing: { textAlign: 'right' },
})
