import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { toIso } from '@gym/domain/time'
import type { Logger } from 'pino'
import type { Store } from '../db/engine.ts'
import { lastMigration } from '../db/migrate.ts'
import { checkKey, connectStore } from '../db/open-store.ts'
import { hasSqliteData } from '../db/sqlite.ts'
import { SetupError, type Settings } from '../settings.ts'
import { flushFolder } from '../flush-folder.ts'
import { layoutAt, type Manifest } from './layout.ts'
import { sealFrames } from './sealed-file.ts'

/** Small enough that making a frame never holds up a running server's scans. */
const FRAME_CHARACTERS = 128 * 1024

export const EXTENSION = '.gymbackup'
export const UNFINISHED = '.partial'

export const backupFolder = ({ GYM_BACKUP_DIR, GYM_DATA_DIR }: Settings): string =>
  GYM_BACKUP_DIR ?? join(GYM_DATA_DIR, 'backups')

/** A time for a file's name. */
export const stamp = (at: number): string => toIso(at).replaceAll(/[:.]/g, '-')

export interface BackupOptions {
  file: string
  madeAt: number
  log: Logger
  signal?: AbortSignal
}

/** Backs up over a connection of its own, so a server may be running. It upgrades nothing. */
export async function backUp(settings: Settings, options: BackupOptions): Promise<void> {
  const nothingThere = new SetupError('There is no data to back up. Check GYM_DATA_DIR or DATABASE_URL.')
  if (!settings.DATABASE_URL && !hasSqliteData(settings.GYM_DATA_DIR)) throw nothingThere
  const store = await connectStore(settings, options.log)
  try {
    await store.engine.readSnapshot(store.db, async (db) => {
      const migration = await lastMigration(db)
      if (!migration) throw nothingThere
      await checkKey({ ...store, db }, settings)
      await writeBackup({ ...store, db }, migration, options)
    })
  } finally {
    await store.db.destroy()
  }
}

/** The file gets its name only once it is whole and on disk. */
export async function writeBackup(
  snapshot: Store,
  migration: string,
  { file, madeAt, log, signal }: BackupOptions,
): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`)
  const tables = await layoutAt(migration)
  const others = (await snapshot.db.introspection.getTables())
    .filter(({ name, isView }) => !isView && !tables.some((table) => table.name === name))
    .map(({ name }) => name)
  if (others.length > 0)
    log.warn({ tables: others }, 'Tables that no migration made are left out of the backup')

  await mkdir(dirname(file), { recursive: true, mode: 0o700 })
  const draft = `${file}.${randomUUID()}${UNFINISHED}`
  try {
    const bytes = sealFrames(snapshot.vault, textsOf(snapshot, { madeAt, migration, tables }))
    await writeFile(draft, bytes, { mode: 0o600, flush: true, signal })
    await rename(draft, file)
    flushFolder(dirname(file))
  } finally {
    await rm(draft, { force: true })
  }
}

async function* textsOf({ db, engine }: Store, manifest: Manifest): AsyncGenerator<string> {
  yield JSON.stringify(manifest)
  for (const table of manifest.tables) {
    const batchOf = (rows: string): string => `{"table":"${table.name}","rows":[${rows.slice(1)}]}`
    let rows = ''
    for await (const row of engine.rowsAsJson(db, table)) {
      rows += `,${row}`
      if (rows.length < FRAME_CHARACTERS) continue
      yield batchOf(rows)
      rows = ''
    }
    if (rows) yield batchOf(rows)
  }
}
