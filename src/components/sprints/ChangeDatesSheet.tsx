import type { ReactNode } from 'react'
import { View } from 'react-native'
import { AppText } from '@/components/shared/AppText'
import { DateRangeFields } from '@/components/shared/DateRangeFields'
import { Hint } from '@/components/shared/Field'
import { PreviewSheet } from '@/components/shared/PreviewSheet'
import { useForm } from '@/hooks/useForm'
import type { DateRange } from '@/types/fields'
import type { LoadShift, SprintSummary } from '@/types/plan'
import { addAmounts, sumAmounts } from '@/utils/amounts'
import { lengthOf } from '@/utils/calendar'
import { lengthText } from '@/utils/dateText'
import { edit } from '@/utils/edits/recordEdits'
import { datesProblem } from '@/utils/validate'
import { amountText, counted } from '@/utils/words'
import type { SprintSheetProps } from './sprintSheet'

function effectText(
  summary: SprintSummary,
  range: DateRange,
  shifts: readonly LoadShift[],
): string {
  const days = lengthOf(range) - summary.length
  const { capacity } = summary.workload
  const gained = sumAmounts(shifts, ({ before, after }) => after.capacity - (before?.capacity ?? 0))
  const length =
    days === 0
      ? 'Same length'
      : `${counted(Math.abs(days), 'day')} ${days > 0 ? 'longer' : 'shorter'}`
  if (gained !== 0) {
    const next = amountText(addAmounts(capacity, gained), summary.plan.sprint.unit)
    return `${length} · capacity ${capacity} to ${next}`
  }
  return days !== 0 && capacity > 0 ? `${length} · capacities stay as they are` : length
}

export function ChangeDatesSheet({ summary, onClose }: SprintSheetProps): ReactNode {
  const { sprint, roster } = summary.plan
  const { values, changes, change } = useForm<DateRange>(sprint)
  return (
    <PreviewSheet
      title="Change dates"
      edits={datesProblem(values) === null ? [edit('sprints', sprint.id, changes)] : null}
      confirmLabel="Confirm"
      summarize={(shifts) => (
        <View aria-live="polite">
          <AppText type="cardTitle">{lengthText(values, roster.team.workdays)}</AppText>
          <Hint>{effectText(summary, values, shifts)}</Hint>
        </View>
      )}
      onClose={onClose}
    >
      <DateRangeFields range={values} onChange={change} />
    </PreviewSheet>
  )
}
