import { addDays } from '@/utils/calendar'
import { aSprint, aTask } from './builders'

/**
 * A finished two-week sprint with the id `past-<sprintsAgo>`, which starts `sprintsAgo` × 14 days
 * before the default sprint. It has one Done task of `doneEstimate`, or no task for null.
 */
export function buildPastSprint(sprintsAgo, doneEstimate, { assigneeId = null, ...fields } = {}) {
  const id = `past-${sprintsAgo}`
  const startDate = addDays('2027-03-01', -14 * sprintsAgo)
  const endDate = addDays(startDate, 11)
  const sprint = aSprint({ id, name: `Past ${sprintsAgo}`, startDate, endDate, ...fields })
  if (doneEstimate === null) return [sprint]
  return [
    sprint,
    aTask('Finished work', doneEstimate, { sprintId: id, status: 'done', assigneeId }),
  ]
}
