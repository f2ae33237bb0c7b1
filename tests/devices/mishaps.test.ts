import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR, MINUTE } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

async function withScanner(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const [mia, sam] = [await gym.add('Mia'), await gym.join('Sam', 'staff')]
  return { server, gym, mia, sam, desk: await testDevice(t, server, sam) }
}

test('a lost phone is signed out, never gets the new pass, and keeps its queue', async (t) => {
  const { gym, mia, sam, desk } = await withScanner(t)
  const { state } = desk.gym
  await desk.gym.desk.scan(mia.code)
  await gym.owner.post(`${gym.path}/people/${sam.id}/reissue`, { lostPhone: true })
  desk.gym.sync.start()
  await until(() => desk.device.state.get().wasSignedOut && desk.keychain.size === 0)
  assert.equal(state.get().me.code, sam.code)
  assert.equal((await gym.pull()).gym.codeSecretVersion, 2)

  await desk.signIn(sam)
  assert.equal(await gym.checkIns(), 1)
})

test('a scanner made a member loses the people and the keys', async (t) => {
  const { gym, sam, desk } = await withScanner(t)
  await gym.change(sam, { role: 'member' })
  await desk.gym.sync.now()
  const { people, keys } = await desk.gym.local.pull()
  assert.deepEqual([people.map(({ name }) => name), keys], [['Sam'], []])
})

test('a deleted person leaves the device, and their late upload counts without a name', async (t) => {
  const { server, gym, mia, desk } = await withScanner(t)
  await desk.gym.desk.scan(mia.code)
  server.clock.advance(MINUTE)
  await gym.owner.delete(`${gym.path}/people/${mia.id}`)
  await desk.gym.sync.now()
  assert.equal(await desk.gym.people.byId(mia.id), null)
  assert.deepEqual(
    [(await gym.pull()).scans.map(({ personId }) => personId), await gym.checkIns()],
    [[null], 1],
  )
})

test('a wrong clock is corrected, and one that jumps while offline flags its shift', async (t) => {
  const { server, gym, sam, desk } = await withScanner(t)
  desk.clockError = 3 * HOUR
  await desk.gym.sync.now()
  assert.equal((await desk.gym.desk.scan(sam.code, { mode: 'shift' })).at, server.clock.now())
  server.clock.advance(4 * HOUR)
  desk.clockError = 2 * HOUR
  await desk.gym.desk.scan(sam.code, { mode: 'shift' })
  await desk.gym.sync.now()
  assert.deepEqual((await sam.get(`${gym.path}/my-shifts`)).shifts[0].flags, ['clock_jumped', 'arrived_late'])
})

test('a clock that ran ahead for one shift scan, and was put right before the upload, flags that shift', async (t) => {
  const { server, gym, sam, desk } = await withScanner(t)
  await desk.gym.desk.scan(sam.code, { mode: 'shift' })
  server.clock.advance(4 * HOUR)
  desk.clockError = 2 * HOUR
  await desk.gym.desk.scan(sam.code, { mode: 'shift' })
  desk.clockError = 0
  await desk.gym.sync.now()
  assert.deepEqual((await sam.get(`${gym.path}/my-shifts`)).shifts[0].flags, ['clock_jumped', 'arrived_late'])
})

test('a clock that was set back over a restart flags the shift that it backdated', async (t) => {
  const { server, gym, mia, sam, desk } = await withScanner(t)
  server.clock.advance(3 * HOUR)
  await desk.gym.desk.scan(mia.code)
  desk.clockError = -2 * HOUR
  await desk.restart()
  await desk.gym.desk.scan(sam.code, { mode: 'shift' })
  desk.clockError = 0
  await desk.gym.sync.now()
  assert.deepEqual((await sam.get(`${gym.path}/my-shifts`)).shifts[0].flags, ['clock_jumped'])
})

test('a second gym shows its name and pass before its first pull, also after signing in again', async (t) => {
  const { gym, sam, desk } = await withScanner(t)
  await sam.post('/gyms', { name: 'South Studio', timeZone: 'Europe/Berlin' })
  await desk.device.signOut()
  await desk.signIn(sam)
  await desk.device.refreshAccount()
  await desk.device.selectGym(gym.id)
  const { name, code } = desk.gym.state.get().me
  assert.deepEqual([name, code], ['Sam', sam.code])
})
