import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCalendar } from './calendar.ts'
import { signPass, verifyPass } from './pass.ts'
import { HOUR, MINUTE, SECOND } from './time.ts'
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

test('a freeze covers its first and its last day, and no end date means no expiry', () => {
  const frozen = (from, to) => answer(code(), { ...mia, freezes: [{ from, to }] })
  assert.deepEqual(
    [
      frozen('2027-01-06', '2027-01-09'),
      frozen('2027-01-01', '2027-01-06'),
      frozen('2027-01-07', '2027-01-09'),
      frozen('2027-01-01', '2027-01-05'),
    ],
    ['frozen', 'frozen', 'accepted', 'accepted'],
  )
  assert.equal(answer(code(), { ...mia, status: 'expired' }), 'expired')
})

function atDoor(door, { method = 'pass', person = mia, at = NOW } = {}) {
  const credential = { method, pass: method === 'pass' ? verifyPass(code(), gymId, keys) : undefined }
  return Object.values(judge({ credential, person, door, at, day: '2027-01-06' })).join(' ')
}

test('a lookup by name and a key tag obey the status and duplicate rules too', () => {
  for (const method of ['manual', 'tag']) {
    const entry = (enteredAt, person) => atDoor({ mode: 'entry', enteredAt }, { method, person })
    assert.deepEqual(
      [entry([], { ...mia, status: 'suspended' }), entry([NOW - MINUTE]), entry([])],
      ['inactive suspended', `duplicate ${NOW - MINUTE}`, 'accepted'],
    )
  }
})

const yoga = {
  type: 'group',
  startsAt: NOW,
  endsAt: NOW + HOUR,
  capacity: 2,
  invitedIds: [],
  cancelled: false,
}
const into = (terms, known = {}) => ({
  mode: 'session',
  session: { ...yoga, ...terms },
  attendedAt: null,
  attendees: 0,
  ...known,
})

test('a session takes scans from 30 minutes before its start until its end', () => {
  assert.deepEqual(
    [-30 * MINUTE - 1, -30 * MINUTE, HOUR - 1, HOUR].map((after) => atDoor(into({}), { at: NOW + after })),
    ['invalid session_not_open', 'accepted', 'accepted', 'invalid session_not_open'],
  )
})

test('a session checks status, duplicate, cancellation, window, invitation and capacity, in that order', () => {
  const uninvited = { type: 'personal', invitedIds: [gymId] }
  const over = { ...uninvited, startsAt: NOW - HOUR, endsAt: NOW }
  const cancelled = { ...over, cancelled: true }
  const full = { attendees: 2 }
  const again = { ...full, attendedAt: 5 }
  assert.deepEqual(
    [
      atDoor(into(cancelled, again), { person: { ...mia, status: 'suspended' } }),
      atDoor(into(cancelled, again)),
      atDoor(into(cancelled, full)),
      atDoor(into(over, full)),
      atDoor(into(uninvited, full)),
      atDoor(into({ ...uninvited, invitedIds: [personId] }, full)),
      atDoor(into({}, { attendees: 1 })),
    ],
    [
      'inactive suspended',
      'duplicate 5',
      'invalid session_cancelled',
      'invalid session_not_open',
      'not_invited not_invited',
      'full full',
      'accepted',
    ],
  )
})

test('"Let in anyway" passes every refusal of a known person, but counts nobody twice', () => {
  const anyway = (door) => atDoor(door, { method: 'override', person: { ...mia, status: 'suspended' } })
  const barred = { type: 'personal', invitedIds: [gymId], cancelled: true }
  assert.deepEqual(
    [
      anyway({ mode: 'entry', enteredAt: [] }),
      anyway(into(barred, { attendees: 2 })),
      anyway({ mode: 'entry', enteredAt: [NOW] }),
      anyway(into({}, { attendedAt: NOW })),
    ],
    ['accepted', 'accepted', `duplicate ${NOW}`, `duplicate ${NOW}`],
  )
})

const punch = (openSince, options) =>
  atDoor(
    { mode: 'shift', clock: { openSince, lastEventAt: openSince } },
    { person: { ...mia, role: 'staff' }, ...options },
  )

test('only staff, trainers and owners clock in, and only with their pass or their own button', () => {
  assert.deepEqual(
    ['owner', 'staff', 'trainer', 'member'].map((role) => punch(null, { person: { ...mia, role } })),
    ['accepted in', 'accepted in', 'accepted in', 'invalid not_staff'],
  )
  assert.deepEqual(
    ['button', 'manual', 'tag', 'override'].map((method) => punch(null, { method })),
    ['accepted in', ...Array(3).fill('invalid pass_required')],
  )
})

test('a shift scan is a duplicate for 60 seconds, then clocks out for 16 hours, then starts a new shift', () => {
  assert.deepEqual(
    [3 * SECOND, MINUTE - 1, MINUTE, 16 * HOUR, 16 * HOUR + 1].map((after) =>
      punch(NOW, { at: NOW + after }),
    ),
    [`duplicate ${NOW}`, `duplicate ${NOW}`, 'accepted out', 'accepted out', 'accepted in'],
  )
})
