import { createStore, type StoreApi } from 'zustand/vanilla'
import { LONGEST_WAIT_MS } from '@/constants/timing'
import type { Device, Unsubscribe } from '@/types/device'
import type { IsoDate } from '@/types/fields'
import { addDays, localDate, localMidnight } from '@/utils/calendar'

export type TodayState = {
  today: IsoDate
  /** Keeps `today` right at midnight and on each return to the foreground. */
  start: () => Unsubscribe
}

export function createTodayStore(device: Device): StoreApi<TodayState> {
  return createStore<TodayState>((set, get) => ({
    today: localDate(device.now()),
    start() {
      let timer: ReturnType<typeof setTimeout> | undefined
      function tick(): void {
        const today = localDate(device.now())
        if (today !== get().today) set({ today })
        const untilMidnight = localMidnight(addDays(today, 1)) - device.now()
        clearTimeout(timer)
        timer = setTimeout(tick, Math.min(untilMidnight, LONGEST_WAIT_MS))
      }
      tick()
      const unwatch = device.watchForeground(tick)
      return () => {
        clearTimeout(timer)
        unwatch()
      }
    },
  }))
}
