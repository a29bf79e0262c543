import type { DocumentPickerAsset } from 'expo-document-picker'

export function readBytes(asset: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new Response(asset.file).arrayBuffer()
}
