import { AppState } from 'react-native'
import type { Device } from '@/types/device'

export const watchForeground: Device['watchForeground'] = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'))
  return () => subscription.remove()
}
