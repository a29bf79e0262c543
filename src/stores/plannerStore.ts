import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Device, Unsubscribe } from '@/types/device'
import type { LoadShift, Refusal, Viewpoint } from '@/types/plan'
import type { Replica, ReplicaState } from '@/types/replica'
import type { Edit, Tables } from '@/types/tables'
import { overCapacityText, worsens } from '@/utils/alerts'
import { refuse } from '@/utils/commit/guards'
import { stageEdits, type Intent, type Staged } from '@/utils/commit/stageEdits'
import { isFinished } from '@/utils/sprintState'
import { findEntry } from '@/utils/tables'
import { limitPassed, PAYWALL_REASONS } from '@/utils/tier'
import type { NoticeState } from './noticeStore'

export type CommitOptions = {
  intent?: Intent
  /** Shown in a toast, with Undo, once the edits are saved. */
  undoable?: string
  /** The caller shows a refusal itself, so no toast does. */
  quiet?: boolean
}

export type Outcome = { ok: true; undo: () => void } | Refusal

export type PlannerState = ReplicaState & {
  /** What `commit` would do, with nothing saved. */
  stage: (edits: readonly Edit[], intent?: Intent) => Staged | Refusal
  /** Validates and saves edits, all or none. Every change that the planner makes comes this way. */
  commit: (edits: readonly Edit[], options?: CommitOptions) => Outcome
  /** Opens the store again: after a failed read, or by taking it from another browser tab. */
  reopen: () => void
  retrySave: () => void
  start: () => Unsubscribe
}

type Parts = {
  device: Device
  replica: Replica
  notices: StoreApi<NoticeState>
  viewpoint: () => Viewpoint
  /** Whether the account that owns the records is signed in. */
  isOwnerSignedIn: () => boolean
}

export function createPlannerStore(parts: Parts): StoreApi<PlannerState> {
  const { device, replica, notices, viewpoint, isOwnerSignedIn } = parts
  const { notify, warn } = notices.getState()
  let release: Unsubscribe | undefined

  function claim(takeOver: boolean): void {
    release?.()
    release = device.claimStorage(takeOver, (granted) => {
      if (granted) void replica.open()
      else replica.close()
    })
  }

  /** A warning that is still showing follows its people, so it never gives a stale figure. */
  function alert(shifts: readonly LoadShift[]): void {
    const { warning } = notices.getState()
    const isShowing = ({ sprint, after }: LoadShift): boolean =>
      warning?.sprintId === sprint.id && warning.memberIds.includes(after.member.id)
    const overbooked = shifts.filter(
      (shift) => worsens(shift) || (shift.after.over && isShowing(shift)),
    )
    const [first, ...others] = overbooked
    if (first) {
      const memberIds = overbooked.map(({ after }) => after.member.id)
      warn({ message: overCapacityText(first, others), sprintId: first.sprint.id, memberIds })
    } else if (shifts.some(isShowing)) {
      warn(null)
    }
    if (overbooked.some(worsens)) device.buzz()
  }

  const stage: PlannerState['stage'] = (edits, intent) => {
    const { phase, tables } = replica.state()
    if (phase !== 'ready') return refuse('Your plans are not open here.')
    return stageEdits(tables, edits, { ...viewpoint(), now: device.now() }, intent)
  }

  /** Undo may bring back more than Free allows, but never more than there was. */
  function revert(inverse: readonly Edit[], original: Tables): void {
    const staged = viewpoint().isPro ? null : stage(inverse, 'undo')
    const limit = staged?.ok ? limitPassed(original, staged.tables) : null
    if (limit) notify({ message: PAYWALL_REASONS[limit] })
    else commit(inverse, { intent: 'undo' })
  }

  /**
   * Removes the records that the restore created, instead of deleting them. An account may hold the
   * same ids, and tombstones would delete its records at the next sign-in.
   */
  function revertSignedOutRestore({ entries, inverse }: Staged, original: Tables): void {
    replica.remove(
      entries.filter(({ collection, record }) => !findEntry(original, collection, record.id)),
    )
    const remainingEdits = inverse.filter(({ collection, id }) =>
      findEntry(original, collection, id),
    )
    warn(null)
    revert(remainingEdits, original)
  }

  /** After consecutive deletions, each Undo shows the toast of the deletion before it again. */
  function offerUndo(message: string, edits: readonly Edit[], undo: () => void): void {
    const isDeletion = edits.every(({ fields }) => fields.deleted)
    const previousNotice = notices.getState().notice
    function runUndo(): void {
      if (isDeletion && previousNotice?.isDeletion) notify(previousNotice)
      undo()
    }
    notify({ message, isDeletion, action: { label: 'Undo', run: runUndo } })
  }

  const commit: PlannerState['commit'] = (edits, { intent, undoable, quiet } = {}) => {
    const staged = stage(edits, intent)
    if (!staged.ok) {
      if (!quiet) notify({ message: staged.message })
      return staged
    }
    const { entries, inverse, shifts } = staged
    const before = replica.state().tables
    replica.apply(entries)
    const { today } = viewpoint()
    alert(intent === 'restore' ? shifts.filter(({ sprint }) => !isFinished(sprint, today)) : shifts)
    const isSignedOutRestore = intent === 'restore' && !isOwnerSignedIn()
    const undo = (): void => {
      if (!isSignedOutRestore) revert(inverse, before)
      else if (!isOwnerSignedIn()) revertSignedOutRestore(staged, before)
      else notify({ message: 'This restore cannot be undone now that it has joined your account.' })
    }
    if (undoable) offerUndo(undoable, edits, undo)
    return { ok: true, undo }
  }

  const store = createStore<PlannerState>(() => ({
    ...replica.state(),
    stage,
    commit,
    reopen: () => claim(true),
    retrySave: () => void replica.flush(),
    start() {
      claim(false)
      return () => release?.()
    },
  }))
  replica.subscribe((state) => store.setState(state))
  return store
}
