import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { Tables } from '@/types/tables'
import { useStores } from './useStores'

/**
 * A value read from the records. The component redraws only when the value changes; a list or
 * object counts as unchanged while its items are the same.
 */
export function useTables<T>(select: (tables: Tables) => T): T {
  return useStore(
    useStores().planner,
    useShallow((state) => select(state.tables)),
  )
}
