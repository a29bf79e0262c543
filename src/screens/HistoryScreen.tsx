import ChartColumn from 'lucide-react-native/icons/chart-column'
import Lock from 'lucide-react-native/icons/lock'
import { useState, type ReactNode } from 'react'
import { AveragesCard } from '@/components/history/AveragesCard'
import { TeamHistory } from '@/components/history/TeamHistory'
import { AppText } from '@/components/shared/AppText'
import { Banner } from '@/components/shared/Banner'
import { Chip } from '@/components/shared/Chip'
import { EmptyState } from '@/components/shared/EmptyState'
import { Gone } from '@/components/shared/Gone'
import { BackButton, Page, PageScroll } from '@/components/shared/Page'
import { Row } from '@/components/shared/Stack'
import { useNewSprint } from '@/hooks/useNewSprint'
import { useTables } from '@/hooks/useTables'
import { useViewpoint } from '@/hooks/useViewpoint'
import { UNITS, type Unit } from '@/types/fields'
import type { ScreenProps } from '@/types/routes'
import { getStartedSprints } from '@/utils/history'
import { groupBy } from '@/utils/lists'
import { rosterOf, teamSprintsOf } from '@/utils/plans'
import { PAYWALL_REASONS } from '@/utils/tier'
import { UNIT_NAMES } from '@/utils/words'

function EmptyHistory({ teamId }: { teamId: string }): ReactNode {
  const hasUpcomingSprint = useTables((tables) => teamSprintsOf(tables, teamId).length > 0)
  const openNewSprint = useNewSprint(teamId)
  return (
    <EmptyState
      icon={ChartColumn}
      title="No history yet"
      text="Once this team’s first sprint begins, its figures appear here."
      action={hasUpcomingSprint ? undefined : { label: 'New sprint', onPress: openNewSprint }}
    />
  )
}

export function HistoryScreen({ route, navigation }: ScreenProps<'History'>): ReactNode {
  const { teamId } = route.params
  const { today, isPro } = useViewpoint()
  const roster = useTables((tables) => rosterOf(tables, teamId))
  const sprints = useTables((tables) => getStartedSprints(tables, teamId, today))
  const [selectedUnit, setSelectedUnit] = useState<Unit | null>(null)
  if (!roster) return <Gone what="team" />

  // Amounts in different units are not comparable, so the page shows one unit at a time.
  const sprintsByUnit = groupBy(sprints, (sprint) => sprint.unit)
  const unit = selectedUnit && sprintsByUnit.has(selectedUnit) ? selectedUnit : sprints.at(-1)?.unit
  return (
    <Page title="History" leading={<BackButton />}>
      <PageScroll>
        <AppText type="cardTitle">{roster.team.name}</AppText>
        {sprintsByUnit.size > 1 && (
          <Row wrap role="radiogroup" aria-label="Unit">
            {UNITS.filter((option) => sprintsByUnit.has(option)).map((option) => (
              <Chip
                key={option}
                role="radio"
                label={UNIT_NAMES[option]}
                checked={option === unit}
                onPress={() => setSelectedUnit(option)}
              />
            ))}
          </Row>
        )}
        {unit ? (
          <>
            <AveragesCard teamId={teamId} unit={unit} />
            <TeamHistory
              key={unit}
              members={roster.members}
              sprints={sprintsByUnit.get(unit) ?? []}
            />
            {!isPro && (
              <Banner
                tone="info"
                icon={Lock}
                title="See what the team finishes"
                detail={PAYWALL_REASONS.insights}
                onPress={() => navigation.navigate('Paywall', { reason: 'insights' })}
              />
            )}
          </>
        ) : (
          <EmptyHistory teamId={teamId} />
        )}
      </PageScroll>
    </Page>
  )
}
