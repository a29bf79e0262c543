import * as v from 'valibot'
import { BUCKET_COUNT, FORMAT_VERSION } from '@/constants/format'
import type { KeyValueStorage } from '@/types/device'
import { COLLECTIONS, type Collection } from '@/types/records'
import { linkSchema, NO_LINK, type Link } from '@/types/replica'
import type { Entry } from '@/types/tables'
import { bucketOf } from '@/utils/tables'
import { parseJson, parseStored } from '@/utils/validate'
import { bucketKey, ERASING_KEY, FORMAT_KEY, LINK_KEY } from './layout'

export type Slot = { collection: Collection; index: number }

/** A stored value that could not be read, or not all of it. The link has no slot. */
export type Damage = { key: string; text: string; slot: Slot | null }

export type StoreContents =
  | { kind: 'newerFormat' }
  | { kind: 'erasing'; link: Link }
  | { kind: 'records'; link: Link; entries: Entry[]; damage: Damage[]; hasFormat: boolean }

const list = v.custom<unknown[]>(Array.isArray)
const bucketSchema = v.object({ synced: list, pending: list })

/** Records whose owner is unknown must not join whichever account signs in next. */
const UNKNOWN_OWNER: Link = { ...NO_LINK, ownerId: 'unknown' }

const SLOTS = new Map<string, Slot>(
  COLLECTIONS.flatMap((collection) =>
    Array.from(
      { length: BUCKET_COUNT },
      (_, index) => [bucketKey(collection, index), { collection, index }] as const,
    ),
  ),
)

/** Adds a bucket's valid records to `entries`, and says whether that was all of them. */
function readBucket({ collection, index }: Slot, text: string, entries: Entry[]): boolean {
  const bucket = parseJson(bucketSchema, text)
  let whole = bucket !== null
  for (const pending of [false, true]) {
    for (const input of bucket?.[pending ? 'pending' : 'synced'] ?? []) {
      const parsed = parseStored(collection, input)
      if (parsed.ok && bucketOf(parsed.value.id) === index) {
        entries.push({ collection, record: parsed.value, pending })
      } else {
        whole = false
      }
    }
  }
  return whole
}

/** Reads and validates the whole store. It writes nothing. */
export async function readStore(storage: KeyValueStorage): Promise<StoreContents> {
  const values = new Map(
    await storage.multiGet([FORMAT_KEY, ERASING_KEY, LINK_KEY, ...SLOTS.keys()]),
  )
  const format = Number(values.get(FORMAT_KEY))
  if (format > FORMAT_VERSION) return { kind: 'newerFormat' }

  const erasing = values.get(ERASING_KEY)
  if (erasing) return { kind: 'erasing', link: parseJson(linkSchema, erasing) ?? NO_LINK }

  const entries: Entry[] = []
  const damage: Damage[] = []
  for (const [key, slot] of SLOTS) {
    const text = values.get(key) ?? null
    if (text !== null && !readBucket(slot, text, entries)) damage.push({ key, text, slot })
  }

  const linkText = values.get(LINK_KEY) ?? JSON.stringify(NO_LINK)
  const link = parseJson(linkSchema, linkText)
  if (!link) damage.push({ key: LINK_KEY, text: linkText, slot: null })
  const hasFormat = format === FORMAT_VERSION
  return { kind: 'records', link: link ?? UNKNOWN_OWNER, entries, damage, hasFormat }
}
