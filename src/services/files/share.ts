import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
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

/** Opens the share sheet. The cached file is kept, because Android's receiver reads it later. */
export async function exportFile({ name, type, text }: TextFile): Promise<void> {
  const { mimeType, uniformTypeId, prefix } = FILE_TYPES[type]
  const file = new File(Paths.cache, name)
  file.create({ overwrite: true })
  file.write(prefix + text)
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeId, dialogTitle: name })
}
