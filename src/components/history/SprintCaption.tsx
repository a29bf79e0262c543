import type { ReactNode } from 'react'
import { useLayout } from '@/hooks/useLayout'
import type { SprintSummary } from '@/types/plan'
import { dateText } from '@/utils/dateText'
import { ChartLabel } from './ChartLabel'

/** The start date under a sprint's column. A narrow column gets day and month on separate lines. */
export function SprintCaption({ summary }: { summary: SprintSummary }): ReactNode {
  const { cramped } = useLayout()
  const caption = summary.state === 'active' ? 'Now' : dateText(summary.plan.sprint.startDate)
  return <ChartLabel centred>{cramped ? caption.replace(/\s/, '\n') : caption}</ChartLabel>
}
