import type { BillingService } from './billing'
import type { Cloud } from './cloud'
import type { CrashReporter, Device } from './device'
import type { WidgetPublisher } from './widget'

/** What an entry point hands to the app. Null means that the build has no such service. */
export type Services = {
  device: Device
  billing: BillingService | null
  crashReporter: CrashReporter | null
  cloud: Cloud | null
  widgets: WidgetPublisher | null
}
