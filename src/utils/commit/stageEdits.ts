import type { LoadShift, Refusal, Viewpoint } from '@/types/plan'
import type { Edit, Tables } from '@/types/tables'
import { putEntries } from '@/utils/tables'
import { workloadOf } from '@/utils/workload'
import { findChangedPlans, type PlanChange } from './changedPlans'
import { guard, refuse } from './guards'
import { keepResults } from './keepResults'
import { resolveEdits, type Resolved } from './resolveEdits'

/**
 * - `edit`: the planner's ordinary change.
 * - `carry`: a wrap-up. Work that leaves a sprint still counts there, even while it is Active.
 * - `restore`: a backup. It puts back what was there, so no limit applies.
 * - `undo`: the inverse of a commit. No limit applies, and no sprint result is added.
 */
export type Intent = 'edit' | 'carry' | 'restore' | 'undo'

export type Staged = Resolved & {
  ok: true
  /** The tables as they would be. */
  tables: Tables
  /** Everyone whose load or capacity would change. */
  shifts: LoadShift[]
}

type StageContext = Viewpoint & {
  now: number
  /** The result will not be saved, so a roster change need not snapshot the finished sprints. */
  isPreview?: boolean
}

function shiftsIn(change: PlanChange, viewpoint: Viewpoint): LoadShift[] {
  const earlier = change.before ? workloadOf(change.before, viewpoint).people : []
  const byMember = new Map(earlier.map((person) => [person.member.id, person]))
  return workloadOf(change.after, viewpoint).people.flatMap((after) => {
    const before = byMember.get(after.member.id) ?? null
    const same = (before?.load ?? 0) === after.load && (before?.capacity ?? 0) === after.capacity
    return same ? [] : { sprint: change.after.sprint, before, after }
  })
}

/** Works out all that some edits would do, and saves nothing. Previews and saves both use it. */
export function stageEdits(
  before: Tables,
  edits: readonly Edit[],
  context: StageContext,
  intent: Intent = 'edit',
): Staged | Refusal {
  const asked = resolveEdits(before, edits, context.now)
  if (!asked.ok) return refuse(asked.message)
  const edited = putEntries(before, asked.value.entries)

  if (intent === 'edit' || intent === 'carry') {
    const refusal = guard(before, edited, asked.value.entries, context.isPro)
    if (refusal) return refusal
  }

  let resultEdits: Edit[] = []
  if (intent !== 'undo') {
    const scope = { today: context.today, skipFinished: context.isPreview ?? false }
    const changes = findChangedPlans(before, edited, asked.value.entries, scope)
    // A result that is restored from a backup takes precedence over a generated one.
    const writtenIds = new Set(asked.value.entries.map(({ record }) => record.id))
    resultEdits = keepResults(changes, edited, context.today, intent === 'carry').filter(
      ({ id }) => !writtenIds.has(id),
    )
  }
  const kept = resolveEdits(edited, resultEdits, context.now)
  if (!kept.ok) return refuse(kept.message)

  const tables = putEntries(edited, kept.value.entries)
  const entries = [...kept.value.entries, ...asked.value.entries]
  const shiftedPlans = findChangedPlans(before, tables, entries, {
    today: context.today,
    skipFinished: true,
  })
  return {
    ok: true,
    tables,
    entries,
    inverse: [...asked.value.inverse, ...kept.value.inverse],
    shifts: shiftedPlans.flatMap((change) => shiftsIn(change, context)),
  }
}
