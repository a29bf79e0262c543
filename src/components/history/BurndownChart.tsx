import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path, Polyline } from 'react-native-svg'
import { Row } from '@/components/shared/Stack'
import { useLayout } from '@/hooks/useLayout'
import { usePalette } from '@/hooks/usePalette'
import type { Sprint } from '@/types/records'
import { describeBurndown, type Burndown } from '@/utils/burndown'
import { datesIn } from '@/utils/calendar'
import { dateText } from '@/utils/dateText'
import { ChartFrame, type VerticalScale } from './ChartFrame'
import { ChartLabel } from './ChartLabel'
import { ChartLegend, LegendItem } from './ChartLegend'

const MARKER_RADIUS = 5
/** The narrowest day that fits a two-digit label at a text scale of 1. */
const MIN_LABELLED_DAY_WIDTH = 18

/** Labels every day of the month, or only the first and last date when the days are too narrow. */
function DateAxis({ sprint, dayWidth }: { sprint: Sprint; dayWidth: number }): ReactNode {
  const { textScale } = useLayout()
  if (dayWidth < MIN_LABELLED_DAY_WIDTH * textScale) {
    return (
      <Row spread>
        <ChartLabel>{dateText(sprint.startDate)}</ChartLabel>
        <ChartLabel>{dateText(sprint.endDate)}</ChartLabel>
      </Row>
    )
  }
  return (
    <View style={styles.dayLabels}>
      {datesIn(sprint).map((date) => (
        <ChartLabel key={date} centred style={styles.dayLabel}>
          {Number(date.slice(-2))}
        </ChartLabel>
      ))}
    </View>
  )
}

type Props = { burndown: Burndown; sprint: Sprint }

export function BurndownChart({ burndown, sprint }: Props): ReactNode {
  const { planned, remaining, days } = burndown
  const palette = usePalette()
  const [width, setWidth] = useState(0)
  const dayWidth = Math.max(0, width - 2 * MARKER_RADIUS) / days.length
  const toX = (elapsedCount: number): number => MARKER_RADIUS + elapsedCount * dayWidth

  // Each series starts at `planned` on the morning of the first day.
  const idealSeries = [planned, ...days.map((day) => day.ideal)]
  const remainingSeries = [planned, ...days.flatMap((day) => day.remaining ?? [])]
  const dayOffIndexes = days.flatMap((day, dayIndex) => (day.isDayOff ? dayIndex : []))

  const remainingStyle = { fill: 'none', stroke: palette.accentText, strokeWidth: 3 }
  const idealStyle = {
    fill: 'none',
    stroke: palette.muted,
    strokeWidth: 1.5,
    strokeDasharray: '4 3',
  }
  const dayOffStyle = { fill: palette.outline, fillOpacity: 0.16 }

  function renderSeries({ height, toY }: VerticalScale): ReactNode {
    const formatPoints = (series: number[]): string =>
      series.map((amount, index) => `${toX(index)},${toY(amount)}`).join(' ')
    const bottom = toY(0)
    const top = height - bottom
    // One path, because adjacent translucent rectangles would show a seam.
    const dayOffPath = dayOffIndexes
      .map((index) => `M${toX(index)} ${top}h${dayWidth}V${bottom}h${-dayWidth}Z`)
      .join('')
    return (
      <>
        {dayOffIndexes.length > 0 && <Path d={dayOffPath} {...dayOffStyle} />}
        <Polyline points={formatPoints(idealSeries)} {...idealStyle} />
        <Polyline
          points={formatPoints(remainingSeries)}
          strokeLinecap="round"
          strokeLinejoin="round"
          {...remainingStyle}
        />
        <Circle
          cx={toX(remainingSeries.length - 1)}
          cy={toY(remaining)}
          r={MARKER_RADIUS}
          fill={remainingStyle.stroke}
        />
      </>
    )
  }

  return (
    <>
      <ChartFrame maxValue={planned}>
        {(scale) => (
          <View
            accessible
            role="img"
            aria-label={describeBurndown(burndown, sprint.unit)}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          >
            <Svg width="100%" height={scale.height}>
              {width > 0 && renderSeries(scale)}
            </Svg>
            <DateAxis sprint={sprint} dayWidth={dayWidth} />
          </View>
        )}
      </ChartFrame>
      <ChartLegend>
        <LegendItem label="Work left" line={remainingStyle} />
        <LegendItem label="Ideal" line={idealStyle} />
        {dayOffIndexes.length > 0 && <LegendItem label="Day off" area={dayOffStyle} />}
      </ChartLegend>
    </>
  )
}

const styles = StyleSheet.create({
  dayLabels: { flexDirection: 'row', paddingHorizontal: MARKER_RADIUS },
  dayLabel: { flex: 1 },
})
