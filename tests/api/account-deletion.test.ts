import assert from 'node:assert/strict'
import { test } from 'node:test'
import { apiClient } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const remove = (who, password = who.password) => who.request('POST', '/me/delete', { password })

async function tablesHolding({ context: { db } }, id) {
  const holding = []
  for (const { name } of await db.introspection.getTables()) {
    if (JSON.stringify(await db.selectFrom(name).selectAll().execute()).includes(id)) holding.push(name)
  }
  return holding
}

test('a deleted account is gone, and the gym keeps its record and counts under a new key', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const sam = await gym.join('Sam', 'staff')
  await gym.pull(sam)
  await gym.push([gym.scan(sam)])
  assert.equal((await remove(sam, 'not it')).status, 400)
  assert.equal((await sam.request('POST', '/me/delete', {})).status, 400)
  assert.equal((await remove(sam)).status, 204)

  assert.equal((await sam.request('GET', '/me')).status, 401)
  assert.deepEqual(await tablesHolding(server, sam.tokens.userId), [])
  const { people, keys } = await gym.pull()
  const { name, status, authUid } = people.find(({ id }) => id === sam.id)
  assert.deepEqual([name, status, authUid, keys.length, await gym.checkIns()], ['Sam', 'expired', null, 2, 1])
  await apiClient(server.url).post('/auth/sign-up', {
    name: sam.name,
    email: sam.email,
    password: sam.password,
  })
})

test('the only owner of a gym with people is told what to do, and loses nothing meanwhile', async (t) => {
  const gym = await testGym(await testServer(t))
  await gym.owner.post('/gyms', { name: 'Annex', timeZone: 'Europe/Berlin' })
  const tara = await gym.join('Tara', 'trainer')
  await gym.add('Owner on paper', { role: 'owner' })
  const { status, body } = await remove(gym.owner)
  assert.equal(status, 409)
  assert.match(body.error.message, /only active owner of North Studio. In People, make someone/)
  assert.equal((await gym.owner.get('/me')).gyms.length, 2)

  await gym.change(tara, { role: 'owner' })
  assert.equal((await remove(gym.owner)).status, 204)
  assert.equal((await gym.pull(tara)).people.length, 3)
})

test('a gym that holds nobody else goes with its owner, and no other gym does', async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server)]
  for (const each of [gym, other]) {
    await each.push([each.scan(each.owner), each.scan(each.owner, { mode: 'shift' })])
    await each.pull()
  }
  const before = await tablesHolding(server, other.id)
  assert.equal((await remove(gym.owner)).status, 204)
  assert.deepEqual(await tablesHolding(server, gym.id), [])
  assert.deepEqual(await tablesHolding(server, other.id), before)
  assert.equal(await other.checkIns(), 1)
})
