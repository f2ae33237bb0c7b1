import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY } from '@gym/domain/time'
import { signUp } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('an invitation works once, for 14 days, and a pass is not one', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const invite = async ({ id }) => (await gym.owner.post(`${gym.path}/people/${id}/invite`)).token
  const accept = async (token) =>
    (await (await signUp(server.url, 'Guest')).request('POST', '/invites/accept', { token })).status
  const [ada, ben] = [await gym.add('Ada'), await gym.add('Ben')]
  const [first, second] = [await invite(ada), await invite(ben)]

  server.clock.advance(14 * DAY - 1)
  assert.deepEqual([await accept(ada.code), await accept(first), await accept(first)], [404, 200, 404])
  server.clock.advance(1)
  assert.equal(await accept(second), 404)
})

test('a removed owner cannot come back through a staff invitation that they kept', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const otto = await gym.join('Otto', 'owner')
  const invite = async (role) => otto.post(`${gym.path}/people/${(await gym.add('New', { role })).id}/invite`)
  const [forStaff, forMember] = [await invite('staff'), await invite('member')]
  await gym.change(otto, { status: 'suspended' })
  const newcomer = await signUp(server.url, 'Otto')
  assert.equal((await newcomer.request('POST', '/invites/accept', forStaff)).status, 404)
  await newcomer.post('/invites/accept', forMember)
})
