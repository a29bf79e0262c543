import type { ReactNode } from 'react'
import { MappingRow } from '@/components/import/MappingRow'
import { Avatar } from '@/components/shared/Avatar'
import type { Option } from '@/components/shared/OptionSheet'
import { PagedRows } from '@/components/shared/PagedRows'
import { usePlanner } from '@/hooks/usePlanner'
import type { Team } from '@/types/records'
import { suggestMemberName } from '@/utils/import/matchMembers'
import { buildNewMemberChoices, type PersonChoice } from '@/utils/import/people'
import type { ImportReview } from '@/utils/import/review'
import { counted } from '@/utils/words'
import { AdjustmentPage, type StepProps } from './StepPage'

const UNASSIGNED_VALUE = ''

/** An option's value is a member id, the id of the team to add the person to, or empty. */
function getOptionValue(choice: PersonChoice): string {
  if (choice.kind === 'unassigned') return UNASSIGNED_VALUE
  return choice.kind === 'member' ? choice.memberId : choice.member.teamId
}

function buildOptions(name: string, { members, teams }: ImportReview): Option<string>[] {
  const getTeamName = (teamId: string): string | undefined =>
    teams.find(({ id }) => id === teamId)?.name
  const buildAddOption = (team: Team): Option<string> => ({
    value: team.id,
    title: teams.length > 1 ? `Add to ${team.name}` : 'Add to the team',
    detail: `As “${suggestMemberName(name)}”`,
    colour: 'accentText',
  })
  return [
    ...teams.map(buildAddOption),
    { value: UNASSIGNED_VALUE, title: 'Leave unassigned' },
    ...members.map((member) => ({
      value: member.id,
      title: member.name,
      detail: teams.length > 1 ? getTeamName(member.teamId) : member.role,
      leading: <Avatar name={member.name} />,
    })),
  ]
}

export function PeopleStep({ review, dispatch }: StepProps & { review: ImportReview }): ReactNode {
  const { newId } = usePlanner()

  function buildChoices(name: string, value: string): Map<string, PersonChoice> {
    if (value === UNASSIGNED_VALUE) return new Map([[name, { kind: 'unassigned' }]])
    if (review.teams.some(({ id }) => id === value))
      return buildNewMemberChoices([name], value, review.people, newId)
    return new Map([[name, { kind: 'member', memberId: value }]])
  }

  return (
    <AdjustmentPage
      title="People"
      question="Who is who?"
      explanation="Match each name in the file to a member, or add them to the team."
      dispatch={dispatch}
    >
      <PagedRows
        items={review.people}
        draw={({ name, taskCount, choice }) => (
          <MappingRow
            key={name}
            title={name}
            detail={counted(taskCount, 'task')}
            unresolvedText="No match"
            options={buildOptions(name, review)}
            value={choice ? getOptionValue(choice) : undefined}
            onChange={(value) =>
              dispatch({ type: 'mapPeople', choices: buildChoices(name, value) })
            }
          />
        )}
      />
    </AdjustmentPage>
  )
}
