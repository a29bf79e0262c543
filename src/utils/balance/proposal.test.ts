import {
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  committed,
  PRO,
  summaryIn,
  tablesOf,
} from '@test/builders'
import { describe, expect, it } from 'vitest'
import { backlogOf } from '@/utils/backlog'
import { edit } from '@/utils/edits/recordEdits'
import { buildProposalEdits, searchProposal } from './proposal'
import { runToCompletion } from './stepBudget'

/** Asha holds 9 of 2, and Ben has room for 4. */
const TABLES = tablesOf([
  aTeam(),
  aSprint(),
  aMember('Asha'),
  aMember('Ben'),
  anAllocation('asha', 2),
  anAllocation('ben', 9),
  aTask('Small', 2, { id: 'small', assigneeId: 'asha' }),
  aTask('Large', 4, { id: 'large', assigneeId: 'asha' }),
  aTask('Medium', 3, { id: 'medium', assigneeId: 'asha' }),
  aTask('Other', 5, { id: 'other', assigneeId: 'ben' }),
])

function getProposal(tables, pinnedTaskIds = []) {
  const { plan, workload } = summaryIn(tables)
  const request = {
    goal: 'rebalance',
    plan,
    people: workload.people,
    pinnedTaskIds,
    sameRole: false,
  }
  return runToCompletion(searchProposal(request))
}

const getOutcomes = (proposal) => proposal.rows.map((row) => [row.task.id, row.outcome])

describe('searchProposal', () => {
  it('lists pinned and deferred tasks before reassigned ones', () => {
    expect(getOutcomes(getProposal(TABLES, ['small']))).toEqual([
      ['small', 'pinned'],
      ['medium', 'deferred'],
      ['large', 'reassigned'],
    ])
  })

  it('counts carried work in the load of a receiver', () => {
    const tables = committed(TABLES, [edit('tasks', 'other', { sprintId: null })], PRO, 'carry')
    expect(getOutcomes(getProposal(tables))).toEqual([
      ['medium', 'deferred'],
      ['large', 'reassigned'],
    ])
  })
})

describe('buildProposalEdits', () => {
  const tablesAfter = committed(TABLES, buildProposalEdits(TABLES, getProposal(TABLES)))

  it('brings every load within capacity', () => {
    expect(summaryIn(tablesAfter).workload.people.map((person) => person.load)).toEqual([2, 9])
  })

  it('moves deferred tasks to the backlog with their unit', () => {
    expect(backlogOf(tablesAfter)).toMatchObject([{ id: 'medium', estimate: 3, unit: 'points' }])
  })
})
