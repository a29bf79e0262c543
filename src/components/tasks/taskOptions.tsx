import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactNode } from 'react'
import { Avatar } from '@/components/shared/Avatar'
import { OptionSheet, type Option } from '@/components/shared/OptionSheet'
import { useTables } from '@/hooks/useTables'
import { useToday, useViewpoint } from '@/hooks/useViewpoint'
import type { Member } from '@/types/records'
import { addAmounts } from '@/utils/amounts'
import { rangeText } from '@/utils/dateText'
import { membersOf } from '@/utils/overview'
import { planOf, sprintsOf, teamsOf } from '@/utils/plans'
import { activeFirst, isFinished, sprintState } from '@/utils/sprintState'
import { roomText, STATE_NAMES } from '@/utils/words'
import { utilizationOf, workloadOf } from '@/utils/workload'

type Choice = Option<string | null>

/** The work that someone is to take on. Its present assignee already carries it. */
type Work = { sprintId: string | null; assigneeId: string | null; estimate: number }

export const UNASSIGNED: Choice = {
  value: null,
  title: 'Unassigned',
  leading: <Avatar name={null} />,
}

export function personOption(member: Member): Choice {
  return { value: member.id, title: member.name, leading: <Avatar name={member.name} /> }
}

function useTeamNames(): Map<string, string> {
  return new Map(useTables(teamsOf).map(({ id, name }) => [id, name]))
}

/** In a sprint, its people with the room that each has. In the backlog, everyone. */
export function useAssigneeOptions({ sprintId, assigneeId, estimate }: Work): Choice[] {
  const viewpoint = useViewpoint()
  const teamNames = useTeamNames()
  const everyone = useTables(membersOf)
  const plan = useTables((tables) => (sprintId === null ? null : planOf(tables, sprintId)))
  if (!plan) {
    const withTeam = (member: Member): Choice => ({
      ...personOption(member),
      detail: teamNames.get(member.teamId),
    })
    return [UNASSIGNED, ...everyone.map(withTeam)]
  }
  const people = workloadOf(plan, viewpoint).people.map((person): Choice => {
    const { member, load, capacity } = person
    const { over } = utilizationOf(
      addAmounts(load, member.id === assigneeId ? 0 : estimate),
      capacity,
    )
    const room = capacity + load === 0 ? 'no capacity yet' : roomText(person, plan.sprint.unit)
    return {
      ...personOption(member),
      detail: `${member.role} · ${room}${over && !person.over ? ' · would go over' : ''}`,
      detailColour: over ? 'over' : 'muted',
    }
  })
  return [UNASSIGNED, ...people]
}

type AssigneeProps = {
  work: Work
  value: string | null
  onPick: (assigneeId: string | null) => void
  onClose: () => void
}

export function AssigneeSheet({ work, ...sheet }: AssigneeProps): ReactNode {
  return <OptionSheet title="Assignee" options={useAssigneeOptions(work)} {...sheet} />
}

/** Where a task can go: the backlog, running sprints, then finished ones from the newest. */
export function useDestinationOptions(currentId: string | null): Choice[] {
  const today = useToday()
  const teamNames = useTeamNames()
  const sprints = useTables(sprintsOf).filter(({ id, archived }) => !archived || id === currentId)
  const running = sprints.filter((sprint) => !isFinished(sprint, today))
  const finished = sprints.filter((sprint) => isFinished(sprint, today)).reverse()
  return [
    { value: null, title: 'Backlog', icon: Inbox },
    ...[...activeFirst(running, today), ...finished].map((sprint) => ({
      value: sprint.id,
      title: sprint.name,
      detail: [
        STATE_NAMES[sprintState(sprint, today)],
        teamNames.get(sprint.teamId),
        rangeText(sprint, today),
      ].join(' · '),
    })),
  ]
}
