import { LIMITS } from '@gym/domain/limits'
import { MODES, type Mode } from '@gym/domain/scan'
import { DAY } from '@gym/domain/time'
import { sql } from 'kysely'
import type { Context } from '../context.ts'
import { prepared } from '../db/prepared.ts'
import type { GymRow, PersonRow, SessionRow } from '../db/schema.ts'
import { PULLED_COLUMNS, type PulledScan } from '../scans/scan-views.ts'
import type { Audience } from './audience.ts'

const SESSIONS_BACK = 7 * DAY
/** Enough for the duplicate rule, today's visits, and any session that is still open. */
const RECENT_SCANS = 2 * DAY
/** Every session that a scanner lists needs its whole roster, and a session may last a day. */
const RECENT_ATTENDANCE = SESSIONS_BACK + 2 * DAY
/** Further behind than this, walking every scan of the gym costs more than looking for the wanted ones. */
const FAR_BEHIND = 5000
/** So few that reading past the end of a page of the largest rows wastes little. */
const ROWS_AT_ONCE = 250
const NEVER = Number.MAX_SAFE_INTEGER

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

/** A page of a gym's feed. */
type FeedPage = { gymId: string; after: number; upTo: number; size: number }

const pageAfter = ({ gym, pageSize }: Reading, after: number): FeedPage => ({
  gymId: gym.id,
  after,
  upTo: gym.seq,
  size: pageSize,
})

/** A page of rows whose size has no small bound. It ends with the row that fills it, by count or by bytes. */
async function weighedStretch<Row extends { seq: number }>(
  reading: Reading,
  after: number,
  read: (page: FeedPage) => Promise<Row[]>,
  bytesOf: (row: Row) => number,
): Promise<Stretch<Row>> {
  const rows: Row[] = []
  let bytes = 0
  for (;;) {
    const size = Math.min(ROWS_AT_ONCE, reading.pageSize - rows.length)
    const batch = await read({ ...pageAfter(reading, rows.at(-1)?.seq ?? after), size })
    for (const row of batch) {
      rows.push(row)
      bytes += bytesOf(row)
      if (rows.length === reading.pageSize || bytes >= LIMITS.bytesPerPull) return { rows, position: row.seq }
    }
    if (batch.length < size) return { rows, position: reading.gym.seq }
  }
}

const isIn = ({ gymId, after, upTo }: FeedPage) =>
  sql<boolean>`"gymId" = ${gymId} and seq > ${after} and seq <= ${upTo}`

const peopleIn = prepared(({ db }, page: FeedPage) =>
  db.selectFrom('people').selectAll().where(isIn(page)).orderBy('seq').limit(page.size),
)

const sessionsIn = prepared(({ db }, page: FeedPage & { endingAfter: number }) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where(isIn(page))
    .where('endsAt', '>', page.endingAfter)
    .orderBy('seq')
    .limit(page.size),
)

/** All of the household's scans, and other people's that were made after the time given for their mode. */
const scansIn = prepared(({ db, engine }, page: FeedPage & Record<Mode, number> & { household: string[] }) =>
  db
    .selectFrom('scans')
    .select(PULLED_COLUMNS)
    .where(isIn(page))
    .where(({ or, eb }) =>
      or([
        ...MODES.map((mode) => eb('mode', '=', mode).and(sql`"scannedAt" + 0`, '>', page[mode])),
        engine.among('personId', page.household),
      ]),
    )
    .orderBy('seq')
    .limit(page.size),
)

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
  return weighedStretch(
    reading,
    after,
    (page) => peopleIn(context, page),
    ({ details }) => details.length,
  )
}

export async function changedSessions(reading: Reading, after: number): Promise<Stretch<SessionRow>> {
  const { context, gym, audience } = reading
  if (after >= gym.seq || !audience.isScanner) return { rows: [], position: gym.seq }
  // A device that has pulled before must also hear of a session that was moved into the past.
  const endingAfter = after === 0 ? context.now() - SESSIONS_BACK : Number.MIN_SAFE_INTEGER
  return weighedStretch(
    reading,
    after,
    (page) => sessionsIn(context, { ...page, endingAfter }),
    ({ title, invitedIds }) => title.length + invitedIds.length,
  )
}

export async function changedScans(reading: Reading, after: number): Promise<Stretch<PulledScan>> {
  const { context, gym, audience } = reading
  const { household, isScanner, seesAllShifts } = audience
  if (after >= gym.seq) return { rows: [], position: after }
  const since: Record<Mode, number> = {
    entry: isScanner ? context.now() - RECENT_SCANS : NEVER,
    session: isScanner ? context.now() - RECENT_ATTENDANCE : NEVER,
    shift: seesAllShifts ? context.now() - RECENT_SCANS : NEVER,
  }

  const skipTo = gym.seq - after > FAR_BEHIND ? await lastBeforeRecent(reading, since.session) : after
  if (skipTo <= after)
    return stretch(
      reading,
      await scansIn(context, { ...pageAfter(reading, after), ...since, household }),
      gym.seq,
    )
  const own = await context.db
    .selectFrom('scans')
    .select(PULLED_COLUMNS)
    .where(context.engine.among('personId', household))
    .where(unindexedSeq, '>', after)
    .where(unindexedSeq, '<=', skipTo)
    .orderBy(unindexedSeq)
    .limit(reading.pageSize)
    .execute()
  return stretch(reading, own, skipTo)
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
