import Flag from 'lucide-react-native/icons/flag'
import type { ReactNode } from 'react'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import { findSprintsToWrapUp, formatUnfinishedCount } from '@/utils/pendingWrapUps'
import { formatSprintName } from '@/utils/sprintName'
import { childrenOf } from '@/utils/tables'

/** A link to the wrap-up of each team's latest Ended sprint that still needs one. */
export function WrapUpRows(): ReactNode {
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint()
  const tables = useTables((allTables) => allTables)
  const sprints = findSprintsToWrapUp(tables, viewpoint)
  if (sprints.length === 0) return null
  return (
    <RowCard>
      {sprints.map((sprint) => (
        <ListRow
          key={sprint.id}
          icon={Flag}
          colour="accentText"
          title={`Wrap up ${formatSprintName(tables, sprint)}`}
          detail={
            formatUnfinishedCount(childrenOf(tables, 'tasks', sprint.id), viewpoint) ??
            'See its result and plan the next'
          }
          onPress={() => navigation.navigate('WrapUp', { sprintId: sprint.id })}
        />
      ))}
    </RowCard>
  )
}
