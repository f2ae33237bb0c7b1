import { sql } from 'kysely'
import { DEFAULT_MIGRATION_TABLE, Migrator, type Migration } from 'kysely/migration'
import { SetupError } from '../settings.ts'
import * as accounts from './migrations/001-accounts.ts'
import * as gymsAndPeople from './migrations/002-gyms-and-people.ts'
import * as attendance from './migrations/003-attendance.ts'
import * as keptWrites from './migrations/004-kept-writes.ts'
import * as photoTimes from './migrations/005-photo-times.ts'
import * as punches from './migrations/006-punches.ts'
import * as logos from './migrations/007-logos.ts'
import * as outdatedInvites from './migrations/008-outdated-invites.ts'
import * as losses from './migrations/009-losses.ts'
import type { Database, Engine } from './engine.ts'

/** A released migration never changes; add another. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-gyms-and-people': gymsAndPeople,
  '003-attendance': attendance,
  '004-kept-writes': keptWrites,
  '005-photo-times': photoTimes,
  '006-punches': punches,
  '007-logos': logos,
  '008-outdated-invites': outdatedInvites,
  '009-losses': losses,
}

export const isKnownMigration = (name: string): boolean => Object.hasOwn(MIGRATIONS, name)

/** Run it inside a transaction, so that an upgrade happens wholly or not at all. */
export async function migrate(transaction: Database, engine: Engine, upTo?: string): Promise<void> {
  await engine.lockSchema(transaction)
  await lastMigration(transaction)
  const migrator = new Migrator({ db: transaction, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest())
  if (error) throw error
}

/** The newest migration that has run, if any has. Throws if this version does not know it. */
export async function lastMigration(db: Database): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true })
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined
  const { rows } = await sql<{
    name: string
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db)
  const name = rows
    .map((row) => row.name)
    .sort()
    .at(-1)
  if (name && !isKnownMigration(name)) {
    throw new SetupError('This data was written by a newer version of Gym Attendance. Upgrade first.')
  }
  return name
}
