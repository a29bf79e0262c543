import * as v from 'valibot'
import { FORMAT_VERSION } from '@/constants/format'
import { dateSchema, type IsoDate, type Parsed } from '@/types/fields'
import { COLLECTIONS, type Collection } from '@/types/records'
import type { Entry, Tables } from '@/types/tables'
import { EMPTY_TABLES, putEntries } from '@/utils/tables'
import { decodeUtf8 } from '@/utils/utf8'
import { parseJson, parseStored } from '@/utils/validate'
import { listLiveRecords, type RecordLists } from './liveRecords'

export type Backup = { createdOn: IsoDate; records: RecordLists }

/** The longest string that V8 can hold, so no backup that the app wrote is over the limit. */
export const MAX_BACKUP_MEGABYTES = 512

const APP_ID = 'loadline'
const APP_MARKER = /"app":\s*"loadline"/

const envelopeSchema = v.looseObject({ app: v.literal(APP_ID), format: v.unknown() })
const backupSchema = v.object({
  format: v.literal(FORMAT_VERSION),
  createdOn: dateSchema,
  records: v.object(v.entriesFromList(COLLECTIONS, v.array(v.unknown()))),
})

/** Serializes every live record. The entitlement and the account are not records, so neither is included. */
export function writeBackup(tables: Tables, today: IsoDate): string {
  return JSON.stringify({
    app: APP_ID,
    format: FORMAT_VERSION,
    createdOn: today,
    records: listLiveRecords(tables),
  })
}

function rejectAsDamaged(cause: string): Parsed<never> {
  return { ok: false, message: `This backup is damaged. ${cause}` }
}

function parseCollection(collection: Collection, inputs: readonly unknown[]): Parsed<Entry[]> {
  const entries = new Map<string, Entry>()
  for (const [index, input] of inputs.entries()) {
    const parsed = parseStored(collection, input)
    if (!parsed.ok || entries.has(parsed.value.id)) {
      const cause = parsed.ok ? 'id: An earlier record has the same id.' : parsed.message
      return rejectAsDamaged(`In “${collection}”, record ${index + 1}, ${cause}`)
    }
    entries.set(parsed.value.id, { collection, record: parsed.value, pending: false })
  }
  return { ok: true, value: [...entries.values()] }
}

/** Validates the whole file. One invalid record rejects it. */
export function readBackup(bytes: Uint8Array): Parsed<Backup> {
  const recoveryHint = 'Choose a .json file saved with “Back up everything”.'
  const text = decodeUtf8(bytes)
  if (text === null) return { ok: false, message: `This file is not UTF-8 text. ${recoveryHint}` }

  const envelope = parseJson(envelopeSchema, text)
  if (!envelope) {
    return APP_MARKER.test(text)
      ? rejectAsDamaged('It is cut short, or it is no longer valid JSON.')
      : { ok: false, message: `This is not a Loadline backup. ${recoveryHint}` }
  }
  if (typeof envelope.format === 'number' && envelope.format > FORMAT_VERSION) {
    return {
      ok: false,
      message: 'This backup is from a newer version of Loadline. Update the app first.',
    }
  }
  const result = v.safeParse(backupSchema, envelope)
  if (!result.success) {
    const [issue] = result.issues
    return rejectAsDamaged(`${v.getDotPath(issue) ?? 'file'}: ${issue.message}`)
  }

  let tables = EMPTY_TABLES
  for (const collection of COLLECTIONS) {
    const entries = parseCollection(collection, result.output.records[collection])
    if (!entries.ok) return entries
    tables = putEntries(tables, entries.value)
  }
  return {
    ok: true,
    value: { createdOn: result.output.createdOn, records: listLiveRecords(tables) },
  }
}
