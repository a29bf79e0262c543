import Info from 'lucide-react-native/icons/info'
import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Banner } from '@/components/shared/Banner'
import { Button } from '@/components/shared/Button'
import { Card, RowCard } from '@/components/shared/Card'
import { Hint } from '@/components/shared/Field'
import { ListRow } from '@/components/shared/ListRow'
import { Section } from '@/components/shared/Section'
import { Sheet } from '@/components/shared/Sheet'
import { ShiftList } from '@/components/shared/ShiftList'
import type { SprintSheetProps } from '@/components/sprints/sprintSheet'
import { usePlanner } from '@/hooks/usePlanner'
import { usePreview } from '@/hooks/usePreview'
import { useTables } from '@/hooks/useTables'
import type { Unit } from '@/types/fields'
import type { SprintSummary } from '@/types/plan'
import { roundHalfUp } from '@/utils/amounts'
import {
  buildRateEdits,
  convertToPointsPerDay,
  getReplacedMemberIds,
} from '@/utils/edits/rateEdits'
import { formatForecast, type Forecast } from '@/utils/forecast'
import { amountText, counted, unitSign } from '@/utils/words'
import { HeroFigure } from './HeroFigure'

type Props = SprintSheetProps & { forecast: Forecast }

function formatPersonDays(personDays: number): string {
  return counted(roundHalfUp(personDays, 1), 'person-day')
}

function formatRate(rate: number, unit: Unit): string {
  return `${amountText(roundHalfUp(rate, 2), unit)} a day`
}

function formatOffer(summary: SprintSummary, pointsPerDay: number, expected: number): string {
  const { focusPercent } = summary.plan.roster.team
  const replacedCount = getReplacedMemberIds(summary.workload).length
  const focusClause = focusPercent < 100 ? `, which gives this pace at ${focusPercent}% focus` : ''
  const replacedClause =
    replacedCount > 0 ? `, in place of ${counted(replacedCount, 'typed figure')}` : ''
  return [
    `Set the team’s points per day to ${roundHalfUp(pointsPerDay, 2)}${focusClause}.`,
    `This sprint’s capacity becomes ${amountText(expected, 'points')}${replacedClause}.`,
  ].join(' ')
}

/** Shows how `forecast` was calculated and offers to set the team's rate from it. */
export function RealityCheckSheet({ summary, forecast, onClose }: Props): ReactNode {
  const { samples, expected, personDays, rate } = forecast
  const { unit } = summary.plan.sprint
  const { commit } = usePlanner()
  const tables = useTables((allTables) => allTables)
  const pointsPerDay = convertToPointsPerDay(summary.plan, rate)
  const edits = pointsPerDay === null ? [] : buildRateEdits(tables, summary, pointsPerDay)
  const preview = usePreview(edits)
  const canSetRate = pointsPerDay !== null && preview.ok && preview.entries.length > 0

  function acceptRate(): void {
    if (commit(edits, { undoable: `Capacity is now ${amountText(expected, unit)}` }).ok) onClose()
  }

  const footer = canSetRate && (
    <>
      <Button label="Not now" kind="secondary" onPress={onClose} />
      <Button label="Set points per day" grow onPress={acceptRate} />
    </>
  )
  return (
    <Sheet title="Reality check" onClose={onClose} footer={footer}>
      <AppText type="cardTitle">{formatForecast(forecast, summary.workload.planned, unit)}</AppText>
      {forecast.hasFewSamples && (
        <Banner
          tone="caution"
          icon={Info}
          title={`This rests on only ${counted(samples.length, 'finished sprint')}`}
          detail="Take it as a rough guide until there are three."
        />
      )}
      <Card>
        <HeroFigure
          label="At the average pace"
          value={expected}
          suffix={unitSign(unit, expected)}
        />
        <Hint>{`${formatPersonDays(personDays)} in this sprint, at ${formatRate(rate, unit)}`}</Hint>
        {canSetRate && <AppText>{formatOffer(summary, pointsPerDay, expected)}</AppText>}
        {pointsPerDay !== null && !canSetRate && (
          <AppText>Capacity already follows this pace.</AppText>
        )}
      </Card>
      {canSetRate && <ShiftList shifts={preview.shifts} />}
      <Section title="Measured from">
        <RowCard>
          {[...samples].reverse().map((sample) => (
            <ListRow
              key={sample.sprint.id}
              title={sample.sprint.name}
              detail={`${amountText(sample.done, unit)} in ${formatPersonDays(sample.personDays)} · ${formatRate(sample.rate, unit)}`}
            />
          ))}
        </RowCard>
      </Section>
    </Sheet>
  )
}
