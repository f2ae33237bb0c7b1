import assert from 'node:assert/strict'
import { test } from 'node:test'
import { apiClient } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('a process that starts and restarts beside a busy one is never taken for a loss', async (t) => {
  const first = await testServer(t)
  const gym = await testGym(first)
  const mia = await gym.add('Mia')
  const second = await testServer(t, { clock: first.clock, env: first.environment })
  const start = await gym.pull()
  let { cursor } = start
  let mark

  async function syncWith({ url }) {
    const api = apiClient(url, gym.owner.tokens)
    ;({ mark } = await api.post('/sync/push', { gymId: gym.id, scans: [gym.scan(mia)], mark }))
    const page = await gym.pull(api, { cursor, mark })
    assert.partialDeepStrictEqual(page, { epoch: start.epoch, reset: false })
    cursor = page.cursor
  }
  for (let round = 0; round < 3; round++) {
    await second.stop()
    await Promise.all([second.start(), syncWith(first), syncWith(first)])
    await syncWith(second)
    await syncWith(first)
  }
})

test('a process starts while another is in the middle of a long write to one gym', async (t) => {
  const first = await testServer(t)
  const [busy, idle] = [await testGym(first), await testGym(first)]
  const { db, engine } = first.context

  await db.transaction().execute(async (importing) => {
    await engine.allowLongWork(importing)
    await importing.updateTable('gyms').set({ name: 'Importing' }).where('id', '=', busy.id).execute()
    await testServer(t, { clock: first.clock, env: first.environment })
  })
  const restarted = await db.selectFrom('gyms').select('id').where('restartedAfter', 'is not', null).execute()
  assert.deepEqual(restarted, [{ id: idle.id }])
})
