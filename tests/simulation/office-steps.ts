import assert from 'node:assert/strict'
import {
  dayOf,
  HOUR,
  knowledgeOf,
  MINUTE,
  outcomes,
  punchesOf,
  stillThere,
  verdict,
  withOutcome,
} from './model.ts'

function replaceCode(person, code) {
  if (code !== person.code) Object.assign(person, { code, oldCodes: [...person.oldCodes, person.code] })
}

export async function setStanding({ gym, clock, sam }, person, fields) {
  // A scan made in the very same millisecond could be on either side of the change.
  clock.advance(1)
  await gym.change(person, fields)
  person.standings.push({ ...person.standings.at(-1), ...fields, since: clock.now() })
  // Suspending Sam replaces the gym's key, and with it Sam's pass.
  if (person === sam) replaceCode(sam, (await sam.account.get('/me')).gyms[0].person.code)
}

export async function changeStanding(world) {
  const { dice, log, clock, sam } = world
  const person = dice.pick(stillThere(log.people))
  const day = () => dayOf(log, clock.now() + (dice.below(3) - 1) * 24 * HOUR)
  const [from, to] = [day(), day()].sort()
  const lapses = [{ status: 'suspended' }, { status: 'expired' }, { freezes: [{ from, to }] }]
  await setStanding(world, person, dice.pick(person === sam ? lapses : [...lapses, { membershipEndsOn: to }]))
}

export const ACTIVE = { status: 'active', membershipEndsOn: null, freezes: [] }

export async function reinstate(world) {
  const isActive = ({ status, membershipEndsOn, freezes }) =>
    status === 'active' && !membershipEndsOn && !freezes[0]
  const person = world.dice.pick(
    stillThere(world.log.people).filter(({ standings }) => !isActive(standings.at(-1))),
  )
  if (person) await setStanding(world, person, ACTIVE)
}

export async function reissue({ dice, gym, log }) {
  const person = dice.pick(stillThere(log.people))
  replaceCode(person, (await gym.owner.post(`${gym.path}/people/${person.id}/reissue`)).code)
}

export async function deletePerson({ dice, gym, log, clock, lou, members }) {
  const person = dice.pick(stillThere([lou, ...members.slice(2)]))
  if (!person) return
  clock.advance(1)
  await gym.owner.delete(`${gym.path}/people/${person.id}`)
  for (const [scan, outcome] of outcomes(log)) {
    if (scan.person === person) scan.wasDuplicate = outcome === 'duplicate'
  }
  person.deletedAt = clock.now()
  person.standings.push({ ...person.standings.at(-1), status: 'expired', since: clock.now() })
}

export async function planSession({ dice, gym, log, clock, members }) {
  const start = clock.now() + dice.below(60) * MINUTE
  const invited = dice.chance(30) ? stillThere(members).slice(0, 1 + dice.below(3)) : null
  const capacity = Math.max(1 + dice.below(3), invited?.length ?? 0)
  const { sessions } = await gym.owner.post(`${gym.path}/sessions`, {
    title: 'Yoga',
    type: invited ? 'personal' : 'group',
    day: dayOf(log, start),
    start: log.wallClock(start).slice(11, 16),
    end: log.wallClock(start + 4 * HOUR).slice(11, 16),
    capacity,
    invitedIds: invited?.map(({ id }) => id),
  })
  const [{ id, startsAt, endsAt }] = sessions
  log.sessions.push({ id, startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt), capacity, invited })
}

export async function cancelSession({ gym, log }) {
  const session = log.sessions.at(-1)
  if (!session) return
  await gym.owner.post(`${gym.path}/sessions/${session.id}/cancel`, {})
  session.cancelled = true
}

export async function reviewConflict({ dice, gym, log, clock }) {
  const approved = log.scans.filter((scan) => scan.approved && !scan.undoArrived && !scan.wasDuplicate)
  const scan = dice.pick([...withOutcome(log, 'conflict'), ...approved])
  if (!scan) return
  scan.approved = dice.chance(70) && !(scan.mode === 'shift' && scan.at > clock.now())
  await gym.owner.post(`${gym.path}/scans/${scan.id}/review`, {
    review: scan.approved ? 'approved' : 'dismissed',
  })
}

/** The Shift tab's button, which works when a scan of Sam's pass on a scanner that knew everything would. */
export async function pressClock({ dice, gym, log, clock, sam }) {
  const press = { person: sam, mode: 'shift', method: 'button', at: clock.now(), result: 'accepted' }
  const knowledge = knowledgeOf(log)
  if (press.at < punchesOf(knowledge.counted, sam).at(-1)?.at) return
  const direction = dice.pick(['in', 'out'])
  const { status, body } = await sam.account.request('POST', `${gym.path}/clock`, { direction })
  assert.equal(status === 200, verdict(log, knowledge, press) === direction, `Clock ${direction}: ${status}`)
  if (status === 200) log.scans.push({ ...press, id: body.scan.id, arrival: { at: press.at } })
}

/** The owner adds a punch that was missed, and those after it pair up again. */
export async function addPunch({ dice, gym, log, clock, sam, tara }) {
  const person = dice.pick([sam, tara])
  const at = clock.now() - dice.below(10 * HOUR)
  const punch = { at: new Date(at).toISOString(), reason: 'Missed' }
  const { status, body } = await gym.owner.request('POST', `${gym.path}/people/${person.id}/punches`, punch)
  if (status !== 200) return assert.equal(body.error.code, 'already_punched')
  const { id } = body.punch
  log.scans.push({ id, at, person, mode: 'shift', method: 'owner', result: 'accepted', arrival: { at } })
}

export async function hoursReport({ gym, log, clock, openedAt }, range) {
  const [from, to] = range ?? [dayOf(log, openedAt - 48 * HOUR), dayOf(log, clock.now() + 48 * HOUR)]
  const { people } = await gym.owner.get(`${gym.path}/reports/hours?from=${from}&to=${to}`)
  return ({ id, deletedAt, role }) =>
    people.find(({ personId }) => personId === (deletedAt && role === 'staff' ? null : id)) ?? {
      minutes: 0,
      shifts: [],
    }
}

export async function correctShift(world) {
  const { dice, gym, log, clock, cora } = world
  const shift = dice.pick([...(await hoursReport(world))(cora).shifts, null])
  const start = (shift ? Date.parse(shift.clockIn) : clock.now() - 5 * HOUR) - dice.below(90) * MINUTE
  const end = Math.min(clock.now(), start + (1 + dice.below(300)) * MINUTE)
  if (end <= start) return
  const [clockIn, clockOut] = [start, end].map((at) => new Date(at).toISOString())
  const correction = { clockIn, clockOut, removed: Boolean(shift) && dice.chance(25), reason: dice.uuid() }
  const path = `${gym.path}/people/${cora.id}/shifts`
  const { status, body } = await gym.owner.request('POST', path, { ...correction, shiftId: shift?.id })
  if (status !== 204) return assert.match(body.error.code, /^(overlap|past_next_shift)$/)
  log.corrections.delete(shift?.correction?.reason)
  log.corrections.set(correction.reason, correction)
}
