import { fakeDevice } from '@test/fakeDevice'
import { inTimeZone, TIME_ZONES } from '@test/timeZones'
import { afterEach, expect, it, vi } from 'vitest'
import { createTodayStore } from './todayStore'

afterEach(() => void vi.useRealTimers())

function startAt(localTime) {
  vi.useFakeTimers({ now: new Date(localTime) })
  const device = fakeDevice({ now: () => Date.now() })
  const store = createTodayStore(device)
  store.getState().start()
  return { device, today: () => store.getState().today }
}

for (const zone of TIME_ZONES) {
  inTimeZone(zone, () => {
    // The clocks change on these days in Chicago, Berlin, Auckland and Santiago, which skips midnight.
    it.each([
      ['2027-03-14', '2027-03-15'],
      ['2027-03-28', '2027-03-29'],
      ['2027-04-04', '2027-04-05'],
      ['2027-09-04', '2027-09-05'],
    ])('%s gives way at midnight', (day, next) => {
      const { today } = startAt(`${day}T00:30:07`)
      vi.advanceTimersByTime(new Date(`${next}T00:00`) - Date.now() - 1)
      expect(today()).toBe(day)
      vi.advanceTimersByTime(1)
      expect(today()).toBe(next)
    })
  })
}

it('catches up on returning to the foreground', () => {
  const { device, today } = startAt('2027-03-03T12:00')
  vi.setSystemTime(new Date('2027-03-09T08:00'))
  device.setForeground(true)
  expect(today()).toBe('2027-03-09')
})
