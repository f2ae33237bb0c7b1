import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE } from '@gym/domain/time'
import { v7 as uuid } from 'uuid'
import { apiClient, signUp } from '../support/api.ts'
import { backupOf, goBackTo } from '../support/backups.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'
import { until } from '../support/until.ts'

/** A gym whose backup holds one check-in. */
async function backedUpGym(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const [mia, sam] = [await gym.join('Mia'), await gym.join('Sam', 'staff')]
  const desk = await testDevice(t, server, sam)
  async function scan(code, target) {
    const result = await desk.gym.desk.scan(code, target)
    await desk.gym.sync.now()
    server.clock.advance(HOUR)
    return result
  }
  await scan(mia.code)
  return { server, gym, mia, sam, desk, scan, file: await backupOf(t, server) }
}

async function signInAgain(server, account) {
  const { email, password } = account
  Object.assign(account.tokens, await apiClient(server.url).post('/auth/sign-in', { email, password }))
}

async function findsItselfSignedOut(phone) {
  await assert.rejects(phone.gym.sync.now())
  await until(() => phone.device.state.get().wasSignedOut && phone.keychain.size === 0)
}

test('a scanner that signs in after a restore sends back its scans, undos and shifts', async (t) => {
  const { server, gym, mia, sam, desk, scan, file } = await backedUpGym(t)
  await scan(sam.code, { mode: 'shift' })
  await scan(mia.code)
  await desk.gym.desk.undo((await scan(mia.code)).id)
  await scan(sam.code, { mode: 'shift' })
  await desk.gym.desk.scan(mia.code)

  await goBackTo(server, file)
  await signInAgain(server, gym.owner)
  assert.equal(await gym.checkIns(), 1)
  await findsItselfSignedOut(desk)
  await desk.signIn(sam)
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 3)
  const { people } = await gym.owner.get(`${gym.path}/reports/hours?from=2027-01-06&to=2027-01-06`)
  assert.equal(people.find(({ personId }) => personId === sam.id).minutes, 180)
  assert.partialDeepStrictEqual(desk.gym.status.get(), { pending: 0, rejected: 0 })
})

test('a phone lost and a pass reissued after the backup stay useless after a restore', async (t) => {
  const { server, gym, mia, sam, desk, scan } = await backedUpGym(t)
  const lost = await testDevice(t, server, mia)
  const file = await backupOf(t, server)
  const { code: reissued } = await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`, { lostPhone: true })

  await goBackTo(server, file)
  await findsItselfSignedOut(lost)
  await findsItselfSignedOut(desk)
  await desk.signIn(sam)
  for (const code of [mia.code, reissued]) assert.equal((await scan(code)).verdict.reason, 'old_pass')
  const replacement = await testDevice(t, server, mia)
  assert.equal((await scan(replacement.gym.state.get().me.code)).verdict.result, 'accepted')
})

test('a printed card works on through a restore', async (t) => {
  const { server, gym, sam, desk, scan } = await backedUpGym(t)
  const ben = await gym.add('Ben')
  await goBackTo(server, await backupOf(t, server))
  await findsItselfSignedOut(desk)
  await desk.signIn(sam)
  assert.equal((await scan(ben.code)).verdict.result, 'accepted')
})

test('with sign-ins kept, a scanner whose tokens have moved on sends its scans back unasked', async (t) => {
  const { server, gym, mia, sam, desk, scan, file } = await backedUpGym(t)
  const newcomer = await testDevice(t, server, sam)
  await newcomer.gym.desk.scan(sam.code)
  await newcomer.gym.sync.now()
  // Each hour outlives an access token.
  for (let n = 0; n < 3; n++) await scan(mia.code)
  desk.gym.sync.start()

  await goBackTo(server, file, { keepSignIns: true })
  desk.gym.sync.wake()
  await until(async () => (await gym.checkIns()) === 4)
  assert.equal(desk.device.state.get().wasSignedOut, false)

  await findsItselfSignedOut(newcomer)
  await newcomer.signIn(sam)
  assert.equal(await gym.checkIns(), 5)
})

test('scans of people and sessions added after the backup count, under stand-ins', async (t) => {
  const { server, gym, desk, scan, file } = await backedUpGym(t)
  const [ben, tom] = [await gym.add('Ben'), await gym.add('Tom', { role: 'trainer' })]
  const session = await heldSession(gym, '2027-01-06', [], { start: '10:00', end: '11:00' })
  await desk.gym.sync.now()
  await scan(ben.code, { mode: 'session', sessionId: session.id })
  await scan(tom.code, { mode: 'shift' })
  await scan(ben.code)
  await scan(tom.code, { mode: 'shift' })

  await goBackTo(server, file, { keepSignIns: true })
  await desk.gym.sync.now()
  assert.partialDeepStrictEqual(desk.gym.status.get(), { pending: 0, rejected: 0 })
  assert.equal(await gym.checkIns(), 2)
  assert.equal((await desk.gym.scans.attendance(session.id)).length, 1)
  const { people } = await gym.owner.get(`${gym.path}/reports/hours?from=2027-01-06&to=2027-01-06`)
  assert.equal(people.find(({ personId }) => personId === tom.id).minutes, 120)

  const refused = await scan(ben.code)
  assert.deepEqual([refused.person.name, refused.verdict.result], ['Added after the backup', 'inactive'])
  await gym.change(ben, { name: 'Ben', status: 'active' })
  await desk.gym.sync.now()
  assert.equal((await scan(ben.code)).verdict.result, 'accepted')
})

test("no stand-in is made for another gym's person, or outside the time that a restore lost", async (t) => {
  const { server, gym, file } = await backedUpGym(t)
  const stranger = () => ({ id: crypto.randomUUID() })
  const statusOf = async (scan) => (await gym.push([scan]))[0].status
  assert.equal(await statusOf(gym.scan(stranger())), 'rejected')

  await goBackTo(server, file, { keepSignIns: true })
  assert.equal(await statusOf(gym.scan((await testGym(server)).owner)), 'rejected')
  assert.equal(await statusOf(gym.scan(stranger(), { scannedAt: server.clock.iso(-6 * MINUTE) })), 'rejected')
  assert.equal(await statusOf(gym.scan(stranger())), 'stored')
  server.clock.advance(30 * DAY + 1)
  assert.equal(await statusOf(gym.scan(stranger())), 'rejected')
})

test('a scan undone while the server was down stays undone after a restore', async (t) => {
  const { server, gym, mia, desk, scan, file } = await backedUpGym(t)
  await desk.gym.desk.undo((await scan(mia.code)).id)

  await goBackTo(server, file, { keepSignIns: true })
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 1)
  assert.partialDeepStrictEqual(desk.gym.status.get(), { pending: 0, rejected: 0 })
})

test("a stand-in's hours count, though a check-in of theirs came back first", async (t) => {
  const { server, gym, desk, scan, file } = await backedUpGym(t)
  const tom = await gym.add('Tom', { role: 'trainer' })
  await desk.gym.sync.now()
  await scan(tom.code, { mode: 'shift' })
  await scan(tom.code, { mode: 'shift' })
  await desk.gym.desk.scan(tom.code)
  server.clock.advance(HOUR)

  await goBackTo(server, file, { keepSignIns: true })
  await desk.gym.sync.now()
  const { people } = await gym.owner.get(`${gym.path}/reports/hours?from=2027-01-06&to=2027-01-06`)
  assert.partialDeepStrictEqual(people, [{ personId: tom.id, minutes: 60 }])
})

test('an invitation that was used or replaced after the backup lets nobody in after a restore', async (t) => {
  const { server, gym } = await backedUpGym(t)
  const invite = `${gym.path}/people/${(await gym.add('Otto', { role: 'owner' })).id}/invite`
  const missent = await gym.owner.post(invite)
  const file = await backupOf(t, server)
  await gym.owner.post(invite)

  await goBackTo(server, file)
  const stranger = await signUp(server.url, 'Stranger')
  assert.equal((await stranger.request('POST', '/invites/accept', missent)).status, 404)
})

test('after a restore, only its gyms take unknown ids, and later only those that it lost', async (t) => {
  const { server, gym, file } = await backedUpGym(t)
  const ben = await gym.add('Ben')
  await goBackTo(server, file, { keepSignIns: true })
  const statusIn = async (place, id) => (await place.push([place.scan({ id })]))[0].status
  assert.equal(await statusIn(await testGym(server), crypto.randomUUID()), 'rejected')

  server.clock.advance(HOUR)
  assert.equal(await statusIn(gym, crypto.randomUUID()), 'rejected')
  assert.equal(await statusIn(gym, uuid()), 'rejected')
  assert.equal(await statusIn(gym, ben.id), 'stored')
})
