import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { aMember, aSprint, aTask, aTeam, NOW } from '@test/builders'
import { fakeDevice, launch } from '@test/fakeDevice'
import { DAY_MS } from '@/constants/limits'
import { createSignedInFlag } from '@/services/account/signedInFlag'
import { edit } from '@/utils/edits/recordEdits'
import { proUntil } from '../../dev/localBilling'
import { PUBLISH_DEBOUNCE_MS } from './widgetFeed'

const EDITS = [aTeam(), aMember('Asha'), aSprint(), aTask('Refunds', 3, { id: 'refunds' })]

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function waitForDebounce() {
  return vi.advanceTimersByTimeAsync(PUBLISH_DEBOUNCE_MS)
}

/** Starts the stores with a recording publisher, and waits for the first snapshot. */
async function launchWithWidgets(options = {}) {
  const publish = vi.fn(async () => {})
  const app = await launch({ edits: EDITS, pro: true, widgets: { publish }, ...options })
  await waitForDebounce()
  return { ...app, publish, getLastSnapshot: () => publish.mock.lastCall[0] }
}

describe('the widget feed', () => {
  it('publishes the active sprint at launch', async () => {
    const { getLastSnapshot } = await launchWithWidgets()
    expect(getLastSnapshot()).toEqual({
      isPro: true,
      expiresAt: Date.parse('2099-01-01'),
      sprints: [
        {
          id: 'sprint',
          name: 'Sprint 1',
          teamName: 'Checkout',
          startDate: '2027-03-01',
          endDate: '2027-03-12',
          archived: false,
          donePercent: 0,
        },
      ],
    })
  })

  it('publishes no sprint without Pro', async () => {
    const { getLastSnapshot } = await launchWithWidgets({ pro: false })
    expect(getLastSnapshot()).toEqual({ isPro: false, expiresAt: null, sprints: [] })
  })

  it('omits sprints that the widget will never display', async () => {
    const ended = aSprint({ id: 'ended', startDate: '2027-02-01', endDate: '2027-02-12' })
    const overlapped = aSprint({ id: 'overlapped', startDate: '2027-03-02' })
    const { getLastSnapshot } = await launchWithWidgets({ edits: [...EDITS, ended, overlapped] })
    expect(getLastSnapshot().sprints.map((sprint) => sprint.id)).toEqual(['sprint'])
  })

  it('publishes once for a burst of edits', async () => {
    const { commit, publish, getLastSnapshot } = await launchWithWidgets()
    commit([edit('sprints', 'sprint', { name: 'Launch' })])
    commit([edit('tasks', 'refunds', { status: 'done' })])
    await waitForDebounce()
    expect(publish).toHaveBeenCalledTimes(2)
    expect(getLastSnapshot().sprints).toMatchObject([{ name: 'Launch', donePercent: 100 }])
  })

  it('does not publish for an edit that leaves the content unchanged', async () => {
    const { commit, publish } = await launchWithWidgets()
    commit([edit('members', 'asha', { role: 'Lead' })])
    await waitForDebounce()
    expect(publish).toHaveBeenCalledTimes(1)
  })

  it('publishes a pending change as soon as the app enters the background', async () => {
    const { commit, device, getLastSnapshot } = await launchWithWidgets()
    commit([edit('sprints', 'sprint', { name: 'Launch' })])
    device.setForeground(false)
    expect(getLastSnapshot().sprints[0].name).toBe('Launch')
  })

  it('publishes without a timer for an edit that is committed in the background', async () => {
    const { commit, device, getLastSnapshot } = await launchWithWidgets()
    device.setForeground(false)
    commit([edit('sprints', 'sprint', { name: 'Launch' })])
    expect(getLastSnapshot().sprints[0].name).toBe('Launch')
  })

  it('publishes again on a new day, which extends the iOS timeline', async () => {
    const { device, publish } = await launchWithWidgets()
    device.time += DAY_MS
    device.setForeground(true)
    await waitForDebounce()
    expect(publish).toHaveBeenCalledTimes(2)
  })

  it('publishes the new expiry time after a renewal', async () => {
    const { billing, stores, getLastSnapshot } = await launchWithWidgets()
    await billing.steer({ entitlement: proUntil(NOW + 30 * DAY_MS) })
    await stores.billing.getState().recheck()
    await waitForDebounce()
    expect(getLastSnapshot().expiresAt).toBe(NOW + 30 * DAY_MS)
  })

  it('clears the sprints when all data is deleted', async () => {
    const { stores, getLastSnapshot } = await launchWithWidgets()
    stores.sync.getState().eraseDevice()
    await waitForDebounce()
    expect(getLastSnapshot().sprints).toEqual([])
  })

  it('clears the sprints when another account signs in', async () => {
    const { stores, getLastSnapshot } = await launchWithWidgets()
    stores.sync.setState({ status: { kind: 'ownerMismatch', pendingCount: 0 } })
    await waitForDebounce()
    expect(getLastSnapshot().sprints).toEqual([])
  })

  it.each([
    ['is loading', () => new Promise(() => {})],
    ['failed to load', () => Promise.reject(new Error('The module is unavailable.'))],
  ])('publishes nothing while the auth session %s', async (_, loadModule) => {
    const device = fakeDevice()
    await createSignedInFlag(device.storage, null).write(true)
    const publish = vi.fn(async () => {})
    await launch({ device, widgets: { publish }, cloud: { providers: [], loadModule } })
    await vi.advanceTimersByTimeAsync(2 * PUBLISH_DEBOUNCE_MS)
    expect(publish).not.toHaveBeenCalled()
  })

  it('publishes once it is known that nobody is signed in', async () => {
    const { getLastSnapshot } = await launchWithWidgets({ cloud: { providers: [] } })
    await waitForDebounce()
    expect(getLastSnapshot().sprints).toHaveLength(1)
  })

  it('retries a failed publication when the app enters the background', async () => {
    const { commit, device, publish } = await launchWithWidgets()
    publish.mockRejectedValueOnce(new Error('The disk is full.'))
    commit([edit('sprints', 'sprint', { name: 'Launch' })])
    await waitForDebounce()
    device.setForeground(false)
    expect(publish).toHaveBeenCalledTimes(3)
  })
})
