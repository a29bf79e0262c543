import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { useCardStyles } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Icon } from '@/components/shared/Icon'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { RADIUS, SPACE } from '@/constants/layout'
import { themedStyles, usePalette } from '@/hooks/usePalette'

type Props = {
  icon: LucideIcon
  title: string
  detail: string
  isBusy?: boolean
  onPress: () => void
}

export function SourceTile({ icon, title, detail, isBusy, onPress }: Props): ReactNode {
  const cardStyles = useCardStyles()
  const styles = useStyles()
  const palette = usePalette()
  return (
    <Press
      label={title}
      accessibilityHint={detail}
      aria-busy={isBusy}
      onPress={onPress}
      style={[cardStyles.card, cardStyles.padded]}
    >
      <Row gap="lg">
        <View style={styles.iconTile}>
          <Icon of={icon} size={24} colour="accentText" />
        </View>
        <Stack fill>
          <AppText type="cardTitle">{title}</AppText>
          <Hint>{detail}</Hint>
        </Stack>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette.muted} />
        ) : (
          <Icon of={ChevronRight} size={18} colour="muted" />
        )}
      </Row>
    </Press>
  )
}

const useStyles = themedStyles((palette) => ({
  iconTile: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: palette.accentTint },
}))
