import type { CrashReporter } from '@/types/device'

export const consoleReporter: CrashReporter = {
  recordError: (error) => console.error('[crash]', error),
  log: (message) => console.info('[log]', message),
}
