import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Badge } from '@/components/shared/Badge'
import { Hint } from '@/components/shared/Field'
import { Icon } from '@/components/shared/Icon'
import { OptionSheet, type Option } from '@/components/shared/OptionSheet'
import { Press } from '@/components/shared/Press'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'

type Props<T> = {
  /** A value in the file. */
  title: string
  detail: string
  options: readonly Option<T>[]
  /** Undefined while the file's value maps to nothing. The row then shows `unresolvedText`. */
  value: T | undefined
  unresolvedText: string
  onChange: (value: T) => void
}

/** Maps one value in the file, such as a status or a name, to a value in the app. */
export function MappingRow<T>({
  title,
  detail,
  options,
  value,
  unresolvedText,
  onChange,
}: Props<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selected = options.find((option) => option.value === value)
  return (
    <>
      <Press
        label={`${title}: ${selected?.title ?? unresolvedText}`}
        accessibilityHint={detail}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Row spread wrap>
          <Stack style={styles.source}>
            <AppText type="strong">{title}</AppText>
            <Hint>{detail}</Hint>
          </Stack>
          <Row style={styles.value}>
            {selected ? (
              <AppText type="strong" colour="accentText">
                {selected.title}
              </AppText>
            ) : (
              <Badge tone="caution" text={unresolvedText} />
            )}
            <Icon of={ChevronDown} size={18} colour="muted" />
          </Row>
        </Row>
      </Press>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  value: { marginLeft: 'auto' },
  source: { maxWidth: '100%' },
})
