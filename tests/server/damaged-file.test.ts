import assert from 'node:assert/strict'
import { truncateSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { testServer } from '../support/server.ts'

test('a database file that was cut short stops the server with the way back', async (t) => {
  const server = await testServer(t)
  await server.stop()
  truncateSync(join(server.environment.GYM_DATA_DIR, 'gym.db'), 20_000)
  await assert.rejects(server.start(), /gym\.db is damaged.*restore --replace/)
})
