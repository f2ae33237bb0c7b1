import {
  cancelSession,
  createSession,
  deleteSession,
  getRegulars,
  updateSession,
  type SessionFields,
} from '@gym/domain/api/sessions'
import { addDays, daysBetween, type Day } from '@gym/domain/days'
import { can } from '@gym/domain/permissions'
import { v7 as uuid } from 'uuid'
import type { SessionRow } from '../db/schema.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { conflict, forbidden, invalid } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { readPeople } from '../people/read-people.ts'
import { regularsOf, requireSession, withFollowing } from './read-sessions.ts'
import { admissionsTo, saveSessions, schedule } from './save-sessions.ts'

export const sessionRoutes = [
  route(createSession, ({ caller, body }, context) =>
    writeGym(context, caller, async (write) => {
      const guestsOf = await guestList(write, body)
      const shared = {
        invitedIds: guestsOf(),
        gymId: write.gym.id,
        trainerId: caller.personId,
        repeatId: body.weeks > 1 ? uuid() : null,
      }
      const rows = Array.from({ length: body.weeks }, (_, week) => {
        const id = uuid()
        return {
          ...shared,
          id,
          attended: 0,
          cancelled: 0,
          deleted: 0,
          ...columns(write, id, body, addDays(body.day, 7 * week)),
        } as const
      })
      return schedule(write, rows)
    }),
  ),

  route(updateSession, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      const session = await requireOwn(write, caller, params.sid)
      const guestsOf = await guestList(write, body, session)
      const dayOf = (row: SessionRow): Day => write.calendar.dayOf(row.startsAt)
      const moved = daysBetween(dayOf(session), body.day)
      const edited: SessionRow[] = []
      for (const row of body.following ? await withFollowing(write, session) : [session]) {
        const day = addDays(dayOf(row), moved)
        if (moved !== 0) await checkMayMove(write, row, day)
        edited.push({ ...row, ...columns(write, row.id, body, day), invitedIds: guestsOf(row) })
      }
      return schedule(write, edited)
    }),
  ),

  route(cancelSession, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      const session = await requireOwn(write, caller, params.sid)
      const rows = body.following ? await withFollowing(write, session) : [session]
      await saveSessions(
        write,
        rows.map((row) => ({ ...row, cancelled: 1 })),
      )
    }),
  ),

  route(deleteSession, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) => {
      const session = await requireOwn(write, caller, params.sid)
      if ((await admissionsTo(write, [session])).length > 0)
        throw conflict('attended', 'People were scanned into this session. Cancel it instead.')
      await saveSessions(write, [{ ...session, deleted: 1 }])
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

/** A session that has begun keeps its deleted guests, since its rate counts them. No other takes them on. */
async function guestList(
  write: GymWrite,
  { type, invitedIds }: SessionFields,
  edited?: SessionRow,
): Promise<(session?: SessionRow) => string> {
  const people = await readPeople(write, write.gym.id, invitedIds)
  const mayAttend = (id: string, session?: SessionRow): boolean =>
    people.has(id) || Boolean(session?.invitedIds.includes(id))
  if (!invitedIds.every((id) => mayAttend(id, edited)))
    throw invalid({ invitedIds: 'Invite only people of this gym' })
  const invited = type === 'personal' ? [...new Set(invitedIds)] : []
  return (session) => JSON.stringify(invited.filter((id) => mayAttend(id, session)))
}

function columns({ calendar, vault }: GymWrite, id: string, fields: SessionFields, day: Day) {
  const { title, type, start, end, capacity } = fields
  const { start: startsAt, end: endsAt } = calendar.between(day, start, end)
  if (endsAt <= startsAt) throw invalid({ start: `The clocks skip this time on ${day}` })
  return { title: vault.seal(title, id), type, startsAt, endsAt, capacity }
}

/** Its attendance would go with it, and those who came would be duplicates on the new day. */
async function checkMayMove(write: GymWrite, session: SessionRow, day: Day): Promise<void> {
  const scans = await admissionsTo(write, [session])
  if (scans.length === 0 || scans.some(({ scannedAt }) => write.calendar.dayOf(scannedAt) === day)) return
  throw conflict('attended', 'People were scanned in on another day. Create a new session instead.', 'day')
}
