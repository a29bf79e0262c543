import Check from 'lucide-react-native/icons/check'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { BurndownChart } from '@/components/history/BurndownChart'
import { HeroFigure } from '@/components/history/HeroFigure'
import { RemainingLoadSection } from '@/components/history/RemainingLoadSection'
import { ProOnly } from '@/components/paywall/ProOnly'
import { Badge } from '@/components/shared/Badge'
import { Card } from '@/components/shared/Card'
import { EmptyState } from '@/components/shared/EmptyState'
import { Hint } from '@/components/shared/Field'
import { Gone } from '@/components/shared/Gone'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { SprintName } from '@/components/sprints/SprintCard'
import { useSprintSummary } from '@/hooks/useSprintSummary'
import { useToday, useViewpoint } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import type { ScreenProps } from '@/types/routes'
import { calculateBurndown, formatBurndownStatus } from '@/utils/burndown'
import { amountText } from '@/utils/words'

function BurndownContent({ summary }: { summary: SprintSummary }): ReactNode {
  const { plan, workload, state } = summary
  const burndown = calculateBurndown(plan, useToday())
  const { unit } = plan.sprint
  const isBehind = burndown.deviation > 0
  return (
    <>
      <Card>
        <HeroFigure
          label="Work left"
          value={burndown.remaining}
          suffix={`of ${amountText(burndown.planned, unit)}`}
          badge={
            <Badge
              tone={isBehind ? 'caution' : 'good'}
              icon={isBehind ? TriangleAlert : Check}
              text={formatBurndownStatus(burndown, unit)}
            />
          }
        />
        <BurndownChart burndown={burndown} sprint={plan.sprint} />
        {workload.carried > 0 && (
          <Hint>{`Includes ${amountText(workload.carried, unit)} carried over to later.`}</Hint>
        )}
      </Card>
      {state === 'active' && <RemainingLoadSection plan={plan} />}
    </>
  )
}

export function BurndownScreen({ route, navigation }: ScreenProps<'Burndown'>): ReactNode {
  const { sprintId } = route.params
  const { today, isPro } = useViewpoint()
  const summary = useSprintSummary(sprintId)
  if (!summary) return <Gone what="sprint" />
  if (!isPro) return <ProOnly title="Burndown" reason="insights" />

  return (
    <Page title="Burndown" leading={<BackButton />}>
      <PageScroll>
        <SprintName plan={summary.plan} />
        {summary.plan.sprint.startDate <= today && summary.workload.planned > 0 ? (
          <BurndownContent summary={summary} />
        ) : (
          <EmptyState
            icon={TrendingDown}
            title="Nothing to burn down yet"
            text="The chart appears once the sprint has begun and has estimated tasks."
            action={{
              label: 'Open the sprint',
              onPress: () => navigation.popTo('SprintDetail', { sprintId }),
            }}
          />
        )}
      </PageScroll>
    </Page>
  )
}
