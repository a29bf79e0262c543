import { Platform, type TextStyle } from 'react-native'
import { TEXT_SCALE } from './textScale'

/** A browser paints in the fallback while a font loads, and for scripts that the font lacks. */
function family(name: string, fallback: string): string {
  return Platform.OS === 'web' ? `${name}, ${fallback}` : name
}

const REGULAR = family('Sora_400Regular', 'system-ui, sans-serif')
const SEMIBOLD = family('Sora_600SemiBold', 'system-ui, sans-serif')
const BOLD = family('Sora_700Bold', 'system-ui, sans-serif')
const MONO = family('JetBrainsMono_500Medium', 'ui-monospace, monospace')

type TypeStyle = TextStyle & { fontFamily: string; fontSize: number; lineHeight: number }

function style(fontFamily: string, size: number, line: number, letterSpacing = 0): TypeStyle {
  const scale = Math.min(TEXT_SCALE, largestScale(size))
  return { fontFamily, fontSize: size * scale, lineHeight: line * scale, letterSpacing }
}

/** Large type grows less than body text does, as it does in the phones' own scales. */
export function largestScale(size: number): number {
  return size >= 22 ? 1.4 : 2
}

export const TYPE = {
  hero: style(BOLD, 56, 64, -2),
  stat: style(BOLD, 34, 42, -1),
  pageTitle: style(BOLD, 27, 35, -0.8),
  sheetTitle: style(BOLD, 22, 29, -0.6),
  cardTitle: style(SEMIBOLD, 18, 24, -0.3),
  button: style(SEMIBOLD, 15, 20),
  /** Safari on iOS zooms the page when a field with smaller text takes the focus. */
  input: style(REGULAR, 16, 22),
  strong: style(SEMIBOLD, 14, 20),
  body: style(REGULAR, 14, 21),
  support: style(REGULAR, 12.5, 18),
  amount: style(MONO, 16, 22),
  figure: style(MONO, 12, 17),
  label: { ...style(MONO, 11, 16, 0.9), textTransform: 'uppercase' },
  /** Keeps its size, like the phones' own tab bars and monograms. */
  tab: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 15 },
  monogram: { fontFamily: BOLD, fontSize: 12.5, lineHeight: 18 },
} satisfies Record<string, TypeStyle>

export type TypeName = keyof typeof TYPE
