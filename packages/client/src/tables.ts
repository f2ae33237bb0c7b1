import type { Database, Statement } from './ports.ts'

/** Each entry is one version's statements. Released entries never change; add a new one. */
export type Migrations = readonly (readonly string[])[]

export const CREATE_FACTS = 'create table facts (name text primary key, value text not null) without rowid'

/** What brings a database from a version to the last of these. */
export function migrate(migrations: Migrations, from: number): Statement[] {
  const due = migrations.slice(from).flat()
  return due.length > 0 ? [...due, `pragma user_version = ${migrations.length}`].map((sql) => ({ sql })) : []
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
