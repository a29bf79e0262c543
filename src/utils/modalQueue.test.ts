import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { createModalQueue, DISMISSAL_DELAY_MS } from './modalQueue'

let queue
let presentedNames

beforeEach(() => {
  vi.useFakeTimers()
  queue = createModalQueue()
  presentedNames = []
})
afterEach(() => void vi.useRealTimers())

/** Returns the function that unmounts the modal. */
function mountModal(name) {
  return queue.enqueue(() => presentedNames.push(name))
}

describe('the modal queue', () => {
  it('presents the first modal immediately', () => {
    mountModal('menu')
    expect(presentedNames).toEqual(['menu'])
  })

  it('does not present a second modal while the first is mounted', () => {
    mountModal('menu')
    mountModal('dialog')
    vi.runAllTimers()
    expect(presentedNames).toEqual(['menu'])
  })

  it('presents a replacement only after the dismissal delay', () => {
    const unmountMenu = mountModal('menu')
    unmountMenu()
    mountModal('dialog')
    vi.advanceTimersByTime(DISMISSAL_DELAY_MS - 1)
    expect(presentedNames).toEqual(['menu'])
    vi.advanceTimersByTime(1)
    expect(presentedNames).toEqual(['menu', 'dialog'])
  })

  it('skips a modal that unmounts while it is queued', () => {
    const unmountMenu = mountModal('menu')
    const unmountDialog = mountModal('dialog')
    mountModal('sheet')
    unmountDialog()
    unmountMenu()
    vi.runAllTimers()
    expect(presentedNames).toEqual(['menu', 'sheet'])
  })
})
