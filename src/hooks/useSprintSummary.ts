import type { SprintSummary } from '@/types/plan'
import { planOf } from '@/utils/plans'
import { summaryOf } from '@/utils/progress'
import { useTables } from './useTables'
import { useViewpoint } from './useViewpoint'

/** Null when the sprint has been deleted. */
export function useSprintSummary(sprintId: string): SprintSummary | null {
  const viewpoint = useViewpoint()
  const plan = useTables((tables) => planOf(tables, sprintId))
  return plan && summaryOf(plan, viewpoint)
}
