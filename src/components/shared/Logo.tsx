import type { ReactNode } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'
import { usePalette } from '@/hooks/usePalette'

/** The load line on a hull: a ring filled to half, with a line across the waterline. */
export function Logo({ size = 34 }: { size?: number }): ReactNode {
  const palette = usePalette()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d="M10 24a14 14 0 0 0 28 0z" fill={palette.accent} />
      <Circle cx={24} cy={24} r={14} fill="none" stroke={palette.text} strokeWidth={4.5} />
      <Path d="M3 24h42" stroke={palette.accent} strokeWidth={4.5} strokeLinecap="round" />
    </Svg>
  )
}
