/** React Native sizes text in pixels, which ignore the browser's font size unless scaled by it. */
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
