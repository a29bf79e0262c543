import { getDocumentAsync } from 'expo-document-picker'
import type { Parsed } from '@/types/fields'
import { readBytes } from './readBytes'

export type PickedFile = { name: string; bytes: Uint8Array }

/** Lets the planner choose a file. Null when they cancel. One over the limit is refused unread. */
export async function pickFile(maxMegabytes: number): Promise<Parsed<PickedFile> | null> {
  try {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? []
    if (!asset) return null
    if ((asset.size ?? 0) > maxMegabytes * 1024 * 1024) {
      return { ok: false, message: `${asset.name} is over the limit of ${maxMegabytes} MB.` }
    }
    return { ok: true, value: { name: asset.name, bytes: new Uint8Array(await readBytes(asset)) } }
  } catch (error) {
    return { ok: false, message: `The file could not be opened. ${String(error)}` }
  }
}
