import { useState, type ReactNode } from 'react'
import { useSync } from '@/hooks/useSync'
import { isSyncConflict, SyncConflictDialog, type SyncConflict } from './SyncConflictDialog'

function ConflictPrompt({ conflict }: { conflict: SyncConflict }): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false)
  if (isDismissed) return null
  return <SyncConflictDialog conflict={conflict} onClose={() => setIsDismissed(true)} />
}

/** Opens the conflict dialog over any screen when sync pauses. Settings can open it again. */
export function SyncPrompts(): ReactNode {
  const conflict = useSync(({ status }) => (isSyncConflict(status) ? status : null))
  return conflict && <ConflictPrompt key={conflict.kind} conflict={conflict} />
}
