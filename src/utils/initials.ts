/** A letter or digit with its combining marks. Hermes has no `Intl.Segmenter`. */
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/gu
/** A flag, which is two regional indicators, or any one code point. */
const SYMBOL_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|\S/u

/** "AC" for Alex Chen, "As" for Asha, and the first symbol of a `name` without letters. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name
    .split(/\s+/)
    .map((word) => word.match(LETTER_PATTERN))
    .filter((letters) => letters !== null)
  if (!firstWord) return SYMBOL_PATTERN.exec(name)?.[0] ?? ''
  const secondLetter = otherWords.at(-1)?.[0].toUpperCase() ?? firstWord[1] ?? ''
  return firstWord[0].toUpperCase() + secondLetter
}
