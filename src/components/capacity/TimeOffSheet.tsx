import { useState, type ReactNode } from 'react'
import { RowCard } from '@/components/shared/Card'
import { DateRangeFields } from '@/components/shared/DateRangeFields'
import { ChoiceRow } from '@/components/shared/ListRow'
import { SelectField } from '@/components/shared/OptionSheet'
import { PreviewSheet } from '@/components/shared/PreviewSheet'
import { useForm } from '@/hooks/useForm'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import type { IsoDate } from '@/types/fields'
import type { Member, TimeOff } from '@/types/records'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { newTimeOff, type Leave } from '@/utils/edits/timeOffEdits'
import { personIdOf } from '@/utils/plans'
import { datesProblem } from '@/utils/validate'

type Props = {
  members: readonly Member[]
  timeOff: TimeOff | null
  /** Where a new range starts. */
  firstDate: IsoDate
  onClose: () => void
}

export function TimeOffSheet({ members, timeOff, firstDate, onClose }: Props): ReactNode {
  const [spareId] = useState(usePlanner().newId)
  const tables = useTables((all) => all)
  const people = members.map((member) => ({ value: personIdOf(member), title: member.name }))
  // A new range is one day long until its end is set.
  const [day, setDay] = useState(firstDate)
  const blank = { personId: people[0]?.value ?? '', startDate: day, endDate: day, halfDay: false }
  const { values, changes, change } = useForm<Leave>(timeOff ?? blank)
  const save = timeOff
    ? edit('timeOff', timeOff.id, changes)
    : newTimeOff(tables, values, () => spareId)

  return (
    <PreviewSheet
      title={timeOff ? 'Time off' : 'New time off'}
      edits={datesProblem(values) === null ? [save] : null}
      removal={timeOff && { edit: deletion('timeOff', timeOff.id), notice: 'Time off deleted' }}
      onClose={onClose}
    >
      {people.length > 1 && (
        <SelectField
          label="Who"
          options={people}
          value={values.personId}
          onChange={(personId) => change({ personId })}
        />
      )}
      <DateRangeFields
        range={values}
        onChange={(dates) => {
          if (dates.startDate) setDay(dates.startDate)
          change(dates)
        }}
      />
      <RowCard>
        <ChoiceRow
          role="switch"
          title="Half days"
          detail="Half of each day is still worked."
          checked={values.halfDay}
          onChange={(halfDay) => change({ halfDay })}
        />
      </RowCard>
    </PreviewSheet>
  )
}
