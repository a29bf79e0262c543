import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { DateRangeFields } from '@/components/shared/DateRangeFields'
import { TextField } from '@/components/shared/Input'
import { SelectField } from '@/components/shared/OptionSheet'
import { Segmented } from '@/components/shared/Segmented'
import { DEFAULT_WORKDAYS } from '@/constants/defaults'
import { useTables } from '@/hooks/useTables'
import { nameSchema } from '@/types/fields'
import { LOCKED_BY_TASKS } from '@/utils/commit/guards'
import { lengthText } from '@/utils/dateText'
import type { SprintDraft } from '@/utils/nextSprint'
import { teamsOf } from '@/utils/plans'
import { datesProblem, parseWith, problemOf } from '@/utils/validate'
import { UNIT_NAMES } from '@/utils/words'

type Props = {
  draft: SprintDraft
  onChange: (changes: Partial<SprintDraft>) => void
  onSubmit: () => void
  /** The sprint has tasks, which fix its unit and team. */
  locked?: boolean
  /** Omits the team field, for a form whose team is fixed. */
  hideTeam?: boolean
}

export function isValidDraft(draft: SprintDraft): boolean {
  return parseWith(nameSchema, draft.name).ok && datesProblem(draft) === null
}

export function SprintFields({ draft, onChange, onSubmit, locked, hideTeam }: Props): ReactNode {
  const teams = useTables(teamsOf)
  const workdays = teams.find(({ id }) => id === draft.teamId)?.workdays ?? DEFAULT_WORKDAYS
  return (
    <>
      <TextField
        label="Sprint name"
        value={draft.name}
        problem={problemOf(parseWith(nameSchema, draft.name))}
        onChangeText={(name) => onChange({ name })}
        onSubmitEditing={isValidDraft(draft) ? onSubmit : undefined}
      />
      {!hideTeam && (
        <SelectField
          label="Team"
          options={teams.map(({ id, name }) => ({ value: id, title: name }))}
          value={draft.teamId}
          disabled={locked}
          onChange={(teamId) => onChange({ teamId })}
        />
      )}
      <DateRangeFields range={draft} onChange={onChange} />
      {datesProblem(draft) === null && (
        <AppText type="cardTitle" aria-live="polite">
          {lengthText(draft, workdays)}
        </AppText>
      )}
      <Segmented
        label="Unit"
        options={UNIT_NAMES}
        value={draft.unit}
        disabled={locked}
        hint={locked ? LOCKED_BY_TASKS : null}
        onChange={(unit) => onChange({ unit })}
      />
    </>
  )
}
