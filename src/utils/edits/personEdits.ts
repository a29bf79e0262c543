import type { Member } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { memberOf, personIdOf } from '@/utils/plans'
import { placesOf } from '@/utils/sharedPeople'
import { childrenOf } from '@/utils/tables'
import { newMembers } from './memberEdits'
import { deletion, edit } from './recordEdits'
import { newTimeOff } from './timeOffEdits'

function copiedTimeOff(
  tables: Tables,
  from: Member,
  personId: string,
  newId: () => string,
): Edit[] {
  return childrenOf(tables, 'timeOff', personIdOf(from)).map((range) =>
    newTimeOff(tables, { ...range, personId }, newId),
  )
}

type Place = {
  teamId: string
  sharePercent: number
  /** The member of that team who is the same person. An unknown id adds one. */
  memberId: string
}

/** Puts a person on another team. Time off that was entered there becomes theirs on both. */
export function linkEdits(
  tables: Tables,
  member: Member,
  place: Place,
  newId: () => string,
): Edit[] {
  const { teamId, sharePercent, memberId } = place
  const twin = memberOf(tables, memberId)
  const personId = personIdOf(member)
  if (!twin) {
    const { name, role, workdays, dayPercent } = member
    return newMembers(tables, teamId, [
      { id: memberId, name, role, workdays, dayPercent, personId, sharePercent },
    ])
  }
  return [
    ...placesOf(tables, twin).map(({ id }) => edit('members', id, { personId })),
    edit('members', twin.id, { sharePercent }),
    ...childrenOf(tables, 'timeOff', personIdOf(twin)).map(({ id }) => deletion('timeOff', id)),
    ...copiedTimeOff(tables, twin, personId, newId),
  ]
}

/** Makes a member a person of their own again. They keep their share and a copy of the time off. */
export function unlinkEdits(tables: Tables, member: Member, newId: () => string): Edit[] {
  const personId = newId()
  return [
    edit('members', member.id, { personId }),
    ...copiedTimeOff(tables, member, personId, newId),
  ]
}
