import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { openDevice } from '@gym/client/device'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { databasesIn } from '../support/node-database.ts'
import { colourOf, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const PAGE = 4096

/** An offline desk on which a photo and `count` scans wait. */
async function busyDesk(t, count = 3) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const desk = await testDevice(t, server, gym.owner)
  desk.network.set('down')
  await desk.gym.photos.set(mia.id, photoOf(RED))
  const scans = Array.from({ length: count }, () => gym.scan(mia))
  await desk.gym.local.push(scans.map((event) => ({ kind: 'scan', event })))
  const name = [...desk.databases.keys()].find((each) => each.startsWith('gym-'))
  const fileOf = (database = name) => join(desk.folder, `${database}.db`)

  /** Flips a bit in the leaves of a table that `pick` chooses, or in the header. Answers how many rows they held. */
  function damage(table, { database = name, pick = (leaves) => leaves } = {}) {
    const { sqlite } = desk.databases.get(database)
    const leaves = sqlite.prepare("select pageno, ncell from dbstat where name = ? and pagetype = 'leaf'")
    const pages = table === 'header' ? [{ pageno: 1, ncell: 0 }] : pick(leaves.all(table))
    sqlite.pragma('wal_checkpoint(truncate)')
    const bytes = readFileSync(fileOf(database))
    for (const { pageno } of pages) bytes[(pageno - 1) * PAGE + 200] ^= 1
    writeFileSync(fileOf(database), bytes)
    sqlite.pragma('shrink_memory')
    return pages.reduce((sum, { ncell }) => sum + ncell, 0)
  }

  /** Meets the damage in the middle of use, and waits for the mended gym. */
  async function stumble(work = () => desk.gym.people.byId(mia.id)) {
    const before = desk.gym
    await assert.rejects(work(), /repairing its data/)
    await until(() => desk.gym !== before)
  }

  async function stored(sql) {
    const database = await databasesIn(desk.folder, desk.key).openDatabase(name)
    return database.read(sql).finally(database.close)
  }

  const waiting = () => [desk.gym.status.get().pending, desk.gym.status.get().unsentPhotos]
  const saysLost = () => desk.gym.loss.state.get().isDue
  return { gym, mia, desk, name, fileOf, damage, stumble, stored, waiting, saysLost }
}

const CACHED = "select id from people union all select name from facts where name in ('keys', 'me')"

test('a cache that is damaged in use is rebuilt, and all that waited goes up', async (t) => {
  const { gym, mia, desk, damage, stumble, waiting, saysLost } = await busyDesk(t)
  damage('people')
  await stumble(() => desk.gym.desk.scan(mia.code))
  assert.deepEqual([waiting(), saysLost()], [[3, 1], false])
  assert.equal(colourOf(await desk.gym.photos.of(mia.id)), RED)

  desk.network.set('up')
  await desk.device.syncNow()
  assert.deepEqual(waiting(), [0, 0])
  assert.equal((await gym.pull()).scans.length, 3)
  assert.equal((await desk.gym.people.byId(mia.id)).name, 'Mia')
})

for (const table of ['facts', 'outbox_pending']) {
  test(`damage to ${table} that is found at opening loses no scan`, async (t) => {
    const { desk, damage, waiting, saysLost } = await busyDesk(t)
    damage(table)
    await desk.restart()
    assert.deepEqual([waiting(), saysLost()], [[3, 1], false])
  })
}

for (const [pages, pick] of Object.entries({
  'the first page': (leaves) => leaves.slice(0, 1),
  'the last page': (leaves) => leaves.slice(-1),
  'every other page': (leaves) => leaves.filter((_, index) => index % 2),
  'a long run of pages': (leaves) => leaves.slice(1, -1),
})) {
  test(`damage to ${pages} of the outbox costs only the scans there, and the desk is told`, async (t) => {
    const { desk, damage, waiting, saysLost } = await busyDesk(t, 300)
    const lost = damage('outbox', { pick })
    await desk.restart()
    assert.ok(lost > 0)
    assert.deepEqual([waiting(), saysLost()], [[300 - lost, 1], true])
  })
}

test('a gym with a damaged header starts afresh, and says so until that is dismissed', async (t) => {
  const { gym, desk, damage, waiting, saysLost } = await busyDesk(t)
  damage('header')
  await desk.restart()
  assert.deepEqual(waiting(), [0, 0])
  desk.network.set('up')
  await desk.device.signOut()
  await desk.signIn(gym.owner)
  assert.equal(saysLost(), true)
  await desk.gym.loss.dismiss()
  await desk.restart()
  assert.equal(saysLost(), false)
})

test('a kiosk whose lock was damaged stays locked, with the same PIN', async (t) => {
  const { desk, damage } = await busyDesk(t)
  desk.network.set('up')
  await desk.device.startKiosk('2580')
  damage('header')
  await desk.restart()
  assert.equal(desk.gym.kiosk.state.get().mode, 'locked')
  await assert.rejects(desk.gym.kiosk.unlock('1111'), /Wrong PIN/)
  await desk.gym.kiosk.unlock('2580')
  await desk.device.signOut()
  assert.equal(desk.keychain.size, 0)
})

for (const table of ['people', 'outbox', 'facts']) {
  test(`sign-out that meets damage to ${table} leaves no cache and no key`, async (t) => {
    const { desk, damage, stored } = await busyDesk(t)
    damage(table)
    await desk.device.signOut()
    assert.deepEqual([await stored(CACHED), desk.keychain.size], [[], 0])
    assert.equal((await stored('select id from outbox')).length, table === 'outbox' ? 0 : 3)
  })
}

for (const table of ['facts', 'header']) {
  test(`a device that loses its own ${table} signs out, and the next sign-in finds what waited`, async (t) => {
    const { gym, desk, damage, stored } = await busyDesk(t)
    damage(table, { database: 'device' })
    await desk.restart()
    assert.equal(desk.device.state.get().wasSignedOut, true)
    assert.deepEqual([await stored(CACHED), desk.keychain.size], [[], 0])
    desk.network.set('up')
    await desk.signIn(gym.owner)
    assert.equal((await gym.pull()).scans.length, 3)
  })
}

test('a device whose own facts are damaged in use writes them again', async (t) => {
  const { desk, damage, waiting } = await busyDesk(t)
  damage('facts', { database: 'device' })
  await desk.device.setPreference('muted', true)
  await desk.restart()
  assert.deepEqual([desk.device.state.get().preferences, waiting()], [{ muted: true }, [3, 1]])
})

test('a crash or a full disk at any step of the repair loses nothing more', async (t) => {
  const { desk, name, fileOf, damage, waiting, saysLost } = await busyDesk(t, 40)
  const lost = damage('outbox', { pick: (leaves) => leaves.slice(0, 1) })
  await desk.device.close()
  const damaged = readFileSync(fileOf())

  let step = 0
  for (let isCutShort = true; isCutShort; step++) {
    writeFileSync(fileOf(), damaged)
    let left = step
    const failing =
      (work) =>
      async (...given) => {
        if (left-- <= 0) throw new Error('database or disk is full')
        return work(...given)
      }
    const device = await openDevice({
      ...desk.ports,
      removeDatabase: failing(desk.ports.removeDatabase),
      async openDatabase(each) {
        const database = await desk.ports.openDatabase(each)
        return { ...database, write: failing(database.write) }
      },
    }).catch(() => null)
    isCutShort = !device
    await (device ?? desk.databases.get('device')).close()

    await desk.restart()
    assert.deepEqual([waiting(), saysLost()], [[40 - lost, 1], true])
    assert.deepEqual(await desk.ports.listDatabases(), ['device', name])
    await desk.device.close()
  }
  assert.ok(step > 5)
})

test('the wrong key is not taken for damage', async (t) => {
  const { desk, fileOf } = await busyDesk(t)
  await desk.device.close()
  const files = () => [readFileSync(fileOf()), readFileSync(fileOf('device'))]
  const before = files()
  const wrongKey = randomUUID().replaceAll('-', '').repeat(2)
  await assert.rejects(openDevice({ ...desk.ports, ...databasesIn(desk.folder, wrongKey) }), /its key/)
  assert.deepEqual(files(), before)
})

for (const message of ['database or disk is full', 'database is locked', 'disk I/O error']) {
  test(`“${message}” is not taken for damage`, async (t) => {
    const { mia, desk, name } = await busyDesk(t)
    const before = desk.gym
    t.mock.method(desk.databases.get(name), 'write', () => Promise.reject(new Error(message)))
    await assert.rejects(desk.gym.desk.scan(mia.code), { message })
    assert.equal((await before.people.byId(mia.id)).name, 'Mia')
  })
}
