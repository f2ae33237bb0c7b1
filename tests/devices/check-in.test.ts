import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

async function frontDesk(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.join('Mia Member')
  const staff = await gym.join('Sam Staff', 'staff')
  return { server, gym, mia, staff, desk: await testDevice(t, server, staff) }
}

test('an active member is let in, counted once, and sees the visit in their history', async (t) => {
  const { server, gym, mia, desk } = await frontDesk(t)
  const phone = await testDevice(t, server, mia)

  const first = await desk.gym.desk.scan(phone.gym.state.get().me.code)
  server.clock.advance(4 * MINUTE)
  const second = await desk.gym.desk.scan(mia.code)
  await desk.gym.sync.now()
  await phone.gym.sync.now()

  assert.deepEqual([first.verdict, first.person.name], [{ result: 'accepted' }, 'Mia Member'])
  assert.deepEqual(second.verdict, { result: 'duplicate', earlierAt: first.at })
  assert.equal(await gym.checkIns(), 1)
  assert.deepEqual(
    (await phone.gym.scans.history(mia.id)).map(({ id }) => id),
    [first.id],
  )
})

test('scans made offline outlast a restart and upload on reconnecting', async (t) => {
  const { gym, desk } = await frontDesk(t)
  const members = [await gym.add('Ada'), await gym.add('Ben'), await gym.add('Cleo')]
  await desk.gym.sync.now()
  desk.network.set('down')
  for (const { code } of members) assert.equal((await desk.gym.desk.scan(code)).verdict.result, 'accepted')

  await desk.restart()
  desk.gym.sync.start()
  await until(() => desk.gym.status.get().outage === 'offline')
  assert.equal(desk.gym.status.get().pending, 3)

  desk.network.set('up')
  desk.gym.sync.wake()
  await until(() => desk.gym.status.get().pending === 0 && desk.gym.status.get().outage === null)
  assert.equal(await gym.checkIns(), 3)
})

test('a suspension and a reissue reach a scanner that is only waiting', async (t) => {
  const { gym, mia, desk } = await frontDesk(t)
  desk.gym.sync.start()

  await gym.change(mia, { status: 'suspended' })
  await until(async () => (await desk.gym.people.byId(mia.id)).status === 'suspended')
  assert.deepEqual((await desk.gym.desk.scan(mia.code)).verdict, { result: 'inactive', reason: 'suspended' })

  await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`)
  await until(async () => (await desk.gym.people.byId(mia.id)).codeVersion === 2)
  assert.deepEqual((await desk.gym.desk.scan(mia.code)).verdict, { result: 'invalid', reason: 'old_pass' })
})

test('entries at minutes 0, 8 and 16 from three offline scanners count 2', async (t) => {
  const { server, gym, mia, staff, desk } = await frontDesk(t)
  const desks = [desk, await testDevice(t, server, staff), await testDevice(t, server, staff)]
  for (const each of desks) {
    assert.equal((await each.gym.desk.scan(mia.code)).verdict.result, 'accepted')
    server.clock.advance(8 * MINUTE)
  }
  for (const index of [1, 2, 0]) await desks[index].gym.sync.now()
  assert.equal(await gym.checkIns(), 2)
})

test('a server that never answers does not hold up a verdict, and a lost reply counts nothing twice', async (t) => {
  const { gym, mia, desk } = await frontDesk(t)
  desk.network.set('silent')
  const stuck = desk.gym.sync.now()
  assert.equal((await desk.gym.desk.scan(mia.code)).verdict.result, 'accepted')
  desk.network.set('deaf')
  await assert.rejects(stuck)
  await assert.rejects(desk.gym.sync.now())
  assert.deepEqual([desk.gym.status.get().pending, await gym.checkIns()], [1, 1])
  desk.network.set('up')
  await desk.gym.sync.now()
  assert.deepEqual([desk.gym.status.get().pending, await gym.checkIns()], [0, 1])
})

test('signing out erases the cache and keeps the queue for that account', async (t) => {
  const { gym, mia, staff, desk } = await frontDesk(t)
  desk.network.set('down')
  await desk.gym.desk.scan(mia.code)
  await desk.device.signOut()
  desk.network.set('up')
  await desk.device.signIn(desk.device.state.get().server, { email: staff.email, password: staff.password })
  const { people, keys, scans } = await desk.gym.local.pull()
  assert.deepEqual([people, keys, scans.length], [[], [], 1])
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 1)
})

test('an undone entry stops counting, and lets the next one count', async (t) => {
  const { gym, mia, desk } = await frontDesk(t)
  await desk.gym.desk.undo((await desk.gym.desk.scan(mia.code)).id)
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 0)
  await desk.gym.desk.scan(mia.code)
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 1)
})
