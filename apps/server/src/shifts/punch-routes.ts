import { addPunch, removePunch } from '@gym/domain/api/shifts'
import { DOUBLE_PUNCH } from '@gym/domain/clock-state'
import { toIso } from '@gym/domain/time'
import { v7 as uuid } from 'uuid'
import { audit } from '../audit/audit.ts'
import { putRows } from '../db/put-rows.ts'
import type { PunchRow } from '../db/schema.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict, invalid, notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { pairAgain } from './pair-again.ts'
import { requireStaff } from './require-staff.ts'

export const punchRoutes = [
  route(addPunch, ({ caller, params: { id: gymId, pid: personId }, body }, context) =>
    writeGym(context, caller, async (write) => {
      const { db, vault, now } = write
      const at = Date.parse(body.at)
      await requireStaff(write, personId, at)
      if (at > now) throw invalid({ at: 'Must not be in the future' })
      const double = await db
        .selectFrom('punches')
        .select('id')
        .where('personId', '=', personId)
        .where('at', '>', at - DOUBLE_PUNCH)
        .where('at', '<', at + DOUBLE_PUNCH)
        .where('state', '=', 'live')
        .executeTakeFirst()
      if (double) throw conflict('already_punched', 'They have a punch at that time already.', 'at')

      const id = uuid()
      const punch: PunchRow = {
        gymId,
        id,
        personId,
        at,
        source: 'owner',
        state: 'live',
        shown: null,
        startsShift: 0,
        clockJumped: 0,
        receivedAt: now,
        arrival: 'prompt',
        madeBy: caller.personId,
        reason: vault.seal(body.reason, id),
      }
      await putRows(write, 'punches', [punch])
      await pairAgain(write, personId, at)
      await audit(write, [{ action: 'punch_added', personId, to: toIso(at), reason: body.reason }])
      return { punch: { id } }
    }),
  ),

  route(removePunch, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) => {
      const punch = await write.db
        .deleteFrom('punches')
        .where('id', '=', params.punchId)
        .where('gymId', '=', params.id)
        .where('source', '=', 'owner')
        .returning(['personId', 'at'])
        .executeTakeFirst()
      if (!punch) throw notFound('That added punch')
      await pairAgain(write, punch.personId, punch.at)
      await audit(write, [{ action: 'punch_removed', personId: punch.personId, from: toIso(punch.at) }])
    }),
  ),
]
