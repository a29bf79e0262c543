import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintPlan } from '@/types/plan'
import { isUnfinished } from '@/utils/backlog'
import { counted } from '@/utils/words'

export function WrapUpBanner({ plan }: { plan: SprintPlan }): ReactNode {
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
