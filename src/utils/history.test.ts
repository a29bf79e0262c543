import { describe, expect, it } from 'vitest'
import {
  aMember,
  anAllocation,
  aSprint,
  aTask,
  aTeam,
  committed,
  FREE,
  PRO,
  summaryIn,
  tablesOf,
  TODAY,
} from '@test/builders'
import { buildPastSprint } from '@test/historyBuilders'
import { edit } from './edits/recordEdits'
import {
  calculateAverages,
  findOverCapacityStreaks,
  getRecentPlans,
  getStartedSprints,
  getUtilizationTrend,
} from './history'

const buildTables = (...edits) => tablesOf([aTeam(), aMember('Asha'), ...edits.flat()])
const buildPastSprints = (velocities) =>
  velocities.flatMap((velocity, index) => buildPastSprint(velocities.length - index, velocity))

function getAverages(tables, viewpoint = PRO) {
  const plans = getRecentPlans(tables, { teamId: 'team', unit: 'points' }, viewpoint)
  return calculateAverages(plans, viewpoint)
}

describe('average velocity', () => {
  it('is 47.8 for velocities of 37, 47, 50 and 57', () => {
    expect(getAverages(buildTables(buildPastSprints([37, 47, 50, 57]))).velocity).toBe(47.8)
  })

  it('uses the last six sprints', () => {
    const tables = buildTables(buildPastSprints([900, 70, 10, 10, 10, 10, 10]))
    expect(getAverages(tables).velocity).toBe(20)
  })

  it('does not count a sprint without tasks among the six', () => {
    const tables = buildTables(buildPastSprints([70, 10, 10, 10, null, 10, 10]))
    expect(getAverages(tables).velocity).toBe(20)
  })

  it.each([
    ['a sprint in another unit', buildPastSprint(1, 300, { unit: 'hours' })],
    ['a sprint whose tasks have no estimates', buildPastSprint(1, 0)],
    [
      'another team’s sprint',
      [aTeam({ id: 'other' }), ...buildPastSprint(1, 5, { teamId: 'other' })],
    ],
    ['the Active sprint', [aSprint(), aTask('Early', 2, { status: 'done' })]],
    ['a sprint archived before its start', buildPastSprint(-1, 2, { archived: true })],
  ])('excludes %s', (_, edits) => {
    expect(getAverages(buildTables(buildPastSprint(2, 30), edits)).velocity).toBe(30)
  })

  it('includes a sprint whose tasks were all carried out', () => {
    const missedTask = aTask('Missed', 8, { id: 'missed', sprintId: 'past-1' })
    const tables = buildTables(buildPastSprints([30, null]), missedTask)
    const carried = committed(tables, [edit('tasks', 'missed', { sprintId: null })])
    expect(getAverages(carried)).toMatchObject({ velocity: 15, planned: 19, donePercent: 79 })
  })

  it('is null without a finished sprint', () => {
    expect(getAverages(buildTables(aSprint()))).toBeNull()
  })
})

it('averages planned load and capacity on Free', () => {
  const tables = buildTables(buildPastSprints([99, 99, 99]), [
    anAllocation('asha', 10, 8, 'past-1'),
    anAllocation('asha', 20, 13, 'past-2'),
  ])
  expect(getAverages(tables, FREE)).toMatchObject({
    planned: 10.5,
    capacity: 15,
    utilizationPercent: 70,
  })
})

/** Asha's sprints, oldest first and ending with the Active one, from `[load, capacity]` pairs. */
function buildSummaries(allocations) {
  const edits = allocations.flatMap(([load, capacity], index) => {
    const sprintsAgo = allocations.length - 1 - index
    return [
      ...buildPastSprint(sprintsAgo, null),
      anAllocation('asha', capacity, load, `past-${sprintsAgo}`),
    ]
  })
  const tables = buildTables(edits)
  return getStartedSprints(tables, 'team', TODAY).map(({ id }) => summaryIn(tables, FREE, id))
}

describe('an over-capacity streak', () => {
  it.each([
    ['includes the Active sprint', [8, 11, 11, 11], 3],
    ['is not ended by the Active sprint', [11, 11, 2], 2],
    ['is ended by a finished sprint within capacity', [11, 11, 10, 2], undefined],
    ['needs two sprints', [11, 8, 11], undefined],
  ])('%s', (_, loads, expectedLength) => {
    const summaries = buildSummaries(loads.map((load) => [load, 10]))
    expect(findOverCapacityStreaks(summaries).get('asha')).toBe(expectedLength)
  })
})

describe('a utilization trend', () => {
  const trend = getUtilizationTrend(
    'asha',
    buildSummaries([
      [0, 0],
      [12, 10],
      [18, 30],
      [0, 20],
    ]),
  )

  it('has no value for a sprint without capacity or load', () => {
    expect(trend.loads.map((load) => load?.percent)).toEqual([undefined, 120, 60, 0])
  })

  it('divides the load of finished sprints by their capacity for the overall value', () => {
    expect(trend.overallPercent).toBe(75)
  })

  it('uses the Active sprint for a member who has no finished one', () => {
    const summaries = buildSummaries([
      [0, 0],
      [5, 10],
    ])
    expect(getUtilizationTrend('asha', summaries).overallPercent).toBe(50)
  })
})
