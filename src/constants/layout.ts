export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const RADIUS = { field: 10, button: 12, card: 14, sheet: 22, pill: 999 } as const

export const TOUCH = 44
export const BUTTON_HEIGHT = 52

/** From this width the tab dock becomes a sidebar, and sheets become dialogs. */
export const WIDE_FROM = 768
/** From this width, in units of normal-size text, Sprint Detail has two columns. */
export const TWO_COLUMNS_FROM = 1040
/** Under this width, in the same units, rows stack their parts. */
export const CRAMPED_UNDER = 350

export const COLUMN_WIDTH = 680
export const DOUBLE_COLUMN_WIDTH = 1160
export const DIALOG_WIDTH = 520
export const RAIL_WIDTH = 216

/** The room that content and toasts leave for the floating dock. */
export const DOCK_CLEARANCE = 96
