import { isDeepStrictEqual } from 'node:util'
import type { Vault } from '../crypto/vault.ts'
import type { Store, TableLayout } from '../db/engine.ts'
import { isKnownMigration, migrate } from '../db/migrate.ts'
import { putRows } from '../db/put-rows.ts'
import { SetupError } from '../settings.ts'
import { layoutAt, type Batch, type Manifest } from './layout.ts'
import { openFrames } from './sealed-file.ts'

/** Reads the whole file. Throws unless this version can restore it with this key. */
export async function checkBackup(vault: Vault, file: string): Promise<Manifest> {
  let first: string | undefined
  for await (const text of openFrames(vault, file)) first ??= text
  const manifest = JSON.parse(first ?? '') as Manifest
  const { migration, tables } = manifest
  if (!isKnownMigration(migration) || !isDeepStrictEqual(tables, await layoutAt(migration))) {
    throw new SetupError(
      `${file} was made by another version, with other tables. Restore it with that version or a later one.`,
    )
  }
  return manifest
}

/** Fills an empty database, inside a transaction. An older backup gets the tables of its day, then is upgraded. */
export async function loadBackup(store: Store, file: string, { migration, tables }: Manifest): Promise<void> {
  const { db, engine, vault } = store
  await migrate(db, engine, migration)
  for await (const text of openFrames(vault, file)) {
    const { table, rows } = JSON.parse(text) as Partial<Batch>
    const layout = tables.find(({ name }) => name === table)
    if (layout && rows) await putRows(store, layout.name, rows.map((row) => rowOf(layout, row)) as never)
  }
  await migrate(db, engine)
}

function rowOf({ columns }: TableLayout, values: unknown[]): Record<string, unknown> {
  const row: Record<string, unknown> = {}
  columns.forEach(({ name, isBytes }, index) => {
    const value = values[index]
    row[name] = isBytes && typeof value === 'string' ? Buffer.from(value, 'hex') : value
  })
  return row
}
