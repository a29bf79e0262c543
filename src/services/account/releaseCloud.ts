import { Platform } from 'react-native'
import type { Cloud, SignInProvider } from '@/types/cloud'
import { FIREBASE_OPTIONS, GOOGLE_IOS_CLIENT_ID, GOOGLE_WEB_CLIENT_ID } from './config'

const providers = Platform.select<SignInProvider[]>({
  ios: GOOGLE_WEB_CLIENT_ID && GOOGLE_IOS_CLIENT_ID ? ['apple', 'google'] : ['apple'],
  android: GOOGLE_WEB_CLIENT_ID ? ['google'] : [],
  default: ['google', 'apple'],
})

/** Null in a build without Firebase settings, which keeps its records on the device only. */
export const releaseCloud: Cloud | null =
  FIREBASE_OPTIONS.apiKey && FIREBASE_OPTIONS.projectId && providers.length > 0
    ? { providers, loadModule: () => import('./releaseCloudModule') }
    : null
