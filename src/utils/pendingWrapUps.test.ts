import { describe, expect, it } from 'vitest'
import { aSprint, aTask, aTeam, FREE, PRO, tablesOf } from '@test/builders'
import { buildPastSprint } from '@test/historyBuilders'
import { edit } from './edits/recordEdits'
import { findSprintsToWrapUp } from './pendingWrapUps'

const TICKET = { source: 'Jira', key: 'PAY-1' }
const UNFINISHED_TASK = aTask('Login', 3, { sprintId: 'past-1', ...TICKET })

function findSprintIds(edits, viewpoint = PRO) {
  const tables = tablesOf([aTeam(), ...buildPastSprint(1, 5), ...edits])
  return findSprintsToWrapUp(tables, viewpoint).map(({ id }) => id)
}

describe('an Ended sprint', () => {
  it.each([
    ['no later sprint exists', []],
    ['it has an unfinished task', [aSprint(), UNFINISHED_TASK]],
  ])('needs a wrap-up when %s', (_, edits) => {
    expect(findSprintIds(edits)).toEqual(['past-1'])
  })

  it.each([
    ['its tasks are done and a later sprint exists', [aSprint()], PRO],
    [
      'a later sprint has its unfinished ticket',
      [aSprint(), UNFINISHED_TASK, aTask('Login', 3, TICKET)],
      PRO,
    ],
    ['its tasks are read-only on Free', [aSprint(), UNFINISHED_TASK], FREE],
    ['it is archived', [edit('sprints', 'past-1', { archived: true })], PRO],
  ])('needs no wrap-up when %s', (_, edits, viewpoint) => {
    expect(findSprintIds(edits, viewpoint)).toEqual([])
  })
})

it('lists only the latest past sprint of each team', () => {
  const edits = [
    ...buildPastSprint(2, null),
    aTask('Left behind', 3, { sprintId: 'past-2' }),
    aTeam({ id: 'ops' }),
    ...buildPastSprint(3, null, { teamId: 'ops' }),
  ]
  expect(findSprintIds(edits).sort()).toEqual(['past-1', 'past-3'])
})
