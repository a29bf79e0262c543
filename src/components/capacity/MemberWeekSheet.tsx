import type { ReactNode } from 'react'
import { RowCard } from '@/components/shared/Card'
import { TextField } from '@/components/shared/Input'
import { ChoiceRow } from '@/components/shared/ListRow'
import { PreviewSheet } from '@/components/shared/PreviewSheet'
import { useForm } from '@/hooks/useForm'
import { useNumberField } from '@/hooks/useNumberField'
import { percentSchema } from '@/types/fields'
import type { Member, Team } from '@/types/records'
import { roundHalfUp } from '@/utils/amounts'
import { weekText } from '@/utils/dateText'
import { edit } from '@/utils/edits/recordEdits'
import { WeekField } from './WeekField'

type Props = { member: Member; team: Team; onClose: () => void }

export function MemberWeekSheet({ member, team, onClose }: Props): ReactNode {
  const week = useForm({ workdays: member.workdays })
  const { workdays } = week.values
  const day = useNumberField(member.dayPercent, percentSchema)
  const share = useNumberField(member.sharePercent, percentSchema)
  const dayPercent = day.typed ?? member.dayPercent
  const sharePercent = share.typed ?? member.sharePercent
  const valid = workdays?.length !== 0 && day.valid && share.valid
  const hours = roundHalfUp((team.hoursPerDay * dayPercent) / 100, 2)
  return (
    <PreviewSheet
      title="Working week"
      edits={valid ? [edit('members', member.id, { workdays, dayPercent, sharePercent })] : null}
      dirty={(day.typed ?? share.typed) !== undefined}
      onClose={onClose}
    >
      <RowCard>
        <ChoiceRow
          role="switch"
          title="Same days as the team"
          detail={weekText(team.workdays)}
          checked={workdays === null}
          onChange={(same) => week.change({ workdays: same ? null : team.workdays })}
        />
      </RowCard>
      <WeekField
        value={workdays ?? team.workdays}
        onChange={(days) => week.change({ workdays: days })}
      />
      <TextField
        {...day.input}
        label="Length of day %"
        hint={`${hours} h of the team’s ${team.hoursPerDay}-hour day.`}
      />
      <TextField
        {...share.input}
        label="Share of this team %"
        hint={`How much of their time goes to ${team.name}.`}
      />
    </PreviewSheet>
  )
}
