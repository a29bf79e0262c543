import Scale from 'lucide-react-native/icons/scale'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Banner } from '@/components/shared/Banner'
import { UtilizationBar } from '@/components/shared/Bar'
import { Button } from '@/components/shared/Button'
import { Card } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Row } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useProGate } from '@/hooks/useProGate'
import type { SprintSummary } from '@/types/plan'
import { unassignedIn } from '@/utils/overview'
import { amountText } from '@/utils/words'
import { utilizationOf } from '@/utils/workload'
import { ProgressFigures } from './SprintCard'

/** The whole team's work against its capacity, and the ways to fix a misfit. */
export function PlannedCard({ summary }: { summary: SprintSummary }): ReactNode {
  const { workload, plan, state } = summary
  const navigation = useAppNavigation()
  const gate = useProGate()
  const amount = (value: number): string => amountText(value, plan.sprint.unit)
  const team = utilizationOf(workload.planned, workload.capacity)
  const running = state === 'active' || state === 'upcoming'

  return (
    <>
      <Card>
        <Row spread wrap>
          <View style={styles.total}>
            <AppText type="label" colour="muted">
              Planned
            </AppText>
            <AppText type="stat">
              {workload.planned}
              <AppText colour="muted">{` of ${amount(workload.capacity)}`}</AppText>
            </AppText>
          </View>
          {running && workload.overCount > 0 && (
            <Button
              label="Rebalance"
              icon={Scale}
              small
              onPress={() => gate('rebalance', () => navigation.setParams({ sheet: 'rebalance' }))}
            />
          )}
        </Row>
        <UtilizationBar label="Team utilization" percent={team.percent} />
        {state !== 'upcoming' && <ProgressFigures summary={summary} />}
        {workload.carried > 0 && (
          <Hint>{`Includes ${amount(workload.carried)} carried over to later.`}</Hint>
        )}
        {workload.formerCapacity > 0 && (
          <Hint>{`Capacity includes ${amount(workload.formerCapacity)} from former members.`}</Hint>
        )}
        {workload.unassigned > 0 && (
          <Row spread wrap style={running && styles.tight}>
            <AppText type="strong">{`${amount(workload.unassigned)} unassigned`}</AppText>
            {running && unassignedIn(plan).length > 0 && (
              <Button
                label="Assign the rest"
                kind="link"
                onPress={() => navigation.setParams({ sheet: 'assign' })}
              />
            )}
          </Row>
        )}
      </Card>
      {running && team.over && workload.capacity > 0 && (
        <Banner
          tone="over"
          title={`The work exceeds the team’s capacity by ${amount(-team.room)}`}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  total: { maxWidth: '100%' },
  tight: { marginVertical: -SPACE.sm, rowGap: 0 },
})
