import type { Connection, ErrorListener } from '@/types/backend'
import type { CrashReporter } from '@/types/device'
import type { Replica } from '@/types/replica'

/** The options shared by the two directions of replication, pull and push. */
export type ReplicationOptions = {
  connection: Connection
  replica: Replica
  epoch: number
  crashReporter: CrashReporter | null
  /** Called after each completed exchange with the server. */
  onProgress: () => void
  onError: ErrorListener
}
