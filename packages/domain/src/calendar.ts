import { addDays, type Day, type DayRange } from './days.ts'
import { DAY, SECOND, toIso, type Span } from './time.ts'

/** Converts between instants and a gym's wall clock. Costly to make and cheap to use, so keep one. */
export interface Calendar {
  timeZone: string
  /** How far the gym's clock is ahead of UTC, in milliseconds. */
  offsetAt(instant: number): number
  dayOf(instant: number): Day
  /** `HH:mm`. */
  timeOf(instant: number): string
  /** A time that a clock change skips moves forward by the gap; one that it repeats is the first. */
  instantOf(day: Day, time?: string): number
  spanOf(days: DayRange): Span
  /** From one wall-clock time to another. An end before the start is on the next day. */
  between(day: Day, start: string, end: string): Span
}

/** Node takes these too. Hermes refuses an offset, "BST" would be Bangladesh, and "EST" has no summer time. */
const OFFSET_OR_ABBREVIATION = /^([^a-z]|(?!utc|gmt)[a-z]{3}$)/i

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name })
    return !OFFSET_OR_ABBREVIATION.test(name)
  } catch {
    return false
  }
}

export function createCalendar(timeZone: string): Calendar {
  const offsetAt = cachedByDay(offsetReader(timeZone))
  const nameOfDay = remembered((index) => toIso(index * DAY).slice(0, 10))

  function instantOf(day: Day, time = '00:00'): number {
    const wall = Date.parse(`${day}T${time}Z`)
    const before = offsetAt(wall - DAY)
    const after = offsetAt(wall + DAY)
    const onlyAfter = offsetAt(wall - before) !== before && offsetAt(wall - after) === after
    return wall - (onlyAfter ? after : before)
  }

  return {
    timeZone,
    offsetAt,
    dayOf: (instant) => nameOfDay(Math.floor((instant + offsetAt(instant)) / DAY)),
    timeOf: (instant) => toIso(instant + offsetAt(instant)).slice(11, 16),
    instantOf,
    between: (day, start, end) => ({
      start: instantOf(day, start),
      end: instantOf(end < start ? addDays(day, 1) : day, end),
    }),
    spanOf: ({ from, to }) => ({ start: instantOf(from), end: instantOf(addDays(to, 1)) }),
  }
}

type OffsetReader = (instant: number) => number

function offsetReader(timeZone: string): OffsetReader {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  })
  return (instant) => {
    const numbers = (format.format(instant).match(/\d+/g) ?? []).map(Number)
    const [month = 1, day, year = 1970, hour = 0, minute, second] = numbers
    // Some engines write midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(instant / SECOND) * SECOND
  }
}

const CACHED_DAYS = 10_000

function remembered<Value>(ofDay: (index: number) => Value): (index: number) => Value {
  const known = new Map<number, Value>()
  return (index) => {
    let value = known.get(index)
    if (value === undefined) {
      if (known.size >= CACHED_DAYS) known.clear()
      known.set(index, (value = ofDay(index)))
    }
    return value
  }
}

/** Intl is slow, and only a day that ends on another offset than it began needs it more than once. */
function cachedByDay(read: OffsetReader): OffsetReader {
  const onDay = remembered((index) => read(index * DAY))
  return (instant) => {
    const index = Math.floor(instant / DAY)
    const offset = onDay(index)
    return offset === onDay(index + 1) ? offset : read(instant)
  }
}
