import { Kysely, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'
import { loadMasterKey } from '../crypto/master-key.ts'
import { createVault } from '../crypto/vault.ts'
import { SetupError, type Settings } from '../settings.ts'
import type { Database, Engine, Store } from './engine.ts'

const SCHEMA_LOCK = 4280

const engine: Engine = {
  among: (column, values) => sql`${sql.ref(column)} = any(${values})`,
  placeholder: (position) => `$${position}`,
  lockSchema: async (transaction) =>
    void (await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(transaction)),
}

export async function openPostgres({ DATABASE_URL, GYM_KEY_FILE }: Settings, log: Logger): Promise<Store> {
  // Times, counters and sums all fit a JavaScript number; the driver would give them as strings.
  const types = new pg.TypeOverrides()
  types.setTypeParser(pg.types.builtins.INT8, Number)
  types.setTypeParser(pg.types.builtins.NUMERIC, Number)
  const pool = new pg.Pool({ connectionString: DATABASE_URL, types, connectionTimeoutMillis: 10_000 })
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection failed'))
  const db: Database = new Kysely({ dialect: new PostgresDialect({ pool }) })

  try {
    const tables = await db.introspection.getTables().catch((cause: Error) => {
      throw new SetupError(`DATABASE_URL: could not connect (${cause.message})`, { cause })
    })
    const hasData = tables.some(({ name }) => name === 'serverFacts')
    return { db, engine, vault: createVault(loadMasterKey(GYM_KEY_FILE, hasData)) }
  } catch (error) {
    await db.destroy()
    throw error
  }
}
