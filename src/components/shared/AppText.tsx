import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import type { Colour } from '@/constants/palette'
import { largestScale, TYPE, type TypeName } from '@/constants/typography'
import { usePalette } from '@/hooks/usePalette'

type Props = TextProps & { type?: TypeName; colour?: Colour; centred?: boolean }

export function AppText({
  type = 'body',
  colour = 'text',
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const color = usePalette()[colour]
  return (
    <Text
      maxFontSizeMultiplier={largestScale(TYPE[type].fontSize)}
      style={[styles.base, styles[type], centred && styles.centred, { color }, style]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', textAlign: 'left' },
  centred: { textAlign: 'center' },
})
