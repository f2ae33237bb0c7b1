import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { sql } from 'kysely'
import { backupOf } from '../support/backups.ts'
import { tempFolder } from '../support/cleanup.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { runCommand, serverProcess } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'
import { addMembers } from '../support/sessions.ts'

const env = { DATABASE_URL: undefined, GYM_LOG_LEVEL: 'silent' }

test('a server that cannot write acknowledges nothing that it has not stored', async (t) => {
  const environment = await freshEnvironment(t, { ...env, GYM_LOG_LEVEL: 'error' })
  const server = await serverProcess(t, environment, { fileLimit: 1_500_000 })
  const gym = await testGym(server)
  const acknowledged = []
  for (let failures = 0, pushes = 0; failures < 3; pushes++) {
    assert.ok(pushes < 500, 'The disk never filled')
    const scans = Array.from({ length: 50 }, () => gym.scan(gym.owner))
    const { status } = await gym.owner.request('POST', '/sync/push', { gymId: gym.id, scans })
    if (status === 200) acknowledged.push(...scans.map(({ id }) => id))
    else failures += 1
    assert.ok([200, 500].includes(status))
  }
  assert.match((await server.kill()).stderr, /SQLITE_IOERR|SQLITE_FULL/)

  const { db } = (await testServer(t, { env: environment })).context
  const stored = await db.selectFrom('scans').select('id').execute()
  assert.ok(acknowledged.length > 0)
  assert.deepEqual(stored.map(({ id }) => id).sort(), acknowledged.sort())
})

test("a desk keeps its scans and its sign-in until the server's disk has room", async (t) => {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  const people = await addMembers(gym, 60)
  const desk = await testDevice(t, server, gym.owner)
  const allowPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(server.context.db)
  for (const { code } of people) await desk.gym.desk.scan(code)

  await allowPages(1)
  await assert.rejects(desk.gym.sync.now())
  assert.partialDeepStrictEqual(desk.gym.status.get(), { pending: 60, rejected: 0 })
  assert.equal(await gym.checkIns(), 0)
  await allowPages(1_000_000)
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 60)
})

test('a device that cannot write gives no verdict, and loses none that it gave', async (t) => {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const desk = await testDevice(t, server, gym.owner)
  const allowPages = (count) =>
    desk.databases.forEach(({ sqlite }) => sqlite.pragma(`max_page_count = ${count}`))

  allowPages(1)
  let greens = 0
  await assert.rejects(async () => {
    for (; greens < 60; greens++, server.clock.advance(10 * MINUTE)) {
      assert.equal((await desk.gym.desk.scan(mia.code)).verdict.result, 'accepted')
    }
  }, /disk is full/)
  assert.ok(greens > 0)
  assert.equal(desk.gym.status.get().pending, greens)
  assert.equal(await gym.checkIns(), 0)
  const newcomers = await addMembers(gym, 60)
  await assert.rejects(desk.gym.sync.now(), /disk is full/)

  allowPages(1_000_000)
  assert.equal((await desk.gym.desk.scan(mia.code)).verdict.result, 'accepted')
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), greens + 1)
  for (const { id } of newcomers) assert.ok(await desk.gym.people.byId(id))
})

test('a backup or a restore that runs out of room says so, and leaves nothing half done', async (t) => {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  for (let n = 0; n < 6; n++) await gym.push(Array.from({ length: 500 }, () => gym.scan(gym.owner)))
  const file = await backupOf(t, server)
  await gym.add('Mia')
  await server.stop()
  const { environment } = server
  const [folder, before] = [tempFolder(t), readdirSync(environment.GYM_DATA_DIR)]

  const backup = await runCommand(t, ['backup', folder], environment, { fileLimit: 40_000 })
  assert.deepEqual([backup.status, readdirSync(folder)], [1, []])
  assert.match(backup.stderr, /^No backup was made: EFBIG/)

  const restore = await runCommand(t, ['restore', '--replace', file], environment, { fileLimit: 500_000 })
  assert.deepEqual([restore.status, readdirSync(environment.GYM_DATA_DIR)], [1, before])
  assert.match(restore.stderr, /^Could not restore: .*disk/)
  await server.start()
  assert.equal((await gym.pull()).people.length, 2)
})
