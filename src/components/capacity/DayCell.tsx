import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { Press } from '@/components/shared/Press'
import { TONES } from '@/components/shared/tones'
import { RADIUS, TOUCH } from '@/constants/layout'
import { themedStyles, usePalette } from '@/hooks/usePalette'
import { usePlanner } from '@/hooks/usePlanner'
import type { IsoDate } from '@/types/fields'
import type { Member } from '@/types/records'
import type { WorkingDay } from '@/utils/capacity'
import { dateText } from '@/utils/dateText'
import { dayEdits } from '@/utils/edits/timeOffEdits'
import { personIdOf } from '@/utils/plans'

/** `next` is how much of the day is worked after a tap. */
const LOOKS = {
  full: { mark: 'In', words: 'working', tone: 'good', next: 0 },
  off: { mark: 'Off', words: 'off', tone: 'over', next: 0.5 },
  half: { mark: 'Half', words: 'half day', tone: 'caution', next: 1 },
  holiday: { mark: 'Hol', words: 'holiday', tone: 'info', next: null },
  free: { mark: '–', words: 'not a working day', tone: 'quiet', next: null },
} as const

function lookOf(day: WorkingDay | undefined): keyof typeof LOOKS {
  if (!day) return 'free'
  if (day.holiday) return 'holiday'
  if (day.available === 1) return 'full'
  return day.available > 0 ? 'half' : 'off'
}

type Props = { member: Member; date: IsoDate; day: WorkingDay | undefined }

export function DayCell({ member, date, day }: Props): ReactNode {
  const styles = useStyles()
  const { commit, tables, newId } = usePlanner()
  const { mark, words, tone, next } = LOOKS[lookOf(day)]
  const label = `${member.name}, ${dateText(date, 'withWeekday')}: ${words}`
  const style = [styles.cell, { backgroundColor: usePalette()[TONES[tone].tint] }]
  const content = (
    <AppText type="monogram" colour={TONES[tone].ink} allowFontScaling={false}>
      {mark}
    </AppText>
  )
  if (next === null) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    )
  }
  const change = { personId: personIdOf(member), date, available: next }
  return (
    <Press label={label} onPress={() => commit(dayEdits(tables(), change, newId))} style={style}>
      {content}
    </Press>
  )
}

const useStyles = themedStyles((palette) => ({
  cell: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: palette.surface,
  },
}))
