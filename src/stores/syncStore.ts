import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '@/types/device'
import type { Replica } from '@/types/replica'
import type { Services } from '@/types/services'
import type { NoticeState } from './noticeStore'

export type SyncState = { start: () => Unsubscribe }

type Parts = { services: Services; replica: Replica; notices: StoreApi<NoticeState> }

export const createSyncStore: (parts: Parts) => StoreApi<SyncState> = () =>
  createStore<SyncState>(() => ({ start: () => () => undefined }))
