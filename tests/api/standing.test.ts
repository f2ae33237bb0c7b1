import assert from 'node:assert/strict'
import { test } from 'node:test'
import { runHousekeeping } from '@gym/server/housekeeping'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('the last active owner cannot leave, or be demoted, suspended or deleted, until there is another', async (t) => {
  const gym = await testGym(await testServer(t))
  await gym.add('Owner on paper', { role: 'owner' })
  const otto = await gym.join('Otto', 'owner', { status: 'suspended' })
  const self = `${gym.path}/people/${gym.owner.id}`
  for (const request of [
    ['POST', `${gym.path}/leave`],
    ['PATCH', self, { role: 'trainer' }],
    ['PATCH', self, { status: 'suspended' }],
    ['PATCH', self, { status: 'expired' }],
    ['DELETE', self],
  ]) {
    assert.equal((await gym.owner.request(...request)).body.error.code, 'last_owner')
  }
  await gym.change(otto, { status: 'active' })
  await gym.owner.post(`${gym.path}/leave`)
  assert.deepEqual((await gym.owner.get('/me')).gyms, [])
})

test('two owners who suspend each other at the same moment leave the gym one', async (t) => {
  const gym = await testGym(await testServer(t))
  const otto = await gym.join('Otto', 'owner')
  const suspend = (by, { id }) => by.request('PATCH', `${gym.path}/people/${id}`, { status: 'suspended' })
  const answers = await Promise.all([suspend(gym.owner, otto), suspend(otto, gym.owner)])
  assert.equal(answers.filter(({ status }) => status === 200).length, 1)
})

test('the gym gets a new key whenever a key holder goes, and not for a change between staff roles', async (t) => {
  const gym = await testGym(await testServer(t))
  const keyVersion = async () => (await gym.pull()).gym.codeSecretVersion
  async function newKeysAfter(role, change) {
    const [who, before] = [await gym.join('Sam', role), await keyVersion()]
    await change(who)
    return (await keyVersion()) - before
  }
  const leave = (who) => who.post(`${gym.path}/leave`)
  assert.equal(await newKeysAfter('trainer', leave), 1)
  assert.equal(await newKeysAfter('staff', (who) => gym.change(who, { role: 'member' })), 1)
  assert.equal(await newKeysAfter('owner', ({ id }) => gym.owner.delete(`${gym.path}/people/${id}`)), 1)
  assert.equal(await newKeysAfter('staff', (who) => gym.change(who, { role: 'trainer' })), 0)
  assert.equal(await newKeysAfter('member', leave), 0)
})

async function onTheirLastDay(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const sam = await gym.join('Sam', 'staff', { membershipEndsOn: '2027-01-06' })
  server.clock.set('2027-01-06T23:59:59.999+01:00')
  return { server, gym, sam }
}

test("staff lose the pass key at the gym's midnight after their last day, but an owner is never locked out", async (t) => {
  const { server, gym, sam } = await onTheirLastDay(t)
  await gym.change(gym.owner, { membershipEndsOn: '2027-01-06' })
  async function keysOf(who) {
    await runHousekeeping(server.context)
    return (await who.request('GET', `${gym.path}/pass-key`)).body.keys?.length
  }
  assert.equal(await keysOf(sam), 1)
  server.clock.advance(1)
  assert.deepEqual([await keysOf(sam), await keysOf(gym.owner)], [undefined, 2])
})

test('staff whose last day has passed can hand in their queue, though the key was replaced meanwhile', async (t) => {
  const { server, gym, sam } = await onTheirLastDay(t)
  const queue = [gym.scan(gym.owner)]
  server.clock.advance(1)
  await gym.owner.post(`${gym.path}/pass-key`)
  await runHousekeeping(server.context)
  assert.equal((await gym.push(queue, sam))[0].outcome, 'conflict')
})
