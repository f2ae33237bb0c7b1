import assert from 'node:assert/strict'
import { existsSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { SECOND } from '@gym/domain/time'
import { sql } from 'kysely'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const env = { DATABASE_URL: undefined, GYM_LOG_LEVEL: 'silent' }
const healthOf = async ({ url }) => (await fetch(`${url}/health`)).status

test(
  'an idle server reports a full disk and its end, and tries the disk once in ten seconds',
  { skip: !existsSync('/dev/full') },
  async (t) => {
    const server = await testServer(t, { env })
    assert.equal(await healthOf(server), 200)
    symlinkSync('/dev/full', join(server.environment.GYM_DATA_DIR, 'health.tmp'))
    assert.equal(await healthOf(server), 200)
    server.clock.advance(10 * SECOND)
    assert.equal(await healthOf(server), 503)
    server.clock.advance(10 * SECOND)
    assert.equal(await healthOf(server), 200)
  },
)

test('a push that finds no room fails the health check at once', async (t) => {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  assert.equal(await healthOf(server), 200)
  await sql`pragma max_page_count = 1`.execute(server.context.db)
  await assert.rejects(gym.push(Array.from({ length: 200 }, () => gym.scan(gym.owner))))
  assert.equal(await healthOf(server), 503)

  await sql`pragma max_page_count = 1000000`.execute(server.context.db)
  server.clock.advance(10 * SECOND)
  assert.equal(await healthOf(server), 200)
})
