import { mkdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3-multiple-ciphers'
import { Kysely, sql, SqliteAdapter, SqliteDialect, type SqliteStatement } from 'kysely'
import { LRUCache } from 'lru-cache'
import { loadMasterKey, wrongKey } from '../crypto/master-key.ts'
import { createVault } from '../crypto/vault.ts'
import type { Settings } from '../settings.ts'
import type { Engine, Store } from './engine.ts'

const engine: Engine = {
  among: (column, values) =>
    sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
  placeholder: () => '?',
  // Every transaction here begins by taking the file's write lock.
  lockSchema: async () => {},
  // One server process has the file.
  inTurn: (_, work) => work(),
}

// SQLite can change its schema inside a transaction, though Kysely's adapter says it cannot.
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new Adapter()
  }
}

export function openSqlite({ GYM_DATA_DIR, GYM_KEY_FILE }: Settings): Store {
  const file = join(GYM_DATA_DIR, 'gym.db')
  const hasData = Boolean(statSync(file, { throwIfNoEntry: false })?.size)
  const vault = createVault(loadMasterKey(GYM_KEY_FILE, hasData))
  mkdirSync(GYM_DATA_DIR, { recursive: true, mode: 0o700 })

  const connection = new Sqlite(file, { timeout: 30_000 })
  try {
    connection.pragma("cipher = 'chacha20'")
    connection.pragma(`key = 'raw:${vault.deriveKey('sqlite').toString('hex')}'`)
    connection.pragma('journal_mode = wal')
  } catch (error) {
    connection.close()
    throw error instanceof Sqlite.SqliteError && error.code === 'SQLITE_NOTADB'
      ? wrongKey(GYM_KEY_FILE)
      : error
  }
  // WAL mode would otherwise acknowledge commits that a power cut can take back.
  connection.pragma('synchronous = full')
  connection.pragma('cache_size = -64000')
  connection.pragma('secure_delete = fast')
  // Temporary files are not encrypted.
  connection.pragma('temp_store = memory')

  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    // A deferred transaction that reads first fails, instead of waiting, when the command line is writing.
    memoMethod: (text) => connection.prepare(text === 'begin' ? 'begin immediate' : text),
  })
  const database = { prepare: (text: string) => statements.memo(text), close: () => void connection.close() }
  return { db: new Kysely({ dialect: new Dialect({ database }) }), engine, vault }
}
