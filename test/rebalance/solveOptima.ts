// Solves generated sprints as integer programs with HiGHS, independently of the app's solver.
// Usage: npx tsx test/rebalance/solveOptima.ts <outputPath> [seedCount]
import loadHighs from 'highs'
import { writeFileSync } from 'node:fs'
import { generateSprint } from './generateSprint'

const DEFAULT_SEED_COUNT = 20
const SOLVER_OPTIONS = { mip_rel_gap: 0, time_limit: 30, output_flag: false }
const BACKLOG = null

const PROFILES = ['points', 'halfHours', 'tenthHours'].flatMap((scale) =>
  [0.85, 1, 1.3].flatMap((loadFactor) => [1, 2].map((skew) => ({ scale, loadFactor, skew }))),
)

const toTenths = (amount) => Math.round(amount * 10)
const sumEstimates = (tasks) => tasks.reduce((sum, task) => sum + toTenths(task.estimate), 0)

/** The largest load below 100.5% of `capacity`, which rounds to 100%. */
const getMaxLoad = (capacity) => Math.max(0, Math.floor((capacity * 201 - 1) / 200))

/** Returns the members with free capacity and those who must release tasks. Amounts are in tenths. */
function classifyMembers({ members, tasks }) {
  const receivers = []
  const senders = []
  for (const member of members) {
    const assignedTasks = tasks.filter((task) => task.assigneeId === member.id)
    const load = sumEstimates(assignedTasks)
    const capacity = toTenths(member.capacity)
    if (load < capacity) {
      receivers.push({ id: member.id, freeCapacity: capacity - load })
    } else if (load > getMaxLoad(capacity)) {
      const movableTasks = assignedTasks.filter((task) => task.status === 'todo')
      const excess = Math.min(load - getMaxLoad(capacity), sumEstimates(movableTasks))
      if (excess > 0) senders.push({ id: member.id, excess, movableTasks })
    }
  }
  return { receivers, senders }
}

const formatCount = (moves) => moves.map(({ variable }) => variable).join(' + ')
const formatEstimate = (moves) =>
  moves.map(({ task, variable }) => `${toTenths(task.estimate)} ${variable}`).join(' + ')

/** Builds one binary variable per task and destination, and the constraints in CPLEX LP format. */
function buildModel(sprint) {
  const { receivers, senders } = classifyMembers(sprint)
  const tasks = senders.flatMap(({ movableTasks }) => movableTasks)
  const destinations = [...receivers.map(({ id }) => id), BACKLOG]
  const moves = tasks
    .flatMap((task) => destinations.map((destination) => ({ task, destination })))
    .map((move, index) => ({ ...move, variable: `x${index}` }))

  const constraints = []
  for (const task of tasks) {
    constraints.push(`${formatCount(moves.filter((move) => move.task === task))} <= 1`)
  }
  for (const { id, freeCapacity } of receivers) {
    const incomingMoves = moves.filter(({ destination }) => destination === id)
    constraints.push(`${formatEstimate(incomingMoves)} <= ${freeCapacity}`)
  }
  for (const { id, excess } of senders) {
    const outgoingMoves = moves.filter(({ task }) => task.assigneeId === id)
    constraints.push(`${formatEstimate(outgoingMoves)} >= ${excess}`)
  }
  return { moves, constraints }
}

/** Returns the minimum of `objective`, or null if HiGHS proves no optimum. */
function minimizeObjective(highs, objective, { moves, constraints }) {
  const variables = moves.map(({ variable }) => variable)
  const lines = ['Minimize', objective, 'Subject To', ...constraints, 'Binary', ...variables, 'End']
  const solution = highs.solve(lines.join('\n'), SOLVER_OPTIONS)
  return solution.Status === 'Optimal' ? Math.round(solution.ObjectiveValue) : null
}

/** Returns [deferred estimate in tenths, move count], or null if either is not proven optimal. */
function solveSprint(highs, sprint) {
  const model = buildModel(sprint)
  if (model.moves.length === 0) return [0, 0]

  const deferredSum = formatEstimate(
    model.moves.filter(({ destination }) => destination === BACKLOG),
  )
  const deferredEstimate = minimizeObjective(highs, deferredSum, model)
  if (deferredEstimate === null) return null

  // Estimates are integers, so the extra 0.5 only absorbs the solver's tolerance.
  model.constraints.push(`${deferredSum} <= ${deferredEstimate + 0.5}`)
  const moveCount = minimizeObjective(highs, formatCount(model.moves), model)
  return moveCount === null ? null : [deferredEstimate, moveCount]
}

async function writeOptima(outputPath, seedCount) {
  const highs = await loadHighs()
  const groups = PROFILES.map((profile) => ({
    profile,
    optima: Array.from({ length: seedCount }, (_, index) =>
      solveSprint(highs, generateSprint({ ...profile, seed: index + 1 })),
    ),
  }))
  writeFileSync(outputPath, JSON.stringify(groups))
}

const [outputPath, seedCount = DEFAULT_SEED_COUNT] = process.argv.slice(2)
if (!outputPath) throw new Error('Usage: solveOptima.ts <outputPath> [seedCount]')
void writeOptima(outputPath, Number(seedCount))
