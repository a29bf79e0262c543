import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { SprintPlan } from '@/types/plan'
import { isUnfinished } from '@/utils/backlog'
import { counted } from '@/utils/words'

/** After Pro has lapsed, explains why the wrap-up does not move the unfinished tasks of `plan`. */
export function ReadOnlyTasksBanner({ plan }: { plan: SprintPlan }): ReactNode {
  const navigation = useAppNavigation()
  const unfinishedCount = plan.tasks.filter(isUnfinished).length
  if (unfinishedCount === 0) return null
  return (
    <Banner
      tone="caution"
      icon={Lock}
      title={`${counted(unfinishedCount, 'unfinished task')} will not move`}
      detail="Tasks are read-only on Free."
      onPress={() => navigation.navigate('Paywall', { reason: 'tasks' })}
    />
  )
}
