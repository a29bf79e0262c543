import { PALETTES, type Scheme } from '@/constants/palette'

export type HexColour = `#${string}`

export type WidgetColours = Record<
  'surface' | 'border' | 'text' | 'muted' | 'accent' | 'accentText',
  HexColour
>

function getWidgetColours(scheme: Scheme): WidgetColours {
  const { surface, border, text, muted, accent, accentText } = PALETTES[scheme]
  return { surface, border, text, muted, accent, accentText } as WidgetColours
}

/** A widget follows the system's colour scheme, not the app's Theme setting. */
export const WIDGET_COLOURS: Record<Scheme, WidgetColours> = {
  light: getWidgetColours('light'),
  dark: getWidgetColours('dark'),
}
