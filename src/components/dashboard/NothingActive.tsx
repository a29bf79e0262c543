import CalendarRange from 'lucide-react-native/icons/calendar-range'
import type { ReactNode } from 'react'
import { EmptyState } from '@/components/shared/EmptyState'
import { Section } from '@/components/shared/Section'
import { SprintCard } from '@/components/sprints/SprintCard'
import { useNewSprint } from '@/hooks/useNewSprint'
import { useTables } from '@/hooks/useTables'
import { useToday } from '@/hooks/useViewpoint'
import { sprintsOf } from '@/utils/plans'
import { sprintState } from '@/utils/sprintState'

/** Between sprints: the next one, or the way to plan it. */
export function NothingActive(): ReactNode {
  const today = useToday()
  const newSprint = useNewSprint()
  const next = useTables(sprintsOf).find((sprint) => sprintState(sprint, today) === 'upcoming')
  return next ? (
    <Section title="Up next">
      <SprintCard sprintId={next.id} />
    </Section>
  ) : (
    <EmptyState
      icon={CalendarRange}
      title="No active sprint"
      text="Plan one to see how much your team can take on."
      action={{ label: 'Plan a sprint', onPress: newSprint }}
    />
  )
}
