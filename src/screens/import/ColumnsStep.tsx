import { useMemo, type ReactNode } from 'react'
import { SelectField, type Option } from '@/components/shared/OptionSheet'
import { getColumnName, listFilledColumns } from '@/utils/import/columns'
import { getColumnCells } from '@/utils/import/delimited'
import { isConvertible } from '@/utils/import/estimates'
import type { ImportReview } from '@/utils/import/review'
import { cleanText, truncateText } from '@/utils/import/text'
import type { EditableField, EstimateUnit, TaskTable } from '@/utils/import/types'
import { AdjustmentPage, type StepProps } from './StepPage'

const FIELD_LABELS: Record<EditableField, string> = {
  title: 'Title',
  estimate: 'Estimate',
  assignee: 'Assignee',
  status: 'Status',
  key: 'Ticket key',
  sprint: 'Sprint',
}
const UNIT_OPTIONS: readonly Option<EstimateUnit>[] = [
  { value: 'points', title: 'Points' },
  { value: 'weeks', title: 'Weeks' },
  { value: 'days', title: 'Days' },
  { value: 'hours', title: 'Hours' },
  { value: 'minutes', title: 'Minutes' },
  { value: 'seconds', title: 'Seconds' },
  { value: 'milliseconds', title: 'Milliseconds' },
]
const NO_COLUMN: Option<null> = { value: null, title: 'None' }
const EXAMPLE_COUNT = 3
const MAX_EXAMPLE_LENGTH = 48

function buildColumnOptions(table: TaskTable): Option<number>[] {
  return listFilledColumns(table).map((index) => {
    const examples = [...new Set(getColumnCells(table.rows, index))].slice(0, EXAMPLE_COUNT)
    const detail = truncateText(cleanText(examples.join(' · ')), MAX_EXAMPLE_LENGTH)
    return { value: index, title: getColumnName(table, index), detail }
  })
}

type Props = StepProps & { table: TaskTable; review: ImportReview }

export function ColumnsStep({ table, review, dispatch }: Props): ReactNode {
  const { columns, estimateUnit } = review.mapping
  const columnOptions = useMemo(() => buildColumnOptions(table), [table])

  function renderField(field: EditableField): ReactNode {
    const [selected] = columns[field].flatMap((index) =>
      columnOptions.filter(({ value }) => value === index),
    )
    return (
      <SelectField<number | null>
        label={FIELD_LABELS[field]}
        hint={selected?.detail}
        options={field === 'title' ? columnOptions : [NO_COLUMN, ...columnOptions]}
        value={selected?.value ?? null}
        onChange={(index) => {
          // A detected field can span several columns, which choosing the first again would drop.
          if (index !== selected?.value) dispatch({ type: 'setColumn', field, index })
        }}
      />
    )
  }

  const conversion = `Saved in ${review.unit}, rounded to one decimal. A day is ${review.hoursPerDay} hours.`
  const mismatch = `This sprint is in ${review.unit}. Points are never converted to time, or time to points.`
  return (
    <AdjustmentPage
      title="Columns"
      question="Which column holds what?"
      explanation="The ticket key is how a later import finds the same task again."
      dispatch={dispatch}
    >
      {renderField('title')}
      {renderField('estimate')}
      {columns.estimate.length > 0 && (
        <SelectField
          label="Estimates are in"
          hint={estimateUnit === review.unit ? null : conversion}
          problem={isConvertible(estimateUnit, review.unit) ? null : mismatch}
          options={UNIT_OPTIONS}
          value={estimateUnit}
          onChange={(unit) => dispatch({ type: 'setEstimateUnit', unit })}
        />
      )}
      {renderField('assignee')}
      {renderField('status')}
      {renderField('key')}
      {renderField('sprint')}
    </AdjustmentPage>
  )
}
