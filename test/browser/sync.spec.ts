import { aMember, anAllocation, aSprint, aTeam } from '../builders'
import { expect } from './app'
import { expectNoAxeViolations } from './axe'
import {
  chooseTestLogin,
  connectToEmulators,
  createTestEmail,
  getSyncStatus,
  waitUntilSynced,
} from './devices'
import { blockRequests, test } from './syncFixtures'

const PLAN = [aTeam(), aMember('Asha'), aSprint(), anAllocation('asha', 10, 4)]
const SIGNED_OUT_MESSAGE = 'Sign in to your device cloud account to sync'
const AUTH_REQUESTS = /identitytoolkit/
const FIRESTORE_REQUESTS = /google\.firestore\.v1/

test.use({
  openOptions: { edits: PLAN },
})

/** The app's own files stay available, as they do in an installed app. */
async function setAirplaneMode({ page }, isEnabled) {
  const appFiles = `${new URL(page.url()).origin}/**`
  if (isEnabled) {
    await page.route(appFiles, async (route) => route.fulfill({ response: await route.fetch() }))
  }
  await page.context().setOffline(isEnabled)
}

async function openSprint(app) {
  await app.tab('Sprints').click()
  await app.text('Sprint 1').click()
}

async function enterNumber(app, fieldName, value) {
  await app.field(fieldName).fill(value)
  await app.field(fieldName).blur()
}

async function confirmDeletion(app, label) {
  await app.page.getByRole('button', { name: label }).click()
  await app.tap(label, app.page.getByRole('dialog'))
}

async function expectNoPlans(app) {
  await app.tab('Dashboard').click()
  await expect(app.button('Create your first team')).toBeVisible()
}

test('acceptance check 10: an offline edit survives a restart and reaches a second device', async ({
  app,
  secondApp,
}) => {
  await openSprint(secondApp)
  await openSprint(app)
  await setAirplaneMode(app, true)
  await enterNumber(app, 'Capacity for Asha', '13')

  await app.page.reload()
  await expect(app.field('Capacity for Asha')).toHaveValue('13')
  await expect(secondApp.field('Capacity for Asha')).toHaveValue('10')

  await setAirplaneMode(app, false)
  await expect(secondApp.field('Capacity for Asha')).toHaveValue('13')
})

test('a remote change does not overwrite a field while it is typed in', async ({
  app,
  secondApp,
}) => {
  for (const device of [app, secondApp]) {
    await device.tab('Teams').click()
    await device.page.getByRole('button', { name: /Checkout/ }).click()
  }
  await app.field('Name of Asha').fill('Asha Ra')

  await secondApp.field('Name of Asha').fill('Remote')
  await secondApp.field('Name of Asha').blur()

  // The accessible name follows the stored name, which shows that the change has arrived.
  await expect(app.field('Name of Remote')).toHaveValue('Asha Ra')
  await app.page.keyboard.type('o')
  await app.field('Name of Remote').blur()
  await expect(secondApp.field('Name of Asha Rao')).toHaveValue('Asha Rao')
})

test('an open sprint that another device deletes says so', async ({ app, secondApp }) => {
  await openSprint(app)
  await openSprint(secondApp)

  await secondApp.tap('More actions')
  await confirmDeletion(secondApp, 'Delete')

  await expect(app.text('This sprint was deleted')).toBeVisible()
})

test.describe('Settings', () => {
  test('makes no request to Firebase while signed out', async ({ app, baseURL }) => {
    const urls = []
    app.page.on('request', (request) => urls.push(request.url()))
    await app.open({ path: '/settings' })

    await app.tap('Sign in with Google')
    await expect(app.dialog('Test login')).toBeVisible()

    expect(urls.filter((url) => !url.startsWith(baseURL))).toEqual([])
  })

  test('stays signed out without an error after a cancelled sign-in', async ({ app }) => {
    await app.open({ path: '/settings' })

    await app.tap('Sign in with Google')
    await app.tap('Cancel')

    await expect(getSyncStatus(app.page)).toContainText(SIGNED_OUT_MESSAGE)
    await expect(app.button('Sign in with Google')).toBeEnabled()
    await expect(app.alert()).toHaveCount(0)
  })

  test('reports an unreachable sign-in and stays signed out', async ({ app }) => {
    await app.open({ edits: PLAN })
    await connectToEmulators(app.page)
    await blockRequests(app, AUTH_REQUESTS)

    await app.tap('Sign in with Google')
    await chooseTestLogin(app.page, createTestEmail())

    await expect(app.alert()).toContainText('The server could not be reached')
    await expect(getSyncStatus(app.page)).toContainText(SIGNED_OUT_MESSAGE)
    await expectNoAxeViolations(app.page)
  })

  test('counts the changes that wait while offline', async ({ app, email }) => {
    await expect(app.text(email)).toBeVisible()
    await setAirplaneMode(app, true)
    await app.radio('Dark').click()
    await expect(getSyncStatus(app.page)).toHaveText(/Offline.*1 change waiting/)

    await setAirplaneMode(app, false)
    await expect(getSyncStatus(app.page)).toHaveText(/Up to date.*Synced at 12:\d\d/)
    await expectNoAxeViolations(app.page)
  })

  test('offers Retry while Firestore is unreachable', async ({ app, email }) => {
    await blockRequests(app, FIRESTORE_REQUESTS)
    await app.page.reload()
    await expect(app.text(email)).toBeVisible()
    await expect(getSyncStatus(app.page)).toContainText('Cannot sync right now', {
      timeout: 60_000,
    })
    await expectNoAxeViolations(app.page)

    await app.tap('Retry')
    await app.page.unroute(FIRESTORE_REQUESTS)
    await expect(getSyncStatus(app.page)).toContainText('Up to date', { timeout: 60_000 })
  })
})

test('a second account gets none of the first one’s plans', async ({ app, secondApp }) => {
  await app.tap('Sign out')
  await app.tap('Sign in with Google')
  await chooseTestLogin(app.page, createTestEmail())
  await expect(app.dialog('These plans belong to another account')).toBeVisible()
  await expectNoAxeViolations(app.page)

  await app.tap('Erase this device')
  await waitUntilSynced(app.page)

  await expectNoPlans(app)
  await openSprint(secondApp)
  await expect(secondApp.field('Capacity for Asha')).toHaveValue('10')
})

test.describe('Delete all data', () => {
  test('erases only this device while signed out, and keeps Pro', async ({ app }) => {
    await app.open({ edits: PLAN, pro: true, path: '/settings' })
    await expect(app.text('From this device only')).toBeVisible()

    await confirmDeletion(app, 'Delete all data')
    await app.page.reload()

    await expect(app.text('Loadline Pro')).toBeVisible()
    await expectNoPlans(app)
  })

  test('erases every device while signed in', async ({ app, secondApp }) => {
    await expect(app.text('From your account and all your devices')).toBeVisible()

    await confirmDeletion(app, 'Delete all data')

    await expectNoPlans(app)
    await expectNoPlans(secondApp)
  })

  test('asks a device with unsent edits, which can keep its plans', async ({ app, secondApp }) => {
    await setAirplaneMode(secondApp, true)
    await secondApp.radio('Dark').click()
    await confirmDeletion(app, 'Delete all data')
    await expect(app.dialog('Delete all data?')).toBeHidden()
    await waitUntilSynced(app.page)
    await expectNoPlans(app)

    await setAirplaneMode(secondApp, false)
    await expect(secondApp.text('Erasing loses 1 change that never synced.')).toBeVisible()
    await expectNoAxeViolations(secondApp.page)
    await secondApp.tap('Keep these plans')

    await openSprint(app)
    await expect(app.field('Capacity for Asha')).toHaveValue('10')
  })
})

test('Delete account signs out every device and keeps the plans on them', async ({
  app,
  secondApp,
  email,
}) => {
  await confirmDeletion(app, 'Delete account')
  await chooseTestLogin(app.page, email)

  for (const device of [app, secondApp]) {
    await expect(getSyncStatus(device.page)).toContainText(SIGNED_OUT_MESSAGE, { timeout: 60_000 })
    await openSprint(device)
    await expect(device.field('Capacity for Asha')).toHaveValue('10')
  }
})
