import { StatusBar } from 'expo-status-bar'
import { useEffect, useMemo, type ReactNode } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'
import { CRAMPED_UNDER, TWO_COLUMNS_FROM, WIDE_FROM } from '@/constants/layout'
import { TEXT_SCALE } from '@/constants/textScale'
import { LayoutContext } from '@/hooks/useLayout'
import { SchemeContext } from '@/hooks/usePalette'
import { useTables } from '@/hooks/useTables'
import { applySystemTheme } from '@/services/systemTheme'
import { settingsOf } from '@/utils/plans'

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useTables((tables) => settingsOf(tables).theme)
  const system = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = theme === 'system' ? system : theme
  useEffect(() => applySystemTheme(theme, scheme), [theme, scheme])

  const { width, fontScale } = useWindowDimensions()
  const textScale = Math.min(Math.max(fontScale * TEXT_SCALE, 1), 2)
  const wide = width >= WIDE_FROM
  const twoColumns = width / textScale >= TWO_COLUMNS_FROM
  const cramped = width / textScale < CRAMPED_UNDER
  const layout = useMemo(
    () => ({ wide, twoColumns, cramped, textScale }),
    [wide, twoColumns, cramped, textScale],
  )

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <LayoutContext value={layout}>{children}</LayoutContext>
    </SchemeContext>
  )
}
