import { FILE_TYPES, type TextFile } from './textFile'

/** Safari reads the object URL after the click returns. */
const REVOKE_DELAY_MS = 60_000

export const FILE_DELIVERY: 'share' | 'download' = 'download'

export function canShareText(): boolean {
  return 'share' in navigator
}

export async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text })
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError'
    if (!isCancelled) throw error
  }
}

export function exportFile({ name, type, text }: TextFile): Promise<void> {
  const { mimeType, prefix } = FILE_TYPES[type]
  const url = URL.createObjectURL(new Blob([prefix, text], { type: mimeType }))
  const link = document.createElement('a')
  link.href = url
  link.download = name
  link.click()
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS)
  return Promise.resolve()
}
