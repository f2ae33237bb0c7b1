import { placesIn, type Turnout } from '@gym/domain/attendance'
import { sql } from 'kysely'
import type { Store } from '../db/engine.ts'
import type { SessionRow } from '../db/schema.ts'
import { termsOf } from './session-view.ts'

/** A column for a query over sessions. It is read from an index alone. */
export const attended = sql<number>`
  (select count(*) from scans where "sessionId" = sessions.id and outcome = 'counted')`.as('attended')

export type AttendedSession = SessionRow & { attended: number }

export const turnoutOf = (session: AttendedSession): Turnout => ({
  attended: session.attended,
  places: placesIn(termsOf(session)),
})

/** How many of the sessions each person came to. */
export async function visitsByPerson(
  { db, engine }: Store,
  sessions: readonly SessionRow[],
): Promise<Map<string, number>> {
  const ids = sessions.map(({ id }) => id)
  const rows = await db
    .selectFrom('scans')
    .select(({ fn }) => ['personId', fn.countAll<number>().as('count')])
    .where(engine.among('sessionId', ids))
    .where('outcome', '=', 'counted')
    .groupBy('personId')
    .execute()
  return new Map(rows.flatMap(({ personId, count }) => (personId ? [[personId, count]] : [])))
}
