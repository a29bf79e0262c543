import { useState, type ReactNode } from 'react'
import { TextField } from '@/components/shared/Input'
import { PreviewSheet } from '@/components/shared/PreviewSheet'
import { useNumberField } from '@/hooks/useNumberField'
import { hoursPerDaySchema, percentSchema, pointsPerDaySchema } from '@/types/fields'
import type { Team } from '@/types/records'
import { edit } from '@/utils/edits/recordEdits'
import { WeekField } from './WeekField'

export function TeamWeekSheet({ team, onClose }: { team: Team; onClose: () => void }): ReactNode {
  const [chosen, setChosen] = useState<number[] | null>(null)
  const workdays = chosen ?? team.workdays
  const hours = useNumberField(team.hoursPerDay, hoursPerDaySchema)
  const points = useNumberField(team.pointsPerDay, pointsPerDaySchema)
  const focus = useNumberField(team.focusPercent, percentSchema)
  const numbers = [hours, points, focus]
  const valid = workdays.length > 0 && numbers.every((field) => field.valid)
  const change = edit('teams', team.id, {
    workdays,
    hoursPerDay: hours.typed ?? team.hoursPerDay,
    pointsPerDay: points.typed ?? team.pointsPerDay,
    focusPercent: focus.typed ?? team.focusPercent,
  })
  return (
    <PreviewSheet
      title="Working week"
      edits={valid ? [change] : null}
      dirty={numbers.some((field) => field.typed !== undefined)}
      onClose={onClose}
    >
      <WeekField value={workdays} onChange={setChosen} />
      <TextField {...hours.input} label="Hours per day" />
      <TextField
        {...points.input}
        label="Points per day"
        hint="What one person finishes in one full day."
      />
      <TextField
        {...focus.input}
        label="Focus %"
        hint="The share of a day that meetings and support leave for sprint work."
      />
    </PreviewSheet>
  )
}
