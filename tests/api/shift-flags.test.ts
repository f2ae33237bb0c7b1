import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { signIn } from '../support/api.ts'
import { berlin, payroll } from '../support/payroll.ts'

/** Tara and her colleague Sam, who sends what he likes. */
async function withSam(t) {
  const office = await payroll(t)
  const { gym } = office
  const sam = await gym.join('Sam', 'staff')
  const undo = ({ id }, time) =>
    sam.post('/sync/push', {
      gymId: gym.id,
      scans: [],
      undos: [{ id: randomUUID(), scanId: id, undoneAt: berlin(time) }],
    })
  async function samScans(time) {
    office.waitUntil(time)
    return (await gym.push([office.scanAt(time)], sam))[0]
  }
  return { ...office, sam, undo, samScans }
}

test('"Looks right" clears a shift and those after it, until an upload changes it', async (t) => {
  const { gym, scanAt, work, rows, january, looksRight } = await payroll(t)
  await work('07T08:00', '07T21:00', '08T07:00', '08T08:00')
  const [long] = (await january()).shifts
  assert.deepEqual(await rows(), ['780 long', '60 after_flagged'])
  assert.equal((await looksRight(long)).status, 204)
  assert.partialDeepStrictEqual(await january(), {
    uncheckedMinutes: 0,
    flagged: 0,
    shifts: [{ checked: true }],
  })

  await gym.push([scanAt('07T20:59:30')])
  assert.deepEqual(await rows(), ['779 long arrived_late', '60 after_flagged'])
  assert.equal((await looksRight(long)).body.error.code, 'shift_changed')
})

test("one checked night clears that person's nights and nobody else's, and can be taken back", async (t) => {
  const { server, gym, work, rows, january, looksRight, report } = await payroll(t)
  const nightOwl = await gym.add('Zed', { role: 'staff' })
  for (const time of ['07T22:00', '08T06:00', '09T22:00', '10T06:00']) {
    await work(time)
    await gym.push([gym.scan(nightOwl, { mode: 'shift', scannedAt: server.clock.iso() })])
  }
  const [first] = (await january()).shifts
  await looksRight(first)
  assert.deepEqual(
    (await report('2027-01-10')).map(({ flagged }) => flagged),
    [0, 1],
  )
  await gym.owner.delete(`${gym.path}/shifts/${first.id}/check`)
  assert.deepEqual(await rows(), ['480 night', '480 night'])
})

test("correcting a night porter's checked night leaves the others unflagged, while it is still a night", async (t) => {
  const { work, rows, january, looksRight, change } = await payroll(t)
  const first = async () => (await january()).shifts[0]
  await work('07T22:00', '08T06:00', '09T22:00', '10T06:00')
  await looksRight(await first())
  await change(await first(), { clockIn: berlin('07T21:30') })
  assert.deepEqual(await rows(), ['510', '480'])
  await change(await first(), { clockOut: berlin('07T23:30') })
  assert.deepEqual(await rows(), ['120', '480 night'])
})

test('a checked night that turns out to be a missed punch vouches for no other night', async (t) => {
  const { work, rows, january, looksRight, addPunch } = await payroll(t)
  await work('07T21:00', '08T08:00', '08T12:00')
  await looksRight((await january()).shifts[0])
  await addPunch('07T16:00')
  await work('10T22:00', '11T06:00')
  assert.deepEqual(await rows(), ['300', '240', '480 night'])
})

test("a punch that arrives much later counts, and flags the colleague's shifts that it changes", async (t) => {
  const { gym, sam, scanAt, work, waitUntil, rows, january } = await withSam(t)
  await work('07T09:00', '07T17:00')
  waitUntil('09T09:00')
  await gym.push([scanAt('07T12:00')], sam)
  assert.deepEqual(await rows(), ['180 arrived_late', '960 auto_closed long after_flagged'])
  assert.deepEqual(
    (await january()).shifts[0].punches.map(({ by, receivedAt }) => [by, receivedAt]),
    [
      ['Olga Owner', '2027-01-07T08:00:00.000Z'],
      ['Sam', '2027-01-09T08:00:00.000Z'],
    ],
  )
})

test('punches are flagged if their sender synced in between, and not if it only just came back online', async (t) => {
  const { gym, sam, scanAt, waitUntil, rows } = await withSam(t)
  async function uploadDay(day, syncs) {
    for (const time of syncs) {
      waitUntil(`${day}T${time}`)
      await gym.pull(sam)
    }
    await gym.push([scanAt(`${day}T09:00`), scanAt(`${day}T11:00`)], sam)
  }
  await uploadDay('07', ['08:55', '12:00'])
  await uploadDay('09', ['08:55', '10:00', '12:00'])
  await uploadDay('11', ['08:55', '12:01'])
  assert.deepEqual(await rows(), ['120', '120 backdated', '120 arrived_late'])
})

test('a sender that only ever pushes has synced too, and is not taken for a holder of the pass key', async (t) => {
  const { gym, sam, scanAt, waitUntil, rows } = await withSam(t)
  waitUntil('07T10:00')
  await gym.push([gym.scan(sam)], sam)
  waitUntil('07T11:00')
  await gym.push([scanAt('07T09:00'), scanAt('07T11:00')], sam)
  assert.deepEqual(await rows(), ['120 backdated'])

  const scanners = async () => (await gym.owner.get(`${gym.path}/devices`)).devices.length
  const before = await scanners()
  await gym.pull(sam)
  waitUntil('07T12:00')
  await gym.push([gym.scan(sam)], sam)
  assert.equal(await scanners(), before + 1)
})

test('after a day offline, "Looks right" on the late shift settles the week', async (t) => {
  const { gym, sam, scanAt, work, waitUntil, rows, january, looksRight } = await withSam(t)
  waitUntil('07T18:00')
  await gym.push([scanAt('07T09:00'), scanAt('07T17:30')], sam)
  await work('08T09:00', '08T17:30', '09T09:00', '09T17:30')
  assert.deepEqual(await rows(), ['510 arrived_late', '510 after_flagged', '510 after_flagged'])
  await looksRight((await january()).shifts[0])
  assert.deepEqual(await rows(), ['510', '510', '510'])
})

test('signing in anew does not hide that a punch is backdated', async (t) => {
  const { server, gym, sam, scanAt, waitUntil, rows } = await withSam(t)
  waitUntil('07T11:00')
  await gym.push([scanAt('07T09:00'), scanAt('07T11:00')], await signIn(server.url, sam))
  assert.deepEqual(await rows(), ['120 backdated'])
})

test('an undo hours later counts but is flagged, whatever time it gives', async (t) => {
  const { samScans, undo, waitUntil, rows } = await withSam(t)
  for (const [day, claimed] of [
    ['07', '19:00'],
    ['09', '12:01'],
  ]) {
    await samScans(`${day}T08:00`)
    const clockOut = await samScans(`${day}T12:00`)
    waitUntil(`${day}T19:00`)
    await undo(clockOut, `${day}T${claimed}`)
    await samScans(`${day}T19:00`)
  }
  assert.deepEqual(await rows(), ['660 undone_late', '660 undone_late'])
})

test('an undo within minutes is not flagged', async (t) => {
  const { samScans, undo, waitUntil, rows } = await withSam(t)
  await samScans('07T08:00')
  const mistake = await samScans('07T12:00')
  waitUntil('07T12:10')
  await undo(mistake, '07T12:10')
  await samScans('07T16:00')
  assert.deepEqual(await rows(), ['480'])
})

test('a punch cannot be undone unseen by making it a duplicate first', async (t) => {
  const { gym, sam, scanAt, samScans, undo, rows } = await withSam(t)
  await samScans('07T08:00')
  const clockOut = await samScans('07T12:00')
  await samScans('07T19:00')
  const [decoy] = await gym.push([scanAt('07T11:59:30')], sam)
  await undo(clockOut, '07T12:00')
  await undo(decoy, '07T12:00')
  assert.deepEqual(await rows(), ['660 undone_late'])
})

test('a shift that is wholly undone later stays in the report, flagged, and can be put back', async (t) => {
  const { samScans, undo, waitUntil, rows, january, change } = await withSam(t)
  const both = [await samScans('07T09:00'), await samScans('07T17:00')]
  waitUntil('07T20:00')
  for (const punch of both) await undo(punch, '07T20:00')
  assert.deepEqual(await rows(), ['0 undone_late'])
  await change((await january()).shifts[0], { clockOut: berlin('07T17:00') })
  assert.deepEqual(await rows(), ['480'])
})

test('a button press for someone else is rejected', async (t) => {
  const { gym, sam, tara, report } = await withSam(t)
  const press = (who) => gym.scan(who, { mode: 'shift', method: 'button' })
  const receipts = await gym.push([press(tara), press(sam)], sam)
  assert.deepEqual(
    receipts.map(({ status }) => status),
    ['rejected', 'stored'],
  )
  assert.deepEqual(
    (await report('2027-01-06')).map(({ name }) => name),
    ['Sam'],
  )
})
