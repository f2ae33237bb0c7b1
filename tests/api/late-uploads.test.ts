import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

async function setUp(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const { clock } = server
  /** What becomes of one scan, made that long after now. */
  async function outcome(who, offset = 0, fields = {}, by = gym.owner) {
    const [receipt] = await gym.push([gym.scan(who, { scannedAt: clock.iso(offset), ...fields })], by)
    return receipt.outcome ?? receipt.problem
  }
  const conflicts = async () =>
    (await gym.owner.get(`${gym.path}/reports/conflicts`)).rows.map(({ conflict }) => conflict)
  return { server, clock, gym, mia: await gym.add('Mia'), outcome, conflicts }
}

test('an admission after a suspension is kept as shown and listed as a conflict; one just before it counts', async (t) => {
  const { clock, gym, mia, outcome, conflicts } = await setUp(t)
  clock.set('2027-01-06T17:00:00+01:00')
  await gym.change(mia, { status: 'suspended' })
  clock.advance(HOUR)
  await gym.change(mia, { status: 'active' })

  assert.equal(await outcome(mia, -30 * MINUTE), 'conflict')
  assert.deepEqual(
    (await gym.pull()).scans.map(({ result }) => result),
    ['accepted'],
  )
  assert.deepEqual([await outcome(mia, -HOUR - 1), await outcome(mia, -HOUR)], ['counted', 'conflict'])
  assert.deepEqual([await outcome(mia, -1), await outcome(mia)], ['conflict', 'counted'])
  assert.deepEqual([await conflicts(), await gym.checkIns()], [Array(3).fill('inactive'), 2])
})

test("a scan is judged by the end date that held at the time, up to the gym's midnight", async (t) => {
  const { clock, gym, mia, outcome } = await setUp(t)
  await gym.change(mia, { membershipEndsOn: '2027-01-06' })
  clock.set('2027-01-08T00:00:00+01:00')
  await gym.change(mia, { membershipEndsOn: '2027-12-31' })
  assert.deepEqual([await outcome(mia, -DAY - 1), await outcome(mia, -DAY)], ['counted', 'conflict'])
})

test("before a person's first record that record applies, and age alone disqualifies nothing", async (t) => {
  const { clock, gym, mia, outcome } = await setUp(t)
  const sue = await gym.add('Sue', { status: 'suspended' })
  clock.advance(MINUTE)
  await gym.change(sue, { status: 'active' })
  assert.deepEqual([await outcome(mia, -400 * DAY), await outcome(sue, -400 * DAY)], ['counted', 'conflict'])
})

test('a scan dated more than five minutes ahead waits for the owner', async (t) => {
  const { mia, outcome, conflicts } = await setUp(t)
  assert.deepEqual(
    [await outcome(mia, 5 * MINUTE + 1), await outcome(mia, 5 * MINUTE)],
    ['conflict', 'counted'],
  )
  assert.deepEqual(await conflicts(), ['future'])
})

test('removed staff can hand in their queue for 7 days, as conflicts, and undo nothing that counts', async (t) => {
  const { clock, gym, mia, outcome, conflicts } = await setUp(t)
  const sam = await gym.join('Sam', 'staff')
  const earlier = gym.scan(mia)
  await gym.push([earlier], sam)
  await gym.owner.delete(`${gym.path}/people/${sam.id}`)
  const push = (events) => sam.request('POST', '/sync/push', { gymId: gym.id, scans: [], ...events })

  clock.advance(7 * DAY)
  assert.deepEqual([await outcome(mia, -HOUR, {}, sam), await conflicts()], ['conflict', ['removed_staff']])
  const undone = await push({ undos: [{ id: randomUUID(), scanId: earlier.id, undoneAt: clock.iso() }] })
  assert.deepEqual([undone.body.outcomes[0].status, await gym.checkIns()], ['rejected', 1])
  clock.advance(1)
  assert.equal((await push({ scans: [gym.scan(mia)] })).status, 403)
})

test('a refusal or a duplicate is never promoted, and neither starts the 10 minutes', async (t) => {
  const { gym, mia, outcome } = await setUp(t)
  assert.equal(await outcome(mia, -2 * MINUTE, { result: 'inactive' }), 'refused')
  assert.equal(await outcome(mia, -MINUTE, { result: 'duplicate' }), 'duplicate')
  assert.deepEqual([await outcome(mia), await gym.checkIns()], ['counted', 1])
})

test('an id sent again changes nothing, and the scanning person is whoever holds the token', async (t) => {
  const { clock, gym, mia } = await setUp(t)
  const sam = await gym.join('Sam', 'staff')
  const scan = gym.scan(mia, { scannerPersonId: gym.owner.id })
  await gym.push([scan, scan], sam)
  const [again] = await gym.push([{ ...scan, scannedAt: clock.iso(-HOUR), result: 'inactive' }])
  const stored = (await gym.pull()).scans.map((row) => [row.scannedAt, row.result, row.scannerPersonId])
  assert.deepEqual([again.status, stored], ['stored', [[scan.scannedAt, 'accepted', sam.id]]])
})

test("a scan cannot name another gym's person or session, and its id is no secret of that gym", async (t) => {
  const { server, gym, mia, outcome } = await setUp(t)
  const other = await testGym(server)
  const yoga = { title: 'Yoga', type: 'group', day: '2027-01-06', start: '09:00', end: '10:00', capacity: 1 }
  const [session] = (await other.owner.post(`${other.path}/sessions`, yoga)).sessions
  const theirs = other.scan(other.owner)
  await other.push([theirs])

  assert.match(await outcome(other.owner), /^personId/)
  assert.match(await outcome(mia, 0, { mode: 'session', sessionId: session.id }), /^sessionId/)
  assert.equal(await outcome(mia, 0, { id: theirs.id }), 'counted')
  assert.deepEqual([await gym.checkIns(), await other.checkIns()], [1, 1])
})

test('a check-in is a counted Entry scan, by pass or by name, on the day that it was in the gym', async (t) => {
  const { clock, gym, mia, outcome } = await setUp(t)
  const yoga = { title: 'Yoga', type: 'group', day: '2027-01-07', start: '00:00', end: '01:00', capacity: 1 }
  const [session] = (await gym.owner.post(`${gym.path}/sessions`, yoga)).sessions
  clock.set('2027-01-07T00:00:00+01:00')
  await outcome(mia, -1)
  await outcome(await gym.add('Ben'), 0, { method: 'manual' })
  assert.equal(await outcome(mia, 0, { mode: 'session', sessionId: session.id }), 'counted')
  assert.equal(await outcome(gym.owner, 0, { mode: 'shift' }), 'counted')
  assert.deepEqual([await gym.checkIns('2027-01-06'), await gym.checkIns('2027-01-07')], [1, 1])
})

test("a deleted person's counted scans and duplicates stay as they were, without their id", async (t) => {
  const { gym, mia, outcome } = await setUp(t)
  for (const minutes of [-16, -8, 0]) await outcome(mia, minutes * MINUTE)
  await gym.owner.delete(`${gym.path}/people/${mia.id}`)
  await outcome(await gym.add('Ben'), -9 * MINUTE)
  const anonymous = (await gym.pull()).scans.filter(({ personId }) => personId === null)
  assert.deepEqual(
    anonymous.map((scan) => scan.outcome),
    ['counted', 'duplicate', 'counted'],
  )
  assert.equal(await gym.checkIns(), 3)
})

test('a scan from a year that no report could write is rejected', async (t) => {
  const { mia, outcome } = await setUp(t)
  for (const scannedAt of ['0000-01-01T00:00:00+01:00', '9999-12-31T23:59:59-01:00']) {
    assert.match(await outcome(mia, 0, { scannedAt }), /^scannedAt: Must be between the years/)
  }
})
