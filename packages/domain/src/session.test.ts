import assert from 'node:assert/strict'
import { test } from 'node:test'
import { seriesOf, sessionStatus } from './session.ts'

test('a session is live from its start and done at its end, unless it was cancelled', () => {
  const session = { startsAt: 1000, endsAt: 2000, cancelled: false }
  const times = [999, 1000, 1999, 2000]
  assert.deepEqual(
    times.map((at) => sessionStatus(session, at)),
    ['scheduled', 'live', 'live', 'done'],
  )
  assert.ok(times.every((at) => sessionStatus({ ...session, cancelled: true }, at) === 'cancelled'))
})

test("a series is one trainer's sessions of one type and title, in any letter case", () => {
  const yoga = { trainerId: 'tara', type: 'group', title: 'Übung' }
  const others = [{ title: 'üBUNG' }, { title: 'Übung 2' }, { type: 'personal' }, { trainerId: 'theo' }]
  assert.deepEqual(
    others.map((change) => seriesOf({ ...yoga, ...change }) === seriesOf(yoga)),
    [true, false, false, false],
  )
})
