import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, MINUTE } from '@gym/domain/time'
import { up as voidOutdated } from '@gym/server/db/migrations/008-outdated-invites'
import { apiClient, signIn, signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { importer } from '../support/imports.ts'
import { testMailServer } from '../support/mail.ts'
import { testServer } from '../support/server.ts'

async function setUp(t, env) {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  const preview = (token) => apiClient(server.url).request('POST', '/invites/preview', { token })
  return {
    server,
    gym,
    preview,
    invite: async ({ id }) => (await gym.owner.post(`${gym.path}/people/${id}/invite`)).token,
    works: async (token) => (await preview(token)).status === 200,
    accountPath: ({ id }) => `${gym.path}/people/${id}/account`,
    recordOf: async ({ id }) => (await gym.pull()).people.find((person) => person.id === id),
  }
}

test('an open link names its gym and person, and a dead one tells nothing', async (t) => {
  const { server, gym, invite, preview } = await setUp(t)
  const known = await signUp(server.url, 'Ben')
  const mia = await gym.add('Mia', { role: 'staff', email: 'mia@example.com', note: 'Owes money' })
  const [replaced, expiring] = [await invite(mia), await invite(mia)]
  assert.deepEqual((await preview(expiring)).body, {
    gym: { id: gym.id, name: 'North Studio' },
    person: { id: mia.id, name: 'Mia', role: 'staff', email: 'mia@example.com' },
    hasAccount: false,
  })
  const used = await invite(await gym.add('Ben', { email: known.email }))
  assert.equal((await preview(used)).body.hasAccount, true)
  await known.post('/invites/accept', { token: used })

  const answerTo = async (token) => preview(token).then(({ status, body }) => ({ status, body }))
  const unknown = await answerTo('never-made')
  assert.equal(unknown.status, 404)
  assert.deepEqual([await answerTo(used), await answerTo(replaced)], [unknown, unknown])
  server.clock.advance(14 * DAY)
  assert.deepEqual(await answerTo(expiring), unknown)
})

test('a used link gives the pass to its own account, but not on a lost phone or after leaving', async (t) => {
  const { server, gym, invite } = await setUp(t)
  const person = await gym.add('Mia')
  const token = await invite(person)
  const accept = (by) => by.request('POST', '/invites/accept', { token })
  const mia = await signUp(server.url, 'Mia')
  await accept(mia)
  server.clock.advance(30 * DAY)
  assert.equal((await accept(mia)).body.person.code, person.code)
  assert.equal((await accept(gym.owner)).status, 404)

  // With a gym of her own, the lost phone stays signed in.
  await mia.post('/gyms', { name: 'Annex', timeZone: 'UTC' })
  const { code } = await gym.owner.post(`${gym.path}/people/${person.id}/reissue`, { lostPhone: true })
  assert.equal((await accept(mia)).status, 404)
  const newPhone = await signIn(server.url, mia)
  assert.equal((await accept(newPhone)).body.person.code, code)
  await newPhone.post(`${gym.path}/leave`)
  assert.equal((await accept(newPhone)).status, 404)
})

test('a change of role voids the open link for good, by hand or by import, and a change of name does not', async (t) => {
  const { server, gym, invite, works } = await setUp(t)
  const [ada, ben, cem] = [
    await gym.add('Ada'),
    await gym.add('Ben', { memberId: '7' }),
    await gym.add('Cem'),
  ]
  const tokens = [await invite(ada), await invite(ben), await invite(cem)]
  await gym.change(ada, { role: 'owner' })
  await gym.change(ada, { role: 'member' })
  await importer(server, gym).run(Buffer.from('Name,Member id,Role\nBen,7,Trainer\n'), { roles: 'apply' })
  await gym.change(cem, { role: 'member', name: 'Cem Can' })
  assert.deepEqual(await Promise.all(tokens.map(works)), [false, false, true])
  assert.deepEqual(await gym.owner.get(`${gym.path}/invites`), { personIds: [cem.id] })
})

test('correcting an e-mail voids the link that may have gone to it, and adding one does not', async (t) => {
  const { gym, invite, works } = await setUp(t)
  const [ada, ben] = [await gym.add('Ada', { email: 'aad@example.com' }), await gym.add('Ben')]
  const tokens = [await invite(ada), await invite(ben)]
  await gym.change(ada, { email: 'ada@example.com' })
  await gym.change(ben, { email: 'ben@example.com' })
  assert.deepEqual(await Promise.all(tokens.map(works)), [false, true])
})

test('an upgrade voids the links that were made before a change of role', async (t) => {
  const { server, gym, invite, works } = await setUp(t)
  const [ada, ben] = [await gym.add('Ada'), await gym.add('Ben')]
  await gym.change(ben, { role: 'staff' })
  server.clock.advance(MINUTE)
  const tokens = [await invite(ada), await invite(ben)]
  const { db } = server.context
  const [{ expiresAt }] = await db.selectFrom('invites').select('expiresAt').execute()
  server.clock.advance(MINUTE)
  await gym.change(ada, { role: 'owner' })
  // The release before left the link as it was.
  await db.updateTable('invites').set({ expiresAt }).execute()
  await voidOutdated(db)
  assert.deepEqual(await Promise.all(tokens.map(works)), [false, true])
})

test('a letter that the mail server refuses leaves the earlier link working', async (t) => {
  const { env, letters } = await testMailServer(t)
  const { gym, invite, works } = await setUp(t, env)
  const ann = await gym.add('Ann', { email: 'ann@refused.example' })
  const bob = await gym.add('Bob', { email: 'bob@example.com' })
  const earlier = [await invite(ann), await invite(bob)]
  await gym.owner.post(`${gym.path}/bulk/invites`, { personIds: [ann.id, bob.id] })
  const [, mailed] = /\/join\/(\S+)/.exec(letters[0].text)
  assert.deepEqual(await Promise.all([...earlier, mailed].map(works)), [true, false, true])
})

test('an unlinked account loses the gym and every pass that it saw, and the person can join anew', async (t) => {
  const { server, gym, invite, accountPath, recordOf } = await setUp(t)
  const wrong = await gym.join('Mia')
  const child = await gym.add('Kim', { guardianId: wrong.id })
  await gym.owner.post(`${gym.path}/bulk/cards`, { personIds: [wrong.id, child.id] })
  const joinedAt = server.clock.iso()
  server.clock.advance(MINUTE)
  assert.deepEqual(await gym.owner.get(accountPath(wrong)), {
    account: { name: 'Mia', email: wrong.email, joinedAt },
  })

  const unlink = async (who) => (await gym.owner.request('DELETE', accountPath(who))).status
  assert.deepEqual([await unlink(wrong), await unlink(wrong), await unlink(gym.owner)], [204, 204, 409])
  assert.deepEqual((await wrong.get('/me')).gyms, [])
  assert.deepEqual(await gym.owner.get(accountPath(wrong)), { account: null })
  for (const who of [wrong, child]) {
    const { codeVersion, status } = await recordOf(who)
    assert.deepEqual({ codeVersion, status }, { codeVersion: 2, status: 'active' })
  }
  const { person } = await (
    await signUp(server.url, 'Mia')
  ).post('/invites/accept', { token: await invite(wrong) })
  assert.equal(person.id, wrong.id)
  assert.notEqual(person.code, wrong.code)
})

test('unlinking an account that could scan replaces the key, and the new pass is made with the new one', async (t) => {
  const { gym, accountPath, recordOf } = await setUp(t)
  const wrong = await gym.join('Sam', 'staff')
  await gym.owner.request('DELETE', accountPath(wrong))
  assert.equal((await wrong.request('GET', `${gym.path}/pass-key`)).status, 403)
  assert.deepEqual([(await recordOf(wrong)).keyVersion, (await recordOf(gym.owner)).keyVersion], [2, 2])
})
