import { aSprint, aTeam, tablesOf, TODAY } from '@test/builders'
import { expect, it } from 'vitest'
import { settingsEdit } from './edits/recordEdits'
import { inheritsCalculatedCapacity, nextSprintDraft } from './nextSprint'

const after = (fields, today = TODAY) =>
  nextSprintDraft(tablesOf([aTeam(), aSprint(fields)]), 'team', today)

it('starts a first sprint today, for two weeks, in the default unit', () => {
  expect(
    nextSprintDraft(tablesOf([aTeam(), settingsEdit({ defaultUnit: 'days' })]), 'team', TODAY),
  ).toEqual({
    name: 'Sprint 1',
    teamId: 'team',
    startDate: TODAY,
    endDate: '2027-03-16',
    unit: 'days',
  })
})

it.each([
  ['Sprint 24', 'Sprint 25'],
  ['PI 3.09', 'PI 3.10'],
  ['Sprint 9 (2027)', 'Sprint 10 (2027)'],
  ['Hardening', 'Hardening 2'],
  ['x'.repeat(60), 'Sprint 2'],
])('follows %s with %s', (name, next) => {
  expect(after({ name }).name).toBe(next)
})

it.each([
  ['skips the weekend', '2027-03-12', TODAY, '2027-03-15', '2027-03-26'],
  ['follows whole weeks directly', '2027-03-14', TODAY, '2027-03-15', '2027-03-28'],
  ['skips no working day', '2027-03-10', TODAY, '2027-03-11', '2027-03-20'],
  ['catches up after a pause', '2027-03-12', '2027-04-20', '2027-04-12', '2027-04-23'],
])('%s', (_name, lastEnd, today, startDate, endDate) => {
  expect(after({ endDate: lastEnd }, today)).toMatchObject({ startDate, endDate })
})

it.each([
  [true, { unit: 'hours', calculated: true }, 'hours'],
  [false, { unit: 'hours', calculated: false }, 'hours'],
  [false, { unit: 'hours', calculated: true }, 'days'],
])(
  'inheritsCalculatedCapacity is %s after %j for a sprint in %s',
  (expected, previousFields, unit) => {
    const tables = tablesOf([aTeam(), aSprint(previousFields)])
    const draft = { ...nextSprintDraft(tables, 'team', TODAY), unit }
    expect(inheritsCalculatedCapacity(tables, draft)).toBe(expected)
  },
)
