import * as v from 'valibot'
import type { Unsubscribe } from './device'
import { stampSchema } from './fields'
import { COLLECTIONS } from './records'
import type { Entry, Tables } from './tables'

export const linkSchema = v.object({
  /** The account whose records these are; null until the first sign-in. */
  ownerId: v.nullable(v.string()),
  epoch: stampSchema,
  /** For each collection, the server time up to which its documents are stored here. */
  cursors: v.record(v.picklist(COLLECTIONS), stampSchema),
})

/** How this device's records relate to an account. */
export type Link = v.InferOutput<typeof linkSchema>

export const NO_LINK: Link = { ownerId: null, epoch: 0, cursors: {} }

export type ReplicaState = {
  /** Only a `ready` replica takes writes. It is `closed` while another browser tab has the store. */
  phase: 'opening' | 'ready' | 'closed' | 'newerFormat' | 'unreadable'
  tables: Tables
  link: Link
  /** The last write to storage failed. The edits are in memory, and the write is retried. */
  saveFailed: boolean
  /** How many damaged parts of the store were set aside when it opened. */
  setAside: number
}

/** This device's copy of the records: in memory at once, and in storage straight after. */
export type Replica = {
  state: () => ReplicaState
  subscribe: (listener: (state: ReplicaState) => void) => Unsubscribe
  open: () => Promise<void>
  close: () => void
  /** The one way in, for the planner's edits and for records from the server. */
  apply: (entries: readonly Entry[]) => void
  /** Removes records without a tombstone. Only for records that were never uploaded. */
  remove: (entries: readonly Entry[]) => void
  /** Stored after the entries applied before it. */
  relink: (changes: Partial<Link>) => void
  /** Removes every record, and whatever was set aside. A restart finishes an interrupted erase. */
  erase: (link: Link) => void
  /** Writes what is unsaved. Resolves to whether everything is now in storage. */
  flush: () => Promise<boolean>
}
