import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, toIso } from '@gym/domain/time'
import Papa from 'papaparse'
import { berlin, payroll } from '../support/payroll.ts'

/** 08-12 and 16-21 on two days, without the first 12:00, and with what the scanner showed. */
const SWAPPED = [
  '07T08:00 in',
  '07T16:00 out',
  '07T21:00 in',
  '08T08:00 out',
  '08T12:00 in',
  '08T16:00 out',
  '08T21:00 in',
]
const AS_SWAPPED = ['480', '660 night', '240 after_flagged', '960 auto_closed long after_flagged']

async function swapped(t) {
  const office = await payroll(t)
  await office.work(...SWAPPED)
  office.waitUntil('10T09:00')
  return office
}

test('a missed punch is flagged, and the totals and both files say how much is unchecked', async (t) => {
  const { gym, tara, rows, january } = await swapped(t)
  assert.deepEqual(await rows(), AS_SWAPPED)
  const totals = { minutes: 39 * 60, uncheckedMinutes: 31 * 60 }
  assert.partialDeepStrictEqual(await january(), { ...totals, flagged: 3 })
  assert.partialDeepStrictEqual(await tara.get(`${gym.path}/my-shifts`), totals)

  async function unchecked(per) {
    const file = await gym.owner.get(`${gym.path}/reports/hours.csv?from=2027-01-01&to=2027-01-31&per=${per}`)
    return Papa.parse(`${file}`.trim(), { header: true }).data.map((row) => row['Of which unchecked (h:mm)'])
  }
  assert.deepEqual(await unchecked('person'), ['31:00'])
  assert.deepEqual(await unchecked('shift'), ['0:00', '11:00', '4:00', '16:00'])
})

test('adding the missed punch pairs the rest up again, and it can be taken back', async (t) => {
  const { gym, rows, january, addPunch } = await swapped(t)
  const { punch } = (await addPunch('07T12:00')).body
  assert.deepEqual(await rows(), ['240', '300', '240', '300'])
  const [scanned, added] = (await january()).shifts[0].punches
  assert.partialDeepStrictEqual(added, {
    id: punch.id,
    kind: 'out',
    source: 'owner',
    by: 'Olga Owner',
    reason: 'Missed',
  })

  const remove = async ({ id }) => (await gym.owner.request('DELETE', `${gym.path}/punches/${id}`)).status
  assert.deepEqual([await remove(scanned), await remove(added)], [404, 204])
  assert.deepEqual(await rows(), AS_SWAPPED)
  const audit = await gym.owner.get(`${gym.path}/reports/audit?from=2027-01-10&to=2027-01-10`)
  assert.deepEqual(
    audit.rows.map(({ action }) => action),
    ['punch_removed', 'punch_added'],
  )
})

test("an added punch puts the person's clock right for the scanners", async (t) => {
  const { tara, work, addPunch, clockOf } = await payroll(t)
  await work('07T08:00', '07T16:00')
  await addPunch('07T12:00')
  assert.equal((await clockOf(tara)).openSince, '2027-01-07T15:00:00.000Z')
})

test('a punch cannot be added twice, in the future, or for a member', async (t) => {
  const { gym, addPunch, report } = await payroll(t)
  const mia = await gym.add('Mia')
  const status = async (...which) => (await addPunch(...which)).status
  assert.deepEqual(
    [await status('06T08:00'), await status('06T08:00'), await status('06T09:01')],
    [200, 409, 400],
  )
  const shift = { clockIn: berlin('05T08:00'), clockOut: berlin('05T12:00'), reason: 'Forgot' }
  const refusals = [
    await addPunch('05T08:00', mia),
    await gym.owner.request('POST', `${gym.path}/people/${mia.id}/shifts`, shift),
  ]
  assert.deepEqual(
    refusals.map(({ body }) => body.error.code),
    ['not_staff', 'not_staff'],
  )
  assert.deepEqual(await report('2027-01-05'), [])
})

test('someone who has since become a member can still be paid for their time as staff', async (t) => {
  const { gym, tara, waitUntil, correct, rows } = await payroll(t)
  waitUntil('08T09:00')
  await gym.change(tara, { role: 'member' })
  await correct({ clockIn: berlin('07T08:00'), clockOut: berlin('07T12:00') })
  assert.deepEqual(await rows(), ['240'])
})

test('correcting a swapped shift leaves those after it flagged', async (t) => {
  const { rows, january, change } = await swapped(t)
  await change((await january()).shifts[1], { removed: true })
  assert.deepEqual(await rows(), ['480', '0', ...AS_SWAPPED.slice(2)])
})

test('"I am starting now" closes the forgotten shift there, whichever scan arrives first', async (t) => {
  const { gym, scanAt, work, waitUntil, rows, addPunch } = await payroll(t)
  await work('07T08:00 in')
  waitUntil('07T16:01')
  await gym.push([scanAt('07T16:00:02', { direction: 'in', startsShift: true })])
  const [answered] = await gym.push([scanAt('07T16:00', { direction: 'out' })])
  await work('07T21:00 out')
  assert.deepEqual([answered.outcome, await rows()], ['duplicate', ['480 auto_closed', '300 after_flagged']])
  await addPunch('07T12:00')
  assert.deepEqual(await rows(), ['240', '300'])
})

test('the button starts a shift over a forgotten one only when told to', async (t) => {
  const { gym, tara, work, waitUntil, clockOf } = await payroll(t)
  await work('07T08:00')
  waitUntil('07T16:00')
  const press = async (body) => (await tara.request('POST', `${gym.path}/clock`, body)).status
  assert.equal(await press({ direction: 'in' }), 409)
  assert.equal(await press({ direction: 'out', startsShift: true }), 400)
  assert.equal(await press({ direction: 'in', startsShift: true }), 200)
  assert.equal((await clockOf(tara)).openSince, '2027-01-07T15:00:00.000Z')
})

test('a day is paired and flagged alike in any range, however long ago the last break was', async (t) => {
  const { gym, tara, hours, report } = await payroll(t)
  const first = Date.parse('2026-11-01T21:00:00+01:00')
  const times = Array.from({ length: 121 }, (_, index) => toIso(first + (index * DAY) / 2))
  await gym.push(times.map((scannedAt) => gym.scan(tara, { mode: 'shift', scannedAt })))
  const [{ shifts }] = await report('2026-11-01', '2026-12-31')
  for (const day of [27, 28, 29]) {
    const [, startedThatDay] = (await hours(`2026-12-${day}`)).shifts
    const { id, flags } = shifts[29 + day]
    assert.deepEqual([startedThatDay.id, startedThatDay.flags], [id, flags])
  }
})
