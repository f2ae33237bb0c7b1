import { correctShift } from '@gym/domain/api/shifts'
import { LONGEST_SHIFT } from '@gym/domain/clock-state'
import { toIso, toIsoOrNull, type Span } from '@gym/domain/time'
import { v7 as uuid } from 'uuid'
import { audit } from '../audit/audit.ts'
import { putRows } from '../db/put-rows.ts'
import { flag } from '../db/schema.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { conflict, invalid, notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { readShifts, type ExplainedShift } from './read-shifts.ts'
import { recordShiftsFrom } from './record-shifts.ts'

export const correctShiftRoute = route(correctShift, ({ caller, params, body }, context) =>
  writeGym(context, caller, async (write) => {
    const { now, vault } = write
    const { id: gymId, pid: personId } = params
    const { shiftId, reason, removed = false } = body
    const [start, end] = [Date.parse(body.clockIn), Date.parse(body.clockOut)]
    if (end > now) throw invalid({ clockOut: 'Must not be in the future' })
    await requirePerson(write, gymId, personId)

    const shift = shiftId ? await findShift(write, personId, shiftId) : undefined
    if (!shift && (shiftId || removed)) throw notFound('That shift')
    const overlapping = removed ? [] : await shiftsDuring(write, personId, { start, end })
    if (overlapping.some((other) => other.id !== shiftId && !other.correction?.removed)) {
      throw conflict('overlap', 'This overlaps another of their shifts. Correct that one first.')
    }

    // The first correction is when the shift was settled; later scans must keep their pairing.
    const settledAt = shift?.correction?.madeAt ?? now
    const madeAt = Math.max(settledAt, end - 1)
    await checkNoClockIn(write, personId, settledAt, Math.min(madeAt, settledAt + LONGEST_SHIFT))

    // A second correction replaces the first, and keeps what the scans said as the original.
    const id = shift?.correction?.id ?? uuid()
    const original = shift?.correction ? shift.correction.original : shift
    const row = {
      gymId,
      id,
      personId,
      clockIn: start,
      clockOut: end,
      removed: flag(removed),
      originalClockIn: original?.clockIn ?? null,
      originalClockOut: original?.clockOut ?? null,
      reason: vault.seal(reason, id),
      madeBy: caller.personId,
      madeAt,
    }
    await putRows(write, 'shiftCorrections', [row], ['gymId', 'id'])
    const earliest = Math.min(start, shift?.clockIn ?? start, original?.clockIn ?? start)
    await recordShiftsFrom(write, personId, earliest - LONGEST_SHIFT)

    const action = removed ? 'shift_removed' : shift ? 'shift_corrected' : 'shift_added'
    const from = shift && `${toIso(shift.clockIn)}/${toIsoOrNull(shift.clockOut) ?? ''}`
    await audit(write, [
      { action, personId, from, to: removed ? null : `${toIso(start)}/${toIso(end)}`, reason },
    ])
  }),
)

/** A shift that was settled only after the next clock-in would take that for its clock-out. */
async function checkNoClockIn(
  { db }: GymWrite,
  personId: string,
  after: number,
  until: number,
): Promise<void> {
  const next = await db
    .selectFrom('shifts')
    .select('id')
    .where('personId', '=', personId)
    .where('clockIn', '>', after)
    .where('clockIn', '<=', until)
    .executeTakeFirst()
  if (next)
    throw conflict(
      'past_next_shift',
      'That is after their next shift. Remove this one, and add the right one.',
    )
}

async function shiftsDuring(write: GymWrite, personId: string, span: Span): Promise<ExplainedShift[]> {
  const shiftsBy = await readShifts(write, { gymId: write.gym.id, personId, span, now: write.now })
  return shiftsBy.get(personId) ?? []
}

/** A shift has the id of its correction, or else of the scan that opened it. */
async function findShift(write: GymWrite, personId: string, id: string): Promise<ExplainedShift | undefined> {
  const { db, gym } = write
  const found = await db
    .selectFrom('shiftCorrections')
    .select('clockIn')
    .where('gymId', '=', gym.id)
    .where('id', '=', id)
    .unionAll(
      db.selectFrom('scans').select('scannedAt as clockIn').where('id', '=', id).where('gymId', '=', gym.id),
    )
    .executeTakeFirst()
  if (!found) return undefined
  const around = { start: found.clockIn - LONGEST_SHIFT, end: found.clockIn + 1 }
  return (await shiftsDuring(write, personId, around)).find((shift) => shift.id === id)
}
