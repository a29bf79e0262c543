import { aMember, aSprint, aTeam } from '../builders'
import { expect, test } from './app'

const edits = [aTeam(), aMember('Asha'), aSprint()]

for (const width of [390, 1280]) {
  test(`browser Back and Forward follow the history at ${width} px`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 800 })
    await app.open({ edits })
    await app.tab('Teams').click()
    await expect(page).toHaveURL('/teams')
    await app.tab('Sprints').click()
    await app.tap(/^Sprint 1/)
    await expect(page).toHaveURL('/sprints/sprint')
    await page.goBack()
    await expect(app.heading('Sprints')).toBeVisible()
    await page.goBack()
    await expect(app.heading('Teams')).toBeVisible()
    await page.goForward()
    await expect(app.heading('Sprints')).toBeVisible()
  })
}

test('a reload stays on the current screen', async ({ app, page }) => {
  await app.open({ edits })
  await app.tap(/Sprint 1/)
  await expect(page).toHaveURL('/sprints/sprint')
  await page.reload()
  await expect(app.heading('Sprint 1')).toBeVisible()
})

test('an unknown URL offers the Dashboard', async ({ app }) => {
  await app.open({ path: '/no/such/page', edits })
  await app.tap('Go to Dashboard')
  await expect(app.heading('Average utilization')).toBeVisible()
})

test('the URL of a deleted sprint says that it was deleted', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits: [aTeam(), aSprint({ deleted: true })] })
  await expect(app.heading('This sprint was deleted')).toBeVisible()
  await app.tap('Go to Sprints')
  await expect(app.heading('No sprints yet')).toBeVisible()
})
