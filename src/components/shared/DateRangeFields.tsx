import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useLayout } from '@/hooks/useLayout'
import type { DateRange } from '@/types/fields'
import { datesProblem } from '@/utils/validate'
import { DateField } from './DateField'
import { Problem } from './Field'
import { Row, Stack } from './Stack'

type Props = { range: DateRange; onChange: (changes: Partial<DateRange>) => void }

const FIELD_WIDTH = 160

export function DateRangeFields({ range, onChange }: Props): ReactNode {
  const problem = datesProblem(range)
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: FIELD_WIDTH * useLayout().textScale }
  return (
    <Stack gap="xs">
      <Row wrap>
        <View style={half}>
          <DateField
            label="Start date"
            value={range.startDate}
            onChange={(startDate) => onChange({ startDate })}
          />
        </View>
        <View style={half}>
          <DateField
            label="End date"
            value={range.endDate}
            invalid={problem !== null}
            onChange={(endDate) => onChange({ endDate })}
          />
        </View>
      </Row>
      {problem !== null && <Problem text={problem} />}
    </Stack>
  )
}
