import { useCallback } from 'react'
import type { PaywallReason } from '@/types/plan'
import { takesPro } from '@/utils/tier'
import { useAppNavigation } from './useAppNavigation'
import { useStores } from './useStores'

/** Runs an action at once if the tier allows it, and otherwise after a purchase on the Paywall. */
export function useProGate(): (reason: PaywallReason, action: () => void) => void {
  const { billing, planner } = useStores()
  const navigation = useAppNavigation()
  return useCallback(
    (reason, action) => {
      if (billing.getState().isPro || !takesPro(planner.getState().tables, reason)) {
        action()
      } else {
        billing.getState().interrupt(action)
        navigation.navigate('Paywall', { reason })
      }
    },
    [billing, planner, navigation],
  )
}
