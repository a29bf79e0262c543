import * as v from 'valibot'
import { amountSchema, dateSchema, type DateRange, type Parsed } from '@/types/fields'
import { rangeProblem, SCHEMAS, stubSchema, type Collection, type Stored } from '@/types/records'

const FIRST_ISSUE = { abortEarly: true }

export function parseWith<T>(schema: v.GenericSchema<unknown, T>, input: unknown): Parsed<T> {
  const result = v.safeParse(schema, input, FIRST_ISSUE)
  return result.success
    ? { ok: true, value: result.output }
    : { ok: false, message: result.issues[0].message }
}

/** Checks a record from storage, the server or a backup. The message names the field. */
export function parseStored<C extends Collection>(
  collection: C,
  input: unknown,
): Parsed<Stored<C>> {
  const purged = typeof input === 'object' && input !== null && 'purged' in input
  const schema: v.GenericSchema<unknown, Stored<C>> = purged ? stubSchema : SCHEMAS[collection]
  const result = v.safeParse(schema, input, FIRST_ISSUE)
  if (result.success) return { ok: true, value: result.output }
  const [issue] = result.issues
  return { ok: false, message: `${v.getDotPath(issue) ?? 'record'}: ${issue.message}` }
}

/** Reads a typed number with a decimal point or comma. An empty field is 0; nothing is clamped. */
export function parseNumber(typed: string, schema = amountSchema): Parsed<number> {
  const text = withAsciiDigits(typed).trim()
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return { ok: false, message: `“${text}” is ambiguous. Leave out the thousands separator.` }
  }
  if (!/^(-?(\d+[.,]?\d*|[.,]\d+))?$/.test(text)) {
    return { ok: false, message: 'Enter a number, such as 8 or 0.5.' }
  }
  // Adding zero turns "-0" into 0.
  return parseWith(schema, Number(text.replace(',', '.')) + 0)
}

/** Japanese, Arabic and Persian keypads type digits of their own. */
function withAsciiDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u066b\uff0e]/, '.')
}

/** Why a form's dates cannot be saved, or null. */
export function datesProblem(range: DateRange): string | null {
  for (const date of [range.startDate, range.endDate]) {
    const parsed = parseWith(dateSchema, date)
    if (!parsed.ok) return parsed.message
  }
  return rangeProblem(range)
}

export function problemOf(parsed: Parsed<unknown>): string | null {
  return parsed.ok ? null : parsed.message
}

/** The value in a stored JSON text, or null when the text is damaged. */
export function parseJson<T>(schema: v.GenericSchema<unknown, T>, text: string): T | null {
  const parsed = parseWith(v.pipe(v.string(), v.parseJson(), schema), text)
  return parsed.ok ? parsed.value : null
}
