import type { Expression, Kysely, SqlBool } from 'kysely'
import type { Vault } from '../crypto/vault.ts'
import type { Tables } from './schema.ts'

export type Database = Kysely<Tables>

/** The little that differs between SQLite and PostgreSQL. Every query is written once, over this. */
export interface Engine {
  /** `column in values`, as one parameter however long the list is. */
  among(column: string, values: readonly string[]): Expression<SqlBool>
  /** The placeholder for the parameter at that position, counting from 1. */
  placeholder(position: number): string
  /** Keeps other processes from migrating until the transaction ends. */
  lockSchema(transaction: Database): Promise<void>
}

/** Where data is read: the server's context, or a transaction. */
export interface Store {
  db: Database
  engine: Engine
  vault: Vault
}
