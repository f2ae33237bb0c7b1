import { addShift, correctShift } from '@gym/domain/api/shifts'
import type { Calendar } from '@gym/domain/calendar'
import { LONGEST_SHIFT } from '@gym/domain/clock-state'
import { recordShifts, type Correction } from '@gym/domain/recorded-shifts'
import { isNightShift, type FlaggedShift } from '@gym/domain/shift-flags'
import { DAY, overlap, type Span } from '@gym/domain/time'
import { v7 as uuid } from 'uuid'
import { audit } from '../audit/audit.ts'
import { putRows } from '../db/put-rows.ts'
import { flag } from '../db/schema.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { conflict, invalid, notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { auditedTimes, saveCheck } from './check-shift.ts'
import { pairAgain } from './pair-again.ts'
import { requireShift, shiftsDuring, type OwnedShift } from './read-shifts.ts'
import { readTimesheet } from './read-timesheets.ts'
import { requireStaff } from './require-staff.ts'
import { isFlagged } from './shift-views.ts'

export const correctionRoutes = [
  route(addShift, ({ caller, params: { pid: personId }, body }, context) =>
    writeGym(context, caller, async (write) => {
      const clockIn = Date.parse(body.clockIn)
      if (body.shiftId) {
        const found = await requireShift(write, body.shiftId)
        if (found.personId !== personId) throw notFound('That shift')
        return correct(write, found, body)
      }
      if (body.removed) throw notFound('That shift')
      await requireStaff(write, personId, clockIn)
      const clockOut = Date.parse(body.clockOut)
      const times = { clockIn, clockOut }
      const added = {
        id: uuid(),
        ...times,
        removed: false,
        original: null,
        madeAt: write.now,
        reason: body.reason,
      }
      await checkTimes(write, personId, added)
      await saveCorrection(write, personId, added, clockIn)
      await audit(write, [{ action: 'shift_added', personId, to: auditedTimes(times), reason: body.reason }])
    }),
  ),

  route(correctShift, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) =>
      correct(write, await requireShift(write, params.shiftId), body),
    ),
  ),
]

interface Changes {
  clockIn?: string
  clockOut?: string
  removed?: boolean
  reason: string
}

async function correct(write: GymWrite, { personId, shift }: OwnedShift, changes: Changes): Promise<void> {
  const correction = correctionOf(shift, changes, write.now)
  const { id, clockIn, clockOut, removed, reason } = correction
  if (!removed || changes.clockIn || changes.clockOut) await checkTimes(write, personId, correction, shift)

  // The first correction is when the shift was settled; later punches must keep their pairing.
  const settledAt = correction.madeAt
  const madeAt = Math.max(settledAt, (clockOut ?? clockIn) - 1)
  await checkNoClockIn(write, personId, {
    start: settledAt,
    end: Math.min(madeAt, settledAt + LONGEST_SHIFT),
  })
  await saveCorrection(write, personId, { ...correction, madeAt }, shift.clockIn)
  const corrected = await requireShift(write, id)
  if (countsAsCheck(shift, corrected.shift, write.calendar)) await saveCheck(write, corrected)

  const to = removed ? null : auditedTimes(correction)
  await audit(write, [
    {
      action: removed ? 'shift_removed' : 'shift_corrected',
      personId,
      from: auditedTimes(shift),
      to,
      reason,
    },
  ])
}

function countsAsCheck(before: FlaggedShift, after: FlaggedShift, calendar: Calendar): boolean {
  // The owner has now seen the scans that arrived after the last correction.
  if (before.flags.includes('scanned_since')) return after.correction?.clockOut !== null
  // A checked night that is still a night goes on vouching for the others.
  return before.checked && !isFlagged(after) && [before, after].every((each) => isNightShift(each, calendar))
}

/** A second correction replaces the first, and keeps what the punches said as the original. */
function correctionOf(shift: FlaggedShift, changes: Changes, now: number): Correction {
  const { removed = false, reason } = changes
  const earlier = shift.correction
  const clockIn = changes.clockIn ? Date.parse(changes.clockIn) : shift.clockIn
  const punchedOut = shift.autoClosed ? null : shift.clockOut
  const clockOut = changes.clockOut
    ? Date.parse(changes.clockOut)
    : (punchedOut ?? (removed ? clockIn : null))
  const said = { clockIn, clockOut, removed, reason }
  if (earlier && earlier.clockOut !== null) return { ...earlier, ...said }
  const original = { clockIn: earlier?.original?.clockIn ?? shift.clockIn, clockOut: shift.clockOut }
  return { id: earlier?.id ?? uuid(), original, madeAt: now, ...said }
}

async function checkTimes(
  write: GymWrite,
  personId: string,
  { clockIn, clockOut, removed }: Correction,
  shift?: FlaggedShift,
): Promise<void> {
  const { now } = write
  const span = { start: clockIn, end: clockOut ?? shift?.clockOut ?? now }
  const length = span.end - span.start
  if (clockOut === null) {
    if (length < 0) throw invalid({ clockIn: 'Must be before the end of the shift, and not in the future' })
  } else if (length <= 0 || length > DAY) {
    throw invalid({ clockOut: 'Must be after the start, by 24 hours at most' })
  } else if (clockOut > now && clockOut !== shift?.clockOut) {
    throw invalid({ clockOut: 'Must not be in the future' })
  }

  const isInTheWay = (other: FlaggedShift): boolean =>
    other.id !== shift?.id &&
    !other.correction?.removed &&
    overlap(span, { start: other.clockIn, end: other.clockOut ?? Infinity }) > 0
  if (!removed && (await shiftsDuring(write, personId, span)).some(isInTheWay)) {
    throw conflict('overlap', 'This overlaps another of their shifts. Correct that one first.')
  }
}

/** A shift that was settled only after the next clock-in would take that for its clock-out. */
async function checkNoClockIn(write: GymWrite, personId: string, span: Span): Promise<void> {
  if (span.end === span.start) return
  const { punches, corrections } = await readTimesheet(write, { gymId: write.gym.id, personId }, span)
  const starts = recordShifts(punches, corrections).shifts.map(({ opening }) => opening.at)
  if (starts.some((at) => at > span.start && at <= span.end)) {
    throw conflict(
      'past_next_shift',
      'That is after their next shift. Remove this one, and add the right one.',
    )
  }
}

async function saveCorrection(
  write: GymWrite,
  personId: string,
  { id, clockIn, clockOut, removed, original, reason, madeAt }: Correction,
  formerStart: number,
): Promise<void> {
  const row = {
    gymId: write.gym.id,
    id,
    personId,
    clockIn,
    clockOut,
    removed: flag(removed),
    originalClockIn: original?.clockIn ?? null,
    originalClockOut: original?.clockOut ?? null,
    reason: write.vault.seal(reason, id),
    madeBy: write.actorId!,
    madeAt,
  }
  await putRows(write, 'shiftCorrections', [row], ['gymId', 'id'])
  await pairAgain(write, personId, Math.min(clockIn, formerStart, original?.clockIn ?? clockIn))
}
