import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Row, Stack } from '@/components/shared/Stack'
import { SPACE } from '@/constants/layout'
import type { IsoDate } from '@/types/fields'
import type { MemberLoad, SprintPlan } from '@/types/plan'
import { scheduleOf } from '@/utils/availability'
import { countDays, workingDaysOf } from '@/utils/capacity'
import { amountText, counted, percentText } from '@/utils/words'
import { DayCell } from './DayCell'

type Props = { plan: SprintPlan; person: MemberLoad; dates: readonly IsoDate[] }

/** One person's days, under their figures for the whole sprint. */
export function AvailabilityRow({ plan, person, dates }: Props): ReactNode {
  const { member, capacity, percent, over } = person
  const schedule = scheduleOf(plan.roster, member, plan.sprint)
  const days = workingDaysOf(schedule)
  const available = `${counted(countDays(schedule).availableDays, 'day')} in`
  return (
    <Stack gap="xs" role="group" aria-label={member.name} style={styles.row}>
      <Row spread wrap style={styles.title}>
        <AppText type="strong">{member.name}</AppText>
        <AppText type="figure" colour={over ? 'over' : 'muted'}>
          {[available, amountText(capacity, plan.sprint.unit), percentText(percent)].join(' · ')}
        </AppText>
      </Row>
      <View style={styles.days}>
        {dates.map((date) => (
          <DayCell
            key={date}
            member={member}
            date={date}
            day={days.find((day) => day.date === date)}
          />
        ))}
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  row: { padding: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
  days: { flexDirection: 'row' },
})
