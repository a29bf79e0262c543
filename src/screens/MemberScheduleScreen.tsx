import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { ClashDetails } from '@/components/capacity/ClashDetails'
import { MemberWeekSheet } from '@/components/capacity/MemberWeekSheet'
import { PlacesSection } from '@/components/capacity/PlacesSection'
import { TimeOffSection } from '@/components/capacity/TimeOffSection'
import { RowCard } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Gone } from '@/components/shared/Gone'
import { ListRow } from '@/components/shared/ListRow'
import { BackButton, Page, PageScroll, PageTitle } from '@/components/shared/Page'
import { useTables } from '@/hooks/useTables'
import type { ScreenProps } from '@/types/routes'
import { memberWeekText } from '@/utils/capacityText'
import { memberOf, rosterOf } from '@/utils/plans'

export function MemberScheduleScreen({ route }: ScreenProps<'MemberSchedule'>): ReactNode {
  const member = useTables((tables) => memberOf(tables, route.params.memberId))
  const roster = useTables((tables) => member && rosterOf(tables, member.teamId))
  const [editing, setEditing] = useState(false)
  if (!member || !roster) return <Gone what="member" />

  const { team } = roster
  return (
    <Page leading={<BackButton />}>
      <PageScroll>
        <View>
          <PageTitle>{member.name}</PageTitle>
          <Hint>{`${member.role} · ${team.name}`}</Hint>
        </View>
        <ClashDetails member={member} />
        <RowCard>
          <ListRow
            title="Working week"
            detail={memberWeekText(member, team)}
            onPress={() => setEditing(true)}
          />
        </RowCard>
        <TimeOffSection roster={roster} members={[member]} />
        <PlacesSection member={member} team={team} />
      </PageScroll>
      {editing && <MemberWeekSheet member={member} team={team} onClose={() => setEditing(false)} />}
    </Page>
  )
}
