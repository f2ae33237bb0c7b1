import type { Database, Ports, Statement } from './ports.ts'

/** Each entry is one version's statements. Released entries never change; add a new one. */
export type Migrations = readonly (readonly string[])[]

export const CREATE_FACTS = 'create table facts (name text primary key, value text not null) without rowid'

export async function openTables(ports: Ports, name: string, migrations: Migrations): Promise<Database> {
  const database = await ports.openDatabase(name)
  const [row] = await database.read<{ user_version: number }>('pragma user_version')
  const due = migrations.slice(row?.user_version ?? 0).flat()
  if (due.length > 0) {
    await database.write([...due, `pragma user_version = ${migrations.length}`].map((sql) => ({ sql })))
  }
  return database
}

/** Facts are a database's single values, each stored as JSON under its name. */
export async function readFacts<Facts>(database: Database): Promise<Partial<Facts>> {
  const rows = await database.read<{ name: string; value: string }>('select name, value from facts')
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])) as Partial<Facts>
}

export const saveFacts = <Facts extends object>(facts: Partial<Facts>): Statement => ({
  sql: 'insert or replace into facts (name, value) values (?, ?)',
  rows: Object.entries(facts).map(([name, value]) => [name, JSON.stringify(value)]),
})

/** Commits the statements that have something to do. */
export const commit = (database: Database, statements: Statement[]): Promise<void> =>
  database.write(statements.filter(({ rows }) => rows?.length !== 0))
