import { suggestRebalance } from '@/utils/rebalance'
import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { buildSprintEdits } from '../rebalance/buildSprintEdits'
import { generateSprint, LONG_SEARCH_OPTIONS } from '../rebalance/generateSprint'
import { expect, test } from './app'
import { expectNoAxeViolations } from './axe'
import { doubleTap, pauseClock } from './input'

const TEAM_EDITS = [
  aTeam(),
  aSprint(),
  aMember('Asha', { role: 'Backend' }),
  aMember('Ben', { role: 'iOS' }),
  aMember('Carla', { role: 'Backend' }),
]

/** Asha holds 36 of 30. Ben has room for 6, and Carla, who holds 14, has no capacity entered. */
const MISSING_CAPACITY_EDITS = [
  ...TEAM_EDITS,
  anAllocation('asha', 30),
  anAllocation('ben', 20),
  aTask('Refund webhooks', 17, { assigneeId: 'asha', status: 'inProgress' }),
  aTask('Saved cards API', 8, { assigneeId: 'asha' }),
  aTask('Idempotency keys', 5.5, { assigneeId: 'asha' }),
  aTask('Retry captures', 5.5, { assigneeId: 'asha' }),
  aTask('Wallet sheet', 14, { assigneeId: 'ben' }),
  aTask('Tax rounding', 14, { assigneeId: 'carla' }),
]
const OVERBOOKED_EDITS = [...MISSING_CAPACITY_EDITS, anAllocation('carla', 24)]
const UNASSIGNED_EDITS = [
  ...OVERBOOKED_EDITS,
  aTask('Gift cards', 4),
  aTask('Decline messages', 7),
  aTask('Instalments', 13),
]

const openSprint = (app, edits) => app.open({ path: '/sprints/sprint', pro: true, edits })

async function openRebalance(app, edits = OVERBOOKED_EDITS) {
  await openSprint(app, edits)
  await app.tap('Rebalance')
}

async function openAssign(app) {
  await openSprint(app, UNASSIGNED_EDITS)
  await app.tap('Assign the rest')
}

const expectBarValue = (app, name, expectedValue) =>
  expect(app.bar(name)).toHaveAttribute('aria-valuetext', expectedValue)

test.describe('Rebalance', () => {
  test('previews the moves and the utilization before and after', async ({ app }) => {
    await openRebalance(app)
    await expect(app.text('1 move and everyone fits')).toBeVisible()
    await expect(app.text('8 pts · Asha to Carla')).toBeVisible()
    await expectBarValue(app, 'Asha, from 120% to', '93%')
    await expectBarValue(app, 'Carla, from 58% to', '92%')
  })

  test('fixes the sprint in two taps', async ({ app }) => {
    await openRebalance(app)
    await app.tap('Apply 1 move')
    await expectBarValue(app, 'Utilization of Asha', '93%')
    await expectBarValue(app, 'Utilization of Carla', '92%')
  })

  test('saves nothing on Cancel', async ({ app }) => {
    await openRebalance(app)
    await app.tap('Cancel')
    await expect(app.dialog('Rebalance')).toBeHidden()
    await expectBarValue(app, 'Utilization of Asha', '120%')
  })

  test('applies once on a double tap, so that Undo reverts it', async ({ app }) => {
    await openRebalance(app)
    await doubleTap(app.button('Apply 1 move'))
    await expectBarValue(app, 'Utilization of Asha', '93%')
    await app.tap('Undo')
    await expectBarValue(app, 'Utilization of Asha', '120%')
  })

  test('replans when a task is pinned and unpinned', async ({ app }) => {
    await openRebalance(app)
    await app.tap('Keep Saved cards API')
    await expect(app.text('8 pts · stays with Asha')).toBeVisible()
    await expect(app.text('2 moves and everyone fits')).toBeVisible()
    await app.tap('Unpin Saved cards API')
    await expect(app.text('1 move and everyone fits')).toBeVisible()
  })

  test('names who stays over when pinned tasks prevent a fix', async ({ app }) => {
    await openRebalance(app)
    await app.tap('Keep Saved cards API')
    await app.tap('Keep Idempotency keys')
    await expect(app.text('Asha is still over by 0.5 pts')).toBeVisible()
  })

  test('sends to the backlog what fits nobody of the same role', async ({ app }) => {
    await openRebalance(app)
    await app.tap('Keep Saved cards API')
    await app.toggle('Only within the same role').click()
    await expect(app.text('1 task (5.5 pts) goes to the backlog')).toBeVisible()
    await app.tap('Apply 2 moves')
    await expect(app.toast()).toContainText('2 tasks moved, 1 to the backlog')
    await app.page.goto('/backlog')
    await expect(app.text('Retry captures')).toBeVisible()
  })

  test('opens from the over-capacity toast', async ({ app }) => {
    await openSprint(app, OVERBOOKED_EDITS)
    await app.field('Capacity for Asha').fill('28')
    await app.tap('Rebalance', app.toast())
    await expectBarValue(app, 'Asha, from 129% to', '100%')
  })

  test('offers no moves in an Ended sprint', async ({ app }) => {
    const edits = [...OVERBOOKED_EDITS, aSprint({ endDate: '2027-03-02' })]
    await app.open({ path: '/sprints/sprint?sheet=rebalance', pro: true, edits })
    await expect(app.text('This sprint is over')).toBeVisible()
    await expect(app.button(/^Apply/)).toBeHidden()
  })

  for (const { description, options } of [
    { description: 'a sprint of 500 tasks', options: { seed: 1, memberCount: 50, taskCount: 500 } },
    { description: 'a search of several slices', options: LONG_SEARCH_OPTIONS },
  ]) {
    test(`applies the plan for ${description}`, async ({ app }) => {
      const input = generateSprint(options)
      await openRebalance(app, buildSprintEdits(input))
      await app.tap(`Apply ${suggestRebalance(input).moves.length} moves`)
      await expect(app.button('Undo')).toBeVisible()
      await expect(app.button('Rebalance')).toBeHidden()
    })
  }
})

test.describe('Rebalance with planned loads and no tasks', () => {
  test.beforeEach(async ({ app }) => {
    const edits = [
      ...TEAM_EDITS,
      anAllocation('asha', 10, 12),
      anAllocation('ben', 20, 5),
      anAllocation('carla', 5),
    ]
    await app.open({ path: '/sprints/sprint?sheet=rebalance', pro: true, edits })
    await expect(app.text('This sprint needs tasks first')).toBeVisible()
  })

  test('proposes moves after the conversion', async ({ app }) => {
    await app.tap('Turn planned load into tasks', app.dialog('Rebalance'))
    await expect(app.text('12 pts · Asha to Ben')).toBeVisible()
  })

  test('links to Import', async ({ app, page }) => {
    await app.tap('Import tasks')
    await expect(page).toHaveURL(/import.*sprint/)
    await expect(app.dialog('Rebalance')).toBeHidden()
  })
})

test.describe('a capacity that was never entered', () => {
  test.beforeEach(({ app }) => openRebalance(app, MISSING_CAPACITY_EDITS))

  const getCapacityField = (app) => app.field('Capacity for Carla', app.dialog('Rebalance'))

  test('is asked for first and used in the plan', async ({ app }) => {
    await getCapacityField(app).fill('24')
    await app.tap('Continue')
    await app.tap('Apply 1 move')
    await expectBarValue(app, 'Utilization of Carla', '92%')
  })

  for (const { text, expectedError } of [
    { text: '', expectedError: 'Enter a capacity, or 0 if they are away.' },
    { text: '1.25', expectedError: 'Use at most one decimal place.' },
  ]) {
    test(`cannot be "${text}"`, async ({ app }) => {
      await getCapacityField(app).fill(text)
      await app.tap('Continue')
      await expect(app.alert()).toHaveText(expectedError)
    })
  }

  test('is not discarded without confirmation', async ({ app }) => {
    await getCapacityField(app).fill('24')
    await app.tap('Close')
    await expect(app.dialog('Discard changes?')).toBeVisible()
  })

  test('leaves Apply disabled for the second tap of a double tap on Continue', async ({ app }) => {
    await getCapacityField(app).fill('24')
    await app.button('Continue').hover()
    await pauseClock(app.page)
    await app.tap('Continue')
    await expect(app.button('Apply 1 move')).toBeDisabled()
  })
})

test.describe('Assign the rest', () => {
  test.beforeEach(({ app }) => openAssign(app))

  test('assigns the tasks that fit and leaves the others in the sprint', async ({ app }) => {
    await expect(app.text('1 task (13 pts) stays unassigned')).toBeVisible()
    await app.tap('Assign 2 tasks')
    await expectBarValue(app, 'Utilization of Ben', '90%')
    await expectBarValue(app, 'Utilization of Carla', '88%')
    await expect(app.text('13 pts unassigned')).toBeVisible()
  })

  test('sends the tasks that fit nobody to the backlog and keeps the plan', async ({ app }) => {
    await app.tap('Send to the backlog')
    await expect(app.toast()).toContainText('1 task moved to the backlog')
    await expect(app.button('Assign 2 tasks')).toBeEnabled()
  })

  test('offers the backlog, with Undo, when nothing fits', async ({ app }) => {
    await app.tap('Assign 2 tasks')
    await app.tap('Assign the rest')
    await app.tap('Send to the backlog')
    await expect(app.dialog('Assign the rest')).toBeHidden()
    await expect(app.text('13 pts unassigned')).toBeHidden()
    await app.tap('Undo')
    await expect(app.text('13 pts unassigned')).toBeVisible()
  })

  test('leaves a skipped task unassigned', async ({ app }) => {
    await app.tap('Skip Gift cards')
    await app.tap('Assign 1 task')
    await expect(app.text('17 pts unassigned')).toBeVisible()
  })
})

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme })

    test('the preview has no axe violations', async ({ app }) => {
      await openRebalance(app)
      await app.tap('Keep Saved cards API')
      await app.toggle('Only within the same role').click()
      await expectNoAxeViolations(app.page)
    })

    test('the capacity form has no axe violations', async ({ app }) => {
      await openRebalance(app, MISSING_CAPACITY_EDITS)
      await app.tap('Continue')
      await expectNoAxeViolations(app.page)
    })
  })
}
