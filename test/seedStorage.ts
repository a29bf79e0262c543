import type { Page } from '@playwright/test'
import { FORMAT_VERSION } from '@/constants/format'
import { bucketKey, bucketText, FORMAT_KEY } from '@/services/local/layout'
import { COLLECTIONS } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { resolveEdits } from '@/utils/commit/resolveEdits'
import { EMPTY_TABLES, putEntries } from '@/utils/tables'
import { BILLING_KEY, NEW_ACCOUNT, proUntil } from '../dev/localBilling'

export type StorageValues = Record<string, string>

const BLANK_PAGE = { contentType: 'text/html', body: '<link rel="icon" href="data:,">' }
const PRO_ENTITLEMENT = proUntil(Date.parse('2099-01-01'))

export const PRO_STORAGE: StorageValues = {
  [BILLING_KEY]: JSON.stringify({ ...NEW_ACCOUNT, entitlement: PRO_ENTITLEMENT }),
  'loadline.entitlement': JSON.stringify(PRO_ENTITLEMENT),
}

/** Applies `edits` to empty tables without tier limits. Throws if an edit is invalid. */
export function buildTables(edits: readonly Edit[], now: number): Tables {
  const resolved = resolveEdits(EMPTY_TABLES, edits, now)
  if (!resolved.ok) throw new Error(resolved.message)
  return putEntries(EMPTY_TABLES, resolved.value.entries)
}

/** Returns the storage keys and values of a device that holds `tables`. */
export function serializeTables(tables: Tables): StorageValues {
  const values: StorageValues = { [FORMAT_KEY]: String(FORMAT_VERSION) }
  for (const collection of COLLECTIONS) {
    for (const [index, bucket] of tables[collection].buckets.entries()) {
      if (bucket.size > 0) values[bucketKey(collection, index)] = bucketText(bucket.values())
    }
  }
  return values
}

/** Writes `values` to the localStorage of the base URL of `page`, without launching the app. */
export async function seedLocalStorage(page: Page, values: StorageValues): Promise<void> {
  await page.route('/seed', (route) => route.fulfill(BLANK_PAGE), { times: 1 })
  await page.goto('/seed')
  await page.evaluate((entries) => void Object.assign(localStorage, entries), values)
}
