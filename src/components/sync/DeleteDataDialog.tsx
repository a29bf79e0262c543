import { useState, type ReactNode } from 'react'
import { ConfirmDialog } from '@/components/shared/Dialog'
import { Hint, Problem } from '@/components/shared/Field'
import { useAccountAction } from '@/hooks/useAccountAction'
import { useSync } from '@/hooks/useSync'

export type DeletionScope = 'device' | 'account'

const MESSAGES: Record<DeletionScope, string> = {
  device:
    'Every team, sprint and task is deleted from this device. Other devices, and anything already synced to an account, are not affected.',
  account:
    'Every team, sprint and task is deleted from this device and your account. Your other devices delete theirs when they next sync.',
}

type Props = { scope: DeletionScope; onClose: () => void }

export function DeleteDataDialog({ scope: initialScope, onClose }: Props): ReactNode {
  // Fixed when the dialog opens, so that it never deletes more than the user has read.
  const [scope] = useState(initialScope)
  const deleteAccountData = useSync((state) => state.deleteAccountData)
  const eraseDevice = useSync((state) => state.eraseDevice)
  const { isRunning, errorMessage, run } = useAccountAction()

  function handleConfirm(): void {
    if (scope === 'account') {
      run(deleteAccountData, onClose)
    } else {
      eraseDevice()
      onClose()
    }
  }

  function handleCancel(): void {
    if (!isRunning) onClose()
  }

  return (
    <ConfirmDialog
      title="Delete all data?"
      message={MESSAGES[scope]}
      confirmLabel="Delete all data"
      destructive
      busy={isRunning}
      onConfirm={handleConfirm}
      onCancel={handleCancel}
    >
      <Hint>This cannot be undone. Your subscription stays as it is.</Hint>
      {errorMessage && <Problem text={errorMessage} />}
    </ConfirmDialog>
  )
}
