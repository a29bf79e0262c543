// The rebalancing rules and a brute-force solver, written without any of the app's code.

const toTenths = (amount) => Math.round(amount * 10)
const sumEstimates = (tasks) => tasks.reduce((sum, task) => sum + toTenths(task.estimate), 0)
const getLoad = (member, tasks) =>
  sumEstimates(tasks.filter((task) => task.assigneeId === member.id))
const isMovable = (task) => task.status === 'todo' && !task.pinned && task.estimate > 0

/** Utilization rounds half up, so a member is over from 100.5%. */
function isOver(member, tasks) {
  const load = getLoad(member, tasks)
  return load > 0 && load * 200 >= toTenths(member.capacity) * 201
}

function isResolved(member, tasks) {
  const hasMovableTask = tasks.some((task) => task.assigneeId === member.id && isMovable(task))
  return !isOver(member, tasks) || !hasMovableTask
}

function applyMoves(tasks, moves) {
  return tasks.map((task) => {
    const move = moves.find(({ taskId }) => taskId === task.id)
    return move ? { ...task, assigneeId: move.assigneeId } : task
  })
}

/** Returns the ids of the members who receive a task and end up past their exact capacity. */
export function findOverfilledReceivers({ members, tasks }, moves) {
  const tasksAfter = applyMoves(tasks, moves)
  return members
    .filter((member) => moves.some((move) => move.assigneeId === member.id))
    .filter((member) => getLoad(member, tasksAfter) > toTenths(member.capacity))
    .map((member) => member.id)
}

/** Returns one message for each rule that `moves` violates. */
export function findViolations(input, moves) {
  const { members, tasks, sameRole } = input
  const violations = findOverfilledReceivers(input, moves).map((id) => `${id} is past capacity`)
  if (new Set(moves.map((move) => move.taskId)).size < moves.length) {
    violations.push('a task moves twice')
  }
  for (const move of moves) {
    const task = tasks.find(({ id }) => id === move.taskId)
    const source = members.find(({ id }) => id === task.assigneeId)
    const receiver = members.find(({ id }) => id === move.assigneeId)
    if (!isMovable(task)) violations.push(`${task.id} is not movable`)
    if (!isOver(source, tasks)) violations.push(`${source.id} was not over`)
    if (move.assigneeId === null) continue
    if (isOver(receiver, tasks)) violations.push(`${receiver.id} had no room`)
    if (sameRole && receiver.role !== source.role) violations.push(`${task.id} changes role`)
  }
  const tasksAfter = applyMoves(tasks, moves)
  for (const member of members) {
    if (!isResolved(member, tasksAfter)) violations.push(`${member.id} is still over`)
  }
  return violations
}

/** `deferredIndexes` are positions in `tasks`, ascending, so the highest priority is first. */
export function getPlanCost({ tasks }, moves) {
  const deferredIds = moves.filter((move) => move.assigneeId === null).map((move) => move.taskId)
  const deferredTasks = tasks.filter((task) => deferredIds.includes(task.id))
  return {
    deferredTenths: sumEstimates(deferredTasks),
    moveCount: moves.length,
    deferredIndexes: deferredTasks.map((task) => tasks.indexOf(task)),
  }
}

function isLowerCost(a, b) {
  if (a.deferredTenths !== b.deferredTenths) return a.deferredTenths < b.deferredTenths
  if (a.moveCount !== b.moveCount) return a.moveCount < b.moveCount
  const position = a.deferredIndexes.findIndex((index, i) => index !== b.deferredIndexes[i])
  return position >= 0 && a.deferredIndexes[position] > b.deferredIndexes[position]
}

/** Tries every destination for every movable task, and returns the lowest cost of a valid plan. */
export function findOptimalCost(input) {
  const { members, tasks, sameRole } = input
  const sources = members.filter((member) => isOver(member, tasks))
  const getSource = (task) => sources.find((member) => member.id === task.assigneeId)
  const movableTasks = tasks.filter((task) => isMovable(task) && getSource(task))
  const receivers = members.map((member) => ({
    ...member,
    room: toTenths(member.capacity) - getLoad(member, tasks),
  }))
  let optimalCost = null

  function enumeratePlans(taskIndex, moves) {
    const task = movableTasks[taskIndex]
    if (!task) {
      const cost = getPlanCost(input, moves)
      const isImprovement = !optimalCost || isLowerCost(cost, optimalCost)
      if (isImprovement && findViolations(input, moves).length === 0) optimalCost = cost
      return
    }
    enumeratePlans(taskIndex + 1, moves)
    enumeratePlans(taskIndex + 1, [...moves, { taskId: task.id, assigneeId: null }])
    const size = toTenths(task.estimate)
    for (const receiver of receivers) {
      if (size > receiver.room || (sameRole && receiver.role !== getSource(task).role)) continue
      receiver.room -= size
      enumeratePlans(taskIndex + 1, [...moves, { taskId: task.id, assigneeId: receiver.id }])
      receiver.room += size
    }
  }

  enumeratePlans(0, [])
  return optimalCost
}
