import { aTeam } from '../builders'
import { expect, test } from './app'
import { pauseClock } from './input'

const FRAME_MS = 16

/** Opens a sheet frame by frame, and counts the distinct on-screen positions of its heading. */
async function countSheetPositions(app, reducedMotion) {
  const { page } = app
  await page.emulateMedia({ reducedMotion })
  await app.open({ path: '/sprints', edits: [aTeam()] })
  await app.button('New sprint').waitFor()
  await pauseClock(page)
  await app.tap('New sprint')
  const positions = new Set()
  for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
    await page.clock.runFor(FRAME_MS)
    const { y } = await app.heading('New sprint').boundingBox()
    if (y < page.viewportSize().height) positions.add(y)
  }
  return positions.size
}

test('a sheet slides in by default', async ({ app }) => {
  expect(await countSheetPositions(app, 'no-preference')).toBeGreaterThan(3)
})

test('a sheet appears without sliding under reduced motion', async ({ app }) => {
  expect(await countSheetPositions(app, 'reduce')).toBe(1)
})
