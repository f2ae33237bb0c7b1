import { readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3-multiple-ciphers'

/** A device's database in Node: a real file in SQLCipher 4's format, as on a phone. */
export function openNodeDatabase(file, hexKey) {
  const sqlite = new Sqlite(file)
  try {
    for (const pragma of [
      "cipher='sqlcipher'",
      'legacy=4',
      `key="x'${hexKey}'"`,
      'journal_mode=wal',
      'synchronous=full',
    ]) {
      sqlite.pragma(pragma)
    }
  } catch (error) {
    sqlite.close()
    throw error
  }
  const statements = new Map()
  const prepared = (sql) => statements.get(sql) ?? statements.set(sql, sqlite.prepare(sql)).get(sql)
  const write = sqlite.transaction((batch) => {
    for (const { sql, rows = [[]] } of batch) for (const row of rows) prepared(sql).run(row)
  })
  return {
    sqlite,
    read: async (sql, parameters = []) => prepared(sql).all(parameters),
    write: async (batch) => write(batch),
    close: async () => void sqlite.close(),
  }
}

/** A device's ports for the databases in a folder. */
export const databasesIn = (folder, hexKey) => ({
  openDatabase: async (name) => openNodeDatabase(join(folder, `${name}.db`), hexKey),
  listDatabases: async () => readdirSync(folder).flatMap((file) => /^(.+)\.db$/.exec(file)?.[1] ?? []),
  async removeDatabase(name) {
    for (const ending of ['', '-wal', '-shm']) rmSync(join(folder, `${name}.db${ending}`), { force: true })
  },
})
