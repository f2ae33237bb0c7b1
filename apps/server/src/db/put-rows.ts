import { CompiledQuery } from 'kysely'
import type { Store } from './engine.ts'
import type { Tables } from './schema.ts'

const ROWS_PER_STATEMENT = 50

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

  function statementFor(count: number): string {
    let position = 0
    const tuple = (): string => `(${columns.map(() => engine.placeholder(++position)).join(',')})`
    return `insert into "${table}" (${list(columns)}) values ${Array.from({ length: count }, tuple).join(',')} ${overwrite}`
  }

  let full: string | undefined
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const some = rows.slice(start, start + ROWS_PER_STATEMENT)
    const text =
      some.length < ROWS_PER_STATEMENT ? statementFor(some.length) : (full ??= statementFor(some.length))
    const parameters: unknown[] = []
    for (const row of some) for (const name of columns) parameters.push(row[name])
    await db.executeQuery(CompiledQuery.raw(text, parameters))
  }
}
