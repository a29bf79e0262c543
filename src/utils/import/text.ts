import { foldText } from '@/utils/words'

const ANSI_ESCAPE = /\u001b\[[\d;]*m/g
/** Zero-width joiners are absent from this set because emoji and Persian text need them. */
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g
const WHITESPACE_OR_CONTROL = /[\s\u0000-\u001f\u007f]+/g
const LIST_MARKER = /^\s*(?:[-*+–—]\s+|[•◦▪·]\s*|\d{1,4}[.)]\s+)/

/**
 * Where a spreadsheet can start a cell. One that splits on semicolons or tabs ignores the quotes of
 * a comma-separated file. Apostrophes match too, so that the two guard functions are exact inverses.
 */
const CELL_START = /((?:^|[;\t\r\n])['"]*)/.source
const FORMULA_SIGN = /([=+\-@＝＋－＠])/.source
const FORMULA = new RegExp(`${CELL_START}${FORMULA_SIGN}`, 'g')
const GUARDED_FORMULA = new RegExp(`${CELL_START}'${FORMULA_SIGN}`, 'g')

/** Inserts an apostrophe before each part of `cell` that a spreadsheet could evaluate. */
export function addFormulaGuard(cell: string): string {
  return cell.replace(FORMULA, "$1'$2")
}

export function removeFormulaGuard(cell: string): string {
  return cell.replace(GUARDED_FORMULA, '$1$2')
}

/** Returns `text` as one NFC line without control or invisible characters. */
export function cleanText(text: string): string {
  return text
    .replace(ANSI_ESCAPE, '')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(WHITESPACE_OR_CONTROL, ' ')
    .normalize('NFC')
    .trim()
}

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER, '')
}

/** Limits `text` to `maxLength` code points, ending it with an ellipsis if it was longer. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  const codePoints = Array.from(text.slice(0, maxLength * 2 + 1))
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`
}

/**
 * Returns the vocabulary lookup key of `text`: no case, accents, emoji or punctuation. Delimiters,
 * "#" and "∑" are kept, so "Task,Name", "Task #" and "∑ Estimate" match no header.
 */
export function normalizeTerm(text: string): string {
  return foldText(text)
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N},;|#∑]|\ufe0f/gu, ' ')
    .replace(/ +/g, ' ')
    .trim()
}

/** Splits a comma-separated vocabulary list into normalized terms. */
export function parseTerms(list: string): string[] {
  return list.split(',').map(normalizeTerm)
}

/** Builds a term-to-value index from a comma-separated list of terms for each value. */
export function indexTerms<T extends string>(lists: Partial<Record<T, string>>): Map<string, T> {
  const entries = Object.entries(lists) as [T, string][]
  return new Map(entries.flatMap(([value, list]) => parseTerms(list).map((term) => [term, value])))
}

/** Quotes a cell for a message, shortened to fit one line. */
export function quoteCell(cell: string): string {
  return `“${truncateText(cleanText(cell), 40)}”`
}
