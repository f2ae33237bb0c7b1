import {
  cancelSession,
  createSession,
  deleteSession,
  getRegulars,
  updateSession,
  type SessionFields,
} from '@gym/domain/api/sessions'
import { addDays, daysBetween, type Day } from '@gym/domain/days'
import { LIMITS } from '@gym/domain/limits'
import { can } from '@gym/domain/permissions'
import { v7 as uuid } from 'uuid'
import { putRows } from '../db/put-rows.ts'
import type { SessionRow } from '../db/schema.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { conflict, forbidden, invalid } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { readPeople } from '../people/read-people.ts'
import { regularsOf, requireSession, sessionsOf, withFollowing } from './read-sessions.ts'
import { sessionView } from './session-view.ts'

export const sessionRoutes = [
  route(createSession, ({ caller, body }, context) =>
    writeGym(context, caller, async (write) => {
      await checkInvited(write, body)
      const shared = {
        gymId: write.gym.id,
        trainerId: caller.personId,
        repeatId: body.weeks > 1 ? uuid() : null,
      }
      const rows = Array.from({ length: body.weeks }, (_, week) => {
        const id = uuid()
        return {
          ...shared,
          id,
          cancelled: 0,
          deleted: 0,
          ...columns(write, id, body, addDays(body.day, 7 * week)),
        } as const
      })
      return save(write, rows)
    }),
  ),

  route(updateSession, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      const session = await requireOwn(write, caller, params.sid)
      await checkInvited(write, body)
      const dayOf = (row: SessionRow): Day => write.calendar.dayOf(row.startsAt)
      const moved = daysBetween(dayOf(session), body.day)
      const rows = body.following ? await withFollowing(write, session) : [session]
      return save(
        write,
        rows.map((row) => ({ ...row, ...columns(write, row.id, body, addDays(dayOf(row), moved)) })),
      )
    }),
  ),

  route(cancelSession, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      const session = await requireOwn(write, caller, params.sid)
      const rows = body.following ? await withFollowing(write, session) : [session]
      await save(
        write,
        rows.map((row) => ({ ...row, cancelled: 1 })),
      )
    }),
  ),

  route(deleteSession, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) => {
      const session = await requireOwn(write, caller, params.sid)
      const accepted = await write.db
        .selectFrom('scans')
        .select('id')
        .where('sessionId', '=', session.id)
        .where('result', '=', 'accepted')
        .where('outcome', '<>', 'undone')
        .executeTakeFirst()
      if (accepted) throw conflict('attended', 'People were scanned into this session. Cancel it instead.')
      await save(write, [{ ...session, deleted: 1 }])
    }),
  ),

  route(getRegulars, async ({ params }, context) => ({
    personIds: await regularsOf(context, await requireSession(context, params.id, params.sid), context.now()),
  })),
]

async function requireOwn(write: GymWrite, { personId, role }: GymCaller, id: string): Promise<SessionRow> {
  const session = await requireSession(write, write.gym.id, id)
  if (session.trainerId !== personId && !can(role, 'manage'))
    throw forbidden('This session is another trainer’s.')
  return session
}

async function checkInvited(write: GymWrite, { invitedIds }: SessionFields): Promise<void> {
  const people = await readPeople(write, write.gym.id, invitedIds)
  if (!invitedIds.every((id) => people.has(id)))
    throw invalid({ invitedIds: 'Invite only people of this gym' })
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

function columns({ calendar, vault }: GymWrite, id: string, fields: SessionFields, day: Day) {
  const { title, type, start, end, capacity, invitedIds } = fields
  const { start: startsAt, end: endsAt } = calendar.between(day, start, end)
  if (endsAt <= startsAt) throw invalid({ start: `The clocks skip this time on ${day}` })
  const invited = type === 'personal' ? [...new Set(invitedIds)] : []
  return {
    title: vault.seal(title, id),
    type,
    startsAt,
    endsAt,
    capacity,
    invitedIds: JSON.stringify(invited),
  }
}

async function save(write: GymWrite, sessions: Omit<SessionRow, 'seq'>[]) {
  const rows = sessions.map((session) => ({ ...session, seq: write.nextSeq() }))
  await putRows(write, 'sessions', rows, ['id'])
  for (const { startsAt, cancelled, deleted } of rows) {
    if (!cancelled && !deleted) await checkRoomOn(write, write.calendar.dayOf(startsAt))
  }
  return { sessions: rows.map((row) => sessionView(write.vault, row, write.now)) }
}
