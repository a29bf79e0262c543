import { memo, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { Hint } from '@/components/shared/Field'
import { Row } from '@/components/shared/Stack'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import { useToday } from '@/hooks/useViewpoint'
import type { MemberLoad } from '@/types/plan'
import type { Member } from '@/types/records'
import { availabilityOf } from '@/utils/availability'
import { workingText } from '@/utils/capacityText'
import { allocationEdit } from '@/utils/edits/allocationEdits'
import { planOf } from '@/utils/plans'
import { amountText } from '@/utils/words'

type Props = { sprintId: string; member: Member; source: MemberLoad['capacitySource'] }

/** Under a person in a calculated sprint: the working, or the way back from a typed figure. */
export const CapacityWorking = memo(function CapacityWorking(props: Props): ReactNode {
  const { sprintId, member, source } = props
  const { commit, tables } = usePlanner()
  const today = useToday()
  const calculation = useTables((all) => {
    const plan = planOf(all, sprintId)
    const capacity = plan && availabilityOf(plan, member, today).calculatedCapacity
    if (!plan || capacity === null) return null
    return {
      working: workingText(plan, member, today),
      amount: amountText(capacity, plan.sprint.unit),
    }
  })
  if (!calculation) return null
  if (source === 'calculated') return <Hint>{calculation.working}</Hint>

  const label = `Use calculated ${calculation.amount}`
  return (
    <Row spread wrap>
      <Hint>Typed</Hint>
      <Button
        label={label}
        name={`${label} for ${member.name}`}
        kind="link"
        onPress={() =>
          commit([allocationEdit(tables(), sprintId, member.id, { calculated: null })])
        }
      />
    </Row>
  )
})
