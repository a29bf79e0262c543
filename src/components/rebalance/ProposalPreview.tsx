import Inbox from 'lucide-react-native/icons/inbox'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { ChoiceRow } from '@/components/shared/ListRow'
import { PagedRows } from '@/components/shared/PagedRows'
import { ShiftList } from '@/components/shared/ShiftList'
import { SPACE } from '@/constants/layout'
import { usePreview } from '@/hooks/usePreview'
import type { Rebalance } from '@/hooks/useRebalance'
import { useTables } from '@/hooks/useTables'
import type { LoadShift, MemberLoad } from '@/types/plan'
import { buildProposalEdits, countMoves, type Proposal } from '@/utils/balance/proposal'
import {
  formatHeadline,
  formatNoRoomWarning,
  formatStillOverWarning,
} from '@/utils/balance/proposalText'
import { foldText } from '@/utils/words'
import { Headline } from './Headline'
import { MoveRow } from './MoveRow'

const PAGE_SIZE = 5

type Props = { proposal: Proposal; rebalance: Rebalance; onClose: () => void }

function applyShifts(people: readonly MemberLoad[], shifts: readonly LoadShift[]): MemberLoad[] {
  const shiftedById = new Map(shifts.map(({ after }) => [after.member.id, after]))
  return people.map((person) => shiftedById.get(person.member.id) ?? person)
}

export function ProposalPreview({ proposal, rebalance, onClose }: Props): ReactNode {
  const { goal, plan, people } = proposal.request
  const tables = useTables((all) => all)
  const preview = usePreview(buildProposalEdits(tables, proposal))
  const shifts = preview.ok ? preview.shifts : []

  const stillOver = applyShifts(people, shifts).filter((person) => person.over)
  const stillOverWarning = formatStillOverWarning(proposal, stillOver)
  const noRoomWarning = formatNoRoomWarning(proposal)
  const roleCount = new Set(people.map(({ member }) => foldText(member.role))).size
  const hasRoleSwitch = goal === 'rebalance' && roleCount > 1 && proposal.rows.length > 0

  function deferUnassigned(): void {
    if (rebalance.deferUnassigned() && countMoves(proposal) === 0) onClose()
  }

  return (
    <>
      <Headline {...formatHeadline(proposal, stillOver)} />
      {stillOverWarning && <Banner tone="over" {...stillOverWarning} />}
      {noRoomWarning && (
        <Banner tone="caution" icon={goal === 'rebalance' ? Inbox : UserRoundX} {...noRoomWarning}>
          {goal === 'assign' && (
            <Button
              label="Send to the backlog"
              icon={Inbox}
              kind="secondary"
              small
              disabled={!rebalance.canApply}
              onPress={deferUnassigned}
            />
          )}
        </Banner>
      )}
      <PagedRows
        items={proposal.rows}
        pageSize={PAGE_SIZE}
        draw={(row) => (
          <MoveRow
            key={row.task.id}
            row={row}
            goal={goal}
            unit={plan.sprint.unit}
            isPinned={rebalance.pinnedTaskIds.includes(row.task.id)}
            onTogglePin={() => rebalance.togglePin(row.task.id)}
          />
        )}
      />
      {!proposal.isOptimal && (
        <Hint>There are too many combinations to try them all. This is the best plan found.</Hint>
      )}
      {hasRoleSwitch && (
        <View style={styles.fullBleed}>
          <ChoiceRow
            role="switch"
            title="Only within the same role"
            checked={rebalance.sameRole}
            onChange={rebalance.setSameRole}
          />
        </View>
      )}
      <ShiftList shifts={shifts} />
    </>
  )
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which is meant for a card.
  fullBleed: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.xs, marginBottom: -SPACE.md },
})
