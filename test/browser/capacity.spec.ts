import { aMember, anAllocation, aSprint, aTask, aTeam } from '../builders'
import { expect, test } from './app'

const teamEdits = [aTeam(), aMember('Asha'), aMember('Ben')]
const calculatedEdits = [
  ...teamEdits,
  aSprint({ unit: 'hours', calculated: true }),
  aTask('Login', 76, { assigneeId: 'asha' }),
]
const HOLIDAY_CALENDAR = `BEGIN:VCALENDAR
BEGIN:VEVENT
DTSTART;VALUE=DATE:20200308
DTEND;VALUE=DATE:20200309
RRULE:FREQ=YEARLY
SUMMARY:Spring holiday
END:VEVENT
BEGIN:VEVENT
DTSTART;VALUE=DATE:20270310
SUMMARY:Ordinary day
END:VEVENT
END:VCALENDAR`

const openCalculated = (app, path) => app.open({ path, edits: calculatedEdits, pro: true })

async function expectStoredCapacity(app, expectedCapacity) {
  await app.page.goto('/sprints/sprint')
  await expect(app.field('Capacity for Asha')).toHaveValue(expectedCapacity)
}

test('one tap calculates every capacity on Free', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits: [...teamEdits, aSprint({ unit: 'hours' })] })
  await app.tap('Calculate capacity')
  await expect(app.field('Capacity for Ben')).toHaveValue('80')
  await expect(app.group('Asha')).toContainText('10 working days × 8 h = 80 h')
})

test('a points sprint asks for the points per day', async ({ app }) => {
  await app.open({ path: '/sprints/sprint', edits: [...teamEdits, aSprint()] })
  await app.tap('Calculate capacity')
  await expect(app.button('Calculate')).toBeDisabled()
  await app.field('Points per day').fill('0,8')
  await app.tap('Calculate')
  await expect(app.field('Capacity for Asha')).toHaveValue('8')
})

test('calculating can leave typed capacities unchanged', async ({ app }) => {
  const edits = [...teamEdits, aSprint({ unit: 'days' }), anAllocation('asha', 3)]
  await app.open({ path: '/sprints/sprint', edits })
  await app.tap('Calculate capacity')
  await app.toggle('Replace 1 typed figure').click()
  await app.tap('Calculate')
  await expect(app.field('Capacity for Ben')).toHaveValue('10')
  await expect(app.field('Capacity for Asha')).toHaveValue('3')
})

test('calculating previews the utilization of a replaced capacity', async ({ app }) => {
  const edits = [...teamEdits, aSprint({ unit: 'days' }), anAllocation('asha', 20, 12)]
  await app.open({ path: '/sprints/sprint', edits })
  await app.tap('Calculate capacity')
  await expect(app.bar('Asha, from 60% to')).toHaveAttribute('aria-valuetext', '120%')
})

test('one tap reverts a typed override', async ({ app }) => {
  await openCalculated(app, '/sprints/sprint')
  await app.field('Capacity for Ben').fill('30')
  await expect(app.text('76 of 110 h')).toBeVisible()
  await app.tap('Use calculated 80 h for Ben')
  await expect(app.field('Capacity for Ben')).toHaveValue('80')
})

test('a grid cell cycles through off, half day and working', async ({ app }) => {
  await openCalculated(app, '/sprints/sprint/availability')
  for (const expectedText of ['9 days in · 72 h', '9.5 days in · 76 h', '10 days in · 80 h']) {
    await app.tap(/^Asha, Thu,? 4 Mar/)
    await expect(app.group('Asha')).toContainText(expectedText)
  }
})

for (const sheetName of ['New time off', 'New holiday']) {
  test(`${sheetName} previews who goes over without saving`, async ({ app }) => {
    await openCalculated(app, '/team/team/calendar')
    await app.tap(sheetName)
    await expect(app.bar('Asha, from 95% to')).toHaveAttribute('aria-valuetext', '106%')
    await expect(app.dialog(sheetName)).toContainText('1 person goes over capacity')
    await app.tap('Cancel')
    await expectStoredCapacity(app, '80')
  })
}

test('only the ticked events of an .ics file become holidays', async ({ app }) => {
  await openCalculated(app, '/team/team/calendar')
  await app.chooseFile('Import .ics', 'holidays.ics', HOLIDAY_CALENDAR)
  await app.checkbox(/^Spring holiday.*2027/).click()
  await app.tap('Add 1 holiday')
  await expectStoredCapacity(app, '72')
})

test('a truncated .ics file is rejected', async ({ app }) => {
  await openCalculated(app, '/team/team/calendar')
  await app.chooseFile('Import .ics', 'holidays.ics', HOLIDAY_CALENDAR.slice(0, 120))
  await expect(app.alert()).toContainText('This calendar is damaged')
  await expectStoredCapacity(app, '80')
})

test('an empty working week is rejected', async ({ app }) => {
  await openCalculated(app, '/team/team/calendar')
  await app.tap(/^Working week/)
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await app.checkbox(weekday).click()
  }
  await expect(app.alert()).toHaveText('Choose at least one working day.')
  await expect(app.button('Save')).toBeDisabled()
})

test('a reversed time-off range is rejected', async ({ app }) => {
  await openCalculated(app, '/team/team/calendar')
  await app.tap('New time off')
  await app.field('End date').fill('2027-03-01')
  await expect(app.alert()).toHaveText('The end date must be on or after the start date.')
  await expect(app.button('Save')).toBeDisabled()
})
