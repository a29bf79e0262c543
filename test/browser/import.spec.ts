import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'
import { buildTickets, formatJiraExport } from './jiraExport'
import { getTaskTitles } from './locators'

const IMPORT_PATH = '/import?sprintId=sprint'
const edits = [
  aTeam(),
  aMember('Asha'),
  aMember('Ben'),
  aMember('Carla'),
  aSprint(),
  ...['asha', 'ben', 'carla'].map((memberId) => anAllocation(memberId, 25)),
]

const chooseExport = (app, tickets) =>
  app.chooseFile('Choose a file', 'Jira.csv', formatJiraExport(tickets))

async function expectUtilization(app, percentByName) {
  for (const [name, percent] of Object.entries(percentByName)) {
    await expect(app.bar(new RegExp(name))).toHaveAttribute(
      'aria-valuetext',
      new RegExp(`^${percent}`),
    )
  }
}

test('four taps turn a 40-ticket Jira export into load, and a refresh can be undone', async ({
  app,
}) => {
  const tickets = buildTickets(40)
  await app.open({ path: '/sprints/sprint', edits, pro: true })

  await test.step('import in four taps', async () => {
    await app.tap('Import')
    await chooseExport(app, tickets)
    await expect(app.text('40 tasks · 110 pts')).toBeVisible()
    await expect(app.text('Carla would be over capacity')).toBeVisible()
    await app.tap('Add to the team')
    await app.tap('Import 40 tasks')
    await expect(app.toast()).toContainText('40 tasks added')
    await expectUtilization(app, { Asha: '40%', Ben: '80%', Carla: '120%', 'Dmitri Volkov': '∞' })
  })

  await test.step('import a changed export', async () => {
    const changedTickets = buildTickets(41)
      .with(0, { ...tickets[0], Summary: 'Refund flow', Status: 'Done' })
      .with(2, { ...tickets[2], Assignee: 'Ben Okafor' })
      .toSpliced(3, 1)
    await app.tap('Import')
    await chooseExport(app, changedTickets)
    await expect(app.text('2 changed · 1 new · 37 unchanged · 1 left the file')).toBeVisible()
    await expect(app.checkbox(/^Refund flow/)).toContainText('New title')
    await expect(app.checkbox(/^Ticket 3 /)).toContainText('Carla → Ben')
    await app.tap('Apply 3 changes')
    await expect(app.toast()).toContainText('1 task added, 2 updated')
    await expectUtilization(app, { Asha: '44%', Ben: '92%', Carla: '108%' })
  })

  await test.step('undo', async () => {
    await app.tap('Undo')
    await expectUtilization(app, { Asha: '40%', Ben: '80%', Carla: '120%' })
    await expect(app.heading('Tasks · 40')).toBeVisible()
    await expect(app.button('Status of Ticket 1: To Do')).toBeVisible()
  })
})

test.describe('a refresh after a rebalance', () => {
  const HEADER = 'Task,Points,Owner,Status'
  const KEEP_PLAN = /^Keep my assignees and backlog moves/

  test.beforeEach(async ({ app }) => {
    const tasks = [aTask('Login', 3, { assigneeId: 'ben' }), aTask('Reset', 2, { sprintId: null })]
    await app.open({ path: '/sprints/sprint', edits: [...edits, ...tasks], pro: true })
    await app.tap('Import')
  })

  test('can update statuses and keep the plan', async ({ app }) => {
    const csv = `${HEADER}\nLogin,3,Asha,Done\nReset,2,Asha,To Do`
    await app.chooseFile('Choose a file', 'plan.csv', csv)
    await app.toggle(KEEP_PLAN).click()
    await app.tap('Apply 1 change')
    await expect(app.button('Status of Login: Done')).toBeVisible()
    await expect(app.button('Assignee of Login: Ben')).toBeVisible()
    await expect(getTaskTitles(app)).toHaveText(['Login'])
  })

  test('has no switch when the file agrees with the plan', async ({ app }) => {
    await app.chooseFile('Choose a file', 'plan.csv', `${HEADER}\nLogin,3,Ben,Done`)
    await expect(app.button('Apply 1 change')).toBeVisible()
    await expect(app.toggle(KEEP_PLAN)).toBeHidden()
  })
})

test('the corrections made in the review are saved', async ({ app }) => {
  await app.open({
    path: '/sprints/sprint',
    edits: [...edits, aSprint({ unit: 'hours' })],
    pro: true,
  })
  await app.tap('Import')
  const csv =
    'Task,Guess,Owner,Status,Sprint\nLogin,90,octo7,Limbo,Next\nReset,30,,,Next\nAudit,60,,,Sprint 1'
  await app.chooseFile('Choose a file', 'plan.csv', csv)
  async function chooseOption(button, option) {
    await app.tap(button)
    await app.radio(option).click()
  }

  await chooseOption('Sprint in the file: Sprint 1', /^Next/)
  await app.tap(/^Columns/)
  await chooseOption('Estimate: None', /^Guess/)
  await chooseOption('Estimates are in: Hours', 'Minutes')
  await app.tap('Back to the review')
  await app.tap(/^Statuses/)
  await chooseOption('Limbo: Unknown', 'In Progress')
  await app.tap('Back to the review')
  await app.tap('Match names')
  await chooseOption('octo7: No match', /^Ben/)
  await app.tap('Back to the review')
  await app.checkbox(/^Reset/).click()
  await app.tap('Import 1 task')

  await expect(getTaskTitles(app)).toHaveText(['Login'])
  await expect(app.field('Estimate of Login')).toHaveValue('1.5')
  await expect(app.button('Status of Login: In Progress')).toBeVisible()
  await expect(app.button('Assignee of Login: Ben')).toBeVisible()
})

test('a pasted list of titles fills the backlog once, even on a double tap', async ({ app }) => {
  await app.open({ path: '/backlog', edits, pro: true })
  await app.tap('Import')
  await app.tap('Paste')
  await app.field('Tasks').fill('- Login, logout\n- Reset')
  await app.tap('Review')
  await app.button('Import 2 tasks').evaluate((button) => [button.click(), button.click()])
  await expect(getTaskTitles(app)).toHaveText(['Login, logout', 'Reset'])
})

test('the review of 5,000 rows renders only the rows near the screen', async ({ app }) => {
  await app.open({ path: IMPORT_PATH, edits, pro: true })
  await chooseExport(app, buildTickets(5000))
  await expect(app.checkbox(/^Ticket 1 /)).toBeChecked()
  expect(await app.checkbox(/^Ticket/).count()).toBeLessThan(100)
})

test('each kind of bad file gets its cause, and no review', async ({ app }) => {
  await app.open({ path: IMPORT_PATH, edits, pro: true })
  const cases = [
    [Buffer.alloc(21 * 1024 * 1024), 'over the limit of 20 MB'],
    [Buffer.from('PK\x03\x04'), 'This is a workbook'],
    [Buffer.from('Título\nAñadir', 'latin1'), 'not UTF-8'],
    ['Title,Points\n"Login,3', 'Row 2 has a broken quote'],
  ]
  for (const [contents, cause] of cases) {
    await app.chooseFile('Choose a file', 'tasks.csv', contents)
    await expect(app.alert()).toContainText(cause)
  }
})

test('a link to the import needs Pro', async ({ app }) => {
  await app.open({ path: IMPORT_PATH, edits })
  await expect(app.heading('This needs Pro')).toBeVisible()
})

test('a pasted list of names fills a team on Free', async ({ app }) => {
  await app.open({ path: '/team/team', edits })
  await app.tap('Paste a list')
  await app.field('Names').fill('Dmitri, QA\nElif\nAsha')
  await expect(app.text('Already on the team')).toBeVisible()
  await app.tap('Add 2 members')
  await expect(app.field('Role of Dmitri')).toHaveValue('QA')
  await expect(app.field('Role of Elif')).toHaveValue('Team member')
})
