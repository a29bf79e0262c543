import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { downloadFile } from './downloads'

const path = '/sprints/sprint'
const edits = [aTeam(), aMember('Asha'), aSprint(), anAllocation('asha', 10, 12)]

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

test('Copy puts the plan on the clipboard on Free', async ({ app, page }) => {
  await app.open({ path, edits })
  await app.tap('Share')
  await app.tap('Copy')
  await expect(app.toast()).toContainText('Plan copied')
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Sprint 1 · Checkout · 1 Mar – 12 Mar\nPlanned 12 of 10 pts\n\nAsha: 12 of 10 pts (120%) ⚠ over by 2 pts',
  )
})

test('the downloaded CSV imports back with no change', async ({ app }) => {
  const tasks = [aTask('=SUM(A1)', 3, { assigneeId: 'asha' }), aTask('Total', 3)]
  await app.open({ path, edits: [...edits, ...tasks], pro: true })
  await app.tap('Share')
  await app.radio('CSV').click()
  const { name, bytes } = await downloadFile(app, 'Download CSV')
  expect(name).toBe('Sprint-1-tasks.csv')
  expect(bytes.toString()).toMatch(/^\ufeff"Title".*\r\n"'=SUM\(A1\)",3,"Asha"/)

  await app.tap('Close')
  await app.tap('Import')
  await app.chooseFile('Choose a file', name, bytes)
  await expect(app.text('Already up to date · 2 unchanged')).toBeVisible()
})
