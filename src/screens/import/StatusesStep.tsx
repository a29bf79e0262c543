import Ban from 'lucide-react-native/icons/ban'
import type { ReactNode } from 'react'
import { MappingRow } from '@/components/import/MappingRow'
import type { Option } from '@/components/shared/OptionSheet'
import { PagedRows } from '@/components/shared/PagedRows'
import { STATUS_OPTIONS } from '@/components/tasks/statusLooks'
import type { StatusMapping, StatusValue } from '@/utils/import/types'
import { counted } from '@/utils/words'
import { AdjustmentPage, type StepProps } from './StepPage'

const MAPPING_OPTIONS: readonly Option<StatusMapping>[] = [
  ...STATUS_OPTIONS,
  { value: 'skip', title: 'Skip', icon: Ban },
]

export function StatusesStep({
  values,
  dispatch,
}: StepProps & { values: readonly StatusValue[] }): ReactNode {
  return (
    <AdjustmentPage
      title="Statuses"
      question="What does each status mean?"
      explanation="An unknown status makes a new task To Do, and leaves an existing task alone."
      dispatch={dispatch}
    >
      <PagedRows
        items={values}
        draw={({ text, mapping, isRecognized, rowCount }) => (
          <MappingRow
            key={text}
            title={text}
            detail={counted(rowCount, 'row')}
            unresolvedText="Unknown"
            options={MAPPING_OPTIONS}
            value={isRecognized ? mapping : undefined}
            onChange={(value) => dispatch({ type: 'mapStatus', text, mapping: value })}
          />
        )}
      />
    </AdjustmentPage>
  )
}
