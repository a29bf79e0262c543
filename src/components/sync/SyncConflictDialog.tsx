import type { ReactNode } from 'react'
import { AppText } from '@/components/shared/AppText'
import { Button } from '@/components/shared/Button'
import { Dialog } from '@/components/shared/Dialog'
import { useSync } from '@/hooks/useSync'
import type { SyncStatus } from '@/types/cloud'
import { counted } from '@/utils/words'

export type SyncConflict = Extract<SyncStatus, { kind: 'ownerMismatch' | 'epochConflict' }>

export function isSyncConflict(status: SyncStatus): status is SyncConflict {
  return status.kind === 'ownerMismatch' || status.kind === 'epochConflict'
}

const CONTENT = {
  ownerMismatch: {
    title: 'These plans belong to another account',
    message:
      'To sync with the account that is signed in now, erase them from this device first. What the other account has already synced stays in that account.',
    keepLabel: 'Sign out',
  },
  epochConflict: {
    title: 'All data was deleted on another device',
    message:
      'Erase this device too, or keep its plans. Keeping them puts all of them back in your account and on your other devices.',
    keepLabel: 'Keep these plans',
  },
}

type Props = { conflict: SyncConflict; onClose: () => void }

/** Asks whether to erase the local records. Closing it decides nothing, and sync stays paused. */
export function SyncConflictDialog({ conflict, onClose }: Props): ReactNode {
  const signOut = useSync((state) => state.signOut)
  const keepLocalRecords = useSync((state) => state.keepLocalRecords)
  const eraseDevice = useSync((state) => state.eraseDevice)
  const { title, message, keepLabel } = CONTENT[conflict.kind]

  function handleKeep(): void {
    onClose()
    if (conflict.kind === 'ownerMismatch') void signOut()
    else keepLocalRecords()
  }

  function handleErase(): void {
    onClose()
    eraseDevice()
  }

  const footer = (
    <>
      <Button label={keepLabel} kind="secondary" grow onPress={handleKeep} />
      <Button label="Erase this device" kind="danger" grow onPress={handleErase} />
    </>
  )
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <AppText>{message}</AppText>
      {conflict.pendingCount > 0 && (
        <AppText type="strong" colour="over">
          {`Erasing loses ${counted(conflict.pendingCount, 'change')} that never synced.`}
        </AppText>
      )}
    </Dialog>
  )
}
