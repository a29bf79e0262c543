const MAX_STEM_LENGTH = 60

/** Joins `parts` into a file name without path separators or other reserved characters. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const words = parts.join(' ').split(/[^\p{L}\p{M}\p{N}]+/u)
  const stem = words.filter((word) => word !== '').join('-')
  return `${Array.from(stem).slice(0, MAX_STEM_LENGTH).join('')}.${extension}`
}
