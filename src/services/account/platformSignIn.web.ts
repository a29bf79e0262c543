import {
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithPopup,
  signInWithPopup,
  type AuthProvider,
} from 'firebase/auth'
import type { SignInProvider } from '@/types/cloud'
import { PROVIDER_IDS, type SignInFlow } from './signInFlow'

function createAuthProvider(provider: SignInProvider): AuthProvider {
  return provider === 'apple'
    ? new OAuthProvider(PROVIDER_IDS.apple).addScope('email')
    : new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' })
}

export const popupRedirectResolver = browserPopupRedirectResolver

export const signInFlow: SignInFlow = {
  signIn: (auth, provider) => signInWithPopup(auth, createAuthProvider(provider)),
  reauthenticate: (user, provider) => reauthenticateWithPopup(user, createAuthProvider(provider)),
}
