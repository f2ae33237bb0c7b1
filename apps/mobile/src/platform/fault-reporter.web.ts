import type { Call } from '@gym/client/http'
import { getOffers } from '@gym/domain/api/auth'
import { reportFault } from '@gym/domain/api/faults'
import { describeFault, type FaultPlace } from '@gym/domain/fault'
import { config } from 'zod'
import type { FaultReporter } from './fault-reporter-types'

/** The page may speak only to its own server, which passes faults on to Sentry. Nothing is sent before a fault. */
export function startFaultReporter(server: Call, place: () => FaultPlace): FaultReporter {
  async function send(error: unknown, handled: boolean): Promise<void> {
    // The content security policy forbids eval, which zod would try for this, the app's only synchronous check.
    config({ jitless: true })
    const body = describeFault(error, handled, place())
    if ((await server(getOffers)).sentryDsn) await server(reportFault, { body })
  }
  const report = (error: unknown, handled = true): void => void send(error, handled).catch(() => {})

  const listening = new AbortController()
  const { signal } = listening
  addEventListener('error', ({ error }) => error && report(error, false), { signal })
  addEventListener('unhandledrejection', ({ reason }) => report(reason, false), { signal })
  return { report, stop: () => listening.abort() }
}
