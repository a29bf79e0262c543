import { expect, test } from './app'
import { expectNoAxeViolations } from './axe'

for (const path of ['/settings', '/pro']) {
  test(`${path} links to the page about stored data`, async ({ app }) => {
    await app.open({ path })
    await app.tap('What is stored, and where')
    await expect(app.text(/are saved in this browser/)).toBeVisible()
  })
}

for (const colorScheme of ['light', 'dark']) {
  test(`the page about stored data passes axe in ${colorScheme} mode`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme })
    await app.open({ path: '/privacy' })
    await expect(app.heading('On this device')).toBeVisible()
    await expectNoAxeViolations(page)
  })
}
