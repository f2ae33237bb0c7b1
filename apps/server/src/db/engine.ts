import type { Expression, Kysely, SqlBool } from 'kysely'
import type { Pool } from 'pg'
import type { Vault } from '../crypto/vault.ts'
import type { Tables } from './schema.ts'

export type Database = Kysely<Tables>

export interface TableLayout {
  name: keyof Tables
  columns: { name: string; isBytes: boolean }[]
}

/** The little that differs between SQLite and PostgreSQL. Every query is written once, over this. */
export interface Engine {
  /** `column in values`, as one parameter however long the list is. */
  among(column: string, values: readonly string[]): Expression<SqlBool>
  /** A value as the driver takes it, which differs for a list. */
  parameter(value: unknown): unknown
  /** The placeholder for the parameter at that position, counting from 1. */
  placeholder(position: number): string
  /** Whether a write failed because a unique column already holds its value. */
  isDuplicate(error: unknown): boolean
  /** Whether a write failed because the disk is full or will not take it. */
  isDiskFailure(error: unknown): boolean
  /** Ends a select, so that it locks its rows and leaves out those that another transaction holds. */
  unlessLocked: Expression<unknown>
  /** Frees the rest of the transaction from the time-outs, which are sized for ordinary requests. */
  allowLongWork(transaction: Database): Promise<void>
  /** Keeps other processes from migrating until the transaction ends, however long that takes. */
  lockSchema(transaction: Database): Promise<void>
  /** Does the work while no other server process is doing any through here. */
  inTurn(db: Database, work: () => Promise<void>): Promise<void>
  /** Reads the whole database as of one moment, and holds up no writer. Nothing else may be using `db`. */
  readSnapshot<Result>(db: Database, work: (snapshot: Database) => Promise<Result>): Promise<Result>
  /** Each row as a JSON array, with bytes in hex. Only a few are ever in memory. */
  rowsAsJson(snapshot: Database, table: TableLayout): AsyncIterable<string>
}

/** Where data is read: the server's context, or a transaction. */
export interface Store {
  db: Database
  engine: Engine
  vault: Vault
}

/** A store as it was opened. Only PostgreSQL has a pool, and other server processes beside this one. */
export interface OpenStore extends Store {
  pool?: Pool
  /** Rejects if the disk takes no more. It changes no data, and holds up no other write. */
  tryWriting(): Promise<void>
}
