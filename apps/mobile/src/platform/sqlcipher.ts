import type { Database, SqlValue, Statement } from '@gym/client/ports'
import { createQueue } from '@gym/client/queue'
import { open, type Scalar, type SQLBatchTuple } from '@op-engineering/op-sqlite'

const SETTINGS = ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON', 'temp_store = MEMORY']

interface DatabaseFile {
  name: string
  location: string
  /** 32 random bytes in hex. */
  key: string
}

export async function openSqlCipher({ name, location, key }: DatabaseFile): Promise<Database> {
  // SQLCipher takes x'…' as the key itself and skips its slow key derivation.
  const db = open({ name: `${name}.db`, location, encryptionKey: `x'${key}'` })
  try {
    for (const setting of SETTINGS) await db.execute(`PRAGMA ${setting}`)
  } catch (error) {
    db.close()
    throw error
  }

  // op-sqlite starts a batch a tick late, so a read made after a write would overtake it.
  const inTurn = createQueue()

  return {
    read: <Row>(sql: string, parameters?: SqlValue[]) =>
      inTurn(async () => (await db.execute(sql, parameters)).rows.map(withBytes) as Row[]),
    write: (statements) =>
      inTurn(async () => {
        const batch = statements.flatMap(toCommands)
        if (batch.length > 0) await db.executeBatch(batch)
      }),
    close: () => inTurn(async () => db.close()),
  }
}

function toCommands({ sql, rows }: Statement): SQLBatchTuple[] {
  if (!rows) return [[sql]]
  // Given no rows, op-sqlite would run the statement once with nothing bound.
  return rows.length > 0 ? [[sql, rows]] : []
}

function withBytes(row: Record<string, Scalar>): Record<string, Scalar> {
  for (const column in row) {
    const value = row[column]
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value)
  }
  return row
}
