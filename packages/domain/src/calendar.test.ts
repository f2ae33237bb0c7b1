import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { createCalendar, isTimeZone } from './calendar.ts'
import { monthOf, weekOf } from './days.ts'
import { HOUR } from './time.ts'

test("a gym's day is 23 or 25 hours long when its clocks change, even at midnight", () => {
  function hours(timeZone, day) {
    const { start, end } = createCalendar(timeZone).spanOf({ from: day, to: day })
    return (end - start) / HOUR
  }
  assert.deepEqual(
    [
      hours('Europe/Berlin', '2026-03-29'),
      hours('Europe/Berlin', '2026-10-25'),
      hours('America/Havana', '2026-03-08'),
    ],
    [23, 25, 23],
  )
})

test('in every time zone, an instant lies inside its own day and no other', async () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'))
  const hour = fc.integer({ min: Date.parse('2025-01-01') / HOUR, max: Date.parse('2030-01-01') / HOUR })
  const property = fc.property(zone, hour, (timeZone, index) => {
    const { dayOf, spanOf } = createCalendar(timeZone)
    const day = dayOf(index * HOUR)
    const { start, end } = spanOf({ from: day, to: day })
    assert.equal(day, new Date(index * HOUR).toLocaleDateString('sv', { timeZone }))
    assert.ok(dayOf(start - 1) < day && dayOf(start) === day && dayOf(end - 1) === day && dayOf(end) > day)
  })
  await fc.assert(property, { seed: 1, numRuns: 300 })
})

test('a week starts on the day that the gym chose, and a month ends on its last day', () => {
  const sunday = '2027-01-03'
  assert.deepEqual(weekOf(sunday, 1), { from: '2026-12-28', to: sunday })
  assert.deepEqual(weekOf(sunday, 7), { from: sunday, to: '2027-01-09' })
  assert.deepEqual(monthOf('2028-02-01'), { from: '2028-02-01', to: '2028-02-29' })
})

test("a gym's time zone is a place or UTC, and never an offset or an abbreviation", () => {
  const names = ['Europe/London', 'Asia/Kolkata', 'Singapore', 'UTC']
  assert.deepEqual([...names, 'BST', 'est', '+01:00', 'Mars/Olympus', ''].filter(isTimeZone), names)
})
