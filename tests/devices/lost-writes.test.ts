import assert from 'node:assert/strict'
import { cpSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { DAY, HOUR } from '@gym/domain/time'
import { apiClient } from '../support/api.ts'
import { tempFolder } from '../support/cleanup.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'

const ON_SQLITE = { DATABASE_URL: undefined, GYM_LOG_LEVEL: 'silent' }

async function gymWithDesk(t, env = ON_SQLITE) {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  const mia = await gym.join('Mia')
  const desk = await testDevice(t, server, await gym.join('Sam', 'staff'))
  async function upload({ code }) {
    server.clock.advance(HOUR)
    await desk.gym.desk.scan(code)
    await desk.gym.sync.upload()
  }
  return { server, gym, mia, desk, upload }
}

async function restart(server, meanwhile = () => {}) {
  await server.stop()
  meanwhile()
  await server.start()
}

/** Copies the data folder from under the running server, and gives the way to put it back. */
function snapshot(t, server) {
  const [folder, copy] = [server.environment.GYM_DATA_DIR, tempFolder(t)]
  cpSync(folder, copy, { recursive: true, filter: (path) => !path.includes('backups') })
  return () =>
    restart(server, () => {
      rmSync(folder, { recursive: true })
      cpSync(copy, folder, { recursive: true })
    })
}

async function lossesTold({ owner, path }) {
  const trail = await owner.get(`${path}/reports/audit?from=2027-01-06&to=2027-01-06`)
  const changes = Object.values(trail).find(Array.isArray)
  return changes.filter(({ action }) => action === 'changes_lost').map(({ to }) => to)
}

async function overtake(gym) {
  for (let n = 0; n < 10; n++) await gym.add(`Newcomer ${n}`)
}

test('a data folder put back gets its scans again, and the owner is told since when to redo changes', async (t) => {
  const { server, gym, mia, desk, upload } = await gymWithDesk(t)
  await upload(mia)
  const since = server.clock.iso()
  const putBack = snapshot(t, server)
  const ben = await gym.add('Ben')
  await desk.gym.sync.now()
  await upload(ben)
  await desk.gym.sync.now()
  server.clock.advance(HOUR)

  await putBack()
  await overtake(gym)
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 2)
  assert.deepEqual(await lossesTold(gym), [since])
  assert.equal((await gym.owner.get(`${gym.path}/dashboard`)).lostSince, since)
  server.clock.advance(7 * DAY + 1)
  assert.equal((await gym.owner.get(`${gym.path}/dashboard`)).lostSince, undefined)
})

for (const next of ['pull', 'push']) {
  test(`a loss shows at the next ${next} of a device whose last contact was a push`, async (t) => {
    const { server, gym, mia, desk, upload } = await gymWithDesk(t)
    const putBack = snapshot(t, server)
    await upload(mia)
    await desk.restart()

    await putBack()
    await overtake(gym)
    if (next === 'push') await upload(mia)
    await desk.gym.sync.now()
    assert.equal(await gym.checkIns(), next === 'push' ? 2 : 1)
    assert.equal((await lossesTold(gym)).length, 1)
  })
}

test('a loss counts once, in the gym that had it, and again if the folder is put back again', async (t) => {
  const { server, gym, mia, desk, upload } = await gymWithDesk(t)
  const idle = await testGym(server)
  const since = server.clock.iso()
  const putBack = snapshot(t, server)
  await restart(server)
  await upload(mia)
  await restart(server)
  await upload(mia)
  const [{ cursor }, idlePage] = [await gym.pull(), await idle.pull()]

  await putBack()
  await Promise.all([gym.pull(gym.owner, { cursor }), gym.pull(gym.owner, { cursor })])
  await gym.pull(gym.owner, { cursor })
  await desk.gym.sync.now()
  assert.deepEqual(await lossesTold(gym), [since])
  assert.equal((await idle.pull(idle.owner, { cursor: idlePage.cursor })).reset, false)

  await putBack()
  await desk.gym.sync.now()
  assert.deepEqual(await lossesTold(gym), [since])
  assert.equal(await gym.checkIns(), 2)
})

test('restarts lose nothing, however long a device was away', async (t) => {
  const { server, gym, mia, desk, upload } = await gymWithDesk(t, {})
  const { cursor, epoch } = await gym.pull()
  for (let n = 0; n < 2; n++) {
    await restart(server)
    await upload(mia)
  }
  await desk.gym.sync.now()
  assert.partialDeepStrictEqual(await gym.pull(gym.owner, { cursor }), { epoch, reset: false })
})

test('a cursor of the first release goes on, and a made-up one proves no loss', async (t) => {
  const { gym, mia } = await gymWithDesk(t, {})
  const { cursor, epoch } = await gym.pull(mia)
  const parts = cursor.split('.')
  const released = parts.slice(0, 6)
  assert.equal((await gym.pull(mia, { cursor: released.join('.') })).reset, false)

  const madeUp = [released.with(5, '999'), parts.with(6, 'abc'), parts.with(7, 'abc'), parts.with(8, '999')]
  for (const each of madeUp) assert.equal((await gym.pull(mia, { cursor: each.join('.') })).epoch, epoch)
  assert.equal((await gym.push([gym.scan({ id: crypto.randomUUID() })]))[0].status, 'rejected')
})

test('a kill is no loss, but a kill and a flipped bit in the log of writes is one', async (t) => {
  const environment = await freshEnvironment(t, { DATABASE_URL: undefined })
  const wal = join(environment.GYM_DATA_DIR, 'gym.db-wal')
  let server = await serverProcess(t, environment)
  const gym = await testGym(server)
  const ben = await gym.add('Ben')
  const middle = statSync(wal).size + 1000
  const { epoch } = await gym.pull()
  const { mark } = await gym.owner.post('/sync/push', { gymId: gym.id, scans: [gym.scan(ben)] })
  async function epochAfterKill(damage) {
    await server.kill()
    damage?.()
    server = await serverProcess(t, environment)
    return (await gym.pull(apiClient(server.url, gym.owner.tokens), { mark })).epoch
  }

  assert.equal(await epochAfterKill(), epoch)
  const flipBit = () => {
    const bytes = readFileSync(wal)
    bytes[middle] ^= 1
    writeFileSync(wal, bytes)
  }
  assert.notEqual(await epochAfterKill(flipBit), epoch)
  await server.kill('SIGTERM')
  assert.match(server.stdout + server.stderr, /Acknowledged writes were lost/)
})
