import type { ReactNode } from 'react'
import { ClashBanner } from '@/components/dashboard/ClashBanners'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import type { Member } from '@/types/records'
import { findClash } from '@/utils/sharedPeople'
import { formatSprintName } from '@/utils/sprintName'

/** The cross-team warning for `member`, with one row per overlapping sprint. */
export function ClashDetails({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation()
  const viewpoint = useViewpoint()
  const tables = useTables((allTables) => allTables)
  const clash = findClash(tables, member, viewpoint)
  if (!clash) return null
  return (
    <>
      <ClashBanner clash={clash} />
      <RowCard>
        {clash.demands.map(({ sprint, person }) => (
          <ListRow
            key={sprint.id}
            title={formatSprintName(tables, sprint)}
            detail={`${person.percent}% utilization × ${person.member.sharePercent}% of their time`}
            detailColour={person.over ? 'over' : 'muted'}
            onPress={() => navigation.navigate('SprintDetail', { sprintId: sprint.id })}
          />
        ))}
      </RowCard>
    </>
  )
}
