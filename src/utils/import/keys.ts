import { MAX_TITLE_LENGTH } from '@/constants/limits'
import { cleanText, removeFormulaGuard } from './text'

/** A long id that a spreadsheet has rounded, such as "7.18656E+14". */
const ROUNDED_ID = /^\d([.,]\d+)?e\+\d+$/i
const INTEGER_WITH_DECIMALS = /^(\d+)[.,]00?$/

/** Returns the key in `cell`, or null when the cell cannot identify a ticket. */
export function readKey(cell: string): string | null {
  if (cell === '') return null
  const key = cleanText(removeFormulaGuard(cell)).replace(INTEGER_WITH_DECIMALS, '$1')
  return key === '' || key.length > MAX_TITLE_LENGTH || ROUNDED_ID.test(key) ? null : key
}

/** Returns the identity of a ticket across imports, or null when it has no key. */
export function getTicketId({
  source,
  key,
}: {
  source: string | null
  key: string | null
}): string | null {
  return key === null ? null : `${source ?? ''}\n${key}`.toLowerCase()
}

/** Returns a key for display. GitHub's key is the URL, which becomes "web#12". */
export function shortenKey(key: string): string {
  return key.replace(/^https?:\/\/.*\/([^/]+)\/(?:issues|pull)\/(\d+)$/, '$1#$2')
}
