import { expect, it } from 'vitest'
import { aSprint, aTeam, tablesOf } from '@test/builders'
import { formatSprintName } from './sprintName'
import { findLive } from './tables'

function formatBeside(otherSprintName) {
  const tables = tablesOf([
    aTeam(),
    aSprint(),
    aTeam({ id: 'ops', name: 'Ops' }),
    aSprint({ id: 'other', teamId: 'ops', name: otherSprintName }),
  ])
  return formatSprintName(tables, findLive(tables, 'sprints', 'sprint'))
}

it('adds the team when another team has a sprint with the same name', () => {
  expect(formatBeside('Sprint 1')).toBe('Sprint 1 (Checkout)')
})

it('returns a unique name unchanged', () => {
  expect(formatBeside('Ops 1')).toBe('Sprint 1')
})
