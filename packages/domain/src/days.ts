import { DAY, toIso } from './time.ts'

/** A calendar date as `YYYY-MM-DD`, in no time zone. Days compare as strings. */
export type Day = string

/** Both ends included. */
export interface DayRange {
  from: Day
  to: Day
}

export const addDays = (day: Day, count: number): Day => toIso(Date.parse(day) + count * DAY).slice(0, 10)

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7

export const eachDay = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index))

export function weekOf(day: Day, weekStartsOn: number): DayRange {
  const from = addDays(day, -((weekdayOf(day) - weekStartsOn + 7) % 7))
  return { from, to: addDays(from, 6) }
}

export function monthOf(day: Day): DayRange {
  const firstOf = (date: Day): Day => `${date.slice(0, 8)}01`
  const from = firstOf(day)
  return { from, to: addDays(firstOf(addDays(from, 31)), -1) }
}

/** A day that the later month lacks becomes the first of the month after it. */
export function addMonths(day: Day, count: number): Day {
  const first = new Date(monthOf(day).from)
  const { from, to } = monthOf(toIso(first.setUTCMonth(first.getUTCMonth() + count)).slice(0, 10))
  const sameDay = from.slice(0, 8) + day.slice(8)
  return sameDay <= to ? sameDay : addDays(to, 1)
}
