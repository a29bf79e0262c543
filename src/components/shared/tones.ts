import type { Colour } from '@/constants/palette'

/** Pairs of ink and tint that keep their contrast in both themes. */
export const TONES = {
  good: { ink: 'accentText', tint: 'accentTint' },
  info: { ink: 'upcoming', tint: 'upcomingTint' },
  caution: { ink: 'ended', tint: 'endedTint' },
  over: { ink: 'over', tint: 'overTint' },
  quiet: { ink: 'muted', tint: 'surface' },
} satisfies Record<string, { ink: Colour; tint: Colour }>

export type Tone = keyof typeof TONES
