import { useMemo } from 'react'
import type { NoticeState } from '@/stores/noticeStore'
import type { PlannerState } from '@/stores/plannerStore'
import type { IsoDate } from '@/types/fields'
import type { Tables } from '@/types/tables'
import { useStores } from './useStores'

export type Planner = Pick<PlannerState, 'commit' | 'stage'> & {
  tables: () => Tables
  today: () => IsoDate
  newId: () => string
  notify: NoticeState['notify']
}

/** What event handlers need to make an edit. It never changes, so it causes no redraw. */
export function usePlanner(): Planner {
  const { planner, today, notices, services } = useStores()
  return useMemo(
    () => ({
      commit: planner.getState().commit,
      stage: planner.getState().stage,
      tables: () => planner.getState().tables,
      today: () => today.getState().today,
      newId: services.device.newId,
      notify: notices.getState().notify,
    }),
    [planner, today, notices, services],
  )
}
