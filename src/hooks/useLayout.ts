import { createContext, use } from 'react'

export type Layout = {
  /** A tablet or desktop: a sidebar, and dialogs in place of sheets. */
  wide: boolean
  twoColumns: boolean
  /** A small phone or large text: rows stack their parts. */
  cramped: boolean
  /** How much larger than normal the planner has set text. */
  textScale: number
}

export const LayoutContext = createContext<Layout>({
  wide: false,
  twoColumns: false,
  cramped: false,
  textScale: 1,
})

export function useLayout(): Layout {
  return use(LayoutContext)
}
