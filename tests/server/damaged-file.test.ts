import assert from 'node:assert/strict'
import { mkdirSync, truncateSync, utimesSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { test } from 'node:test'
import { backupOf, restoreInto } from '../support/backups.ts'
import { testGym } from '../support/gym.ts'
import { freshEnvironment, testServer } from '../support/server.ts'

test('a database file that was cut short stops the server with the way back', async (t) => {
  const server = await testServer(t)
  await server.stop()
  truncateSync(join(server.environment.GYM_DATA_DIR, 'gym.db'), 20_000)
  await assert.rejects(server.start(), /gym\.db is damaged.*restore --replace/)
})

const env = { DATABASE_URL: undefined, GYM_BACKUPS_KEPT: '0' }

test('an emptied database stops the server and names the newest backup, which brings the gym back', async (t) => {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  const backup = await backupOf(t, server)
  const older = join(dirname(backup), 'z.gymbackup')
  writeFileSync(older, '')
  utimesSync(older, 1, 1)
  await server.stop()
  truncateSync(join(server.environment.GYM_DATA_DIR, 'gym.db'))

  await assert.rejects(server.start(), /gym\.db is empty.*There is no backup/s)
  await assert.rejects(server.start({ GYM_BACKUP_DIR: dirname(backup) }), ({ message }) =>
    message.includes(`gym-attendance restore ${backup}\n`),
  )
  await restoreInto(server, backup, { keepSignIns: true })
  await server.start()
  assert.equal((await gym.pull()).people.length, 1)
})

test("a new server starts on its host's key, also after a first start that crashed", async (t) => {
  const environment = await freshEnvironment(t, env)
  writeFileSync(environment.GYM_KEY_FILE, 'ab'.repeat(32))
  mkdirSync(environment.GYM_DATA_DIR)
  writeFileSync(join(environment.GYM_DATA_DIR, 'gym.db.new'), 'half a header')
  const gym = await testGym(await testServer(t, { env: environment }))
  assert.equal((await gym.pull()).people.length, 1)
})
