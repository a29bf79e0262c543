import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { expectNoAxeViolations } from './axe'

// Both sprints are named "Sprint 1". Asha is at 120% of a 60% share and 110% of a 40% share.
const edits = [
  aTeam(),
  aTeam({ id: 'ops', name: 'Ops' }),
  aMember('Asha', { sharePercent: 60 }),
  aMember('Asha', { id: 'asha-ops', teamId: 'ops', personId: 'asha', sharePercent: 40 }),
  aSprint(),
  aSprint({ id: 'ops-1', teamId: 'ops' }),
  anAllocation('asha', 10),
  anAllocation('asha-ops', 10, 0, 'ops-1'),
  aTask('Login', 12, { assigneeId: 'asha' }),
  aTask('Alerts', 11, { assigneeId: 'asha-ops', sprintId: 'ops-1' }),
  aTask('Runbook', 1, { sprintId: 'ops-1' }),
]

test.beforeEach(({ app }) => app.open({ edits, pro: true }))

test('a sprint name that two teams use is shown with its team', async ({ app }) => {
  await expect(app.text('Asha is over by 2 pts in Sprint 1 (Checkout)')).toBeVisible()
  await expect(app.button(/across teams/)).toContainText('Sprint 1 (Ops)')
  await app.tap('1 unassigned task')
  await expect(app.heading('Sprint 1 (Ops)')).toBeVisible()
})

test('the Schedule page explains a cross-team warning and links to its sprints', async ({
  app,
  page,
}) => {
  await app.tap(/^Asha is at 116% across teams/)
  await expect(app.button(/^Sprint 1 \(Checkout\)/)).toContainText('120% utilization × 60%')
  await expectNoAxeViolations(page)
  await app.tap(/^Sprint 1 \(Ops\)/)
  await expect(app.field('Estimate of Alerts')).toHaveValue('11')
})
