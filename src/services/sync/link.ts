import type { Account } from '@/types/backend'
import { COLLECTIONS } from '@/types/records'
import type { Link, Replica } from '@/types/replica'
import { allEntries } from '@/utils/tables'

export function buildLink(uid: string, account: Account): Link {
  return { ownerId: uid, epoch: account.epoch, cursors: {} }
}

/** Marks every record as pending and then stores `link`, so that the next session uploads them all. */
export function requeueRecords(replica: Replica, link: Link): void {
  const { tables } = replica.state()
  const entries = COLLECTIONS.flatMap((collection) => allEntries(tables, collection))
  replica.apply(entries.flatMap((entry) => (entry.pending ? [] : { ...entry, pending: true })))
  replica.relink(link)
}
