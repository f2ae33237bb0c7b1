import { sql, type Kysely } from 'kysely'

export type AnyDatabase = Kysely<Record<string, never>>

type ColumnType = 'text' | 'integer' | 'bigint' | 'bytea'

/** A type that ends in `?` may be null. */
type Columns = Record<string, ColumnType | `${ColumnType}?`>

export async function createTable(
  db: AnyDatabase,
  name: string,
  key: string[],
  columns: Columns,
): Promise<void> {
  let table = db.schema.createTable(name)
  for (const [column, type] of Object.entries(columns)) {
    const plainType = type.replace('?', '') as ColumnType
    table = table.addColumn(column, plainType, (rules) => (type === plainType ? rules.notNull() : rules))
  }
  await table.addPrimaryKeyConstraint(`${name}_key`, key as never[]).execute()
}

export async function createIndex(
  db: AnyDatabase,
  table: string,
  columns: string[],
  { unique = false, where = '', name = columns.join('_') } = {},
): Promise<void> {
  let index = db.schema.createIndex(`${table}_${name}`).on(table).columns(columns)
  if (unique) index = index.unique()
  if (where) index = index.where(sql.raw<boolean>(where))
  await index.execute()
}
