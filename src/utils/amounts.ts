// Amounts have one decimal, so they are added as whole tenths and rounded once, at the end.

export function toTenths(amount: number): number {
  return Math.round(amount * 10)
}

export function sumAmounts<T>(items: Iterable<T>, amountOf: (item: T) => number): number {
  let tenths = 0
  for (const item of items) tenths += toTenths(amountOf(item))
  return tenths / 10
}

export function addAmounts(...amounts: readonly number[]): number {
  return sumAmounts(amounts, (amount) => amount)
}

/** Rounds half up. Twelve digits drop float error, so 57.49999999999999 counts as 57.5. */
export function roundHalfUp(value: number, decimals = 0): number {
  const scale = 10 ** decimals
  return Math.round(Number((value * scale).toPrecision(12))) / scale
}

/** A whole percentage. `whole` must be above zero. */
export function percentOf(part: number, whole: number): number {
  return roundHalfUp((part / whole) * 100)
}
