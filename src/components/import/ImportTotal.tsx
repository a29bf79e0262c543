import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Badge } from '@/components/shared/Badge'
import { Card } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { Row, Stack } from '@/components/shared/Stack'
import type { Unit } from '@/types/fields'
import type { LoadShift } from '@/types/plan'
import type { ImportSummary } from '@/utils/import/summarizeImport'
import { amountText, listText } from '@/utils/words'

type Props = { label: string; summary: ImportSummary; unit: Unit; shifts: readonly LoadShift[] }

/** The headline of the review: the file's tasks, their total, and who would be over capacity. */
export function ImportTotal({ label, summary, unit, shifts }: Props): ReactNode {
  const { taskCount, totalEstimate, breakdown } = summary
  const overbookedNames = shifts
    .filter(({ after }) => after.over)
    .map(({ after }) => after.member.name)
  return (
    <Card>
      <Stack>
        <AppText type="label" colour="muted">
          {label}
        </AppText>
        <AppText type="stat">
          {taskCount}
          <AppText colour="muted">
            {` ${taskCount === 1 ? 'task' : 'tasks'} · ${amountText(totalEstimate, unit)}`}
          </AppText>
        </AppText>
        <Hint>{breakdown}</Hint>
      </Stack>
      {overbookedNames.length > 0 && (
        <Row>
          <Badge
            tone="over"
            icon={TriangleAlert}
            text={`${listText(overbookedNames)} would be over capacity`}
          />
        </Row>
      )}
    </Card>
  )
}
