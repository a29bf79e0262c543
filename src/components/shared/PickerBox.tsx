import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { AppText } from './AppText'
import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { useInputStyles } from './Input'
import { Press } from './Press'
import { Row } from './Stack'

type Props = FieldProps & {
  text: string
  onPress: () => void
  icon?: LucideIcon
  invalid?: boolean
  disabled?: boolean
}

/** A form field whose value is chosen in a picker. */
export function PickerBox(props: Props): ReactNode {
  const { text, onPress, icon = ChevronDown, invalid, disabled, ...field } = props
  const styles = useInputStyles()
  return (
    <Field {...field}>
      <Press
        label={`${field.label}: ${text}`}
        onPress={onPress}
        disabled={disabled}
        style={[styles.box, invalid && styles.invalid]}
      >
        <Row spread>
          <AppText type="input">{text}</AppText>
          <Icon of={icon} size={18} colour="muted" />
        </Row>
      </Press>
    </Field>
  )
}
