import Inbox from 'lucide-react-native/icons/inbox'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import type { SprintPlan } from '@/types/plan'
import { backlogCountOf } from '@/utils/backlog'
import { unassignedIn } from '@/utils/overview'
import { counted } from '@/utils/words'

export function TaskWarnings({ activePlans }: { activePlans: readonly SprintPlan[] }): ReactNode {
  const navigation = useAppNavigation()
  const unassigned = activePlans.flatMap(unassignedIn).length
  const backlog = useTables(backlogCountOf)
  if (unassigned + backlog === 0) return null
  return (
    <RowCard>
      {unassigned > 0 && (
        <ListRow
          icon={UserRoundX}
          title={counted(unassigned, 'unassigned task')}
          onPress={() => navigation.navigate('Unassigned')}
        />
      )}
      {backlog > 0 && (
        <ListRow
          icon={Inbox}
          title={`${counted(backlog, 'task')} in the backlog`}
          onPress={() => navigation.navigate('Backlog')}
        />
      )}
    </RowCard>
  )
}
