import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { apiClient, signIn } from '../support/api.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const scanners = async (gym) => (await gym.owner.get(`${gym.path}/devices`)).devices
const keyCount = async (gym) => (await gym.owner.get(`${gym.path}/pass-key`)).keys.length
const revoke = (gym, id) => gym.owner.request('DELETE', `${gym.path}/devices/${id}`)

async function alsoJoin(gym, who, role) {
  const { id } = await gym.add(who.name, { role })
  await who.post('/invites/accept', await gym.owner.post(`${gym.path}/people/${id}/invite`))
}

async function open(phone, gym) {
  await phone.device.selectGym(gym.id)
  await phone.gym.sync.now()
}

test('the owner sees each scanner with its last sync, and revoking one signs it out', async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server)]
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.join('Mia')]
  const phone = await testDevice(t, server, sam)
  await gym.pull(mia)
  server.clock.advance(HOUR)
  await phone.gym.sync.now()
  const [scanner, ...rest] = await scanners(gym)
  assert.deepEqual(
    [scanner.name, scanner.personName, scanner.lastSyncAt, rest],
    ['Test phone', 'Sam', server.clock.iso(), []],
  )

  assert.equal((await revoke(other, scanner.id)).status, 404)
  assert.equal((await revoke(gym, mia.tokens.deviceId)).status, 404)
  assert.equal((await revoke(gym, gym.owner.tokens.deviceId)).status, 409)
  assert.equal((await revoke(gym, scanner.id)).status, 204)
  assert.deepEqual([await scanners(gym), await keyCount(gym)], [[], 2])
  await assert.rejects(phone.gym.sync.now())
  await until(() => phone.device.state.get().wasSignedOut)
  await gym.pull(sam)
})

test("revoking a trainer's phone leaves their other gym alone, and loses none of its scans", async (t) => {
  const server = await testServer(t)
  const [north, south] = [await testGym(server), await testGym(server, { name: 'South' })]
  const [tara, ben] = [await north.join('Tara', 'trainer'), await north.add('Ben')]
  await alsoJoin(south, tara, 'trainer')
  const phone = await testDevice(t, server, tara)
  await open(phone, south)
  await open(phone, north)
  await phone.gym.desk.scan(ben.code, { mode: 'entry' })

  await revoke(north, (await scanners(north))[0].id)
  await assert.rejects(phone.gym.sync.now(), { code: 'device_revoked' })
  await until(() => phone.device.state.get().account.gyms.length === 1)
  assert.deepEqual(phone.device.state.get().account.revokedBy, ['North Studio'])
  await open(phone, south)
  assert.deepEqual([await keyCount(north), await keyCount(south), await north.checkIns()], [2, 1, 0])

  await phone.device.signOut()
  await phone.signIn(tara)
  await open(phone, north)
  assert.equal(await north.checkIns(), 1)
})

test('a lost phone gets the reissued pass by no route, even while it waits for news', async (t) => {
  const server = await testServer(t)
  const [north, south] = [await testGym(server), await testGym(server)]
  const lost = await north.join('Mia')
  await alsoJoin(south, lost, 'member')
  const { cursor } = await north.pull(lost)
  const waiting = lost.request(
    'GET',
    `/sync/pull?${new URLSearchParams({ gymId: north.id, cursor, wait: 25 })}`,
  )
  await lost.get('/me')

  const { code } = await north.owner.post(`${north.path}/people/${lost.id}/reissue`, { lostPhone: true })
  assert.equal((await waiting).status, 403)
  assert.deepEqual(
    (await lost.get('/me')).gyms.map(({ gym }) => gym.id),
    [south.id],
  )
  assert.equal((await lost.request('POST', '/auth/sign-out-everywhere')).status, 403)
  assert.equal((await lost.request('POST', '/me/delete', { password: lost.password })).status, 403)
  const replacement = apiClient(
    server.url,
    await apiClient(server.url).post('/auth/sign-in', { email: lost.email, password: lost.password }),
  )
  assert.equal((await north.pull(replacement)).people[0].code, code)
})

test('signing out everywhere ends every sign-in, and the passes that only the app showed', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.join('Mia')
  const [kid, printed] = [
    await gym.add('Kid', { guardianId: mia.id }),
    await gym.add('Teen', { guardianId: mia.id }),
  ]
  await gym.owner.post(`${gym.path}/bulk/cards`, { personIds: [printed.id] })
  const phone = await testDevice(t, server, mia)
  await phone.device.signOutEverywhere()

  const { account, wasSignedOut } = phone.device.state.get()
  assert.deepEqual([account, wasSignedOut, phone.keychain.has('tokens')], [null, false, false])
  assert.equal((await mia.request('GET', '/me')).status, 401)
  const { people } = await gym.pull()
  const versions = [mia, kid, printed].map((who) => people.find(({ id }) => id === who.id).codeVersion)
  assert.deepEqual([versions, await keyCount(gym)], [[2, 2, 1], 1])
})

test('deleting an account uploads its queue first, and does not go ahead offline', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const [sam, ben] = [await gym.join('Sam', 'staff'), await gym.add('Ben')]
  const phone = await testDevice(t, server, sam)
  await phone.gym.desk.scan(ben.code, { mode: 'entry' })
  phone.network.set('down')
  await assert.rejects(phone.device.deleteAccount({ password: sam.password }))
  phone.network.set('up')
  await phone.device.deleteAccount({ password: sam.password })
  assert.deepEqual([phone.device.state.get().account, await gym.checkIns()], [null, 1])
})

test('a lost refresh reply or a stopped server signs nobody out', async (t) => {
  const server = await testServer(t)
  const phone = await testDevice(t, server, (await testGym(server)).owner)
  const { fetch } = phone.ports
  server.clock.advance(HOUR)
  phone.ports.fetch = (url, options) =>
    fetch(url, options).then((answer) =>
      url.endsWith('/refresh') ? Promise.reject(new TypeError()) : answer,
    )
  await assert.rejects(phone.gym.sync.now(), /Could not reach/)
  phone.ports.fetch = fetch
  await server.stop()
  await assert.rejects(phone.gym.sync.now(), /Could not reach/)
  await server.start()
  await phone.gym.sync.now()
  assert.equal(phone.device.state.get().wasSignedOut, false)
})

test('the owner can replace the key of a scanner that signed itself out', async (t) => {
  const gym = await testGym(await testServer(t))
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.join('Mia')]
  await gym.pull(sam)
  await sam.post('/auth/sign-out')
  assert.deepEqual([await scanners(gym), await keyCount(gym)], [[], 1])
  await gym.owner.post(`${gym.path}/pass-key`)
  assert.equal((await gym.pull(mia)).people[0].keyVersion, 2)
})

test("the children's passes on a guardian's lost phone stop working too, unless they are on paper", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const pat = await gym.join('Pat')
  const child = (name) => gym.add(name, { guardianId: pat.id })
  const [kit, lou, printed] = [await child('Kit'), await child('Lou'), await child('Max')]
  await gym.owner.post(`${gym.path}/bulk/cards`, { personIds: [printed.id] })
  const desk = await testDevice(t, server, gym.owner)
  async function resultsAfterLosing(who, codes) {
    await gym.owner.post(`${gym.path}/people/${who.id}/reissue`, { lostPhone: true })
    await desk.gym.sync.now()
    server.clock.advance(HOUR)
    return Promise.all(codes.map(async (code) => (await desk.gym.desk.scan(code)).verdict.result))
  }
  assert.deepEqual(await resultsAfterLosing(pat, [pat.code, kit.code, lou.code, printed.code]), [
    'invalid',
    'invalid',
    'invalid',
    'accepted',
  ])

  const { people } = await gym.pull(await signIn(server.url, pat))
  const onTheNextPhone = [pat, lou].map(({ id }) => people.find((person) => person.id === id).code)
  assert.deepEqual(await resultsAfterLosing(kit, onTheNextPhone), ['invalid', 'invalid'])
})
