import Calculator from 'lucide-react-native/icons/calculator'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { memo, type ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@/components/shared/Button'
import { Row } from '@/components/shared/Stack'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCalculate } from '@/hooks/useCalculate'
import { useLayout } from '@/hooks/useLayout'
import type { Sprint } from '@/types/records'

type Props = { sprint: Sprint; style?: StyleProp<ViewStyle> }

export const CapacityTools = memo(function CapacityTools({ sprint, style }: Props): ReactNode {
  // Without their icons, both buttons fit on one line of a small phone.
  const { cramped } = useLayout()
  const navigation = useAppNavigation()
  const calculate = useCalculate(sprint.id, () => navigation.setParams({ sheet: 'calculate' }))
  return (
    <Row wrap style={style}>
      <Button
        label="Calculate capacity"
        icon={cramped ? undefined : Calculator}
        kind="secondary"
        small
        grow
        onPress={calculate}
      />
      <Button
        label="Availability"
        icon={cramped ? undefined : CalendarDays}
        kind="secondary"
        small
        grow
        onPress={() => navigation.navigate('Availability', { sprintId: sprint.id })}
      />
    </Row>
  )
})
