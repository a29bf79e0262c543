import type { ReactNode } from 'react'
import type { SprintSummary } from '@/types/plan'

export const SprintInsights: (props: { summary: SprintSummary }) => ReactNode = () => null
