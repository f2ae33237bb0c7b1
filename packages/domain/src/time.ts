// Instants are epoch milliseconds in the rules and ISO 8601 strings on the wire.

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** Two clocks that are both right can differ by this much. */
export const CLOCK_ALLOWANCE = 5 * MINUTE

/** Devices keep what they have uploaded this long, and a server that lost it expects it back this long. */
export const RESEND_PERIOD = 30 * DAY

/** Whether something that has already happened bears a time that only a wrong clock can have given it. */
export const isDatedAhead = (instant: number, now: number): boolean => instant > now + CLOCK_ALLOWANCE

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number
  end: number
}

export const toIso = (instant: number): string => new Date(instant).toISOString()

export const toIsoOrNull = (instant: number | null): string | null =>
  instant === null ? null : toIso(instant)

export const parseOrNull = (iso: string | null): number | null => (iso === null ? null : Date.parse(iso))

/** How much of their time two spans share. */
export const overlap = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start))
