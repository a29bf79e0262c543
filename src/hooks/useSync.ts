import { useStore } from 'zustand'
import type { SyncState } from '@/stores/syncStore'
import { useStores } from './useStores'

export function useSync<T>(selector: (state: SyncState) => T): T {
  return useStore(useStores().sync, selector)
}
