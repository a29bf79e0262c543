import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { AppText } from '@/components/shared/AppText'
import { ProgressBar } from '@/components/shared/Bar'
import { Row, Stack } from '@/components/shared/Stack'
import { SprintCardFrame, SprintName } from '@/components/sprints/SprintCard'
import { useLayout } from '@/hooks/useLayout'
import { usePalette } from '@/hooks/usePalette'
import { useSprintSummary } from '@/hooks/useSprintSummary'
import { percentText } from '@/utils/words'

const RING = 92
const STROKE = 7
const RADIUS = (RING - STROKE) / 2
const ROUND = 2 * Math.PI * RADIUS

function DaysRing({ daysLeft, length }: { daysLeft: number; length: number }): ReactNode {
  const palette = usePalette()
  const size = RING * useLayout().textScale
  const circle = { cx: RING / 2, cy: RING / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE }
  const elapsed = (1 - daysLeft / length) * ROUND
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden viewBox={`0 0 ${RING} ${RING}`} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={palette.border} />
        <Circle
          {...circle}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[elapsed, ROUND - elapsed]}
          strokeDashoffset={ROUND / 4}
        />
      </Svg>
      <AppText type="pageTitle">{daysLeft}</AppText>
      <AppText type="support" colour="muted" style={styles.caption}>
        {daysLeft === 1 ? 'day left' : 'days left'}
      </AppText>
    </View>
  )
}

export const ActiveSprintCard = memo(function ActiveSprintCard(props: {
  sprintId: string
}): ReactNode {
  const summary = useSprintSummary(props.sprintId)
  if (!summary) return null
  const { donePercent, burnedPercent, byTime } = summary
  return (
    <SprintCardFrame summary={summary}>
      <Row gap="lg" wrap>
        <DaysRing daysLeft={summary.daysLeft} length={summary.length} />
        <Stack gap="sm" style={styles.facts}>
          <SprintName plan={summary.plan} />
          <ProgressBar label="Done" percent={donePercent} />
          <AppText type="figure" colour="muted">
            {`${donePercent}% done · ${percentText(burnedPercent)} burned${byTime ? ', by time' : ''}`}
          </AppText>
        </Stack>
      </Row>
    </SprintCardFrame>
  )
})

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -5, marginBottom: 6 },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
})
