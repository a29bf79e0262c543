import type { ReactNode } from 'react'
import { View } from 'react-native'
import { RADIUS, SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { AppText } from './AppText'
import { Field } from './Field'
import { Press } from './Press'

type Props<T extends string> = {
  label: string
  /** The name of each value, in the order shown. */
  options: Record<T, string>
  value: T
  onChange: (value: T) => void
  hint?: string | null
  disabled?: boolean
}

export function Segmented<T extends string>(props: Props<T>): ReactNode {
  const { label, options, value, onChange, hint, disabled } = props
  const styles = useStyles()
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {(Object.keys(options) as T[]).map((option) => (
          <Press
            key={option}
            role="radio"
            label={options[option]}
            aria-checked={option === value}
            disabled={disabled}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.chosen]}
          >
            <AppText type="strong" colour={option === value ? 'onAccent' : 'muted'} centred>
              {options[option]}
            </AppText>
          </Press>
        ))}
      </View>
    </Field>
  )
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.field,
  },
  chosen: { backgroundColor: palette.accent },
}))
