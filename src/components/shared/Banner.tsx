import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE } from '@/constants/layout'
import { usePalette } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Press } from './Press'
import { Row, Stack } from './Stack'
import { TONES, type Tone } from './tones'

type Props = {
  tone: Tone
  title: string
  detail?: string | null
  icon?: LucideIcon
  /** Read out when it appears. */
  alert?: boolean
  /** Makes the whole banner a button. */
  onPress?: () => void
  /** Small buttons, under the text. */
  children?: ReactNode
}

export function Banner(props: Props): ReactNode {
  const { tone, title, detail, icon = TriangleAlert, alert, onPress, children } = props
  const { ink, tint } = TONES[tone]
  const style = [styles.banner, { backgroundColor: usePalette()[tint] }]
  const content = (
    <Row gap="md">
      <Icon of={icon} colour={ink} />
      <Stack fill>
        <AppText type="strong" colour={ink}>
          {title}
        </AppText>
        {detail ? (
          <AppText type="support" colour={ink}>
            {detail}
          </AppText>
        ) : null}
      </Stack>
      {onPress && <Icon of={ChevronRight} size={18} colour={ink} />}
    </Row>
  )
  if (onPress) {
    return (
      <Press label={null} onPress={onPress} style={style}>
        {content}
      </Press>
    )
  }
  return (
    <View role={alert ? 'alert' : undefined} style={style}>
      {content}
      {children && <Row wrap>{children}</Row>}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
})
