import { expect, test } from 'vitest'
import { readEstimate } from './estimates'

const readCell = (cell, columnUnit, targetUnit, hoursPerDay = 8) =>
  readEstimate(cell, { columnUnit, targetUnit, hoursPerDay })

test.each([
  ['0', 'points', 'points', 0],
  [',5', 'points', 'points', 0.5],
  ['３', 'points', 'points', 3],
  ['3 story points', 'points', 'points', 3],
  ['28,800', 'seconds', 'hours', 8],
  ['28.800,0', 'seconds', 'hours', 8],
  ['28\u00a0800', 'seconds', 'days', 1],
  ['1.08E+07', 'milliseconds', 'hours', 3],
  ['1:30', 'days', 'hours', 1.5],
  ['1h30', 'hours', 'hours', 1.5],
  ['2h30m', 'hours', 'hours', 2.5],
  ['1 day, 4 hours', 'seconds', 'days', 1.5],
  ['0,5 Tage', 'hours', 'hours', 4],
])('reads %s in a column of %s as %s', (cell, columnUnit, targetUnit, expected) => {
  expect(readCell(cell, columnUnit, targetUnit)).toEqual({ value: expected, warning: null })
})

test('a day is the given number of hours', () => {
  expect(readCell('9', 'hours', 'days', 6).value).toBe(1.5)
})

test('rounds half up to one decimal, with a warning', () => {
  expect(readCell('900', 'seconds', 'hours')).toEqual({
    value: 0.3,
    warning: 'Rounded from 0.25 h',
  })
})

test.each(['', '-', '—', 'n/a', 'N/A', '?', '-1'])('"%s" is no estimate', (cell) => {
  expect(readCell(cell, 'points', 'points')).toEqual({ value: null, warning: 'No estimate' })
})

test('zero seconds is no estimate', () => {
  expect(readCell('0', 'seconds', 'hours').value).toBeNull()
})

test.each([
  ['XL', 'points', 'was not understood'],
  ['-2', 'points', 'was not understood'],
  ['2-3', 'points', 'was not understood'],
  ['2h - 3h', 'hours', 'was not understood'],
  ['2h ~ 3h', 'hours', 'was not understood'],
  ['1,200', 'hours', 'could be a decimal or thousands'],
  ['10000', 'points', 'is over 9,999 points'],
  ['4h', 'points', 'is time, not points'],
  ['3 pts', 'hours', 'is points, not time'],
])('rejects %s in %s with the cause', (cell, unit, cause) => {
  expect(readCell(cell, unit, unit)).toEqual({
    value: null,
    warning: `Estimate “${cell}” ${cause}`,
  })
})
