import { describe, expect, it } from 'vitest'
import { nameSchema, roleSchema, titleSchema } from '@/types/fields'
import { datesProblem, parseNumber, parseStored, parseWith } from './validate'

describe('a typed number', () => {
  it.each([
    ['0.5', 0.5],
    ['0,5', 0.5],
    ['.5', 0.5],
    ['  12 ', 12],
    ['7.', 7],
    ['1.50', 1.5],
    ['9999', 9999],
    ['', 0],
    ['-0', 0],
    ['１２', 12],
    ['٣٫٥', 3.5],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ ok: true, value })
  })

  it.each([
    ['-1', /0 to 9,999/],
    ['10000', /0 to 9,999/],
    ['9999.1', /0 to 9,999/],
    ['abc', /Enter a number/],
    ['1e3', /Enter a number/],
    ['0x10', /Enter a number/],
    ['1 2', /Enter a number/],
    ['2²', /Enter a number/],
    ['.', /Enter a number/],
    ['1.25', /one decimal/],
    ['1,200', /ambiguous/],
    ['1.200', /ambiguous/],
  ])('refuses %j', (text, reason) => {
    expect(parseNumber(text)).toEqual({ ok: false, message: expect.stringMatching(reason) })
  })
})

describe('typed text', () => {
  it.each([
    [60, nameSchema],
    [40, roleSchema],
    [255, titleSchema],
  ])('is trimmed, then held to 1 to %d characters', (limit, schema) => {
    expect(parseWith(schema, ` ${'x'.repeat(limit)} `).value).toBe('x'.repeat(limit))
    expect(parseWith(schema, '🚀'.repeat(limit)).ok).toBe(true)
    expect(parseWith(schema, 'x'.repeat(limit + 1)).message).toContain(`at most ${limit}`)
    expect(parseWith(schema, '   ').message).toMatch(/^Enter a/)
  })
})

describe('a date range', () => {
  it.each([
    ['2027-03-01', '2027-03-01', null],
    ['2027-03-01', '2028-02-29', null],
    ['2027-03-01', '2028-03-01', 'The dates can span at most 366 days.'],
    ['2027-03-02', '2027-03-01', 'The end date must be on or after the start date.'],
    ['2027-02-29', '2027-03-05', 'Enter a complete date.'],
    ['2027-03-01', '', 'Enter a complete date.'],
    ['0027-03-01', '2027-03-05', 'Enter a date in the years 2000 to 2099.'],
  ])('from %s to %s: %s', (startDate, endDate, problem) => {
    expect(datesProblem({ startDate, endDate })).toBe(problem)
  })
})

describe('a stored record', () => {
  const team = { id: 't', name: 'Web', createdAt: 1, updatedAt: 1, deleted: false }

  it('gets defaults for its optional fields, and loses unknown ones', () => {
    expect(parseStored('teams', { ...team, isPro: true }).value).toEqual({
      ...team,
      workdays: [1, 2, 3, 4, 5],
      hoursPerDay: 8,
      pointsPerDay: null,
      focusPercent: 100,
    })
  })

  it('is refused with the name of the bad field', () => {
    expect(parseStored('teams', { ...team, workdays: [] }).message).toBe(
      'workdays: Choose at least one working day.',
    )
  })
})
