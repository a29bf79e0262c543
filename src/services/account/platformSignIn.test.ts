import { createHash, randomUUID } from 'node:crypto'
import { signInAsync } from 'expo-apple-authentication'
import { signInWithCredential } from 'firebase/auth'
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin'
import { describe, expect, test, vi } from 'vitest'
import { getFailureReason } from '@/services/sync/errors'
import { signInFlow } from './platformSignIn'

// The native modules are stand-ins, built from their typings and documented error codes.
vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: vi.fn(async () => ({ identityToken: 'apple-token' })),
}))
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  randomUUID: () => randomUUID(),
}))
vi.mock('react-native-nitro-google-signin', () => ({
  isCancelledResponse: ({ type }) => type === 'cancelled',
  GoogleOneTapSignIn: {
    configure: vi.fn(),
    checkPlayServices: vi.fn(),
    presentExplicitSignIn: vi.fn(async () => ({
      type: 'success',
      data: { idToken: 'google-token' },
    })),
    signOut: vi.fn(),
  },
}))
vi.mock('firebase/auth', async (importOriginal) => ({
  ...(await importOriginal()),
  signInWithCredential: vi.fn(),
}))
vi.mock('./config', () => ({ GOOGLE_WEB_CLIENT_ID: 'web', GOOGLE_IOS_CLIENT_ID: 'ios' }))

async function getSubmittedCredential(provider) {
  await signInFlow.signIn({}, provider)
  return signInWithCredential.mock.lastCall[1].toJSON()
}

const getSignInFailure = (provider) => signInFlow.signIn({}, provider).catch(getFailureReason)

describe('Apple', () => {
  test('receives the hash of the nonce that Firebase receives', async () => {
    const credential = await getSubmittedCredential('apple')
    const expectedNonce = createHash('sha256').update(credential.nonce).digest('hex')
    expect(signInAsync.mock.lastCall[0].nonce).toBe(expectedNonce)
    expect(credential).toMatchObject({ providerId: 'apple.com', idToken: 'apple-token' })
  })

  test('gets a new nonce for each attempt', async () => {
    const first = await getSubmittedCredential('apple')
    const second = await getSubmittedCredential('apple')
    expect(second.nonce).not.toBe(first.nonce)
  })

  test('reports a closed sheet as cancelled', async () => {
    signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    expect(await getSignInFailure('apple')).toBe('cancelled')
  })
})

describe('Google', () => {
  test('passes its ID token to Firebase', async () => {
    const expected = { providerId: 'google.com', idToken: 'google-token' }
    expect(await getSubmittedCredential('google')).toMatchObject(expected)
  })

  test('reports a closed sheet as cancelled', async () => {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValueOnce({
      type: 'cancelled',
      data: null,
    })
    expect(await getSignInFailure('google')).toBe('cancelled')
  })

  test('reports missing Play services as refused', async () => {
    GoogleOneTapSignIn.checkPlayServices.mockRejectedValueOnce({
      code: 'PLAY_SERVICES_NOT_AVAILABLE',
    })
    expect(await getSignInFailure('google')).toBe('refused')
  })
})
