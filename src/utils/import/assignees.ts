import { MAX_NAME_LENGTH } from '@/constants/limits'
import { isBlankCell } from './estimates'
import { cleanText, removeFormulaGuard, truncateText } from './text'
import type { Source } from './types'

const NAME_SEPARATOR = /[,;/&+]\s+|[,;/]| and /
const NAME_WITH_ADDRESS = /[,;]?([^<>]*)<([^<>]*)>/gy
const MAX_CELL_LENGTH = 2000

/** Returns the names in a list such as "Rao, Asha <a@example.com>; Ben <b@example.com>". */
export function parseAddressList(text: string): string[] {
  return Array.from(
    text.matchAll(NAME_WITH_ADDRESS),
    ([, name = '', address = '']) => name.trim().replace(/^"(.*)"$/, '$1') || address,
  )
}

/** Removes the brackets around a ClickUp list such as "[A, B]". */
export function unwrapList(text: string): string {
  return text.replace(/^\[([^[\]]*)\]$/, '$1')
}

function splitNames(cell: string, source: Source): string[] {
  const text = cleanText(
    cell.slice(0, MAX_CELL_LENGTH).replaceAll('\n', source.hasSingleAssignee ? ' ' : ';'),
  )
  const addressed = parseAddressList(text)
  if (addressed.length > 0) return addressed
  return source.hasSingleAssignee ? [text] : unwrapList(text).split(NAME_SEPARATOR)
}

/** Returns the distinct names in a row's assignee cells, in order. */
export function readAssignees(cells: readonly string[], source: Source): string[] {
  const unguarded = cells.map(removeFormulaGuard)
  const names = source.isVerbatim
    ? unguarded
    : unguarded.flatMap((cell) => splitNames(cell, source)).filter((name) => !isBlankCell(name))
  return [...new Set(names.map((name) => truncateText(name.trim(), MAX_NAME_LENGTH)))]
}
