import { createStore, type StoreApi } from 'zustand/vanilla'
import { LONGEST_WAIT_MS } from '@/constants/timing'
import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@/types/billing'
import type { Unsubscribe } from '@/types/device'
import type { Services } from '@/types/services'
import { isProAt } from '@/utils/tier'
import { parseJson } from '@/utils/validate'

export type BillingOutcome = 'pro' | 'notPro' | 'cancelled' | 'failed'

export type BillingState = {
  /** The cached entitlement has been read, so the tier shown is not a guess. */
  loaded: boolean
  entitlement: Entitlement
  isPro: boolean
  /** The purchase or restore under way. A second tap joins it. */
  transaction: Promise<BillingOutcome> | null
  /** What the planner was doing when the Paywall opened. */
  interrupted: (() => void) | null
  interrupt: (action: (() => void) | null) => void
  purchase: (productId: string) => Promise<BillingOutcome>
  restore: () => Promise<BillingOutcome>
  /** Asks the store again. While it cannot be reached, the cached entitlement stands. */
  recheck: () => Promise<void>
  start: () => Unsubscribe
}

const CACHE_KEY = 'loadline.entitlement'

export function createBillingStore({
  billing,
  crashReporter,
  device,
}: Services): StoreApi<BillingState> {
  let expiry: ReturnType<typeof setTimeout> | undefined
  const log = (error: unknown): void => crashReporter?.log(`Billing: ${String(error)}`)

  return createStore<BillingState>((set, get) => {
    function hold(entitlement: Entitlement): void {
      const isPro = isProAt(entitlement, device.now())
      set({ loaded: true, entitlement, isPro })
      clearTimeout(expiry)
      if (!isPro || entitlement.expiresAt === null) return
      const wait = Math.min(entitlement.expiresAt - device.now(), LONGEST_WAIT_MS)
      expiry = setTimeout(() => hold(entitlement), wait)
    }

    function accept(entitlement: Entitlement): void {
      hold(entitlement)
      device.storage.setItem(CACHE_KEY, JSON.stringify(entitlement)).catch(log)
    }

    async function settle(request: Promise<Entitlement | null>): Promise<BillingOutcome> {
      try {
        const entitlement = await request
        if (!entitlement) return 'cancelled'
        accept(entitlement)
        return get().isPro ? 'pro' : 'notPro'
      } catch (error) {
        log(error)
        return 'failed'
      } finally {
        set({ transaction: null })
      }
    }

    function transact(
      request: (service: NonNullable<typeof billing>) => Promise<Entitlement | null>,
    ): Promise<BillingOutcome> {
      if (!billing) return Promise.resolve('failed')
      const transaction = get().transaction ?? settle(request(billing))
      set({ transaction })
      return transaction
    }

    async function load(): Promise<void> {
      // Pro comes from the billing service alone, so without one no cache counts.
      const cached = billing && (await device.storage.getItem(CACHE_KEY).catch(log))
      hold((cached ? parseJson(entitlementSchema, cached) : null) ?? NO_ENTITLEMENT)
      await get().recheck()
    }

    return {
      loaded: false,
      entitlement: NO_ENTITLEMENT,
      isPro: false,
      transaction: null,
      interrupted: null,
      interrupt: (interrupted) => set({ interrupted }),
      purchase: (productId) => transact((service) => service.purchase(productId)),
      restore: () => transact((service) => service.restore()),
      async recheck() {
        const known = get().entitlement
        hold(known)
        const answer = await billing?.getEntitlement().catch(log)
        // A slow answer must not undo a purchase that was made meanwhile.
        if (answer && get().entitlement === known) accept(answer)
      },
      start() {
        void load()
        const unwatch = device.watchForeground((inFront) => {
          if (inFront && get().loaded) void get().recheck()
        })
        return () => {
          clearTimeout(expiry)
          unwatch()
        }
      },
    }
  })
}
