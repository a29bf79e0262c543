import { useState, type ReactNode } from 'react'
import { Button } from '@/components/shared/Button'
import { ConfirmDialog } from '@/components/shared/Dialog'
import { Problem } from '@/components/shared/Field'
import { Row } from '@/components/shared/Stack'
import { useAccountAction } from '@/hooks/useAccountAction'
import { useSync } from '@/hooks/useSync'
import { counted } from '@/utils/words'
import { DeleteAccountDialog } from './DeleteAccountDialog'
import { isSyncConflict, SyncConflictDialog } from './SyncConflictDialog'

/** The buttons under the sync status: the way out of the current problem, and Sign out. */
export function SyncActions(): ReactNode {
  const status = useSync((state) => state.status)
  const isSignedIn = useSync((state) => state.user !== null)
  const reconnect = useSync((state) => state.reconnect)
  const signOut = useSync((state) => state.signOut)
  const { errorMessage, run } = useAccountAction()
  const [dialog, setDialog] = useState<'conflict' | 'deleteAccount' | 'signOut' | null>(null)
  const closeDialog = (): void => setDialog(null)

  const canRetry = ['failed', 'denied', 'malformed'].includes(status.kind)
  const pendingCount =
    'pendingCount' in status && status.kind !== 'ownerMismatch' ? status.pendingCount : 0
  if (!isSignedIn && !canRetry) return null

  return (
    <>
      <Row wrap>
        {canRetry && <Button label="Retry" small grow onPress={reconnect} />}
        {isSyncConflict(status) && (
          <Button label="Choose what to do" small grow onPress={() => setDialog('conflict')} />
        )}
        {status.kind === 'accountClosed' && (
          <Button label="Finish deleting" small grow onPress={() => setDialog('deleteAccount')} />
        )}
        {isSignedIn && (
          <Button
            label="Sign out"
            kind="secondary"
            small
            grow
            onPress={() => (pendingCount > 0 ? setDialog('signOut') : run(signOut))}
          />
        )}
      </Row>
      {errorMessage && <Problem text={errorMessage} />}
      {dialog === 'conflict' && isSyncConflict(status) && (
        <SyncConflictDialog conflict={status} onClose={closeDialog} />
      )}
      {dialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
      {dialog === 'signOut' && (
        <ConfirmDialog
          title="Sign out?"
          message={`${counted(pendingCount, 'change')} will stay on this device only, until you sign in again.`}
          confirmLabel="Sign out"
          onConfirm={() => run(signOut, closeDialog)}
          onCancel={closeDialog}
        />
      )}
    </>
  )
}
