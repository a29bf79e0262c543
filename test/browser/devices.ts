import type { Browser, BrowserContextOptions, Locator, Page } from '@playwright/test'
import { EMULATOR_ADDRESSES_KEY } from '../../dev/cloud/emulatorAddresses'
import { getEmulatorAddresses } from '../emulatorEnvironment'

// These helpers need the emulators of test/withEmulators.mjs, and work outside the test runner too.

export { createTestEmail } from '../emulatorEnvironment'

const SYNC_TIMEOUT_MS = 90_000

/** Opens a page with its own browser context and storage. Close it with `page.context().close()`. */
export async function openDevice(browser: Browser, options?: BrowserContextOptions): Promise<Page> {
  const context = await browser.newContext(options)
  return context.newPage()
}

/** The status row in Settings. */
export function getSyncStatus(page: Page): Locator {
  return page.getByRole('group', { name: 'Sync status' })
}

/** Settings must be the visible screen. */
export async function waitUntilSynced(page: Page, timeout = SYNC_TIMEOUT_MS): Promise<void> {
  await getSyncStatus(page).getByText('Up to date').waitFor({ timeout })
}

export async function chooseTestLogin(page: Page, email: string): Promise<void> {
  const picker = page.getByRole('dialog', { name: 'Test login' })
  await picker.getByRole('textbox').fill(email)
  await picker.getByRole('button', { name: 'Continue' }).click()
}

/** Points the app that is open in `page` at this run's emulators, and reloads it on Settings. */
export async function connectToEmulators(page: Page): Promise<void> {
  const item = { key: EMULATOR_ADDRESSES_KEY, value: JSON.stringify(getEmulatorAddresses()) }
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), item)
  await page.goto(new URL('/settings', page.url()).href)
}

/** Signs in the app that is open in `page`. It ends on Settings, synced with the account. */
export async function signIn(page: Page, email: string): Promise<void> {
  await connectToEmulators(page)
  await page.getByRole('button', { name: 'Sign in with Google' }).click()
  await chooseTestLogin(page, email)
  await waitUntilSynced(page)
}
