import type { Logger } from 'pino'
import { wrongKey } from '../crypto/master-key.ts'
import type { Settings } from '../settings.ts'
import type { OpenStore } from './engine.ts'
import { migrate } from './migrate.ts'
import { openPostgres } from './postgres.ts'
import { openSqlite } from './sqlite.ts'

/** Opens the database, brings it up to date, and makes sure that the key is the one it was made with. */
export async function openStore(settings: Settings, log: Logger): Promise<OpenStore> {
  const store = settings.DATABASE_URL ? await openPostgres(settings, log) : openSqlite(settings)
  const keyCheck = store.vault.digest('key check', '')
  try {
    await store.db.transaction().execute(async (db) => {
      await migrate(db, store.engine)
      const stored = await db
        .selectFrom('serverFacts')
        .select('value')
        .where('name', '=', 'keyCheck')
        .executeTakeFirst()
      if (!stored) await db.insertInto('serverFacts').values({ name: 'keyCheck', value: keyCheck }).execute()
      else if (stored.value !== keyCheck) throw wrongKey(settings.GYM_KEY_FILE)
    })
    return store
  } catch (error) {
    await store.db.destroy()
    throw error
  }
}
