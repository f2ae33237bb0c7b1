import { SECOND } from '@gym/domain/time'
import { createTransport, ServerRuntimeClient } from '@sentry/core'
import { version } from '../version.ts'

/** Sentry's bare client: it has no integrations, so it collects nothing and sends only what it is handed. */
export const createSentryClient = (dsn: string): ServerRuntimeClient =>
  new ServerRuntimeClient({
    dsn,
    release: `gym-attendance@${version}`,
    platform: 'node',
    integrations: [],
    stackParser: () => [],
    transport: (options) =>
      createTransport(options, async ({ body }) => {
        const signal = AbortSignal.timeout(5 * SECOND)
        const answer = await fetch(options.url, { method: 'POST', body, signal })
        await answer.body?.cancel()
        return {
          statusCode: answer.status,
          headers: {
            'retry-after': answer.headers.get('retry-after'),
            'x-sentry-rate-limits': answer.headers.get('x-sentry-rate-limits'),
          },
        }
      }),
  })
