import type { Parsed } from '@/types/fields'
import { decodeUtf8 } from '@/utils/utf8'

/** The first bytes of a ZIP container (.xlsx, .ods, .numbers) and of an OLE container (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
]
const RECOVERY_HINT = 'Save it as “CSV UTF-8”, or copy the cells and paste them here.'

export function decodeTaskFile(bytes: Uint8Array): Parsed<string> {
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  )
  if (isWorkbook)
    return { ok: false, message: `This is a workbook, not a CSV file. ${RECOVERY_HINT}` }

  const text = decodeUtf8(bytes)
  // UTF-16 without a BOM is valid UTF-8 in which every second character is NUL.
  if (text === null || text.slice(0, 2).includes('\0')) {
    return { ok: false, message: `This file is not UTF-8 text. ${RECOVERY_HINT}` }
  }
  return { ok: true, value: text }
}
