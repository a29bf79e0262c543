import {
  reauthenticateWithCredential,
  signInWithCredential,
  type Auth,
  type AuthCredential,
  type User,
  type UserCredential,
} from 'firebase/auth'
import type { SignInProvider } from '@/types/cloud'

export const PROVIDER_IDS: Record<SignInProvider, string> = {
  apple: 'apple.com',
  google: 'google.com',
}

/** How a platform obtains the user's identity. Both calls reject if the user cancels. */
export type SignInFlow = {
  signIn: (auth: Auth, provider: SignInProvider) => Promise<UserCredential>
  reauthenticate: (user: User, provider: SignInProvider) => Promise<UserCredential>
}

export function createCredentialFlow(
  requestCredential: (provider: SignInProvider) => Promise<AuthCredential>,
): SignInFlow {
  return {
    signIn: async (auth, provider) => signInWithCredential(auth, await requestCredential(provider)),
    reauthenticate: async (user, provider) =>
      reauthenticateWithCredential(user, await requestCredential(provider)),
  }
}
