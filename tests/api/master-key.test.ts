import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { test } from 'node:test'
import { readSettings } from '@gym/server/settings'
import { testGym } from '../support/gym.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'

test('each new server makes a key of its own, which only its user can read', async (t) => {
  const files = [await testServer(t), await testServer(t)].map(({ environment }) => environment.GYM_KEY_FILE)
  assert.equal(statSync(files[0]).mode & 0o777, 0o600)
  assert.notDeepEqual(readFileSync(files[0]), readFileSync(files[1]))
})

test('the key is never kept with the data, the backups or the public files', () => {
  for (const folder of ['GYM_DATA_DIR', 'GYM_BACKUP_DIR', 'GYM_WEB_DIR']) {
    assert.throws(() => readSettings({ [folder]: '/gym/', GYM_KEY_FILE: '/gym/a/../key' }), /Must be outside/)
    assert.equal(readSettings({ [folder]: '/gym', GYM_KEY_FILE: '/gym.key' }).GYM_KEY_FILE, '/gym.key')
  }
})

test('a missing, broken or wrong key stops the server and harms nothing, even after a crash', async (t) => {
  const env = await freshEnvironment(t)
  const crashed = await serverProcess(t, env)
  const gym = await testGym(crashed)
  await gym.add('Mia')
  await crashed.kill()
  const key = readFileSync(env.GYM_KEY_FILE)

  rmSync(env.GYM_KEY_FILE)
  await assert.rejects(testServer(t, { env }), /There is data, but no key/)
  assert.ok(!existsSync(env.GYM_KEY_FILE))
  writeFileSync(env.GYM_KEY_FILE, '')
  await assert.rejects(testServer(t, { env }), /is not a key/)
  writeFileSync(env.GYM_KEY_FILE, randomBytes(32).toString('hex'))
  await assert.rejects(testServer(t, { env }), /does not open this data/)

  writeFileSync(env.GYM_KEY_FILE, key)
  const { db } = (await testServer(t, { env })).context
  assert.equal((await db.selectFrom('people').select('id').execute()).length, 2)
})

test('data from a newer version is left alone', async (t) => {
  const server = await testServer(t)
  await server.context.db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: '2099' })
    .execute()
  await server.stop()
  await assert.rejects(server.start(), /newer version/)
})
