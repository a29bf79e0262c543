import { sampleEdits, sampleId } from '../../dev/sampleData'
import { TODAY } from '../builders'
import { expect } from './app'

const sprintPath = `/sprints/${sampleId('Sprint 24')}`
const teamPath = `/team/${sampleId('Checkout')}`

export const SAMPLE_EDITS = sampleEdits(TODAY)

/** Every screen, with the names of the buttons that open its sheets and dialogs. */
export const SCREENS = [
  { name: 'Dashboard', path: '/' },
  { name: 'Dashboard, empty', path: '/', empty: true },
  { name: 'Sprints', path: '/sprints', sheetButtons: ['New sprint'] },
  { name: 'Sprints, empty', path: '/sprints', empty: true },
  {
    name: 'Sprint Detail',
    path: sprintPath,
    sheetButtons: ['Change dates', 'More actions', /^Assign to/],
  },
  { name: 'Sprint Detail on Free', path: sprintPath, pro: false },
  { name: 'Edit sprint', path: `${sprintPath}?sheet=edit` },
  { name: 'Calculate capacity', path: `${sprintPath}?sheet=calculate` },
  { name: 'Availability', path: `${sprintPath}/availability` },
  { name: 'Burndown', path: `${sprintPath}/burndown` },
  { name: 'Wrap up', path: `/sprints/${sampleId('Sprint 23')}/wrap-up` },
  { name: 'Share', path: `${sprintPath}?sheet=share` },
  { name: 'Rebalance', path: `${sprintPath}?sheet=rebalance` },
  { name: 'Assign the rest', path: `${sprintPath}?sheet=assign` },
  { name: 'Import', path: '/import' },
  { name: 'Task Edit', path: `/task/${sampleId('Refund webhooks')}`, sheetButtons: [/^Sprint:/] },
  { name: 'Backlog', path: '/backlog', sheetButtons: [/^Status of/, 'Everyone'] },
  { name: 'Backlog, empty', path: '/backlog', empty: true },
  { name: 'Unassigned', path: '/unassigned' },
  { name: 'Teams', path: '/teams' },
  { name: 'New team', path: '/team', empty: true },
  { name: 'Team Detail', path: teamPath, sheetButtons: ['Paste a list', 'Delete team'] },
  {
    name: 'Calendar',
    path: `${teamPath}/calendar`,
    sheetButtons: [/^Working week/, 'New holiday', 'New time off'],
  },
  {
    name: 'Schedule',
    path: `/member/${sampleId('Ben')}`,
    sheetButtons: [/^Working week/, 'Add to another team'],
  },
  { name: 'History', path: `${teamPath}/history` },
  { name: 'Paywall', path: '/pro', pro: false },
  { name: 'Settings', path: '/settings', sheetButtons: [/^Delete all data/] },
  { name: 'Your data', path: '/privacy' },
  { name: 'Not found', path: '/no/such/page' },
]

/** Waits until the last heading has the same position in two consecutive polls. */
async function waitForStableLayout(page) {
  const heading = page.getByRole('heading').last()
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0)
  await heading.waitFor()
  await page.evaluate(() => document.fonts.ready)
  let previousTop = null
  await expect
    .poll(async () => {
      const { y: top } = await heading.boundingBox()
      const isStable = top === previousTop
      previousTop = top
      return isStable
    })
    .toBe(true)
}

/** Opens `screen` and then each of its sheets, and awaits `inspect(viewName)` on each view. */
export async function visitViews(app, screen, edits, inspect) {
  const { name, path, empty = false, pro = true, sheetButtons = [] } = screen
  await app.open({ path, pro, edits: empty ? null : edits })
  await waitForStableLayout(app.page)
  await inspect(name)
  for (const buttonName of sheetButtons) {
    await app.button(buttonName).first().click()
    await expect(app.button('Close', app.page.getByRole('dialog'))).toBeInViewport()
    await waitForStableLayout(app.page)
    await inspect(`${name}: ${buttonName}`)
    await app.page.keyboard.press('Escape')
    await expect(app.page.getByRole('dialog')).toHaveCount(0)
  }
}
