import fc from 'fast-check'
import { expect, it } from 'vitest'
import { getAxisTicks } from './chartScale'

it.each([
  [0, [0, 0.2, 0.4, 0.6, 0.8, 1]],
  [20, [0, 5, 10, 15, 20]],
  [52.5, [0, 20, 40, 60]],
])('the ticks for a maximum of %d are %j', (maxValue, expectedTicks) => {
  expect(getAxisTicks(maxValue)).toEqual(expectedTicks)
})

it('covers any amount with at most six ticks', () => {
  const property = fc.property(fc.nat(1_000_000), (tenths) => {
    const ticks = getAxisTicks(tenths / 10)
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(tenths / 10)
    expect(ticks.length).toBeLessThanOrEqual(6)
  })
  fc.assert(property, { seed: 7, numRuns: 500 })
})
