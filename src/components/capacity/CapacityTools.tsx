import Calculator from 'lucide-react-native/icons/calculator'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/shared/Button'
import { Row } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import { useAppNavigation } from '@/hooks/useAppNavigation'
import { useCalculate } from '@/hooks/useCalculate'
import type { Sprint } from '@/types/records'

export const CapacityTools = memo(function CapacityTools({
  sprint,
}: {
  sprint: Sprint
}): ReactNode {
  const navigation = useAppNavigation()
  const calculate = useCalculate(sprint.id, () => navigation.setParams({ sheet: 'calculate' }))
  return (
    <Row wrap style={styles.frame}>
      <Button
        label="Calculate capacity"
        icon={Calculator}
        kind="secondary"
        small
        grow
        onPress={calculate}
      />
      <Button
        label="Availability"
        icon={CalendarDays}
        kind="secondary"
        small
        grow
        onPress={() => navigation.navigate('Availability', { sprintId: sprint.id })}
      />
    </Row>
  )
})

const styles = StyleSheet.create({ frame: { paddingVertical: SPACE.md } })
