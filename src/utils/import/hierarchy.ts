import { groupBy } from '@/utils/lists'
import { TREE_TITLE_TERM } from './columns'
import { getCell } from './delimited'
import { readKey } from './keys'
import { normalizeTerm } from './text'
import type { ColumnMapping, Row, TaskTable } from './types'

type Columns = ColumnMapping['columns']

/** Bounds the walk up the hierarchy, which a file can make cyclic. */
const MAX_DEPTH = 10

/** In a tree export, the parent of a row is the nearest row above it with a lower title level. */
function findTreeParents(table: TaskTable, columns: Columns): Map<Row, Row> {
  const titleColumns = columns.title.map((index) => {
    const term = normalizeTerm(table.header?.cells[index] ?? '')
    return { index, level: Number(TREE_TITLE_TERM.exec(term)?.[1] ?? 0) }
  })
  const parents = new Map<Row, Row>()
  let path: { row: Row; level: number }[] = []
  for (const row of table.rows) {
    const level = titleColumns.find(({ index }) => row.cells[index])?.level
    if (level === undefined) continue
    path = path.filter((ancestor) => ancestor.level < level)
    const parent = path.at(-1)
    if (parent) parents.set(row, parent.row)
    path.push({ row, level })
  }
  return parents
}

/** A parent cell holds an id (Jira), a key (Linear) or a title (Asana). It must identify one row. */
function findReferencedParents({ rows }: TaskTable, columns: Columns): Map<Row, Row> {
  const indexes = [columns.id, columns.key, columns.title].map((identifying) =>
    groupBy(rows, (row) => readKey(getCell(row, identifying))),
  )
  const parents = new Map<Row, Row>()
  for (const row of rows) {
    const reference = readKey(getCell(row, columns.parent))
    if (reference === null) continue
    const matches = indexes.find((index) => index.has(reference))?.get(reference) ?? []
    const [parent] = matches
    if (parent && parent !== row && matches.length === 1) parents.set(row, parent)
  }
  return parents
}

/** Returns the ancestors of each row that has a parent in the table, nearest first. */
export function findAncestors(table: TaskTable, columns: Columns): Map<Row, Row[]> {
  const parents = new Map([
    ...(columns.title.length > 1 ? findTreeParents(table, columns) : []),
    ...(columns.parent.length > 0 ? findReferencedParents(table, columns) : []),
  ])
  const ancestorsByRow = new Map<Row, Row[]>()
  for (const row of parents.keys()) {
    const ancestors: Row[] = []
    let parent = parents.get(row)
    while (parent && ancestors.length < MAX_DEPTH) {
      ancestors.push(parent)
      parent = parents.get(parent)
    }
    if (!ancestors.includes(row)) ancestorsByRow.set(row, ancestors)
  }
  return ancestorsByRow
}
