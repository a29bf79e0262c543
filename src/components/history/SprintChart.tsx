import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import { Card } from '@/components/shared/Card'
import { Stack } from '@/components/shared/Stack'
import { usePalette } from '@/hooks/usePalette'
import { useIsPro } from '@/hooks/useViewpoint'
import type { SprintSummary } from '@/types/plan'
import { formatSprintFigures } from '@/utils/history'
import { ChartFrame, type VerticalScale } from './ChartFrame'
import { ChartLegend, LegendItem } from './ChartLegend'
import { SprintCaption } from './SprintCaption'

const MAX_COLUMN_WIDTH = 84

type BarProps = { amount: number; scale: VerticalScale; fill: string; stroke: string }

function ColumnBar({ amount, scale: { toY }, fill, stroke }: BarProps): ReactNode {
  const geometry = { x: '22%', width: '56%', y: toY(amount), height: toY(0) - toY(amount), rx: 3 }
  return amount > 0 && <Rect {...geometry} fill={fill} stroke={stroke} />
}

/** One column per sprint: an outlined bar for planned, filled up to done, and a capacity line. */
export function SprintChart({ summaries }: { summaries: readonly SprintSummary[] }): ReactNode {
  const palette = usePalette()
  const isPro = useIsPro()
  const plannedStyle = { fill: palette.accentTint, stroke: palette.accentText }
  const doneStyle = { fill: palette.accent, stroke: palette.accentText }
  const capacityStyle = { stroke: palette.text, strokeWidth: 2.5 }
  const amounts = summaries.flatMap(({ workload }) => [workload.planned, workload.capacity])

  function renderColumn(summary: SprintSummary, scale: VerticalScale): ReactNode {
    const { sprint } = summary.plan
    const { planned, done, capacity } = summary.workload
    const capacityY = scale.toY(capacity)
    return (
      <Stack
        key={sprint.id}
        fill
        accessible
        role="img"
        aria-label={`${sprint.name}: ${formatSprintFigures(summary)}`}
        style={styles.column}
      >
        <Svg width="100%" height={scale.height}>
          <ColumnBar amount={planned} scale={scale} {...plannedStyle} />
          <ColumnBar amount={done} scale={scale} {...doneStyle} />
          {capacity > 0 && (
            <Line x1="9%" x2="91%" y1={capacityY} y2={capacityY} {...capacityStyle} />
          )}
        </Svg>
        <SprintCaption summary={summary} />
      </Stack>
    )
  }

  return (
    <Card>
      <ChartFrame maxValue={Math.max(0, ...amounts)}>
        {(scale) => (
          <View style={styles.columns}>
            {summaries.map((summary) => renderColumn(summary, scale))}
          </View>
        )}
      </ChartFrame>
      <ChartLegend>
        <LegendItem label="Planned" area={plannedStyle} />
        {isPro && <LegendItem label="Done" area={doneStyle} />}
        <LegendItem label="Capacity" line={capacityStyle} />
      </ChartLegend>
    </Card>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', justifyContent: 'space-around' },
  column: { maxWidth: MAX_COLUMN_WIDTH },
})
