import type { Member, TimeOff } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { covers } from '@/utils/calendar'
import { memberOf, personIdOf } from '@/utils/plans'
import { placesOf } from '@/utils/sharedPeople'
import { childrenOf } from '@/utils/tables'
import { newMembers } from './memberEdits'
import { deletion, edit } from './recordEdits'

function timeOffOf(tables: Tables, member: Member): readonly TimeOff[] {
  return childrenOf(tables, 'timeOff', personIdOf(member))
}

function includes(outer: TimeOff, inner: TimeOff): boolean {
  return (
    covers(outer, inner.startDate) &&
    covers(outer, inner.endDate) &&
    (inner.halfDay || !outer.halfDay)
  )
}

type Membership = {
  teamId: string
  sharePercent: number
  /** The member of that team who is the same person. An unknown id adds one. */
  memberId: string
}

/** Puts a person on another team. Time off that was entered there becomes theirs on both. */
export function buildLinkEdits(tables: Tables, member: Member, membership: Membership): Edit[] {
  const { teamId, sharePercent, memberId } = membership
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
    ...timeOffOf(tables, twin).map((range) =>
      timeOffOf(tables, member).some((own) => includes(own, range))
        ? deletion('timeOff', range.id)
        : edit('timeOff', range.id, { personId }),
    ),
  ]
}

/** Makes a member a person of their own again. They keep their share and a copy of the time off. */
export function unlinkEdits(tables: Tables, member: Member, newId: () => string): Edit[] {
  const personId = newId()
  return [
    edit('members', member.id, { personId }),
    ...timeOffOf(tables, member).map((range) => edit('timeOff', newId(), { ...range, personId })),
  ]
}
