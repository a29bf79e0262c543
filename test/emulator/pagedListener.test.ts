import { collection, doc, orderBy, query, writeBatch } from 'firebase/firestore'
import { afterAll, beforeAll, expect, it, vi } from 'vitest'
import { listenInPages, PAGE_SIZE } from '@/services/sync/pagedListener'
import { createOwner, runAsAdmin } from './rulesClient'

const BATCH_SIZE = 500
const DOCUMENT_COUNT = PAGE_SIZE + BATCH_SIZE
const POLL_OPTIONS = { timeout: 50_000 }

const { database, accountPath } = createOwner()
const onChanges = vi.fn()
let unsubscribe

function writeTasks(ids, fields) {
  return runAsAdmin((adminDatabase) => {
    const batch = writeBatch(adminDatabase)
    for (const id of ids) batch.set(doc(adminDatabase, accountPath, 'tasks', id), fields)
    return batch.commit()
  })
}

function findLatestData(id) {
  const documents = onChanges.mock.calls.flatMap(([changes]) => changes)
  return documents.findLast((document) => document.id === id)?.data()
}

beforeAll(async () => {
  // Every document has the same `syncedAt`, so the page boundary falls inside a tie.
  for (let startIndex = 0; startIndex < DOCUMENT_COUNT; startIndex += BATCH_SIZE) {
    const ids = Array.from({ length: BATCH_SIZE }, (_, index) => `task-${startIndex + index}`)
    await writeTasks(ids, { syncedAt: 2 })
  }
  const orderedQuery = query(collection(database, accountPath, 'tasks'), orderBy('syncedAt'))
  unsubscribe = listenInPages(orderedQuery, onChanges, (error) => expect.unreachable(String(error)))
  await vi.waitUntil(() => onChanges.mock.calls.length > 0, POLL_OPTIONS)
})

afterAll(() => unsubscribe())

it('includes the documents of every page in its first delivery', () => {
  const [documents] = onChanges.mock.calls[0]
  expect(new Set(documents.map(({ id }) => id)).size).toBe(DOCUMENT_COUNT)
})

it('delivers an edit that moves a document from the first page to the last', async () => {
  await writeTasks(['task-0'], { syncedAt: 3 })
  await expect.poll(() => findLatestData('task-0'), POLL_OPTIONS).toEqual({ syncedAt: 3 })
})

it('delivers a write that commits out of order into the first page', async () => {
  await writeTasks(['late'], { syncedAt: 1 })
  await expect.poll(() => findLatestData('late'), POLL_OPTIONS).toEqual({ syncedAt: 1 })
})
