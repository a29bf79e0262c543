import Flag from 'lucide-react-native/icons/flag'
import Gauge from 'lucide-react-native/icons/gauge'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { useIsPro, useViewpoint } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { isUnfinished } from '@/utils/backlog'
import { calculateBurndown, formatBurndownStatus } from '@/utils/burndown'
import { calculateForecast, formatForecast, type Forecast } from '@/utils/forecast'
import { getRecentPlans } from '@/utils/history'
import { counted } from '@/utils/words'
import { RealityCheckSheet } from './RealityCheckSheet'

type Props = { summary: SprintSummary }

function WrapUpBanner({ summary: { plan } }: Props): ReactNode {
  const navigation = useAppNavigation()
  const isPro = useIsPro()
  const unfinishedCount = isPro ? plan.tasks.filter(isUnfinished).length : 0
  return (
    <Banner
      tone="good"
      icon={Flag}
      title="Wrap up and plan the next"
      detail={unfinishedCount > 0 ? counted(unfinishedCount, 'unfinished task') : null}
      onPress={() => navigation.navigate('WrapUp', { sprintId: plan.sprint.id })}
    />
  )
}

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

function InsightsCard({ summary }: Props): ReactNode {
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
    <RowCard>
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

/** Sprint Detail's entry points: the wrap-up once Ended, and before that the Pro insights. */
export function SprintInsights({ summary }: Props): ReactNode {
  const isPro = useIsPro()
  if (summary.state === 'ended') return <WrapUpBanner summary={summary} />
  return isPro && summary.state !== 'archived' && <InsightsCard summary={summary} />
}
