import * as v from 'valibot'
import { DAY_MS } from '@/constants/limits'
import {
  entitlementSchema,
  NO_ENTITLEMENT,
  type BillingService,
  type Entitlement,
} from '@/types/billing'
import type { Device } from '@/types/device'
import { isProAt } from '@/utils/tier'
import { parseJson } from '@/utils/validate'

export const BILLING_KEY = 'loadline-dev.billing'

const accountSchema = v.object({
  entitlement: entitlementSchema,
  trialUsed: v.boolean(),
  /** How the store answers from now on. */
  behaviour: v.picklist(['succeeds', 'cancels', 'fails', 'unreachable']),
})

export type StoreAccount = v.InferOutput<typeof accountSchema>

export type LocalBilling = BillingService & {
  account: () => Promise<StoreAccount>
  steer: (changes: Partial<StoreAccount>) => Promise<void>
}

export const NEW_ACCOUNT: StoreAccount = {
  entitlement: NO_ENTITLEMENT,
  trialUsed: false,
  behaviour: 'succeeds',
}

const TRIAL_DAYS = 7
const MONTHLY = { productId: 'loadline.pro.monthly', price: '$4.99', days: 30 }
const YEARLY = { productId: 'loadline.pro.yearly', price: '$39.99', days: 365 }

export function proUntil(expiresAt: number, productId = MONTHLY.productId): Entitlement {
  return { isPro: true, productId, expiresAt, lastCheckedAt: 0 }
}

/** A pretend app store that keeps its one customer in the device's storage. */
export function createLocalBilling({
  storage,
  now,
}: Pick<Device, 'storage' | 'now'>): LocalBilling {
  async function account(): Promise<StoreAccount> {
    return parseJson(accountSchema, (await storage.getItem(BILLING_KEY)) ?? '') ?? NEW_ACCOUNT
  }

  async function steer(changes: Partial<StoreAccount>): Promise<void> {
    await storage.setItem(BILLING_KEY, JSON.stringify({ ...(await account()), ...changes }))
  }

  async function reach(): Promise<StoreAccount> {
    const current = await account()
    if (current.behaviour === 'unreachable') throw new Error('The local store is unreachable.')
    return current
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { entitlement } = await reach()
    return { ...entitlement, isPro: isProAt(entitlement, now()), lastCheckedAt: now() }
  }

  return {
    account,
    steer,
    getEntitlement,
    restore: getEntitlement,
    async getOffers() {
      const { trialUsed } = await reach()
      return { monthly: MONTHLY, yearly: YEARLY, trialEligible: !trialUsed, trialDays: TRIAL_DAYS }
    },
    async purchase(productId) {
      const { behaviour, trialUsed } = await reach()
      const offer = [MONTHLY, YEARLY].find((candidate) => candidate.productId === productId)
      if (!offer || behaviour === 'fails') throw new Error('The local store refused the purchase.')
      if (behaviour === 'cancels') return null
      const days = trialUsed ? offer.days : TRIAL_DAYS
      await steer({ entitlement: proUntil(now() + days * DAY_MS, productId), trialUsed: true })
      return getEntitlement()
    },
  }
}
