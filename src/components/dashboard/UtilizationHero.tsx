import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { UtilizationBar } from '@/components/shared/Bar'
import { Card } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Stats } from '@/components/shared/Stats'
import { useTables } from '@/hooks/useTables'
import { headcountOf } from '@/utils/overview'
import { teamsOf } from '@/utils/plans'

type Props = { average: number | null; activeSprints: number }

export function UtilizationHero({ average, activeSprints }: Props): ReactNode {
  const teams = useTables((tables) => teamsOf(tables).length)
  const members = useTables(headcountOf)
  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} type="label" colour="muted">
          Average utilization
        </AppText>
        <AppText type="hero">
          {average ?? '—'}
          {average !== null && (
            <AppText type="sheetTitle" colour="muted">
              %
            </AppText>
          )}
        </AppText>
      </View>
      {average === null ? (
        <Hint>This appears once people have capacity in an active sprint.</Hint>
      ) : (
        <UtilizationBar label="Average utilization" percent={average} />
      )}
      <Stats figures={{ 'Active sprints': activeSprints, Teams: teams, Members: members }} />
    </Card>
  )
}
