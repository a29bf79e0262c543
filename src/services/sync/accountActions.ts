import type { AuthService, Connection } from '@/types/backend'
import type { AccountActions, ActionResult } from '@/types/cloud'
import type { CrashReporter } from '@/types/device'
import { NO_LINK, type Replica } from '@/types/replica'
import { getFailureReason, reportFailure, withTimeout } from './errors'
import { buildLink, requeueRecords } from './link'

export type ExclusiveOperation = (connection: Connection, uid: string) => Promise<void>

type Options = {
  auth: AuthService
  replica: Replica
  crashReporter: CrashReporter | null
  isOnline: () => boolean
  /** Runs `operation` on its own connection, with replication suspended. */
  runExclusive: (operation: ExclusiveOperation) => Promise<void>
}

export function createAccountActions(options: Options): AccountActions {
  const { auth, replica, crashReporter, isOnline, runExclusive } = options

  async function runAction(action: () => Promise<void>): Promise<ActionResult> {
    try {
      await action()
      return { ok: true }
    } catch (error) {
      reportFailure(crashReporter, error)
      return { ok: false, reason: getFailureReason(error) }
    }
  }

  async function runOnlineAction(action: () => Promise<void>): Promise<ActionResult> {
    return isOnline() ? runAction(action) : { ok: false, reason: 'unreachable' }
  }

  /** The next session, on this device or another, deletes the documents of the old epoch. */
  const deleteAccountData: ExclusiveOperation = async (connection, uid) => {
    const account = await withTimeout(connection.incrementEpoch({ closed: false }))
    replica.erase(buildLink(uid, account))
    await replica.flush()
  }

  /** Every step is idempotent, so running this again completes an interrupted deletion. */
  const deleteAccount: ExclusiveOperation = async (connection, uid) => {
    await auth.reauthenticate()
    const account = await withTimeout(connection.incrementEpoch({ closed: true }))
    if (replica.state().link.ownerId === uid) requeueRecords(replica, NO_LINK)
    if (!(await replica.flush())) throw new Error('The ownerless replica could not be stored.')
    await connection.deleteOldDocuments(account)
    await auth.deleteUser()
  }

  return {
    signIn: (provider) => runOnlineAction(() => auth.signIn(provider)),
    signOut: () => runAction(auth.signOut),
    deleteAccountData: () => runOnlineAction(() => runExclusive(deleteAccountData)),
    deleteAccount: () => runOnlineAction(() => runExclusive(deleteAccount)),
  }
}
