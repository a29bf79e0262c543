import type { ReactNode } from 'react'
import { usePlanner } from '@/hooks/usePlanner'
import { usePreview } from '@/hooks/usePreview'
import type { LoadShift } from '@/types/plan'
import type { Edit } from '@/types/tables'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { ShiftList } from './ShiftList'

type Props = {
  title: string
  /** What the form would save; null while its input is invalid. */
  edits: readonly Edit[] | null
  confirmLabel?: string
  dirty?: boolean
  /** Adds a Delete button. */
  removal?: { edit: Edit; notice: string } | null
  /** Sums the effect up, between the fields and the list of people. */
  summarize?: (shifts: readonly LoadShift[]) => ReactNode
  onClose: () => void
  children: ReactNode
}

/** A form that shows whose utilization it would change before anything is saved. */
export function PreviewSheet(props: Props): ReactNode {
  const { edits, confirmLabel = 'Save', removal, summarize, children, ...sheet } = props
  const { commit } = usePlanner()
  const preview = usePreview(edits ?? [])
  const shifts = edits && preview.ok ? preview.shifts : null

  function save(chosen: readonly Edit[], undoable?: string): void {
    if (commit(chosen, { undoable }).ok) sheet.onClose()
  }

  const footer = (
    <>
      <Button label="Cancel" kind="secondary" onPress={sheet.onClose} />
      {removal && (
        <Button label="Delete" kind="danger" onPress={() => save([removal.edit], removal.notice)} />
      )}
      <Button label={confirmLabel} grow disabled={!edits} onPress={() => save(edits ?? [])} />
    </>
  )
  return (
    <Sheet {...sheet} footer={footer}>
      {children}
      {shifts && summarize?.(shifts)}
      {shifts && <ShiftList shifts={shifts} />}
    </Sheet>
  )
}
