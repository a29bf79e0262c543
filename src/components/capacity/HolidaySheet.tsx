import { useState, type ReactNode } from 'react'
import { Chip } from '@/components/shared/Chip'
import { DateField } from '@/components/shared/DateField'
import { Field, Problem } from '@/components/shared/Field'
import { TextField } from '@/components/shared/Input'
import { PreviewSheet } from '@/components/shared/PreviewSheet'
import { Row } from '@/components/shared/Stack'
import { DEFAULT_HOLIDAY_NAME } from '@/constants/defaults'
import { useForm } from '@/hooks/useForm'
import { usePlanner } from '@/hooks/usePlanner'
import { useToday } from '@/hooks/useViewpoint'
import { dateSchema, nameSchema } from '@/types/fields'
import type { Roster } from '@/types/plan'
import type { Holiday } from '@/types/records'
import { deletion, edit } from '@/utils/edits/recordEdits'
import { parseWith, problemOf } from '@/utils/validate'

type Values = Pick<Holiday, 'teamId' | 'name' | 'date' | 'exemptMemberIds'>
type Props = { roster: Roster; holiday: Holiday | null; onClose: () => void }

export function HolidaySheet({ roster, holiday, onClose }: Props): ReactNode {
  const [freshId] = useState(usePlanner().newId)
  const blank = { teamId: roster.team.id, name: '', date: useToday(), exemptMemberIds: [] }
  const { values, changes, change } = useForm<Values>(holiday ?? blank)
  const name = values.name.trim() || DEFAULT_HOLIDAY_NAME
  const nameProblem = problemOf(parseWith(nameSchema, name))
  const dateProblem = problemOf(parseWith(dateSchema, values.date))
  const exempt = values.exemptMemberIds

  return (
    <PreviewSheet
      title={holiday ? 'Holiday' : 'New holiday'}
      edits={
        (nameProblem ?? dateProblem)
          ? null
          : [edit('holidays', holiday?.id ?? freshId, { ...values, name })]
      }
      dirty={changes.name !== undefined}
      removal={holiday && { edit: deletion('holidays', holiday.id), notice: 'Holiday deleted' }}
      onClose={onClose}
    >
      <TextField
        label="Holiday name"
        placeholder={DEFAULT_HOLIDAY_NAME}
        value={values.name}
        problem={nameProblem}
        onChangeText={(text) => change({ name: text })}
      />
      <DateField
        label="Date"
        value={values.date}
        invalid={dateProblem !== null}
        onChange={(date) => change({ date })}
      />
      {dateProblem !== null && <Problem text={dateProblem} />}
      {roster.members.length > 0 && (
        <Field label="Who works that day anyway">
          <Row wrap>
            {roster.members.map(({ id, name: person }) => (
              <Chip
                key={id}
                role="checkbox"
                label={person}
                checked={exempt.includes(id)}
                onPress={() =>
                  change({
                    exemptMemberIds: exempt.includes(id)
                      ? exempt.filter((one) => one !== id)
                      : [...exempt, id],
                  })
                }
              />
            ))}
          </Row>
        </Field>
      )}
    </PreviewSheet>
  )
}
