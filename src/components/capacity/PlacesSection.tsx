import Split from 'lucide-react-native/icons/split'
import { useState, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { ListRow } from '@/components/shared/ListRow'
import { Section } from '@/components/shared/Section'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import type { Member, Team } from '@/types/records'
import { unlinkEdits } from '@/utils/edits/personEdits'
import { teamsOf } from '@/utils/plans'
import { placesOf } from '@/utils/sharedPeople'
import { LinkTeamSheet } from './LinkTeamSheet'

/** The other teams that a person is on. */
export function PlacesSection({ member, team }: { member: Member; team: Team }): ReactNode {
  const navigation = useAppNavigation()
  const { commit, tables, newId } = usePlanner()
  const [linking, setLinking] = useState(false)
  const teams = useTables(teamsOf)
  const places = useTables((all) => placesOf(all, member))
  const others = places.filter(({ id }) => id !== member.id)
  const otherTeams = teams.filter(({ id }) => !places.some((place) => place.teamId === id))

  return (
    <Section title="Other teams">
      {teams.length === 1 && (
        <Hint>With a second team, one person can share their time between both.</Hint>
      )}
      {others.length > 0 && (
        <RowCard>
          {others.map((place) => (
            <ListRow
              key={place.id}
              title={teams.find(({ id }) => id === place.teamId)?.name ?? ''}
              detail={`${place.sharePercent}% of their time`}
              onPress={() => navigation.setParams({ memberId: place.id })}
            />
          ))}
        </RowCard>
      )}
      {otherTeams.length > 0 && (
        <Button
          label="Add to another team"
          icon={Split}
          kind="secondary"
          onPress={() => setLinking(true)}
        />
      )}
      {others.length > 0 && (
        <Button
          label="This is a different person"
          kind="link"
          onPress={() =>
            commit(unlinkEdits(tables(), member, newId), { undoable: 'No longer linked' })
          }
        />
      )}
      {linking && (
        <LinkTeamSheet
          member={member}
          team={team}
          otherTeams={otherTeams}
          onClose={() => setLinking(false)}
        />
      )}
    </Section>
  )
}
