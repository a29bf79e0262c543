import { weakMapMemoize } from 'reselect'
import type { Parsed, Unit } from '@/types/fields'
import type { Task } from '@/types/records'
import { needsNewEstimate } from './edits/taskEdits'
import { getTicketId } from './import/keys'
import { parseNumber } from './validate'

/** Where a wrap-up puts an unfinished task. */
export type Destination = 'nextSprint' | 'backlog' | 'currentSprint'

export type TaskChoices = {
  defaultDestination: Destination
  /** Overrides of `defaultDestination`, by task id. */
  destinations: ReadonlyMap<string, Destination>
  /** Keyed by unit and task id, so that text typed as points is never read as hours. */
  estimateTexts: ReadonlyMap<string, string>
}

export type TaskChoiceAction =
  | { type: 'setAllDestinations'; destination: Destination }
  | { type: 'setDestination'; taskId: string; destination: Destination }
  | { type: 'setEstimateText'; taskId: string; unit: Unit; text: string }

export type ResolvedTask = {
  task: Task
  destination: Destination
  /** The next sprint already has a task for the same tracker ticket. */
  isInNextSprint: boolean
  /** The value of the estimate input. */
  estimateText: string
  /** The estimate in the next sprint; null when its unit differs and none has been entered. */
  estimate: Parsed<number> | null
}

/** Tasks are carried by default from a sprint's last day on. Until then they may still get done. */
export function createTaskChoices(daysLeft: number): TaskChoices {
  return {
    defaultDestination: daysLeft > 1 ? 'currentSprint' : 'nextSprint',
    destinations: new Map(),
    estimateTexts: new Map(),
  }
}

function getEstimateKey(unit: Unit, taskId: string): string {
  return `${unit}/${taskId}`
}

export function reduceTaskChoices(choices: TaskChoices, action: TaskChoiceAction): TaskChoices {
  switch (action.type) {
    case 'setAllDestinations':
      return { ...choices, defaultDestination: action.destination, destinations: new Map() }
    case 'setDestination': {
      const destinations = new Map(choices.destinations).set(action.taskId, action.destination)
      return { ...choices, destinations }
    }
    case 'setEstimateText': {
      const key = getEstimateKey(action.unit, action.taskId)
      return { ...choices, estimateTexts: new Map(choices.estimateTexts).set(key, action.text) }
    }
  }
}

const collectTicketIds = weakMapMemoize((tasks: readonly Task[]) => new Set(tasks.map(getTicketId)))

/**
 * Applies `choices` to `task`. `nextUnit` is null when there is no next sprint, and a task that
 * was to be carried then goes to the backlog. A task whose ticket is in `nextTasks` ignores
 * `defaultDestination` and stays, because moving it would plan the ticket twice.
 */
export function resolveTask(
  choices: TaskChoices,
  task: Task,
  currentUnit: Unit,
  nextUnit: Unit | null,
  nextTasks: readonly Task[] = [],
): ResolvedTask {
  const isInNextSprint = task.key !== null && collectTicketIds(nextTasks).has(getTicketId(task))
  const defaultDestination = isInNextSprint ? 'currentSprint' : choices.defaultDestination
  const selected = choices.destinations.get(task.id) ?? defaultDestination
  const destination = selected === 'nextSprint' && nextUnit === null ? 'backlog' : selected
  const unit = nextUnit ?? currentUnit
  const isEstimateRequired = needsNewEstimate({ ...task, unit: currentUnit }, unit)
  const defaultText = isEstimateRequired ? '' : String(task.estimate)
  const estimateText = choices.estimateTexts.get(getEstimateKey(unit, task.id)) ?? defaultText
  const effectiveText = estimateText.trim() || defaultText
  const estimate = effectiveText === '' ? null : parseNumber(effectiveText)
  return { task, destination, isInNextSprint, estimateText, estimate }
}
