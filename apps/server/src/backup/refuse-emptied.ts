import { existsSync, readdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { SQLITE_FILE } from '../db/sqlite.ts'
import { SetupError, type Settings } from '../settings.ts'
import { backupFolder, EXTENSION } from './write-backup.ts'

/** SQLite would take a file of 0 bytes for a new database, and the server would then sign every scanner out. */
export function refuseEmptiedDatabase(settings: Settings): void {
  const file = join(settings.GYM_DATA_DIR, SQLITE_FILE)
  if (statSync(file, { throwIfNoEntry: false })?.size !== 0) return
  const folder = backupFolder(settings)
  const newest = newestBackup(folder)
  const wayBack = newest
    ? `Load the newest backup with: gym-attendance restore ${newest}`
    : `There is no backup in ${folder}. Load one from elsewhere with: gym-attendance restore FILE`
  throw new SetupError(
    `${file} is empty: its data is lost.\n${wayBack}\nTo start again with no data, delete the empty file.`,
  )
}

function newestBackup(folder: string): string | undefined {
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => name.endsWith(EXTENSION))
    .map((name) => join(folder, name))
    .sort((a, b) => statSync(a).mtimeMs - statSync(b).mtimeMs || a.localeCompare(b))
    .at(-1)
}
