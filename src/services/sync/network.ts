import NetInfo from '@react-native-community/netinfo'
import type { Backend } from '@/types/backend'

// The reachability probe would contact a third-party address, and only `isConnected` is needed.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const watchOnline: Backend['watchOnline'] = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
