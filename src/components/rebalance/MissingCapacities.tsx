import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Avatar } from '@/components/shared/Avatar'
import { RowCard } from '@/components/shared/Card'
import { Hint, Problem } from '@/components/shared/Field'
import { AmountInput } from '@/components/shared/Input'
import { ListRow } from '@/components/shared/ListRow'
import { SPACE } from '@/constants/layout'
import { useFieldColumn } from '@/hooks/useFieldColumn'
import { useLayout } from '@/hooks/useLayout'
import type { MissingCapacitiesForm } from '@/hooks/useMissingCapacities'
import type { Unit } from '@/types/fields'
import { amountText, counted } from '@/utils/words'
import { Headline } from './Headline'

type Props = { form: MissingCapacitiesForm; unit: Unit }

export function MissingCapacities({ form, unit }: Props): ReactNode {
  const { fields, missingCount } = form
  const { cramped } = useLayout()
  const column = useFieldColumn()
  const laterCount = missingCount - fields.length
  return (
    <>
      <Headline
        title={`Enter ${counted(missingCount, 'capacity', 'capacities')} first`}
        detail={`How many ${unit} can they take on? Use 0 for anyone who is away.`}
      />
      <RowCard>
        {fields.map(({ person: { member, load }, text, error }, index) => {
          const isLast = index === fields.length - 1
          return (
            <View key={member.id}>
              <ListRow
                leading={!cramped && <Avatar name={member.name} />}
                title={member.name}
                detail={`${member.role} · ${amountText(load, unit)} assigned`}
                trailing={
                  <AmountInput
                    ref={(input) => column.register(index, input)}
                    label={`Capacity for ${member.name}`}
                    value={text}
                    invalid={error !== null}
                    keepFocus
                    enterKeyHint={isLast ? 'done' : 'next'}
                    onChangeText={(typed) => form.setText(member.id, typed)}
                    onSubmitEditing={isLast ? form.submit : () => column.focusNext(index)}
                  />
                }
              />
              {error !== null && (
                <View style={styles.error}>
                  <Problem text={error} />
                </View>
              )}
            </View>
          )
        })}
      </RowCard>
      {laterCount > 0 && <Hint>{`${laterCount} more after these.`}</Hint>}
    </>
  )
}

const styles = StyleSheet.create({
  error: { marginTop: -SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
})
