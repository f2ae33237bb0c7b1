import { readSettings } from '../settings.ts'
import { startServer, type RunningServer } from '../start-server.ts'

export async function serve(): Promise<void> {
  const settings = readSettings(process.env)
  const server = await startServer(settings)
  const stopped = untilStopped(server)
  console.log(`Gym Attendance is at ${server.url}`)
  console.log(`Its data cannot be read without ${settings.GYM_KEY_FILE}. Keep a copy of that file.`)
  await stopped
}

export async function untilStopped(server: RunningServer): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
  await server.close()
}
