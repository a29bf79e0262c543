import { createReplica } from '@/services/local/replica'
import type { Device } from '@/types/device'
import type { IsoDate, Status, Unit } from '@/types/fields'
import type { Edit, Fields } from '@/types/tables'
import { sumAmounts } from '@/utils/amounts'
import { addDays, isoWeekday, localDate } from '@/utils/calendar'
import { resolveEdits } from '@/utils/commit/resolveEdits'
import { allocationEdit } from '@/utils/edits/allocationEdits'
import { edit } from '@/utils/edits/recordEdits'
import { derivedId } from '@/utils/ids'
import { groupBy } from '@/utils/lists'
import { EMPTY_TABLES } from '@/utils/tables'

type Work = readonly [title: string, estimate: number, who: string | null, status?: Status]

export const sampleId = (name: string): string => derivedId('sample', name)

const CHECKOUT_NOW: Work[] = [
  ['Refund webhooks', 5, 'Asha', 'inProgress'],
  ['Saved cards API', 5, 'Asha'],
  ['Retry failed captures', 3, 'Asha', 'done'],
  ['Idempotency keys', 5, 'Asha'],
  ['Wallet payment sheet', 5, 'Ben', 'inProgress'],
  ['Receipt screen', 3, 'Ben', 'done'],
  ['Card scanner permissions', 3, 'Ben'],
  ['Tax rounding for split orders', 5, 'Carla', 'done'],
  ['Currency fallback', 3, 'Carla', 'inProgress'],
  ['Refund regression suite', 5, 'Dmitri', 'inProgress'],
  ['Load-test the basket', 2, 'Dmitri', 'done'],
  ['Gift card balance', 2, null],
  ['Clearer decline messages', 1, null],
]
const PLATFORM_NOW: Work[] = [
  ['Upgrade the message broker', 24, 'Elif', 'inProgress'],
  ['Rotate signing keys', 16, 'Elif', 'done'],
  ['Trace sampling', 12, 'Femi', 'done'],
  ['Faster preview builds', 16, 'Femi'],
  ['Failover drill', 20, 'Dmitri on Platform'],
]
const BACKLOG: Work[] = [
  ['Pay in instalments', 13, null],
  ['Address autocomplete', 5, null],
  ['Invoice PDFs', 8, null],
  ['Promo code stacking', 3, null],
  ['Guest order lookup', 5, null],
  ['Retire the old basket', 8, null],
  ['Fraud rule editor', 13, null],
]
const PAST_THEMES = ['Basket', 'Shipping', 'Coupons', 'Order history']

function pastWork(theme: string, index: number): Work[] {
  return [
    [`${theme} API`, 8, 'Asha', 'done'],
    [`${theme} migration`, 5, 'Asha', 'done'],
    [`${theme} alerts`, 2 + index, 'Asha', index === 3 ? 'todo' : 'done'],
    [`${theme} screens`, 8, 'Ben', 'done'],
    [`${theme} offline mode`, 5, 'Ben', index % 2 ? 'inProgress' : 'done'],
    [`${theme} events`, index % 3 ? 8 : 13, 'Carla', 'done'],
    [`${theme} tests`, 5, 'Dmitri', 'done'],
  ]
}

/** The same loads as numbers, so that the sample also makes sense on Free. */
function plannedLoads(sprint: string, work: Work[]): Edit[] {
  return [...groupBy(work, ([, , who]) => who)].flatMap(([who, own]) => {
    const plannedLoad = sumAmounts(own, ([, estimate]) => estimate)
    return who ? allocationEdit(EMPTY_TABLES, sampleId(sprint), sampleId(who), { plannedLoad }) : []
  })
}

/** Two teams around today's date. The ids are fixed, so loading twice adds nothing twice. */
export function sampleEdits(today: IsoDate): Edit[] {
  const weekday = isoWeekday(today)
  const monday = addDays(today, 1 - weekday - (weekday < 3 ? 7 : 0))
  const day = (offset: number): IsoDate => addDays(monday, offset)

  const people = (team: string, members: Record<string, Fields<'members'>>): Edit[] =>
    Object.entries(members).map(([name, fields], sortIndex) =>
      edit('members', sampleId(name), { teamId: sampleId(team), name, sortIndex, ...fields }),
    )
  const tasks = (sprint: string | null, unit: Unit, start: number, work: Work[]): Edit[] =>
    work.map(([title, estimate, who, status = 'todo'], sortIndex) =>
      edit('tasks', sampleId(title), {
        title,
        estimate,
        status,
        unit,
        sortIndex,
        sprintId: sprint && sampleId(sprint),
        assigneeId: who && sampleId(who),
        doneOn: status === 'done' ? day(start + (sortIndex % 3)) : null,
      }),
    )
  const sprint = (team: string, name: string, unit: Unit, start: number, work: Work[]): Edit[] => [
    edit('sprints', sampleId(name), {
      name,
      unit,
      teamId: sampleId(team),
      calculated: true,
      archived: start < -14,
      startDate: day(start),
      endDate: day(start + 11),
    }),
    ...tasks(name, unit, start, work),
    ...plannedLoads(name, work),
  ]

  return [
    edit('teams', sampleId('Checkout'), { name: 'Checkout', createdAt: 1, pointsPerDay: 1.5 }),
    edit('teams', sampleId('Platform'), { name: 'Platform', createdAt: 2, focusPercent: 75 }),
    ...people('Checkout', {
      Asha: { role: 'Backend' },
      Ben: { role: 'iOS' },
      Carla: { role: 'Backend' },
      Dmitri: { role: 'QA', sharePercent: 50 },
    }),
    ...people('Platform', {
      Elif: { role: 'Infrastructure' },
      Femi: { role: 'Tooling', workdays: [1, 2, 3] },
      'Dmitri on Platform': {
        name: 'Dmitri',
        role: 'QA',
        sharePercent: 50,
        personId: sampleId('Dmitri'),
      },
    }),
    edit('timeOff', sampleId('Ben away'), {
      personId: sampleId('Ben'),
      startDate: day(10),
      endDate: day(14),
    }),
    edit('holidays', sampleId('Offsite'), {
      teamId: sampleId('Checkout'),
      name: 'Company day',
      date: day(18),
    }),
    ...PAST_THEMES.flatMap((theme, index) =>
      sprint(
        'Checkout',
        `Sprint ${20 + index}`,
        'points',
        (index - 4) * 14,
        pastWork(theme, index),
      ),
    ),
    ...sprint('Checkout', 'Sprint 24', 'points', 0, CHECKOUT_NOW),
    ...sprint('Checkout', 'Sprint 25', 'points', 14, [['Subscriptions API', 8, 'Carla']]),
    ...sprint('Platform', 'Platform 9', 'hours', 0, PLATFORM_NOW),
    ...tasks(null, 'points', 0, BACKLOG),
  ].map((one) => edit(one.collection, one.id, { ...one.fields, deleted: false }))
}

export async function addSampleData(device: Device): Promise<void> {
  const replica = createReplica(device, null)
  await replica.open()
  const resolved = resolveEdits(
    replica.state().tables,
    sampleEdits(localDate(device.now())),
    device.now(),
  )
  if (!resolved.ok) throw new Error(resolved.message)
  replica.apply(resolved.value.entries)
  await replica.flush()
}
