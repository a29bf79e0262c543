import type { IsoDate, Unit } from '@/types/fields'
import type { MemberLoad, SprintSummary } from '@/types/plan'
import type { Task } from '@/types/records'
import { overByText } from '@/utils/alerts'
import { rangeText } from '@/utils/dateText'
import { shortenKey } from '@/utils/import/keys'
import { groupBy } from '@/utils/lists'
import { amountText, percentText, STATUS_NAMES } from '@/utils/words'
import { totalEstimate } from '@/utils/workload'

function formatPerson(person: MemberLoad, unit: Unit): string {
  const { member, load, capacity, percent, over } = person
  const line = `${member.name}: ${load} of ${amountText(capacity, unit)} (${percentText(percent)})`
  return over ? `${line} ⚠ ${overByText(person, unit)}` : line
}

function formatTask({ key, title, estimate, status }: Task, unit: Unit): string {
  const prefix = key === null ? '' : `${shortenKey(key)} `
  const details = [
    estimate > 0 ? amountText(estimate, unit) : null,
    status === 'todo' ? null : STATUS_NAMES[status].toLowerCase(),
  ].filter((detail) => detail !== null)
  const suffix = details.length > 0 ? ` (${details.join(', ')})` : ''
  return `• ${prefix}${title.replace(/\s+/g, ' ')}${suffix}`
}

/** The plan as plain text for a chat: a line per person and, with `includesTasks`, per task. */
export function formatSprintMessage(
  summary: SprintSummary,
  today: IsoDate,
  includesTasks: boolean,
): string {
  const { plan, workload } = summary
  const { sprint, roster } = plan
  const { unit } = sprint
  const tasksByAssignee = groupBy(includesTasks ? plan.tasks : [], ({ assigneeId }) => assigneeId)
  const carriedByAssignee = groupBy(
    includesTasks ? plan.carried : [],
    ({ assigneeId }) => assigneeId,
  )
  const formatBlock = (heading: string, assigneeId: string | null): string => {
    const tasks = tasksByAssignee.get(assigneeId) ?? []
    const lines = [heading, ...tasks.map((task) => formatTask(task, unit))]
    const carriedAmount = totalEstimate(carriedByAssignee.get(assigneeId))
    if (carriedAmount > 0)
      lines.push(`• Carried over to later (${amountText(carriedAmount, unit)})`)
    return lines.join('\n')
  }

  const blocks = workload.people.map((person) =>
    formatBlock(formatPerson(person, unit), person.member.id),
  )
  if (workload.unassigned > 0 || tasksByAssignee.has(null)) {
    // `workload.unassigned` is 0 on Free, where tasks from a lapsed subscription can be listed.
    const work = [...plan.tasks, ...plan.carried]
    const total = totalEstimate(work.filter(({ assigneeId }) => assigneeId === null))
    blocks.push(formatBlock(`Unassigned: ${amountText(total, unit)}`, null))
  }
  return [
    `${sprint.name} · ${roster.team.name} · ${rangeText(sprint, today)}`,
    `Planned ${workload.planned} of ${amountText(workload.capacity, unit)}`,
    '',
    blocks.join(includesTasks ? '\n\n' : '\n'),
  ]
    .join('\n')
    .trim()
}
