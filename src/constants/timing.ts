/** The pause in typing after which a number is saved. */
export const SAVE_DELAY_MS = 300

/** Timers stand still while a laptop sleeps, so none is trusted for longer than this. */
export const LONGEST_WAIT_MS = 60_000
