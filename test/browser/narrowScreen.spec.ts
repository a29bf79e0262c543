import { expect, test } from './app'
import { findLayoutFaults } from './layoutFaults'
import { maximizeText } from './longText'
import { SAMPLE_EDITS, SCREENS, visitViews } from './screenCatalog'

// playwright.config.ts runs this file a second time with double-size text.
test.use({ viewport: { width: 320, height: 640 } })

for (const screen of SCREENS) {
  test(`${screen.name} fits 320 px with the longest names`, async ({ app, page }) => {
    await visitViews(app, screen, maximizeText(SAMPLE_EDITS), async (viewName) => {
      expect.soft(await page.evaluate(findLayoutFaults), viewName).toEqual([])
    })
  })
}

test('findLayoutFaults reports clipped text', async ({ page }) => {
  await page.setContent('<body style="overflow: hidden; width: 20px"><p>Overflowing</p></body>')
  expect(await page.evaluate(findLayoutFaults)).toEqual(['"Overflowing" is clipped'])
})

test('findLayoutFaults reports overlapping text', async ({ page }) => {
  await page.setContent(
    '<body style="overflow: hidden"><b>One</b><b style="margin-left: -1em">Two</b></body>',
  )
  expect(await page.evaluate(findLayoutFaults)).toEqual(['"One" overlaps "Two"'])
})
