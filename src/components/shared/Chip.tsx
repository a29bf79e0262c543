import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { RADIUS, SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Press } from './Press'

type Props = {
  label: string
  /** Overrides the accessible name. It must contain `label`. */
  name?: string
  onPress: () => void
  icon?: LucideIcon
  role?: 'button' | 'switch' | 'checkbox' | 'radio'
  checked?: boolean
}

/** A pill: a filter when it can be checked, and otherwise a shortcut. */
export function Chip({ label, name, onPress, icon, role = 'button', checked }: Props): ReactNode {
  const styles = useStyles()
  const glyph = icon ?? (checked ? Check : null)
  const colour = checked ? 'accentText' : 'text'
  return (
    <Press
      label={name ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : checked}
      onPress={onPress}
      style={[styles.chip, checked && styles.checked]}
    >
      {glyph && <Icon of={glyph} size={16} colour={colour} />}
      <AppText type="strong" colour={colour}>
        {label}
      </AppText>
    </Press>
  )
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.accentText, backgroundColor: palette.accentTint },
}))
