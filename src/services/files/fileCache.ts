import type { DocumentPickerAsset } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'

const EXPORT_DIRECTORY_NAME = 'exports'

/** Writes `text` to a cached file that `deleteExportedFiles` removes, and returns its URI. */
export function writeExportedFile(name: string, text: string): string {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name)
  file.create({ intermediates: true, overwrite: true })
  file.write(text)
  return file.uri
}

export function deleteExportedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)
  if (directory.exists) directory.delete()
}

/** `asset` must have been picked with `copyToCacheDirectory`, so that its URI is not the original's. */
export function deletePickedCopy(asset: DocumentPickerAsset): void {
  const file = new File(asset.uri)
  if (file.exists) file.delete()
}
