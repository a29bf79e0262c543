import Papa from 'papaparse'
import type { SprintPlan, SprintSummary } from '@/types/plan'
import { addFormulaGuard } from '@/utils/import/text'
import { percentText, STATUS_NAMES } from '@/utils/words'

type Cell = string | number | null

function formatCsv(rows: Cell[][]): string {
  const guardedRows = rows.map((cells) =>
    cells.map((cell) => (typeof cell === 'string' ? addFormulaGuard(cell) : cell)),
  )
  const csv = Papa.unparse(guardedRows, { quotes: (cell) => typeof cell === 'string' })
  return `${csv}\r\n`
}

/** The sprint's tasks in priority order. The last two headers identify the file to the importer. */
export function formatTasksCsv({ sprint, roster, tasks }: SprintPlan): string {
  const names = new Map<string | null, string>(roster.members.map(({ id, name }) => [id, name]))
  return formatCsv([
    ['Title', `Estimate (${sprint.unit})`, 'Assignee', 'Status', 'Tracker', 'Tracker key'],
    ...tasks.map(({ title, estimate, assigneeId, status, source, key }) => [
      title,
      estimate,
      names.get(assigneeId) ?? null,
      STATUS_NAMES[status],
      source,
      key,
    ]),
  ])
}

export function formatPeopleCsv({ plan, workload }: SprintSummary): string {
  const { unit } = plan.sprint
  return formatCsv([
    ['Name', 'Role', `Capacity (${unit})`, `Load (${unit})`, 'Utilization'],
    ...workload.people.map(({ member, capacity, load, percent }) => [
      member.name,
      member.role,
      capacity,
      load,
      percentText(percent),
    ]),
  ])
}
