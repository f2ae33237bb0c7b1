import type { TableLayout } from '../db/engine.ts'
import { migrate } from '../db/migrate.ts'
import type { Tables } from '../db/schema.ts'
import { openScratch } from '../db/sqlite.ts'

/**
 * Every table and column that the migrations have made by that point. It is found by running them, so there is no
 * list to forget a new table in, and it is the same for both engines.
 */
export async function layoutAt(migration: string): Promise<TableLayout[]> {
  const { db, engine } = openScratch()
  try {
    await db.transaction().execute((transaction) => migrate(transaction, engine, migration))
    const tables = await db.introspection.getTables()
    return tables
      .filter(({ isView }) => !isView)
      .map(({ name, columns }) => ({
        name: name as keyof Tables,
        columns: columns.map((column) => ({ name: column.name, isBytes: column.dataType === 'bytea' })),
      }))
  } finally {
    await db.destroy()
  }
}

/** A backup's first frame. Each of the others is a `Batch`. */
export interface Manifest {
  madeAt: number
  migration: string
  tables: TableLayout[]
}

export interface Batch {
  table: string
  /** Values in the order of the table's columns, with bytes in hex. */
  rows: unknown[][]
}
