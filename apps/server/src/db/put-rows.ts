import { CompiledQuery } from 'kysely'
import type { Store } from './engine.ts'
import type { Tables } from './schema.ts'

const ROWS_PER_STATEMENT = 100

/**
 * Inserts whole rows. Given a key, a row that is already there is overwritten. The SQL is put together here
 * because the query builder takes longer over hundreds of rows than the database does.
 */
export async function putRows<Table extends keyof Tables>(
  { db, engine }: Pick<Store, 'db' | 'engine'>,
  table: Table,
  rows: readonly Tables[Table][],
  key?: readonly (keyof Tables[Table] & string)[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[]
  const list = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(',')
  const updates = columns.filter((name) => !key?.includes(name)).map((name) => `"${name}"=excluded."${name}"`)
  const overwrite = key ? `on conflict (${list(key)}) do update set ${updates.join(',')}` : ''

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const parameters: unknown[] = []
    const tuples = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row) => `(${columns.map((name) => engine.placeholder(parameters.push(row[name]))).join(',')})`)
    const text = `insert into "${table}" (${list(columns)}) values ${tuples.join(',')} ${overwrite}`
    await db.executeQuery(CompiledQuery.raw(text, parameters))
  }
}
