import assert from 'node:assert/strict'
import { ignoreServerFailure } from '@gym/client/errors'
import { HOUR, MINUTE, punchesOf, verdict } from './model.ts'
import { noteArrivals, sync } from './world.ts'

const MISHAPS = ['lost request', 'lost reply', 'lost reply', 'portal', 'server restart']

const canScan = ({ phone }) => phone.gym.state.get().keys.length > 0
const online = ({ scanners }) => scanners.filter(({ isOffline }) => !isOffline)

async function chooseTarget({ dice, log, clock, members, sam, tara, cora, lou }, { phone }) {
  const mode = dice.pick(['entry', 'session', 'shift'])
  if (mode === 'shift')
    return { mode, person: dice.pick([sam, sam, tara, tara, cora, cora, lou, members[0]]) }
  const person = dice.pick([...members, ...members, tara])
  const session = dice.pick(log.sessions.filter(({ endsAt }) => endsAt > clock.now() - HOUR))
  const isListed = mode === 'session' && session && (await phone.gym.sessions.byId(session.id))
  return isListed ? { mode, session, person } : { mode: 'entry', person }
}

function present({ dice }, { desk }, { mode, session, person }) {
  const target = { mode, sessionId: session?.id }
  const how = dice.weighted([
    [14, 'pass'],
    [1, 'old pass'],
    [1, 'forged pass'],
    [2, 'manual'],
    [mode === 'shift' ? 0 : 1, 'override'],
    [person.account || person.oldCodes.length > 0 ? 0 : 1, 'tag'],
  ])
  if (how === 'manual') return [{ method: how }, desk.choose(person.id, target)]
  if (how === 'tag') return [{ method: how }, desk.scan(`00${person.name}`, target)]
  if (how === 'override') {
    return [{ method: how }, desk.letIn({ personId: person.id, sessionId: session?.id ?? null }, 'Paid cash')]
  }
  const forged = person.code.slice(0, -1) + (person.code.endsWith('0') ? '1' : '0')
  const code =
    how === 'forged pass' ? forged : (how === 'old pass' && dice.pick(person.oldCodes)) || person.code
  return [{ method: 'pass', code }, desk.scan(code, target)]
}

async function scanOn(world, scanner, target) {
  if (!canScan(scanner)) return
  const [credential, shown] = present(world, scanner.phone.gym, target)
  const { id, at, verdict: given } = await shown
  const scan = { ...target, ...credential, id, at, scanner, result: given.result }
  world.log.scans.push(scan)

  const { knows, phone } = scanner
  if (!knows) return { scan, given }
  scan.clockWasOffBy = phone.clockError - knows.clockError
  assert.equal(at, world.clock.now() + scan.clockWasOffBy, 'Device time, corrected by the last offset')
  // A scanner has a colleague's clock state, not their past, so it cannot place a punch among earlier ones.
  const isPunch = scan.mode === 'shift'
  const lastAt = punchesOf(knows.counted, scan.person).at(-1)?.at
  if (isPunch && at <= lastAt) knows.unsureOf.add(scan.person)
  // Nor can it tell the last punch from an undone one of the same millisecond.
  if (punchesOf(world.log.scans, scan.person).some((punch) => punch.undone && punch.at === lastAt))
    knows.unsureOf.add(scan.person)
  if (!isPunch || !knows.unsureOf.has(scan.person)) {
    const told = `${scan.method} of ${scan.person.name} in ${scan.mode} mode: ${JSON.stringify(given)}`
    assert.equal(given.direction ?? given.result, verdict(world.log, knows, scan), told)
  }
  if (given.result === 'accepted') knows.counted.push(scan)
  return { scan, given }
}

/** Someone punches, and comes back hours later. Told that they are clocking out, they say "I am starting now". */
export async function missPunch(world) {
  const { dice, log, clock, scanners, sam, tara, lou } = world
  const target = { mode: 'shift', person: dice.pick([sam, tara, lou]) }
  const scanner = dice.pick(scanners)
  await scanOn(world, scanner, target)
  clock.advance(dice.below(5 * HOUR))
  const { scan, given } = (await scanOn(world, scanner, target)) ?? {}
  if (given?.direction !== 'out') return
  clock.advance(dice.below(2 * MINUTE))
  const { id, at } = await scanner.phone.gym.desk.startInstead(scan.id)
  const start = { ...scan, id, at, startsShift: true }
  log.scans.push(start)
  const { knows } = scanner
  if (knows) knows.counted = [...knows.counted.filter((other) => other !== scan), start]
}

export async function scan(world) {
  const scanner = world.dice.pick(world.scanners)
  await scanOn(world, scanner, await chooseTarget(world, scanner))
}

/** The last person again, on any scanner, often at the very edge of a rule. */
export async function scanAgain(world) {
  const { dice, log, clock, scanners } = world
  const scanner = dice.pick(scanners)
  const { mode, session, person } = log.scans.at(-1) ?? {}
  if (!person || (session && !(await scanner.phone.gym.sessions.byId(session.id)))) return
  const edges = {
    entry: [0, 8 * MINUTE, 10 * MINUTE, 10 * MINUTE],
    shift: [MINUTE, MINUTE, MINUTE, 4 * HOUR, 16 * HOUR],
    session: [0, session?.startsAt - 30 * MINUTE - clock.now(), session?.endsAt - clock.now()],
  }
  clock.advance(Math.max(0, dice.pick(edges[mode]) + dice.pick([-1, 0, 0, 1])))
  await scanOn(world, scanner, { mode, session, person })
}

export async function undo({ dice, log }) {
  const scan = dice.pick(
    log.scans.filter(({ scanner, result }) => scanner && result === 'accepted').slice(-8),
  )
  if (!scan || !canScan(scan.scanner)) return
  await scan.scanner.phone.gym.desk.undo(scan.id)
  scan.undone = true
  const { knows } = scan.scanner
  if (!knows) return
  if (scan.mode === 'shift') {
    // From a clock state, a scanner can take back the last punch, and only that one.
    const isLast = punchesOf(knows.counted, scan.person).at(-1) === scan
    if (!isLast || scan.startsShift || knows.hasUndonePunch) knows.unsureOf.add(scan.person)
    knows.hasUndonePunch = true
  }
  knows.counted = knows.counted.filter((other) => other !== scan)
}

export async function syncWell(world) {
  const scanner = world.dice.pick(online(world))
  if (scanner) await sync(world, scanner)
}

export async function syncBadly(world) {
  const { dice } = world
  const scanner = dice.pick(online(world))
  const mishaps = Array.from({ length: 5 }, () => (dice.chance(40) ? dice.pick(MISHAPS) : null))
  if (scanner) await sync(world, scanner, mishaps)
}

/** Every scanner syncs twice over at the same moment, and is scanned on meanwhile. */
export async function syncAtOnce(world) {
  const scanners = online(world)
  for (const scanner of scanners) Object.assign(scanner, { knows: null })
  const syncs = [...scanners, ...scanners].map(({ phone }) => phone.gym.sync.now().catch(ignoreServerFailure))
  const owners = scanners.find(({ isSams }) => !isSams)
  if (owners) await scanOn(world, owners, { mode: 'entry', person: world.dice.pick(world.members) })
  await Promise.all(syncs)
  await noteArrivals(world)
}

export function loseOrRegainNetwork({ dice, scanners }) {
  const scanner = dice.pick(scanners)
  scanner.isOffline = !scanner.isOffline
}

export const restartScanner = ({ dice, scanners }) => dice.pick(scanners).phone.restart()

export function setScannerClock({ dice, scanners }) {
  dice.pick(scanners).phone.clockError = dice.pick([0, 0, -180, -7, -1, 1, 4, 7, 180]) * MINUTE
}
