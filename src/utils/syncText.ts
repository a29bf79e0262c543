import type { SignInProvider, SyncStatus } from '@/types/cloud'
import type { IsoDate } from '@/types/fields'
import { localDate } from './calendar'
import { dateText } from './dateText'
import { counted } from './words'

export const PROVIDER_NAMES: Record<SignInProvider, string> = { apple: 'Apple', google: 'Google' }

export type StatusText = { title: string; detail: string | null }

function formatSyncTime(syncedAt: number, today: IsoDate): string {
  const time = new Date(syncedAt).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' })
  const date = localDate(syncedAt)
  return date === today ? time : `${time} on ${dateText(date)}`
}

function formatPendingCount(pendingCount: number): string {
  return pendingCount === 0 ? 'No changes waiting' : `${counted(pendingCount, 'change')} waiting`
}

export function describeSyncStatus(status: SyncStatus, today: IsoDate): StatusText {
  switch (status.kind) {
    case 'unavailable':
      return {
        title: 'Sync is not available in this version',
        detail: 'Your plans are saved on this device.',
      }
    case 'starting':
      return { title: 'Checking your account…', detail: null }
    case 'signedOut':
      return {
        title: 'Sign in to your device cloud account to sync',
        detail: 'Your plans are saved on this device.',
      }
    case 'offline':
      return { title: 'Offline', detail: formatPendingCount(status.pendingCount) }
    case 'syncing':
      return {
        title: 'Syncing…',
        detail:
          status.pendingCount > 0
            ? `Sending ${counted(status.pendingCount, 'change')}`
            : 'Checking for changes',
      }
    case 'upToDate':
      return { title: 'Up to date', detail: `Synced at ${formatSyncTime(status.syncedAt, today)}` }
    case 'failed':
      return {
        title: 'Cannot sync right now',
        detail: `${formatPendingCount(status.pendingCount)}. Loadline keeps trying.`,
      }
    case 'denied':
      return {
        title: `The server refused ${counted(status.recordCount, 'change')}`,
        detail: 'Nothing is lost on this device, and everything else is synced.',
      }
    case 'malformed':
      return {
        title: `${counted(status.recordCount, 'record')} in your account could not be read`,
        detail: 'Everything else is synced. Updating Loadline may help.',
      }
    case 'ownerMismatch':
      return {
        title: 'Sync is paused',
        detail: 'The plans on this device belong to another account.',
      }
    case 'epochConflict':
      return { title: 'Sync is paused', detail: 'All data was deleted on another device.' }
    case 'accountClosed':
      return {
        title: 'This account is not fully deleted yet',
        detail: 'It no longer syncs. Your plans are saved on this device.',
      }
  }
}
