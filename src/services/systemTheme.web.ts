import { PALETTES, type Scheme } from '@/constants/palette'
import type { Theme } from '@/types/fields'

export function applySystemTheme(_theme: Theme, scheme: Scheme): void {
  const { style } = document.documentElement
  style.colorScheme = scheme
  style.backgroundColor = PALETTES[scheme].page
}
