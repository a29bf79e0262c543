import { useState, type ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Button } from '@/components/shared/Button'
import { RowCard } from '@/components/shared/Card'
import { TextField } from '@/components/shared/Input'
import { ChoiceRow, ListRow } from '@/components/shared/ListRow'
import { Section } from '@/components/shared/Section'
import { Sheet } from '@/components/shared/Sheet'
import { ShiftList } from '@/components/shared/ShiftList'
import type { SprintSheetProps } from '@/components/sprints/sprintSheet'
import { usePlanner } from '@/hooks/usePlanner'
import { usePreview } from '@/hooks/usePreview'
import { useTables } from '@/hooks/useTables'
import { useToday } from '@/hooks/useViewpoint'
import { pointsPerDaySchema } from '@/types/fields'
import { fullDayOf } from '@/utils/availability'
import { workingText } from '@/utils/capacityText'
import { calculationEdits, typedCapacity } from '@/utils/edits/allocationEdits'
import { edit } from '@/utils/edits/recordEdits'
import { planOf } from '@/utils/plans'
import { parseNumber, problemOf } from '@/utils/validate'
import { amountText, counted } from '@/utils/words'

/** Asks what "Calculate capacity" cannot assume: a day's points, and whether to replace typed figures. */
export function CalculateSheet({ summary, onClose }: SprintSheetProps): ReactNode {
  const { sprint, roster } = summary.plan
  const { people } = summary.workload
  const { commit } = usePlanner()
  const today = useToday()
  const tables = useTables((all) => all)
  const [typedRate, setTypedRate] = useState('')
  const [replace, setReplace] = useState(true)
  const needsRate = fullDayOf(roster.team, sprint.unit) === null
  const rate = parseNumber(typedRate, pointsPerDaySchema)
  const typed = people.filter((person) => person.capacitySource === 'typed')
  const replaced = replace ? typed : []
  const kept = replace ? [] : typed

  const edits = [
    ...(needsRate && rate.ok ? [edit('teams', roster.team.id, { pointsPerDay: rate.value })] : []),
    ...calculationEdits(
      tables,
      sprint.id,
      replaced.map(({ member }) => member.id),
    ),
    ...kept.map(({ member, capacity }) => typedCapacity(tables, sprint.id, member.id, capacity)),
  ]
  const preview = usePreview(edits)
  const plan = preview.ok && (!needsRate || rate.ok) ? planOf(preview.tables, sprint.id) : null

  function calculate(): void {
    if (plan && commit(edits, { undoable: 'Capacity calculated' }).ok) onClose()
  }

  const footer = (
    <>
      <Button label="Cancel" kind="secondary" onPress={onClose} />
      <Button label="Calculate" grow disabled={!plan} onPress={calculate} />
    </>
  )
  return (
    <Sheet title="Calculate capacity" onClose={onClose} footer={footer}>
      <AppText colour="muted">Capacity will follow the team’s week, holidays and time off.</AppText>
      {needsRate && (
        <TextField
          label="Points per day"
          hint="What one person finishes in one full day. If five people finish 40 points in ten days, that is 0.8."
          numeric
          value={typedRate}
          problem={/[^0.,\s]/.test(typedRate) ? problemOf(rate) : null}
          onChangeText={setTypedRate}
          onSubmitEditing={calculate}
        />
      )}
      {typed.length > 0 && (
        <RowCard>
          <ChoiceRow
            role="switch"
            title={`Replace ${counted(typed.length, 'typed figure')}`}
            checked={replace}
            onChange={setReplace}
          />
        </RowCard>
      )}
      {plan && preview.ok && <ShiftList shifts={preview.shifts} />}
      {plan && (
        <Section title="New capacities">
          <RowCard>
            {people.map((person) => (
              <ListRow
                key={person.member.id}
                title={person.member.name}
                detail={
                  kept.includes(person)
                    ? `Stays at ${amountText(person.capacity, sprint.unit)}, as typed`
                    : workingText(plan, person.member, today)
                }
              />
            ))}
          </RowCard>
        </Section>
      )}
    </Sheet>
  )
}
