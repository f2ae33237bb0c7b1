// Why the owner should look at a shift before paying it. A flag never changes the hours.
import type { Calendar } from './calendar.ts'
import { LONGEST_SHIFT, minutesBetween } from './clock-state.ts'
import type { Arrival, Correction, Punch } from './recorded-shifts.ts'
import type { Shift, ShiftPunch } from './shifts.ts'
import { HOUR, MINUTE } from './time.ts'

const LONG_SHIFT = 12 * HOUR
/** Few gyms are staffed at this hour, so a shift through it is most likely a clock-out taken for a clock-in. */
const DEAD_OF_NIGHT = '03:00'
/** A sender that stays offline can date a punch this far back unseen. Any less, and every short outage is flagged. */
export const LATE_ARRIVAL = 3 * HOUR
/** Time enough to notice a wrong scan, or to send one over a poor connection. */
export const PUNCH_GRACE = 10 * MINUTE

export const SHIFT_FLAGS = [
  'auto_closed',
  'long',
  'night',
  'other_direction',
  'clock_jumped',
  'arrived_late',
  'backdated',
  'undone_late',
  'scanned_since',
  'after_flagged',
] as const
export type ShiftFlag = (typeof SHIFT_FLAGS)[number]

/** `inTouchAt` is the last time before this connection at which the sender could have sent the punch. */
export function arrivalOf(at: number, receivedAt: number, inTouchAt: number): Arrival {
  if (receivedAt - at > LATE_ARRIVAL) return 'late'
  return inTouchAt - at > PUNCH_GRACE ? 'backdated' : 'prompt'
}

/** A device gives the time of its own undo, so when the server heard of each is compared too. */
export const isLateUndo = (punch: Pick<Punch, 'at' | 'receivedAt'>, undo: typeof punch): boolean =>
  undo.at - punch.at > PUNCH_GRACE || undo.receivedAt - punch.receivedAt > PUNCH_GRACE

/** The owner's "Looks right". */
export interface Check {
  shiftId: string
  /** The shift as it was then. The check holds only while that stays the same. */
  basis: string
  /** It was a night shift, so this person does work nights. */
  night: boolean
}

export const basisOf = ({ clockIn, clockOut, punches }: Shift): string =>
  JSON.stringify([clockIn, clockOut, ...punches.map(({ id, kind }) => [id, kind])])

export function isNightShift({ clockIn, clockOut, autoClosed }: Shift, calendar: Calendar): boolean {
  if (clockOut === null || autoClosed) return false
  return [clockIn, clockOut]
    .map((instant) => calendar.instantOf(calendar.dayOf(instant), DEAD_OF_NIGHT))
    .some((night) => clockIn < night && night < clockOut)
}

export interface FlaggedShift extends Shift {
  flags: ShiftFlag[]
  checked: boolean
}

/** Takes one person's shifts, earliest first. */
export function flagShifts(
  shifts: readonly Shift[],
  checks: readonly Check[],
  calendar: Calendar,
  now: number,
): FlaggedShift[] {
  const bases = new Map(checks.map(({ shiftId, basis }) => [shiftId, basis]))
  const worksNights = checks.some(({ night }) => night)
  // A wrong pairing carries on from punch to punch, so a doubt does too.
  let inDoubt = false
  let lastPunchAt = -Infinity
  // What a scanner showed before the owner added a missed punch was bound to be the other direction.
  let mendedAt = -Infinity

  function signsOf(shift: Shift): Signs {
    const { punches } = shift
    return {
      auto_closed: shift.autoClosed,
      long: isLong(shift, now),
      night: !worksNights && isNightShift(shift, calendar),
      other_direction: punches.some((punch) => punch.at > mendedAt && wasShownOtherwise(punch)),
      clock_jumped: punches.some(({ clockJumped }) => clockJumped),
      arrived_late: punches.some(({ arrival }) => arrival === 'late'),
      backdated: punches.some(({ arrival }) => arrival === 'backdated'),
      undone_late: punches.some(({ kind }) => kind === 'undone'),
      scanned_since: hasChangedUnderneath(shift),
      after_flagged: inDoubt,
    }
  }

  return shifts.map((shift) => {
    const { punches, correction, covers } = shift
    if (punches[0] && punches[0].at - lastPunchAt >= LONGEST_SHIFT) [inDoubt, mendedAt] = [false, -Infinity]
    lastPunchAt = punches.at(-1)?.at ?? lastPunchAt
    for (const { source, receivedAt } of punches)
      if (source === 'owner') mendedAt = Math.max(mendedAt, receivedAt)

    const checked = bases.has(shift.id) && bases.get(shift.id) === basisOf(shift)
    const signs = signsOf(shift)
    const isSettled = correction !== null && correction.clockOut !== null
    const flags = checked
      ? []
      : raised(isSettled ? { long: signs.long, scanned_since: signs.scanned_since } : signs)
    // A correction pairs nothing again, so a doubtful clock-out beneath it still casts doubt on what follows.
    const hidesDoubt = covers.some((each) => !each.autoClosed && raised(signsOf(each)).length > 0)
    if (punches.length > 0) inDoubt = !checked && (flags.length > 0 || hidesDoubt)
    return { ...shift, flags, checked }
  })
}

type Signs = Partial<Record<ShiftFlag, boolean>>

const raised = (signs: Signs): ShiftFlag[] => SHIFT_FLAGS.filter((flag) => signs[flag])

const isLong = ({ clockIn, clockOut, correction }: Shift, now: number): boolean =>
  !correction?.removed && minutesBetween(clockIn, clockOut ?? now) * MINUTE > LONG_SHIFT

const wasShownOtherwise = ({ kind, shown }: ShiftPunch): boolean =>
  kind !== 'undone' && shown !== null && shown !== kind

/** The punches under a correction say something that the owner has neither seen nor said. */
function hasChangedUnderneath({ correction, covers }: Shift): boolean {
  if (!correction) return false
  if (correction.clockOut === null && covers.length === 0) return true
  return !covers.every((shift) => wasSeen(correction, shift) || agrees(correction, shift))
}

const wasSeen = ({ original, clockOut }: Correction, shift: Shift): boolean =>
  shift.clockIn === original?.clockIn &&
  (clockOut === null || shift.autoClosed || shift.clockOut === null || shift.clockOut === original.clockOut)

const isSameMinute = (a: number | null, b: number | null): boolean =>
  a !== null && b !== null && Math.floor(a / MINUTE) === Math.floor(b / MINUTE)

const agrees = ({ clockIn, clockOut, removed }: Correction, shift: Shift): boolean =>
  !removed && isSameMinute(clockIn, shift.clockIn) && isSameMinute(clockOut, shift.clockOut)
