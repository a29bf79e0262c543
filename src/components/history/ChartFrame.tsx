import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'
import { Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useLayout } from '@/hooks/useLayout'
import { usePalette } from '@/hooks/usePalette'
import { getAxisTicks } from '@/utils/chartScale'
import { ChartLabel } from './ChartLabel'

const GRID_HEIGHT = 168
/** The line height of a `ChartLabel` at a text scale of 1. */
const LABEL_HEIGHT = 16

/** `toY` converts an amount to a distance from the top of an SVG that is `height` high. */
export type VerticalScale = { height: number; toY: (amount: number) => number }

type Props = {
  maxValue: number
  /** Renders the series, and any labels under them, on top of the grid. */
  children: (scale: VerticalScale) => ReactNode
}

/** The vertical axis and the grid lines of a chart. */
export function ChartFrame({ maxValue, children }: Props): ReactNode {
  const { border } = usePalette()
  const ticks = getAxisTicks(maxValue)
  const axisMax = Math.max(...ticks)
  // Half a label of padding centres the first and last labels on their grid lines.
  const padding = (LABEL_HEIGHT * useLayout().textScale) / 2
  const height = GRID_HEIGHT + 2 * padding
  const toY = (amount: number): number => padding + GRID_HEIGHT * (1 - amount / axisMax)

  return (
    <View style={styles.frame}>
      <View aria-hidden style={[styles.axis, { height }]}>
        {ticks.map((tick) => (
          <ChartLabel key={tick}>{tick}</ChartLabel>
        ))}
      </View>
      <Stack fill>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height={height}>
            {ticks.map((tick) => (
              <Line key={tick} x2="100%" y1={toY(tick)} y2={toY(tick)} stroke={border} />
            ))}
          </Svg>
        </View>
        {children({ height, toY })}
      </Stack>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: SPACE.sm },
  axis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
})
