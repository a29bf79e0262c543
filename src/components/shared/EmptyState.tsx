import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { RADIUS, SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'

type Props = {
  icon: LucideIcon
  title: string
  text: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, title, text, action }: Props): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.frame}>
      <View style={styles.tile}>
        <Icon of={icon} size={28} colour="accentText" />
      </View>
      <AppText role="heading" aria-level={2} type="cardTitle" centred>
        {title}
      </AppText>
      <AppText colour="muted" centred style={styles.text}>
        {text}
      </AppText>
      {action && <Button {...action} />}
    </View>
  )
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  tile: {
    marginBottom: SPACE.sm,
    padding: 18,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.accentTint,
  },
  text: { marginBottom: SPACE.md },
}))
