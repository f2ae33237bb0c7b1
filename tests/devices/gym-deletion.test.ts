import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isEmpty } from '@gym/client/gym/backlog'
import { push } from '@gym/domain/api/sync'
import { revokeDevicesOf } from '@gym/server/auth/revoke-devices'
import { noteLoss } from '@gym/server/backup/losses'
import { noteSync } from '@gym/server/gyms/gym-devices'
import { noteProcessStart } from '@gym/server/gyms/runs'
import { writeGym } from '@gym/server/gyms/write-gym'
import { admitToGym } from '@gym/server/http/access'
import { PASSWORD } from '../support/api.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { refusalOf } from '../support/keyed.ts'
import { logoOf, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'
import { until } from '../support/until.ts'

const SURE = { name: 'North Studio', password: PASSWORD }
const ENTRY = { mode: 'entry' }

/** Every row of the gym, by table, in whichever tables have a place for one. */
async function rowsOf({ context: { db } }, gymId) {
  const rows = {}
  for (const { name, columns } of await db.introspection.getTables()) {
    const column = name === 'gyms' ? 'id' : columns.find((each) => each.name === 'gymId')?.name
    if (column) rows[name] = await db.selectFrom(name).selectAll().where(column, '=', gymId).execute()
  }
  return rows
}

const emptyIn = (rows) => Object.keys(rows).filter((table) => rows[table].length === 0)

async function cachedPeople({ databases, ports }) {
  const database = await ports.openDatabase([...databases.keys()].find((name) => name.startsWith('gym-')))
  return database.read('select id from people').finally(() => database.close())
}

async function gymWithEverything(server) {
  const gym = await testGym(server)
  const { owner, path } = gym
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.add('Mia')]
  await owner.post(`${path}/people/${mia.id}/invite`)
  await owner.put(`${path}/people/${mia.id}/photo`, photoOf(RED))
  await owner.put(`${path}/logo`, await logoOf())
  await heldSession(gym, '2027-01-07')
  await gym.pull(sam)
  await gym.pull()
  const undone = gym.scan(sam)
  await gym.push([undone, gym.scan(mia), gym.scan(sam, { mode: 'shift' })])
  const undos = [{ id: crypto.randomUUID(), scanId: undone.id, undoneAt: server.clock.iso() }]
  await owner.post('/sync/push', { gymId: gym.id, scans: [], undos })
  const times = { clockIn: '2027-01-04T05:00:00Z', clockOut: '2027-01-04T19:00:00Z' }
  await owner.post(`${path}/people/${sam.id}/shifts`, { ...times, reason: 'Forgot' })
  const { people } = await owner.get(`${path}/reports/hours?from=2027-01-04&to=2027-01-04&personId=${sam.id}`)
  await owner.put(`${path}/shifts/${people[0].shifts[0].id}/check`, times)
  await sam.post(`${path}/leave`)
  await noteProcessStart(server.context)
  await writeGym(server.context, { gym, personId: null }, (write) => noteLoss(write, write.now))
  return gym
}

test('a deleted gym leaves no row behind, and takes none of another gym', async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await gymWithEverything(server), await gymWithEverything(server)]
  const [ours, theirs] = [await rowsOf(server, gym.id), await rowsOf(server, other.id)]
  assert.deepEqual(emptyIn(ours), [], 'Give the gym a row in each of its tables')
  const remove = (body) => gym.owner.request('POST', `${gym.path}/delete`, body)
  for (const unsure of [{ name: 'South Studio' }, { password: 'not it' }, { password: undefined }]) {
    assert.equal(refusalOf(await remove({ ...SURE, ...unsure })), '400 invalid')
  }
  assert.deepEqual(await rowsOf(server, gym.id), ours)

  assert.equal((await remove({ ...SURE, name: 'north studio ' })).status, 204)
  assert.deepEqual(emptyIn(await rowsOf(server, gym.id)), Object.keys(ours))
  assert.deepEqual(await rowsOf(server, other.id), theirs)
  assert.deepEqual((await gym.owner.get('/me')).gyms, [])
})

test("a write that was let in just before the deletion is refused, and fails no other gym's push", async (t) => {
  const server = await testServer(t)
  const { context } = server
  const [gym, other] = [await testGym(server), await testGym(server)]
  const [late, unrelated] = await Promise.all(
    [gym, other].map(({ id, owner }) => admitToGym(context, push, owner.tokens.deviceId, id)),
  )
  await gym.owner.post(`${gym.path}/delete`, SURE)

  const gone = { code: 'not_in_gym' }
  await Promise.all([
    assert.rejects(context.storePush(late, [], []), gone),
    context.storePush(unrelated, [], []),
  ])
  await assert.rejects(writeGym(context, late, assert.fail), gone)
  await noteSync(context, late)
  await revokeDevicesOf(context, late.userId)
  assert.equal((await gym.owner.request('GET', '/me')).status, 401)
})

test('a waiting kiosk and a member stop, name the gym and erase it; unsent scans go when told', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.join('Mia')]
  const [kiosk, member, away] = [
    await testDevice(t, server, sam),
    await testDevice(t, server, mia),
    await testDevice(t, server, sam),
  ]
  await kiosk.device.startKiosk('4821')
  await away.gym.desk.scan(mia.code, ENTRY)
  kiosk.gym.sync.start()
  member.gym.sync.start()
  await until(() => server.context.changes.awaitedGyms().includes(gym.id))
  await gym.owner.post(`${gym.path}/delete`, SURE)
  await away.device.refreshAccount()

  for (const phone of [kiosk, member, away]) {
    await until(() => phone.device.state.get().account.gyms.length === 0)
    assert.deepEqual([phone.gym, phone.device.state.get().lostGym], [null, 'North Studio'])
    assert.deepEqual(await cachedPeople(phone), [])
  }
  assert.equal(away.device.waiting.get().own[gym.id].rejected, 1)
  await away.device.discardOutOfReach()
  assert.ok(isEmpty(away.device.waiting.get().own[gym.id]))
})

test('after a lost reply the owner deletes again, and keeps nothing of it but their other gym', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const phone = await testDevice(t, server, gym.owner)
  await gym.owner.post('/gyms', { name: 'Annex', timeZone: 'UTC' })
  await phone.device.refreshAccount()
  await phone.gym.desk.scan(gym.owner.code, ENTRY)
  phone.network.set('deaf')
  await assert.rejects(phone.device.deleteGym(SURE), { outage: 'offline' })
  assert.equal((await gym.owner.get('/me')).gyms.length, 1)

  phone.network.set('up')
  await phone.device.deleteGym(SURE)
  const { account, lostGym } = phone.device.state.get()
  assert.deepEqual([account.gyms.map((each) => each.gym.name), phone.gym, lostGym], [['Annex'], null, null])
  assert.ok(isEmpty(phone.device.waiting.get().own[gym.id]))
  assert.deepEqual(await cachedPeople(phone), [])
})
