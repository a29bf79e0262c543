import Gauge from 'lucide-react-native/icons/gauge'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { calculateBurndown, formatBurndownStatus } from '@/utils/burndown'
import { calculateForecast, formatForecast, type Forecast } from '@/utils/forecast'
import { getRecentPlans } from '@/utils/history'
import { counted } from '@/utils/words'
import { RealityCheckSheet } from './RealityCheckSheet'

type Props = { summary: SprintSummary }

function RealityCheckRow({ summary, forecast }: Props & { forecast: Forecast }): ReactNode {
  const { planned } = summary.workload
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const exceedsForecast = planned > forecast.high
  const sampleText = `from only ${counted(forecast.samples.length, 'sprint')}`
  return (
    <>
      <ListRow
        icon={exceedsForecast ? TriangleAlert : Gauge}
        colour={exceedsForecast ? 'ended' : 'text'}
        title={forecast.hasFewSamples ? `Reality check · ${sampleText}` : 'Reality check'}
        detail={formatForecast(forecast, planned, summary.plan.sprint.unit)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RealityCheckSheet
          summary={summary}
          forecast={forecast}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

/** The Pro reality check and burndown link of an Upcoming or Active sprint. */
export function SprintInsights({ summary }: Props): ReactNode {
  const { plan, state, workload } = summary
  const { sprint } = plan
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint()
  const pastPlans = useTables((tables) => getRecentPlans(tables, sprint, viewpoint))
  const forecast = calculateForecast(plan, pastPlans, viewpoint.today)
  const hasBurndown = state === 'active' && workload.planned > 0
  const burndown = hasBurndown ? calculateBurndown(plan, viewpoint.today) : null
  if (!forecast && !burndown) return null

  return (
    <RowCard style={styles.card}>
      {forecast && <RealityCheckRow summary={summary} forecast={forecast} />}
      {burndown && (
        <ListRow
          icon={TrendingDown}
          title={`Burndown · ${formatBurndownStatus(burndown, sprint.unit)}`}
          onPress={() => navigation.navigate('Burndown', { sprintId: sprint.id })}
        />
      )}
    </RowCard>
  )
}

const styles = StyleSheet.create({ card: { marginBottom: SPACE.md } })
