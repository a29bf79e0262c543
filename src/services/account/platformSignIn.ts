import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication'
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto'
import {
  GoogleAuthProvider,
  OAuthProvider,
  type AuthCredential,
  type PopupRedirectResolver,
} from 'firebase/auth'
import { GoogleOneTapSignIn, isCancelledResponse } from 'react-native-nitro-google-signin'
import { CloudError } from '@/services/sync/errors'
import { GOOGLE_IOS_CLIENT_ID, GOOGLE_WEB_CLIENT_ID } from './config'
import { createCredentialFlow, PROVIDER_IDS } from './signInFlow'

/** Apple signs the nonce's SHA-256 hash into the token, and Firebase checks it against `rawNonce`. */
async function requestAppleCredential(): Promise<AuthCredential> {
  const rawNonce = randomUUID()
  const { identityToken } = await signInAsync({
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    requestedScopes: [AppleAuthenticationScope.EMAIL],
  })
  if (!identityToken) throw new Error('Apple sign-in returned no identityToken.')
  return new OAuthProvider(PROVIDER_IDS.apple).credential({ idToken: identityToken, rawNonce })
}

async function requestGoogleCredential(): Promise<AuthCredential> {
  if (!GOOGLE_WEB_CLIENT_ID) throw new Error('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID is not set.')
  GoogleOneTapSignIn.configure({
    webClientId: GOOGLE_WEB_CLIENT_ID,
    iosClientId: GOOGLE_IOS_CLIENT_ID,
  })
  await GoogleOneTapSignIn.checkPlayServices()
  const response = await GoogleOneTapSignIn.presentExplicitSignIn()
  if (isCancelledResponse(response)) {
    throw new CloudError('cancelled', 'The user cancelled Google sign-in.')
  }
  if (!response.data) throw new Error(`Google sign-in returned ${response.type}.`)
  // Firebase holds the session from here on, so the Google SDK's own session is not kept.
  await GoogleOneTapSignIn.signOut()
  return GoogleAuthProvider.credential(response.data.idToken)
}

export const popupRedirectResolver: PopupRedirectResolver | undefined = undefined

export const signInFlow = createCredentialFlow((provider) =>
  provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
)
