import { buildMembers, buildTask } from '@test/rebalance/buildInput'
import { generateSprint } from '@test/rebalance/generateSprint'
import { findOverfilledReceivers } from '@test/rebalance/oracle'
import { describe, expect, it } from 'vitest'
import { searchAssignments } from './searchAssignments'
import { runToCompletion } from './stepBudget'

const getMoves = (input) => runToCompletion(searchAssignments(input)).moves
const getAssignedTaskIds = (input) => getMoves(input).map((move) => move.taskId)
const getAssigneeIds = (input) => getMoves(input).map((move) => move.assigneeId)
const buildUnassignedTasks = (estimates) =>
  estimates.map((estimate, index) => buildTask(`task-${index}`, estimate, null))

describe('searchAssignments', () => {
  it('spreads tasks in proportion to capacity', () => {
    const members = buildMembers({ a: 20, b: 10 })
    const tasks = buildUnassignedTasks([2, 2, 2])
    expect(getAssigneeIds({ members, tasks }).sort()).toEqual(['a', 'a', 'b'])
  })

  it('counts the load that members already have', () => {
    const members = buildMembers({ a: 10, b: 10 })
    const tasks = [buildTask('assigned', 6, 'a'), ...buildUnassignedTasks([2, 2])]
    expect(getAssigneeIds({ members, tasks })).toEqual(['b', 'b'])
  })

  it('finds an exact packing that best-fit decreasing misses', () => {
    const members = buildMembers({ a: 10, b: 10 })
    const tasks = buildUnassignedTasks([5, 4, 3, 3, 3, 2])
    expect(getMoves({ members, tasks })).toHaveLength(6)
  })

  it('leaves the lowest priority unassigned when not every task fits', () => {
    const members = buildMembers({ a: 6 })
    const tasks = buildUnassignedTasks([3, 3, 3])
    expect(getAssignedTaskIds({ members, tasks })).toEqual(['task-0', 'task-1'])
  })

  it('skips finished and pinned tasks', () => {
    const members = buildMembers({ a: 10 })
    const tasks = [
      buildTask('done', 1, null, { status: 'done' }),
      buildTask('pinned', 1, null, { pinned: true }),
      buildTask('started', 1, null, { status: 'inProgress' }),
    ]
    expect(getAssignedTaskIds({ members, tasks })).toEqual(['started'])
  })

  it('assigns tasks with a zero estimate round-robin to members with room', () => {
    const members = buildMembers({ a: 5, away: 0, b: 4 })
    const tasks = buildUnassignedTasks([0, 0, 0])
    expect(getAssigneeIds({ members, tasks })).toEqual(['a', 'b', 'a'])
  })

  it('assigns nothing when nobody has room', () => {
    const members = buildMembers({ a: 0 })
    expect(getMoves({ members, tasks: buildUnassignedTasks([0, 1]) })).toEqual([])
  })

  it.each([
    { memberCount: 8, taskCount: 40 },
    { memberCount: 50, taskCount: 500 },
  ])('takes nobody past capacity with $taskCount tasks', (counts) => {
    for (let seed = 1; seed <= 10; seed++) {
      const input = generateSprint({ ...counts, seed, scale: 'tenthHours', unassignedShare: 0.6 })
      const moves = getMoves(input)
      expect(moves, `seed ${seed}`).not.toEqual([])
      expect(findOverfilledReceivers(input, moves), `seed ${seed}`).toEqual([])
    }
  })
})
