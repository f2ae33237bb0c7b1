import type { Fault } from '@gym/domain/api/faults'
import { describeFault, sentryEvent, type FaultPlace } from '@gym/domain/fault'
import type { Settings } from '../settings.ts'

/** A report neither waits nor throws, and without a DSN it does nothing. */
export interface Monitor {
  report(error: unknown, place?: FaultPlace & { route?: string; handled?: boolean }): void
  relay(fault: Fault): void
  /** Waits a moment for the events under way. */
  flush(): Promise<void>
}

const FLUSH_TIMEOUT = 2000

export async function openMonitor({ GYM_SENTRY_DSN }: Settings): Promise<Monitor> {
  const sentry = GYM_SENTRY_DSN ? (await import('./sentry.ts')).createSentryClient(GYM_SENTRY_DSN) : null
  return {
    report(error, { route = 'none', handled = true, ...place } = {}) {
      sentry?.captureEvent(sentryEvent(describeFault(error, handled, place), { app: 'server', route }))
    },
    relay(fault) {
      sentry?.captureEvent({ ...sentryEvent(fault, { app: 'browser' }), platform: 'javascript' })
    },
    flush: async () => void (await sentry?.flush(FLUSH_TIMEOUT)),
  }
}
