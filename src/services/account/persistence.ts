import {
  getReactNativePersistence,
  type Dependencies,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth'
import { secureStorage } from './secureStorage'

// Only the React Native build of firebase/auth exports this function, and the typings omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence
}

export const persistence: Dependencies['persistence'] = getReactNativePersistence(secureStorage)
