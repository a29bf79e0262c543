import { beforeEach, expect, test, vi } from 'vitest'
import { secureStorage } from './secureStorage'

const keychain = vi.hoisted(() => ({ items: new Map(), remainingWrites: Infinity }))

// A stand-in with SecureStore's documented limits on keys and values.
vi.mock('expo-secure-store', () => {
  function beginWrite(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`)
    if (keychain.remainingWrites-- <= 0) throw new Error('Interrupted')
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => keychain.items.get(key) ?? null,
    async setItemAsync(key, value) {
      beginWrite(key)
      if (new TextEncoder().encode(value).length > 2048) throw new Error('Value is too large')
      keychain.items.set(key, value.toWellFormed())
    },
    async deleteItemAsync(key) {
      beginWrite(key)
      keychain.items.delete(key)
    },
  }
})

const KEY = 'firebase:authUser:api_key:[DEFAULT]'
const LONG_SESSION = `a${'🚀'.repeat(1200)}`
const SHORT_SESSION = 'b'.repeat(700)

beforeEach(() => {
  keychain.items.clear()
  keychain.remainingWrites = Infinity
})

test('stores a value over 2,048 bytes under a Firebase key', async () => {
  await secureStorage.setItem(KEY, LONG_SESSION)
  expect(await secureStorage.getItem(KEY)).toBe(LONG_SESSION)
})

test('returns null for a missing key', async () => {
  expect(await secureStorage.getItem(KEY)).toBeNull()
})

test('leaves nothing in the keychain after removal', async () => {
  await secureStorage.setItem(KEY, LONG_SESSION)
  await secureStorage.setItem(KEY, SHORT_SESSION)
  await secureStorage.removeItem(KEY)
  expect(keychain.items.size).toBe(0)
})

test.each([0, 1, 2, 3, 4, 5])(
  'keeps a whole value if interrupted after %i writes',
  async (count) => {
    await secureStorage.setItem(KEY, SHORT_SESSION)
    keychain.remainingWrites = count
    await expect(secureStorage.setItem(KEY, LONG_SESSION)).rejects.toThrow('Interrupted')
    expect([SHORT_SESSION, LONG_SESSION]).toContain(await secureStorage.getItem(KEY))
  },
)

test('ignores the chunks of an interrupted write', async () => {
  keychain.remainingWrites = 3
  await expect(secureStorage.setItem(KEY, LONG_SESSION)).rejects.toThrow('Interrupted')
  keychain.remainingWrites = Infinity
  await secureStorage.setItem(KEY, SHORT_SESSION)
  expect(await secureStorage.getItem(KEY)).toBe(SHORT_SESSION)
})
