import { aMember, aSprint, aTeam } from '../builders'
import { expect, test } from './app'

const MAX_TAB_PRESSES = 40
const edits = [aTeam(), aMember('Asha'), aSprint()]

/** Presses Tab until `control` has the focus, and asserts that its focus ring is drawn. */
async function tabTo(control) {
  await control.waitFor()
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break
    await control.page().keyboard.press('Tab')
  }
  await expect(control).toBeFocused()
  await expect(control).not.toHaveCSS('outline-style', 'none')
}

async function typeInto(control, keys) {
  await tabTo(control)
  await control.page().keyboard.type(keys)
}

test('a whole sprint is planned with the keyboard alone', async ({ app }) => {
  await app.open({ pro: true })
  await typeInto(app.button('Create your first team'), '\n')
  await typeInto(app.field('Team name'), 'Checkout\nAsha\nBen\n')
  await typeInto(app.button('Plan a sprint'), '\n')
  await typeInto(app.radio('Hours'), ' ')
  await typeInto(app.button('Save'), '\n')
  await typeInto(app.button(/^Sprint 1/), '\n')
  await typeInto(app.field('Capacity for Asha'), '10\n20\n')
  await typeInto(app.field('New task title'), 'Login')
  await typeInto(app.field('New task estimate'), '12')
  await typeInto(app.button('Assign to: Unassigned'), '\n')
  await typeInto(app.radio(/^Asha/), ' ')
  await typeInto(app.button('Add task'), '\n')
  await expect(app.text('12 of 30 h')).toBeVisible()
  await expect(app.group('Asha')).toContainText('120%')
})

for (const width of [390, 1280]) {
  test.describe(`an open sheet at ${width} px`, () => {
    test.use({ viewport: { width, height: 800 } })
    test.beforeEach(async ({ app }) => {
      await app.open({ path: '/sprints', edits })
      await typeInto(app.button('New sprint'), '\n')
      await expect(app.button('Save')).toBeInViewport()
    })

    test('traps the focus', async ({ app, page }) => {
      for (const key of ['Tab', 'Shift+Tab']) {
        for (let pressCount = 0; pressCount < 20; pressCount++) {
          await page.keyboard.press(key)
          await expect(app.dialog('New sprint').and(page.locator(':focus-within'))).toBeVisible()
        }
      }
    })

    test('closes on Escape and returns the focus to its button', async ({ app, page }) => {
      await page.keyboard.press('Escape')
      await expect(app.dialog('New sprint')).toBeHidden()
      await expect(app.button('New sprint')).toBeFocused()
    })
  })
}
