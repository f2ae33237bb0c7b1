import { existsSync } from 'node:fs'
import { hasSqliteData } from '../db/sqlite.ts'
import { readSettings, SetupError, type Settings } from '../settings.ts'

/** For a command that works on a server's data, and must not start a new key and database by mistake. */
export function serverSettings(): Settings {
  const settings = readSettings(process.env)
  const { DATABASE_URL, GYM_DATA_DIR, GYM_KEY_FILE } = settings
  const missing = (what: string): SetupError =>
    new SetupError(`There is no ${what}. Run this with the server's settings, as gymctl does.`)
  if (!existsSync(GYM_KEY_FILE)) throw missing(`key at ${GYM_KEY_FILE}`)
  if (!DATABASE_URL && !hasSqliteData(GYM_DATA_DIR)) throw missing(`data in ${GYM_DATA_DIR}`)
  return settings
}
