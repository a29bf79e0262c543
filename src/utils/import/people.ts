import type { Member } from '@/types/records'
import { groupBy } from '@/utils/lists'
import type { Assignee } from './compareTasks'
import type { NewAssignee } from './importEdits'
import { matchMembers, suggestMemberName } from './matchMembers'
import type { ImportedTask } from './types'

export type PersonChoice =
  | { kind: 'member'; memberId: string }
  | { kind: 'new'; member: NewAssignee }
  | { kind: 'unassigned' }

/** One distinct assignee in the selected rows. `choice` is null until the name is resolved. */
export type FilePerson = {
  name: string
  taskCount: number
  choice: PersonChoice | null
  assignee: Assignee | null
}

/** Lists the assignees of `tasks`. An entry in `choices` takes precedence over a name match. */
export function resolvePeople(
  tasks: readonly ImportedTask[],
  members: readonly Member[],
  choices: ReadonlyMap<string, PersonChoice>,
): FilePerson[] {
  const tasksByName = groupBy(tasks, ({ assignee }) => assignee)
  const names = [...tasksByName.keys()].filter((name) => name !== null)
  const matchedIds = matchMembers(names, members)
  return names.map((name) => {
    const memberId = matchedIds.get(name)
    const choice = choices.get(name) ?? (memberId ? { kind: 'member' as const, memberId } : null)
    const member =
      choice?.kind === 'member' ? members.find(({ id }) => id === choice.memberId) : null
    const assignee = choice?.kind === 'new' ? choice.member : (member ?? null)
    return { name, choice, assignee, taskCount: tasksByName.get(name)?.length ?? 0 }
  })
}

/** Returns each member that the import would create, once. */
export function listNewAssignees(people: readonly FilePerson[]): NewAssignee[] {
  return [...new Set(people.flatMap(({ choice }) => (choice?.kind === 'new' ? choice.member : [])))]
}

/** Adds `names` to a team. A name and an address that suggest one member name share one member. */
export function buildNewMemberChoices(
  names: readonly string[],
  teamId: string,
  people: readonly FilePerson[],
  createId: () => string,
): Map<string, PersonChoice> {
  const pending = listNewAssignees(people).filter((member) => member.teamId === teamId)
  const membersByName = new Map(pending.map((member) => [member.name, member]))
  const choices = new Map<string, PersonChoice>()
  for (const assignee of names) {
    const name = suggestMemberName(assignee)
    const member = membersByName.get(name) ?? { id: createId(), name, teamId }
    membersByName.set(name, member)
    choices.set(assignee, { kind: 'new', member })
  }
  return choices
}
