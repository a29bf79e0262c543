import { memo, type ReactNode } from 'react'
import { ProgressBar, UtilizationBar } from '@/components/shared/Bar'
import { Card } from '@/components/shared/Card'
import { Stats } from '@/components/shared/Stats'
import { SprintName } from '@/components/sprints/SprintCard'
import { StateBadge } from '@/components/sprints/StateBadge'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { amountText, percentText } from '@/utils/words'
import { utilizationOf } from '@/utils/workload'

type Props = { summary: SprintSummary }

function CompletionStats({ summary: { plan, workload, donePercent } }: Props): ReactNode {
  const figures = {
    Planned: amountText(workload.planned, plan.sprint.unit),
    Done: amountText(workload.done, plan.sprint.unit),
    'Plan done': percentText(donePercent),
  }
  return (
    <>
      <Stats figures={figures} />
      <ProgressBar label="Done" percent={donePercent} />
    </>
  )
}

function UtilizationStats({ summary: { plan, workload } }: Props): ReactNode {
  const { percent } = utilizationOf(workload.planned, workload.capacity)
  const figures = {
    Planned: amountText(workload.planned, plan.sprint.unit),
    Capacity: amountText(workload.capacity, plan.sprint.unit),
    Utilization: percentText(percent),
  }
  return (
    <>
      <Stats figures={figures} />
      <UtilizationBar label="Utilization of the team" percent={percent} />
    </>
  )
}

/** A sprint's result: done against planned or, on Free, planned load against capacity. */
export const ResultCard = memo(function ResultCard({ summary }: Props): ReactNode {
  const isPro = useIsPro()
  return (
    <Card>
      <SprintName plan={summary.plan} badge={<StateBadge state={summary.state} />} />
      {isPro ? <CompletionStats summary={summary} /> : <UtilizationStats summary={summary} />}
    </Card>
  )
})
