import { createStore, type StoreApi } from 'zustand/vanilla'

/** How far an estimate that is being typed differs from its saved value, and whose load it is. */
export type TypedEstimate = { memberId: string | null; difference: number }

export function createTypedEstimateStore(): StoreApi<TypedEstimate> {
  return createStore<TypedEstimate>(() => ({ memberId: null, difference: 0 }))
}
