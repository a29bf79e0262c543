import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { writeExportedFile } from './fileCache'
import { FILE_TYPES, type TextFile } from './textFile'

/** How `exportFile` delivers a file on this platform. */
export const FILE_DELIVERY: 'share' | 'download' = 'share'

export function canShareText(): boolean {
  return true
}

/** Resolves when the share sheet closes, whether or not the text was sent. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text })
}

/** Opens the share sheet. The file stays until the next launch, because Android's receiver reads it later. */
export async function exportFile({ name, type, text }: TextFile): Promise<void> {
  const { mimeType, uniformTypeId, prefix } = FILE_TYPES[type]
  const uri = writeExportedFile(name, prefix + text)
  await shareAsync(uri, { mimeType, UTI: uniformTypeId, dialogTitle: name })
}
