import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'

const edits = [
  aTeam(),
  aMember('Asha'),
  aMember('Ben'),
  aSprint(),
  anAllocation('asha', 10),
  aTask('Login', 8, { assigneeId: 'asha' }),
]

test('Enter adds a member with the default role and keeps the focus', async ({ app, page }) => {
  await app.open()
  await app.tap('Create your first team')
  await expect(app.field('Team name')).toBeFocused()
  await page.keyboard.type('Checkout\nAsha\nBen\nCarla\n')
  await expect(app.field('New member name')).toBeFocused()
  await expect(app.field(/^Name of/).last()).toHaveValue('Carla')
  await expect(app.field('Role of Asha')).toHaveValue('Team member')
})

test('a new team persists across a reload', async ({ app, page }) => {
  await app.open({ path: '/team' })
  await app.field('Team name').fill('Checkout')
  await app.field('New member name').fill('Ben')
  await app.tap('Add member')
  await app.field('Role of Ben').fill('iOS')
  await page.reload()
  await expect(app.field('Team name')).toHaveValue('Checkout')
  await expect(app.field('Role of Ben')).toHaveValue('iOS')
})

test('a swipe deletes a member', async ({ app, page }) => {
  await app.open({ path: '/team/team', edits })
  const { x, y } = await app.button('Delete Asha').boundingBox()
  await page.mouse.move(x + 20, y - 12)
  await page.mouse.down()
  await page.mouse.move(x - 220, y - 12, { steps: 12 })
  await page.mouse.up()
  await expect(app.toast()).toContainText('Asha deleted')
  await expect(app.field(/^Name of/)).toHaveValue('Ben')
})

test('Undo restores a deleted member with their capacity and tasks', async ({ app, page }) => {
  await app.open({ path: '/team/team', edits, pro: true })
  await app.tap('Delete Asha')
  await app.tap('Undo')
  await page.goto('/sprints/sprint')
  await expect(app.group('Asha')).toContainText('80%')
})

test('deleting a team with sprints cascades after a confirmation', async ({ app }) => {
  await app.open({ path: '/teams', edits })
  await app.tap(/^Checkout/)
  await app.tap('Delete team')
  await expect(app.dialog('Delete Checkout?')).toContainText('2 members, 1 sprint and 1 task')
  await app.tap('Delete')
  await expect(app.button('Create your first team')).toBeVisible()
  await app.page.goto('/sprints/sprint')
  await expect(app.heading('This sprint was deleted')).toBeVisible()
})
