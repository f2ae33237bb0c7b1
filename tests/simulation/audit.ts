import assert from 'node:assert/strict'
import { dayOf, HOUR, minutesOn, outcomes, shiftsOf, withOutcome } from './model.ts'
import { hoursReport } from './office-steps.ts'

const byId = (a, b) => (a.id < b.id ? -1 : 1)
const idsOf = (scans) => scans.map(({ id }) => id).sort()

function daysOf({ log, clock, openedAt }) {
  const days = new Set()
  for (let at = openedAt - 24 * HOUR; at < clock.now() + 24 * HOUR; at += 12 * HOUR) days.add(dayOf(log, at))
  return [...days]
}

/** Every scan is on the server as it was shown, and has come to what the model says. */
export async function auditScans({ server, log }) {
  assert.deepEqual(idsOf(log.scans.filter((scan) => !scan.arrival || (scan.undone && !scan.undoArrived))), [])
  const columns = ['id', 'scannedAt', 'mode', 'result', 'outcome']
  const stored = await server.context.db.selectFrom('scans').select(columns).execute()
  const expected = [...outcomes(log)]
    .filter(([{ method }]) => method !== 'owner')
    .map(([{ id, at, mode, result }, outcome]) => ({
      id,
      scannedAt: at,
      mode,
      result,
      outcome,
    }))
  assert.deepEqual(stored.map((row) => ({ ...row })).sort(byId), expected.sort(byId))
}

export async function auditCheckIns(world) {
  const { gym, log } = world
  const days = daysOf(world)
  const entries = withOutcome(log, 'counted').filter(({ mode }) => mode === 'entry')
  assert.deepEqual(
    (await gym.owner.get(`${gym.path}/reports/check-ins?from=${days[0]}&to=${days.at(-1)}`)).days,
    days.map((day) => ({ day, count: entries.filter(({ at }) => dayOf(log, at) === day).length })),
  )
}

/** The owner's figure for each session, and each scanner's roster for those of the last day. */
export async function auditAttendance(world) {
  const { gym, log, clock, scanners } = world
  const counted = withOutcome(log, 'counted')
  const days = daysOf(world)
  const { rows } = await gym.owner.get(`${gym.path}/reports/sessions?from=${days[0]}&to=${days.at(-1)}`)
  for (const { id, attended } of rows) {
    assert.equal(attended, counted.filter(({ session }) => session?.id === id).length)
  }
  for (const session of log.sessions.filter(({ startsAt }) => startsAt > clock.now() - 24 * HOUR)) {
    for (const { phone } of scanners) {
      const roster = await phone.gym.scans.attendance(session.id)
      assert.deepEqual(idsOf(roster), idsOf(counted.filter((scan) => scan.session === session)))
    }
  }
}

export async function auditHours(world) {
  const { log, clock, sam, tara, lou, members } = world
  const counted = withOutcome(log, 'counted')
  const expected = [sam, tara, lou, ...members].map((person) => [
    person,
    shiftsOf(counted, person, clock.now(), person.deletedAt),
  ])
  const hoursOf = await hoursReport(world)
  for (const [person, shifts] of expected) {
    // A punch that was undone late is listed even where no shift is left.
    const worked = hoursOf(person).shifts.filter(({ punches }) => punches[0].kind !== 'undone')
    const reported = worked.map(({ clockIn, clockOut, autoClosed }) => ({
      clockIn: Date.parse(clockIn),
      clockOut: clockOut && Date.parse(clockOut),
      autoClosed,
    }))
    assert.deepEqual(reported, shifts)
  }
  for (const day of daysOf(world)) {
    const hoursThatDay = await hoursReport(world, [day, day])
    for (const [person, shifts] of expected) {
      assert.equal(hoursThatDay(person).minutes, minutesOn(log, shifts, day), `${person.name} on ${day}`)
    }
  }
}

/** Whatever arrived after them, the owner's corrections stand, and no minute is paid twice. */
export async function auditCorrections(world) {
  const { shifts } = (await hoursReport(world))(world.cora)
  const corrections = shifts
    .filter(({ correction }) => correction)
    .map(({ clockIn, clockOut, correction: { reason, removed } }) => [
      reason,
      { clockIn, clockOut, removed, reason },
    ])
  assert.deepEqual(new Map(corrections), world.log.corrections)
  const paid = shifts.filter(({ clockOut, correction }) => clockOut && !correction?.removed)
  for (const [index, { clockIn }] of paid.entries()) {
    assert.ok(index === 0 || paid[index - 1].clockOut <= clockIn, `Paid twice from ${clockIn}`)
  }
}
