import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Line, Rect } from 'react-native-svg'
import { STRETCHED_PERCENT } from '@/constants/limits'
import type { Colour } from '@/constants/palette'
import { usePalette } from '@/hooks/usePalette'
import { percentText } from '@/utils/words'

type Props = { label: string; percent: number }

/** Where 100% stands on a utilization bar, so that overload has room to cross it. */
const LOAD_LINE = 0.8
const TICK = `${LOAD_LINE * 100}%`
const THICKNESS = 8

function getTrackShape(barHeight: number): { y: number; height: number; rx: number } {
  return { y: (barHeight - THICKNESS) / 2, height: THICKNESS, rx: THICKNESS / 2 }
}

// These two are memoised, so that a keystroke re-renders only the fill.
const Track = memo(function Track({ height }: { height: number }): ReactNode {
  return <Rect {...getTrackShape(height)} width="100%" fill={usePalette().border} />
})

const Tick = memo(function Tick({ height }: { height: number }): ReactNode {
  return <Line x1={TICK} x2={TICK} y2={height} stroke={usePalette().text} strokeWidth={2} />
})

function Bar(props: Props & { colour: Colour; loadLine?: boolean }): ReactNode {
  const { label, percent, colour, loadLine } = props
  const palette = usePalette()
  const height = loadLine ? THICKNESS * 2 : THICKNESS
  const filled = Math.min(percent * (loadLine ? LOAD_LINE : 1), 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.min(percent, 100)}
      aria-valuetext={percentText(percent)}
    >
      <Svg width="100%" height={height}>
        <Track height={height} />
        <Rect {...getTrackShape(height)} width={`${filled}%`} fill={palette[colour]} />
        {loadLine && <Tick height={height} />}
      </Svg>
    </View>
  )
}

export function utilizationColour(percent: number): Colour {
  if (percent > 100) return 'over'
  return percent >= STRETCHED_PERCENT ? 'amber' : 'accent'
}

export const UtilizationBar = memo(function UtilizationBar(props: Props): ReactNode {
  return <Bar {...props} colour={utilizationColour(props.percent)} loadLine />
})

export function ProgressBar(props: Props): ReactNode {
  return <Bar {...props} colour="accent" />
}
