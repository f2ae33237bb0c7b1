import { seriesOf } from '@gym/domain/session'
import { DAY } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import type { SessionRow } from '../db/schema.ts'
import { notFound } from '../http/errors.ts'
import { visitsByPerson } from './turnout.ts'

const REGULARS_LOOK_BACK = 29 * DAY

export const sessionsOf = ({ db }: Store, gymId: string) =>
  db.selectFrom('sessions').selectAll().where('gymId', '=', gymId).where('deleted', '=', 0)

export async function requireSession(store: Store, gymId: string, id: string): Promise<SessionRow> {
  const session = await sessionsOf(store, gymId).where('id', '=', id).executeTakeFirst()
  if (!session) throw notFound('That session')
  return session
}

/** The session and the repeats after it. */
export async function withFollowing(store: Store, session: SessionRow): Promise<SessionRow[]> {
  if (!session.repeatId) return [session]
  return sessionsOf(store, session.gymId)
    .where('repeatId', '=', session.repeatId)
    .where('startsAt', '>=', session.startsAt)
    .orderBy('startsAt')
    .execute()
}

export async function regularsOf(store: Store, session: SessionRow, now: number): Promise<string[]> {
  const series = (row: SessionRow): string =>
    seriesOf({ ...row, title: store.vault.unseal(row.title, row.id) })
  const before = Math.min(session.startsAt, now)
  const earlier = await sessionsOf(store, session.gymId)
    .where('trainerId', '=', session.trainerId)
    .where('cancelled', '=', 0)
    .where('startsAt', '>', before - REGULARS_LOOK_BACK)
    .where('endsAt', '<=', before)
    .execute()
  const wanted = series(session)
  const held = earlier.filter((row) => series(row) === wanted)
  const visits = await visitsByPerson(store, held)
  return [...visits].flatMap(([personId, count]) => (count >= held.length / 2 ? personId : []))
}

export async function readTitles(
  { db, engine, vault }: Store,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'title'])
    .where(engine.among('id', ids))
    .execute()
  return new Map(sessions.map(({ id, title }) => [id, vault.unseal<string>(title, id)]))
}
