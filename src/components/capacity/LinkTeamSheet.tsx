import { useState, type ReactNode } from 'react'
import { Banner } from '@/components/shared/Banner'
import { TextField } from '@/components/shared/Input'
import { SelectField } from '@/components/shared/OptionSheet'
import { PreviewSheet } from '@/components/shared/PreviewSheet'
import { useNumberField } from '@/hooks/useNumberField'
import { usePlanner } from '@/hooks/usePlanner'
import { useTables } from '@/hooks/useTables'
import { percentSchema } from '@/types/fields'
import type { Member, Team } from '@/types/records'
import { addAmounts, sumAmounts } from '@/utils/amounts'
import { buildLinkEdits } from '@/utils/edits/personEdits'
import { edit } from '@/utils/edits/recordEdits'
import { rosterOf } from '@/utils/plans'
import { placesOf } from '@/utils/sharedPeople'
import { foldText } from '@/utils/words'

type Props = { member: Member; team: Team; otherTeams: readonly Team[]; onClose: () => void }

export function LinkTeamSheet({ member, team, otherTeams, onClose }: Props): ReactNode {
  const { newId } = usePlanner()
  const [memberId] = useState(newId)
  const tables = useTables((all) => all)
  const [choice, setChoice] = useState<{ teamId?: string; twinId?: string | null }>({})
  const half = Math.max(1, Math.round(member.sharePercent / 2))
  const here = useNumberField(half, percentSchema)
  const there = useNumberField(half, percentSchema)
  const other = otherTeams.find(({ id }) => id === choice.teamId) ?? otherTeams[0]
  if (!other) return null

  const places = placesOf(tables, member)
  // Someone who already sits beside this person on a team cannot be this person.
  const candidates = (rosterOf(tables, other.id)?.members ?? []).filter((candidate) =>
    placesOf(tables, candidate).every(
      ({ teamId }) => !places.some((place) => place.teamId === teamId),
    ),
  )
  const twin =
    candidates.find(({ id, name }) =>
      choice.twinId === undefined ? foldText(name) === foldText(member.name) : id === choice.twinId,
    ) ?? null
  const shares = { here: here.typed ?? half, there: there.typed ?? half }
  const elsewhere = sumAmounts(places, (place) => (place.id === member.id ? 0 : place.sharePercent))
  const total = addAmounts(elsewhere, shares.here, shares.there)
  const edits = [
    edit('members', member.id, { sharePercent: shares.here }),
    ...buildLinkEdits(tables, member, {
      teamId: other.id,
      memberId: twin?.id ?? memberId,
      sharePercent: shares.there,
    }),
  ]

  return (
    <PreviewSheet
      title="Add to another team"
      edits={here.valid && there.valid ? edits : null}
      onClose={onClose}
    >
      <SelectField
        label="Team"
        options={otherTeams.map(({ id, name }) => ({ value: id, title: name }))}
        value={other.id}
        onChange={(teamId) => setChoice({ teamId })}
      />
      {candidates.length > 0 && (
        <SelectField
          label="Already on it as"
          options={[
            { value: null, title: 'Not on it yet' },
            ...candidates.map(({ id, name }) => ({ value: id, title: name })),
          ]}
          value={twin?.id ?? null}
          onChange={(twinId) => setChoice({ teamId: other.id, twinId })}
        />
      )}
      <TextField {...here.input} label={`Share of ${team.name} %`} />
      <TextField {...there.input} label={`Share of ${other.name} %`} />
      {total > 100 && (
        <Banner
          tone="caution"
          title={`The shares add up to ${total}%`}
          detail="Full sprints on every team will overbook them."
        />
      )}
    </PreviewSheet>
  )
}
