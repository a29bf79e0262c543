import ArrowDown from 'lucide-react-native/icons/arrow-down'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CapacityTools } from '@/components/capacity/CapacityTools'
import { Button } from '@/components/shared/Button'
import { EmptyState } from '@/components/shared/EmptyState'
import { Section } from '@/components/shared/Section'
import { Stack } from '@/components/shared/Stack'
import { PlannedLoadOffer } from '@/components/tasks/PlannedLoadOffer'
import { TasksLocked } from '@/components/tasks/TaskActions'
import { WrapUpBanner } from '@/components/wrapUp/WrapUpBanner'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { PlannedCard } from './PlannedCard'
import { SprintHeading } from './SprintHeading'

type Props = {
  summary: SprintSummary
  hasCapacityTools: boolean
  /** Null when the tasks have their own column. */
  onShowTasks: (() => void) | null
}

/** Everything in Sprint Detail above the first person. */
export function SprintOverview({ summary, hasCapacityTools, onShowTasks }: Props): ReactNode {
  const { sprint, roster, tasks } = summary.plan
  const isPro = useIsPro()
  const navigation = useAppNavigation()
  return (
    <Stack gap="md" style={styles.frame}>
      <SprintHeading sprint={sprint} team={roster.team} />
      {!isPro && tasks.length > 0 && <TasksLocked kept />}
      <PlannedCard summary={summary} />
      <PlannedLoadOffer summary={summary} />
      {summary.state === 'ended' && <WrapUpBanner plan={summary.plan} />}
      {hasCapacityTools && <CapacityTools sprint={sprint} />}
      <View style={onShowTasks && styles.compactLabel}>
        <Section
          title="People · load / capacity"
          actions={
            onShowTasks && (
              <Button
                label="Tasks"
                name="Jump to Tasks"
                icon={ArrowDown}
                kind="link"
                onPress={onShowTasks}
              />
            )
          }
        />
      </View>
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

const styles = StyleSheet.create({
  frame: { paddingBottom: SPACE.sm },
  // Offsets the height that the link's touch target adds to the label.
  compactLabel: { marginVertical: -SPACE.sm },
})
