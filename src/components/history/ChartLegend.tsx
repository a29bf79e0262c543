import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Line, Rect, type LineProps, type RectProps } from 'react-native-svg'
import { Hint } from '@/components/shared/Field'
import { Row } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'

const SWATCH_WIDTH = 18
const SWATCH_HEIGHT = 12
/** Inset by 1, so that a stroke is not clipped. */
const SWATCH_GEOMETRY = { x: 1, y: 1, width: SWATCH_WIDTH - 2, height: SWATCH_HEIGHT - 2, rx: 3 }

/** `area` or `line` holds the SVG attributes that the series is drawn with. */
type LegendItemProps = { label: string; area?: RectProps; line?: LineProps }

export function LegendItem({ label, area, line }: LegendItemProps): ReactNode {
  const centreY = SWATCH_HEIGHT / 2
  return (
    <Row>
      <Svg width={SWATCH_WIDTH} height={SWATCH_HEIGHT}>
        {area && <Rect {...SWATCH_GEOMETRY} {...area} />}
        {line && <Line x2={SWATCH_WIDTH} y1={centreY} y2={centreY} {...line} />}
      </Svg>
      <Hint>{label}</Hint>
    </Row>
  )
}

/** Hidden from screen readers, which get each series by name from the chart's own label. */
export function ChartLegend({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row aria-hidden wrap style={styles.legend}>
      {children}
    </Row>
  )
}

const styles = StyleSheet.create({ legend: { columnGap: SPACE.lg, rowGap: SPACE.xs } })
