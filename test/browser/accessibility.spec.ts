import { expect, test } from './app'
import { expectNoAxeViolations } from './axe'
import { SAMPLE_EDITS, SCREENS, visitViews } from './screenCatalog'

async function expectAccessibleInBothThemes(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme)
    await expectNoAxeViolations(page)
  }
}

for (const screen of SCREENS) {
  test(`${screen.name} has no WCAG violation`, async ({ app, page }) => {
    await visitViews(app, screen, SAMPLE_EDITS, () => expectAccessibleInBothThemes(page))
  })
}

test('the sidebar and dialogs of the wide layout have no WCAG violation', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  const screen = SCREENS.find(({ name }) => name === 'Sprint Detail')
  await visitViews(app, screen, SAMPLE_EDITS, () => expectAccessibleInBothThemes(page))
})
