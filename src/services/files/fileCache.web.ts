import type { DocumentPickerAsset } from 'expo-document-picker'

export function deleteExportedFiles(): void {
  // A browser downloads an export, so the app holds no copy.
}

/** In a browser, the picker's URI is an object URL. */
export function deletePickedCopy(asset: DocumentPickerAsset): void {
  URL.revokeObjectURL(asset.uri)
}
