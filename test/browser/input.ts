/** Dispatches two clicks on `button` with no render between them, as a busy phone does. */
export const doubleTap = (button) =>
  button.evaluate((element) => {
    element.click()
    element.click()
  })

/** Pauses the fake clock of `page`, so that no debounced save fires. */
export async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000)
}
