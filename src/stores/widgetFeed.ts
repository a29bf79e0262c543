import debounce from 'lodash.debounce'
import type { StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '@/types/device'
import type { Replica } from '@/types/replica'
import type { Services } from '@/types/services'
import { localMidnight } from '@/utils/calendar'
import { EMPTY_TABLES } from '@/utils/tables'
import { createWidgetSnapshot } from '@/utils/widgetSnapshot'
import type { BillingState } from './billingStore'
import type { SyncState } from './syncStore'
import type { TodayState } from './todayStore'

type Dependencies = {
  services: Services
  replica: Replica
  billing: StoreApi<BillingState>
  today: StoreApi<TodayState>
  sync: StoreApi<SyncState>
}

export const PUBLISH_DEBOUNCE_MS = 1000

/** Publishes a widget snapshot once per launch, and again whenever its content changes. */
export function startWidgetFeed(dependencies: Dependencies): Unsubscribe {
  const { services, replica, billing, today, sync } = dependencies
  const { widgets, device, crashReporter } = services
  if (!widgets) return () => undefined
  let publishedKey: string | null = null
  let isForeground = true

  const publishIfChanged = (): void => {
    const { phase, tables } = replica.state()
    const { loaded, isPro, entitlement } = billing.getState()
    const { user, status } = sync.getState()
    // Until the auth session has been read, an owner mismatch cannot be ruled out.
    const isUserUnknown = status.kind === 'starting' || (status.kind === 'failed' && user === null)
    if (phase !== 'ready' || !loaded || isUserUnknown) return

    // After a change of account, the local records belong to the previous user.
    const isOwnerMismatch = status.kind === 'ownerMismatch'
    const visibleTables = isOwnerMismatch ? EMPTY_TABLES : tables
    const viewpoint = { today: today.getState().today, isPro }
    const snapshot = createWidgetSnapshot(visibleTables, viewpoint, entitlement.expiresAt)
    // Days left and the iOS timeline also depend on the date and the time zone.
    const key = JSON.stringify([snapshot, localMidnight(viewpoint.today)])
    if (key === publishedKey) return

    publishedKey = key
    widgets.publish(snapshot).catch((error: unknown) => {
      // The next state change or foreground transition retries.
      publishedKey = null
      crashReporter?.recordError(error)
    })
  }
  const debouncedPublish = debounce(publishIfChanged, PUBLISH_DEBOUNCE_MS)

  function handleChange(): void {
    // Timers are suspended in the background, where pending drafts are still committed.
    if (isForeground) debouncedPublish()
    else publishIfChanged()
  }

  const unsubscribers = [
    replica.subscribe(handleChange),
    billing.subscribe(handleChange),
    today.subscribe(handleChange),
    sync.subscribe(handleChange),
    device.watchForeground((isNowForeground) => {
      isForeground = isNowForeground
      handleChange()
    }),
  ]
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    debouncedPublish.cancel()
  }
}
