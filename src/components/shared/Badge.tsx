import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { RADIUS, SPACE } from '@/constants/layout'
import { usePalette } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Row } from './Stack'
import { TONES, type Tone } from './tones'

type Props = { text: string; tone: Tone; icon?: LucideIcon }

export function Badge({ text, tone, icon }: Props): ReactNode {
  const palette = usePalette()
  const { ink, tint } = TONES[tone]
  const colours = { backgroundColor: palette[tint], borderColor: palette[ink] }
  return (
    <Row style={[styles.badge, tone === 'quiet' && styles.dashed, colours]}>
      {icon && <Icon of={icon} size={13} colour={ink} />}
      <AppText type="figure" colour={ink}>
        {text}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: {
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  dashed: { borderStyle: 'dashed' },
})
