import type { ReactNode } from 'react'
import { SPACE } from '@/constants/layout'
import { FIRST_DATE, LAST_DATE } from '@/constants/limits'
import type { DateFieldProps } from './DateField'
import { Field } from './Field'
import { useInputStyles } from './Input'

export function DateField({ label, value, onChange, invalid }: DateFieldProps): ReactNode {
  const styles = useInputStyles()
  const { paddingHorizontal, paddingVertical, ...box } = styles.box
  return (
    <Field label={label}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        min={FIRST_DATE}
        max={LAST_DATE}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...box,
          ...styles.text,
          ...(invalid ? styles.invalid : null),
          width: '100%',
          padding: SPACE.sm,
          boxSizing: 'border-box',
          borderStyle: 'solid',
        }}
      />
    </Field>
  )
}
