import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3-multiple-ciphers'
import { SetupError } from '../settings.ts'

/** Long enough for one of two servers that start together to win. */
const PATIENCE = 500

/**
 * Keeps a second server off a SQLite folder, and gives the way to let go. The lock is the operating system's, on
 * an empty file, so it ends with the process however that ends.
 */
export function claimFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const lock = new Sqlite(join(folder, 'server.lock'), { timeout: PATIENCE })
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive')
    return () => void lock.close()
  } catch (error) {
    lock.close()
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error
    throw new SetupError(
      `Another server is running on ${folder}. Stop it first, or give this one its own GYM_DATA_DIR.`,
    )
  }
}
