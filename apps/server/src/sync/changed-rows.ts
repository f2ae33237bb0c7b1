import { DAY } from '@gym/domain/time'
import { sql } from 'kysely'
import type { Context } from '../context.ts'
import type { GymRow, PersonRow, ScanRow, SessionRow } from '../db/schema.ts'
import type { Audience } from './audience.ts'

const SESSIONS_BACK = 7 * DAY
/** Enough for the duplicate rule, today's visits, and any session that is still open. */
const RECENT_SCANS = 2 * DAY
/** Every session that a scanner lists needs its whole roster, and a session may last a day. */
const RECENT_ATTENDANCE = SESSIONS_BACK + 2 * DAY
/** Further behind than this, walking every scan of the gym costs more than looking for the wanted ones. */
const FAR_BEHIND = 5000

/** Rows changed after a position, and the position that they bring the device to. */
export interface Stretch<Row> {
  rows: Row[]
  position: number
}

/** Nothing past `gym.seq` is read: that is the counter as it stood when the caller was let in. */
export interface Reading {
  context: Context
  gym: GymRow
  audience: Audience
  pageSize: number
}

const stretch = <Row extends { seq: number }>(
  { pageSize }: Reading,
  rows: Row[],
  end: number,
): Stretch<Row> => ({
  rows,
  position: rows[pageSize - 1]?.seq ?? end,
})

/** `+ 0` keeps the database off the gym's whole feed where a few ids narrow it down far better. */
const unindexedSeq = sql<number>`seq + 0`

export async function peopleById(
  { context, gym }: Reading,
  ids: string[],
  after: number,
): Promise<PersonRow[]> {
  return context.db
    .selectFrom('people')
    .selectAll()
    .where(context.engine.among('id', ids))
    .where(unindexedSeq, '>', after)
    .where(unindexedSeq, '<=', gym.seq)
    .execute()
}

export async function changedPeople(reading: Reading, after: number): Promise<Stretch<PersonRow>> {
  const { context, gym, audience } = reading
  if (after >= gym.seq) return { rows: [], position: after }
  if (!audience.isScanner)
    return { rows: await peopleById(reading, audience.household, after), position: gym.seq }
  const rows = await context.db
    .selectFrom('people')
    .selectAll()
    .where('gymId', '=', gym.id)
    .where('seq', '>', after)
    .where('seq', '<=', gym.seq)
    .orderBy('seq')
    .limit(reading.pageSize)
    .execute()
  return stretch(reading, rows, gym.seq)
}

export async function changedSessions(reading: Reading, after: number): Promise<Stretch<SessionRow>> {
  const { context, gym, audience } = reading
  if (after >= gym.seq || !audience.isScanner) return { rows: [], position: gym.seq }
  const rows = await context.db
    .selectFrom('sessions')
    .selectAll()
    .where('gymId', '=', gym.id)
    .where('seq', '>', after)
    .where('seq', '<=', gym.seq)
    // A device that has pulled before must also hear of a session that was moved into the past.
    .$if(after === 0, (query) => query.where('endsAt', '>', context.now() - SESSIONS_BACK))
    .orderBy('seq')
    .limit(reading.pageSize)
    .execute()
  return stretch(reading, rows, gym.seq)
}

export async function changedScans(reading: Reading, after: number): Promise<Stretch<ScanRow>> {
  const { context, gym, audience } = reading
  if (after >= gym.seq) return { rows: [], position: after }
  const since = context.now() - RECENT_SCANS
  const attendedSince = context.now() - RECENT_ATTENDANCE
  const scans = context.db.selectFrom('scans').selectAll().limit(reading.pageSize)
  const inHousehold = context.engine.among('personId', audience.household)

  const skipTo = gym.seq - after > FAR_BEHIND ? await lastBeforeRecent(reading, attendedSince) : after
  if (skipTo > after) {
    const own = scans.where(inHousehold).where(unindexedSeq, '>', after).where(unindexedSeq, '<=', skipTo)
    return stretch(reading, await own.orderBy(unindexedSeq).execute(), skipTo)
  }

  const rows = await scans
    .where('gymId', '=', gym.id)
    .where('seq', '>', after)
    .where('seq', '<=', gym.seq)
    .where(({ or, and, eb }) => {
      const recent = [
        eb(sql`"scannedAt" + 0`, '>', since),
        ...(audience.seesAllShifts ? [] : [eb('mode', '<>', 'shift')]),
      ]
      const onARoster = [eb('mode', '=', 'session'), eb(sql`"scannedAt" + 0`, '>', attendedSince)]
      return audience.isScanner ? or([and(recent), and(onARoster), inHousehold]) : inHousehold
    })
    .orderBy('seq')
    .execute()
  return stretch(reading, rows, gym.seq)
}

/** Up to this position, only the household's own scans can concern the caller. */
async function lastBeforeRecent({ context, gym, audience }: Reading, since: number): Promise<number> {
  if (!audience.isScanner) return gym.seq
  const { first } = await context.db
    .selectFrom('scans')
    .select(sql<number | null>`min(${unindexedSeq})`.as('first'))
    .where('gymId', '=', gym.id)
    .where('scannedAt', '>', since)
    .executeTakeFirstOrThrow()
  return Math.min((first ?? Infinity) - 1, gym.seq)
}
