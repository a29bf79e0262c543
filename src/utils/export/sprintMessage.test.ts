import { expect, test } from 'vitest'
import {
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  committed,
  FREE,
  PRO,
  summaryIn,
  tablesOf,
  TODAY,
} from '@test/builders'
import { edit } from '@/utils/edits/recordEdits'
import { formatSprintMessage } from './sprintMessage'

const tables = tablesOf([
  aTeam(),
  aMember('Asha'),
  aMember('Ben'),
  aSprint(),
  anAllocation('asha', 10, 9),
  anAllocation('ben', 8),
  aTask('Login', 12, {
    id: 'login',
    assigneeId: 'asha',
    status: 'inProgress',
    source: 'Jira',
    key: 'PAY-1',
  }),
  aTask('Reset', 1, { id: 'reset' }),
])

/** The first line is omitted, because its dates depend on the locale. */
const formatBody = (viewpoint, includesTasks) =>
  formatSprintMessage(summaryIn(tables, viewpoint), TODAY, includesTasks).split('\n').slice(1)

test('the short message has one line per person', () => {
  expect(formatBody(PRO, false)).toEqual([
    'Planned 13 of 18 pts',
    '',
    'Asha: 12 of 10 pts (120%) ⚠ over by 2 pts',
    'Ben: 0 of 8 pts (0%)',
    'Unassigned: 1 pt',
  ])
})

test('the long message lists each task under its assignee', () => {
  expect(formatBody(PRO, true).slice(2)).toEqual([
    'Asha: 12 of 10 pts (120%) ⚠ over by 2 pts',
    '• PAY-1 Login (12 pts, in progress)',
    '',
    'Ben: 0 of 8 pts (0%)',
    '',
    'Unassigned: 1 pt',
    '• Reset (1 pt)',
  ])
})

test('the long message lists carried work under its assignee', () => {
  const moves = ['login', 'reset'].map((id) => edit('tasks', id, { sprintId: null }))
  const summary = summaryIn(committed(tables, moves, PRO, 'carry'))
  expect(formatSprintMessage(summary, TODAY, true).split('\n').slice(3)).toEqual([
    'Asha: 12 of 10 pts (120%) ⚠ over by 2 pts',
    '• Carried over to later (12 pts)',
    '',
    'Ben: 0 of 8 pts (0%)',
    '',
    'Unassigned: 1 pt',
    '• Carried over to later (1 pt)',
  ])
})

test('the message gives planned loads on Free', () => {
  expect(formatBody(FREE, false)).toEqual([
    'Planned 9 of 18 pts',
    '',
    'Asha: 9 of 10 pts (90%)',
    'Ben: 0 of 8 pts (0%)',
  ])
})
