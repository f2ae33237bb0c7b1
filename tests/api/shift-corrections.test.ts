import assert from 'node:assert/strict'
import { test } from 'node:test'
import Papa from 'papaparse'
import { testGym } from '../support/gym.ts'
import { berlin, payroll } from '../support/payroll.ts'

async function fileOf({ owner, path }, from, to) {
  const file = await owner.get(`${path}/reports/hours.csv?from=${from}&to=${to}`)
  return Papa.parse(`${file}`.trim(), { header: true }).data
}

test('correcting an auto-closed shift and adding another that day raises no flag', async (t) => {
  const { work, waitUntil, january, change, correct, rows } = await payroll(t)
  await work('07T08:00')
  waitUntil('09T09:00')
  await change((await january()).shifts[0], { clockOut: berlin('07T12:00') })
  await correct({ clockIn: berlin('07T16:00'), clockOut: berlin('07T21:00') })
  assert.deepEqual(await rows(), ['240', '300'])
})

test('scans that arrive after a correction flag it until the owner checks or corrects it again', async (t) => {
  const { work, punch, waitUntil, january, change, looksRight, rows } = await payroll(t)
  const shift = async () => (await january()).shifts[0]
  await work('07T08:00')
  waitUntil('07T18:00')
  await change(await shift(), { clockOut: berlin('07T12:00') })
  await punch('07T12:30')
  assert.deepEqual(await rows(), ['240 scanned_since'])
  await looksRight(await shift())
  assert.deepEqual(await rows(), ['240'])
  await punch('07T12:29:30')
  assert.deepEqual(await rows(), ['240 scanned_since'])
  await change(await shift(), { clockOut: berlin('07T12:15') })
  assert.deepEqual(await rows(), ['255'])
})

test('a new start leaves an end in the repeated autumn hour alone, and the file says which it is', async (t) => {
  const { gym, punch, hours, change } = await payroll(t)
  await punch('2026-10-24T22:00:00+02:00', '2026-10-25T02:30:00+01:00')
  await change((await hours('2026-10-24')).shifts[0], { clockIn: '2026-10-24T21:00:00+02:00' })
  assert.partialDeepStrictEqual(await fileOf(gym, '2026-10-24', '2026-10-25'), [
    {
      'Clock in offset': 'UTC+2:00',
      'Clock out': '2026-10-25 02:30',
      'Clock out offset': 'UTC+1:00',
      'Hours in range (h:mm)': '6:30',
    },
  ])
})

test("an open shift's start can be corrected, and the next punch still ends it", async (t) => {
  const { tara, work, waitUntil, january, change, clockOf, rows } = await payroll(t)
  const shift = async () => (await january()).shifts[0]
  await work('07T09:40')
  waitUntil('07T11:00')
  assert.equal((await change(await shift(), { clockIn: berlin('07T11:01') })).status, 400)
  await change(await shift(), { clockIn: berlin('07T09:00') })
  const nine = '2027-01-07T08:00:00.000Z'
  assert.partialDeepStrictEqual(await shift(), { clockIn: nine, clockOut: null })
  assert.equal((await clockOf(tara)).openSince, nine)

  await work('07T17:00 out')
  assert.deepEqual(await rows(), ['480'])
  await change(await shift(), { clockOut: berlin('07T16:00') })
  assert.deepEqual(await rows(), ['420'])
  assert.equal((await shift()).correction.original.clockIn, '2027-01-07T08:40:00.000Z')
})

test('a corrected start does not vouch for a clock-out that never comes, or comes late', async (t) => {
  const { work, punch, waitUntil, january, change, rows } = await payroll(t)
  await work('07T09:40')
  await change((await january()).shifts[0], { clockIn: berlin('07T09:00') })
  waitUntil('09T09:00')
  assert.deepEqual(await rows(), ['960 auto_closed long'])
  await punch('07T20:00')
  assert.deepEqual(await rows(), ['660 arrived_late'])
})

test('an open shift can be removed without any time, and the next punch clocks in', async (t) => {
  const { work, waitUntil, january, change, rows } = await payroll(t)
  await work('07T08:00')
  waitUntil('07T08:30')
  await change((await january()).shifts[0], { removed: true })
  await work('07T09:00 in', '07T17:00 out')
  assert.deepEqual(await rows(), ['0', '480'])
})

async function deletedAtWork(t) {
  const office = await payroll(t)
  await office.work('07T09:00')
  office.waitUntil('07T17:00')
  await office.gym.owner.delete(`${office.gym.path}/people/${office.tara.id}`)
  assert.deepEqual(await office.rows(), ['480 auto_closed'])
  return office
}

test("a deleted person's auto-closed shift can be corrected", async (t) => {
  const { january, change, rows } = await deletedAtWork(t)
  await change((await january()).shifts[0], { clockOut: berlin('07T11:00') })
  assert.deepEqual(await rows(), ['120'])
})

test("a deleted person's late clock-out counts, without a name", async (t) => {
  const { gym, tara, punch, january } = await deletedAtWork(t)
  await punch('07T11:00')
  assert.partialDeepStrictEqual(await january(), {
    personId: null,
    name: null,
    minutes: 120,
    shifts: [{ autoClosed: false, flags: ['arrived_late'] }],
  })
  assert.deepEqual(
    (await gym.pull()).scans.map(({ personId }) => personId),
    [null, null],
  )
  assert.ok(!JSON.stringify(await january()).includes(tara.id))
})

test('the reason for an added punch is in the file, until its person is deleted', async (t) => {
  const { gym, tara, addPunch } = await payroll(t)
  const punches = async () => (await fileOf(gym, '2027-01-06', '2027-01-06'))[0].Punches
  const withoutReason = 'in 2027-01-06 08:00 by Olga Owner, arrived 2027-01-06 09:00'
  await addPunch('06T08:00')
  assert.equal(await punches(), `${withoutReason} (Missed)`)
  await gym.owner.delete(`${gym.path}/people/${tara.id}`)
  assert.equal(await punches(), withoutReason)
})

test('rows are whole minutes of the clock, add up to the total, and say where the range cuts them', async (t) => {
  const { gym, work, hours } = await payroll(t)
  await work('06T22:00:50', '07T01:00:40', '07T09:00:50', '07T17:00:05', '07T23:00:10', '08T02:00:00')
  const { minutes, shifts } = await hours('2027-01-07')
  assert.deepEqual(
    [minutes, ...shifts.map((shift) => [shift.minutes, shift.cut])],
    [600, [60, 'start'], [480, null], [60, 'end']],
  )
  assert.deepEqual(
    (await fileOf(gym, '2027-01-07', '2027-01-07')).map((row) => [
      row['Hours in range (h:mm)'],
      row['Cut at the edge'],
    ]),
    [
      ['1:00', 'Began before the range'],
      ['8:00', ''],
      ['1:00', 'Ends after the range'],
    ],
  )
})

test("another gym's owner reaches neither a shift nor an added punch", async (t) => {
  const { server, addPunch, january } = await payroll(t)
  await addPunch('06T08:00')
  const [{ id, clockIn, clockOut }] = (await january()).shifts
  const { owner, path } = await testGym(server)
  for (const [method, address, body] of [
    ['PATCH', `shifts/${id}`, { removed: true, reason: 'Mine' }],
    ['PUT', `shifts/${id}/check`, { clockIn, clockOut }],
    ['DELETE', `shifts/${id}/check`],
    ['DELETE', `punches/${id}`],
  ]) {
    assert.equal((await owner.request(method, `${path}/${address}`, body)).status, 404, address)
  }
})
