import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, MINUTE } from '@gym/domain/time'
import * as fc from 'fast-check'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('any order, batching and repetition of the same uploads gives the same count', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const inOneOfTwoVisits = fc.oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 200, max: 240 }))
  const property = fc.asyncProperty(
    fc.array(inOneOfTwoVisits, { minLength: 10, maxLength: 20 }),
    fc.integer({ min: 1, max: 5 }),
    async (minutesAgo, batch) => {
      const [mia, before] = [await gym.add('Mia'), await gym.checkIns()]
      const scans = minutesAgo.map((ago) => gym.scan(mia, { scannedAt: server.clock.iso(-ago * MINUTE) }))
      for (let sent = 0; sent < scans.length; sent += batch) await gym.push(scans.slice(sent, sent + batch))
      await gym.push(scans)
      const counted = minutesAgo
        .toSorted((a, b) => b - a)
        .reduce((kept, ago) => (kept.at(-1) - ago < 10 ? kept : [...kept, ago]), [])
      assert.equal((await gym.checkIns()) - before, counted.length)
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 30 })
})

test('a bad record is rejected by name, and the rest are stored', async (t) => {
  const gym = await testGym(await testServer(t))
  const [ada, ben] = [await gym.add('Ada'), await gym.add('Ben')]
  const outcomes = await gym.push([
    gym.scan(ada),
    gym.scan(ada, { scannedAt: 'noon' }),
    null,
    gym.scan({ id: gym.id }),
    gym.scan(ben),
  ])
  assert.deepEqual(
    outcomes.map(({ status, problem }) => problem?.split(':')[0] ?? status),
    ['stored', 'scannedAt', 'record', 'personId', 'stored'],
  )
  assert.equal(await gym.checkIns(), 2)
})

test('a malformed body gets a 4xx that names the field', async (t) => {
  const gym = await testGym(await testServer(t))
  for (const [path, body, field] of [
    ['/gyms', { name: 'X', timeZone: 'Mars/Olympus' }, 'timeZone'],
    [`${gym.path}/people`, { name: ' ', role: 'member' }, 'name'],
    [`${gym.path}/people`, { name: 'A', role: 'member', membershipEndsOn: '2027-02-30' }, 'membershipEndsOn'],
    ['/sync/push', { gymId: gym.id, scans: Array(501).fill({}) }, 'scans'],
    ['/auth/sign-up', 'text', 'body'],
  ]) {
    const answer = await gym.owner.request('POST', path, body)
    assert.deepEqual([answer.status, Object.keys(answer.body.error.fields)], [400, [field]])
  }
})

test('the dashboard compares today with yesterday up to the same minute', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  server.clock.advance(5 * MINUTE)
  for (const offset of [0, -DAY - 60 * MINUTE, -DAY - MINUTE, -DAY + MINUTE]) {
    await gym.push([gym.scan(await gym.add('Mia'), { scannedAt: server.clock.iso(offset) })])
  }
  const { day, week } = await gym.owner.get(`${gym.path}/dashboard`)
  assert.deepEqual([day.count, day.before, day.bars[9], week.bars], [1, 2, 1, [0, 3, 1, 0, 0, 0, 0]])
})
