import Calculator from 'lucide-react-native/icons/calculator'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { AvailabilityRow } from '@/components/capacity/AvailabilityRow'
import { CalculateSheet } from '@/components/capacity/CalculateSheet'
import { DayStrip } from '@/components/capacity/DayStrip'
import { TimeOffSection } from '@/components/capacity/TimeOffSection'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { CardSlice, RowCard } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Gone } from '@/components/shared/Gone'
import { ListRow } from '@/components/shared/ListRow'
import { BackButton, Page, PageList } from '@/components/shared/Page'
import { Stack } from '@/components/shared/Stack'
import { COLUMN_WIDTH, RAIL_WIDTH, SPACE, TOUCH } from '@/constants/layout'
import { useCalculate } from '@/hooks/useCalculate'
import { useLayout } from '@/hooks/useLayout'
import { useSprintSummary } from '@/hooks/useSprintSummary'
import { useToday } from '@/hooks/useViewpoint'
import type { ScreenProps } from '@/types/routes'
import { gridPages } from '@/utils/gridPages'

const GUTTERS = 2 * (SPACE.lg + SPACE.sm + 1)

/** How many thumb-sized days fit across the page. */
function useColumnCount(): number {
  const room = useWindowDimensions().width - (useLayout().wide ? RAIL_WIDTH : 0)
  return Math.max(1, Math.floor((Math.min(room, COLUMN_WIDTH) - GUTTERS) / TOUCH))
}

export function AvailabilityScreen({ route, navigation }: ScreenProps<'Availability'>): ReactNode {
  const today = useToday()
  const columns = useColumnCount()
  const summary = useSprintSummary(route.params.sprintId)
  const [turnedTo, setTurnedTo] = useState<number | null>(null)
  const [asking, setAsking] = useState(false)
  const calculate = useCalculate(route.params.sprintId, () => setAsking(true))
  if (!summary) return <Gone what="sprint" />

  const { plan, workload } = summary
  const { sprint, roster } = plan
  const pages = gridPages(plan, columns)
  const current = pages.findIndex((dates) => dates.some((date) => date >= today))
  const page = Math.max(0, Math.min(turnedTo ?? current, pages.length - 1))

  const below = (
    <Stack gap="md" style={styles.below}>
      <Hint>
        {pages.length > 0
          ? `Tap a day of ${sprint.name} to mark it off, again for a half day, and again to clear it.`
          : `Nobody has a working day in ${sprint.name}.`}
      </Hint>
      {!sprint.calculated && pages.length > 0 && (
        <Banner tone="info" icon={Calculator} title="Typed capacities do not follow time off">
          <Button label="Calculate capacity" kind="secondary" small onPress={calculate} />
        </Banner>
      )}
      <TimeOffSection roster={roster} within={sprint} />
      <RowCard>
        <ListRow
          icon={CalendarDays}
          title="Working week and holidays"
          onPress={() => navigation.navigate('TeamCalendar', { teamId: sprint.teamId })}
        />
      </RowCard>
    </Stack>
  )
  return (
    <Page title="Availability" leading={<BackButton />}>
      <PageList
        data={workload.people}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === roster.members.length - 1}>
            <AvailabilityRow plan={plan} person={item} dates={pages[page] ?? []} />
          </CardSlice>
        )}
        stickyHeaderIndices={[0]}
        ListHeaderComponent={<DayStrip pages={pages} page={page} onTurn={setTurnedTo} />}
        ListFooterComponent={below}
      />
      {asking && <CalculateSheet summary={summary} onClose={() => setAsking(false)} />}
    </Page>
  )
}

const styles = StyleSheet.create({ below: { paddingTop: SPACE.md } })
