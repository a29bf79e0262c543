import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'

/** Opens a Pro sprint and lowers the capacity of its only member below their load. */
async function exceedCapacity(app, sprintFields) {
  const task = aTask('Refunds', 12, { assigneeId: 'asha' })
  const edits = [aTeam(), aMember('Asha'), aSprint(sprintFields), anAllocation('asha', 20), task]
  await app.open({ edits, pro: true, path: '/sprints/sprint' })
  await app.field('Capacity for Asha').fill('10')
}

for (const [kind, width] of [
  ['sheet', 390],
  ['dialog', 1280],
]) {
  test(`a tap outside a ${kind} closes it`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 844 })
    await app.open({ edits: [aTeam(), aSprint()], path: '/sprints/sprint' })
    await app.tap('Change dates')
    await expect(app.dialog('Change dates')).toBeVisible()
    await page.mouse.click(150, 10)
    await expect(app.dialog('Change dates')).toBeHidden()
  })
}

test('the over-capacity toast offers Rebalance for an active sprint', async ({ app }) => {
  await exceedCapacity(app, {})
  await expect(app.button('Rebalance', app.toast())).toBeVisible()
})

test('the over-capacity toast has no action for an ended sprint', async ({ app }) => {
  await exceedCapacity(app, { startDate: '2027-02-01', endDate: '2027-02-12' })
  await expect(app.toast()).toHaveText('Asha is at 120% — over by 2 pts')
})

test('browser Back asks before discarding the input of a sheet', async ({ app, page }) => {
  await app.open({ path: '/teams', edits: [aTeam()] })
  await app.tap(/^Checkout/)
  await app.tap('Paste a list')
  await page.getByRole('dialog').getByRole('textbox').fill('Asha')
  await page.goBack()
  await app.tap('Keep editing')
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue('Asha')
})

test('an earlier toast is hidden while a sheet is open', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits: [aTeam(), aSprint()] })
  await app.tap('Archive')
  await app.tap('Change dates')
  await expect(app.button('Confirm')).toBeVisible()
  expect(await app.button('Undo').count()).toBe(0)
  await app.tap('Cancel')
  await expect(app.button('Undo')).toBeVisible()
})
