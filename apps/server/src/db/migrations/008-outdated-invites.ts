import { sql } from 'kysely'
import type { AnyDatabase } from './ddl.ts'

const GOOD_FOR = 14 * 24 * 60 * 60 * 1000

/** A link used to outlast a change of role. Those that did are voided, as the change would do now. */
export async function up(db: AnyDatabase): Promise<void> {
  await sql`delete from invites where exists (
    select 1 from audit
    where audit."personId" = invites."personId" and action = 'role' and at > "expiresAt" - ${sql.lit(GOOD_FOR)}
  )`.execute(db)
}
