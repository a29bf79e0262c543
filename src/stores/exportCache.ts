import type { Services } from '@/types/services'

/** Deletes the cached copies of shared files. A failure is reported, and the next launch retries. */
export function clearExportCache({ device, crashReporter }: Services): void {
  try {
    device.deleteExportedFiles()
  } catch (error) {
    crashReporter?.recordError(error)
  }
}
