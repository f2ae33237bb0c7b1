import type { Session } from '@gym/domain/api/records'
import type { Calendar } from '@gym/domain/calendar'
import type { Day } from '@gym/domain/days'
import { LIMITS } from '@gym/domain/limits'
import { putRows } from '../db/put-rows.ts'
import type { ScanRow, SessionRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { sessionsOf } from './read-sessions.ts'
import { sessionView } from './session-view.ts'

type Unsaved = Omit<SessionRow, 'seq'>

export async function saveSessions(write: GymWrite, sessions: Unsaved[]): Promise<SessionRow[]> {
  const rows = sessions.map((session) => ({ ...session, seq: write.nextSeq() }))
  await putRows(write, 'sessions', rows, ['id'])
  return rows
}

/** Saves sessions that are new or edited, if their days have room. */
export async function schedule(write: GymWrite, sessions: Unsaved[]): Promise<{ sessions: Session[] }> {
  const rows = await saveSessions(write, sessions)
  for (const { startsAt } of rows) await checkRoomOn(write, write.calendar.dayOf(startsAt))
  return { sessions: rows.map((row) => sessionView(write.vault, row, write.now)) }
}

async function checkRoomOn(write: GymWrite, day: Day): Promise<void> {
  const { start, end } = write.calendar.spanOf({ from: day, to: day })
  const { count } = await sessionsOf(write, write.gym.id)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('startsAt', '>=', start)
    .where('startsAt', '<', end)
    .executeTakeFirstOrThrow()
  if (count > LIMITS.sessionsPerDay) {
    throw conflict(
      'too_many_sessions',
      `A day holds at most ${LIMITS.sessionsPerDay} sessions, and ${day} is full.`,
    )
  }
}

/** The scans that tie these sessions to their time. */
export function admissionsTo({ db, engine }: GymWrite, sessions: readonly SessionRow[]): Promise<ScanRow[]> {
  const ids = sessions.map(({ id }) => id)
  return db
    .selectFrom('scans')
    .selectAll()
    .where(engine.among('sessionId', ids))
    .where('result', '=', 'accepted')
    .where('outcome', '<>', 'undone')
    .execute()
}

/** A timetable is made by the clock on the wall, so 18:00 stays 18:00 when the gym's time zone is put right. */
export async function moveTimetable(write: GymWrite, to: Calendar): Promise<void> {
  const { calendar: from, gym, now } = write
  const sessions = await sessionsOf(write, gym.id)
    .where('startsAt', '>=', from.instantOf(to.dayOf(now)))
    .execute()
  const held = new Set((await admissionsTo(write, sessions)).map(({ sessionId }) => sessionId))
  const moved = sessions
    .filter(({ id }) => !held.has(id))
    .map((session) => {
      const startsAt = to.instantOf(from.dayOf(session.startsAt), from.timeOf(session.startsAt))
      return { ...session, startsAt, endsAt: startsAt + session.endsAt - session.startsAt }
    })
  await saveSessions(write, moved)
}
