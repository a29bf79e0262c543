import fc from 'fast-check'
import { INITIAL_IMPORT_STATE, reduceImport } from '@/screens/import/importState'
import { buildSelection } from '@/screens/import/reviewSections'
import { tasksIn } from '@/utils/backlog'
import { buildImportEdits } from '@/utils/import/importEdits'
import { parseTable } from '@/utils/import/parseTable'
import { buildReview } from '@/utils/import/review'
import { aMember, aSprint, aTask, aTeam, committed, tablesOf, TODAY } from './builders'

export const TEAM = [aTeam(), aMember('Asha'), aMember('Ben'), aSprint()]

export const buildTables = (...edits) => tablesOf([...TEAM, ...edits])
export const formatJira = (...rows) =>
  ['Issue key,Summary,Story Points,Assignee,Status,Sprint', ...rows].join('\n')
export const buildTicket = (key, title, estimate, fields = {}) =>
  aTask(title, estimate, { id: key, source: 'Jira', key, unit: 'points', ...fields })
export const getTasks = ({ tables }, sprintId = 'sprint') => tasksIn(tables, sprintId)

/** Runs the import wizard on `text` without its screens. `actions` are the planner's choices. */
export function runImport(tables, text, { sprintId = 'sprint', actions = [] } = {}) {
  const loadAction = { type: 'loadTable', result: parseTable(text), isPasted: false }
  const state = [loadAction, ...actions].reduce(reduceImport, INITIAL_IMPORT_STATE)
  const review = buildReview(state.input.table, state.overrides, { tables, sprintId, today: TODAY })
  const edits = buildImportEdits(tables, buildSelection(review, state), TODAY, () =>
    crypto.randomUUID(),
  )
  return { review, edits, tables: committed(tables, edits) }
}

const TITLE_FRAGMENTS = [
  ...'"\',;|\t\n =+-@＝#',
  'Total',
  'Title',
  '1. ',
  '```',
  'e\u0301',
  '\u200b',
  '👩‍🔧',
]

/** Generates valid titles, biased towards text that CSV or the importer treats specially. */
export const titleArbitrary = fc
  .oneof(
    fc.constantFrom('Total', 'Title', "'quoted", "'=1+1", '=1+1', '"Pay"', '-', 'n/a'),
    fc.string({ unit: fc.constantFrom(...TITLE_FRAGMENTS) }),
    fc.string({ unit: 'grapheme' }),
  )
  .map((title) => title.trim())
  .filter((title) => title !== '')
