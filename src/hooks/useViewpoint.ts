import { useMemo } from 'react'
import { useStore } from 'zustand'
import type { IsoDate } from '@/types/fields'
import type { Viewpoint } from '@/types/plan'
import { useStores } from './useStores'

export function useToday(): IsoDate {
  return useStore(useStores().today, (state) => state.today)
}

export function useIsPro(): boolean {
  return useStore(useStores().billing, (state) => state.isPro)
}

export function useViewpoint(): Viewpoint {
  const today = useToday()
  const isPro = useIsPro()
  return useMemo(() => ({ today, isPro }), [today, isPro])
}
