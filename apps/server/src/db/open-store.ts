import type { Logger } from 'pino'
import { wrongKey } from '../crypto/master-key.ts'
import type { Settings } from '../settings.ts'
import type { OpenStore, Store } from './engine.ts'
import { migrate } from './migrate.ts'
import { openPostgres } from './postgres.ts'
import { explainSqliteError, openSqlite } from './sqlite.ts'

/** Opens the database as it is. */
export const connectStore = async (settings: Settings, log: Logger): Promise<OpenStore> =>
  settings.DATABASE_URL ? openPostgres(settings, log) : openSqlite(settings)

/** Opens the database, brings it up to date, and makes sure that the key is the one it was made with. */
export async function openStore(settings: Settings, log: Logger): Promise<OpenStore> {
  const store = await connectStore(settings, log)
  try {
    await store.db.transaction().execute(async (db) => {
      await migrate(db, store.engine)
      await db
        .insertInto('serverFacts')
        .values({ name: 'keyCheck', value: keyCheckOf(store) })
        .onConflict((present) => present.doNothing())
        .execute()
      await checkKey({ ...store, db }, settings)
    })
    return store
  } catch (error) {
    await store.db.destroy()
    throw explainSqliteError(error, settings)
  }
}

const keyCheckOf = ({ vault }: Store): string => vault.digest('key check', '')

export async function checkKey(store: Store, { GYM_KEY_FILE }: Settings): Promise<void> {
  const stored = await store.db
    .selectFrom('serverFacts')
    .select('value')
    .where('name', '=', 'keyCheck')
    .executeTakeFirst()
  if (stored?.value !== keyCheckOf(store)) throw wrongKey(GYM_KEY_FILE)
}
