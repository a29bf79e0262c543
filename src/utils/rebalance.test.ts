import ordinaryOptima from '@test/fixtures/rebalanceOptima.json'
import { buildMembers, buildTask } from '@test/rebalance/buildInput'
import { generateSprint, LONG_SEARCH_OPTIONS } from '@test/rebalance/generateSprint'
import { findOptimalCost, findViolations, getPlanCost } from '@test/rebalance/oracle'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { searchRebalance, suggestRebalance } from './rebalance'

const STARTED = { status: 'inProgress' }
const SCALES = ['points', 'halfHours', 'tenthHours']

/** Returns the suggested assignee id by task id. */
function getDestinations(input) {
  const { moves } = suggestRebalance(input)
  return Object.fromEntries(moves.map((move) => [move.taskId, move.assigneeId]))
}

describe('suggestRebalance', () => {
  it('makes two moves rather than defer a task', () => {
    const members = buildMembers({ a: 10, b: 4, c: 3 })
    const tasks = [
      buildTask('five', 5, 'a'),
      buildTask('four', 4, 'a'),
      buildTask('three', 3, 'a'),
      buildTask('started', 5, 'a', STARTED),
    ]
    expect(suggestRebalance({ members, tasks }).moves).toEqual([
      { taskId: 'four', assigneeId: 'b' },
      { taskId: 'three', assigneeId: 'c' },
    ])
  })

  it('moves one large task rather than two small ones', () => {
    const members = buildMembers({ a: 5, b: 10 })
    const tasks = [buildTask('x', 2, 'a'), buildTask('large', 5, 'a'), buildTask('y', 2, 'a')]
    expect(getDestinations({ members, tasks })).toEqual({ large: 'b' })
  })

  it('defers the lowest priority among equal plans', () => {
    const members = buildMembers({ a: 0, b: 3 })
    const tasks = [buildTask('high', 3, 'a'), buildTask('low', 3, 'a')]
    expect(getDestinations({ members, tasks })).toEqual({ high: 'b', low: null })
  })

  it('releases every To Do task when started work alone exceeds capacity', () => {
    const members = buildMembers({ a: 5, b: 20 })
    const tasks = [
      buildTask('started', 4, 'a', STARTED),
      buildTask('done', 4, 'a', { status: 'done' }),
      buildTask('todo', 1, 'a'),
    ]
    expect(getDestinations({ members, tasks })).toEqual({ todo: 'b' })
  })

  it('does not move a task with a zero estimate', () => {
    const members = buildMembers({ a: 0, b: 5 })
    const tasks = [buildTask('unestimated', 0, 'a'), buildTask('estimated', 2, 'a')]
    expect(getDestinations({ members, tasks })).toEqual({ estimated: 'b' })
  })

  it('does not move a pinned task', () => {
    const members = buildMembers({ a: 5, b: 10 })
    const tasks = [buildTask('unpinned', 5, 'a'), buildTask('pinned', 3, 'a', { pinned: true })]
    expect(getDestinations({ members, tasks })).toEqual({ unpinned: 'b' })
  })

  it('ignores tasks that no member holds', () => {
    const members = buildMembers({ a: 5 })
    const tasks = [buildTask('unassigned', 9, null), buildTask('orphaned', 9, 'deleted')]
    expect(getDestinations({ members, tasks })).toEqual({})
  })

  it('returns no moves for an empty sprint', () => {
    expect(suggestRebalance({ members: [], tasks: [] })).toEqual({ moves: [], isOptimal: true })
  })

  it('stops at a load that rounds to 100%', () => {
    const members = buildMembers({ a: 40 })
    const tasks = [
      buildTask('started', 40, 'a', STARTED),
      buildTask('high', 0.1, 'a'),
      buildTask('low', 0.1, 'a'),
    ]
    expect(getDestinations({ members, tasks })).toEqual({ low: null })
  })

  it('does not take a receiver past capacity by an amount that rounding hides', () => {
    const members = buildMembers({ a: 0, b: 40 })
    expect(getDestinations({ members, tasks: [buildTask('x', 40.1, 'a')] })).toEqual({ x: null })
  })

  it('fits 1.1 and 2.2 into a room of 3.3', () => {
    const members = buildMembers({ a: 0, b: 3.3 })
    const tasks = [buildTask('x', 1.1, 'a'), buildTask('y', 2.2, 'a')]
    expect(getDestinations({ members, tasks })).toEqual({ x: 'b', y: 'b' })
  })

  it('prefers the receiver who ends up less utilized', () => {
    const members = buildMembers({ a: 0, b: 3, c: 12 })
    expect(getDestinations({ members, tasks: [buildTask('x', 3, 'a')] })).toEqual({ x: 'c' })
  })

  it('prefers a receiver of the same role among equal plans', () => {
    const members = buildMembers({ a: 0, b: 12, c: 3 }, { a: 'QA', b: 'iOS', c: 'QA' })
    expect(getDestinations({ members, tasks: [buildTask('x', 3, 'a')] })).toEqual({ x: 'c' })
  })

  it('defers a task rather than change its role when sameRole is set', () => {
    const members = buildMembers({ a: 0, b: 12 }, { a: 'QA', b: 'iOS' })
    const tasks = [buildTask('x', 3, 'a')]
    expect(getDestinations({ members, tasks, sameRole: true })).toEqual({ x: null })
  })

  it('compares roles case-insensitively', () => {
    const members = buildMembers({ a: 0, b: 12 }, { a: 'Backend', b: 'backend' })
    const tasks = [buildTask('x', 3, 'a')]
    expect(getDestinations({ members, tasks, sameRole: true })).toEqual({ x: 'b' })
  })
})

describe('on small sprints', () => {
  const smallSprintOptions = fc.record({
    seed: fc.integer({ min: 1, max: 1_000_000 }),
    memberCount: fc.integer({ min: 2, max: 5 }),
    taskCount: fc.integer({ min: 4, max: 10 }),
    scale: fc.constantFrom(...SCALES),
    loadFactor: fc.constantFrom(0.8, 1, 1.2, 2),
    pinnedShare: fc.constantFrom(0, 0.2),
    sameRole: fc.boolean(),
  })

  it('equals exhaustive search in deferred estimate, move count and deferred tasks', () => {
    const property = fc.property(fc.noBias(smallSprintOptions), ({ sameRole, ...options }) => {
      const input = { ...generateSprint(options), sameRole }
      const expectedCost = findOptimalCost(input)
      fc.pre(expectedCost.moveCount > 0)

      const { moves } = suggestRebalance(input)
      expect(findViolations(input, moves)).toEqual([])
      expect(getPlanCost(input, moves)).toEqual(expectedCost)
    })
    fc.assert(property, { seed: 1, numRuns: 2000 })
  })
})

describe('on sprints of 8 members and 40 tasks', () => {
  it.each(ordinaryOptima)('equals the integer program for $profile', ({ profile, optima }) => {
    for (const [index, expectedCost] of optima.entries()) {
      // Null marks a sprint for which the integer program proved no optimum.
      if (expectedCost === null) continue
      const input = generateSprint({ ...profile, seed: index + 1 })
      const { moves } = suggestRebalance(input)
      const { deferredTenths, moveCount } = getPlanCost(input, moves)
      expect(findViolations(input, moves), `seed ${index + 1}`).toEqual([])
      expect([deferredTenths, moveCount], `seed ${index + 1}`).toEqual(expectedCost)
    }
  })

  it('yields during a long search', () => {
    expect(searchRebalance(generateSprint(LONG_SEARCH_OPTIONS)).next().done).toBe(false)
  })

  it.each([0, 100, 1000, 10_000])('returns a valid plan at a stepLimit of %i', (stepLimit) => {
    for (let seed = 1; seed <= 50; seed++) {
      const input = { ...generateSprint({ seed, scale: 'tenthHours', skew: 2 }), stepLimit }
      expect(findViolations(input, suggestRebalance(input).moves), `seed ${seed}`).toEqual([])
    }
  })
})

describe('on sprints of 500 tasks', () => {
  const generateLargeSprint = (options) =>
    generateSprint({ seed: 1, memberCount: 50, taskCount: 500, ...options })

  it('returns a valid plan', () => {
    const largeSprintOptions = fc.record({
      seed: fc.integer({ min: 1, max: 1_000_000 }),
      scale: fc.constantFrom(...SCALES),
      loadFactor: fc.constantFrom(0.85, 1, 1.3, 3),
      skew: fc.constantFrom(1, 2, 20),
      pinnedShare: fc.constantFrom(0, 0.1),
      sameRole: fc.boolean(),
    })
    const property = fc.property(largeSprintOptions, ({ sameRole, ...options }) => {
      const input = { ...generateLargeSprint(options), sameRole }
      expect(findViolations(input, suggestRebalance(input).moves)).toEqual([])
    })
    fc.assert(property, { seed: 1, numRuns: 40 })
  })

  it('returns the same plan on every call', () => {
    const input = generateLargeSprint({ scale: 'tenthHours' })
    expect(suggestRebalance(input)).toEqual(suggestRebalance(input))
  })

  it('reports that a plan is not proven optimal', () => {
    expect(suggestRebalance(generateLargeSprint({ loadFactor: 1.3 })).isOptimal).toBe(false)
  })

  it('defers the lowest priorities among tasks of equal size', () => {
    const members = buildMembers({ a: 400, b: 97 })
    const tasks = Array.from({ length: 500 }, (_, index) => buildTask(`task-${index}`, 1, 'a'))
    const { moves } = suggestRebalance({ members, tasks })
    // 401 of 400 rounds to 100%, so 99 tasks leave and 97 of them fit.
    expect(getPlanCost({ tasks }, moves).deferredIndexes).toEqual([498, 499])
  })
})
