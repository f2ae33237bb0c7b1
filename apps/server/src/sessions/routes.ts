import {
  cancelSession,
  createSession,
  deleteSession,
  getRegulars,
  replaceSession,
  updateSession,
} from '@gym/domain/api/sessions'
import { can } from '@gym/domain/permissions'
import type { SessionRow } from '../db/schema.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { conflict, forbidden } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { createSessions, editSessions } from './plan-sessions.ts'
import { regularsOf, requireSession, withFollowing } from './read-sessions.ts'
import { admissionsTo, saveSessions } from './save-sessions.ts'
import { wasHeld } from './turnout.ts'

export const sessionRoutes = [
  route(createSession, ({ caller, body }, context) =>
    writeGym(context, caller, (write) => createSessions(write, caller.personId, body)),
  ),

  ...[updateSession, replaceSession].map((endpoint) =>
    route(endpoint, ({ caller, params, body }, context) =>
      writeGym(context, caller, async (write) =>
        editSessions(write, await requireOwn(write, caller, params.sid), body),
      ),
    ),
  ),

  route(cancelSession, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      const session = await requireOwn(write, caller, params.sid)
      const rows = body.following
        ? (await withFollowing(write, session)).filter((row) => !wasHeld(row, write.now))
        : [session]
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
