import { aMember, anAllocation, aSprint, aTeam } from '../builders'
import { expect, test } from './app'

test.use({ buildDirectory: 'dist' })

test('the release plans a sprint on Free', async ({ app }) => {
  const edits = [aTeam(), aMember('Asha'), aSprint(), anAllocation('asha', 10)]
  await app.open({ path: '/sprints/sprint', edits })
  await app.field('Planned load for Asha').fill('12')
  await expect(app.toast()).toHaveText('Asha is at 120% — over by 2 pts')
})

test('the Paywall shows no prices without a BillingService', async ({ app }) => {
  await app.open({ path: '/pro' })
  await expect(app.text('Unlimited sprints and teams')).toBeVisible()
  await expect(app.text('Purchases are unavailable')).toBeVisible()
  await expect(app.button('Purchase')).toHaveCount(0)
})

test('the release has no dev panel', async ({ app }) => {
  await app.open()
  await expect(app.button('Create your first team')).toBeVisible()
  await expect(app.button('Dev panel')).toHaveCount(0)
})
