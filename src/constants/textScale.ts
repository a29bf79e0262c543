/** Phones enlarge text by themselves, following the system's setting. */
export const TEXT_SCALE = 1
