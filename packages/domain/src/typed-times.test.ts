import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCalendar } from './calendar.ts'
import { toIso } from './time.ts'
import { isSecondReading, readingsFrom, readingsOf } from './typed-times.ts'

const berlin = createCalendar('Europe/Berlin')
const inUtc = (readings) => readings.map((instant) => toIso(instant).slice(5, 16))

test('a time means two instants in the repeated autumn hour, and one at any other', () => {
  assert.deepEqual(inUtc(readingsOf(berlin, '2026-10-25', '02:00')), ['10-25T00:00', '10-25T01:00'])
  assert.deepEqual(inUtc(readingsOf(berlin, '2026-10-25', '01:59')), ['10-24T23:59'])
  assert.deepEqual(inUtc(readingsOf(berlin, '2026-10-25', '03:00')), ['10-25T02:00'])
  assert.deepEqual(inUtc(readingsOf(berlin, '2026-03-29', '02:30')), ['03-29T01:30'])
  assert.deepEqual(inUtc(readingsOf(createCalendar('Australia/Lord_Howe'), '2026-04-05', '01:45')), [
    '04-04T14:45',
    '04-04T15:15',
  ])
})

test('an end is the next time that the clock shows it, even when that reads earlier than the start', () => {
  const endAfter = (start, time) => inUtc(readingsFrom(berlin, Date.parse(start), time))
  assert.deepEqual(endAfter('2026-10-24T22:00+02:00', '23:00'), ['10-24T21:00'])
  assert.deepEqual(endAfter('2026-10-24T22:00+02:00', '02:30'), ['10-25T00:30', '10-25T01:30'])
  assert.deepEqual(endAfter('2026-10-25T02:45+02:00', '02:15'), ['10-25T01:15'])
})

test('a punch in the repeated hour is known as the first or the second', () => {
  const times = ['02:30:40+02:00', '02:00:00+01:00', '02:30:40+01:00', '03:00:00+01:00']
  assert.deepEqual(
    times.map((time) => isSecondReading(berlin, Date.parse(`2026-10-25T${time}`))),
    [false, true, true, false],
  )
})
