import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect } from './app'
import { test } from './syncFixtures'

const edits = [
  aTeam(),
  aSprint(),
  aMember('Asha'),
  aMember('Carla'),
  anAllocation('asha', 5),
  anAllocation('carla', 5),
  aTask('Saved cards API', 8, { assigneeId: 'asha' }),
]

test.use({ openOptions: { edits, pro: true } })

test.describe('a capacity that another device raises while the preview is open', () => {
  test.beforeEach(async ({ app, secondApp }) => {
    for (const device of [app, secondApp]) {
      await device.tab('Sprints').click()
      await device.tap(/^Sprint 1/)
    }
    await app.tap('Rebalance')
    await expect(app.text('8 pts · Asha to the backlog')).toBeVisible()
    await secondApp.field('Capacity for Carla').fill('10')
  })

  test('changes the proposal', async ({ app }) => {
    await expect(app.text('8 pts · Asha to Carla')).toBeVisible()
  })

  test('changes what Apply saves', async ({ app }) => {
    await app.text('8 pts · Asha to Carla').waitFor()
    await app.tap('Apply 1 move')
    await expect(app.bar('Utilization of Carla')).toHaveAttribute('aria-valuetext', '80%')
  })
})
