import { placesIn, type Turnout } from '@gym/domain/attendance'
import { sql } from 'kysely'
import type { Store } from '../db/engine.ts'
import type { SessionRow } from '../db/schema.ts'
import { termsOf } from './session-view.ts'

export const turnoutOf = (session: SessionRow): Turnout => ({
  attended: session.attended,
  places: placesIn(termsOf(session)),
})

/** It is over and people came, so it is a record and no longer a plan. */
export const wasHeld = ({ endsAt, attended }: SessionRow, now: number): boolean =>
  endsAt <= now && attended > 0

/** Devices count a roster themselves, so this is no change that they need to pull. */
export async function countAttendees({ db, engine }: Store, sessionIds: readonly string[]): Promise<void> {
  if (sessionIds.length === 0) return
  await db
    .updateTable('sessions')
    .set({
      attended: sql`(select count(*) from scans where "sessionId" = sessions.id and outcome = 'counted')`,
    })
    .where(engine.among('id', sessionIds))
    .execute()
}

/** How many of the sessions each person came to. */
export async function visitsByPerson(
  { db, engine }: Store,
  sessions: readonly SessionRow[],
): Promise<Map<string, number>> {
  const ids = sessions.map(({ id }) => id)
  // Grouped as the index is. By person, SQLite would sort every scan, which takes twice as long as all of this.
  const rosters = await db
    .selectFrom('scans')
    .select(sql<string>`string_agg("personId", ' ')`.as('personIds'))
    .where(engine.among('sessionId', ids))
    .where('outcome', '=', 'counted')
    .where('personId', 'is not', null)
    .groupBy('sessionId')
    .execute()
  const visits = new Map<string, number>()
  for (const { personIds } of rosters)
    for (const id of personIds.split(' ')) visits.set(id, (visits.get(id) ?? 0) + 1)
  return visits
}
