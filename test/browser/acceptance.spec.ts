import { PALETTES } from '@/constants/palette'
import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { getSprintCards, getTaskTitles } from './locators'

const team = [aTeam(), aMember('Asha'), aMember('Ben')]

async function createSprint(app, name, startDate, endDate) {
  await app.tap('New sprint')
  await app.field('Sprint name').fill(name)
  await app.field('Start date').fill(startDate)
  await app.field('End date').fill(endDate)
  await app.tap('Save')
}

test('1. the Active sprint is listed first', async ({ app }) => {
  await app.open()
  await app.tap('Create your first team')
  await app.field('Team name').fill('Checkout')
  await app.tap('Back')
  await app.tab('Sprints').click()
  await createSprint(app, 'Sprint A', '2027-04-05', '2027-04-16')
  await createSprint(app, 'Sprint B', '2027-03-01', '2027-03-12')
  await expect(getSprintCards(app)).toHaveText([/Sprint B.*Active.*Checkout/, /Sprint A.*Upcoming/])
})

test('2. a third sprint opens the Paywall', async ({ app }) => {
  await app.open({ path: '/sprints', edits: [...team, aSprint(), aSprint({ id: 'second' })] })
  await app.tap('New sprint')
  await expect(app.heading('Loadline Pro')).toBeVisible()
  await expect(app.text('Free includes 2 sprints')).toBeVisible()
  await app.tap('Close')
  await expect(getSprintCards(app)).toHaveCount(2)
  await expect(app.dialog('New sprint')).toBeHidden()
})

test('3. going over capacity alerts at once', async ({ app }) => {
  await app.open({ path: '/sprints', edits: [...team, aSprint(), anAllocation('asha', 10)] })
  await getSprintCards(app).click()
  await app.field('Planned load for Asha').fill('12')
  await expect(app.toast()).toHaveText('Asha is at 120% — over by 2 pts')
  await expect(app.bar('Utilization of Asha').locator('rect').last()).toHaveAttribute(
    'fill',
    PALETTES.light.over,
  )
  await app.tap('Back')
  await expect(getSprintCards(app)).toContainText('Needs attention')
})

test('4. the Dashboard warns of a stretched team', async ({ app }) => {
  await app.open({
    edits: [...team, aSprint(), anAllocation('asha', 20, 19), anAllocation('ben', 20, 18)],
  })
  await expect(app.text(/^93%$/)).toBeVisible()
  await expect(app.text('The team is stretched')).toBeVisible()
  for (const groupName of ['Active sprints: 1', 'Teams: 1', 'Members: 2'])
    await expect(app.group(groupName)).toBeVisible()
})

test('5. a date change is previewed, and Cancel drops it', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits: [...team, aSprint({ endDate: '2027-03-14' })] })
  for (const [buttonName, expectedLength] of [
    ['Cancel', '14 days (10 working days)'],
    ['Confirm', '21 days (15 working days)'],
  ]) {
    await app.tap('Change dates')
    await app.field('End date').fill('2027-03-21')
    await expect(app.dialog('Change dates')).toContainText('21 days (15 working days)')
    await app.tap(buttonName)
    await expect(app.dialog('Change dates')).toBeHidden()
    await expect(app.text(expectedLength)).toBeVisible()
  }
})

test('6. an end before the start disables Save', async ({ app }) => {
  await app.open({ path: '/sprints', edits: team })
  await app.tap('New sprint')
  await expect(app.button('Save')).toBeEnabled()
  await app.field('End date').fill('2027-03-01')
  await expect(app.alert()).toHaveText('The end date must be on or after the start date.')
  await expect(app.button('Save')).toBeDisabled()
})

test('7. tasks drive load and done', async ({ app }) => {
  await app.open({
    path: '/sprints/sprint',
    pro: true,
    edits: [...team, aSprint(), anAllocation('asha', 10)],
  })
  for (const [title, estimate] of [
    ['Small', '3'],
    ['Large', '5'],
  ]) {
    await app.tap('New task')
    await app.field('Title').fill(title)
    await app.field('Estimate').fill(estimate)
    await app.tap('Assignee: Unassigned')
    await app.radio(/^Asha/).click()
    await app.tap('Save')
  }
  await expect(app.text(/^8$/, app.group('Asha'))).toBeVisible()
  await app.tap('Status of Small: To Do')
  await app.radio('Done').click()
  await expect(app.text('38% done')).toBeVisible()
})

test('8. the Dashboard counts backlog and unassigned tasks', async ({ app }) => {
  const tasks = [
    aTask('Someday', 1, { sprintId: null }),
    aTask('Orphan', 1),
    aTask('Finished', 1, { status: 'done' }),
  ]
  await app.open({ pro: true, edits: [...team, aSprint(), ...tasks] })
  await app.tap('1 unassigned task')
  await expect(getTaskTitles(app)).toHaveText(['Orphan'])
  await app.tap('Back')
  await app.tap('1 task in the backlog')
  await expect(getTaskTitles(app)).toHaveText(['Someday'])
})

test('9. an archived sprint is hidden while the filter is on', async ({ app }) => {
  await app.open({ path: '/sprints', edits: [...team, aSprint({ endDate: '2027-03-02' })] })
  await expect(getSprintCards(app)).toContainText('Ended')
  await getSprintCards(app).click()
  await app.tap('Archive')
  await expect(app.text(/^Archived$/)).toBeVisible()
  await app.tap('Back')
  await expect(app.toggle('Hide archived')).toBeChecked()
  await expect(getSprintCards(app)).toHaveCount(0)
  await app.toggle('Hide archived').click()
  await expect(getSprintCards(app)).toContainText('Archived')
  await getSprintCards(app).click()
  await app.tap('Unarchive')
  await expect(app.text(/^Ended$/)).toBeVisible()
})

test('10. an offline edit survives a restart', async ({ app, context, page }) => {
  await app.open({ path: '/sprints/sprint', edits: [...team, aSprint()] })
  await page.waitForLoadState('networkidle')
  await app.field('Capacity for Asha').focus()
  await context.setOffline(true)
  await app.field('Capacity for Asha').fill('17.5')
  await page.keyboard.press('Enter')
  await context.setOffline(false)
  await page.reload()
  await expect(app.field('Capacity for Asha')).toHaveValue('17.5')
})

test('11. after a downgrade everything shows, and tasks are read-only', async ({ app }) => {
  const sprints = ['b', 'c', 'd'].map((id) => aSprint({ id, name: `Other ${id}` }))
  const work = [aTask('Kept', 8, { assigneeId: 'asha' }), anAllocation('asha', 10, 4)]
  await app.open({ path: '/sprints', pro: true, edits: [...team, aSprint(), ...sprints, ...work] })
  await app.tap('Dev panel')
  await app.tap('Expire now')
  await app.tap('Close')
  await app.page.reload()

  await expect(getSprintCards(app)).toHaveCount(4)
  await app.tap('New sprint')
  await expect(app.heading('Loadline Pro')).toBeVisible()
  await app.tap('Close')
  await app.tap(/^Sprint 1/)
  await expect(app.text('To Do · 8 pts · Asha')).toBeVisible()
  await expect(app.button(/Kept/).or(app.field(/Kept/))).toHaveCount(0)
  await expect(app.group('Asha')).toContainText('40%')
})
