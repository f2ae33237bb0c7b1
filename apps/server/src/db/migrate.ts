import { Migrator, type Migration } from 'kysely/migration'
import * as accounts from './migrations/001-accounts.ts'
import * as gymsAndPeople from './migrations/002-gyms-and-people.ts'
import * as attendance from './migrations/003-attendance.ts'
import type { Database, Engine } from './engine.ts'

/** A released migration never changes; add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-gyms-and-people': gymsAndPeople,
  '003-attendance': attendance,
}

/** Run it inside a transaction, so that an upgrade happens wholly or not at all. */
export async function migrate(transaction: Database, engine: Engine): Promise<void> {
  await engine.lockSchema(transaction)
  const provider = { getMigrations: async () => MIGRATIONS }
  const { error } = await new Migrator({ db: transaction, provider }).migrateToLatest()
  if (error) throw error
}
