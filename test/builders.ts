import { stageEdits } from '@/utils/commit/stageEdits'
import { allocationEdit } from '@/utils/edits/allocationEdits'
import { edit } from '@/utils/edits/recordEdits'
import { planOf } from '@/utils/plans'
import { summaryOf } from '@/utils/progress'
import { EMPTY_TABLES } from '@/utils/tables'
import { buildTables } from './seedStorage'

// Builders make edits. Left to their defaults, they all belong to team 'team' and sprint 'sprint',
// which runs from Monday 1 March to Friday 12 March 2027 and is Active on TODAY.

export const TODAY = '2027-03-03'
/** Noon on TODAY, in the process's own time zone. */
export const NOW = new Date(`${TODAY}T12:00`).getTime()
export const PRO = { today: TODAY, isPro: true }
export const FREE = { today: TODAY, isPro: false }

export const aTeam = ({ id = 'team', ...fields } = {}) =>
  edit('teams', id, { name: 'Checkout', ...fields })

/** The id is the name in lower case. */
export const aMember = (name, { id = name.toLowerCase(), ...fields } = {}) =>
  edit('members', id, { teamId: 'team', name, role: 'Engineer', sortIndex: 0, ...fields })

export const aSprint = ({ id = 'sprint', ...fields } = {}) =>
  edit('sprints', id, {
    teamId: 'team',
    name: 'Sprint 1',
    startDate: '2027-03-01',
    endDate: '2027-03-12',
    unit: 'points',
    archived: false,
    ...fields,
  })

export const anAllocation = (memberId, capacity, plannedLoad = 0, sprintId = 'sprint') =>
  allocationEdit(EMPTY_TABLES, sprintId, memberId, { capacity, plannedLoad, calculated: false })

let serial = 0

/** Tasks take their priority from the order in which they are built. */
export const aTask = (title, estimate, { id = `task-${serial}`, ...fields } = {}) =>
  edit('tasks', id, {
    sprintId: 'sprint',
    assigneeId: null,
    title,
    estimate,
    status: 'todo',
    sortIndex: serial++,
    ...fields,
  })

export const aHoliday = (date, { id = `holiday-${date}`, ...fields } = {}) =>
  edit('holidays', id, { teamId: 'team', name: 'Holiday', date, ...fields })

export const someTimeOff = (personId, startDate, endDate = startDate, fields = {}) =>
  edit('timeOff', `off-${serial++}`, { personId, startDate, endDate, ...fields })

export const tablesOf = (edits, now = NOW) => buildTables(edits, now)

/** The tables after the planner commits these edits. */
export function committed(tables, edits, viewpoint = PRO, intent = 'edit') {
  const staged = stageEdits(tables, edits, { ...viewpoint, now: NOW }, intent)
  if (!staged.ok) throw new Error(staged.message)
  return staged.tables
}

export const summaryIn = (tables, viewpoint = PRO, sprintId = 'sprint') =>
  summaryOf(planOf(tables, sprintId), viewpoint)
