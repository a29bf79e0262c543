import { afterAll, beforeAll, describe, vi } from 'vitest'

export const TIME_ZONES = [
  'UTC',
  'America/Chicago',
  'Pacific/Auckland',
  'Europe/Berlin',
  'America/Santiago',
]

export function inTimeZone(zone, tests) {
  describe(`in ${zone}`, () => {
    beforeAll(() => void vi.stubEnv('TZ', zone))
    afterAll(() => void vi.unstubAllEnvs())
    tests()
  })
}

/** A module loaded anew, so that nothing memoised in another time zone can answer for this one. */
export function freshly(load) {
  vi.resetModules()
  return load()
}
