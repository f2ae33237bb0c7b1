import { sql } from 'kysely'
import type { AnyDatabase } from './ddl.ts'

export async function up(db: AnyDatabase): Promise<void> {
  await db.schema.alterTable('people').addColumn('photoChangedAt', 'bigint').execute()
  const changes = sql`from audit where action = 'photo'`
  const personId = sql.ref('personId')
  await sql`update people
    set ${sql.ref('photoChangedAt')} = (select max(at) ${changes} and ${personId} = people.id)
    where id in (select ${personId} ${changes})`.execute(db)
}
