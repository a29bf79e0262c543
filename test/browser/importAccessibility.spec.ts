import { readFileSync } from 'node:fs'
import { settingsEdit } from '@/utils/edits/recordEdits'
import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { expectNoAxeViolations } from './axe'
import { findLayoutFaults } from './layoutFaults'

const LONG_NAME = 'W'.repeat(60)
const edits = [
  aTeam(),
  aMember('Asha'),
  aSprint({ name: LONG_NAME }),
  anAllocation('asha', 5),
  aTask('Login', 3, { source: 'Jira', key: 'A-1' }),
  aTask('Reset', 3, { source: 'Jira', key: 'A-9' }),
  settingsEdit({ defaultUnit: 'days' }),
]
const JIRA_EXPORT = `Issue key,Summary,Issue Type,Story Points,Assignee,Status,Sprint
A-1,Sign in,Story,8,Asha,Done,S1
A-2,${LONG_NAME},Story,XL,${LONG_NAME},${LONG_NAME},S1
A-3,Accounts,Epic,,,,
A-4,Audit,Story,1,,,S2`

// The viewport is tall enough for the virtualized review to render every kind of row.
test.use({ viewport: { width: 320, height: 2400 }, reducedMotion: 'reduce' })

async function expectAccessibleView({ page }, readyLocator) {
  await expect(readyLocator).toBeInViewport()
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme)
    await expectNoAxeViolations(page)
  }
  await expect.poll(() => page.evaluate(findLayoutFaults)).toEqual([])
}

test('each import step is accessible at 320 px', async ({ app }) => {
  await app.open({ path: '/import?sprintId=sprint', edits, pro: true })
  await expectAccessibleView(app, app.button('Paste'))
  await app.tap('Paste')
  await expectAccessibleView(app, app.field('Tasks'))
  await app.tap('Back')
  await app.chooseFile('Choose a file', 'Jira.csv', JIRA_EXPORT)
  await expectAccessibleView(app, app.text('Accounts'))
  for (const step of [/^Columns/, /^Statuses/, /^People/]) {
    await app.tap(step)
    await expectAccessibleView(app, app.heading(step))
    await app.tap('Back')
  }
})

test('the share sheet is accessible at 320 px', async ({ app }) => {
  await app.open({ path: '/sprints/sprint?sheet=share', edits, pro: true })
  await app.radio('CSV').click()
  await expectAccessibleView(app, app.button('Download CSV'))
})

test('the sheet for pasted names is accessible at 320 px', async ({ app }) => {
  await app.open({ path: '/team/team', edits })
  await app.tap('Paste a list')
  await app.field('Names').fill(`${LONG_NAME}, QA\nAsha`)
  await expectAccessibleView(app, app.button('Add 1 member'))
})

test('the restore sheet is accessible at 320 px', async ({ app }) => {
  await app.open({ path: '/settings', edits })
  await app.chooseFile(
    /^Restore a backup/,
    'backup.json',
    readFileSync('test/fixtures/format1/backup.json'),
  )
  await app.toggle(/^Replace/).click()
  await expectAccessibleView(app, app.button('Restore and replace'))
})
