/** The number of steps after which a search yields, so that a caller can keep the UI responsive. */
const STEPS_PER_SLICE = 100_000

/** A computation that yields between slices of work and returns its result. */
export type Search<T> = Generator<void, T, void>

/** Limits a search by steps instead of time, so that every device computes the same plan. */
export type StepBudget = {
  /** Shared with every budget that `limitBudget` derives from this one. */
  readonly counter: { stepCount: number; sliceStart: number }
  /** The value of `counter.stepCount` at which this budget is exhausted. */
  readonly maxStepCount: number
}

export function createBudget(stepLimit: number): StepBudget {
  return { counter: { stepCount: 0, sliceStart: 0 }, maxStepCount: stepLimit }
}

/** Returns a budget of at most `stepLimit` steps, which also count against `parent`. */
export function limitBudget(parent: StepBudget, stepLimit: number): StepBudget {
  const { counter } = parent
  return { counter, maxStepCount: Math.min(parent.maxStepCount, counter.stepCount + stepLimit) }
}

export function spendSteps(budget: StepBudget, stepCount: number): void {
  budget.counter.stepCount += stepCount
}

export function getRemainingSteps(budget: StepBudget): number {
  return budget.maxStepCount - budget.counter.stepCount
}

export function isExhausted(budget: StepBudget): boolean {
  return budget.counter.stepCount >= budget.maxStepCount
}

export function* yieldAtSliceEnd({ counter }: StepBudget): Search<void> {
  if (counter.stepCount - counter.sliceStart < STEPS_PER_SLICE) return
  counter.sliceStart = counter.stepCount
  yield
}

export function runToCompletion<T>(search: Search<T>): T {
  let slice = search.next()
  while (!slice.done) slice = search.next()
  return slice.value
}
