import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { HOUR, SECOND } from '@gym/domain/time'
import { backupOf, goBackTo } from '../support/backups.ts'
import { berlin, payroll } from '../support/payroll.ts'

test('hours are split at the edge of a week', async (t) => {
  const { punch, hours } = await payroll(t)
  await punch('03T22:00', '04T06:00')
  assert.equal((await hours('2026-12-28', '2027-01-03')).minutes, 120)
  assert.equal((await hours('2027-01-04', '2027-01-10')).minutes, 360)
})

test('the week of the Shift tab starts on Monday, or on the day that the owner picks', async (t) => {
  const { gym, tara, punch } = await payroll(t)
  await punch('03T22:00', '04T06:00')
  const thisWeek = async () => (await tara.get(`${gym.path}/my-shifts`)).minutes
  assert.equal(await thisWeek(), 360)
  await gym.owner.patch(gym.path, { weekStartsOn: 7 })
  assert.equal(await thisWeek(), 480)
})

test('a shift can be corrected again, moved by weeks, or removed, and is paid where it ends up', async (t) => {
  const { punch, hours, correct } = await payroll(t)
  await punch('04T09:00', '04T17:00')
  const december = { clockIn: '2026-12-01T09:00:00Z', clockOut: '2026-12-01T12:00:00Z' }
  const [recorded] = (await hours('2027-01-04')).shifts
  await correct({ shiftId: recorded.id, ...december })
  const moved = await hours('2026-12-01')
  assert.deepEqual([moved.minutes, await hours('2027-01-04')], [180, undefined])

  await correct({ shiftId: moved.shifts[0].id, ...december, removed: true })
  const { minutes, shifts } = await hours('2026-12-01', '2027-01-06')
  assert.deepEqual(
    [minutes, shifts.map(({ correction }) => correction.original.clockIn)],
    [0, [recorded.clockIn]],
  )
})

test('the nights that the clocks change are paid as elapsed time', async (t) => {
  const { punch, hours } = await payroll(t)
  await punch('2026-10-24T22:00:00+02:00', '2026-10-25T06:00:00+01:00')
  assert.equal((await hours('2026-10-19', '2026-10-25')).minutes, 9 * 60)
  await punch('2026-03-28T22:00:00+01:00', '2026-03-29T06:00:00+02:00')
  assert.equal((await hours('2026-03-23', '2026-03-29')).minutes, 7 * 60)
})

test('scans pair in time order whatever order they arrive in, and a double punch is one', async (t) => {
  const { punch, hours } = await payroll(t)
  for (const time of ['05T13:30', '04T17:00', '2027-01-05T09:00:03+01:00', '05T09:00', '04T09:00'])
    await punch(time)
  assert.deepEqual(
    (await hours('2027-01-04', '2027-01-05')).shifts.map(({ minutes }) => minutes),
    [480, 270],
  )
})

test('an open shift is apart from the total, closes after 16 hours, and yields to a late clock-out', async (t) => {
  const { server, punch, hours } = await payroll(t)
  await punch('06T09:00')
  server.clock.advance(16 * HOUR)
  assert.equal((await hours('2027-01-06', '2027-01-07')).minutes, 0)
  server.clock.advance(SECOND)
  const closed = await hours('2027-01-06', '2027-01-07')
  assert.deepEqual([closed.minutes, closed.shifts[0].flags], [960, ['auto_closed', 'long']])

  await punch('06T17:00')
  const late = await hours('2027-01-06', '2027-01-07')
  assert.deepEqual([late.minutes, late.shifts[0].flags], [480, ['arrived_late']])
})

test('a correction keeps the original and outlasts a later upload', async (t) => {
  const { punch, hours, correct } = await payroll(t)
  await punch('04T09:00')
  const [{ id, clockIn, clockOut }] = (await hours('2027-01-04')).shifts
  assert.equal((await correct({ shiftId: id, clockIn, clockOut: berlin('04T17:00') })).status, 204)
  await punch('04T17:20')

  const { minutes, shifts } = await hours('2027-01-04', '2027-01-05')
  assert.deepEqual([minutes, shifts.length, shifts[0].flags], [480, 1, ['scanned_since']])
  assert.deepEqual(shifts[0].correction.original, { clockIn, clockOut })
})

test('a stray shift that the owner removed is no longer flagged, unless its clock-out turns up', async (t) => {
  const { punch, hours, correct } = await payroll(t)
  await punch('04T09:00')
  const [{ id, clockIn, clockOut }] = (await hours('2027-01-04')).shifts
  await correct({ shiftId: id, clockIn, clockOut, removed: true })
  assert.partialDeepStrictEqual(await hours('2027-01-04'), { minutes: 0, flagged: 0 })
  await punch('04T17:00')
  assert.partialDeepStrictEqual(await hours('2027-01-04'), { minutes: 0, flagged: 1 })
})

test('a clock-out that is undone, or waits as a conflict, ends no shift until it is approved', async (t) => {
  const { server, gym, tara, punch, hours } = await payroll(t)
  const [, mistake] = await punch('04T07:00', '04T08:00')
  const undo = { id: randomUUID(), scanId: mistake.id, undoneAt: server.clock.iso() }
  await gym.owner.post('/sync/push', { gymId: gym.id, scans: [], undos: [undo] })
  await gym.change(tara, { status: 'expired' })
  const [handedIn] = await gym.push([gym.scan(tara, { mode: 'shift', scannedAt: berlin('04T12:00') })], tara)
  assert.partialDeepStrictEqual(await hours('2027-01-04'), { minutes: 16 * 60, flagged: 1 })
  await gym.owner.post(`${gym.path}/scans/${handedIn.id}/review`, { review: 'approved' })
  assert.partialDeepStrictEqual(await hours('2027-01-04'), {
    minutes: 5 * 60,
    shifts: [{ autoClosed: false }],
  })
})

test('a correction needs a reason, lasts a day at most, and has ended', async (t) => {
  const { correct } = await payroll(t)
  const status = async (from, to, fields) =>
    (await correct({ clockIn: berlin(from), clockOut: berlin(to), ...fields })).status
  assert.equal(await status('06T08:00', '06T09:00', { reason: ' ' }), 400)
  assert.equal(await status('06T08:00', '06T08:00'), 400)
  assert.equal(await status('06T08:00', '06T09:01'), 400)
  assert.equal(await status('05T08:59', '06T09:00'), 400)
  assert.equal(await status('05T09:00', '06T09:00'), 204)
})

test('an added shift is paid once, even when its scans turn up, and may not overlap another', async (t) => {
  const { punch, hours, correct } = await payroll(t)
  await correct({ clockIn: berlin('04T09:00'), clockOut: berlin('04T17:00') })
  await punch('04T08:55', '04T17:05')
  assert.equal((await hours('2027-01-04')).minutes, 480)
  assert.equal((await correct({ clockIn: berlin('04T16:00'), clockOut: berlin('04T18:00') })).status, 409)
})

test('after the owner ends a forgotten shift, the next scan starts a new one', async (t) => {
  const { server, punch, hours, correct } = await payroll(t)
  await punch('06T05:00')
  const [{ id, clockIn }] = (await hours('2027-01-06')).shifts
  await correct({ shiftId: id, clockIn, clockOut: berlin('06T07:00') })
  server.clock.advance(5 * HOUR)
  await punch('06T10:00', '06T13:00')
  assert.equal((await hours('2027-01-06')).minutes, 300)
})

test('correcting a forgotten shift a second time never takes away the shift that followed it', async (t) => {
  const { server, punch, hours, correct } = await payroll(t)
  async function correctFirst(from, to) {
    const [{ id }] = (await hours('2027-01-06')).shifts
    const { status } = await correct({ shiftId: id, clockIn: berlin(from), clockOut: berlin(to) })
    return [status, (await hours('2027-01-06')).minutes]
  }
  await punch('06T05:00')
  await correctFirst('06T05:00', '06T07:00')
  server.clock.advance(6 * HOUR)
  await punch('06T10:00', '06T13:00')
  assert.deepEqual(await correctFirst('06T14:00', '06T15:00'), [409, 300])
  assert.deepEqual(await correctFirst('06T05:00', '06T10:00'), [204, 480])
})

test('the button clocks in and out, and pressing it again changes nothing', async (t) => {
  const { server, gym, tara } = await payroll(t)
  const press = async (direction) => (await tara.request('POST', `${gym.path}/clock`, { direction })).status
  assert.equal(await press('in'), 200)
  server.clock.advance(4.5 * HOUR)
  assert.deepEqual([await press('in'), await press('out'), await press('out')], [409, 200, 409])
  assert.equal((await tara.get(`${gym.path}/my-shifts`)).minutes, 270)
})

test('hours clocked by button can be sent back after a restore, and are paid once', async (t) => {
  const { server, gym, tara, hours } = await payroll(t)
  const press = async (direction) => (await tara.post(`${gym.path}/clock`, { direction })).scan
  const clockIn = await press('in')
  const file = await backupOf(t, server)
  server.clock.advance(4.5 * HOUR)
  const clockOut = await press('out')

  await goBackTo(server, file, { keepSignIns: true })
  assert.equal((await hours('2027-01-06')).minutes, 0)
  await gym.push([clockIn, clockOut], tara)
  assert.partialDeepStrictEqual(await hours('2027-01-06'), { minutes: 270, shifts: [{ source: 'button' }] })
})

test('the button refuses someone whose pass would be refused, and does not pretend to clock them in', async (t) => {
  const { gym, tara } = await payroll(t)
  await gym.change(tara, { freezes: [{ from: '2027-01-06', to: '2027-01-06' }] })
  const { status, body } = await tara.request('POST', `${gym.path}/clock`, { direction: 'in' })
  assert.deepEqual([status, body.error.message], [409, 'Membership inactive – frozen'])
})

test("a deleted person's hours stay, without a name", async (t) => {
  const { gym, tara, punch, report } = await payroll(t)
  await punch('04T09:00', '04T12:00')
  await gym.owner.delete(`${gym.path}/people/${tara.id}`)
  const [{ personId, name, minutes }] = await report('2027-01-04')
  assert.deepEqual([personId, name, minutes], [null, null, 180])
})

test('the hours file gives both dates and the time zone, keeps accents, and holds no formula', async (t) => {
  const { gym, tara, punch } = await payroll(t)
  await gym.change(tara, { name: '=Zoë' })
  await punch('03T22:00', '04T06:30')
  const file = await gym.owner.get(`${gym.path}/reports/hours.csv?from=2027-01-01&to=2027-01-31`)
  assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf])
  assert.match(`${file}`, /\n"'=Zoë","2027-01-03 22:00","2027-01-04 06:30","Europe\/Berlin","8:30","8.50",/)
})
