import { useEffect, useState } from 'react'
import type { Offers } from '@/types/billing'
import { useStores } from './useStores'

export type OffersState = Offers | 'loading' | 'unreachable' | 'unavailable'

/** The store's offers, and a way to ask for them again. */
export function useOffers(): [OffersState, () => void] {
  const { billing } = useStores().services
  const [offers, setOffers] = useState<OffersState>(billing ? 'loading' : 'unavailable')
  useEffect(() => {
    if (offers === 'loading') billing?.getOffers().then(setOffers, () => setOffers('unreachable'))
  }, [billing, offers])
  return [offers, () => setOffers('loading')]
}
