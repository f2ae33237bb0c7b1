import { isSignUpOpen } from '../auth/sign-up-rule.ts'
import { explained, readSettings } from '../settings.ts'
import { startServer, type RunningServer } from '../start-server.ts'
import { firstAccountNotice } from './first-account.ts'
import { limitMemory } from './limit-memory.ts'

export async function serve(): Promise<void> {
  const settings = readSettings(process.env)
  const server = await startServer(settings).catch(explained('Could not start'))
  limitMemory()
  if (settings.GYM_SENTRY_DSN) reportCrash(server)
  const notice = !isSignUpOpen(settings) && (await firstAccountNotice(server.context, settings, server.url))
  const stopped = untilStopped(server)
  console.log(`Gym Attendance is at ${server.url}`)
  console.log(`Its data cannot be read without ${settings.GYM_KEY_FILE}. Keep a copy of that file.`)
  if (notice) console.log(notice)
  await stopped
}

/** The process still ends, as it would have. */
function reportCrash({ context: { log, monitor } }: RunningServer): void {
  process.once('uncaughtException', (error) => {
    log.fatal({ err: error }, 'The server crashed')
    monitor.report(error, { handled: false })
    process.exitCode = 1
    void monitor.flush().finally(() => process.exit())
  })
}

export async function untilStopped(server: RunningServer): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
  await server.close()
}
