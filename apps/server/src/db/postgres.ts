import { randomBytes, randomUUID } from 'node:crypto'
import { Kysely, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'
import { loadMasterKey } from '../crypto/master-key.ts'
import { createVault } from '../crypto/vault.ts'
import { SetupError, type Settings } from '../settings.ts'
import type { Database, Engine, OpenStore } from './engine.ts'

/** Advisory locks. Every running server shares `inUse`, which a restore must have to itself. */
export const LOCKS = { schema: 4280, turn: 4281, inUse: 4282 }

const FETCHED_CHARACTERS = 512 * 1024
const UNIQUE_VIOLATION = '23505'
const DISK_FULL = '53100'
/** More than a page, so that no gap in one can hold it. */
const TRIAL_BYTES = 8 * 1024

/**
 * A frozen process loses its locks before those who wait for them give up. They are set by a statement, since
 * poolers refuse them as parameters of a connection.
 */
const TIME_OUTS = `set idle_in_transaction_session_timeout = '15s'; set lock_timeout = '20s'; set statement_timeout = '60s'`

async function liftTimeOuts(transaction: Database, longestSilence = '10min'): Promise<void> {
  await sql`select set_config('lock_timeout', '0', true), set_config('statement_timeout', '0', true),
    set_config('idle_in_transaction_session_timeout', ${longestSilence}, true)`.execute(transaction)
}

async function lock(transaction: Database, key: number, longestSilence?: string): Promise<void> {
  await liftTimeOuts(transaction, longestSilence)
  await sql`select pg_advisory_xact_lock(${key})`.execute(transaction)
}

const engine: Engine = {
  among: (column, values) => sql`${sql.ref(column)} = any(${values})`,
  parameter: (value) => value,
  placeholder: (position) => `$${position}`,
  isDuplicate: (error) => (error as pg.DatabaseError).code === UNIQUE_VIOLATION,
  isDiskFailure: (error) => error instanceof pg.DatabaseError && error.code === DISK_FULL,
  unlessLocked: sql`for update skip locked`,
  allowLongWork: liftTimeOuts,
  lockSchema: (transaction) => lock(transaction, LOCKS.schema),
  // The work uses other connections, so this one is silent for as long as a backup takes.
  inTurn: (db, work) =>
    db.transaction().execute((transaction) => lock(transaction, LOCKS.turn, '0').then(work)),
  readSnapshot: (db, work) =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((snapshot) => liftTimeOuts(snapshot).then(() => work(snapshot))),
  async *rowsAsJson(snapshot, { name: table, columns }) {
    const values = columns.map(({ name, isBytes }) =>
      isBytes ? sql`encode(${sql.ref(name)}, 'hex')` : sql.ref(name),
    )
    await sql`declare streamed no scroll cursor for
      select json_build_array(${sql.join(values)})::text as json from ${sql.table(table)}`.execute(snapshot)
    // A row may be a scan or a photo, so the longest so far sets how many are fetched.
    for (let count = 10, longest = 1; ; count = Math.ceil(FETCHED_CHARACTERS / longest)) {
      const { rows } = await sql<{ json: string }>`fetch ${sql.lit(count)} from streamed`.execute(snapshot)
      if (rows.length === 0) break
      for (const { json } of rows) {
        longest = Math.max(longest, json.length)
        yield json
      }
    }
    await sql`close streamed`.execute(snapshot)
  },
}

/** False while a server is running on the database. If true, none starts until the transaction ends. */
export async function claimPostgres(transaction: Database): Promise<boolean> {
  await lock(transaction, LOCKS.schema)
  const claim = sql<{ claimed: boolean }>`select pg_try_advisory_xact_lock(${LOCKS.inUse}) as claimed`
  return (await claim.execute(transaction)).rows.some(({ claimed }) => claimed)
}

const tryWritingTo = (db: Database): Promise<void> =>
  db.transaction().execute(async (transaction) => {
    const trial = { name: `trial ${randomUUID()}`, value: randomBytes(TRIAL_BYTES).toString('base64') }
    await transaction.insertInto('serverFacts').values(trial).execute()
    await transaction.deleteFrom('serverFacts').where('name', '=', trial.name).execute()
  })

export async function openPostgres(
  { DATABASE_URL, GYM_KEY_FILE }: Settings,
  log: Logger,
): Promise<OpenStore> {
  // Times, counters and sums all fit a JavaScript number; the driver would give them as strings.
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)
  const pool = new pg.Pool({
    connectionString: DATABASE_URL,
    types,
    connectionTimeoutMillis: 10_000,
    onConnect: (client) => client.query(TIME_OUTS),
  })
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection failed'))
  // The pool hears only idle connections. Unheard, the loss of a lent one would end the process.
  pool.on('connect', (client) => client.on('error', () => {}))
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) })

  try {
    const tables = await db.introspection.getTables().catch((cause: Error) => {
      throw new SetupError(`DATABASE_URL: could not connect (${cause.message})`, { cause })
    })
    const hasData = tables.some(({ name }) => name === 'serverFacts')
    const vault = createVault(loadMasterKey(GYM_KEY_FILE, hasData))
    return { db, engine, pool, vault, tryWriting: () => tryWritingTo(db) }
  } catch (error) {
    await db.destroy()
    throw error
  }
}
