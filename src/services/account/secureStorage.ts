import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store'
import type { ReactNativeAsyncStorage } from 'firebase/auth'

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** SecureStore can reject values over 2,048 bytes, and a code point takes up to 4 bytes. */
const CHUNK_LENGTH = 500

/** SecureStore keys allow only letters, digits, `.`, `-` and `_`. Firebase's keys contain `:`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`)
}

async function readChunks(prefix: string): Promise<string[]> {
  const chunks: string[] = []
  for (;;) {
    const chunk = await getItemAsync(`${prefix}.${chunks.length}`, OPTIONS)
    if (chunk === null) return chunks
    chunks.push(chunk)
  }
}

/** Deletes from the last index, so that an interruption leaves no unreachable chunk. */
async function deleteChunks(prefix: string): Promise<void> {
  const { length: chunkCount } = await readChunks(prefix)
  for (let index = chunkCount - 1; index >= 0; index--) {
    await deleteItemAsync(`${prefix}.${index}`, OPTIONS)
  }
}

async function writeChunks(prefix: string, value: string): Promise<void> {
  await deleteChunks(prefix)
  const codePoints = Array.from(value)
  for (let index = 0; codePoints.length > 0; index++) {
    await setItemAsync(`${prefix}.${index}`, codePoints.splice(0, CHUNK_LENGTH).join(''), OPTIONS)
  }
}

/**
 * Firebase's session storage, in the keychain or keystore. A value is split into chunks in slot
 * `a` or `b`, and the key itself names the active slot. A write fills the inactive slot before it
 * switches, so an interrupted token refresh leaves the previous session intact.
 */
export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const slotKey = encodeKey(key)
    const slot = await getItemAsync(slotKey, OPTIONS)
    return slot === null ? null : (await readChunks(`${slotKey}.${slot}`)).join('')
  },
  async setItem(key, value) {
    const slotKey = encodeKey(key)
    const isSlotAActive = (await getItemAsync(slotKey, OPTIONS)) === 'a'
    const [oldSlot, newSlot] = isSlotAActive ? ['a', 'b'] : ['b', 'a']
    await writeChunks(`${slotKey}.${newSlot}`, value)
    await setItemAsync(slotKey, newSlot, OPTIONS)
    await deleteChunks(`${slotKey}.${oldSlot}`)
  },
  async removeItem(key) {
    const slotKey = encodeKey(key)
    await deleteItemAsync(slotKey, OPTIONS)
    await deleteChunks(`${slotKey}.a`)
    await deleteChunks(`${slotKey}.b`)
  },
}
