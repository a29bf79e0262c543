import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'
import { PALETTES, type Scheme } from '@/constants/palette'
import type { Theme } from '@/types/fields'

/** Makes what the system draws, such as pickers and keyboards, match the app's theme. */
export function applySystemTheme(theme: Theme, scheme: Scheme): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)
  void setBackgroundColorAsync(PALETTES[scheme].page)
}
