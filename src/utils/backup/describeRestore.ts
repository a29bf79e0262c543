import type { Collection } from '@/types/records'
import { truncateText } from '@/utils/import/text'
import { groupBy } from '@/utils/lists'
import { counted, listText } from '@/utils/words'
import type { RestoreItem } from './planRestore'

export type RestoreLine = { collection: Collection; title: string; examples: string }

const NOUNS: Record<Exclude<Collection, 'settings'>, readonly [one: string, many: string]> = {
  teams: ['team', 'teams'],
  members: ['member', 'members'],
  sprints: ['sprint', 'sprints'],
  allocations: ['capacity and load', 'capacities and loads'],
  tasks: ['task', 'tasks'],
  holidays: ['holiday', 'holidays'],
  timeOff: ['period of time off', 'periods of time off'],
  sprintResults: ['sprint result', 'sprint results'],
  carriedTasks: ['carry-over', 'carry-overs'],
}
const MAX_EXAMPLE_LENGTH = 40

function getNames({ record }: RestoreItem): string[] {
  if ('title' in record) return [truncateText(record.title, MAX_EXAMPLE_LENGTH)]
  return 'name' in record ? [record.name] : []
}

/** Returns one line per collection, such as "2 teams" with "Checkout and Platform". */
export function describeRestoreItems(items: readonly RestoreItem[]): RestoreLine[] {
  return Array.from(
    groupBy(items, ({ collection }) => collection),
    ([collection, group]) => ({
      collection,
      title: collection === 'settings' ? 'Settings' : counted(group.length, ...NOUNS[collection]),
      examples: listText(group.flatMap(getNames)),
    }),
  )
}
