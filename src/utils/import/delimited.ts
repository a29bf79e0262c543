import Papa from 'papaparse'
import type { ReadResult, Row } from './types'

/** Tab is first because it wins ties, and it leaves the commas in a one-column file alone. */
const DELIMITERS = ['\t', ';', ',', '|', '; ', ', ', '\t ']
const SAMPLE_LENGTH = 200_000
const SAMPLE_ROW_COUNT = 30
const QUOTED_LINE = /^"((?:[^"]|"")*)"$/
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

/** Returns up to `limit` non-empty lines as one-cell rows. Only a wholly quoted line is unquoted. */
export function splitLines(text: string, limit: number): Row[] {
  const rows: Row[] = []
  for (const [index, line] of text.split('\n').entries()) {
    const trimmed = line.trim()
    const cell = QUOTED_LINE.exec(trimmed)?.[1]?.replaceAll('""', '"').trim() ?? trimmed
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
