import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { backupOf, everyRow, fillEmptyTables, restoreInto } from '../support/backups.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer, throwAwayDatabase } from '../support/server.ts'

test('a gym moves to PostgreSQL and back with every row, and its desk carries on', async (t) => {
  const postgres = await throwAwayDatabase(t)
  const server = await testServer(t, { env: { DATABASE_URL: undefined } })
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const desk = await testDevice(t, server, await gym.join('Sam', 'staff'))
  await fillEmptyTables(server.context)

  const places = [
    { DATABASE_URL: postgres },
    { DATABASE_URL: undefined, GYM_DATA_DIR: `${server.environment.GYM_DATA_DIR}-2` },
  ]
  for (const [earlier, place] of places.entries()) {
    const before = await everyRow(server.context)
    await server.stop()
    const file = await backupOf(t, server)
    Object.assign(server.environment, place)
    await restoreInto(server, file, { keepSignIns: true })
    await server.start()
    assert.deepEqual(await everyRow(server.context), before)

    server.clock.advance(20 * MINUTE)
    assert.equal((await desk.gym.desk.scan(mia.code)).verdict.result, 'accepted')
    await desk.gym.sync.now()
    assert.equal(await gym.checkIns(), earlier + 1)
  }
})
