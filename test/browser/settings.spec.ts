import { aTeam } from '../builders'
import { expect, test } from './app'

test('the theme persists across a reload', async ({ app, page }) => {
  await app.open({ path: '/settings' })
  await app.radio('Dark').click()
  await page.reload()
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark')
})

test('a new sprint uses the default unit', async ({ app, page }) => {
  await app.open({ path: '/settings', edits: [aTeam()] })
  await app.radio('Days').click()
  await page.goto('/sprints?sheet=new')
  await expect(app.radio('Days')).toBeChecked()
})

test('the dev panel loads sample data', async ({ app }) => {
  await app.open()
  await app.tap('Dev panel')
  await app.tap('Grant Pro')
  await app.tap('Load sample data')
  await expect(app.text('Asha is over by 3 pts in Sprint 24')).toBeVisible()
})
