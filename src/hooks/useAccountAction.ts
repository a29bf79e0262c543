import { useState } from 'react'
import type { ActionResult, FailureReason } from '@/types/cloud'

const FAILURE_MESSAGES: Record<FailureReason, string | null> = {
  cancelled: null,
  unreachable: 'The server could not be reached. Check the connection and try again.',
  popupBlocked: 'The browser blocked the sign-in window. Allow pop-ups here and try again.',
  userMismatch: 'That is a different account. Choose the one that is signed in here.',
  providerMismatch: 'That e-mail address already has an account. Use the other way to sign in.',
  refused: 'The request failed or was refused. Try again later.',
}

export type AccountAction = {
  isRunning: boolean
  errorMessage: string | null
  run: (action: () => Promise<ActionResult>, onSuccess?: () => void) => void
}

/** Tracks the progress and failure of a sign-in, sign-out or deletion. */
export function useAccountAction(): AccountAction {
  const [isRunning, setIsRunning] = useState(false)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)

  const run: AccountAction['run'] = (action, onSuccess) => {
    setIsRunning(true)
    setErrorMessage(null)
    void action().then((result) => {
      setIsRunning(false)
      if (result.ok) onSuccess?.()
      else setErrorMessage(FAILURE_MESSAGES[result.reason])
    })
  }

  return { isRunning, errorMessage, run }
}
