import { readFileSync } from 'node:fs'
import { aMember, anAllocation, aSprint, aTeam } from '../builders'
import { expect } from './app'
import { waitUntilSynced } from './devices'
import { downloadFile } from './downloads'
import { test } from './syncFixtures'

const FORMAT_1_BACKUP = readFileSync('test/fixtures/format1/backup.json', 'utf8')
const edits = [aTeam(), aMember('Asha'), aMember('Ben'), aSprint(), anAllocation('asha', 10)]

const chooseBackup = (app, contents) => app.chooseFile(/^Restore a backup/, 'backup.json', contents)

/** Saves a backup, changes Asha's role, deletes Ben, and opens the backup. */
async function openOutdatedBackup(app) {
  await app.open({ path: '/settings', edits })
  const { bytes } = await downloadFile(app, /^Back up everything/)
  await app.page.goto('/team/team')
  await app.field('Role of Asha').fill('Lead')
  await app.tap('Delete Ben')
  await expect(app.field('Role of Ben')).toBeHidden()
  await app.page.goto('/settings')
  await chooseBackup(app, bytes)
}

test('a restore brings back a deleted member and keeps a later edit', async ({ app, page }) => {
  await openOutdatedBackup(app)
  await expect(app.dialog('Restore a backup')).toContainText(
    /Comes back.*1 member.*Ben.*Different on this device.*Asha/,
  )
  await app.tap('Restore')
  await expect(app.toast()).toContainText('Backup restored')
  await page.goto('/team/team')
  await expect(app.field('Role of Ben')).toHaveValue('Engineer')
  await expect(app.field('Role of Asha')).toHaveValue('Lead')
})

test('a restore replaces a later edit when asked to', async ({ app, page }) => {
  await openOutdatedBackup(app)
  await app.toggle(/^Replace/).click()
  await app.tap('Restore and replace')
  await expect(app.toast()).toContainText('Backup restored')
  await page.goto('/team/team')
  await expect(app.field('Role of Asha')).toHaveValue('Engineer')
})

test('a backup with one invalid record restores nothing', async ({ app }) => {
  await app.open({ path: '/settings' })
  await chooseBackup(app, FORMAT_1_BACKUP.replace('"estimate": 16', '"estimate": -16'))
  await expect(app.alert()).toContainText(/Nothing was restored.*“tasks”.*estimate/)
  await app.tab('Dashboard').click()
  await expect(app.button('Create your first team')).toBeVisible()
})

test.describe('while signed in', () => {
  test('a restore reaches a second device', async ({ app, secondApp }) => {
    await chooseBackup(app, FORMAT_1_BACKUP)
    await app.tap('Restore')
    await waitUntilSynced(app.page)

    await secondApp.tab('Sprints').click()
    await secondApp.tap(/^Sprint 2/)
    await expect(secondApp.field('Planned load for Asha')).toHaveValue('9.5')
  })
})
