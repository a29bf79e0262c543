import type { ReactNode } from 'react'
import type { SprintSheetProps } from '@/components/sprints/sprintSheet'

export const RebalanceSheet: (
  props: SprintSheetProps & { goal: 'rebalance' | 'assign' },
) => ReactNode = () => null
