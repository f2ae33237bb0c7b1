import { sql, type Kysely } from 'kysely'
import { v7 as uuid } from 'uuid'
import { createTable, type AnyDatabase } from './ddl.ts'

const RESEND_PERIOD = 30 * 24 * 60 * 60 * 1000

export async function up(db: AnyDatabase): Promise<void> {
  const gyms = db.schema.alterTable('gyms')
  await gyms.addColumn('run', 'text', (column) => column.notNull().defaultTo('0')).execute()
  await gyms.addColumn('writtenAt', 'bigint', (column) => column.notNull().defaultTo(0)).execute()
  await gyms.addColumn('restartedAfter', 'bigint').execute()
  await sql`update gyms set "writtenAt" =
    coalesce((select max("at") from audit where "gymId" = gyms.id), "createdAt")`.execute(db)
  await createTable(db, 'endedRuns', ['gymId', 'run'], {
    gymId: 'text',
    run: 'text',
    seq: 'bigint',
    writtenAt: 'bigint',
    endedAt: 'bigint',
  })
  await createTable(db, 'losses', ['gymId', 'epoch'], {
    gymId: 'text',
    epoch: 'text',
    since: 'bigint',
    until: 'bigint',
    afterId: 'text',
    beforeId: 'text',
  })
  await moveRestoreGap(db as never)
}

/** The last restore was noted once for the whole server. It now belongs to each gym that went through it. */
async function moveRestoreGap(db: Kysely<{ serverFacts: { name: string; value: string } }>): Promise<void> {
  const fact = await db
    .deleteFrom('serverFacts')
    .where('name', '=', 'restoreGap')
    .returning('value')
    .executeTakeFirst()
  if (!fact) return
  const gap = JSON.parse(fact.value) as { from: number; until: number }
  const restoredAt = gap.until - RESEND_PERIOD
  await sql`insert into losses ("gymId", "epoch", "since", "until", "afterId", "beforeId")
    select id, "epoch", ${sql.lit(gap.from)}, ${sql.lit(restoredAt)},
      ${sql.lit(uuid({ msecs: gap.from }))}, ${sql.lit(uuid({ msecs: restoredAt }))}
    from gyms where "createdAt" <= ${sql.lit(restoredAt)}`.execute(db)
}
