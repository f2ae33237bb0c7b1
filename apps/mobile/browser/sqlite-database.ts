import type { Database as Connection, PreparedStatement, Sqlite3Static } from '@evolu/sqlite-wasm'
import type { Database, SqlValue } from '@gym/client/ports'

const CACHED_STATEMENTS = 200

const SETTINGS = [
  // Half this build's default. A pulled person changes a page of the name index, which is encrypted whole.
  'page_size = 4096',
  // The file pool always claims that someone holds a reserved lock, so SQLite would never roll back a journal
  // left by a crash. A write-ahead log recovers without asking, and needs the exclusive mode here.
  'locking_mode = EXCLUSIVE',
  'journal_mode = WAL',
  // The commit that fills the log also copies it into the database, while a scan may be waiting.
  'wal_autocheckpoint = 200',
  'synchronous = FULL',
  'secure_delete = ON',
  'temp_store = MEMORY',
]

/** `key` is 32 random bytes in hex. */
export function openEncryptedDatabase(sqlite: Sqlite3Static, name: string, key: string): Database {
  const db = new sqlite.oo1.DB({ filename: `/${name}.db`, flags: 'c', vfs: 'multipleciphers-opfs-sahpool' })
  try {
    // "raw:" has the cipher take the key as it is and skip its slow key derivation.
    for (const setting of [`key = 'raw:${key}'`, ...SETTINGS]) db.exec(`PRAGMA ${setting}`)
    // The first read opens the log, which takes its file from the pool while there is one to spare.
    db.exec('SELECT 1 FROM sqlite_schema LIMIT 1')
  } catch (error) {
    db.close()
    throw error
  }
  return asDatabase(db)
}

export const openMemoryDatabase = (sqlite: Sqlite3Static): Database =>
  asDatabase(new sqlite.oo1.DB(':memory:'))

function asDatabase(db: Connection): Database {
  const prepared = new Map<string, PreparedStatement>()
  function prepare(sql: string): PreparedStatement {
    const cached = prepared.get(sql)
    if (cached) return cached
    if (prepared.size === CACHED_STATEMENTS) {
      prepared.forEach((statement) => statement.finalize())
      prepared.clear()
    }
    const statement = db.prepare(sql)
    prepared.set(sql, statement)
    return statement
  }

  function run<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = prepare(sql)
    const rows: Row[] = []
    try {
      if (parameters.length > 0) statement.bind(parameters)
      let columns: string[] | undefined
      while (statement.step()) {
        columns ??= statement.getColumnNames()
        rows.push(Object.fromEntries(columns.map((column, index) => [column, statement.get(index)])) as Row)
      }
    } finally {
      statement.reset(true)
    }
    return rows
  }

  return {
    read: async (sql, parameters = []) => run(sql, parameters),
    async write(statements) {
      db.transaction(() => {
        for (const { sql, rows = [[]] } of statements) for (const row of rows) run(sql, row)
      })
    },
    async close() {
      // The library means to do this and does not, which would leave the connection and its log open.
      prepared.forEach((statement) => statement.finalize())
      db.close()
    },
  }
}
