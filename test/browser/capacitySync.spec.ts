import { aMember, aSprint, aTask, aTeam } from '../builders'
import { expect } from './app'
import { test } from './syncFixtures'

// Both sprints run from Sunday 28 February to Thursday 11 March 2027.
const sprintFields = { startDate: '2027-02-28', endDate: '2027-03-11' }
const edits = [
  aTeam({ createdAt: 1 }),
  aMember('Asha'),
  aMember('Ben'),
  aSprint({ ...sprintFields, unit: 'hours' }),
  aTask('Login', 43.2, { assigneeId: 'asha' }),
  aTeam({ id: 'platform', name: 'Platform', createdAt: 2 }),
  aMember('Asha', { id: 'asha-platform', teamId: 'platform' }),
  aSprint({
    ...sprintFields,
    id: 'drill',
    name: 'Drill',
    teamId: 'platform',
    unit: 'days',
    calculated: true,
  }),
  aTask('Failover', 5.4, { sprintId: 'drill', assigneeId: 'asha-platform' }),
]

test.use({ openOptions: { edits, pro: true } })

async function openSprint(app) {
  await app.tab('Sprints').click()
  await app.tap(/^Sprint 1/)
}

async function expectCapacities(app, capacityByName) {
  for (const [name, capacity] of Object.entries(capacityByName)) {
    await expect(app.field(`Capacity for ${name}`)).toHaveValue(capacity)
  }
}

test('a Sunday-to-Thursday plan has the same figures on a second device', async ({
  app,
  secondApp,
}) => {
  await test.step('set the working week and a holiday', async () => {
    await app.tab('Teams').click()
    await app.tap(/^Checkout/)
    await app.tap(/^Calendar/)
    await app.tap(/^Working week/)
    await app.checkbox('Sunday').click()
    await app.checkbox('Friday').click()
    await app.tap('Save')
    await app.tap('New holiday')
    await app.field('Date').fill('2027-03-07')
    await app.tap('Save')
  })

  await test.step('give Ben half-length days', async () => {
    await app.tap(/^Ben/)
    await app.tap(/^Working week/)
    await app.field('Length of day %').fill('50')
    await app.tap('Save')
    await app.tap('Back')
  })

  await test.step('share Asha at 60% on each team', async () => {
    await app.tap(/^Asha/)
    await app.tap('Add to another team')
    await app.field('Share of Checkout %').fill('60')
    await app.field('Share of Platform %').fill('60')
    await app.tap('Save')
    for (const expectedHeading of ['Calendar', 'Team', 'Teams']) {
      await app.tap('Back')
      await expect(app.heading(expectedHeading)).toBeVisible()
    }
  })

  await test.step('calculate the capacities', async () => {
    await openSprint(app)
    await app.tap('Calculate capacity')
    await expectCapacities(app, { Asha: '43.2', Ben: '36' })
    await expect(app.group('Ben')).toContainText('10 working days − 1 holiday = 9 × 4 h = 36 h')
    await app.tap('Back')
    await app.tab('Dashboard').click()
    await expect(app.text('Asha is at 120% across teams')).toBeVisible()
  })

  await test.step('preview and confirm a shorter sprint', async () => {
    await openSprint(app)
    await app.tap('Change dates')
    await app.field('End date').fill('2027-03-10')
    await expect(app.text('1 day shorter · capacity 79.2 to 70.4 h')).toBeVisible()
    await expect(app.bar('Asha, from 100% to')).toHaveAttribute('aria-valuetext', '113%')
    await app.tap('Confirm')
  })

  await openSprint(secondApp)
  for (const device of [app, secondApp]) await expectCapacities(device, { Asha: '38.4', Ben: '32' })
})
