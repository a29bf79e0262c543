import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import Archive from 'lucide-react-native/icons/archive'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import Inbox from 'lucide-react-native/icons/inbox'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/shared/Button'
import { Chip } from '@/components/shared/Chip'
import { EmptyState } from '@/components/shared/EmptyState'
import { Page, PageList } from '@/components/shared/Page'
import { Row } from '@/components/shared/Stack'
import { NewSprintSheet } from '@/components/sprints/NewSprintSheet'
import { SprintCard } from '@/components/sprints/SprintCard'
import { FirstTeam } from '@/components/teams/FirstTeam'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNewSprint } from '@/hooks/useNewSprint'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import { useIsPro, useToday } from '@/hooks/useViewpoint'
import type { TabRoutes } from '@/types/routes'
import { backlogCountOf, backlogOf } from '@/utils/backlog'
import { settingsEdit } from '@/utils/edits/recordEdits'
import { settingsOf, sprintsOf, teamsOf } from '@/utils/plans'
import { activeFirst } from '@/utils/sprintState'

function BacklogChip(): ReactNode {
  const navigation = useAppNavigation()
  const count = useTables(backlogCountOf)
  const hasTasks = useTables((tables) => backlogOf(tables).length > 0)
  if (!useIsPro() && !hasTasks) return null
  return (
    <Chip
      label={`Backlog · ${count}`}
      icon={Inbox}
      onPress={() => navigation.navigate('Backlog')}
    />
  )
}

export function SprintsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Sprints'>): ReactNode {
  const { commit } = usePlanner()
  const stack = useAppNavigation()
  const newSprint = useNewSprint()
  const sprints = useTables(sprintsOf)
  const teams = useTables(teamsOf)
  const hideArchived = useTables((tables) => settingsOf(tables).hideArchived)
  const shown = activeFirst(sprints, useToday()).filter(
    ({ archived }) => !(hideArchived && archived),
  )
  const team = teams.find(({ id }) => id === route.params?.teamId) ?? teams[0]
  const toggleArchived = (): void => void commit([settingsEdit({ hideArchived: !hideArchived })])

  const empty =
    sprints.length > 0 ? (
      <EmptyState
        icon={Archive}
        title="Nothing in progress"
        text="The filter is hiding every sprint."
        action={{ label: 'Show them', onPress: toggleArchived }}
      />
    ) : (
      <EmptyState
        icon={CalendarRange}
        title="No sprints yet"
        text="Pick the dates, then give each person a capacity."
        action={{ label: 'Plan a sprint', onPress: newSprint }}
      />
    )
  const add = team ? newSprint : () => stack.navigate('TeamDetail')

  return (
    <Page
      title="Sprints"
      actions={<IconButton label="New sprint" icon={Plus} kind="dark" onPress={add} />}
    >
      <PageList
        data={shown}
        renderItem={({ item }) => <SprintCard sprintId={item.id} />}
        initialNumToRender={5}
        ListHeaderComponent={
          <Row wrap style={styles.chips}>
            <Chip
              label="Hide archived"
              role="switch"
              checked={hideArchived}
              onPress={toggleArchived}
            />
            <BacklogChip />
          </Row>
        }
        ListEmptyComponent={team ? empty : <FirstTeam />}
      />
      {route.params?.sheet === 'new' && team && (
        <NewSprintSheet teamId={team.id} onClose={() => navigation.replaceParams({})} />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({ chips: { paddingBottom: SPACE.md } })
