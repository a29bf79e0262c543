import type { IsoDate } from '@/types/fields'
import type { TimeOff } from '@/types/records'
import type { Edit, Tables } from '@/types/tables'
import { addDays, covers } from '@/utils/calendar'
import { derivedId } from '@/utils/ids'
import { childrenOf, findLive } from '@/utils/tables'
import { deletion, edit } from './recordEdits'

export type Leave = Pick<TimeOff, 'personId' | 'startDate' | 'endDate' | 'halfDay'>

/**
 * Adds time off. Its id comes from its dates, so the same leave entered on two devices is one
 * record, and two half days do not make a whole one.
 */
export function newTimeOff(tables: Tables, leave: Leave, spareId: () => string): Edit {
  const { personId, startDate, endDate, halfDay } = leave
  const id = derivedId('timeOff', personId, startDate, endDate)
  const holder = findLive(tables, 'timeOff', id)
  const taken =
    holder &&
    (holder.personId !== personId || holder.startDate !== startDate || holder.endDate !== endDate)
  return edit('timeOff', taken ? spareId() : id, {
    personId,
    startDate,
    endDate,
    halfDay,
    deleted: false,
  })
}

function withoutDay(tables: Tables, range: TimeOff, date: IsoDate, spareId: () => string): Edit[] {
  const [before, after] = [addDays(date, -1), addDays(date, 1)]
  if (range.startDate === range.endDate) return [deletion('timeOff', range.id)]
  if (range.startDate === date) return [edit('timeOff', range.id, { startDate: after })]
  const shortened = edit('timeOff', range.id, { endDate: before })
  if (range.endDate === date) return [shortened]
  const restId = derivedId('timeOff', range.id, after)
  const id = findLive(tables, 'timeOff', restId) ? spareId() : restId
  return [shortened, edit('timeOff', id, { ...range, startDate: after })]
}

/** Sets how much of one day a person works (1, 0.5 or 0), and leaves their other days as they are. */
export function dayEdits(
  tables: Tables,
  { personId, date, available }: { personId: string; date: IsoDate; available: number },
  spareId: () => string,
): Edit[] {
  const cleared = childrenOf(tables, 'timeOff', personId)
    .filter((range) => covers(range, date))
    .flatMap((range) => withoutDay(tables, range, date, spareId))
  const day = { personId, startDate: date, endDate: date, halfDay: available > 0 }
  return available === 1 ? cleared : [...cleared, newTimeOff(tables, day, spareId)]
}
