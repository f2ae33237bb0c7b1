// The gym's rules once more, from scratch and as plainly as they can be put. It imports nothing from the product,
// keeps no state, and works every figure out from the whole log each time.

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE

/** `YYYY-MM-DD HH:mm:ss`, which is how Sweden writes it. */
export function wallClockOf(timeZone) {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' })
  return (at) => format.format(at)
}

export const dayOf = (gym, at) => gym.wallClock(at).slice(0, 10)

const inTimeOrder = (scans) => scans.toSorted((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1))

function isActive({ status, membershipEndsOn, freezes }, day) {
  const hasEnded = membershipEndsOn !== null && membershipEndsOn < day
  return status === 'active' && !hasEnded && !freezes.some(({ from, to }) => from <= day && day <= to)
}

function isConflict(gym, { person, at, method, arrival }) {
  // Whatever a fast clock says, a scan was made before it arrived.
  const madeBy = Math.min(at, arrival.at)
  const standing = person.standings.findLast(({ since }) => since <= madeBy) ?? person.standings[0]
  const wasInactive = method !== 'override' && !isActive(standing, dayOf(gym, at))
  return wasInactive || arrival.byRemovedStaff || at > arrival.at + 5 * MINUTE
}

const repeats = (earlier, scan) =>
  earlier.person === scan.person &&
  earlier.mode === scan.mode &&
  {
    entry: Math.abs(scan.at - earlier.at) < 10 * MINUTE,
    session: earlier.session === scan.session,
    shift: Math.abs(scan.at - earlier.at) < MINUTE,
  }[scan.mode]

/** What each scan that has reached the server comes to. */
export function outcomes(gym) {
  const results = new Map()
  function outcomeOf(scan) {
    if (scan.undoArrived) return 'undone'
    if (scan.result !== 'accepted') return scan.result === 'duplicate' ? 'duplicate' : 'refused'
    if (scan.method !== 'owner' && isConflict(gym, scan) && !scan.approved) return 'conflict'
    // Nothing says whose visits these were any more, so none can repeat another. Hours are still one person's.
    if (scan.person.deletedAt && scan.mode !== 'shift') return scan.wasDuplicate ? 'duplicate' : 'counted'
    const [repeated] = [...results].find(([other, came]) => came === 'counted' && repeats(other, scan)) ?? []
    if (repeated && !scan.startsShift) return 'duplicate'
    if (repeated) results.set(repeated, 'duplicate')
    return 'counted'
  }
  for (const scan of inTimeOrder(gym.scans.filter(({ arrival }) => arrival)))
    results.set(scan, outcomeOf(scan))
  return results
}

export const withOutcome = (gym, wanted) =>
  [...outcomes(gym)].flatMap(([scan, outcome]) => (outcome === wanted ? scan : []))

export const punchesOf = (scans, person) =>
  inTimeOrder(scans.filter((scan) => scan.mode === 'shift' && scan.person === person))

export function shiftsOf(counted, person, now, leftAt = Infinity) {
  const shifts = []
  for (const { at, startsShift } of punchesOf(counted, person)) {
    const last = shifts.at(-1)
    if (last?.clockOut === null && at - last.clockIn <= 16 * HOUR && !startsShift) last.clockOut = at
    else shifts.push({ clockIn: at, clockOut: null })
  }
  return shifts.map(({ clockIn, clockOut }, index) => {
    const next = shifts[index + 1]
    const autoClosed = clockOut === null && (next !== undefined || now - clockIn > 16 * HOUR || now >= leftAt)
    const closesAt = Math.min(clockIn + 16 * HOUR, next?.clockIn ?? Infinity, Math.max(clockIn, leftAt))
    return { clockIn, clockOut: autoClosed ? closesAt : clockOut, autoClosed }
  })
}

export function minutesOn(gym, shifts, day) {
  const QUARTER = 15 * MINUTE
  const withoutSeconds = (at) => at - (at % MINUTE)
  let worked = 0
  for (const shift of shifts.filter(({ clockOut }) => clockOut !== null)) {
    const [clockIn, clockOut] = [shift.clockIn, shift.clockOut].map(withoutSeconds)
    // Midnight falls on a quarter hour in every time zone.
    for (let from = clockIn, to; from < clockOut; from = to) {
      to = Math.min(clockOut, (Math.floor(from / QUARTER) + 1) * QUARTER)
      if (dayOf(gym, from) === day) worked += to - from
    }
  }
  return worked / MINUTE
}

export const stillThere = (people) => people.filter(({ deletedAt }) => !deletedAt)

/** All that a scanner learns from one whole sync. */
export const knowledgeOf = (gym) => ({
  people: new Map(
    stillThere(gym.people).map((person) => [person, { ...person.standings.at(-1), code: person.code }]),
  ),
  sessions: new Map(gym.sessions.map((session) => [session, { ...session }])),
  counted: withOutcome(gym, 'counted'),
})

/** What a scanner with that knowledge must show: a result, or the direction of an accepted shift scan. */
export function verdict(gym, { people, sessions, counted }, scan) {
  const { person, method, code, mode, at } = scan
  const known = people.get(person)
  const isGenuine = method !== 'pass' || [person.code, ...person.oldCodes].includes(code)
  if (!known) return isGenuine && method !== 'tag' ? 'unknown' : 'invalid'
  if (method === 'pass' && code !== known.code) return 'invalid'
  if (method !== 'override' && !isActive(known, dayOf(gym, at))) return 'inactive'
  if (mode === 'shift' && (person.role === 'member' || !['pass', 'button'].includes(method))) return 'invalid'
  if (counted.some((earlier) => repeats(earlier, scan))) return 'duplicate'
  if (mode === 'shift') return shiftsOf(counted, person, at).at(-1)?.clockOut === null ? 'out' : 'in'
  if (mode === 'entry' || method === 'override') return 'accepted'

  const { cancelled, startsAt, endsAt, invited, capacity } = sessions.get(scan.session)
  if (cancelled || at < startsAt - 30 * MINUTE || at >= endsAt) return 'invalid'
  if (invited && !invited.includes(person)) return 'not_invited'
  return counted.filter(({ session }) => session === scan.session).length >= capacity ? 'full' : 'accepted'
}
