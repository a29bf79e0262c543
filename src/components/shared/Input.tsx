import type { ReactNode, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { RADIUS, SPACE, TOUCH } from '@/constants/layout'
import { largestScale, TYPE } from '@/constants/typography'
import { useLayout } from '@/hooks/useLayout'
import { themedStyles, usePalette, useScheme } from '@/hooks/usePalette'
import { Field, type FieldProps } from './Field'
import { KEEP_FOCUS_PROPS, selectOnFocusProps } from './platformProps'

type Props = TextInputProps & {
  /** The accessible name. */
  label: string
  ref?: Ref<TextInput>
  invalid?: boolean
  /** Looks like plain text, for editing in a row. */
  bare?: boolean
  /** Takes a number: a decimal keypad, and typing replaces what is there. */
  numeric?: boolean
  /** Enter submits and leaves the keyboard up. */
  keepFocus?: boolean
}

export function Input({
  label,
  invalid,
  bare,
  numeric,
  keepFocus,
  style,
  ...rest
}: Props): ReactNode {
  const styles = useInputStyles()
  const palette = usePalette()
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      // In landscape, Android would cover the form and its bars with a full-screen editor.
      disableFullscreenUI
      inputMode={numeric ? 'decimal' : 'text'}
      enterKeyHint={rest.multiline ? undefined : 'done'}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={largestScale(TYPE.input.fontSize)}
      placeholderTextColor={palette.muted}
      // Android centres multiline text vertically by default.
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      style={[styles.box, styles.text, bare && styles.bare, invalid && styles.invalid, style]}
      {...(keepFocus ? KEEP_FOCUS_PROPS : null)}
      {...rest}
      {...(numeric ? selectOnFocusProps(rest.onFocus) : null)}
    />
  )
}

/** A small box for one number, as wide as its digits. */
export function AmountInput({ style, ...rest }: Props): ReactNode {
  const styles = useInputStyles()
  const digits = Math.min(Math.max(rest.value?.length ?? 0, rest.bare ? 2 : 4), 6)
  const width = Math.max(TOUCH, digits * 9.7 * useLayout().textScale + SPACE.lg)
  return <Input numeric style={[styles.amount, { width }, style]} {...rest} />
}

/** A form's input, with a visible label. */
export function TextField({ hint, problem, ...input }: Props & FieldProps): ReactNode {
  return (
    <Field label={input.label} hint={hint} problem={problem}>
      <Input invalid={Boolean(problem)} {...input} />
    </Field>
  )
}

export const useInputStyles = themedStyles((palette) => ({
  box: {
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  text: { fontFamily: TYPE.input.fontFamily, fontSize: TYPE.input.fontSize, color: palette.text },
  bare: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.xs,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
  amount: {
    minHeight: TOUCH,
    paddingHorizontal: SPACE.xs,
    fontFamily: TYPE.amount.fontFamily,
    textAlign: 'center',
  },
  invalid: { borderColor: palette.over, outlineColor: palette.over },
}))
