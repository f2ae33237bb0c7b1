import { seriesOf } from '@gym/domain/session'
import { DAY } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import type { SessionRow } from '../db/schema.ts'
import { notFound } from '../http/errors.ts'

const REGULARS_LOOK_BACK = 29 * DAY

const sessionsOf = ({ db }: Store, gymId: string) =>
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
  const ids = earlier.filter((row) => series(row) === wanted).map(({ id }) => id)
  const regulars = await store.db
    .selectFrom('scans')
    .select('personId')
    .where(store.engine.among('sessionId', ids))
    .where('outcome', '=', 'counted')
    .groupBy('personId')
    .having(({ fn }) => fn.countAll(), '>=', Math.ceil(ids.length / 2))
    .execute()
  return regulars.flatMap(({ personId }) => personId ?? [])
}
