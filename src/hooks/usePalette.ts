import { createContext, use } from 'react'
import { StyleSheet } from 'react-native'
import { weakMapMemoize } from 'reselect'
import { PALETTES, type Palette, type Scheme } from '@/constants/palette'

export const SchemeContext = createContext<Scheme>('light')

export function useScheme(): Scheme {
  return use(SchemeContext)
}

export function usePalette(): Palette {
  return PALETTES[useScheme()]
}

/** Turns a style sheet that needs colours into a hook. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const sheetFor = weakMapMemoize((palette: Palette): T => StyleSheet.create(describe(palette)))
  return function useStyles() {
    return sheetFor(usePalette())
  }
}
