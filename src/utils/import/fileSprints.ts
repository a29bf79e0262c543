import type { Task } from '@/types/records'
import { groupBy } from '@/utils/lists'
import { getTicketId } from './keys'
import { normalizeTerm } from './text'
import type { ImportedTask } from './types'

/** The rows that a file puts in one sprint. The empty name is the group of rows in no sprint. */
export type FileSprint = { name: string; tasks: readonly ImportedTask[] }

type Target = { name: string; isActive: boolean; tasks: readonly Task[] }

function getLastNumber(name: string): number | null {
  const digits = name.match(/\d+/g)?.at(-1)
  return digits === undefined ? null : Number(digits)
}

/** Returns the file's sprints, highest number first, and the rows in no sprint last. */
export function listFileSprints(tasks: readonly ImportedTask[]): FileSprint[] {
  const getRank = (name: string): number => (name === '' ? -2 : (getLastNumber(name) ?? -1))
  return Array.from(
    groupBy(tasks, ({ sprint }) => sprint),
    ([name, group]) => ({ name, tasks: group }),
  ).sort((a, b) => getRank(b.name) - getRank(a.name))
}

/** 2 when one name ends with the other, as in "Web\Sprint 24"; 1 for the same number; else 0. */
function scoreName(fileName: string, targetName: string): number {
  const fileTerm = ` ${normalizeTerm(fileName)}`
  const targetTerm = ` ${normalizeTerm(targetName)}`
  if (fileTerm.endsWith(targetTerm) || targetTerm.endsWith(fileTerm)) return 2
  const number = getLastNumber(targetName)
  const isSameNumber = number !== null && getLastNumber(fileName.replace(/\(.*\)/, '')) === number
  return isSameNumber || `${fileTerm} `.includes(`${targetTerm} `) ? 1 : 0
}

/**
 * Returns the name of the file's sprint that most likely is `target`, or null for every row.
 * A null `target` is the backlog, which takes the rows that are in no sprint.
 */
export function preselectFileSprint(
  fileSprints: readonly FileSprint[],
  target: Target | null,
): string | null {
  if (fileSprints.length < 2) return null
  if (!target) {
    const isBacklog = ({ name }: FileSprint): boolean =>
      name === '' ||
      normalizeTerm(name).endsWith('backlog') ||
      // Azure DevOps keeps its backlog in the root of the iteration path.
      fileSprints.some((other) => other.name.startsWith(`${name}\\`))
    return fileSprints.find(isBacklog)?.name ?? null
  }

  const getIdentity = (task: ImportedTask | Task): string => getTicketId(task) ?? task.title
  const importedIds = new Set(target.tasks.map(getIdentity))
  const scored = fileSprints.map(({ name, tasks }) => ({
    name,
    rowCount: tasks.length,
    importedCount: tasks.filter((task) => importedIds.has(getIdentity(task))).length,
    nameScore: scoreName(name, target.name),
    inProgressCount: target.isActive
      ? tasks.filter(({ status }) => status === 'inProgress').length
      : 0,
  }))
  // The previous import took every row, so the refresh does too.
  if (
    scored.every(({ importedCount, rowCount }) => importedCount > rowCount / 2) &&
    scored.every(({ nameScore }) => nameScore === 0)
  )
    return null

  const [likeliest] = scored
    .filter(({ name }) => name !== '')
    .sort(
      (a, b) =>
        Math.sign(b.importedCount) - Math.sign(a.importedCount) ||
        b.nameScore - a.nameScore ||
        b.importedCount - a.importedCount ||
        b.inProgressCount - a.inProgressCount,
    )
  return likeliest?.name ?? null
}
