import assert from 'node:assert/strict'
import { createHmac } from 'node:crypto'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { createCalendar } from './calendar.ts'
import { signPass, verifyPass } from './pass.ts'
import { HOUR, MINUTE } from './time.ts'
import { judge } from './verdict.ts'

const gymId = '11111111-1111-4111-8111-111111111111'
const personId = '22222222-2222-4222-8222-222222222222'
const keys = [
  { version: 2, key: 'bb'.repeat(32) },
  { version: 1, key: 'aa'.repeat(32) },
]
const code = (changes = {}, key = keys[0].key) =>
  signPass({ gymId, personId, codeVersion: 3, ...changes }, key)
const mia = {
  id: personId,
  role: 'member',
  status: 'active',
  membershipEndsOn: null,
  freezes: [],
  codeVersion: 3,
  keyVersion: 2,
}
const NOW = Date.parse('2027-01-06T23:30:00Z')

function answer(text, person = mia, { enteredAt = [], timeZone = 'UTC' } = {}) {
  const credential = { method: 'pass', pass: verifyPass(text, gymId, keys) }
  const verdict = judge({
    credential,
    person,
    door: { mode: 'entry', enteredAt },
    at: NOW,
    day: createCalendar(timeZone).dayOf(NOW),
  })
  return verdict.reason ?? verdict.result
}

test('a pass ends in the first 16 hex digits of the HMAC of the rest', () => {
  const signed = `GA1.${gymId}.${personId}.3`
  assert.equal(
    code(),
    `${signed}.${createHmac('sha256', Buffer.from(keys[0].key, 'hex')).update(signed).digest('hex').slice(0, 16)}`,
  )
})

test('no altered pass and no junk is accepted', () => {
  const character = fc.constantFrom(...'0123456789abcdefABCG.- \n', '')
  const altered = fc
    .tuple(fc.nat(code().length), character, fc.nat(1))
    .map(([at, put, cut]) => code().slice(0, at) + put + code().slice(at + cut))
  fc.assert(
    fc.property(
      fc.oneof(altered, fc.string({ unit: 'binary' })),
      (text) => text === code() || verifyPass(text, gymId, keys) === null,
    ),
    { seed: 1, numRuns: 2000 },
  )
})

test('the first check that fails decides', () => {
  const suspended = { ...mia, status: 'suspended' }
  const justIn = { enteredAt: [NOW - MINUTE] }
  assert.equal(answer(code({}, 'cc'.repeat(32)), null), 'not_a_pass')
  assert.equal(answer(code({ gymId: personId }), null), 'not_a_pass')
  assert.equal(answer(code(), null), 'unknown_person')
  assert.equal(answer(code({ codeVersion: 2 }), suspended), 'old_pass')
  assert.equal(answer(code({ codeVersion: 4 }), suspended), 'new_pass')
  assert.equal(answer(code(), suspended, justIn), 'suspended')
  assert.equal(answer(code(), mia, justIn), 'duplicate')
  assert.equal(answer(code()), 'accepted')
})

test('a retired key cannot make a pass for someone on the new one', () => {
  assert.equal(answer(code({}, keys[1].key)), 'old_pass')
})

test("a membership includes its last day, in the gym's time zone", () => {
  const ending = { ...mia, membershipEndsOn: '2027-01-06' }
  assert.equal(answer(code(), ending), 'accepted')
  assert.equal(answer(code(), ending, { timeZone: 'Europe/Berlin' }), 'ended')
})

test('at exactly 10 minutes a person is accepted again', () => {
  assert.equal(answer(code(), mia, { enteredAt: [NOW - 10 * MINUTE + 1] }), 'duplicate')
  assert.equal(answer(code(), mia, { enteredAt: [NOW - 10 * MINUTE] }), 'accepted')
})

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
