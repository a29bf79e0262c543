import { DEFAULT_ROLE } from '@/constants/defaults'
import { nameSchema, roleSchema } from '@/types/fields'
import { parseWith, problemOf } from '@/utils/validate'
import { parseAddressList } from './assignees'
import {
  countCaptionRows,
  findHeader,
  getCell,
  getCells,
  normalizeInput,
  parseRows,
  sampleLines,
  splitLines,
} from './delimited'
import { isBlankCell, isQuantity } from './estimates'
import { cleanText, indexTerms, normalizeTerm, removeFormulaGuard, removeListMarker } from './text'
import type { ReadResult, Row, SkippedRow } from './types'

const MAX_PASTED_MEMBERS = 500
const MAX_TEXT_LENGTH = 200_000

export type PastedMember = { name: string; role: string }
export type MemberReading = { members: PastedMember[]; skipped: SkippedRow[] }

type Entry = PastedMember & { row: number; isCaption?: boolean }
type MemberField = 'name' | 'firstName' | 'lastName' | 'role'

const MEMBER_HEADERS = indexTerms<MemberField>({
  name: 'Name, Names, Full Name, Display Name, Member, Members, Member Name, Person, People, Employee, Nombre, Nome, Nom',
  firstName: 'First Name, Given Name, Prénom, Vorname',
  lastName: 'Last Name, Family Name, Surname, Apellido, Apellidos, Sobrenome, Nachname',
  role: 'Role, Roles, Job Title, Title, Position, Rol, Puesto, Cargo, Função, Poste, Rolle',
})
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+$/
const RECIPIENT_LIST_END = />[,;]?$/
const ROLE_SUFFIX = /^(.{1,100}?)(?: [-–—] (.+)|: (.+)| ?\((.+)\))$/

function findColumns({ cells }: Row, field: MemberField): number[] {
  return [...cells.keys()].filter(
    (index) => MEMBER_HEADERS.get(normalizeTerm(cells[index] ?? '')) === field,
  )
}

/** "Prénom" with "Nom", or "Nombre" with "Apellido", also gives a first and a last name. */
function findNameColumns(header: Row): number[] {
  const [first, full, last] = (['firstName', 'name', 'lastName'] as const).map(
    (field) => findColumns(header, field)[0],
  )
  const parts = first !== undefined && last !== undefined ? [first, last] : [first, full, last]
  return parts.filter((index) => index !== undefined)
}

function scoreHeader(row: Row, index: number): number {
  const nameCount = findNameColumns(row).length
  const score = nameCount > 0 ? nameCount + findColumns(row, 'role').length : 0
  // "Member" in the second cell of a row is a role, not a header.
  return score > 1 || (index === 0 && findNameColumns(row)[0] === 0) ? score : 0
}

/** Reads "Name", "Name, Role", "Name - Role", "Name: Role" or "Name (Role)". */
function parseEntry(cells: readonly string[], row: number): Entry {
  const [first = '', ...others] = cells
    .map(cleanText)
    .filter((cell) => cell !== '' && !isQuantity(cell))
  const role = others.find((cell) => !EMAIL_ADDRESS.test(cell))
  const suffix = role ? null : ROLE_SUFFIX.exec(first)
  const name = suffix?.[1] ?? first
  return {
    row,
    name: parseAddressList(name)[0] ?? name,
    role: role ?? suffix?.slice(2).find(Boolean) ?? '',
  }
}

/** Splits a line at its delimiter. A comma inside a role, as in "Asha (Lead, Web)", is not one. */
function splitLine(line: string): readonly string[] {
  const delimiter = ['\t', ';', '|'].find((candidate) => line.includes(candidate)) ?? ','
  const nameBeforeRole = ROLE_SUFFIX.exec(line)?.[1]
  if (delimiter === ',' && nameBeforeRole?.includes(',') === false) return [line]
  // The parser recognizes an opening quote only directly after the delimiter.
  return sampleLines(line.replaceAll(`${delimiter} "`, `${delimiter}"`), delimiter)[0] ?? []
}

function parseLine(line: string, row: number, isOnlyLine: boolean): Entry[] {
  const recipients = RECIPIENT_LIST_END.test(line) ? parseAddressList(line) : []
  if (recipients.length > 0) return recipients.map((name) => ({ row, name, role: '' }))

  const cells = splitLine(line)
  const names = cells.filter(
    (cell) => cell !== '' && !EMAIL_ADDRESS.test(cell) && !isQuantity(cell),
  )
  if (isOnlyLine && names.length > 2) return names.map((cell) => parseEntry([cell], row))
  return cells.length > 0 ? [parseEntry(cells, row)] : []
}

function parseHeaderlessList(text: string): Entry[] {
  const lines = splitLines(text, MAX_PASTED_MEMBERS + 1).map(({ number, cells: [cell = ''] }) => {
    const line = removeListMarker(cell)
    return { number, line, cells: line.split('\t') }
  })
  const captionCount = countCaptionRows(lines)
  return lines.flatMap(({ number, line }, index) =>
    index < captionCount
      ? { row: number, name: line, role: '', isCaption: true }
      : parseLine(line, number, lines.length === 1),
  )
}

function parseEntries(text: string): ReadResult<Entry[]> {
  const match = findHeader(text, scoreHeader)
  if (!match) return { ok: true, value: parseHeaderlessList(text) }

  const { header, delimiter } = match
  const rows = parseRows(text, delimiter, header.number + MAX_PASTED_MEMBERS + 1)
  if (!rows.ok) return rows
  const nameColumns = findNameColumns(header)
  const roleColumns = findColumns(header, 'role')
  const entries = rows.value
    .filter(({ number }) => number > header.number)
    .map((row) => ({
      row: row.number,
      name: getCells(row, nameColumns).join(' '),
      role: getCell(row, roleColumns),
    }))
  return { ok: true, value: entries }
}

/** Reads pasted names with optional roles. A name in `existingNames`, or a repeated one, is skipped. */
export function readMembers(
  text: string,
  existingNames: readonly string[],
): ReadResult<MemberReading> {
  const overLimit = {
    ok: false,
    message: `Paste at most ${MAX_PASTED_MEMBERS} names at a time.`,
  } as const
  if (text.length > MAX_TEXT_LENGTH) return overLimit
  const entries = parseEntries(normalizeInput(text))
  if (!entries.ok) return entries
  if (entries.value.length > MAX_PASTED_MEMBERS) return overLimit

  const duplicateReasons = new Map(
    existingNames.map((name) => [cleanText(name).toLowerCase(), 'Already on the team']),
  )
  const reading: MemberReading = { members: [], skipped: [] }
  for (const entry of entries.value) {
    const name = cleanText(removeFormulaGuard(entry.name))
    const role = isBlankCell(entry.role) ? DEFAULT_ROLE : cleanText(removeFormulaGuard(entry.role))
    const reason =
      (entry.isCaption ? 'A heading above the list' : null) ??
      problemOf(parseWith(nameSchema, name)) ??
      problemOf(parseWith(roleSchema, role)) ??
      duplicateReasons.get(name.toLowerCase())
    if (reason) {
      reading.skipped.push({ row: entry.row, title: name, reason })
    } else {
      reading.members.push({ name, role })
      duplicateReasons.set(name.toLowerCase(), 'Listed twice')
    }
  }
  return { ok: true, value: reading }
}
