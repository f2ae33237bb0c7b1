import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import http from 'node:http'
import https from 'node:https'
import type { AddressInfo } from 'node:net'
import { SECOND } from '@gym/domain/time'
import { refuseEmptiedDatabase } from './backup/refuse-emptied.ts'
import { openContext, type Context } from './context.ts'
import { claimFolder } from './db/claim-folder.ts'
import { startHousekeeping } from './housekeeping.ts'
import { createApp } from './http/app.ts'
import { SetupError, type Settings } from './settings.ts'
import { watchCounters } from './sync/watch-counters.ts'

const SHUTDOWN_GRACE = 10 * SECOND

export interface RunningServer {
  url: string
  context: Context
  /** Answers the long polls, lets other requests finish, then closes the database. */
  close(): Promise<void>
}

export const listeningUrl = ({ HOST, GYM_TLS_CERT }: Settings, port: number): string =>
  `${GYM_TLS_CERT ? 'https' : 'http'}://${HOST.includes(':') ? `[${HOST}]` : HOST}:${port}`

export async function startServer(settings: Settings, now?: () => number): Promise<RunningServer> {
  await using opening = new AsyncDisposableStack()
  if (!settings.DATABASE_URL) {
    opening.defer(claimFolder(settings.GYM_DATA_DIR))
    refuseEmptiedDatabase(settings)
  }
  const context = await openContext(settings, now)
  opening.defer(context.close)
  const server = await listen(context)
  const opened = opening.move()
  const housekeeping = startHousekeeping(context)
  const watching = settings.DATABASE_URL ? null : watchCounters(context)
  const { port } = server.address() as AddressInfo

  return {
    url: listeningUrl(settings, port),
    context,
    async close() {
      context.stopping.abort()
      const closed = once(server.close(), 'close')
      const sweep = setInterval(() => server.closeIdleConnections(), 20)
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE)
      await Promise.all([closed, housekeeping, watching])
      clearInterval(sweep)
      clearTimeout(deadline)
      await opened.disposeAsync()
    },
  }
}

function createServer(context: Context): http.Server {
  const { GYM_TLS_CERT, GYM_TLS_KEY } = context.settings
  const handle = createApp(context).callback()
  const listener: http.RequestListener = (request, response) => void handle(request, response)
  // Longer than a long poll, and than the two minutes for which Caddy keeps an idle connection.
  const options = { keepAliveTimeout: 130 * SECOND }
  if (!GYM_TLS_CERT || !GYM_TLS_KEY) return http.createServer(options, listener)
  try {
    const files = { cert: readFileSync(GYM_TLS_CERT), key: readFileSync(GYM_TLS_KEY) }
    return https.createServer({ ...options, ...files }, listener)
  } catch (cause) {
    const problem = (cause as Error).message
    throw new SetupError(`GYM_TLS_CERT and GYM_TLS_KEY must be a PEM certificate and its key: ${problem}`, {
      cause,
    })
  }
}

async function listen(context: Context): Promise<http.Server> {
  const { HOST, PORT } = context.settings
  const server = createServer(context)
  try {
    await once(server.listen(PORT, HOST), 'listening')
    return server
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop what is using it, or set PORT to another number.`
        : `Could not serve on ${HOST}:${PORT}: ${message}`,
      { cause },
    )
  }
}
