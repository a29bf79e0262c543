import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import type { Parsed } from '@/types/fields'
import { deletePickedCopy } from './fileCache'
import { readBytes } from './readBytes'

export type PickedFile = { name: string; bytes: Uint8Array }

async function readAsset(
  asset: DocumentPickerAsset,
  maxMegabytes: number,
): Promise<Parsed<PickedFile>> {
  if ((asset.size ?? 0) > maxMegabytes * 1024 * 1024) {
    return { ok: false, message: `${asset.name} is over the limit of ${maxMegabytes} MB.` }
  }
  return { ok: true, value: { name: asset.name, bytes: new Uint8Array(await readBytes(asset)) } }
}

/** Opens the document picker. Returns null on cancellation. A file over `maxMegabytes` is not read. */
export async function pickFile(maxMegabytes: number): Promise<Parsed<PickedFile> | null> {
  try {
    const { assets } = await getDocumentAsync({ base64: false, copyToCacheDirectory: true })
    const asset = assets?.[0]
    if (!asset) return null
    return await readAsset(asset, maxMegabytes).finally(() => deletePickedCopy(asset))
  } catch (error) {
    return { ok: false, message: `The file could not be opened. ${String(error)}` }
  }
}
