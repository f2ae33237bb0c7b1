import { randomBytes } from 'node:crypto'
import { mkdirSync, renameSync, rmSync, statSync } from 'node:fs'
import { rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3-multiple-ciphers'
import { Kysely, sql, SqliteAdapter, SqliteDialect, SqliteQueryCompiler, type SqliteStatement } from 'kysely'
import { LRUCache } from 'lru-cache'
import { loadMasterKey, wrongKey } from '../crypto/master-key.ts'
import { createVault, type Vault } from '../crypto/vault.ts'
import { flushFolder } from '../flush-folder.ts'
import { SetupError, type Settings } from '../settings.ts'
import type { Engine, OpenStore, Store } from './engine.ts'

const engine: Engine = {
  among: (column, values) =>
    sql`${sql.ref(column)} in (select value from json_each(${engine.parameter(values)}))`,
  parameter: (value) => (Array.isArray(value) ? JSON.stringify(value) : value),
  placeholder: () => '?',
  isDuplicate: (error) => (error as { code?: string }).code === 'SQLITE_CONSTRAINT_UNIQUE',
  isDiskFailure: (error) => error instanceof Sqlite.SqliteError && /^SQLITE_(FULL|IOERR)/.test(error.code),
  // A writer has the whole file.
  unlessLocked: sql``,
  allowLongWork: async () => {},
  // Every transaction here begins by taking the file's write lock.
  lockSchema: async () => {},
  // One server process has the file.
  inTurn: (_, work) => work(),
  async readSnapshot(db, work) {
    // No page is read twice.
    await sql`pragma cache_size = -2000`.execute(db)
    await sql`begin deferred`.execute(db)
    return work(db).finally(() => sql`rollback`.execute(db))
  },
  async *rowsAsJson(snapshot, { name: table, columns }) {
    const values = columns.map(({ name, isBytes }) =>
      isBytes ? sql`iif(${sql.ref(name)} is null, null, hex(${sql.ref(name)}))` : sql.ref(name),
    )
    const rows = snapshot.selectFrom(table).select(sql<string>`json_array(${sql.join(values)})`.as('json'))
    for await (const { json } of rows.stream()) yield json
  },
}

// SQLite can change its schema inside a transaction, though Kysely's adapter says it cannot.
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

// The driver's SQLite is built with STAT4, so it plans a statement anew on every run if a bare `?` is compared with
// an indexed column. A plus sign changes no value, and keeps the plan.
class Compiler extends SqliteQueryCompiler {
  protected override getCurrentParameterPlaceholder(): string {
    return '+?'
  }
}

class Dialect extends SqliteDialect {
  override createQueryCompiler(): SqliteQueryCompiler {
    return new Compiler()
  }

  override createAdapter(): SqliteAdapter {
    return new Adapter()
  }
}

export const SQLITE_FILE = 'gym.db'

export const hasSqliteData = (folder: string): boolean =>
  Boolean(statSync(join(folder, SQLITE_FILE), { throwIfNoEntry: false })?.size)

function connect(file: string, vault: Vault, timeout: number): Sqlite.Database {
  const connection = new Sqlite(file, { timeout })
  connection.pragma("cipher = 'chacha20'")
  connection.pragma(`key = 'raw:${vault.deriveKey('sqlite').toString('hex')}'`)
  return connection
}

/** Says what to do about a file that will not open. Any other error is given back as it is. */
export function explainSqliteError(error: unknown, { GYM_DATA_DIR, GYM_KEY_FILE }: Settings): unknown {
  if (!(error instanceof Sqlite.SqliteError)) return error
  if (error.code === 'SQLITE_NOTADB') return wrongKey(GYM_KEY_FILE)
  if (!error.code.startsWith('SQLITE_CORRUPT')) return error
  return new SetupError(
    `${join(GYM_DATA_DIR, SQLITE_FILE)} is damaged. Load a backup with: gym-attendance restore --replace FILE`,
  )
}

/** The file gets its name only once it has a header, so one of 0 bytes is never a first start that crashed. */
function createDatabase(folder: string, vault: Vault): void {
  const file = join(folder, SQLITE_FILE)
  const draft = `${file}.new`
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  // The log of a deleted database would be played into this one.
  for (const left of [draft, `${file}-wal`, `${file}-shm`]) rmSync(left, { force: true })
  const connection = connect(draft, vault, 0)
  try {
    connection.pragma('journal_mode = wal')
  } finally {
    connection.close()
  }
  renameSync(draft, file)
  flushFolder(folder)
}

const TRIAL_BYTES = 64 * 1024

/** Not in the database, whose log is written over in place for a while after the disk has filled. */
async function tryWritingIn(folder: string): Promise<void> {
  const file = join(folder, 'health.tmp')
  await writeFile(file, randomBytes(TRIAL_BYTES), { flush: true }).finally(() => rm(file, { force: true }))
}

export function openSqlite(settings: Settings): OpenStore {
  const { GYM_DATA_DIR, GYM_KEY_FILE } = settings
  const hasData = hasSqliteData(GYM_DATA_DIR)
  const vault = createVault(loadMasterKey(GYM_KEY_FILE, hasData))
  if (!hasData) createDatabase(GYM_DATA_DIR, vault)

  const connection = connect(join(GYM_DATA_DIR, SQLITE_FILE), vault, 30_000)
  try {
    connection.pragma('journal_mode = wal')
  } catch (error) {
    connection.close()
    throw explainSqliteError(error, settings)
  }
  // WAL mode would otherwise acknowledge commits that a power cut can take back.
  connection.pragma('synchronous = full')
  connection.pragma('cache_size = -64000')
  // Scans rewrite the same index pages again and again, and a checkpoint copies each only once.
  connection.pragma('wal_autocheckpoint = 4000')
  connection.pragma('secure_delete = fast')
  // Temporary files are not encrypted.
  connection.pragma('temp_store = memory')
  return { ...queriesOver(connection), vault, tryWriting: () => tryWritingIn(GYM_DATA_DIR) }
}

/** An empty database in memory. */
export const openScratch = (): Omit<Store, 'vault'> => queriesOver(new Sqlite(':memory:'))

/** Whether anything else has the database open. That shows even when the file is damaged or has another key. */
export function isSqliteInUse(folder: string, vault: Vault): boolean {
  const connection = connect(join(folder, SQLITE_FILE), vault, 0)
  try {
    connection.pragma('locking_mode = exclusive')
    connection.exec('begin exclusive')
    return false
  } catch (error) {
    return error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY'
  } finally {
    connection.close()
  }
}

function queriesOver(connection: Sqlite.Database): Omit<Store, 'vault'> {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    // A deferred transaction that reads first fails, instead of waiting, when the command line is writing.
    memoMethod: (text) => connection.prepare(text === 'begin' ? 'begin immediate' : text),
  })
  const database = {
    prepare: (text: string) => statements.memo(text),
    close: () => void connection.close(),
    // A full disk ends a transaction by itself. Kysely must know, or its own rollback would hide the cause.
    get inTransaction() {
      return connection.inTransaction
    },
  }
  return { db: new Kysely({ dialect: new Dialect({ database }) }), engine }
}
