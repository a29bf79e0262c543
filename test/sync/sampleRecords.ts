import { COLLECTIONS } from '@/types/records'
import { edit, settingsEdit } from '@/utils/edits/recordEdits'
import { allEntries } from '@/utils/tables'
import {
  aHoliday,
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  someTimeOff,
  tablesOf,
} from '../builders'

/** Edits that create one record in each collection. */
export const SAMPLE_EDITS = [
  aTeam(),
  aMember('Asha'),
  aSprint(),
  anAllocation('asha', 10),
  aTask('Refunds', 3, { id: 'task' }),
  aHoliday('2027-03-08'),
  someTimeOff('asha', '2027-03-04'),
  edit('sprintResults', 'result', { sprintId: 'sprint', basis: null, members: [] }),
  edit('carriedTasks', 'carried', {
    sprintId: 'sprint',
    taskId: 'moved',
    assigneeId: null,
    estimate: 2,
  }),
  settingsEdit({ theme: 'dark' }),
]

const tables = tablesOf(SAMPLE_EDITS)

/** One valid record for each collection. */
export const SAMPLE_RECORDS = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, allEntries(tables, collection)[0].record]),
)

export function buildStub({ id, updatedAt }, parentId = null) {
  return { id, updatedAt, deleted: true, purged: true, parentId }
}
