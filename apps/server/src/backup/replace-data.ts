import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { sql } from 'kysely'
import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE } from 'kysely/migration'
import type { Logger } from 'pino'
import type { Vault } from '../crypto/vault.ts'
import type { Store } from '../db/engine.ts'
import { lastMigration } from '../db/migrate.ts'
import { claimPostgres, openPostgres } from '../db/postgres.ts'
import { hasSqliteData, isSqliteInUse, openSqlite, SQLITE_FILE } from '../db/sqlite.ts'
import { SetupError, type Settings } from '../settings.ts'
import { flushFolder } from '../flush-folder.ts'
import { layoutAt } from './layout.ts'
import { backupFolder, EXTENSION, stamp, writeBackup } from './write-backup.ts'

export interface Replacement {
  settings: Settings
  vault: Vault
  log: Logger
  now: number
  /** Whether data that is already there may be set aside. */
  replace: boolean
  /** Fills an empty database, in one transaction. */
  fill(store: Store): Promise<void>
}

const inUse = (): SetupError => new SetupError('A server is running on this data. Stop it, then restore.')

const notEmpty = (): SetupError =>
  new SetupError('There is data here already. Add --replace to restore in its place; a copy of it is kept.')

/** Puts new data in place, wholly or not at all. Resolves with where the old data went, if there was any. */
export const replaceData = (job: Replacement): Promise<string | null> =>
  job.settings.DATABASE_URL ? replaceTables(job) : replaceFile(job)

/** The old file is moved, never read, since it may be damaged. */
async function replaceFile({ settings, vault, now, replace, fill }: Replacement): Promise<string | null> {
  const folder = settings.GYM_DATA_DIR
  function checkFree(): void {
    if (!hasSqliteData(folder)) return
    if (isSqliteInUse(folder, vault)) throw inUse()
    if (!replace) throw notEmpty()
  }

  checkFree()
  await mkdir(folder, { recursive: true, mode: 0o700 })
  const draft = await mkdtemp(join(folder, 'restoring-'))
  try {
    const store = openSqlite({ ...settings, GYM_DATA_DIR: draft })
    try {
      // A write-ahead log would hold a second copy of everything.
      await sql`pragma journal_mode = delete`.execute(store.db)
      await store.db.transaction().execute((db) => fill({ ...store, db }))
    } finally {
      await store.db.destroy()
    }

    // A service manager may have started the server meanwhile.
    checkFree()
    const old = ['', '-wal', '-shm', '-journal']
      .map((end) => SQLITE_FILE + end)
      .filter((name) => existsSync(join(folder, name)))
    const keptIn = old.length > 0 ? await mkdtemp(join(folder, `replaced-${stamp(now)}-`)) : null
    if (keptIn) for (const name of old) await rename(join(folder, name), join(keptIn, name))
    await rename(join(draft, SQLITE_FILE), join(folder, SQLITE_FILE))
    flushFolder(folder)
    return keptIn
  } finally {
    await rm(draft, { recursive: true })
  }
}

async function replaceTables({ settings, log, now, replace, fill }: Replacement): Promise<string | null> {
  const opened = await openPostgres(settings, log)
  try {
    return await opened.db.transaction().execute(async (db) => {
      const store = { ...opened, db }
      if (!(await claimPostgres(db))) throw inUse()
      const migration = await lastMigration(db)
      let file: string | null = null
      if (migration) {
        if (!replace) throw notEmpty()
        file = join(backupFolder(settings), `replaced-${stamp(now)}${EXTENSION}`)
        await writeBackup(store, migration, { file, madeAt: now, log })
        const ours = (await layoutAt(migration)).map(({ name }) => name)
        for (const name of [...ours, DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE]) {
          await db.schema.dropTable(name).execute()
        }
      }
      await fill(store)
      // The planner would otherwise take the tables for empty until autovacuum comes round.
      await sql`analyze`.execute(db)
      return file
    })
  } finally {
    await opened.db.destroy()
  }
}
