import type { StoreApi } from 'zustand/vanilla'
import { createReplica } from '@/services/local/replica'
import type { Unsubscribe } from '@/types/device'
import type { Viewpoint } from '@/types/plan'
import type { Replica } from '@/types/replica'
import type { Services } from '@/types/services'
import { createBillingStore, type BillingState } from './billingStore'
import { clearExportCache } from './exportCache'
import { createNoticeStore, type NoticeState } from './noticeStore'
import { createPlannerStore, type PlannerState } from './plannerStore'
import { createSyncStore, type SyncState } from './syncStore'
import { createTodayStore, type TodayState } from './todayStore'
import { createTypedEstimateStore, type TypedEstimate } from './typedEstimateStore'
import { startWidgetFeed } from './widgetFeed'

export type Stores = {
  services: Services
  replica: Replica
  today: StoreApi<TodayState>
  notices: StoreApi<NoticeState>
  billing: StoreApi<BillingState>
  planner: StoreApi<PlannerState>
  sync: StoreApi<SyncState>
  typedEstimate: StoreApi<TypedEstimate>
  /** Opens the records and starts every timer and listener. */
  start: () => Unsubscribe
}

/** One device's state. Nothing is global, so a test can run several devices in one process. */
export function createStores(services: Services): Stores {
  const { device, crashReporter } = services
  const replica = createReplica(device, crashReporter)
  const today = createTodayStore(device)
  const notices = createNoticeStore()
  const billing = createBillingStore(services)
  const viewpoint = (): Viewpoint => ({
    today: today.getState().today,
    isPro: billing.getState().isPro,
  })
  const sync = createSyncStore({ services, replica, notices })
  const isOwnerSignedIn = (): boolean => sync.getState().user?.uid === replica.state().link.ownerId
  const planner = createPlannerStore({ device, replica, notices, viewpoint, isOwnerSignedIn })

  return {
    services,
    replica,
    today,
    notices,
    billing,
    planner,
    sync,
    typedEstimate: createTypedEstimateStore(),
    start() {
      const stops = [today, billing, planner, sync].map((store) => store.getState().start())
      stops.push(startWidgetFeed({ services, replica, billing, today, sync }))
      stops.push(device.afterFirstPaint(() => clearExportCache(services)))
      return () => stops.forEach((stop) => stop())
    },
  }
}
