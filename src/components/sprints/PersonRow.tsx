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
import { percentText, roomText } from '@/utils/words'
import { utilizationOf } from '@/utils/workload'

type Props = MemberLoad & {
  sprint: Sprint
  roster: Roster
  row: number
  capacityColumn: FieldColumn
  loadColumn: FieldColumn
}

const Identity = memo(function Identity(
  props: Pick<Props, 'member' | 'roster' | 'sprint'>,
): ReactNode {
  const { member, roster, sprint } = props
  return (
    <Row gap="md" style={[styles.grow, { flexBasis: 110 * useLayout().textScale }]}>
      <Avatar name={member.name} />
      <Stack fill>
        <AppText type="strong">{member.name}</AppText>
        <Hint>{circumstancesText(roster, member, sprint)}</Hint>
      </Stack>
    </Row>
  )
})

/** One person's load against their capacity. The bar follows each keystroke, ahead of the save. */
export const PersonRow = memo(function PersonRow(props: Props): ReactNode {
  const { member, sprint, roster, row, capacitySource } = props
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
    <CardSlice first={row === 0} last={row === roster.members.length - 1}>
      <Stack gap="xs" role="group" aria-label={member.name} style={styles.row}>
        <Row wrap>
          <Identity member={member} roster={roster} sprint={sprint} />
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
            <UtilizationBar label={`Utilization of ${member.name}`} percent={utilization.percent} />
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
        <ValidationErrors messages={[planned.problem, capacity.problem]} />
        {sprint.calculated && (
          <CapacityWorking sprintId={sprint.id} member={member} source={capacitySource} />
        )}
      </Stack>
    </CardSlice>
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACE.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  bar: { flexBasis: 100 },
  standing: { textAlign: 'right' },
})
