// What a time that somebody typed can mean. In the hour that the clocks repeat in autumn it can mean two instants.
import type { Calendar } from './calendar.ts'
import { addDays, type Day } from './days.ts'
import { DAY } from './time.ts'

/** The instants at which the gym's clock shows a time, earliest first. */
export type Readings = [number] | [first: number, second: number]

export function readingsOf(calendar: Calendar, day: Day, time: string): Readings {
  const first = calendar.instantOf(day, time)
  const second = first + calendar.offsetAt(first) - calendar.offsetAt(first + DAY)
  return second > first && calendar.timeOf(second) === time ? [first, second] : [first]
}

/** For an end: the readings from `start` on, that day or else the next. */
export function readingsFrom(calendar: Calendar, start: number, time: string): Readings {
  const day = calendar.dayOf(start)
  const [first, second] = readingsOf(calendar, day, time).filter((instant) => instant >= start)
  if (first === undefined) return readingsOf(calendar, addDays(day, 1), time)
  return second === undefined ? [first] : [first, second]
}

/** Whether the gym's clock had already shown this time once that night. */
export const isSecondReading = (calendar: Calendar, instant: number): boolean =>
  instant >= (readingsOf(calendar, calendar.dayOf(instant), calendar.timeOf(instant))[1] ?? Infinity)
