import assert from 'node:assert/strict'
import { test } from 'node:test'
import { recordShifts } from './recorded-shifts.ts'
import { minutesWorked, settleShifts } from './shifts.ts'
import { DAY, HOUR, MINUTE, SECOND } from './time.ts'

function shiftsOf(times, { now = 9 * DAY, shown = [] } = {}) {
  const events = times.map((at, index) => ({
    id: `${index}`,
    at,
    source: 'scan',
    shown: shown[index] ?? null,
    clockJumped: false,
  }))
  return settleShifts(recordShifts(events, []).shifts, [], now)
}

const spansOf = (times, options) =>
  shiftsOf(times, options).map(({ clockIn, clockOut }) => [clockIn, clockOut])
const flagsOf = (times, options) => shiftsOf(times, options).map(({ flags }) => flags.join(' '))

test('two shift scans 3 seconds apart open one shift', () => {
  assert.deepEqual(spansOf([0, 3 * SECOND], { now: HOUR }), [[0, null]])
})

test('the 60 seconds of a double punch run from the last scan that counted, not from a duplicate', () => {
  assert.deepEqual(spansOf([0, MINUTE - 1, MINUTE]), [[0, MINUTE]])
  assert.deepEqual(spansOf([0, HOUR, HOUR + MINUTE - 1]), [[0, HOUR]])
})

test('a scan at exactly 16 hours clocks out; a moment later the shift has closed itself and a new one starts', () => {
  const late = 16 * HOUR + 1
  assert.deepEqual(flagsOf([0, 16 * HOUR]), ['long'])
  assert.deepEqual(flagsOf([0, late], { now: late }), ['auto_closed long', ''])
  assert.deepEqual(spansOf([0, late], { now: late }), [
    [0, 16 * HOUR],
    [late, null],
  ])
})

test('a shift is flagged past 12 hours, and where the scanner showed the other direction', () => {
  assert.deepEqual([flagsOf([0, 12 * HOUR]), flagsOf([0, 12 * HOUR + 1])], [[''], ['long']])
  assert.deepEqual(flagsOf([0, HOUR], { shown: ['in', 'out'] }), [''])
  assert.deepEqual(flagsOf([0, HOUR], { shown: ['in', 'in'] }), ['other_direction'])
})

test('seconds add up over a week before they are rounded to minutes', () => {
  const week = [0, 1, 2, 3, 4].flatMap((day) => [day * DAY, day * DAY + HOUR + 24 * SECOND])
  assert.equal(minutesWorked(shiftsOf(week), { start: 0, end: 7 * DAY }), 5 * 60 + 2)
})
