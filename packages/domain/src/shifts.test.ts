import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCalendar } from './calendar.ts'
import { flagShifts } from './shift-flags.ts'
import { minutesWorked, settleShifts } from './shifts.ts'
import { DAY, HOUR, MINUTE, SECOND } from './time.ts'

// There, the instant 0 is nine in the morning.
const calendar = createCalendar('Asia/Tokyo')

function shiftsOf(times, { now = 9 * DAY, shown = [], starts = [] } = {}) {
  const punches = times.map((at, index) => ({
    id: `${index}`,
    at,
    state: 'live',
    shown: shown[index] ?? null,
    startsShift: starts.includes(at),
  }))
  return flagShifts(settleShifts({ punches, corrections: [], leftAt: null }, now), [], calendar, now)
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
  assert.deepEqual([flagsOf([0, 12 * HOUR]), flagsOf([0, 12 * HOUR + MINUTE])], [[''], ['long']])
  assert.deepEqual(flagsOf([0, HOUR], { shown: ['in', 'out'] }), [''])
  assert.deepEqual(flagsOf([0, HOUR], { shown: ['in', 'in'] }), ['other_direction'])
})

test('a shift is paid from the minute of its clock-in to the minute of its clock-out', () => {
  const shifts = shiftsOf([50 * SECOND, 8 * HOUR + 5 * SECOND])
  assert.equal(minutesWorked(shifts, { start: 0, end: DAY }), 8 * 60)
})

test('"I am starting now" replaces the clock-out that it answers, and closes the forgotten shift there', () => {
  const start = 8 * HOUR + 1
  assert.deepEqual(spansOf([0, 8 * HOUR, start, 13 * HOUR], { starts: [start] }), [
    [0, start],
    [start, 13 * HOUR],
  ])
  assert.deepEqual(flagsOf([0, start], { starts: [start], now: start }), ['auto_closed', 'after_flagged'])
})

test('a shift is flagged if it runs through 03:00, and not if it starts or ends then', () => {
  const three = 18 * HOUR
  assert.deepEqual(flagsOf([three - MINUTE, three + MINUTE]), ['night'])
  assert.deepEqual([flagsOf([three - HOUR, three]), flagsOf([three, three + HOUR])], [[''], ['']])
})

test('each shift after a flagged one is flagged, until 16 hours pass without a punch', () => {
  const long = [0, 13 * HOUR]
  const shiftAfter = (pause) => [13 * HOUR + pause, 14 * HOUR + pause]
  assert.deepEqual(flagsOf([...long, ...shiftAfter(16 * HOUR - 1), 32 * HOUR, 33 * HOUR]), [
    'long',
    'after_flagged',
    'after_flagged',
  ])
  assert.deepEqual(flagsOf([...long, ...shiftAfter(16 * HOUR)]), ['long', ''])
})
