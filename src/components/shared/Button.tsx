import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { BUTTON_HEIGHT, RADIUS, SPACE, TOUCH } from '@/constants/layout'
import type { Colour } from '@/constants/palette'
import { themedStyles, usePalette } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Press } from './Press'

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  dark: 'page',
  danger: 'over',
  link: 'accentText',
  plain: 'muted',
} satisfies Record<string, Colour>

type Shared = { label: string; onPress: () => void; kind?: keyof typeof INK; disabled?: boolean }

type Props = Shared & {
  /** A fuller accessible name, which must contain the label. */
  name?: string
  icon?: LucideIcon
  small?: boolean
  /** Shares a row's spare width. */
  grow?: boolean
  busy?: boolean
}

export function Button(props: Props): ReactNode {
  const { label, name, onPress, kind = 'primary', icon, grow, busy, disabled } = props
  const styles = useStyles()
  const palette = usePalette()
  const small = props.small ?? kind === 'link'
  return (
    <Press
      label={name ?? label}
      onPress={onPress}
      disabled={Boolean(disabled) || busy}
      aria-busy={busy}
      style={[styles.button, small && styles.small, styles[kind], grow && styles.grow]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[INK[kind]]} />}
      {icon && !busy && <Icon of={icon} size={18} colour={INK[kind]} />}
      <AppText type={small ? 'strong' : 'button'} colour={INK[kind]} centred>
        {label}
      </AppText>
    </Press>
  )
}

export function IconButton(props: Shared & { icon: LucideIcon; round?: boolean }): ReactNode {
  const { kind = 'secondary', icon, round, ...press } = props
  const styles = useStyles()
  return (
    <Press {...press} style={[styles.square, styles[kind], round && styles.round]}>
      <Icon of={icon} colour={INK[kind]} />
    </Press>
  )
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  small: { minHeight: TOUCH, paddingHorizontal: SPACE.md },
  grow: { flexGrow: 1 },
  square: { width: TOUCH, height: TOUCH, alignItems: 'center', borderRadius: RADIUS.button },
  round: { borderRadius: RADIUS.pill },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  dark: { backgroundColor: palette.text },
  danger: { backgroundColor: palette.overTint, borderWidth: 1, borderColor: palette.over },
  link: { paddingHorizontal: SPACE.xs },
  plain: {},
}))
