import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { buildPastSprint } from '../historyBuilders'
import { expect, test } from './app'
import { expectNoAxeViolations } from './axe'

const teamEdits = [aTeam({ focusPercent: 70 }), aMember('Asha'), aMember('Ben'), aMember('Carla')]
// On day 3 of 10 working days, 4 of 34 points are done.
const activeSprintEdits = [
  aSprint(),
  anAllocation('asha', 20),
  aTask('Login', 4, { assigneeId: 'asha', status: 'done', doneOn: '2027-03-02' }),
  aTask('Search', 30, { assigneeId: 'asha', status: 'inProgress' }),
]
// 36 points in 45 person-days.
const threeWeekSprintEdits = buildPastSprint(1, 36, { startDate: '2027-02-08', assigneeId: 'asha' })

const getChart = (page, name) => page.getByRole('img', { name })

function openHistory(app, edits, pro = true) {
  return app.open({ path: '/team/team/history', pro, edits: [...teamEdits, ...edits.flat()] })
}

function openActiveSprint(app, { extraEdits = [], ...options } = {}) {
  const edits = [...teamEdits, ...threeWeekSprintEdits, ...activeSprintEdits, ...extraEdits]
  return app.open({ path: '/sprints/sprint', pro: true, edits, ...options })
}

test.describe('History', () => {
  test('averages velocities of 37, 47, 50 and 57 as 47.8', async ({ app }) => {
    await openHistory(
      app,
      [57, 50, 47, 37].map((velocity, index) => buildPastSprint(index + 1, velocity)),
    )
    await expect(app.group('Average velocity: 47.8 pts a sprint')).toBeVisible()
  })

  test('shows one unit at a time', async ({ app, page }) => {
    await openHistory(app, [buildPastSprint(2, 200, { unit: 'hours' }), buildPastSprint(1, 30)])
    await expect(getChart(page, /planned/)).toHaveAccessibleName(/^Past 1: 30 pts planned, 30 done/)
    await app.radio('Hours').click()
    await expect(getChart(page, /planned/)).toHaveAccessibleName(/^Past 2: 200 h planned, 200 done/)
    await expect(app.group('Average velocity: 200 h a sprint')).toBeVisible()
  })

  test('pages back to earlier sprints', async ({ app, page }) => {
    await openHistory(
      app,
      Array.from({ length: 8 }, (_, index) => buildPastSprint(index + 1, 10)),
    )
    await expect(app.heading('3–8 of 8 sprints')).toBeVisible()
    await app.tap('Earlier sprints')
    await expect(getChart(page, /^Past 8:/)).toBeVisible()
    await expect(app.button('Earlier sprints')).toBeDisabled()
  })

  test('names a member who is over capacity in consecutive sprints', async ({ app, page }) => {
    await openHistory(app, [
      threeWeekSprintEdits,
      anAllocation('asha', 30, 0, 'past-1'),
      activeSprintEdits,
    ])
    await expect(app.text('Asha is over capacity sprint after sprint')).toBeVisible()
    await expect(getChart(page, 'Utilization of Asha. Past 1: 120%, Sprint 1: 170%')).toBeVisible()
  })

  test('shows planned load and capacity on Free', async ({ app, page }) => {
    await openHistory(app, [threeWeekSprintEdits, anAllocation('asha', 30, 25, 'past-1')], false)
    await expect(getChart(page, /planned/)).toHaveAccessibleName(
      'Past 1: 25 pts planned, capacity 30',
    )
  })

  test('offers a new sprint when the team has none', async ({ app }) => {
    await openHistory(app, [])
    await app.tap('New sprint')
    await expect(app.field('Sprint name')).toHaveValue('Sprint 1')
  })
})

test.describe('the reality check', () => {
  test('states that it is based on one sprint', async ({ app }) => {
    await openActiveSprint(app)
    await expect(app.button(/^Reality check · from only 1 sprint/)).toContainText(
      'This team may finish about 24 pts with these people; you planned 34.',
    )
  })

  test('sets the capacity to 24 at 70% focus', async ({ app }) => {
    await openActiveSprint(app)
    await app.tap(/^Reality check/)
    await app.tap('Set points per day')
    await expect(app.text('34 of 24 pts')).toBeVisible()
  })

  test('is hidden on Free', async ({ app }) => {
    await openActiveSprint(app, {
      pro: false,
      extraEdits: [anAllocation('asha', 30, 25, 'past-1')],
    })
    await expect(app.field('Capacity for Asha')).toBeVisible()
    await expect(app.button(/^Reality check/)).toHaveCount(0)
  })
})

test.describe('the burndown', () => {
  test('drops on the day that a task is marked Done', async ({ app, page }) => {
    await openActiveSprint(app)
    await app.tap(/^Status of Search/)
    await app.radio('Done').click()
    await app.tap('Burndown · All done')
    await expect(getChart(page, /^Burndown/)).toHaveAccessibleName(
      'Burndown from 34 pts. 2 Mar: 30 left, ideal 27.2. 3 Mar: 0 left, ideal 23.8.',
    )
  })

  test('shows each member’s work left against capacity left', async ({ app }) => {
    await openActiveSprint(app, { path: '/sprints/sprint/burndown' })
    await expect(app.group('Asha')).toContainText('30 pts to do, capacity for 16')
  })

  test('requires Pro when opened by link', async ({ app }) => {
    await openActiveSprint(app, { path: '/sprints/sprint/burndown', pro: false })
    await expect(app.heading('This needs Pro')).toBeVisible()
  })
})

for (const colorScheme of ['light', 'dark']) {
  test(`the insight screens have no axe violations in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width: 320, height: 640 })
    const extraEdits = [
      anAllocation('asha', 30, 0, 'past-1'),
      aTask('Export', 3, { sprintId: 'past-1', assigneeId: 'asha' }),
      aTask('Import', 2, { sprintId: 'past-1' }),
    ]
    await openActiveSprint(app, { extraEdits })
    await app.tap(/^Reality check/)
    await expect(app.button('Not now')).toBeInViewport()
    await expectNoAxeViolations(page)

    await app.tap('Not now')
    await app.tap(/^Burndown/)
    await expect(getChart(page, /^Burndown/)).toBeVisible()
    await expectNoAxeViolations(page)

    await page.goto('/team/team/history')
    await expect(app.heading('History')).toBeVisible()
    await expectNoAxeViolations(page)

    await page.goto('/sprints/past-1/wrap-up')
    await expect(app.heading('Wrap up')).toBeVisible()
    await expectNoAxeViolations(page)
  })
}
