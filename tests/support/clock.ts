/** A Wednesday, 09:00 in Berlin. */
export const OPENING = '2027-01-06T09:00:00+01:00'

/** A clock that stands still until a test moves it. */
export function testClock(start = OPENING) {
  let time = Date.parse(start)
  return {
    now: () => time,
    iso: (offset = 0) => new Date(time + offset).toISOString(),
    set: (iso) => void (time = Date.parse(iso)),
    advance: (milliseconds) => void (time += milliseconds),
  }
}

/** Devices correct their clocks by the server's, so moving this one moves time for everyone. */
export function runningClock() {
  let offset = Date.parse(OPENING) - Date.now()
  const now = () => Date.now() + offset
  return { now, iso: () => new Date(now()).toISOString(), advance: (by) => void (offset += by) }
}
