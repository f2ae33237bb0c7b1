import assert from 'node:assert/strict'
import { test } from 'node:test'
import { judge } from './verdict.ts'

test('a session that a scanner cached with more invitees than places admits the last of them', () => {
  const session = {
    type: 'personal',
    startsAt: 0,
    endsAt: 10,
    capacity: 1,
    invitedIds: ['ada', 'ben'],
    cancelled: false,
  }
  const verdict = judge({
    credential: { method: 'manual' },
    person: { id: 'ben', role: 'member', status: 'active', membershipEndsOn: null, freezes: [] },
    door: { mode: 'session', session, attendedAt: null, attendees: 1 },
    at: 5,
    day: '1970-01-01',
  })
  assert.deepEqual(verdict, { result: 'accepted' })
})
