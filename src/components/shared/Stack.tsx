import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { SPACE } from '@/constants/layout'

type StackProps = ViewProps & {
  gap?: keyof typeof SPACE
  /** Takes the room that its siblings leave. */
  fill?: boolean
}

type RowProps = StackProps & { spread?: boolean; wrap?: boolean }

/** Children one under another. */
export function Stack({ gap, fill, style, ...rest }: StackProps): ReactNode {
  return <View style={[gap && gaps[gap], fill && styles.fill, style]} {...rest} />
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', fill, spread, wrap, style, ...rest }: RowProps): ReactNode {
  const options = [fill && styles.fill, spread && styles.spread, wrap && styles.wrap]
  return <View style={[styles.row, gaps[gap], options, style]} {...rest} />
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  fill: { flex: 1 },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
})
