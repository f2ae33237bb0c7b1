import assert from 'node:assert/strict'
import { test } from 'node:test'
import { GYM_MIGRATIONS } from '@gym/client/gym/gym-tables'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { colourOf, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const NOTHING = { pending: 0, unsentPhotos: 0, rejected: 0 }
const SCAN_AND_PHOTO = { pending: 1, unsentPhotos: 1, rejected: 0 }

/** Tara works at two gyms. Her phone has North open, and holds a scan and a photo for South. */
async function withBacklog(t) {
  const server = await testServer(t)
  const [north, south] = [await testGym(server), await testGym(server, { name: 'South' })]
  const [tara, ben] = [await north.join('Tara', 'trainer'), await south.add('Ben')]
  const { id } = await south.add('Tara', { role: 'trainer' })
  await tara.post('/invites/accept', await south.owner.post(`${south.path}/people/${id}/invite`))
  const phone = await testDevice(t, server, tara)
  await phone.device.selectGym(south.id)
  await phone.gym.sync.now()
  await phone.gym.desk.scan(ben.code)
  await phone.gym.photos.set(ben.id, photoOf(RED))
  await phone.device.selectGym(north.id)

  const waiting = () => phone.device.waiting.get()
  async function assertHandedIn() {
    assert.equal(await south.checkIns(), 1)
    assert.equal(colourOf(await south.owner.get(`${south.path}/people/${ben.id}/photo`)), RED)
  }
  function breakRequests(pattern) {
    const { fetch } = phone.ports
    phone.ports.fetch = (url, options) =>
      pattern.test(url) ? Promise.reject(new TypeError('Network request failed')) : fetch(url, options)
    return () => void (phone.ports.fetch = fetch)
  }
  return { north, south, tara, ben, phone, waiting, assertHandedIn, breakRequests }
}

test("another gym's scans and photos are counted, also after a restart, and Sync now uploads them", async (t) => {
  const { south, phone, waiting, assertHandedIn } = await withBacklog(t)
  assert.deepEqual(waiting().own[south.id], SCAN_AND_PHOTO)
  await phone.restart()
  assert.deepEqual(await until(() => waiting().own[south.id]), SCAN_AND_PHOTO)
  await phone.device.syncNow()
  assert.deepEqual(waiting().own[south.id], NOTHING)
  await assertHandedIn()
})

test('a gym that is not open gets its uploads when the server answers again, unasked', async (t) => {
  const { south, phone, waiting, assertHandedIn } = await withBacklog(t)
  let failures = 0
  const { fetch } = phone.ports
  phone.ports.fetch = (...request) => (failures++ === 0 ? Promise.reject(new TypeError()) : fetch(...request))
  const stop = phone.device.keepUploading()
  await until(() => waiting().own[south.id].unsentPhotos === 0).finally(stop)
  await assertHandedIn()
})

test('what an account left behind is counted for the next one, without a name, until it signs in again', async (t) => {
  const { north, tara, phone, waiting, assertHandedIn } = await withBacklog(t)
  phone.network.set('down')
  await phone.device.signOut()
  assert.deepEqual(waiting(), { own: {}, others: SCAN_AND_PHOTO })

  phone.network.set('up')
  await phone.signIn(north.owner)
  await phone.restart()
  await phone.device.syncNow()
  assert.deepEqual(waiting(), { own: { [north.id]: NOTHING }, others: SCAN_AND_PHOTO })

  await phone.signIn(tara)
  await phone.device.refreshAccount()
  assert.deepEqual(waiting().others, NOTHING)
  await assertHandedIn()
})

for (const [step, take] of Object.entries({
  'deleting the account': ({ phone, tara }) => phone.device.deleteAccount({ password: tara.password }),
  'starting a kiosk': ({ phone }) => phone.device.startKiosk('2580'),
  'leaving a gym': ({ phone, south }) => phone.device.selectGym(south.id).then(phone.device.leaveGym),
})) {
  test(`${step} waits until every gym has its scans and photos`, async (t) => {
    const desk = await withBacklog(t)
    for (const pattern of [/\/sync\/push/, /\/photo/]) {
      const mend = desk.breakRequests(pattern)
      await assert.rejects(take(desk), /Could not reach/)
      mend()
    }
    await take(desk)
    await desk.assertHandedIn()
  })
}

for (const step of ['signOut', 'signOutEverywhere']) {
  test(`${step} first uploads the scans and photos of every gym`, async (t) => {
    const { phone, waiting, assertHandedIn } = await withBacklog(t)
    await phone.device[step]()
    assert.deepEqual(waiting().others, NOTHING)
    await assertHandedIn()
  })
}

test('a failing upload does not keep a stolen phone signed in', async (t) => {
  const { tara, phone, waiting, breakRequests } = await withBacklog(t)
  breakRequests(/\/sync\/push/)
  await phone.device.signOutEverywhere()
  assert.equal((await tara.request('GET', '/me')).status, 401)
  assert.deepEqual(waiting().others, SCAN_AND_PHOTO)
})

test("another gym's scans outlast a kiosk as pending, and go up at the next sign-in", async (t) => {
  const { north, south, tara, phone, waiting, assertHandedIn } = await withBacklog(t)
  await phone.gym.kiosk.start('2580')
  await phone.device.refreshAccount()
  assert.deepEqual([phone.gym.id, waiting().own[south.id]], [north.id, SCAN_AND_PHOTO])
  await phone.device.signOut()
  assert.deepEqual(waiting().others, SCAN_AND_PHOTO)
  await phone.signIn(tara)
  await phone.device.refreshAccount()
  await assertHandedIn()
})

test('scans that the first release rejected for a kiosk, and then lost track of, are found and uploaded', async (t) => {
  const { south, tara, phone, assertHandedIn } = await withBacklog(t)
  phone.network.set('down')
  await phone.device.signOut()
  await phone.device.close()
  for (const name of phone.databases.keys()) await asFirstReleaseLeftIt(phone, name)
  await phone.restart()

  phone.network.set('up')
  await phone.signIn(tara)
  assert.deepEqual(phone.device.waiting.get().own[south.id], SCAN_AND_PHOTO)
  await phone.device.refreshAccount()
  await assertHandedIn()
})

/** Writes a database afresh with the first release's tables, its scans rejected and its gyms off the shelf. */
async function asFirstReleaseLeftIt({ ports }, name) {
  const { sqlite, close } = await ports.openDatabase(name)
  if (name === 'device') {
    sqlite.exec("delete from facts where name = 'shelves'")
  } else {
    const scans = sqlite.prepare('select id, kind, made_at, body from outbox').all()
    const photos = sqlite.prepare('select person_id, image from unsent_photos').all()
    const tables = sqlite.prepare("select name from sqlite_master where type = 'table'").pluck().all()
    for (const table of tables) sqlite.exec(`drop table ${table}`)
    sqlite.exec([...GYM_MIGRATIONS[0], 'pragma user_version = 1'].join(';'))
    const addScan = sqlite.prepare(`insert into outbox (id, kind, made_at, body, state, problem) values
      (:id, :kind, :made_at, :body, 'rejected', 'This device can only scan. Sign in again to do more.')`)
    for (const scan of scans) addScan.run(scan)
    for (const photo of photos)
      sqlite.prepare('insert into unsent_photos values (:person_id, :image)').run(photo)
  }
  await close()
}

test('a deleted account leaves nothing on the device, not even what a gym refused', async (t) => {
  const { north, tara, phone, waiting } = await withBacklog(t)
  await phone.gym.local.push([{ kind: 'scan', event: north.scan({ id: north.id }) }])
  await phone.device.syncNow()
  assert.equal(waiting().own[north.id].rejected, 1)
  await phone.device.deleteAccount({ password: tara.password })
  assert.deepEqual(waiting(), { own: {}, others: NOTHING })
})

test('the unsent photo of a deleted person stops counting', async (t) => {
  const { south, ben, phone, waiting } = await withBacklog(t)
  await south.owner.delete(`${south.path}/people/${ben.id}`)
  await phone.device.selectGym(south.id)
  await phone.gym.sync.now()
  assert.deepEqual(waiting().own[south.id], NOTHING)
})

test("what another account left can be discarded for good, and one's own stays", async (t) => {
  const { north, south, tara, phone, waiting } = await withBacklog(t)
  const mia = await north.add('Mia')
  phone.network.set('down')
  await phone.device.signOut()
  await assert.rejects(phone.device.discardLeftBehind(), /Sign in first/)
  phone.network.set('up')
  await phone.signIn(north.owner)
  await phone.gym.sync.now()
  await phone.gym.desk.scan(mia.code)

  await phone.device.discardLeftBehind()
  assert.deepEqual(waiting(), { own: { [north.id]: { ...NOTHING, pending: 1 } }, others: NOTHING })
  await phone.signIn(tara)
  await phone.device.refreshAccount()
  assert.equal(await south.checkIns(), 0)
})
