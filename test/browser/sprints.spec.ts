import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { getTaskTitles } from './locators'

const edits = [aTeam(), aMember('Asha'), aSprint(), anAllocation('asha', 10, 12)]

test.describe('the New sprint sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ path: '/sprints', edits })
    await app.tap('New sprint')
  })

  test('is prefilled with the next name and dates', async ({ app }) => {
    await expect(app.field('Sprint name')).toHaveValue('Sprint 2')
    await expect(app.field('Start date')).toHaveValue('2027-03-15')
    await expect(app.field('End date')).toHaveValue('2027-03-26')
  })

  test('rejects a name of 61 characters', async ({ app }) => {
    await app.field('Sprint name').fill('x'.repeat(61))
    await expect(app.alert()).toContainText('at most 60')
    await expect(app.button('Save')).toBeDisabled()
  })

  test('asks before discarding a typed name', async ({ app }) => {
    await app.field('Sprint name').fill('Launch')
    await app.tap('Close')
    await app.tap('Keep editing')
    await expect(app.field('Sprint name')).toHaveValue('Launch')
  })

  test('offers to open the saved sprint', async ({ app }) => {
    await app.tap('Save')
    await app.tap('Open')
    await expect(app.heading('Sprint 2')).toBeVisible()
  })
})

test('an Upcoming sprint becomes Active at midnight', async ({ app, page }) => {
  await app.open({ path: '/sprints', edits, now: new Date('2027-02-28T23:50').getTime() })
  const card = app.button(/^Sprint 1/)
  await expect(card).toHaveText(/Upcoming.*time\.1 over capacity$/)
  await page.clock.fastForward('10:00')
  await expect(card).toHaveText(/Active.*12 days left.*Needs attention/)
})

test('changing the unit of a sprint with capacities asks first', async ({ app }) => {
  await app.open({ path: '/sprints/sprint?sheet=edit', edits })
  await app.radio('Hours').click()
  await app.tap('Save')
  await expect(app.dialog('Change the unit?')).toContainText('Nothing is converted')
  await app.tap('Change unit')
  await expect(app.text('12 of 10 h')).toBeVisible()
})

test('tasks lock the unit and the team', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits: [...edits, aTask('Login', 1)], pro: true })
  await app.tap('More actions')
  await app.tap('Edit sprint')
  await expect(app.radio('Hours')).toBeDisabled()
  await expect(app.button('Team: Checkout')).toBeDisabled()
})

test('planned load is converted to tasks after an upgrade', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits, pro: true })
  await app.tap('Turn planned load into tasks')
  await expect(getTaskTitles(app)).toHaveText(['Planned work for Asha'])
  await expect(app.text('12 of 10 pts')).toBeVisible()
})

test('Sprint Detail warns when the total load exceeds the team capacity', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits })
  await expect(app.text('The work exceeds the team’s capacity by 2 pts')).toBeVisible()
})

test('deleting a sprint returns its unfinished tasks to the backlog', async ({ app }) => {
  const tasks = [aTask('Open', 1), aTask('Finished', 1, { status: 'done' })]
  await app.open({ path: '/sprints/sprint', edits: [...edits, ...tasks], pro: true })
  await app.tap('More actions')
  await app.tap('Delete')
  await expect(app.dialog('Delete Sprint 1?')).toContainText(
    '1 unfinished task returns to the backlog',
  )
  await app.tap('Delete')
  await app.tap('1 task in the backlog')
  await expect(getTaskTitles(app)).toHaveText(['Open'])
})
