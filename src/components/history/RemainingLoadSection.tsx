import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Avatar } from '@/components/shared/Avatar'
import { UtilizationBar } from '@/components/shared/Bar'
import { Hint } from '@/components/shared/Field'
import { PagedRows } from '@/components/shared/PagedRows'
import { Section } from '@/components/shared/Section'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useToday } from '@/hooks/useViewpoint'
import type { Unit } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import { calculateRemainingLoads, type RemainingLoad } from '@/utils/burndown'
import { unassignedIn } from '@/utils/overview'
import { amountText, roomText } from '@/utils/words'
import { totalEstimate } from '@/utils/workload'

const PAGE_SIZE = 12

function getExcess({ over, room }: RemainingLoad): number {
  return over ? -room : 0
}

function RemainingLoadRow({ person, unit }: { person: RemainingLoad; unit: Unit }): ReactNode {
  const { member, load, capacity, percent, over } = person
  return (
    <Stack gap="xs" role="group" aria-label={member.name} style={styles.row}>
      <Row gap="md">
        <Avatar name={member.name} />
        <Stack fill>
          <Row spread wrap gap="xs">
            <AppText type="strong">{member.name}</AppText>
            {load + capacity > 0 && (
              <AppText type="figure" colour={over ? 'over' : 'muted'}>
                {roomText(person)}
              </AppText>
            )}
          </Row>
          <Hint>{`${amountText(load, unit)} to do, capacity for ${capacity}`}</Hint>
        </Stack>
      </Row>
      <UtilizationBar
        label={`Work left against capacity left for ${member.name}`}
        percent={percent}
      />
    </Stack>
  )
}

/** Each member's remaining work against their remaining capacity, largest excess first. */
export function RemainingLoadSection({ plan }: { plan: SprintPlan }): ReactNode {
  const { unit } = plan.sprint
  const today = useToday()
  const people = calculateRemainingLoads(plan, today).sort((a, b) => getExcess(b) - getExcess(a))
  if (people.length === 0) return null

  const unassignedAmount = totalEstimate(unassignedIn(plan))
  return (
    <Section title="People · from today on">
      <PagedRows
        items={people}
        pageSize={PAGE_SIZE}
        draw={(person) => <RemainingLoadRow key={person.member.id} person={person} unit={unit} />}
      />
      {unassignedAmount > 0 && (
        <Hint>{`Plus ${amountText(unassignedAmount, unit)} unassigned.`}</Hint>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
})
