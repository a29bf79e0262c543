import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { doubleTap } from './input'
import { getSprintCards, getTaskTitles } from './locators'

const getNoon = (date) => new Date(`${date}T12:00`).getTime()

const sprintEdits = [
  aTeam(),
  aMember('Asha'),
  aMember('Ben'),
  aSprint(),
  anAllocation('asha', 14, 12),
  anAllocation('ben', 9, 8),
]
// 20 points planned and 12 done.
const taskEdits = [
  aTask('Login', 12, { assigneeId: 'asha', status: 'done' }),
  aTask('Search', 5, { assigneeId: 'ben', status: 'inProgress' }),
  aTask('Export', 3, { assigneeId: 'ben', status: 'inProgress' }),
]

async function openWrapUp(app, options = {}) {
  const edits = [...sprintEdits, ...taskEdits]
  await app.open({
    path: '/sprints/sprint',
    now: getNoon('2027-03-15'),
    pro: true,
    edits,
    ...options,
  })
  await app.tap(/^Wrap up and plan the next/)
}

async function reloadOnDate(page, date) {
  await page.clock.setSystemTime(getNoon(date))
  await page.reload()
}

test('three sprints in a row each keep their own result', async ({ app, page }) => {
  await openWrapUp(app)
  await app.tap('Create next sprint')
  await app.tap(/^Status of Search/)
  await app.radio('Done').click()
  await expect(app.text('63% done')).toBeVisible()

  await reloadOnDate(page, '2027-03-29')
  await app.tap(/^Wrap up and plan the next/)
  await app.toggle(/^Archive Sprint 2/).click()
  await app.tap('Create next sprint')
  await app.tap(/^Status of Export/)
  await app.radio('Done').click()
  await expect(app.text('100% done')).toBeVisible()

  await reloadOnDate(page, '2027-04-12')
  await app.tap(/^Wrap up and plan the next/)
  await app.tap('Create next sprint')
  await expect(app.heading('Sprint 4')).toBeVisible()
  await expect(app.text('This team usually finishes 3 to 12 pts')).toBeVisible()

  await app.tap('More actions')
  await app.tap('Team history')
  await expect(app.button(/^Sprint \d · /)).toContainText([
    '0 pts planned, 0 done so far, capacity 23',
    '3 pts planned, 3 done, capacity 23',
    '8 pts planned, 5 done, capacity 23',
    '20 pts planned, 12 done, capacity 23',
  ])
})

test('two taps lead from an Ended sprint to the next, with capacities and tasks', async ({
  app,
}) => {
  await openWrapUp(app)
  await app.tap('Create next sprint')
  await expect(app.heading('Sprint 2')).toBeVisible()
  await expect(app.field('Capacity for Asha')).toHaveValue('14')
  await expect(app.field('Capacity for Ben')).toHaveValue('9')
  await expect(getTaskTitles(app)).toHaveText(['Search', 'Export'])
})

test('a double tap creates one sprint', async ({ app, page }) => {
  await openWrapUp(app)
  await doubleTap(app.button('Create next sprint'))
  await expect(app.heading('Sprint 2')).toBeVisible()
  await page.goto('/sprints')
  await expect(getSprintCards(app)).toHaveText([/^Sprint 2/, /^Sprint 1/])
})

test('the old sprint still reads 60% after its tasks are carried', async ({ app, page }) => {
  await openWrapUp(app)
  await app.tap('Create next sprint')
  await expect(app.heading('Sprint 2')).toBeVisible()
  await page.goto('/sprints')
  await expect(getSprintCards(app).last()).toHaveText(/^Sprint 1.*60% done/)
})

test('a wrapped-up sprint no longer offers the wrap-up', async ({ app, page }) => {
  await openWrapUp(app)
  await app.tap('Create next sprint')
  await expect(app.heading('Sprint 2')).toBeVisible()
  await page.goto('/sprints/sprint')
  await expect(app.heading('Sprint 1')).toBeVisible()
  await expect(app.button(/^Wrap up/)).toBeHidden()
})

test('the Dashboard links to the wrap-up until it is done', async ({ app }) => {
  await app.open({ edits: [...sprintEdits, ...taskEdits], now: getNoon('2027-03-15'), pro: true })
  await app.tap(/^Wrap up Sprint 1/)
  await app.tap('Create next sprint')
  await expect(app.heading('Sprint 2')).toBeVisible()
  await app.tap('Back')
  await expect(app.heading('Active now')).toBeVisible()
  await expect(app.button(/^Wrap up/)).toBeHidden()
})

test('New sprint inherits calculated capacity', async ({ app }) => {
  const edits = [aTeam(), aMember('Asha'), aSprint({ unit: 'hours', calculated: true })]
  await app.open({ edits, now: getNoon('2027-03-15') })
  await app.tap('Plan a sprint')
  await app.tap('Save')
  await app.tap('Open')
  await expect(app.field('Capacity for Asha')).toHaveValue('80')
})

test('a ticket that the next sprint already has is not carried', async ({ app }) => {
  const ticket = { source: 'Jira', key: 'PAY-2' }
  const edits = [
    ...sprintEdits,
    aSprint({ id: 'next', name: 'Sprint 2', startDate: '2027-03-15', endDate: '2027-03-26' }),
    aTask('Search', 5, { ...ticket, sprintId: 'next' }),
    aTask('Search', 5, ticket),
    aTask('Export', 3),
  ]
  await openWrapUp(app, { edits })
  await expect(app.text('Already in the next sprint')).toBeVisible()
  await app.tap('Carry over 1 task')
  await expect(app.heading('Sprint 2')).toBeVisible()
  await expect(getTaskTitles(app)).toHaveText(['Search', 'Export'])
})

test('Undo returns to the old sprint with its tasks', async ({ app }) => {
  await openWrapUp(app)
  await app.tap('Create next sprint')
  await app.tap('Undo')
  await expect(app.heading('Sprint 1')).toBeVisible()
  await expect(getTaskTitles(app)).toHaveText(['Login', 'Search', 'Export'])
})

test('a carried task takes its new estimate', async ({ app }) => {
  await openWrapUp(app)
  await app.field('New estimate for Search').fill('1,5')
  await app.tap('Create next sprint')
  await expect(app.text('4.5 of 23 pts')).toBeVisible()
})

test('an invalid estimate disables the submit button', async ({ app }) => {
  await openWrapUp(app)
  await app.field('New estimate for Search').fill('1.25')
  await expect(app.text('Use at most one decimal place.')).toBeVisible()
  await expect(app.button('Create next sprint')).toBeDisabled()
})

test('one task can go to the backlog while the other is carried', async ({ app, page }) => {
  await openWrapUp(app)
  await app.tap('Carry: Export')
  await app.radio('Send to the backlog').click()
  await app.tap('Create next sprint')
  await expect(getTaskTitles(app)).toHaveText(['Search'])
  await page.goto('/backlog')
  await expect(getTaskTitles(app)).toHaveText(['Export'])
})

test('a next sprint in another unit requires new estimates', async ({ app }) => {
  await openWrapUp(app)
  await app.tap('Edit next sprint')
  await app.radio('Hours').click()
  await expect(app.alert()).toHaveText('2 tasks need an estimate in hours.')
  await app.field('New estimate for Search').fill('16')
  await app.field('New estimate for Export').fill('4')
  await app.tap('Create next sprint')
  await expect(app.text('20 of 0 h')).toBeVisible()
})

test('leaving with a typed estimate asks for confirmation', async ({ app, page }) => {
  await openWrapUp(app)
  await app.field('New estimate for Search').fill('2')
  await app.tap('Back')
  await expect(page.getByRole('heading', { name: /^Discard/ })).toBeVisible()
})

test('tasks are carried into an existing next sprint', async ({ app }) => {
  const nextSprint = aSprint({
    id: 'next',
    name: 'Launch',
    startDate: '2027-03-15',
    endDate: '2027-03-19',
  })
  await openWrapUp(app, { edits: [...sprintEdits, ...taskEdits, nextSprint] })
  await app.tap('Carry over 2 tasks')
  await expect(app.heading('Launch')).toBeVisible()
  await expect(getTaskTitles(app)).toHaveText(['Search', 'Export'])
})

test('"Plan next sprint" in an Active sprint copies capacities and no tasks', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', pro: true, edits: [...sprintEdits, ...taskEdits] })
  await app.tap('More actions')
  await app.tap('Plan next sprint')
  await app.tap('Create next sprint')
  await expect(app.heading('Sprint 2')).toBeVisible()
  await expect(app.text(/^0 of 23 pts/)).toBeVisible()
})

test.describe('on Free', () => {
  const earlierSprint = aSprint({
    id: 'earlier',
    name: 'Pilot',
    startDate: '2027-02-15',
    endDate: '2027-02-26',
  })

  test('a double tap creates the second sprint without opening the Paywall', async ({ app }) => {
    await openWrapUp(app, { pro: false, edits: sprintEdits })
    await doubleTap(app.button('Create next sprint'))
    await expect(app.heading('Sprint 2')).toBeVisible()
    await expect(app.field('Capacity for Asha')).toHaveValue('14')
  })

  test('the third sprint is created after a purchase', async ({ app }) => {
    await openWrapUp(app, { pro: false, edits: [...sprintEdits, earlierSprint] })
    await app.tap('Create next sprint')
    await app.tap('Purchase')
    await expect(app.heading('Sprint 2')).toBeVisible()
  })

  test('a sprint can be archived at the limit without a next sprint', async ({ app }) => {
    await openWrapUp(app, { pro: false, edits: [...sprintEdits, earlierSprint] })
    await app.tap(/^Sprint 2/)
    await app.radio('No next sprint').click()
    await app.toggle(/^Archive Sprint 1/).click()
    await app.tap('Finish wrap-up')
    await expect(app.button('Unarchive')).toBeVisible()
  })

  test('tasks from a lapsed subscription stay in the old sprint', async ({ app }) => {
    await openWrapUp(app, { pro: false })
    await expect(app.text('2 unfinished tasks will not move')).toBeVisible()
    await app.tap('Create next sprint')
    await expect(app.heading('Sprint 2')).toBeVisible()
    await expect(app.text(/^Search$/)).toHaveCount(0)
  })
})
