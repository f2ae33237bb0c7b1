import { checkShift, uncheckShift } from '@gym/domain/api/shifts'
import { basisOf, isNightShift } from '@gym/domain/shift-flags'
import { parseOrNull, toIso, toIsoOrNull } from '@gym/domain/time'
import { audit } from '../audit/audit.ts'
import { putRows } from '../db/put-rows.ts'
import { flag } from '../db/schema.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { requireShift, type OwnedShift } from './read-shifts.ts'

/** As the audit trail holds a span. */
export const auditedTimes = ({ clockIn, clockOut }: { clockIn: number; clockOut: number | null }): string =>
  `${toIso(clockIn)}/${toIsoOrNull(clockOut) ?? ''}`

export function saveCheck(write: GymWrite, { personId, shift }: OwnedShift): Promise<void> {
  const row = {
    gymId: write.gym.id,
    shiftId: shift.id,
    personId,
    clockIn: shift.clockIn,
    basis: basisOf(shift),
    night: flag(isNightShift(shift, write.calendar) && !shift.correction?.removed),
  }
  return putRows(write, 'shiftChecks', [row], ['gymId', 'shiftId'])
}

export const checkRoutes = [
  route(checkShift, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      const { personId, shift } = await requireShift(write, params.shiftId)
      if (shift.clockIn !== Date.parse(body.clockIn) || shift.clockOut !== parseOrNull(body.clockOut)) {
        throw conflict('shift_changed', 'This shift has changed meanwhile. Look at it again.')
      }
      if (shift.checked) return
      await saveCheck(write, { personId, shift })
      await audit(write, [{ action: 'shift_checked', personId, to: auditedTimes(shift) }])
    }),
  ),

  route(uncheckShift, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) => {
      const { personId, shift } = await requireShift(write, params.shiftId)
      if (!shift.checked) return
      await write.db
        .deleteFrom('shiftChecks')
        .where('gymId', '=', params.id)
        .where('shiftId', '=', shift.id)
        .execute()
      await audit(write, [{ action: 'shift_unchecked', personId, from: auditedTimes(shift) }])
    }),
  ),
]
