import { MAX_NAME_LENGTH, MAX_ROLE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits'

const MAX_LENGTHS = { name: MAX_NAME_LENGTH, role: MAX_ROLE_LENGTH, title: MAX_TITLE_LENGTH }
const TEXT_PATTERNS = ['W', '🚀 Launch ', 'فريق المدفوعات ', '決済チームの計画']

/** Replaces every name, role and title in `edits` with text of the maximum length, in four scripts. */
export function maximizeText(edits) {
  return edits.map((edit, index) => {
    const pattern = TEXT_PATTERNS[index % TEXT_PATTERNS.length]
    const fields = { ...edit.fields }
    for (const [field, maxLength] of Object.entries(MAX_LENGTHS)) {
      if (field in fields)
        fields[field] = [...pattern.repeat(maxLength)].slice(0, maxLength).join('')
    }
    return { ...edit, fields }
  })
}
