import type { FailureReason } from '@/types/cloud'
import type { CrashReporter } from '@/types/device'

const REQUEST_TIMEOUT_MS = 60_000

/** Error codes of Firebase, expo-apple-authentication and the Google sign-in library. */
const REASONS_BY_CODE = new Map<unknown, FailureReason>([
  ['ERR_REQUEST_CANCELED', 'cancelled'],
  ['SIGN_IN_CANCELLED', 'cancelled'],
  ['auth/cancelled-popup-request', 'cancelled'],
  ['auth/popup-closed-by-user', 'cancelled'],
  ['auth/user-cancelled', 'cancelled'],
  ['auth/popup-blocked', 'popupBlocked'],
  ['auth/user-mismatch', 'userMismatch'],
  ['auth/account-exists-with-different-credential', 'providerMismatch'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/timeout', 'unreachable'],
  ['deadline-exceeded', 'unreachable'],
  ['unavailable', 'unreachable'],
])

export class CloudError extends Error {
  readonly reason: FailureReason

  constructor(reason: FailureReason, message: string) {
    super(message)
    this.reason = reason
  }
}

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : null
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof CloudError) return error.reason
  return REASONS_BY_CODE.get(getErrorCode(error)) ?? 'refused'
}

/** Records an unexpected error. Expected ones, such as a lost connection, are only logged. */
export function reportFailure(crashReporter: CrashReporter | null, error: unknown): void {
  if (getFailureReason(error) === 'refused') crashReporter?.recordError(error)
  else crashReporter?.log(`A cloud request failed: ${String(error)}`)
}

/** Firestore requests can stay unsettled indefinitely, for example when a quota is exhausted. */
export function withTimeout<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new CloudError('unreachable', `No response within ${REQUEST_TIMEOUT_MS} ms.`)),
      REQUEST_TIMEOUT_MS,
    )
    void request.then(resolve, reject).finally(() => clearTimeout(timer))
  })
}
