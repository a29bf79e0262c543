import type { ReactNode } from 'react'
import { Card } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Stats } from '@/components/shared/Stats'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import type { Unit } from '@/types/fields'
import { calculateAverages, getRecentPlans } from '@/utils/history'
import { percentText, unitSign } from '@/utils/words'
import { HeroFigure } from './HeroFigure'

/** The team's average velocity or, on Free, its average planned load. */
export function AveragesCard({ teamId, unit }: { teamId: string; unit: Unit }): ReactNode {
  const viewpoint = useViewpoint()
  const { isPro } = viewpoint
  const plans = useTables((tables) => getRecentPlans(tables, { teamId, unit }, viewpoint))
  const averages = calculateAverages(plans, viewpoint)
  const label = isPro ? 'Average velocity' : 'Average planned load'
  const workText = isPro ? 'estimates' : 'planned load'
  if (!averages)
    return <Hint>{`${label} appears once a sprint with ${workText} has finished.`}</Hint>

  const { velocity, planned, capacity, donePercent, utilizationPercent } = averages
  const value = isPro ? velocity : planned
  const sprintsText = plans.length === 1 ? 'finished sprint' : `${plans.length} finished sprints`
  return (
    <Card>
      <HeroFigure label={label} value={value} suffix={`${unitSign(unit, value)} a sprint`} />
      <Stats
        figures={
          isPro
            ? { Planned: planned, Capacity: capacity, 'Plan done': percentText(donePercent) }
            : { Capacity: capacity, Utilization: percentText(utilizationPercent) }
        }
      />
      <Hint>{`From the last ${sprintsText} with ${workText}.`}</Hint>
    </Card>
  )
}
