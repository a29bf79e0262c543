import { SAVE_DELAY_MS } from '@/constants/timing'
import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { pauseClock } from './input'

const edits = [
  aTeam(),
  aMember('Asha'),
  aMember('Ben'),
  aSprint(),
  anAllocation('asha', 8, 8),
  aTask('Login', 8, { assigneeId: 'asha' }),
]
const INVALID_NUMBERS = [
  { text: '-1', expectedError: /0 to 9,999/ },
  { text: 'abc', expectedError: /Enter a number/ },
  { text: '1e3', expectedError: /Enter a number/ },
  { text: '1.25', expectedError: /one decimal/ },
  { text: '10000', expectedError: /0 to 9,999/ },
  { text: '1,200', expectedError: /ambiguous/ },
]
const NUMBER_FIELDS = [
  { fieldName: 'Capacity for Asha', pro: false, expectedPercent: '200%' },
  { fieldName: 'Planned load for Asha', pro: false, expectedPercent: '50%' },
  { fieldName: 'Estimate of Login', pro: true, expectedPercent: '50%' },
]
const TEXT_FIELDS = [
  { fieldName: 'Team name', savedValue: 'Checkout', maxLength: 60 },
  { fieldName: 'Name of Asha', savedValue: 'Asha', maxLength: 60 },
  { fieldName: 'Role of Asha', savedValue: 'Engineer', maxLength: 40 },
]

/** Types `text` and lets the save debounce expire after each key. */
async function typeWithPauses(page, text) {
  for (const key of text) {
    await page.keyboard.type(key)
    await page.clock.fastForward(2 * SAVE_DELAY_MS)
  }
}

for (const { fieldName, pro, expectedPercent } of NUMBER_FIELDS) {
  test.describe(fieldName, () => {
    test.beforeEach(({ app }) => app.open({ path: '/sprints/sprint', edits, pro }))

    test('rejects invalid numbers typed with pauses', async ({ app, page }) => {
      for (const { text, expectedError } of INVALID_NUMBERS) {
        await app.field(fieldName).click()
        await typeWithPauses(page, text)
        await expect(app.field(fieldName)).toHaveValue(text)
        await app.field(fieldName).blur()
        await expect(app.alert()).toHaveText(expectedError)
        await expect(app.field(fieldName)).toHaveValue('8')
      }
    })

    test('does not persist the valid prefix of an invalid number', async ({ app, page }) => {
      await app.field(fieldName).click()
      await typeWithPauses(page, '10000')
      await page.reload()
      await expect(app.field(fieldName)).toHaveValue('8')
    })

    test('updates the bar before the value is saved', async ({ app, page }) => {
      await app.field(fieldName).click()
      await pauseClock(page)
      await page.keyboard.type('4')
      await expect(app.bar('Utilization of Asha')).toHaveAttribute(
        'aria-valuetext',
        expectedPercent,
      )
      await expect(app.text('8 of 8 pts')).toBeVisible()
    })
  })
}

for (const { fieldName, savedValue, maxLength } of TEXT_FIELDS) {
  test(`${fieldName} rejects a length outside 1 to ${maxLength}`, async ({ app }) => {
    await app.open({ path: '/team/team', edits })
    for (const { text, expectedError } of [
      { text: '  ', expectedError: /^Enter a/ },
      { text: 'x'.repeat(maxLength + 1), expectedError: `at most ${maxLength}` },
    ]) {
      await app.field(fieldName).fill(text)
      await app.field(fieldName).blur()
      await expect(app.alert()).toContainText(expectedError)
      await expect(app.field(fieldName)).toHaveValue(savedValue)
    }
  })
}

test('two invalid fields in one row each show their error', async ({ app }) => {
  await app.open({ path: '/team/team', edits })
  await app.field('Name of Asha').clear()
  await app.field('Role of Asha').clear()
  await app.field('Role of Asha').blur()
  await expect(app.alert()).toHaveText(['Enter a name.', 'Enter a role.'])
})

test('an emptied capacity saves 0 on blur', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits })
  await app.field('Capacity for Asha').clear()
  await app.field('Capacity for Asha').blur()
  await expect(app.toast()).toHaveText('Asha has no capacity — over by 8 pts')
  await expect(app.group('Asha')).toContainText('∞')
})

test('a capacity accepts a decimal comma and surrounding spaces', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits })
  await app.field('Capacity for Ben').fill(' 0,5 ')
  await app.page.reload()
  await expect(app.field('Capacity for Ben')).toHaveValue('0.5')
})

test('a name being typed is saved on browser Back', async ({ app, page }) => {
  await app.open({ path: '/teams', edits })
  await app.tap(/^Checkout/)
  await app.field('Team name').fill('Payments')
  await page.goBack()
  await expect(app.button(/^Payments/)).toBeVisible()
})
