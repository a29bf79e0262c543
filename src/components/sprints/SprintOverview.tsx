import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { EmptyState } from '@/components/shared/EmptyState'
import { Section } from '@/components/shared/Section'
import { Stack } from '@/components/shared/Stack'
import { PlannedLoadOffer } from '@/components/tasks/PlannedLoadOffer'
import { WrapUpBanner } from '@/components/wrapUp/WrapUpBanner'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import type { SprintSummary } from '@/types/plan'
import { PlannedCard } from './PlannedCard'
import { SprintHeading } from './SprintHeading'

/** Everything in Sprint Detail above the first person. */
export function SprintOverview({ summary }: { summary: SprintSummary }): ReactNode {
  const { sprint, roster } = summary.plan
  const navigation = useAppNavigation()
  return (
    <Stack gap="md" style={styles.frame}>
      <SprintHeading sprint={sprint} team={roster.team} />
      <PlannedCard summary={summary} />
      <PlannedLoadOffer summary={summary} />
      {summary.state === 'ended' && <WrapUpBanner plan={summary.plan} />}
      <Section title="People · load / capacity" />
      {roster.members.length === 0 && (
        <EmptyState
          icon={Users}
          title="Nobody is on this team yet"
          text="Add people, then give each a capacity here."
          action={{
            label: 'Add members',
            onPress: () => navigation.navigate('TeamDetail', { teamId: sprint.teamId }),
          }}
        />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({ frame: { paddingBottom: SPACE.sm } })
