import { aMember, aSprint, aTeam } from '../builders'
import { expect, test } from './app'
import { getSprintCards } from './locators'

const edits = [aTeam(), aMember('Asha'), aSprint(), aSprint({ id: 'second' })]

async function setPurchaseOutcome(app, outcome) {
  await app.tap('Dev panel')
  await app.radio(outcome).click()
  await app.tap('Close', app.dialog('Dev panel'))
}

test('the Paywall states the price after the trial and the renewal terms', async ({ app }) => {
  await app.open({ path: '/pro' })
  await app.radio(/^Monthly/).click()
  await expect(app.text('7-day free trial, then $4.99 a month. It renews each month')).toBeVisible()
})

test('a purchase resumes adding the third sprint', async ({ app }) => {
  await app.open({ path: '/sprints', edits })
  await app.tap('New sprint')
  await app.tap('Purchase')
  await app.tap('Save')
  await expect(getSprintCards(app)).toHaveCount(3)
})

test('a purchase resumes adding the second team', async ({ app }) => {
  await app.open({ path: '/teams', edits })
  await app.tap('New team')
  await expect(app.text('Free includes 1 team')).toBeVisible()
  await app.tap('Purchase')
  await expect(app.field('Team name')).toBeVisible()
})

for (const { outcome, expectedError } of [
  { outcome: 'Cancelled', expectedError: 'Nothing was charged' },
  { outcome: 'Fails', expectedError: 'could not complete' },
]) {
  test(`a purchase with the outcome "${outcome}" shows its reason`, async ({ app }) => {
    await app.open({ path: '/pro' })
    await setPurchaseOutcome(app, outcome)
    await app.tap('Purchase')
    await expect(app.alert()).toContainText(expectedError)
    await expect(app.button('Purchase')).toBeEnabled()
  })
}

test('offers load on retry after the store was unreachable', async ({ app }) => {
  await app.open({ path: '/teams', edits })
  await setPurchaseOutcome(app, 'Unreachable')
  await app.tap('New team')
  await expect(app.alert()).toContainText('The store cannot be reached')
  await setPurchaseOutcome(app, 'Succeeds')
  await app.tap('Try again')
  await expect(app.radio(/^Yearly/)).toBeVisible()
})

test('Restore without a subscription says that there is none', async ({ app }) => {
  await app.open({ path: '/pro' })
  await app.tap('Restore')
  await expect(app.alert()).toContainText('no active subscription')
})

test.describe('a deep link on Free', () => {
  test('cannot create a second team', async ({ app }) => {
    await app.open({ path: '/team', edits })
    await expect(app.heading('This needs Pro')).toBeVisible()
  })

  test('cannot create a task', async ({ app }) => {
    await app.open({ path: '/task?sprintId=sprint', edits })
    await expect(app.field('Title')).not.toBeEditable()
  })

  test('saves a third sprint only after a purchase', async ({ app }) => {
    await app.open({ path: '/sprints?sheet=new', edits })
    await app.field('Sprint name').fill('Typed first')
    await app.tap('Save')
    await app.tap('Purchase')
    await expect(app.button(/^Typed first/)).toBeVisible()
  })
})
