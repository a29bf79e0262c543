import AsyncStorage from '@react-native-async-storage/async-storage'
import { getRandomValues } from 'expo-crypto'
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { v4 } from 'uuid'
import type { Device } from '@/types/device'
import { afterFirstPaint } from './afterFirstPaint'
import { deleteExportedFiles } from './files/fileCache'
import { watchForeground } from './foreground'
import { claimStorage } from './storageLock'

export const device: Device = {
  storage: AsyncStorage,
  now: () => Date.now(),
  // Browsers have `randomUUID` only on HTTPS, and random bytes everywhere.
  newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
  buzz: () => void notificationAsync(NotificationFeedbackType.Warning),
  afterFirstPaint,
  claimStorage,
  deleteExportedFiles,
  watchForeground,
}
