import Pin from 'lucide-react-native/icons/pin'
import PinOff from 'lucide-react-native/icons/pin-off'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Chip } from '@/components/shared/Chip'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import type { Colour } from '@/constants/palette'
import { useLayout } from '@/hooks/useLayout'
import type { Unit } from '@/types/fields'
import type { BalanceGoal, Outcome, ProposalRow } from '@/utils/balance/proposal'
import { formatRowDetail } from '@/utils/balance/proposalText'

/** With less width than this for the text, the chip wraps to its own line. */
const MIN_TEXT_WIDTH = 130

const DETAIL_COLOURS: Record<Outcome, Colour> = {
  pinned: 'accentText',
  deferred: 'ended',
  unassigned: 'ended',
  reassigned: 'muted',
}

const PIN_ACTIONS = {
  rebalance: { pin: { label: 'Keep', icon: Pin }, unpin: { label: 'Unpin', icon: PinOff } },
  assign: { pin: { label: 'Skip' }, unpin: { label: 'Include' } },
}

type Props = {
  row: ProposalRow
  goal: BalanceGoal
  unit: Unit
  isPinned: boolean
  onTogglePin: () => void
}

export function MoveRow({ row, goal, unit, isPinned, onTogglePin }: Props): ReactNode {
  const { textScale } = useLayout()
  const action = PIN_ACTIONS[goal][isPinned ? 'unpin' : 'pin']
  return (
    <Row wrap style={styles.row}>
      <Stack style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
        <AppText type="strong" numberOfLines={3}>
          {row.task.title}
        </AppText>
        <AppText type="support" colour={DETAIL_COLOURS[row.outcome]}>
          {formatRowDetail(row, unit)}
        </AppText>
      </Stack>
      {row.outcome !== 'unassigned' && (
        <Chip {...action} name={`${action.label} ${row.task.title}`} onPress={onTogglePin} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  text: { flexGrow: 1, flexShrink: 1 },
})
