import { existsSync } from 'node:fs'
import { readSettings, SetupError, type Settings } from '../settings.ts'

/** For a command that works on a server's data, and must not start a new key and database by mistake. */
export function serverSettings(): Settings {
  const settings = readSettings(process.env)
  if (!existsSync(settings.GYM_KEY_FILE)) {
    throw new SetupError(`There is no key at ${settings.GYM_KEY_FILE}. Run this with the server's settings.`)
  }
  return settings
}
