import { SETTINGS_ID } from '@/constants/format'
import type { Collection } from '@/types/records'
import type { Edit, Fields } from '@/types/tables'

export function edit<C extends Collection>(collection: C, id: string, fields: Fields<C>): Edit {
  return { collection, id, fields }
}

/** Marks the record alone. What goes with it is worked out on read. */
export function deletion(collection: Collection, id: string): Edit {
  return edit(collection, id, { deleted: true })
}

export function settingsEdit(fields: Fields<'settings'>): Edit {
  return edit('settings', SETTINGS_ID, fields)
}
