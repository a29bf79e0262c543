import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { getTaskTitles } from './locators'

const sprintEdits = [
  aTeam(),
  aMember('Asha'),
  aMember('Ben'),
  aSprint(),
  aSprint({ id: 'hourly', name: 'Hourly', unit: 'hours' }),
  anAllocation('asha', 10),
  anAllocation('ben', 4),
]
const sprintTasks = [
  aTask('Login', 8, { assigneeId: 'asha' }),
  aTask('Search', 3, { status: 'inProgress' }),
  aTask('Export', 1, { assigneeId: 'ben' }),
]
const backlogTasks = [
  aTask('Café menu', 8, { sprintId: null, unit: 'hours' }),
  aTask('Cafe map', 2, { sprintId: null, unit: 'points' }),
  aTask('Other', 1, { sprintId: null, unit: 'points' }),
]

const openSprint = (app, tasks) =>
  app.open({ path: '/sprints/sprint', pro: true, edits: [...sprintEdits, ...tasks] })

test.describe('quick add', () => {
  test.beforeEach(({ app }) => openSprint(app, []))

  test('adds consecutive tasks for the selected assignee', async ({ app, page }) => {
    await app.tap('Assign to: Unassigned')
    await app.radio(/^Ben/).click()
    await app.field('New task title').click()
    for (const [title, estimate] of [
      ['One', '2'],
      ['Two', '3'],
    ]) {
      await page.keyboard.type(title)
      await page.keyboard.press('Tab')
      await page.keyboard.type(`${estimate}\n`)
    }
    await expect(app.toast()).toContainText('Ben is at 125% — over by 1 pt')
    await expect(getTaskTitles(app)).toHaveText(['One', 'Two'])
  })

  test('rejects an empty title', async ({ app }) => {
    await app.field('New task title').press('Enter')
    await expect(app.alert()).toHaveText('Enter a title.')
  })
})

test.describe('the task list', () => {
  test.beforeEach(({ app }) => openSprint(app, sprintTasks))

  test('renames a task inline', async ({ app, page }) => {
    await app.tap('Rename Search')
    await app.field('Title of Search').fill('Find')
    await page.keyboard.press('Enter')
    await expect(getTaskTitles(app)).toHaveText(['Login', 'Find', 'Export'])
  })

  test('shows free capacity in the assignee picker', async ({ app }) => {
    await app.tap('Assignee of Search: Unassigned')
    await expect(app.radio(/^Asha/)).toContainText('2 pts free · would go over')
    await expect(app.radio('Ben Engineer · 3 pts free')).toBeVisible()
  })

  test('assigns a task inline', async ({ app }) => {
    await app.tap('Assignee of Search: Unassigned')
    await app.radio(/^Ben/).click()
    await expect(app.group('Ben')).toContainText('100% · full')
  })

  test('filters by assignee', async ({ app }) => {
    await app.tap('Everyone')
    await app.radio('Asha').click()
    await expect(getTaskTitles(app)).toHaveText(['Login'])
  })

  test('filters by status', async ({ app }) => {
    await app.tap('Any status')
    await app.radio('In Progress').click()
    await expect(getTaskTitles(app)).toHaveText(['Search'])
  })

  test('offers to clear a filter that matches nothing', async ({ app }) => {
    await app.tap('Any status')
    await app.radio('Done').click()
    await app.tap('Show all tasks')
    await expect(getTaskTitles(app)).toHaveCount(3)
  })

  test('reorders tasks', async ({ app }) => {
    await app.tap('Reorder tasks')
    await app.tap('Move Export to the top')
    await app.tap('Move Login down')
    await app.tap('Done')
    await expect(getTaskTitles(app)).toHaveText(['Export', 'Search', 'Login'])
  })
})

test.describe('the Backlog', () => {
  test.beforeEach(({ app }) =>
    app.open({ path: '/backlog', pro: true, edits: [...sprintEdits, ...backlogTasks] }),
  )

  test('search ignores letter case and accents', async ({ app }) => {
    await app.field('Search the backlog').fill('CAFE')
    await expect(getTaskTitles(app)).toHaveText(['Café menu', 'Cafe map'])
  })

  test('moves several tasks after asking for estimates in the target unit', async ({ app }) => {
    await app.tap('Select tasks to move')
    await app.tap('Select all')
    await app.tap('Move 3 tasks')
    await app.radio(/^Sprint 1/).click()
    await expect(app.button('Move')).toBeDisabled()
    await app.field('Café menu').fill('3')
    await app.tap('Move')
    await expect(app.toast()).toContainText('3 tasks moved to Sprint 1')
    await app.page.goto('/sprints/sprint')
    await expect(app.text('6 pts unassigned')).toBeVisible()
  })
})

test.describe('Task Edit', () => {
  test.beforeEach(async ({ app }) => {
    await openSprint(app, sprintTasks)
    await app.tap('Edit Login')
  })

  test('rejects an estimate with two decimals', async ({ app }) => {
    await app.field('Estimate').fill('1.25')
    await expect(app.alert()).toHaveText('Use at most one decimal place.')
    await expect(app.button('Save')).toBeDisabled()
  })

  test('asks before discarding changes', async ({ app }) => {
    await app.field('Title').fill('Changed')
    await app.tap('Back')
    await app.tap('Keep editing')
    await expect(app.field('Title')).toHaveValue('Changed')
  })

  test('requires a new estimate for a sprint in another unit', async ({ app }) => {
    await app.tap('Sprint: Sprint 1')
    await app.radio(/^Hourly/).click()
    await expect(app.alert()).toContainText('planned in hours')
    await expect(app.button('Save')).toBeDisabled()
    await app.field('Estimate').fill('20')
    await app.tap('Save')
    await expect(getTaskTitles(app)).toHaveText(['Search', 'Export'])
    await app.page.goto('/sprints/hourly')
    await expect(app.text('20 of 0 h')).toBeVisible()
  })

  test('offers Undo after Delete, also from a changed form', async ({ app }) => {
    await app.field('Title').fill('Changed')
    await app.tap('Delete')
    await expect(getTaskTitles(app)).toHaveText(['Search', 'Export'])
    await app.tap('Undo')
    await expect(getTaskTitles(app)).toHaveText(['Login', 'Search', 'Export'])
  })
})
