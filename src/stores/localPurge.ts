import type { StoreApi } from 'zustand/vanilla'
import type { SyncSnapshot } from '@/types/cloud'
import type { Device, Unsubscribe } from '@/types/device'
import type { Replica } from '@/types/replica'
import { buildPurgeEntries } from '@/utils/purge'

type Options = {
  device: Device
  replica: Replica
  sync: Pick<StoreApi<SyncSnapshot>, 'getState' | 'subscribe'>
}

/**
 * Runs the purge while no user is signed in: after launch, and on each return to the foreground.
 * For a signed-in user, the sync session purges once it has caught up with the server.
 */
export function startLocalPurge({ device, replica, sync }: Options): Unsubscribe {
  let wasEnabled = false
  let cancelPurge: Unsubscribe | undefined

  function isEnabled(): boolean {
    const { kind } = sync.getState().status
    return replica.state().phase === 'ready' && (kind === 'signedOut' || kind === 'unavailable')
  }

  function purgeRecords(): void {
    if (!isEnabled()) return
    const { tables, link } = replica.state()
    // The owner may have restored a deleted parent on another device, so its children are kept.
    const cascade = link.ownerId === null || sync.getState().status.kind === 'unavailable'
    replica.apply(buildPurgeEntries(tables, device.now(), { cascade }))
  }

  function schedulePurge(): void {
    cancelPurge?.()
    cancelPurge = device.afterFirstPaint(purgeRecords)
  }

  function handleStateChange(): void {
    if (isEnabled() && !wasEnabled) schedulePurge()
    wasEnabled = isEnabled()
  }

  const subscriptions = [
    replica.subscribe(handleStateChange),
    sync.subscribe(handleStateChange),
    device.watchForeground((isForeground) => {
      if (isForeground) schedulePurge()
    }),
  ]
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe()
    cancelPurge?.()
  }
}
