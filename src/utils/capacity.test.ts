import cases from '@test/fixtures/capacity.json'
import { freshly, inTimeZone, TIME_ZONES } from '@test/timeZones'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { calculateCapacity } from './capacity'

const day = (offset) => new Date(Date.UTC(2027, 2, 1 + offset)).toISOString().slice(0, 10)
const offset = fc.integer({ min: -5, max: 45 })
const leave = fc.tuple(offset, fc.nat(9), fc.boolean()).map(([start, length, halfDay]) => ({
  startDate: day(start),
  endDate: day(start + length),
  halfDay,
}))

/** Six weeks from Monday 1 March, which hold the clock changes of both hemispheres. */
const input = fc.record({
  startDate: fc.constant(day(0)),
  endDate: fc.constant(day(41)),
  workdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  holidays: fc.array(offset.map(day), { maxLength: 4 }),
  timeOff: fc.array(leave, { maxLength: 4 }),
  perDay: fc.integer({ min: 1, max: 240 }).map((tenths) => tenths / 10),
  focusPercent: fc.integer({ min: 1, max: 100 }),
  sharePercent: fc.integer({ min: 1, max: 100 }),
})

it.each(cases)('$name', (example) => {
  expect(calculateCapacity(example.input)).toMatchObject(example.expected)
})

it('never rises with more time off', () => {
  const holds = fc.property(input, leave, (given, more) => {
    const withMore = calculateCapacity({ ...given, timeOff: [...given.timeOff, more] })
    expect(withMore.capacity).toBeLessThanOrEqual(calculateCapacity(given).capacity)
  })
  fc.assert(holds, { seed: 3, numRuns: 300 })
})

it('takes no day off twice', () => {
  const holds = fc.property(input, (given) => {
    const again = [
      ...given.timeOff.filter((range) => !range.halfDay),
      ...given.holidays.map((date) => ({ startDate: date, endDate: date, halfDay: false })),
    ]
    const doubled = {
      ...given,
      holidays: [...given.holidays, ...given.holidays],
      timeOff: [...given.timeOff, ...again],
    }
    expect(calculateCapacity(doubled)).toEqual(calculateCapacity(given))
  })
  fc.assert(holds, { seed: 4, numRuns: 300 })
})

function inWholeNumbers({ workdays, holidays, timeOff, perDay, focusPercent, sharePercent }) {
  let halves = 0
  for (let index = 0; index < 42; index++) {
    if (!workdays.includes((index % 7) + 1) || holidays.includes(day(index))) continue
    const taken = timeOff.filter(
      (range) => range.startDate <= day(index) && day(index) <= range.endDate,
    )
    halves += Math.max(0, 2 - taken.reduce((sum, range) => sum + (range.halfDay ? 1 : 2), 0))
  }
  return (
    Math.floor((halves * Math.round(perDay * 10) * focusPercent * sharePercent + 10_000) / 20_000) /
    10
  )
}

for (const zone of TIME_ZONES) {
  inTimeZone(zone, () => {
    it('equals a count in whole numbers', async () => {
      const fresh = await freshly(() => import('./capacity'))
      const holds = fc.property(input, (given) => {
        expect(fresh.calculateCapacity(given).capacity).toBe(inWholeNumbers(given))
      })
      fc.assert(holds, { seed: 5, numRuns: 200 })
    })
  })
}
