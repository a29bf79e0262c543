import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import { amountSchema, titleSchema } from '@/types/fields'
import { parseWith } from '@/utils/validate'
import { decodeTaskFile } from './decodeTaskFile'
import { readTasks } from './readTasks'

const readFixture = (name) => readFileSync(`test/fixtures/import/${name}`, 'utf8')
const CASES = JSON.parse(readFixture('expected.json'))

const readTitles = (text) => readTasks(text, 'points').tasks.map(({ title }) => title)

function parseFixture(name) {
  const delimiter = { 'sheet-semicolons.csv': ';', 'pasted-cells.tsv': '\t' }[name] ?? ','
  return Papa.parse(readFixture(name), { delimiter, skipEmptyLines: true }).data
}

const mapCells = (rows, mapCell) => rows.map((row) => row.map(mapCell))

const VARIANTS = {
  commas: (rows) => Papa.unparse(rows),
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  pipes: (rows) => Papa.unparse(rows, { delimiter: '|' }),
  'a space after each comma': (rows) =>
    Papa.unparse(rows, { delimiter: ', ', quotes: (cell) => cell.includes(',') }),
  'LF line ends': (rows) => Papa.unparse(rows, { newline: '\n' }),
  'CR line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'mixed line ends': (rows) => Papa.unparse(rows).replace('\r\n', '\n'),
  'a BOM': (rows) => `\ufeff${Papa.unparse(rows, { quotes: true })}`,
  'a sep= line': (rows) => `sep=;\r\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'decimal commas': (rows) =>
    Papa.unparse(
      mapCells(rows, (cell) => cell.replace(/^(\d+)\.(\d)/, '$1,$2')),
      { delimiter: ';' },
    ),
  'blank rows': (rows) => Papa.unparse(rows.flatMap((row) => [[' '], row, row.map(() => '')])),
  'a title above the header': (rows) => Papa.unparse([['Plan for March'], [''], ...rows]),
}

describe.each(CASES)('$file in $unit', ({ file, unit, tasks: expected }) => {
  test('gives the expected tasks', () => {
    expect(readTasks(readFixture(file), unit).tasks).toMatchObject(expected)
  })

  test.each(Object.keys(VARIANTS))('gives the same tasks with %s', (variant) => {
    expect(readTasks(VARIANTS[variant](parseFixture(file)), unit).tasks).toMatchObject(expected)
  })

  test.each(['toUpperCase', 'toLowerCase'])('gives the same tasks after %s', (method) => {
    expect(readTasks(readFixture(file)[method](), unit).tasks).toMatchObject(
      expected.map((task) => ({
        ...task,
        title: task.title[method](),
        assignee: task.assignee?.[method]() ?? null,
      })),
    )
  })
})

describe('skipped rows', () => {
  test.each([
    ['jira-all-fields.csv', 'points', { 2: /Epic/, 4: /Sub-task of “Refund flow”/ }],
    ['azure-tree.csv', 'hours', { 2: /Feature/, 5: /Removed/ }],
    ['linear.csv', 'points', { 3: /Canceled/ }],
    ['sheet-semicolons.csv', 'days', { 8: /No title/ }],
  ])('%s lists each one with its reason', (file, unit, reasons) => {
    expect(readTasks(readFixture(file), unit).skipped).toMatchObject(
      Object.entries(reasons).map(([row, reason]) => ({
        row: Number(row),
        reason: expect.stringMatching(reason),
      })),
    )
  })

  test.each(['Total', 'TOTAL:', 'Sprint 4 total', 'Total hours', 'Summe'])(
    '%s is a total row',
    (label) => {
      expect(readTasks(`Task,Points\nLogin,3\n${label},3`, 'points').skipped).toMatchObject([
        { row: 3, reason: 'A total row' },
      ])
    },
  )

  test.each([
    ['an assignee', 'Task,Points,Owner\nLogin,3,Ben\nTotal,3,Asha'],
    ['a key', 'Key,Task,Points\nA-1,Login,3\nA-2,Total,3'],
    ['no row above it', 'Task,Points\nTotal,3\nLogin,3'],
    ['no columns', 'Login\nTotal'],
  ])('a task named Total is kept when it has %s', (_, text) => {
    expect(readTitles(text)).toContain('Total')
  })

  test('a repeated header is skipped', () => {
    expect(readTitles('Task,Points\nLogin,3\nTask,Points\nLogout,2')).toEqual(['Login', 'Logout'])
  })

  test('a row that an unquoted comma shifted is skipped', () => {
    expect(readTasks('Task,Points\nLogin, logout,3', 'points').skipped).toMatchObject([
      { row: 2, reason: expect.stringContaining('More cells than the header') },
    ])
  })
})

describe('sub-tasks in points', () => {
  const header = 'Summary,Issue key,Story Points,Parent\n'

  test('are kept when the story has no points', () => {
    expect(readTitles(`${header}Refunds,A-1,,\nCopy,A-2,1,A-1`)).toEqual(['Refunds', 'Copy'])
  })

  test('are skipped at any depth under a story with points', () => {
    expect(readTitles(`${header}Refunds,A-1,5,\nCopy,A-2,,A-1\nProof,A-3,1,A-2`)).toEqual([
      'Refunds',
    ])
  })

  test('are kept when the parents form a cycle', () => {
    expect(readTitles(`${header}Refunds,A-1,5,A-2\nCopy,A-2,1,A-1`)).toEqual(['Refunds', 'Copy'])
  })

  test('are found by title level in a tree export', () => {
    const text =
      'ID,Work Item Type,Title 1,Title 2,Effort\n1,Bug,Crash,,3\n2,Task,,Fix,\n3,Bug,Typo,,1'
    expect(readTitles(text)).toEqual(['Crash', 'Typo'])
  })
})

describe('keys', () => {
  const readKeys = (rows) => readTasks(`ID,Title\n${rows}`, 'points').tasks.map(({ key }) => key)

  test('a repeated key is no key', () => {
    expect(readKeys('1,Login\n1,Logout\n2,Reset')).toEqual([null, null, '2'])
  })

  test('an id that a spreadsheet rounded is no key, even when it is unique', () => {
    expect(readKeys('7.18656E+14,Login')).toEqual([null])
  })
})

describe('input without a header', () => {
  test('a list keeps the commas and quotes in its titles', () => {
    const titles = ['Fix login, logout and reset', '"Pay" button', 'Summary', '5" screens']
    expect(readTitles(titles.join('\n'))).toEqual(titles)
  })

  test('a list loses its bullets, numbers and indentation', () => {
    expect(readTitles('- Login\n\t• Logout\n3.\tReset\n* [ ] Audit')).toEqual([
      'Login',
      'Logout',
      'Reset',
      'Audit',
    ])
  })

  test('a ticked checklist item is Done', () => {
    expect(readTasks('- [x] Login\n- [ ] Logout', 'points').tasks).toMatchObject([
      { status: 'done' },
      { status: 'todo' },
    ])
  })

  test('cells may start with a key and put the assignee before the estimate', () => {
    expect(readTasks('PAY-1\tLogin\tAsha\t3', 'points').tasks).toMatchObject([
      { key: 'PAY-1', title: 'Login', assignee: 'Asha', estimate: 3 },
    ])
  })

  test('a CSV whose headers are all unknown is still split into columns', () => {
    expect(readTitles('Nro,Tehtävä,Tekijä\n1,Haku,Aino\n2,Kassa,Eero')).toEqual([
      'Tehtävä',
      'Haku',
      'Kassa',
    ])
  })

  test('a pasted cell may start with an unescaped quote', () => {
    expect(readTitles('"Pay" button\t3\nLogin\t2')).toEqual(['"Pay" button', 'Login'])
  })
})

test('a Markdown table is read', () => {
  const text = '| Task | Points |\n|---|--:|\n| Login | 3 |'
  expect(readTasks(text, 'points')).toMatchObject({
    tasks: [{ title: 'Login', estimate: 3 }],
    skipped: [],
  })
})

test('a title over 255 characters is shortened with a warning', () => {
  expect(readTasks('😀'.repeat(300), 'points').tasks).toMatchObject([
    { title: `${'😀'.repeat(254)}…`, warnings: ['Title shortened to 255 characters'] },
  ])
})

test('invisible characters and letter case do not make a second assignee', () => {
  const { tasks } = readTasks('Task,Owner\nLogin,Asha\u200b\u00a0Rao\nLogout,asha rao', 'points')
  expect(tasks.map(({ assignee }) => assignee)).toEqual(['Asha Rao', 'Asha Rao'])
})

describe('rejected input', () => {
  const buildRows = (count) => `Title,Points\n${'Login,1\n'.repeat(count)}`

  test.each([
    ['with a header', 'Title,Points\n"Two\nlines",1\n"Logout,2\nReset,3'],
    ['without a header', 'Login,1\nAudit,1\n"Logout,2\nReset,3'],
    ['with tabs', 'Title\tPoints\nLogin\t1\n"Logout\t2\nReset\t3'],
  ])('a broken quote names its row %s', (_, text) => {
    expect(readTasks(text, 'points')).toMatchObject({
      tasks: [],
      skipped: [{ row: 3 }],
      error: expect.stringContaining('Row 3 has a broken quote'),
    })
  })

  test('5,000 rows are read', () => {
    expect(readTasks(buildRows(5000), 'points').tasks).toHaveLength(5000)
  })

  test.each([
    ['5,001 rows', () => buildRows(5001), /5,000 rows/],
    ['a list of 5,001 titles', () => 'Login\n'.repeat(5001), /5,000 rows/],
    ['text over 20 MB', () => 'x'.repeat(21 * 1024 * 1024), /20 MB/],
    ['an empty file', () => '\n', /empty/],
    ['a header without rows', () => 'Title,Points\n', /no rows below the header/],
    ['JSON', () => '{"cards": []}', /JSON/],
  ])('%s gives the cause', (_, buildText, cause) => {
    expect(readTasks(buildText(), 'points').error).toMatch(cause)
  })

  test.each([
    ['an .xlsx workbook', Buffer.from('PK\x03\x04'), /workbook.*CSV UTF-8.*paste/],
    ['an .xls workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0]), /workbook.*CSV UTF-8.*paste/],
    ['Latin-1', Buffer.from('Título', 'latin1'), /not UTF-8.*CSV UTF-8.*paste/],
    ['UTF-16', Buffer.from('\ufeffTitle', 'utf16le'), /not UTF-8/],
    ['UTF-16 without a BOM', Buffer.from('Title', 'utf16le'), /not UTF-8/],
  ])('%s gives the cause and a recovery hint', (_, bytes, message) => {
    expect(decodeTaskFile(bytes).message).toMatch(message)
  })
})

test('any text gives only tasks that the store accepts', () => {
  const fragment = fc.constantFrom(
    ...',;\t\n"\'-= \u200b\0',
    'Title',
    'Points',
    'Owner',
    '1e9',
    '2,55',
    '3h',
    'x',
  )
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40, size: 'max' }), (text) => {
      for (const { title, estimate } of readTasks(text, 'hours').tasks) {
        expect(parseWith(titleSchema, title)).toEqual({ ok: true, value: title })
        expect(parseWith(amountSchema, estimate).ok).toBe(true)
      }
    }),
    { seed: 6, numRuns: 300 },
  )
})
