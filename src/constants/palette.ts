const light = {
  page: '#F3F0E8',
  surface: '#FFFFFF',
  border: '#DDD8CA',
  /** The edge of an input or switch, which needs a contrast of 3 against its surface. */
  outline: '#7C8A8F',
  text: '#0D1F26',
  muted: '#55666C',
  accent: '#14B5B8',
  onAccent: '#04202A',
  accentText: '#08686C',
  accentTint: '#DDF3F2',
  upcoming: '#3B4FB8',
  upcomingTint: '#E7EAFB',
  ended: '#7A4E00',
  endedTint: '#F8ECD2',
  over: '#BE2535',
  overTint: '#FBE7E6',
  amber: '#D98E12',
  /** Accent text on an inverted ground, such as the toast. */
  invertedAccent: '#45DADB',
  dock: '#1B2D34',
  onDock: '#C3CED1',
  scrim: 'rgba(10, 22, 27, 0.55)',
}

export type Palette = typeof light
export type Colour = keyof Palette
export type Scheme = 'light' | 'dark'

const dark: Palette = {
  page: '#0A161B',
  surface: '#14242B',
  border: '#263941',
  outline: '#66797F',
  text: '#E9EFF0',
  muted: '#97A8AE',
  accent: '#45DADB',
  onAccent: '#04202A',
  accentText: '#45DADB',
  accentTint: '#12383D',
  upcoming: '#A9B6FF',
  upcomingTint: '#222B4D',
  ended: '#F0C274',
  endedTint: '#372C16',
  over: '#FF7B72',
  overTint: '#3A1F22',
  amber: '#F0B34A',
  invertedAccent: '#08686C',
  dock: '#1F333B',
  onDock: '#C3CED1',
  scrim: 'rgba(0, 0, 0, 0.65)',
}

export const PALETTES: Record<Scheme, Palette> = { light, dark }
