import * as v from 'valibot'
import { stampSchema } from './fields'

export const entitlementSchema = v.object({
  isPro: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(stampSchema),
  lastCheckedAt: stampSchema,
})

/** Comes from `BillingService` alone. It is never synced, exported or restored. */
export type Entitlement = v.InferOutput<typeof entitlementSchema>

export const NO_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: 0,
}

export type Offer = {
  productId: string
  /** As the store prints it, with its currency. */
  price: string
}

export type Offers = { monthly: Offer; yearly: Offer; trialEligible: boolean; trialDays: number }

/** The app store's billing. A call rejects when the store fails or cannot be reached. */
export type BillingService = {
  getOffers: () => Promise<Offers>
  /** Resolves to null when the planner cancels. */
  purchase: (productId: string) => Promise<Entitlement | null>
  restore: () => Promise<Entitlement>
  getEntitlement: () => Promise<Entitlement>
}
