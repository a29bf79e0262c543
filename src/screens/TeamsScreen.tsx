import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { Avatar } from '@/components/shared/Avatar'
import { IconButton } from '@/components/shared/Button'
import { CardSlice } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { Page, PageList } from '@/components/shared/Page'
import { FirstTeam } from '@/components/teams/FirstTeam'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useProGate } from '@/hooks/useProGate'
import { useTables } from '@/hooks/useTables'
import type { Team } from '@/types/records'
import { teamSprintsOf, teamsOf } from '@/utils/plans'
import { childrenOf } from '@/utils/tables'
import { counted } from '@/utils/words'

function TeamRow({ team }: { team: Team }): ReactNode {
  const navigation = useAppNavigation()
  const members = useTables((tables) => childrenOf(tables, 'members', team.id).length)
  const sprints = useTables((tables) => teamSprintsOf(tables, team.id).length)
  return (
    <ListRow
      leading={<Avatar name={team.name} />}
      title={team.name}
      detail={`${counted(members, 'member')} · ${counted(sprints, 'sprint')}`}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
    />
  )
}

export function TeamsScreen(): ReactNode {
  const navigation = useAppNavigation()
  const gate = useProGate()
  const teams = useTables(teamsOf)
  const add = (): void => gate('teams', () => navigation.navigate('TeamDetail'))
  return (
    <Page
      title="Teams"
      actions={<IconButton label="New team" icon={Plus} kind="dark" onPress={add} />}
    >
      <PageList
        data={teams}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === teams.length - 1}>
            <TeamRow team={item} />
          </CardSlice>
        )}
        ListEmptyComponent={<FirstTeam />}
      />
    </Page>
  )
}
