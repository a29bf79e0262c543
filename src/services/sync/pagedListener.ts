import {
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore'
import type { Unsubscribe } from '@/types/device'

export const WITH_METADATA = { includeMetadataChanges: true }

export const PAGE_SIZE = 2000

/**
 * Consecutive pages share this many documents. A write that commits out of order displaces the last
 * document of its page, and the overlap keeps that from opening a gap before the next page.
 */
const PAGE_OVERLAP = 200

/**
 * Listens to `orderedQuery` through one listener per page, so that no snapshot is unbounded.
 * `onChanges` receives the confirmed documents once every page is consistent with the server.
 */
export function listenInPages(
  orderedQuery: Query,
  onChanges: (documents: QueryDocumentSnapshot[]) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const subscriptions: Unsubscribe[] = []
  const stalePages = new Set<Query>()
  const received: QueryDocumentSnapshot[] = []

  function listenToPage(remainingQuery: Query): void {
    const pageQuery = query(remainingQuery, limit(PAGE_SIZE + PAGE_OVERLAP))
    let hasNextPage = false

    function handleSnapshot(snapshot: QuerySnapshot): void {
      for (const { type, doc } of snapshot.docChanges(WITH_METADATA)) {
        if (type !== 'removed' && !doc.metadata.hasPendingWrites) received.push(doc)
      }
      // A snapshot from the cache can be incomplete, so it must not advance a cursor.
      if (snapshot.metadata.fromCache) {
        stalePages.add(pageQuery)
        return
      }
      stalePages.delete(pageQuery)
      if (!hasNextPage && snapshot.size === PAGE_SIZE + PAGE_OVERLAP) {
        hasNextPage = true
        listenToPage(query(orderedQuery, startAfter(snapshot.docs[PAGE_SIZE - 1])))
      }
      if (stalePages.size === 0) onChanges(received.splice(0))
    }

    stalePages.add(pageQuery)
    subscriptions.push(onSnapshot(pageQuery, WITH_METADATA, handleSnapshot, onError))
  }

  listenToPage(orderedQuery)
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe()
  }
}
