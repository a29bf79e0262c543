import { test as base, expect } from '@playwright/test'
import { NOW, tablesOf } from '../builders'
import { PRO_STORAGE, seedLocalStorage, serializeTables } from '../seedStorage'
import { serve } from '../serve'

export { expect }

/** The dev build in one page, with its controls found by role and name. */
export function driver(page) {
  const byRole =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true })
  const app = {
    page,
    button: byRole('button'),
    field: byRole('textbox'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    toggle: byRole('switch'),
    tab: byRole('tab'),
    heading: byRole('heading'),
    group: byRole('group'),
    bar: byRole('progressbar'),
    dialog: byRole('dialog'),
    toast: () => page.getByRole('status'),
    alert: () => page.getByRole('alert'),
    text: (text, within = page) => within.getByText(text).filter({ visible: true }),
    tap: (name, within = page) => app.button(name, within).click(),

    /**
     * Opens the app on a device that holds these edits. Its clock starts at `now` and runs on;
     * null leaves the real clock. A reload keeps whatever the test has changed since.
     */
    async open({ path = '/', edits = null, pro = false, now = NOW, storage = {} } = {}) {
      const records = edits && serializeTables(tablesOf(edits, now ?? Date.now()))
      if (now !== null) await page.clock.install({ time: now })
      await seedLocalStorage(page, { ...records, ...(pro && PRO_STORAGE), ...storage })
      await page.goto(path)
    },

    /** Answers the file chooser that a button opens. */
    async chooseFile(button, name, contents) {
      const chooser = page.waitForEvent('filechooser')
      await app.tap(button)
      await (
        await chooser
      ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) })
    },
  }
  return app
}

export const test = base.extend({
  /** The web export under test. */
  buildDirectory: ['dev/dist', { option: true, scope: 'worker' }],
  site: [
    async ({ buildDirectory }, provide) => {
      const site = await serve(buildDirectory)
      await provide(site)
      site.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),

  /** Console errors that a test brings about on purpose. Any other fails it. */
  expectedErrors: [null, { option: true }],

  /** Makes a driver for a page, whose console is watched. */
  watch: async ({ expectedErrors }, provide) => {
    const errors = []
    await provide((page) => {
      page.on('pageerror', (error) => errors.push(error.message))
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`)
      })
      return driver(page)
    })
    expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([])
  },

  app: ({ page, watch }, provide) => provide(watch(page)),
})
