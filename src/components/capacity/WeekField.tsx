import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Field } from '@/components/shared/Field'
import { Press } from '@/components/shared/Press'
import { Row } from '@/components/shared/Stack'
import { RADIUS, SPACE } from '@/constants/layout'
import { themedStyles } from '@/hooks/usePalette'
import { workdaysSchema } from '@/types/fields'
import { WEEKDAYS, weekdayText } from '@/utils/dateText'
import { parseWith, problemOf } from '@/utils/validate'

type Props = { value: readonly number[]; onChange: (workdays: number[]) => void }

export function WeekField({ value, onChange }: Props): ReactNode {
  const styles = useStyles()
  return (
    <Field label="Working days" problem={problemOf(parseWith(workdaysSchema, value))}>
      <Row wrap gap="xs" role="group" aria-label="Working days">
        {WEEKDAYS.map((day) => {
          const works = value.includes(day)
          return (
            <Press
              key={day}
              role="checkbox"
              label={weekdayText(day, 'longWeekday')}
              aria-checked={works}
              onPress={() =>
                onChange(WEEKDAYS.filter((other) => value.includes(other) !== (other === day)))
              }
              style={[styles.day, works && styles.works]}
            >
              <AppText type="strong" colour={works ? 'onAccent' : 'muted'} centred>
                {weekdayText(day)}
              </AppText>
            </Press>
          )
        })}
      </Row>
    </Field>
  )
}

const useStyles = themedStyles((palette) => ({
  day: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  works: { borderColor: palette.accent, backgroundColor: palette.accent },
}))
