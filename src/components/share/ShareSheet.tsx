import type { ReactNode } from 'react'
import type { SprintSheetProps } from '@/components/sprints/sprintSheet'

export const ShareSheet: (props: SprintSheetProps) => ReactNode = () => null
