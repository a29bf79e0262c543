import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Badge } from '@/components/shared/Badge'
import { ProgressBar } from '@/components/shared/Bar'
import { useCardStyles } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { themedStyles } from '@/hooks/usePalette'
import { useSprintSummary } from '@/hooks/useSprintSummary'
import { useToday } from '@/hooks/useViewpoint'
import type { SprintPlan, SprintSummary } from '@/types/plan'
import { rangeText } from '@/utils/dateText'
import { counted, percentText } from '@/utils/words'
import { StateBadge } from './StateBadge'

export function SprintName({ plan, badge }: { plan: SprintPlan; badge?: ReactNode }): ReactNode {
  return (
    <View>
      <Row spread wrap gap="xs">
        <AppText type="cardTitle">{plan.sprint.name}</AppText>
        {badge}
      </Row>
      <Hint>{`${plan.roster.team.name} · ${rangeText(plan.sprint, useToday())}`}</Hint>
    </View>
  )
}

function Attention({ summary }: { summary: SprintSummary }): ReactNode {
  const { overCount } = summary.workload
  const over = `${overCount} over capacity`
  if (summary.needsAttention) {
    const cause = overCount > 0 ? over : 'behind schedule'
    return (
      <Row>
        <Badge tone="over" icon={TriangleAlert} text={`Needs attention · ${cause}`} />
      </Row>
    )
  }
  if (summary.state !== 'upcoming' || overCount === 0) return null
  return (
    <AppText type="figure" colour="over">
      {over}
    </AppText>
  )
}

/** The card that opens a sprint, and stands out when the sprint needs attention. */
export function SprintCardFrame(props: { summary: SprintSummary; children: ReactNode }): ReactNode {
  const { summary, children } = props
  const navigation = useAppNavigation()
  const card = useCardStyles()
  const styles = useStyles()
  return (
    <Press
      label={null}
      onPress={() => navigation.navigate('SprintDetail', { sprintId: summary.plan.sprint.id })}
      style={[card.card, card.padded, styles.spaced, summary.needsAttention && styles.attention]}
    >
      {children}
      <Attention summary={summary} />
    </Press>
  )
}

export function ProgressFigures({ summary }: { summary: SprintSummary }): ReactNode {
  const figures = {
    done: `${summary.donePercent}% done`,
    burned: `${percentText(summary.burnedPercent)} burned`,
    left: `${counted(summary.daysLeft, 'day')} left`,
  }
  return (
    <Stack gap="sm">
      <Row spread wrap>
        {Object.entries(figures).map(([key, figure]) => (
          <AppText key={key} type="figure" colour="muted">
            {figure}
          </AppText>
        ))}
      </Row>
      {summary.byTime && <Hint>Done and burned are measured by time.</Hint>}
    </Stack>
  )
}

function SprintProgress({ summary }: { summary: SprintSummary }): ReactNode {
  return (
    <Stack gap="sm">
      <ProgressBar label="Done" percent={summary.donePercent} />
      <ProgressFigures summary={summary} />
    </Stack>
  )
}

export const SprintCard = memo(function SprintCard({ sprintId }: { sprintId: string }): ReactNode {
  const summary = useSprintSummary(sprintId)
  if (!summary) return null
  return (
    <SprintCardFrame summary={summary}>
      <SprintName plan={summary.plan} badge={<StateBadge state={summary.state} />} />
      <SprintProgress summary={summary} />
    </SprintCardFrame>
  )
})

const useStyles = themedStyles((palette) => ({
  spaced: { marginBottom: SPACE.md },
  attention: { borderWidth: 2, borderColor: palette.over, padding: SPACE.lg - 1 },
}))
