import { DEFAULT_ROLE } from '@/constants/defaults'
import type { Edit, Fields, Tables } from '@/types/tables'
import { nextSortIndex } from '@/utils/lists'
import { rosterOf } from '@/utils/plans'
import { edit } from './recordEdits'

export type NewMember = Fields<'members'> & { id: string; name: string }

/** Adds people at the end of a team. */
export function newMembers(tables: Tables, teamId: string, people: readonly NewMember[]): Edit[] {
  const first = nextSortIndex(rosterOf(tables, teamId)?.members ?? [])
  return people.map(({ id, ...fields }, offset) =>
    edit('members', id, { teamId, role: DEFAULT_ROLE, sortIndex: first + offset, ...fields }),
  )
}
