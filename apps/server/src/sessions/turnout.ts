import { placesIn, type Turnout } from '@gym/domain/attendance'
import type { Store } from '../db/engine.ts'
import type { SessionRow } from '../db/schema.ts'
import { termsOf } from './session-view.ts'

export type AttendedSession = SessionRow & Turnout

const countedScansInto = ({ db, engine }: Store, sessions: readonly { id: string }[]) =>
  db
    .selectFrom('scans')
    .where(
      engine.among(
        'sessionId',
        sessions.map(({ id }) => id),
      ),
    )
    .where('outcome', '=', 'counted')

export async function withTurnout(store: Store, sessions: readonly SessionRow[]): Promise<AttendedSession[]> {
  const rows = await countedScansInto(store, sessions)
    .select(({ fn }) => ['sessionId', fn.countAll<number>().as('count')])
    .groupBy('sessionId')
    .execute()
  const counts = new Map(rows.map(({ sessionId, count }) => [sessionId, count]))
  return sessions.map((row) => ({
    ...row,
    attended: counts.get(row.id) ?? 0,
    places: placesIn(termsOf(row)),
  }))
}

/** How many of the sessions each person came to. */
export async function visitsByPerson(
  store: Store,
  sessions: readonly SessionRow[],
): Promise<Map<string, number>> {
  const rows = await countedScansInto(store, sessions)
    .select(({ fn }) => ['personId', fn.countAll<number>().as('count')])
    .groupBy('personId')
    .execute()
  return new Map(rows.flatMap(({ personId, count }) => (personId ? [[personId, count]] : [])))
}
