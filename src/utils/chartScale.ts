import { roundHalfUp } from './amounts'

const MAX_INTERVAL_COUNT = 5
const STEP_MULTIPLIERS = [1, 2, 5]

/** Evenly spaced round values from 0 up to the first that is at least `maxValue`. */
export function getAxisTicks(maxValue: number): number[] {
  const extent = Math.max(maxValue, 1)
  const minStep = extent / MAX_INTERVAL_COUNT
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10
  const step = multiplier * magnitude
  const tickCount = Math.ceil(extent / step) + 1
  return Array.from({ length: tickCount }, (_, index) => roundHalfUp(index * step, 1))
}
