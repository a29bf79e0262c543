import type { ReactNode } from 'react'
import { ConfirmDialog } from '@/components/shared/Dialog'
import { Hint, Problem } from '@/components/shared/Field'
import { useAccountAction } from '@/hooks/useAccountAction'
import { usePlanner } from '@/hooks/usePlanner'
import { useSync } from '@/hooks/useSync'

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { notify } = usePlanner()
  const deleteAccount = useSync((state) => state.deleteAccount)
  const { isRunning, errorMessage, run } = useAccountAction()

  function handleDeleted(): void {
    onClose()
    notify({ message: 'Account deleted' })
  }

  function handleCancel(): void {
    if (!isRunning) onClose()
  }

  return (
    <ConfirmDialog
      title="Delete your account?"
      message="Your account and everything synced to it are deleted for good. Plans that are already on your devices stay there. You will be asked to sign in once more."
      confirmLabel="Delete account"
      destructive
      busy={isRunning}
      onConfirm={() => run(deleteAccount, handleDeleted)}
      onCancel={handleCancel}
    >
      <Hint>This does not cancel a subscription. Do that in your store account.</Hint>
      {errorMessage && <Problem text={errorMessage} />}
    </ConfirmDialog>
  )
}
