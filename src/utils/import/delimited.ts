import Papa from 'papaparse'
import type { ReadResult, Row } from './types'

/** Tab is first because it wins ties, and it leaves the commas in a one-column file alone. */
const DELIMITERS = ['\t', ';', ',', '|', '; ', ', ', '\t ']
const SAMPLE_LENGTH = 200_000
export const SAMPLE_ROW_COUNT = 30
const MARKDOWN_RULE_CELL = /^(:?-+:?)?$/

export type HeaderMatch = { delimiter: string; header: Row }

/** Returns how strongly `rows[index]` resembles a header, or 0 when it is not one. */
export type HeaderScorer = (row: Row, index: number, rows: readonly Row[]) => number

/** Unifies line ends, and blanks a BOM, an enclosing code fence and Excel's "sep=" line. */
export function normalizeInput(text: string): string {
  return text
    .replace(/^\ufeff+/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/^(\s*)```\w*(\n[^]*\n)```\s*$/, '$1$2')
    .replace(/^"?sep=."?(?=\n)/i, '')
}

/** Unquotes a line that is exactly one quoted cell, and returns any other line as it is. */
function unquoteLine(line: string): string {
  if (!line.startsWith('"')) return line
  const { data, errors } = Papa.parse<string[]>(line, { delimiter: '\t' })
  const [cell, extraCell] = data[0] ?? []
  return errors.length === 0 && cell !== undefined && extraCell === undefined ? cell.trim() : line
}

/** Returns up to `limit` non-empty lines as one-cell rows. */
export function splitLines(text: string, limit: number): Row[] {
  const rows: Row[] = []
  for (const [index, line] of text.split('\n').entries()) {
    const cell = unquoteLine(line.trim())
    if (cell !== '') rows.push({ number: index + 1, cells: [cell] })
    if (rows.length >= limit) break
  }
  return rows
}

type ParsedRows = { rows: Row[]; brokenRowNumber: number | null }

function runParser(
  text: string,
  delimiter: string,
  limit: number,
  ignoreQuotes = false,
): ParsedRows {
  const parsed: ParsedRows = { rows: [], brokenRowNumber: null }
  let number = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: ignoreQuotes,
    step({ data, errors }, parser) {
      number++
      if (errors.length > 0) parsed.brokenRowNumber ??= number
      const cells = data.map((cell) => cell.trim())
      const isEmpty = cells.every((cell) =>
        delimiter === '|' ? MARKDOWN_RULE_CELL.test(cell) : cell === '',
      )
      if (!isEmpty) parsed.rows.push({ number, cells })
      if (parsed.rows.length >= limit) parser.abort()
    },
  })
  return parsed
}

function hasBalancedQuotes({ cells }: Row): boolean {
  return cells.every((cell) => cell.split('"').length % 2 === 1)
}

/** Returns up to `limit` non-empty rows with trimmed cells, or the first row with a broken quote. */
export function parseRows(text: string, delimiter: string, limit: number): ReadResult<Row[]> {
  // The final line end lets the parser accept spaces after a closing quote in the last row.
  const { rows, brokenRowNumber } = runParser(`${text}\n`, delimiter, limit)
  if (brokenRowNumber === null) return { ok: true, value: rows }

  // Spreadsheets copy a cell such as `"Pay" button` to the clipboard without escaping its quotes.
  if (delimiter === '\t') {
    const literalRows = runParser(text, delimiter, limit, true).rows
    if (literalRows.every(hasBalancedQuotes)) return { ok: true, value: literalRows }
  }
  return {
    ok: false,
    row: brokenRowNumber,
    message: `Row ${brokenRowNumber} has a broken quote ("). Close or remove it, then try again.`,
  }
}

/** Parses each of the first lines separately, so that a broken quote affects only its own line. */
export function sampleLines(text: string, delimiter: string): (readonly string[])[] {
  return text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => line.trim() !== '')
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap((line) => runParser(line, delimiter, 1).rows.map(({ cells }) => cells))
}

/**
 * Finds the delimiter and row with the highest header score. Between delimiters with equal scores,
 * the one that gives the most rows the header's width wins. papaparse's own detection compares only
 * row widths, which a title above the header or a column of decimal commas defeats.
 */
export function findHeader(text: string, scoreHeader: HeaderScorer): HeaderMatch | null {
  const sample = text.slice(0, SAMPLE_LENGTH)
  const delimiters = DELIMITERS.filter(
    (delimiter) => delimiter === '\t' || sample.includes(delimiter),
  )
  const candidates = delimiters.flatMap((delimiter) => {
    const { rows } = runParser(sample, delimiter, SAMPLE_ROW_COUNT)
    const scores = rows.map(scoreHeader)
    const score = Math.max(...scores)
    const header = rows[scores.indexOf(score)]
    if (!header || score === 0) return []
    const alignedCount = rows.filter(({ cells }) => cells.length === header.cells.length).length
    return { delimiter, header, score, alignedCount }
  })
  return candidates.sort((a, b) => b.score - a.score || b.alignedCount - a.alignedCount)[0] ?? null
}

/** Returns the non-empty cells of `row` in the given columns, in the order of `columns`. */
export function getCells(row: Row, columns: readonly number[]): string[] {
  return columns.map((column) => row.cells[column] ?? '').filter((cell) => cell !== '')
}

/** Returns the first non-empty cell of `row` in the given columns, or the empty string. */
export function getCell(row: Row, columns: readonly number[]): string {
  return getCells(row, columns)[0] ?? ''
}

/** Returns the non-empty cells of one column. */
export function getColumnCells(rows: readonly Row[], column: number): string[] {
  return rows.map(({ cells }) => cells[column] ?? '').filter((cell) => cell !== '')
}

export function countFilledCells({ cells }: Row): number {
  return cells.filter((cell) => cell !== '').length
}

/**
 * Counts the rows above a table without a header that are not data: one line that a blank row
 * separates from the table, or comment lines that start with "#".
 */
export function countCaptionRows(rows: readonly Row[]): number {
  const count = rows.findIndex((row) => countFilledCells(row) > 1)
  const [lastCaption, firstRow, secondRow] = [rows[count - 1], rows[count], rows[count + 1]]
  if (!lastCaption || !firstRow) return 0
  if (rows.slice(0, count).every(({ cells }) => cells[0]?.startsWith('# '))) return count
  const isSeparated = firstRow.number > lastCaption.number + 1
  const isDoubleSpaced = secondRow !== undefined && secondRow.number > firstRow.number + 1
  return count === 1 && isSeparated && !isDoubleSpaced ? 1 : 0
}
