// From a shift to the fields of its form, and back.
import { day, orBlank, reason } from '@gym/domain/api/fields'
import type { ShiftEntry } from '@gym/domain/api/shifts'
import type { Calendar } from '@gym/domain/calendar'
import type { Day } from '@gym/domain/days'
import { MINUTE, toIso } from '@gym/domain/time'
import { isSecondReading, readingsFrom, readingsOf, type Readings } from '@gym/domain/typed-times'
import { z } from 'zod'
import { chosenReading } from './repeated-hour-field'

export const timeOfDay = z.iso.time({ precision: -1, error: 'Choose a time' })

const fields = z.object({
  pid: z.string(),
  day,
  clockIn: timeOfDay,
  inIsSecond: z.boolean(),
  clockOut: orBlank(timeOfDay),
  outIsSecond: z.boolean(),
  removed: z.boolean(),
  reason,
})
export type ShiftFields = z.output<typeof fields>

/** Without a shift, the form adds one. */
export const shiftFields = (shift: ShiftEntry | undefined) =>
  fields
    .refine(({ pid }) => shift || pid, { path: ['pid'], error: 'Choose a person' })
    .refine(({ clockOut, removed }) => clockOut || removed || shift?.clockOut === null, {
      path: ['clockOut'],
      error: 'Choose a time',
    })

export const blankFields = (pid: string, today: Day): ShiftFields => ({
  pid,
  day: today,
  clockIn: '',
  inIsSecond: false,
  clockOut: '',
  outIsSecond: false,
  removed: false,
  reason: '',
})

export function fieldsOf(shift: ShiftEntry, calendar: Calendar): ShiftFields {
  const start = Date.parse(shift.clockIn)
  const end = shift.clockOut && !shift.autoClosed ? Date.parse(shift.clockOut) : null
  return {
    ...blankFields('', calendar.dayOf(start)),
    clockIn: calendar.timeOf(start),
    inIsSecond: isSecondReading(calendar, start),
    clockOut: end === null ? '' : calendar.timeOf(end),
    outIsSecond: end !== null && isSecondReading(calendar, end),
    removed: shift.correction?.removed ?? false,
  }
}

interface TypedTime {
  readings: Readings
  at: number
}

/** The instants that the fields stand for, as far as they are filled in. */
export function typedTimes(values: Partial<ShiftFields>, calendar: Calendar): [TypedTime?, TypedTime?] {
  const choose = (readings: Readings, isSecond = false) => ({
    readings,
    at: chosenReading(readings, isSecond),
  })
  const on = day.safeParse(values.day).data
  const [clockIn, clockOut] = [values.clockIn, values.clockOut].map((time) => timeOfDay.safeParse(time).data)
  if (!on || !clockIn) return []
  const start = choose(readingsOf(calendar, on, clockIn), values.inIsSecond)
  return clockOut ? [start, choose(readingsFrom(calendar, start.at, clockOut), values.outIsSecond)] : [start]
}

/** A time that was left alone is left out, so that it stays as it is stored. */
export function changedTimes(
  shift: ShiftEntry,
  [start, end]: [TypedTime?, TypedTime?],
  changes: Partial<ShiftFields>,
): { clockIn?: string; clockOut?: string } {
  function ifChanged(typed: TypedTime | undefined, stored: string | null, own: (keyof ShiftFields)[]) {
    if (!typed) return undefined
    // A new start can move an untouched end to another day.
    const hasMoved = !stored || typed.at !== Math.floor(Date.parse(stored) / MINUTE) * MINUTE
    return hasMoved || own.some((name) => name in changes) ? toIso(typed.at) : undefined
  }
  return {
    clockIn: ifChanged(start, shift.clockIn, ['day', 'clockIn', 'inIsSecond']),
    clockOut: ifChanged(end, shift.clockOut, ['day', 'clockOut', 'outIsSecond']),
  }
}
