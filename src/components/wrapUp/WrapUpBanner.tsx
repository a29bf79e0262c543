import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import type { SprintPlan } from '@/types/plan'
import { formatUnfinishedCount, needsWrapUp } from '@/utils/pendingWrapUps'

export function WrapUpBanner({ plan }: { plan: SprintPlan }): ReactNode {
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint()
  const isNeeded = useTables((tables) => needsWrapUp(tables, plan.sprint, viewpoint))
  if (!isNeeded) return null
  return (
    <Banner
      tone="good"
      icon={Flag}
      title="Wrap up and plan the next"
      detail={formatUnfinishedCount(plan.tasks, viewpoint)}
      onPress={() => navigation.navigate('WrapUp', { sprintId: plan.sprint.id })}
    />
  )
}
