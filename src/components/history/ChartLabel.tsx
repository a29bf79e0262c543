import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/shared/AppText'

/** The smallest figure style, for axis ticks and column captions. It follows the text scale. */
export function ChartLabel({ style, ...rest }: ComponentProps<typeof AppText>): ReactNode {
  return <AppText type="label" colour="muted" style={[styles.label, style]} {...rest} />
}

const styles = StyleSheet.create({ label: { letterSpacing: 0, textTransform: 'none' } })
