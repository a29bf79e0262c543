import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Colour } from '@/constants/palette'
import { usePalette } from '@/hooks/usePalette'

type Props = { of: LucideIcon; size?: number; colour?: Colour }

/** Import each glyph by itself, as `lucide-react-native/icons/plus`; the root import has them all. */
export const Icon = memo(function Icon({
  of: Glyph,
  size = 20,
  colour = 'text',
}: Props): ReactNode {
  return <Glyph aria-hidden size={size} color={usePalette()[colour]} style={styles.icon} />
})

const styles = StyleSheet.create({ icon: { flexShrink: 0 } })
