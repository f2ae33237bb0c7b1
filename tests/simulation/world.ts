import assert from 'node:assert/strict'
import { ignoreServerFailure } from '@gym/client/errors'
import { testClock } from '../support/clock.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { createDice } from './dice.ts'
import { knowledgeOf, wallClockOf } from './model.ts'

/** Evenings before a week's end, with a change of the clocks that night or an odd offset. */
const OPENINGS = [
  ['Europe/Berlin', '2026-10-24T19:00:00+02:00'],
  ['Europe/Berlin', '2027-03-27T19:00:00+01:00'],
  ['America/Santiago', '2026-09-05T19:00:00-04:00'],
  ['Australia/Lord_Howe', '2027-04-03T19:00:00+11:00'],
  ['Asia/Kathmandu', '2027-01-31T22:00:00+05:45'],
]

/** A real server, three real scanners, and `log`: everything that has happened, for the model to read. */
export async function openWorld(t, seed) {
  const dice = createDice(seed)
  const [timeZone, opening] = dice.pick(OPENINGS)
  const clock = testClock(opening)
  const server = await testServer(t, { clock })
  const gym = await testGym(server, { timeZone })
  const account = await gym.join('Sam', 'staff')

  const standing = { since: clock.now(), status: 'active', membershipEndsOn: null, freezes: [] }
  const logged = ({ id, name, code }, role) => ({ id, name, role, code, oldCodes: [], standings: [standing] })
  const add = async (name, role) => logged(await gym.add(name, { role, tag: `00${name}` }), role)
  const sam = { ...logged(account, 'staff'), account }
  // Cora's shifts are the ones that the owner corrects.
  const [tara, cora] = [await add('Tara', 'trainer'), await add('Cora', 'staff')]
  const lou = await add('Lou', 'staff')
  const members = []
  for (const name of ['Ada', 'Ben', 'Cleo', 'Dev']) members.push(await add(name, 'member'))

  const people = [...members, sam, tara, cora, lou]
  const log = { wallClock: wallClockOf(timeZone), people, sessions: [], scans: [], corrections: new Map() }
  const world = {
    t,
    dice,
    clock,
    server,
    gym,
    log,
    members,
    sam,
    tara,
    cora,
    lou,
    scanners: [],
    openedAt: clock.now(),
  }
  for (const operator of [gym.owner, account, account])
    world.scanners.push(await openScanner(t, world, operator))
  return world
}

async function openScanner(t, world, operator) {
  const phone = await testDevice(t, world.server)
  const scanner = { phone, isSams: operator === world.sam.account, isOffline: false, mishaps: [] }
  const { fetch } = phone.ports
  phone.ports.newId = world.dice.uuid
  phone.ports.fetch = async (url, options) => {
    const mishap = scanner.mishaps.shift()
    if (mishap === 'lost request') throw new TypeError('Network request failed')
    const response = await fetch(url, options)
    if (!mishap) return response
    await response.arrayBuffer()
    if (mishap === 'server restart') await restartServer(world)
    if (mishap === 'portal') return new Response('<h1>Sign in to Wi-Fi</h1>')
    throw new TypeError('Network request failed')
  }
  await phone.signIn(operator)
  await sync(world, scanner)
  return scanner
}

export async function restartServer({ server }) {
  await server.stop()
  await server.start()
}

const isRemoved = ({ sam }, scanner) => scanner.isSams && sam.standings.at(-1).status !== 'active'

/** Only which events have arrived is read from the database. What they come to is the model's to say. */
export async function noteArrivals(world) {
  const { db } = world.server.context
  const scanIds = new Set((await db.selectFrom('scans').select('id').execute()).map(({ id }) => id))
  const undone = new Set(
    (await db.selectFrom('undos').select('scanId').execute()).map(({ scanId }) => scanId),
  )
  for (const scan of world.log.scans.filter(({ method }) => method !== 'owner')) {
    if (scanIds.delete(scan.id)) {
      scan.arrival ??= { at: world.clock.now(), byRemovedStaff: isRemoved(world, scan.scanner) }
    } else assert.ok(!scan.arrival, `The server lost scan ${scan.id}`)
    scan.undoArrived = undone.has(scan.id)
  }
  assert.deepEqual([...scanIds], [], 'The server holds scans that nobody made')
}

/**
 * `mishaps` befall the requests in turn. After a sync that met one, nobody can say what the scanner knows until
 * the next whole one.
 */
export async function sync(world, scanner, mishaps = []) {
  const { gym, clockError } = scanner.phone
  Object.assign(scanner, { mishaps: [...mishaps], knows: null })
  await gym.outbox.retryRejected()
  await (mishaps.length > 0 ? gym.sync.now().catch(ignoreServerFailure) : gym.sync.now())
  scanner.mishaps = []
  await noteArrivals(world)
  if (mishaps.length > 0) return

  const canScan = !isRemoved(world, scanner)
  assert.equal(gym.status.get().pending, 0)
  assert.equal(gym.state.get().keys.length > 0, canScan, 'Only active staff hold the pass key')
  if (!canScan) return
  assert.ok(world.log.scans.every((scan) => scan.scanner !== scanner || scan.arrival))
  scanner.knows = { ...knowledgeOf(world.log), clockError, unsureOf: new Set([world.cora]) }
}
