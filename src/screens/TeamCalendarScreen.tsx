import { useState, type ReactNode } from 'react'
import { HolidaySection } from '@/components/capacity/HolidaySection'
import { TeamWeekSheet } from '@/components/capacity/TeamWeekSheet'
import { TimeOffSection } from '@/components/capacity/TimeOffSection'
import { Avatar } from '@/components/shared/Avatar'
import { RowCard } from '@/components/shared/Card'
import { Gone } from '@/components/shared/Gone'
import { ListRow } from '@/components/shared/ListRow'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { PagedRows } from '@/components/shared/PagedRows'
import { Section } from '@/components/shared/Section'
import { useTables } from '@/hooks/useTables'
import type { ScreenProps } from '@/types/routes'
import { memberWeekText, teamWeekText } from '@/utils/capacityText'
import { rosterOf } from '@/utils/plans'

export function TeamCalendarScreen({ route, navigation }: ScreenProps<'TeamCalendar'>): ReactNode {
  const roster = useTables((tables) => rosterOf(tables, route.params.teamId))
  const [editing, setEditing] = useState(false)
  if (!roster) return <Gone what="team" />

  const { team, members } = roster
  return (
    <Page title="Calendar" leading={<BackButton />}>
      <PageScroll>
        <Section title={team.name}>
          <RowCard>
            <ListRow
              title="Working week"
              detail={teamWeekText(team)}
              onPress={() => setEditing(true)}
            />
          </RowCard>
        </Section>
        <HolidaySection roster={roster} />
        <TimeOffSection roster={roster} />
        {members.length > 0 && (
          <Section title="Schedules">
            <PagedRows
              items={members}
              pageSize={12}
              draw={(member) => (
                <ListRow
                  key={member.id}
                  leading={<Avatar name={member.name} />}
                  title={member.name}
                  detail={memberWeekText(member, team)}
                  onPress={() => navigation.navigate('MemberSchedule', { memberId: member.id })}
                />
              )}
            />
          </Section>
        )}
      </PageScroll>
      {editing && <TeamWeekSheet team={team} onClose={() => setEditing(false)} />}
    </Page>
  )
}
