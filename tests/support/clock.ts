/** A clock that stands still until a test moves it. Wednesday 6 January 2027, 09:00 in Berlin, by default. */
export function testClock(start = '2027-01-06T09:00:00+01:00') {
  let time = Date.parse(start)
  return {
    now: () => time,
    iso: (offset = 0) => new Date(time + offset).toISOString(),
    set: (iso) => void (time = Date.parse(iso)),
    advance: (milliseconds) => void (time += milliseconds),
  }
}
