import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from '@gym/domain/limits'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { addMembers } from '../support/sessions.ts'

async function assertPaged(gym, kind, expected) {
  const pages = [await gym.pull()]
  while (pages.at(-1).more) pages.push(await gym.pull(gym.owner, { cursor: pages.at(-1).cursor }))
  for (const page of pages)
    assert.ok(Buffer.byteLength(JSON.stringify(page[kind])) < 1.2 * LIMITS.bytesPerPull)
  const ids = (records) => records.map(({ id }) => id).sort()
  assert.deepEqual(ids(pages.flatMap((page) => page[kind])), ids(expected))
}

test('sessions with long lists of invitees come in small pages, each once', async (t) => {
  const gym = await testGym(await testServer(t))
  const invitedIds = (await addMembers(gym, 200)).map(({ id }) => id)
  const sessions = []
  for (const hour of [10, 12, 14, 16, 18, 20]) {
    const when = { day: '2027-01-07', start: `${hour}:00`, end: `${hour}:45`, weeks: 52 }
    const plan = { title: 'Squad', type: 'personal', capacity: 200, invitedIds, ...when }
    sessions.push(...(await gym.owner.post(`${gym.path}/sessions`, plan)).sessions)
  }
  await assertPaged(gym, 'sessions', sessions)
})

test('people with long notes come in small pages, each once', async (t) => {
  const gym = await testGym(await testServer(t))
  const note = '語'.repeat(LIMITS.noteLength)
  const people = await Promise.all(Array.from({ length: 260 }, (_, n) => gym.add(`Member ${n}`, { note })))
  await assertPaged(gym, 'people', [gym.owner, ...people])
})
