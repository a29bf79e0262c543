import { NOW } from '@test/builders'
import { launch, settle } from '@test/fakeDevice'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { DAY_MS } from '@/constants/limits'
import { NO_ENTITLEMENT } from '@/types/billing'

const MONTHLY = 'loadline.pro.monthly'
const state = (app) => app.stores.billing.getState()

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

it('grants a 7-day trial once', async () => {
  const app = await launch()
  expect(await state(app).purchase(MONTHLY)).toBe('pro')
  expect(state(app).entitlement.expiresAt).toBe(NOW + 7 * DAY_MS)
  expect((await app.billing.getOffers()).trialEligible).toBe(false)
  await state(app).purchase(MONTHLY)
  expect(state(app).entitlement.expiresAt).toBe(NOW + 30 * DAY_MS)
})

it.each([
  ['cancels', 'cancelled'],
  ['fails', 'failed'],
  ['unreachable', 'failed'],
])('stays on Free when the purchase %s', async (behaviour, outcome) => {
  const app = await launch()
  await app.billing.steer({ behaviour })
  expect([await state(app).purchase(MONTHLY), state(app).isPro]).toEqual([outcome, false])
})

it('buys once when asked twice', async () => {
  const app = await launch()
  const purchase = vi.spyOn(app.billing, 'purchase')
  await Promise.all([state(app).purchase(MONTHLY), state(app).purchase(MONTHLY)])
  expect(purchase).toHaveBeenCalledOnce()
})

it('keeps a cached entitlement while the store is unreachable, until it expires', async () => {
  const first = await launch()
  await state(first).purchase(MONTHLY)
  await first.billing.steer({ behaviour: 'unreachable' })
  first.device.time = NOW + 7 * DAY_MS - 1000
  const app = await launch({ device: first.device })
  expect(state(app).isPro).toBe(true)

  app.device.time += 1000
  vi.advanceTimersByTime(1000)
  expect(state(app).isPro).toBe(false)
})

it('rechecks on returning to the foreground', async () => {
  const app = await launch({ pro: true })
  await app.billing.steer({ entitlement: NO_ENTITLEMENT })
  expect(state(app).isPro).toBe(true)
  app.device.setForeground(true)
  await settle()
  expect(state(app).isPro).toBe(false)
})

it('ignores a cached entitlement in a build with no billing', async () => {
  const { device } = await launch({ pro: true })
  expect(state(await launch({ device, billing: null }))).toMatchObject({
    loaded: true,
    isPro: false,
  })
})
