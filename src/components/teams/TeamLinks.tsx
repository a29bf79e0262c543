import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { ListRow } from '@/components/shared/ListRow'
import { Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useNewSprint } from '@/hooks/useNewSprint'
import { useTables } from '@/hooks/useTables'
import type { Roster } from '@/types/plan'
import { teamSprintsOf } from '@/utils/plans'

/** Where a planner goes on from a team. */
export function TeamLinks({ roster }: { roster: Roster }): ReactNode {
  const teamId = roster.team.id
  const navigation = useAppNavigation()
  const newSprint = useNewSprint(teamId)
  const hasSprints = useTables((tables) => teamSprintsOf(tables, teamId).length > 0)
  return (
    <Stack gap="md" style={styles.frame}>
      {!hasSprints && roster.members.length > 0 && (
        <Button label="Plan a sprint" icon={CalendarPlus} onPress={newSprint} />
      )}
      <RowCard>
        <ListRow
          icon={CalendarDays}
          title="Calendar"
          detail="Working week, holidays and time off"
          onPress={() => navigation.navigate('TeamCalendar', { teamId })}
        />
        {hasSprints && (
          <ListRow
            icon={ChartColumn}
            title="History"
            detail="What past sprints planned and finished"
            onPress={() => navigation.navigate('History', { teamId })}
          />
        )}
      </RowCard>
    </Stack>
  )
}

const styles = StyleSheet.create({ frame: { paddingTop: SPACE.lg } })
