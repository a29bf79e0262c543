import type { StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '@/types/device'
import type { Replica } from '@/types/replica'
import type { Services } from '@/types/services'
import type { BillingState } from './billingStore'
import type { TodayState } from './todayStore'

type Parts = {
  services: Services
  replica: Replica
  billing: StoreApi<BillingState>
  today: StoreApi<TodayState>
}

export const startWidgetFeed: (parts: Parts) => Unsubscribe = () => () => undefined
