import { edit } from '@/utils/edits/recordEdits'
import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { getTaskTitles } from './locators'

const path = '/sprints/sprint'
const listNumbers = (count) => Array.from({ length: count }, (_, index) => index + 1)

/** Each member has a capacity of 10 hours. Tasks of 1 hour are assigned round-robin. */
const buildEdits = ({ memberCount, taskCount }) => [
  aTeam(),
  aSprint({ unit: 'hours' }),
  ...listNumbers(memberCount).flatMap((number) => [
    aMember(`Member ${number}`, { id: `member-${number}`, sortIndex: number }),
    anAllocation(`member-${number}`, 10),
  ]),
  ...listNumbers(taskCount).map((number, index) =>
    aTask(`Task ${number}`, 1, { assigneeId: `member-${(index % memberCount) + 1}` }),
  ),
]
const SMALL_EDITS = buildEdits({ memberCount: 2, taskCount: 5 })
const LARGE_EDITS = buildEdits({ memberCount: 30, taskCount: 60 })

const getTop = async (locator) => (await locator.boundingBox()).y

async function submitText(field, text) {
  await field.fill(text)
  await field.press('Enter')
}

for (const width of [390, 1280]) {
  test.describe(`a large sprint at ${width} px`, () => {
    test.use({ viewport: { width, height: 844 } })
    test.beforeEach(({ app }) => app.open({ path, pro: true, edits: LARGE_EDITS }))

    test('scrolls to a task from quick add', async ({ app }) => {
      await submitText(app.field('New task title'), 'Login')
      await expect(app.button('Rename Login')).toBeInViewport({ ratio: 1 })
    })

    test('shows the tasks of a tapped person', async ({ app }) => {
      await app.tap(/^Show tasks of Member 2,/)
      await expect(getTaskTitles(app)).toHaveText(['Task 2', 'Task 32'])
      await expect(app.button('Rename Task 32')).toBeInViewport()
    })

    test('has its capacity tools on the first screen', async ({ app }) => {
      await expect(app.button('Calculate capacity')).toBeInViewport()
    })
  })
}

test.describe('the Tasks link', () => {
  test('scrolls past rows that were never rendered', async ({ app }) => {
    await app.open({ path, pro: true, edits: LARGE_EDITS })
    await app.tap('Jump to Tasks')
    await expect(app.heading('Tasks · 60')).toBeInViewport()
    await expect(app.button('Rename Task 8')).toBeInViewport()
  })

  test('does not undo a scroll that follows it', async ({ app, page }) => {
    await app.open({ path, pro: true, edits: LARGE_EDITS })
    await app.tap('Jump to Tasks')
    await expect(app.button('Rename Task 8')).toBeInViewport()
    await expect(async () => {
      await page.mouse.wheel(0, 1000)
      await expect(app.button('Rename Task 60')).toBeInViewport({ timeout: 500 })
    }).toPass({ timeout: 20_000 })
  })

  test('allows for rows that have changed height', async ({ app }) => {
    await app.open({ path, pro: true, edits: buildEdits({ memberCount: 8, taskCount: 30 }) })
    await app.tap('Calculate capacity')
    await app.tap('Calculate')
    await app.tap('Jump to Tasks')
    await expect.poll(() => getTop(app.heading('Tasks · 30'))).toBeLessThan(120)
  })
})

test('quick add names the task in its toast', async ({ app }) => {
  await app.open({ path, pro: true, edits: SMALL_EDITS })
  await submitText(app.field('New task title'), 'Login')
  await expect(app.toast()).toContainText('Added “Login”')
})

test('quick add clears a filter that would hide the task', async ({ app }) => {
  await app.open({ path, pro: true, edits: SMALL_EDITS })
  await app.tap(/^Show tasks of Member 2,/)
  await submitText(app.field('New task title'), 'Login')
  await expect(app.button('Rename Login')).toBeInViewport()
})

test('the Backlog scrolls to a task from quick add', async ({ app }) => {
  const edits = listNumbers(100).map((number) => aTask(`Task ${number}`, 1, { sprintId: null }))
  await app.open({ path: '/backlog', pro: true, edits })
  await submitText(app.field('New task title'), 'Login')
  await expect(app.button('Rename Login')).toBeInViewport({ ratio: 1 })
})

test('Team Detail scrolls to a new member', async ({ app }) => {
  await app.open({ path: '/team/team', pro: true, edits: LARGE_EDITS })
  await submitText(app.field('New member name'), 'Zoe')
  await expect(app.field('Role of Zoe')).toBeInViewport()
})

test('"Paste a list" saves the typed name of a new team', async ({ app }) => {
  await app.open({ path: '/team' })
  await app.field('Team name').fill('Payments')
  // A dispatched click leaves the focus in the field, as a tap on a phone does.
  await app.button('Paste a list').dispatchEvent('click')
  await app.field('Names').fill('Asha\nBen')
  await app.tap('Add 2 members')
  await app.field('Role of Ben').waitFor()
  await app.page.goto('/teams')
  await expect(app.button(/Payments/)).toContainText('2 members')
})

test('capacity tools stay above the people while the first capacity is typed', async ({ app }) => {
  await app.open({ path, edits: [aTeam(), aSprint(), aMember('Asha')] })
  const field = app.field('Capacity for Asha')
  await field.click()
  const initialTop = await getTop(field)
  await field.fill('10')
  await expect(app.text('0 of 10 pts')).toBeVisible()
  expect(await getTop(field)).toBe(initialTop)
  expect(await getTop(app.button('Calculate capacity'))).toBeLessThan(initialTop)
})

test('a task row names its assignee on a wide screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 844 })
  await app.open({ path, pro: true, edits: SMALL_EDITS })
  await expect(app.button(/^Assignee of Task 2:/)).toContainText('Member 2')
})

test('the Planned bar shows load against capacity', async ({ app }) => {
  await app.open({ path, pro: true, edits: SMALL_EDITS })
  await expect(app.bar('Team utilization')).toHaveAttribute('aria-valuetext', '25%')
})

test('the read-only notice is on the first screen after a downgrade', async ({ app }) => {
  await app.open({ path, edits: LARGE_EDITS })
  await expect(app.text('Tasks are read-only on Free')).toBeInViewport()
})

test('a person row states the carried part of its load', async ({ app }) => {
  const fields = { sprintId: 'sprint', taskId: 'moved', assigneeId: 'member-1', estimate: 4 }
  await app.open({
    path,
    pro: true,
    edits: [...SMALL_EDITS, edit('carriedTasks', 'carried', fields)],
  })
  await expect(app.group('Member 1')).toContainText('4 h carried over')
  await expect(app.group('Member 2')).not.toContainText('carried over')
})
