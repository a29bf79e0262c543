import type { ReactNode } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { TOUCH } from '@/constants/layout'
import { spaceKeyProps } from './platformProps'

type Props = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  /** The accessible name. Null lets the text inside name the control. */
  label: string | null
  onPress: () => void
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: a role, a name, a thumb-sized target and a pressed look. */
export function Press({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.off,
      ]}
      {...(role === 'button' || disabled ? null : spaceKeyProps(onPress))}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside, where no card or list can clip it.
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center', outlineOffset: -2 },
  pressed: { opacity: 0.65 },
  off: { opacity: 0.4 },
})
