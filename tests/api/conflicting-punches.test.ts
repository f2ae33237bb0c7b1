import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

async function gymWithSam(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const sam = await gym.add('Sam Staff', { role: 'staff' })
  const days = 'from=2027-01-06&to=2027-01-07'
  return {
    server,
    gym,
    sam,
    listed: async () => (await gym.owner.get(`${gym.path}/reports/scans?list=conflicts&${days}`)).rows,
    hours: async () => (await gym.owner.get(`${gym.path}/reports/hours?${days}`)).people[0],
    review: ({ id }, review) => gym.owner.post(`${gym.path}/scans/${id}/review`, { review }),
  }
}

test('a punch in Conflicts gives the hours that approving and dismissing it then pay', async (t) => {
  const { server, gym, sam, listed, hours, review } = await gymWithSam(t)
  await gym.push([gym.scan(sam, { mode: 'shift' })])
  server.clock.advance(HOUR)
  await gym.change(sam, { status: 'suspended' })
  server.clock.advance(3 * HOUR)
  const clockOut = gym.scan(sam, { mode: 'shift' })
  await gym.push([gym.scan(sam, { scannedAt: server.clock.iso(-HOUR) }), clockOut])
  // Without its clock-out the shift has no length yet, which is not the same as no pay.
  assert.deepEqual((await listed())[0].paidMinutes, { approved: 4 * 60, dismissed: null })
  server.clock.advance(20 * HOUR)

  const eitherWay = [{ approved: 4 * 60, dismissed: 16 * 60 }, null]
  const { rows: waiting } = await gym.owner.get(`${gym.path}/reports/conflicts`)
  assert.deepEqual(
    waiting.map(({ paidMinutes }) => paidMinutes),
    eitherWay,
  )
  for (const decision of ['approved', 'dismissed']) {
    await review(clockOut, decision)
    assert.equal((await hours()).minutes, eitherWay[0][decision])
    assert.deepEqual(
      (await listed()).map(({ paidMinutes }) => paidMinutes),
      eitherWay,
    )
  }
})

test('a punch dated in the future cannot be approved before its time, and so clocks nobody out', async (t) => {
  const { server, gym, sam, hours, review } = await gymWithSam(t)
  const early = gym.scan(sam, { mode: 'shift', scannedAt: server.clock.iso(4 * HOUR) })
  await gym.push([gym.scan(sam, { mode: 'shift' }), early])
  server.clock.advance(HOUR)

  const refusal = await gym.owner.request('POST', `${gym.path}/scans/${early.id}/review`, {
    review: 'approved',
  })
  assert.deepEqual([refusal.status, refusal.body.error.code], [409, 'not_yet'])
  assert.equal((await hours()).openSince, server.clock.iso(-HOUR))

  server.clock.advance(4 * HOUR)
  await review(early, 'approved')
  assert.equal((await hours()).minutes, 4 * 60)
})
