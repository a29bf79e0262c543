import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { BillingOutcome } from '@/stores/billingStore'
import { useAppNavigation, useGoBack } from './useAppNavigation'
import { useStores } from './useStores'

type Checkout = {
  busy: boolean
  problem: string | null
  purchase: (productId: string) => void
  restore: () => void
}

const PROBLEMS: Record<BillingOutcome, string | null> = {
  pro: null,
  notPro: 'The store has no active subscription for this account.',
  cancelled: 'The purchase was cancelled. Nothing was charged.',
  failed: 'The store could not complete that. Check your connection and try again.',
}

/** Buys or restores Pro, then closes the Paywall and goes on with what it interrupted. */
export function useCheckout(): Checkout {
  const { billing, notices } = useStores()
  const navigation = useAppNavigation()
  const goBack = useGoBack()
  const busy = useStore(billing, (state) => state.transaction !== null)
  const [problem, setProblem] = useState<string | null>(null)

  useEffect(
    () => navigation.addListener('beforeRemove', () => billing.getState().interrupt(null)),
    [navigation, billing],
  )

  async function follow(transaction: Promise<BillingOutcome>): Promise<void> {
    setProblem(null)
    const outcome = await transaction
    setProblem(PROBLEMS[outcome])
    if (outcome !== 'pro' || !navigation.isFocused()) return
    const { interrupted } = billing.getState()
    notices.getState().notify({ message: 'Pro is active' })
    goBack()
    interrupted?.()
  }

  return {
    busy,
    problem,
    purchase: (productId) => void follow(billing.getState().purchase(productId)),
    restore: () => void follow(billing.getState().restore()),
  }
}
