import { test as base } from './app'
import { createTestEmail, openDevice, signIn } from './devices'

/** The Firestore SDK requests this image from Google after a connection error. */
const CONNECTIVITY_PROBE = /cleardot\.gif/

export function blockRequests({ page }, pattern) {
  return page.route(pattern, (route) => route.abort('internetdisconnected'))
}

export const test = base.extend({
  /** The options of `app.open` for the first device, such as `{ edits }`. */
  openOptions: [{}, { option: true }],
  // Logged for blocked requests, a slow first connection, and the token refresh of a deleted user.
  expectedErrors: /ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore|400.*securetoken/,
  // Chromium treats a page that `route.fulfill` served as public, and the emulators are on loopback.
  permissions: ['local-network-access'],
  /** `app` is open and signed in to a new account with this address. */
  email: async ({ app, openOptions }, provide) => {
    const email = createTestEmail()
    await app.open(openOptions)
    await blockRequests(app, CONNECTIVITY_PROBE)
    await signIn(app.page, email)
    await provide(email)
  },
  /** A second device on the same account. */
  secondApp: async ({ browser, baseURL, viewport, watch, email, openOptions }, provide) => {
    const secondApp = watch(await openDevice(browser, { baseURL, viewport }))
    await secondApp.open({ pro: openOptions.pro })
    await blockRequests(secondApp, CONNECTIVITY_PROBE)
    await signIn(secondApp.page, email)
    await provide(secondApp)
    await secondApp.page.context().close()
  },
})
