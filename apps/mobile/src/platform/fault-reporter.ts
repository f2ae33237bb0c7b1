import type { Call } from '@gym/client/http'
import { getOffers } from '@gym/domain/api/auth'
import type { FaultPlace } from '@gym/domain/fault'
import type { FaultReporter } from './fault-reporter-types'

/** Starts Sentry if the server names a project. Until it has, none of Sentry's code is loaded. */
export function startFaultReporter(server: Call, place: () => FaultPlace): FaultReporter {
  let stopped = false
  let starting: Promise<FaultReporter | null> | null = null

  async function start(): Promise<FaultReporter | null> {
    const { sentryDsn } = await server(getOffers)
    if (!sentryDsn) return null
    const { startSentry } = await import('./sentry')
    return stopped ? null : startSentry(sentryDsn, place)
  }
  // A start that fails, as without a network, is tried again at the next fault.
  const started = () => (starting ??= start().catch(() => (starting = null)))
  void started()

  return {
    report: (error) => void started().then((sentry) => sentry?.report(error)),
    stop() {
      stopped = true
      void starting?.then((sentry) => sentry?.stop())
    },
  }
}
