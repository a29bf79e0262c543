import { readFile } from 'node:fs/promises'

/** Taps the button named `button`, and returns the file that it downloads. */
export async function downloadFile(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}
