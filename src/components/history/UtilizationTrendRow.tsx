import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import { AppText } from '@/components/shared/AppText'
import { Avatar } from '@/components/shared/Avatar'
import { utilizationColour } from '@/components/shared/Bar'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { usePalette } from '@/hooks/usePalette'
import type { SprintSummary } from '@/types/plan'
import type { Member } from '@/types/records'
import { getUtilizationTrend, type UtilizationTrend } from '@/utils/history'
import { percentText } from '@/utils/words'
import { ChartLabel } from './ChartLabel'
import { SprintCaption } from './SprintCaption'

const PLOT_HEIGHT = 45
/** The utilization at the top of the plot. Above 100, so that a bar can cross the capacity line. */
const MAX_PERCENT = 150
const MIN_BAR_HEIGHT = 2
const BAR_WIDTH_PERCENT = 8

function getBarHeight(percent: number): number {
  return Math.max(MIN_BAR_HEIGHT, PLOT_HEIGHT * Math.min(percent / MAX_PERCENT, 1))
}

type ChartProps = {
  member: Member
  summaries: readonly SprintSummary[]
  loads: UtilizationTrend['loads']
}

function TrendChart({ member, summaries, loads }: ChartProps): ReactNode {
  const palette = usePalette()
  const capacityY = PLOT_HEIGHT - getBarHeight(100)
  const columnWidthPercent = 100 / loads.length
  const descriptions = summaries.map(({ plan }, index) => {
    const load = loads[index]
    return `${plan.sprint.name}: ${load ? percentText(load.percent) : 'did not take part'}`
  })

  function renderBar(percent: number, index: number): ReactNode {
    const height = getBarHeight(percent)
    const geometry = {
      x: `${(index + 0.5) * columnWidthPercent - BAR_WIDTH_PERCENT / 2}%`,
      y: PLOT_HEIGHT - height,
      width: `${BAR_WIDTH_PERCENT}%`,
      height,
      rx: 3,
    }
    return <Rect key={index} {...geometry} fill={palette[utilizationColour(percent)]} />
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Utilization of ${member.name}. ${descriptions.join(', ')}`}
    >
      <Svg width="100%" height={PLOT_HEIGHT + SPACE.xs}>
        {loads.map((load, index) => load && renderBar(load.percent, index))}
        <Line x2="100%" y1={capacityY} y2={capacityY} stroke={palette.text} />
      </Svg>
      <View style={styles.captions}>
        {summaries.map((summary, index) => (
          <Stack key={summary.plan.sprint.id} fill>
            <ChartLabel centred colour={loads[index]?.over ? 'over' : 'text'}>
              {percentText(loads[index]?.percent ?? null)}
            </ChartLabel>
            <SprintCaption summary={summary} />
          </Stack>
        ))}
      </View>
    </View>
  )
}

type Props = {
  member: Member
  summaries: readonly SprintSummary[]
  /** The member's current over-capacity streak; null without one. */
  streakLength: number | null
}

/** One member's utilization in each of `summaries`, against a line at 100%. */
export function UtilizationTrendRow({ member, summaries, streakLength }: Props): ReactNode {
  const { loads, overallPercent } = getUtilizationTrend(member.id, summaries)
  return (
    <Stack gap="xs" style={styles.row}>
      <Row gap="md">
        <Avatar name={member.name} />
        <Stack fill>
          <Row spread wrap gap="xs">
            <AppText type="strong">{member.name}</AppText>
            <AppText type="figure" colour="muted">
              {overallPercent === null
                ? 'not in these sprints'
                : `${percentText(overallPercent)} overall`}
            </AppText>
          </Row>
          <AppText type="support" colour={streakLength === null ? 'muted' : 'over'}>
            {streakLength === null ? member.role : `Over capacity ${streakLength} sprints in a row`}
          </AppText>
        </Stack>
      </Row>
      {overallPercent !== null && (
        <TrendChart member={member} summaries={summaries} loads={loads} />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  captions: { flexDirection: 'row' },
})
