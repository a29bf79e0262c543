import type { Collection } from '@/types/records'
import type { Entry } from '@/types/tables'

export const FORMAT_KEY = 'loadline.format'
export const LINK_KEY = 'loadline.link'
/** Present from the start of an erase to its end, holding the link that is to follow it. */
export const ERASING_KEY = 'loadline.erasing'

const RECORDS = 'loadline.records.'
const SET_ASIDE = 'loadline.setAside.'

export function bucketKey(collection: Collection, index: number): string {
  return `${RECORDS}${collection}.${index}`
}

export function setAsideKey(key: string, now: number): string {
  return `${SET_ASIDE}${now}.${key}`
}

export function holdsRecords(key: string): boolean {
  return key.startsWith(RECORDS) || key.startsWith(SET_ASIDE)
}

/** A record and its place in the sync queue share one value, so a crash cannot part them. */
export function bucketText(entries: Iterable<Entry>): string {
  const bucket: Record<'synced' | 'pending', unknown[]> = { synced: [], pending: [] }
  for (const { record, pending } of entries) bucket[pending ? 'pending' : 'synced'].push(record)
  return JSON.stringify(bucket)
}
