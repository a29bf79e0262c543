import type { IsoDate, Unit } from '@/types/fields'
import type { SprintPlan } from '@/types/plan'
import type { Sprint } from '@/types/records'
import { roundHalfUp, sumAmounts } from './amounts'
import { listPersonDays, sumPersonDays } from './personDays'
import { amountText } from './words'
import { workloadOf } from './workload'

const MIN_RELIABLE_SAMPLE_COUNT = 3
/** Range bounds from this value up are rounded to integers, since a tenth is false precision. */
const INTEGER_ROUNDING_THRESHOLD = 10

/** One finished sprint. `rate` is `done` ÷ `personDays`. */
export type RateSample = { sprint: Sprint; done: number; personDays: number; rate: number }

export type Forecast = {
  /** Oldest first. */
  samples: RateSample[]
  hasFewSamples: boolean
  /** Total done ÷ total person-days of `samples`. It already includes the team's focus. */
  rate: number
  /** The person-days of the sprint being planned. */
  personDays: number
  /** That sprint's capacity at `rate`. */
  expected: number
  /** That sprint's capacity at the lowest and the highest rate in `samples`. */
  low: number
  high: number
}

function measureRate(plan: SprintPlan, today: IsoDate): RateSample | null {
  const { done } = workloadOf(plan, { today, isPro: true })
  const personDays = sumPersonDays(listPersonDays(plan, today))
  return personDays > 0 ? { sprint: plan.sprint, done, personDays, rate: done / personDays } : null
}

function roundBound(amount: number): number {
  return roundHalfUp(amount, amount < INTEGER_ROUNDING_THRESHOLD ? 1 : 0)
}

/** The rounded range, which always contains `expected` and equals it when the samples agree. */
function calculateRange(
  samples: readonly RateSample[],
  personDays: number,
  expected: number,
): Pick<Forecast, 'low' | 'high'> {
  const amounts = samples.map((sample) => roundBound(sample.rate * personDays))
  if (new Set(amounts).size === 1) return { low: expected, high: expected }
  return { low: Math.min(...amounts, expected), high: Math.max(...amounts, expected) }
}

/** Scales the rate of `pastPlans` to `plan`. Null when either has no person-days. */
export function calculateForecast(
  plan: SprintPlan,
  pastPlans: readonly SprintPlan[],
  today: IsoDate,
): Forecast | null {
  const samples = pastPlans.flatMap((pastPlan) => measureRate(pastPlan, today) ?? [])
  if (samples.length === 0) return null
  const personDaysByMember = listPersonDays(plan, today)
  const personDays = sumPersonDays(personDaysByMember)
  if (personDays === 0) return null

  const totalDone = sumAmounts(samples, (sample) => sample.done)
  const rate = totalDone / sumPersonDays(samples.map((sample) => sample.personDays))
  // Rounded per member, as capacities are, so that accepting `rate` yields exactly `expected`.
  const expected = sumAmounts(personDaysByMember, (days) => roundHalfUp(days * rate, 1))
  return {
    samples,
    hasFewSamples: samples.length < MIN_RELIABLE_SAMPLE_COUNT,
    rate,
    personDays,
    expected,
    ...calculateRange(samples, personDays, expected),
  }
}

/** "This team usually finishes 22 to 29 pts with these people; you planned 34." */
export function formatForecast(forecast: Forecast, planned: number, unit: Unit): string {
  const { low, high, hasFewSamples } = forecast
  const verb = hasFewSamples ? 'may finish' : 'usually finishes'
  const range = `${low === high ? 'about' : `${low} to`} ${amountText(high, unit)}`
  const comparison = planned > 0 ? `you planned ${planned}` : 'nothing is planned yet'
  return `This team ${verb} ${range} with these people; ${comparison}.`
}
