// Stands in for op-sqlite, with real files in SQLCipher 4's format and the library's own quirks.
import Sqlite from 'better-sqlite3-multiple-ciphers'
import { join } from 'node:path'
import { setImmediate } from 'node:timers/promises'

type Command = [sql: string, rows?: unknown[][]]

const connections = new Set<Sqlite.Database>()

export const sqlite = {
  builtWithSqlCipher: true,
  reset(): void {
    connections.forEach((connection) => connection.close())
    connections.clear()
    sqlite.builtWithSqlCipher = true
  },
}

export const isSQLCipher = () => sqlite.builtWithSqlCipher

// op-sqlite binds 32-bit whole numbers as integers, and returns blobs as ArrayBuffers.
const toSql = (value: unknown) => (typeof value === 'number' && value === (value | 0) ? BigInt(value) : value)
const fromSql = (value: unknown) => (Buffer.isBuffer(value) ? Uint8Array.from(value).buffer : value)

export function open(options: { name: string; location: string; encryptionKey?: string }) {
  const db = new Sqlite(join(options.location, options.name))
  connections.add(db)
  if (sqlite.builtWithSqlCipher && options.encryptionKey) {
    for (const setting of ["cipher = 'sqlcipher'", 'legacy = 4', `key = "${options.encryptionKey}"`])
      db.pragma(setting)
  }

  function run(sql: string, parameters: unknown[] = []) {
    const statement = db.prepare<unknown[], object>(sql).bind(parameters.map(toSql))
    if (!statement.reader) return statement.run() && []
    return statement
      .all()
      .map((row) => Object.fromEntries(Object.entries(row).map(([name, value]) => [name, fromSql(value)])))
  }

  return {
    execute: async (sql: string, parameters?: unknown[]) => ({ rows: run(sql, parameters) }),
    async executeBatch(commands: Command[]) {
      await setImmediate()
      db.transaction(() => {
        for (const [sql, rows] of commands) for (const row of rows?.length ? rows : [[]]) run(sql, row)
      })()
    },
    close: () => void db.close(),
  }
}
