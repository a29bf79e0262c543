import type { Collection, Records, Stored } from './records'

/** A record, and whether the server has yet to acknowledge it. */
export type Entry<C extends Collection = Collection> = {
  collection: C
  record: Stored<C>
  pending: boolean
}

/** One collection in memory. It never changes: a write copies only the parts that it touches. */
export type Table<C extends Collection = Collection> = {
  /** Every entry, deleted or not, spread by id as it is in storage. */
  buckets: readonly ReadonlyMap<string, Entry<C>>[]
  /** The records that are not deleted, by the id of their parent. */
  groups: ReadonlyMap<string | null, readonly Records[C][]>
}

export type Tables = { readonly [C in Collection]: Table<C> }

export type Fields<C extends Collection> = Partial<Omit<Records[C], 'id' | 'updatedAt'>>

/** The fields to change in one record. An unknown id creates the record. */
export type Edit = {
  [C in Collection]: {
    collection: C
    id: string
    fields: Fields<C>
    /** Used instead of the current time. The record is then written even if no field changes. */
    timestamp?: number
  }
}[Collection]
